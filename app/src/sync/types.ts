import type { Api } from '../api';
import type { AccountStore } from '../store';

import type { EditQueue } from './editQueue';
import type { PhotoQueue } from './photoQueue';

/** What a push and a pull work with. The two never run at the same time. */
export interface SyncContext {
  api: Api;
  store: AccountStore;
  queue: EditQueue;
  photos: PhotoQueue;
  /** Edits that the server has applied and no pull has brought back yet. */
  accepted: Set<string>;
  now(): Date;
  signal: AbortSignal;
}
