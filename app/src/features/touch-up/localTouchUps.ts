import { z } from 'zod';

import { update } from '@almirah/core/records';
import { cutoutOptionsSchema } from '@almirah/core/schemas';

import { type Account, localValue } from '../../sync';

/** Where release 1.0.0 stored touch-ups: on one phone, by photo. */
const localTouchUps = localValue(
  'touchUps',
  z.array(z.object({ photoKey: z.string(), touchUps: cutoutOptionsSchema })),
  [],
);

/** Moves them to their items, unless another phone has saved some there since. */
export async function adoptLocalTouchUps(account: Account): Promise<void> {
  const held = account.local.get(localTouchUps);
  if (held.length === 0) return;
  const items = Object.values(account.records().tables.items);
  await account.save(
    items.flatMap(({ id, photoKeys, touchUps }) => {
      const put = held
        .map(each => ({ photo: each.photoKey, edits: each.touchUps }))
        .filter(({ photo }) => photoKeys.includes(photo))
        .filter(({ photo }) => !touchUps.some(each => each.photo === photo));
      return put.length > 0
        ? update('items', id, {}, { touchUps: { put }, suggested: true })
        : [];
    }),
  );
  await account.local.set(localTouchUps, []);
}
