import type { PullResponse } from '@almirah/core/schemas';

import type { Api } from '../api';
import type { AccountStore, Journal } from '../store';

import type { EditQueue } from './editQueue';
import type { LostPictures } from './lostPictures';
import type { PhotoQueue } from './photoQueue';

/** What a push and a pull work with. The two never run at the same time. */
export interface SyncContext {
  api: Api;
  store: AccountStore;
  queue: EditQueue;
  journal: Journal;
  photos: PhotoQueue;
  lostPictures: LostPictures;
  /** Edits that the server has applied and no pull has brought back yet. */
  accepted: Set<string>;
  /** The server's cursor once it had applied them. */
  pushedTo?: string;
  /** What a pull that was cut off had fetched. */
  pages: PullResponse[];
  now(): Date;
  signal: AbortSignal;
}
