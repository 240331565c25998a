import { minBy } from 'es-toolkit/array';
import { z } from 'zod';

import { type Api, ApiError, isRefusal } from '../api';
import {
  type AccountStore,
  photoDropped,
  photosQueued,
  readStored,
  type Shelf,
} from '../store';

import type { PictureFiles } from './pictureFiles';

/** Enough to fill a phone's uplink and still leave room for other calls. */
const UPLOADS_AT_ONCE = 2;

const refusalSchema = z.string().nullable();
const uploadedSchema = z.object({ key: z.string() });

/** Photos that are on this phone and not yet on the server. */
export interface PhotoQueue {
  /** Queues pictures that were sent before, if this phone holds them all. */
  sendAgain(keys: string[]): Promise<boolean>;
  add(keys: string[]): Promise<void>;
  /** Uploads one now, if it waits. Throws `ApiError`. */
  send(key: string): Promise<void>;
  /** Uploads all but the refused. Throws when it should be retried. */
  sendAll(): Promise<void>;
  discard(key: string): Promise<void>;
}

interface PhotoQueueOptions {
  api: Api;
  store: AccountStore;
  shelf: Shelf;
  pictureFiles: PictureFiles;
  signal: AbortSignal;
  onQueued(): void;
  onLeft(): void;
}

export async function openPhotoQueue(
  options: PhotoQueueOptions,
): Promise<PhotoQueue> {
  const { api, store, shelf, pictureFiles, signal } = options;
  const uploads = new Map<string, Promise<void>>();
  const failures = new Map<string, number>();
  let noticeNew = (): void => {};

  async function put(keys: string[], refusal: string | null): Promise<void> {
    const each = <T>(value: T): Record<string, T> =>
      Object.fromEntries(keys.map(key => [key, value]));
    await shelf.write(each(JSON.stringify(refusal)));
    store.dispatch(photosQueued(each(refusal)));
  }

  async function add(keys: string[]): Promise<void> {
    await put(keys, null);
    noticeNew();
    options.onQueued();
  }

  async function discard(key: string): Promise<void> {
    await shelf.remove([key]);
    store.dispatch(photoDropped(key));
    options.onLeft();
  }

  async function upload(key: string): Promise<void> {
    try {
      const file = await pictureFiles.find(key);
      const message = 'This photo is no longer on this phone.';
      if (!file) throw new ApiError('refused', { message });
      await api.upload(
        `/media?key=${key}`,
        { path: file.path, mimeType: 'application/octet-stream' },
        uploadedSchema,
        { signal },
      );
    } catch (error) {
      if (isRefusal(error)) await put([key], error.message);
      failures.set(key, (failures.get(key) ?? 0) + 1);
      throw error;
    }
    await discard(key);
  }

  async function send(key: string): Promise<void> {
    if (!(key in store.getState().photos)) return;
    const sending =
      uploads.get(key) ?? upload(key).finally(() => uploads.delete(key));
    uploads.set(key, sending);
    await sending;
  }

  /** Those that have failed come last, so that one stuck photo stops no other. */
  function nextBut(tried: Set<string>): string | undefined {
    const { photos } = store.getState();
    const keys = Object.keys(photos).filter(
      key => !photos[key] && !tried.has(key),
    );
    return minBy(keys, key => failures.get(key) ?? 0);
  }

  async function sendAll(): Promise<void> {
    const tried = new Set<string>();
    const sending = new Set<Promise<unknown>>();
    let fault: unknown;
    for (;;) {
      const key = !fault && sending.size < UPLOADS_AT_ONCE && nextBut(tried);
      if (key) {
        tried.add(key);
        const one: Promise<unknown> = send(key)
          .catch(error => isRefusal(error) || (fault = error))
          .then(() => sending.delete(one));
        sending.add(one);
      } else if (sending.size) {
        const added = new Promise<void>(resolve => (noticeNew = resolve));
        await Promise.race([added, ...sending]);
      } else if (fault) throw fault;
      else return;
    }
  }

  const stored = [...(await shelf.readAll())].map(
    ([key, text]) => [key, readStored(refusalSchema, text) ?? null] as const,
  );
  store.dispatch(photosQueued(Object.fromEntries(stored)));

  return {
    add,
    send,
    sendAll,
    discard,

    async sendAgain(keys) {
      for (const key of keys) if (!(await pictureFiles.find(key))) return false;
      await add(keys);
      return true;
    },
  };
}
