import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';

import type { KeyValueStorage, Vault } from '../../../app/src/services';
import { VAULT_KEY } from '../switches';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;
const store = createStore('almirah-storage', 'values');

async function write(entries: [string, string][]): Promise<void> {
  for (const [key, value] of entries) {
    if (new TextEncoder().encode(value).length > ANDROID_ROW_LIMIT) {
      throw new Error(
        `The value of ${key} is over 2 MB, which Android cannot read back`,
      );
    }
  }
  await setMany(entries, store);
}

export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => write([[key, value]]),
  removeItem: key => del(key, store),
  async getMany(names) {
    const values = await getMany<string | undefined>(names, store);
    return Object.fromEntries(
      names.map((name, index) => [name, values[index] ?? null]),
    );
  },
  setMany: entries => write(Object.entries(entries)),
  removeMany: names => delMany(names, store),
  getAllKeys: () => keys<string>(store),
};

export const vault: Vault = {
  read: async () => localStorage.getItem(VAULT_KEY),
  write: async secret => localStorage.setItem(VAULT_KEY, secret),
  clear: async () => localStorage.removeItem(VAULT_KEY),
};
