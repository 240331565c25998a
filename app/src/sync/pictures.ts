import { newId } from '@almirah/core/records';
import type { PictureSize } from '@almirah/core/schemas';

import { type Api, ApiError, ShowableError } from '../api';
import type { Files } from '../services/types';
import {
  type AccountStore,
  selectOnline,
  type State,
  STORAGE_FULL,
} from '../store';

import { createDownloadLine } from './downloadLine';
import type { LostPictures } from './lostPictures';
import type { PhotoQueue } from './photoQueue';
import type { PictureFiles } from './pictureFiles';

export interface Pictures {
  /**
   * Takes over a picked photo and queues its upload. Resolves to its media key.
   * Given that `key`, it can be run again after an interruption.
   */
  keep(pickedUri: string, key?: string): Promise<string>;
  /** Sends these ahead of the rest, and resolves once the server has them. */
  uploaded(keys: string[], signal?: AbortSignal): Promise<void>;
  /** A `Files` path, after downloading the picture if the phone lacks it. */
  pathOf(
    key: string,
    size?: PictureSize,
    signal?: AbortSignal,
  ): Promise<string>;
  /** For printing: that size and no larger if it can be had, or else any. */
  closestPath(
    key: string,
    size: PictureSize,
    signal?: AbortSignal,
  ): Promise<string | undefined>;
  /** What can be drawn without waiting. `sharp` is false for a smaller size. */
  peek(key: string, size: PictureSize): { uri: string | null; sharp: boolean };
}

interface PicturesOptions {
  api: Api;
  store: AccountStore;
  files: Files;
  pictureFiles: PictureFiles;
  photos: PhotoQueue;
  lostPictures: LostPictures;
  signal: AbortSignal;
}

/** Stops waiting when the signal aborts. The work itself goes on. */
function until(work: Promise<unknown>, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new ApiError('cancelled'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    work
      .then(() => resolve(), reject)
      .finally(() => signal?.removeEventListener('abort', cancel));
  });
}

function whyNotOnline({ status }: State): ApiError {
  return new ApiError(status.sessionExpired ? 'unauthorised' : 'offline');
}

export function createPictures(options: PicturesOptions): Pictures {
  const { api, store, files, pictureFiles, photos, lostPictures } = options;
  const inLine = createDownloadLine();
  const downloads = new Map<string, Promise<void>>();

  async function fetchFile(key: string, size: PictureSize): Promise<void> {
    const path = pictureFiles.pathOf(key, size);
    await api.download(`/media/${key}?size=${size}`, path);
    // A download cannot be cancelled, and must not outlive a sign-out.
    if (options.signal.aborted) await files.remove(path);
    await pictureFiles.find(key, size);
  }

  async function download(key: string, size: PictureSize): Promise<string> {
    const path = pictureFiles.pathOf(key, size);
    // A key never changes content, so one good download serves every caller.
    const downloading = downloads.get(path) ?? fetchFile(key, size);
    downloads.set(path, downloading);
    await downloading.catch(error => {
      downloads.delete(path);
      throw error;
    });
    return path;
  }

  return {
    async keep(pickedUri, key = newId()) {
      if (!(await pictureFiles.find(key, 'full'))) {
        await files
          .keep(pickedUri, pictureFiles.pathOf(key, 'full'))
          .catch(() => {
            throw new ShowableError(STORAGE_FULL);
          });
        await pictureFiles.find(key);
      }
      await photos.add([key]);
      return key;
    },

    async uploaded(keys, signal) {
      const state = store.getState();
      const waiting = keys.filter(key => key in state.photos);
      if (waiting.length && !selectOnline(state))
        throw whyNotOnline(store.getState());
      await until(Promise.all(waiting.map(photos.send)), signal);
    },

    async pathOf(key, wanted = 'full', signal) {
      const file = await pictureFiles.find(key, wanted);
      if (file) return file.path;
      const size = lostPictures.sizeOnServer(key, wanted);
      if (selectOnline(store.getState()))
        return inLine(() => download(key, size), signal);
      // A smaller size is better than nothing, so let `peek` learn of one.
      await pictureFiles.find(key);
      throw whyNotOnline(store.getState());
    },

    async closestPath(key, wanted, signal) {
      const size = lostPictures.sizeOnServer(key, wanted);
      const held =
        (await pictureFiles.find(key, size)) ?? (await pictureFiles.find(key));
      const state = store.getState();
      const onServer = selectOnline(state) && !(key in state.photos);
      return onServer && held?.path !== pictureFiles.pathOf(key, size)
        ? inLine(() => download(key, size), signal).catch(() => held?.path)
        : held?.path;
    },

    peek(key, size) {
      const sharp = pictureFiles.recall(key, size);
      const file = sharp ?? pictureFiles.recall(key);
      return { uri: file?.uri ?? null, sharp: sharp !== undefined };
    },
  };
}
