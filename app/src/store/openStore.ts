import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { User } from '@almirah/core/schemas';

import { createRecordsReducer, type RecordsState } from './records';
import { createShardedCache } from './shardedCache';
import type { Shelf } from './shelf';
import { localSlice, photosSlice, statusChanged, statusSlice } from './slices';

export interface State {
  records: RecordsState;
  status: ReturnType<typeof statusSlice.reducer>;
  photos: ReturnType<typeof photosSlice.reducer>;
  local: ReturnType<typeof localSlice.reducer>;
}

export type AccountStore = Store<State> & {
  /** Resolves once the cache is written, or its failure is in the status. */
  flushCache(): Promise<unknown>;
};

/**
 * One account's store, with its cache loaded. redux-persist keeps only the
 * cache, which can be pulled again; the queues are written before they count.
 */
export function openStore(shelf: Shelf, user: User): Promise<AccountStore> {
  const setStorageFull = (storageFull: boolean): void => {
    store.dispatch(statusChanged({ storageFull }));
  };
  const persistence = {
    key: 'records',
    whitelist: ['cache'],
    storage: createShardedCache(shelf, () => setStorageFull(false)),
    writeFailHandler: () => setStorageFull(true),
    serialize: false,
    deserialize: false,
    // By default a slow read is abandoned and an empty state written over it.
    timeout: 0,
  };
  const records = persistReducer(persistence, createRecordsReducer(user));
  const store = configureStore({
    reducer: {
      records,
      status: statusSlice.reducer,
      photos: photosSlice.reducer,
      local: localSlice.reducer,
    },
    // These checks walk the whole state on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ ...store, flushCache: () => persistor.flush() }),
    );
  });
}
