import { create } from '@almirah/core/records';
import { UNNAMED } from '@almirah/core/wardrobe/closet';

import type { Account } from '../../sync';

import { intakeJobs, type IntakeKind, type Job } from './jobs';

/** Saves a picked photo as an item at once, and queues the work on it. */
export async function savePhoto(
  account: Account,
  uri: string,
  kind: IntakeKind,
  roomId: string | null,
): Promise<void> {
  const photoKey = await account.pictures.keep(uri);
  const item = create('items', {
    name: UNNAMED[kind],
    photoKeys: [photoKey],
    roomId,
    ...(kind === 'garments' && { clothing: {} }),
  });
  await account.save([item]);

  const { categoryId, condition } = account.records().tables.items[item.id]!;
  const job: Job = {
    itemId: item.id,
    photoKey,
    kind,
    state: 'waiting',
    began: { categoryId, condition },
  };
  await account.local.set(intakeJobs, jobs => [...jobs, job]);
}
