import { PICTURE_SIDES, type PictureSize } from '@almirah/core/schemas';

import type { Files } from '../services/types';

/** For each size, the files that can show it sharply, best first. */
const SHARP_ENOUGH: Record<PictureSize, PictureSize[]> = {
  thumb: ['thumb', 'tile', 'full'],
  tile: ['tile', 'full'],
  full: ['full'],
};
const LARGEST_FIRST: PictureSize[] = ['full', 'tile', 'thumb'];

export interface PictureFile {
  path: string;
  uri: string;
}

/** The pictures on this phone. Without a size, the largest held will do. */
export interface PictureFiles {
  pathOf(key: string, size: PictureSize): string;
  find(key: string, size?: PictureSize): Promise<PictureFile | undefined>;
  /** What `find` has already found, so that a cell can draw it at once. */
  recall(key: string, size?: PictureSize): PictureFile | undefined;
  /** The longer side of the largest size that is held of each picture. */
  sides(): Promise<Map<string, number>>;
  /** Removes every picture that is neither in use nor seen since launch. */
  prune(inUse: ReadonlySet<string>): Promise<void>;
}

export function createPictureFiles(files: Files, folder: string): PictureFiles {
  const found = new Map<string, Partial<Record<PictureSize, PictureFile>>>();

  // iOS appends ".png" to a file address that has no extension.
  const pathOf = (key: string, size: PictureSize): string =>
    `${folder}/${key}.${size}.img`;

  function recall(key: string, size?: PictureSize): PictureFile | undefined {
    const held = found.get(key);
    const best = sizesFor(size).find(each => held?.[each]);
    return best && held?.[best];
  }

  return {
    pathOf,
    recall,

    async find(key, size) {
      if (!found.has(key)) found.set(key, {});
      for (const each of sizesFor(size)) {
        const path = pathOf(key, each);
        const uri = found.get(key)?.[each]?.uri ?? (await files.uriOf(path));
        if (!uri) continue;
        found.set(key, { [each]: { path, uri }, ...found.get(key) });
        break;
      }
      return recall(key, size);
    },

    async sides() {
      const sides = new Map<string, number>();
      for (const name of await files.list(folder)) {
        const [key = ''] = name.split('.');
        const size = LARGEST_FIRST.find(one => pathOf(key, one).endsWith(name));
        if (size)
          sides.set(key, Math.max(PICTURE_SIDES[size], sides.get(key) ?? 0));
      }
      return sides;
    },

    async prune(inUse) {
      for (const name of await files.list(folder)) {
        const [key = ''] = name.split('.');
        if (!inUse.has(key) && !found.has(key))
          await files.remove(`${folder}/${name}`);
      }
    },
  };
}

function sizesFor(size: PictureSize | undefined): PictureSize[] {
  return size ? SHARP_ENOUGH[size] : LARGEST_FIRST;
}
