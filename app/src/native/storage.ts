import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array';

import type { KeyValueStorage } from '../services';

const database = createAsyncStorage('almirah');

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_AT_ONCE = 500;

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
        chunk(keys, KEYS_AT_ONCE).map(some => database.getMany(some)),
      )),
    );
  },
  async removeMany(keys) {
    for (const some of chunk(keys, KEYS_AT_ONCE))
      await database.removeMany(some);
  },
};
