import { update } from '@almirah/core/records';
import {
  type Change,
  cutoutResponseSchema,
  identifyResponseSchema,
  type Item,
  type ItemDraft,
} from '@almirah/core/schemas';
import {
  fillBlanks,
  type ShownCutout,
  shownCutout,
} from '@almirah/core/wardrobe/closet';

import type { Account } from '../../sync';

import type { Job } from './jobs';

async function cutOut(
  { api, pictures }: Account,
  key: string,
  signal: AbortSignal,
): Promise<ShownCutout> {
  const cutout = await api.post('/ai/cutout', { key }, cutoutResponseSchema, {
    signal,
  });
  // Fetched ahead if it can be, so that no blank shows as it replaces the photo.
  await pictures.pathOf(cutout.key, 'tile', signal).catch(() => undefined);
  return shownCutout(cutout);
}

/** Clothes stay clothes. Among a room's things, a garment needs a known type. */
function believable(draft: ItemDraft, { kind }: Job): ItemDraft {
  const { categoryId, clothing, ...details } = draft;
  if (kind !== 'belongings') return { ...details, clothing };
  return clothing && !clothing.type ? details : draft;
}

function changesFor(
  item: Item,
  job: Job,
  draft: ItemDraft,
  cutout?: ShownCutout,
): Change[] {
  const fields = fillBlanks(item, job.began ?? {}, {
    ...draft,
    clothing: { ...draft.clothing, ...cutout },
  });
  return Object.keys(fields).length > 0
    ? [update('items', item.id, fields, job.began && { suggested: true })]
    : [];
}

/**
 * Identifies a photo, cuts it out if it is a garment, and fills in its item.
 * When one of the two fails, the other's result is saved before the error is thrown.
 */
export async function recognise(
  account: Account,
  job: Job,
  signal: AbortSignal,
): Promise<Job['choices']> {
  const key = job.photoKey;
  const itemNow = (): Item | undefined => {
    const item = account.records().tables.items[job.itemId];
    return item?.photoKeys.includes(key) ? item : undefined;
  };
  const failures: unknown[] = [];
  const noteFailure = (error: unknown): undefined => void failures.push(error);

  if (!itemNow()) return undefined;
  await account.pictures.uploaded([key], signal);

  const identified =
    job.began &&
    (await account.api
      .post('/ai/identify', { key }, identifyResponseSchema, { signal })
      .catch(noteFailure));
  const draft = believable(identified?.draft ?? {}, job);
  const clothing = itemNow()?.clothing;
  const needsCutout = (clothing ?? draft.clothing) && !clothing?.cutoutKey;
  const cutout = needsCutout
    ? await cutOut(account, key, signal).catch(noteFailure)
    : undefined;

  const item = itemNow();
  if (item) await account.save(changesFor(item, job, draft, cutout));
  if (failures.length > 0) throw failures[0];
  return identified?.choices;
}
