import { UNNAMED } from '@almirah/core/belongings/labelling';
import { create, newId } from '@almirah/core/records';

import type { Account } from '../../sync';

import { amendJob, type IntakeKind, type Job, putJobs } from './jobs';

const NOT_SAVED = 'Free some space on this phone and retry, or choose again.';

/** Notes every picked photo in one write, so that a restart drops none. */
export function addPicked(
  account: Account,
  uris: string[],
  kind: IntakeKind,
  roomId: string | null,
): Promise<void> {
  return putJobs(
    account,
    uris.map(uri => ({
      itemId: newId(),
      photoKey: newId(),
      kind,
      state: 'waiting',
      picked: { uri, roomId },
    })),
  );
}

/** Saves a picked photo as an item. It can be cut off anywhere and run again. */
export async function savePicked(account: Account, job: Job): Promise<void> {
  const { itemId, photoKey, kind, picked } = job;
  if (!picked || kind === 'cutout') return;
  try {
    await account.pictures.keep(picked.uri, photoKey);
    const fields = {
      name: UNNAMED[kind],
      photoKeys: [photoKey],
      roomId: picked.roomId,
      ...(kind === 'garments' && { clothing: {} }),
    };
    if (!account.records().tables.items[itemId])
      await account.save([create('items', fields, itemId)]);
  } catch {
    if (account.signal.aborted) return;
    return amendJob(account, job, { state: 'failed', failure: NOT_SAVED });
  }
  await amendJob(account, job, { picked: undefined });
}
