import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { v5 as uuidFromName } from 'uuid';

import { shownCutout, UNNAMED } from '@almirah/core/belongings/labelling';
import type { CutoutResponse, IdentifyResponse } from '@almirah/core/schemas';

import { photosIn } from '../eval/photos';
import type { Account } from '../harness/account';

const MOST_PHOTOS = 60;

/** Fills a closet from real photos, spread evenly over a folder. A photo is added once. */
export async function addPhotos(
  account: Account,
  folder: string,
): Promise<void> {
  const paths = photosIn([resolve(folder)]);
  const chosen = paths.filter(
    (_, index) => index % Math.ceil(paths.length / MOST_PHOTOS) === 0,
  );
  const known = new Set((await account.list('/items')).map(({ id }) => id));
  console.log(`Cutting out ${chosen.length} of ${paths.length} photos…`);

  for (const path of chosen) {
    const id = uuidFromName(path, uuidFromName.URL);
    if (known.has(id)) continue;
    const key = await account.upload(await readFile(path));
    const { draft } = await account.post<IdentifyResponse>('/ai/identify', {
      key,
    });
    const cutout = await account.post<CutoutResponse>('/ai/cutout', { key });
    await account.post('/items', {
      id,
      name: draft.name ?? UNNAMED.garments,
      kindId: draft.kindId,
      photoKeys: [key],
      clothing: { ...draft.clothing, ...shownCutout(key, cutout) },
    });
  }
}
