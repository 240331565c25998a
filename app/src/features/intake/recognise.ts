import {
  fillBlanks,
  needsCutout,
  type Recognised,
  type ShownCutout,
  shownCutout,
  touchUpOf,
} from '@almirah/core/belongings/labelling';
import { diff, update } from '@almirah/core/records';
import {
  BLANK_CLOTHING,
  cutoutResponseSchema,
  identifyResponseSchema,
  type Item,
} from '@almirah/core/schemas';

import type { Account } from '../../sync';

import type { Job } from './jobs';

async function cutOut(
  { api, pictures }: Account,
  item: Item,
  key: string,
  signal: AbortSignal,
): Promise<ShownCutout> {
  const cutout = await api.post(
    '/ai/cutout',
    { ...touchUpOf(item, key).edits, key },
    cutoutResponseSchema,
    {
      signal,
    },
  );
  // Fetched ahead if it can be, so that no blank shows as it replaces the photo.
  await pictures.pathOf(cutout.key, 'tile', signal).catch(() => undefined);
  return shownCutout(key, cutout);
}

function lacksCutout(item: Item, { clothing }: Recognised): boolean {
  return needsCutout(
    clothing && !item.clothing ? { ...item, clothing: BLANK_CLOTHING } : item,
  );
}

/**
 * Identifies an item's cover, cuts it out if it is a garment, and fills in the
 * item. When one of the two fails, the other's result is saved before the error
 * is thrown.
 */
export async function recognise(
  account: Account,
  job: Job,
  signal: AbortSignal,
): Promise<Partial<Job>> {
  const itemNow = (): Item | undefined =>
    account.records().tables.items[job.itemId];
  const failures: unknown[] = [];
  const noteFailure = (error: unknown): undefined => void failures.push(error);

  const key = itemNow()?.photoKeys[0];
  if (!key) return {};
  await account.pictures.uploaded([key], signal);

  const suggested = job.kind !== 'cutout';
  const identified = suggested
    ? await account.api
        .post('/ai/identify', { key }, identifyResponseSchema, { signal })
        .catch(noteFailure)
    : undefined;
  const blanksOf = (item: Item): Recognised =>
    fillBlanks(
      item,
      identified?.draft ?? {},
      Object.values(account.records().tables.categories),
    );

  let item = itemNow();
  const cutout =
    item?.photoKeys[0] === key &&
    lacksCutout(item, blanksOf(item)) &&
    (await cutOut(account, item, key, signal).catch(noteFailure));

  item = itemNow();
  if (item?.photoKeys[0] !== key) return recognise(account, job, signal);
  const fields = blanksOf(item);
  if (cutout && lacksCutout(item, fields))
    fields.clothing = { ...fields.clothing, ...cutout };
  if (diff('items', item, fields))
    await account.save([update('items', item.id, fields, { suggested })]);
  if (failures.length > 0) throw failures[0];
  return { photoKey: key, choices: identified?.choices };
}
