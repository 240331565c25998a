import type { ExistingRecords } from '@almirah/core/imports';

import type { RecordReader } from '../records/reader';

export async function readExisting(
  records: RecordReader,
  ownerId: string,
): Promise<ExistingRecords> {
  const [items, categories, rooms] = await Promise.all([
    records.all(ownerId, 'items'),
    records.all(ownerId, 'categories'),
    records.all(ownerId, 'rooms'),
  ]);
  return { items, categories, rooms };
}
