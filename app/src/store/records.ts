import { createAction, type Reducer } from '@reduxjs/toolkit';

import { emptyReplica, replayEdits, type Replica } from '@almirah/core/records';
import type { Edit, Refusal, User } from '@almirah/core/schemas';

/** The server's records as of the last whole pull. */
export interface Cache {
  replica: Replica;
  cursor: string;
  /** By the server's clock. */
  pulledAt: string;
}

export interface QueuedEdit {
  edit: Edit;
  position: number;
  /** Why the server rejected it. It then stays until the owner decides. */
  failure: Refusal | null;
}

export interface RecordsState {
  cache: Cache | null;
  /** In order. An edit leaves once a pull has brought its outcome back. */
  queue: QueuedEdit[];
  /** The queue replayed over the cache: what every screen shows. */
  current: Replica;
}

export const editAdded = createAction<{ queued: QueuedEdit; current: Replica }>(
  'records/editAdded',
);
export const queueChanged = createAction<QueuedEdit[]>('records/queueChanged');
export const pulled = createAction<{ cache: Cache; queue: QueuedEdit[] }>(
  'records/pulled',
);

/** A plain reducer, since Immer would walk and freeze every pulled row. */
export function createRecordsReducer(user: User): Reducer<RecordsState> {
  const empty = emptyReplica(user);

  function replayed(cache: Cache | null, queue: QueuedEdit[]): RecordsState {
    const edits = queue.map(({ edit }) => edit);
    const current = replayEdits(cache?.replica ?? empty, edits);
    return { cache, queue, current };
  }

  return (state = { cache: null, queue: [], current: empty }, action) => {
    if (editAdded.match(action)) {
      const { queued, current } = action.payload;
      return { ...state, queue: [...state.queue, queued], current };
    }
    if (queueChanged.match(action))
      return replayed(state.cache, action.payload);
    if (pulled.match(action))
      return replayed(action.payload.cache, action.payload.queue);
    return state;
  };
}
