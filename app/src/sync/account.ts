import type { Replica } from '@almirah/core/records';
import { ACCOUNT_DELETED, type Change } from '@almirah/core/schemas';

import { type Api, ApiError, createApi, healthUrl } from '../api';
import type { Services } from '../services/types';
import {
  type AccountStore,
  createJournal,
  createShelf,
  keysUnder,
  openStore,
  selectOnline,
  selectRecords,
  type Shelf,
  statusChanged,
} from '../store';

import { openEditQueue } from './editQueue';
import { createEngine } from './engine';
import { type LocalValues, openLocalValues } from './localValues';
import { createLostPictures } from './lostPictures';
import { openPhotoQueue } from './photoQueue';
import { createPictureFiles } from './pictureFiles';
import { createPictures, type Pictures } from './pictures';
import { picturesInUse, withoutPhoto } from './pictureUse';
import { namespaceOf, type Session } from './session';

/** One signed-in owner's records, queues and pictures on this phone. */
export interface Account {
  serverUrl: string;
  store: AccountStore;
  api: Api;
  pictures: Pictures;
  local: LocalValues;
  /** Aborts when the account is closed. */
  signal: AbortSignal;
  records(): Replica;
  isOnline(): boolean;
  /** A `Files` path for an export or a report. Sign-out removes the file. */
  filePath(name: string): string;
  /** Resolves once the changes are durably queued, as one edit. */
  save(changes: Change[]): Promise<void>;
  /** Resolves after one try at sending and fetching everything. Never throws. */
  syncNow(): Promise<void>;
  /** Sends a rejected edit again, with other changes if they are given. */
  retryEdit(id: string, changes?: Change[]): Promise<void>;
  discardEdit(id: string): Promise<void>;
  retryPhoto(key: string): Promise<void>;
  discardPhoto(key: string): Promise<void>;
  /** Frees the space of pictures that no record shows any more. */
  prunePictures(): Promise<void>;
  /** Carries on, queues and all, with a new token for the same owner. */
  resume(token: string): Promise<void>;
  close(): Promise<void>;
  /** Closes the account and removes all that the phone holds of it. */
  erase(): Promise<void>;
}

/** Loads what the phone holds of an account, and starts keeping it in sync. */
export async function openAccount(
  { storage, files, network }: Pick<Services, 'storage' | 'files' | 'network'>,
  session: Session,
  now: () => Date = () => new Date(),
): Promise<Account> {
  const { serverUrl } = session;
  const namespace = namespaceOf(session);
  const lifetime = new AbortController();
  const { signal } = lifetime;
  let { token } = session;

  const shelves: Shelf[] = [];
  function shelf(name: string): Shelf {
    const made = createShelf(storage, `${namespace}/${name}/`);
    shelves.push(made);
    return made;
  }

  const store = await openStore(shelf('cache'), session.user);
  const api = createApi({
    serverUrl,
    files,
    session: {
      token: () => token,
      onExpired({ code }) {
        const deleted = code === ACCOUNT_DELETED && { accountDeleted: true };
        store.dispatch(statusChanged({ sessionExpired: true, ...deleted }));
      },
    },
  });
  const pictureFiles = createPictureFiles(files, `${namespace}/pictures`);
  const [queue, local, photos] = await Promise.all([
    openEditQueue(store, shelf('edits'), now),
    openLocalValues(store, shelf('local')),
    openPhotoQueue({
      api,
      store,
      shelf: shelf('photos'),
      pictureFiles,
      signal,
      onQueued: (): void => engine.sendPhotos(),
      onLeft: (): void => engine.sendEdits(),
    }),
  ]);
  const parts = { api, store, pictureFiles, photos, signal };
  const lostPictures = createLostPictures(parts);
  const engine = createEngine({
    ...parts,
    queue,
    journal: createJournal(shelf('journal')),
    lostPictures,
    accepted: new Set(),
    pages: [],
    now,
  });

  const stopWatching = network.watch(healthUrl(serverUrl), reachable => {
    const wasOnline = selectOnline(store.getState());
    store.dispatch(statusChanged({ reachable }));
    if (reachable && !wasOnline) void engine.syncNow();
  });
  void engine.syncNow();

  async function close(): Promise<void> {
    stopWatching();
    const stopping = engine.stop();
    lifetime.abort();
    await stopping;
    await Promise.all(shelves.map(each => each.close()));
  }

  return {
    serverUrl,
    store,
    api,
    pictures: createPictures({ ...parts, files, lostPictures }),
    local,
    signal,
    records: () => selectRecords(store.getState()),
    isOnline: () => selectOnline(store.getState()),
    filePath: name => `${namespace}/files/${name}`,
    syncNow: engine.syncNow,
    retryPhoto: key => photos.add([key]),
    prunePictures: () => pictureFiles.prune(picturesInUse(store.getState())),
    close,

    async save(changes) {
      if (signal.aborted) throw new ApiError('cancelled');
      if (!changes.length) return;
      await queue.add(changes);
      engine.sendEdits();
    },
    async retryEdit(id, changes) {
      if (changes) await queue.rewrite(id, changes);
      else await queue.mark(new Map([[id, null]]));
      void engine.syncNow();
    },
    async discardEdit(id) {
      await queue.discard(id);
      engine.sendEdits();
    },
    async discardPhoto(key) {
      await queue.amend(edit => withoutPhoto(edit, key));
      await photos.discard(key);
    },
    resume(newToken) {
      token = newToken;
      store.dispatch(statusChanged({ sessionExpired: false }));
      return engine.syncNow();
    },
    async erase() {
      await close();
      await storage.removeMany(await keysUnder(storage, `${namespace}/`));
      await files.remove(namespace);
    },
  };
}
