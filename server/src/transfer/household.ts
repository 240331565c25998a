import { localDay } from '@almirah/core/basics/dates';
import type { Household } from '@almirah/core/imports';

import type { RecordReader } from '../records/reader';

export async function readHousehold(
  records: RecordReader,
  ownerId: string,
): Promise<Household> {
  const [{ currency }, categories, rooms] = await Promise.all([
    records.user(ownerId),
    records.all(ownerId, 'categories'),
    records.all(ownerId, 'rooms'),
  ]);
  return { currency, categories, rooms, today: localDay() };
}
