import { addMonths, localDay, startOfMonth } from '@almirah/core/basics/dates';

import type { Account } from '../harness/account';

import { dress } from './dress';
import { furnish } from './furnish';
import { liveIn } from './liveIn';

/** Writes the points that opening the app in each of the last months would have. */
export async function recordMonths(
  account: Account,
  months: number,
): Promise<void> {
  for (let ago = months - 1; ago >= 0; ago--) {
    await account.apply(
      [{ op: 'recordMonth' }],
      startOfMonth(addMonths(localDay(), -ago)),
    );
  }
}

export async function fillDemo(
  account: Account,
  { drawnCloset = true } = {},
): Promise<void> {
  await furnish(account);
  if (drawnCloset) await dress(account);
  await Promise.all([liveIn(account), recordMonths(account, 12)]);
}
