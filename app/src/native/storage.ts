import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services';

const database = createAsyncStorage('almirah');

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_AT_ONCE = 500;

function inChunks(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / KEYS_AT_ONCE) },
    (_, index) => keys.slice(index * KEYS_AT_ONCE, (index + 1) * KEYS_AT_ONCE),
  );
}

export const storage: KeyValueStorage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
  setMany: entries => database.setMany(entries),
  async getMany(keys) {
    return Object.assign(
      {},
      ...(await Promise.all(
        inChunks(keys).map(chunk => database.getMany(chunk)),
      )),
    );
  },
  async removeMany(keys) {
    for (const chunk of inChunks(keys)) await database.removeMany(chunk);
  },
};
