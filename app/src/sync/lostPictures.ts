import {
  type LackingPictures,
  lackingPicturesSchema,
  PICTURE_SIDES,
  type PictureSize,
} from '@almirah/core/schemas';

import type { Api } from '../api';
import type { AccountStore } from '../store';

import type { PhotoQueue } from './photoQueue';
import type { PictureFiles } from './pictureFiles';

/** The pictures that the server has lost, and asks phones for. */
export interface LostPictures {
  /** Queues those that this phone has larger, if the list's `digest` is new. */
  offer(digest: string | null): Promise<void>;
  /** The size asked for, unless the server has only a smaller one for now. */
  sizeOnServer(key: string, size: PictureSize): PictureSize;
}

interface LostPicturesOptions {
  api: Api;
  store: AccountStore;
  pictureFiles: PictureFiles;
  photos: PhotoQueue;
  signal: AbortSignal;
}

export function createLostPictures(options: LostPicturesOptions): LostPictures {
  const { api, store, pictureFiles, photos, signal } = options;
  let lacking: LackingPictures = {};
  let offered = new Set<string>();
  /** The digest of a list that this phone had nothing to add to. */
  let answered: string | null | undefined = null;

  return {
    async offer(digest) {
      if (digest === answered) return;
      lacking = await api.get('/sync/lacking', lackingPicturesSchema, {
        signal,
      });
      const sides = await pictureFiles.sides();
      // A picture that really is of a small size stays listed, so offer it once.
      const larger = Object.entries(lacking)
        .filter(([key, side]) => (sides.get(key) ?? 0) > side)
        .flatMap(([key, side]) => (side && offered.has(key) ? [] : key));
      const unqueued = larger.filter(key => !(key in store.getState().photos));
      if (unqueued.length) await photos.add(unqueued);
      offered = new Set([...offered, ...larger].filter(key => key in lacking));
      answered = larger.length ? undefined : digest;
    },

    sizeOnServer(key, size) {
      const side = lacking[key] ?? Infinity;
      if (side >= PICTURE_SIDES[size]) return size;
      return side < PICTURE_SIDES.tile ? 'thumb' : 'tile';
    },
  };
}
