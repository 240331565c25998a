import type { z } from 'zod';

import {
  type AccountStore,
  localValueSet,
  readStored,
  type Shelf,
} from '../store';

/** Something that one account keeps on this phone and never syncs. */
export interface LocalValue<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Used until a value is set, and when the stored one cannot be read. */
  initial: T;
}

export function localValue<T>(
  name: string,
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
): LocalValue<T> {
  return { name, schema, initial };
}

export type NextValue<T> = T | ((previous: T) => T);

export interface LocalValues {
  get<T>(local: LocalValue<T>): T;
  /** Takes effect at once, and resolves when it is stored. */
  set<T>(local: LocalValue<T>, next: NextValue<T>): Promise<void>;
}

export async function openLocalValues(
  store: AccountStore,
  shelf: Shelf,
): Promise<LocalValues> {
  const texts = await shelf.readAll();
  const loaded = new Map<string, unknown>();

  function get<T>({ name, schema, initial }: LocalValue<T>): T {
    const { local } = store.getState();
    if (name in local) return local[name] as T;
    if (!loaded.has(name)) {
      const stored = readStored(schema, texts.get(name));
      loaded.set(name, stored === undefined ? initial : stored);
    }
    return loaded.get(name) as T;
  }

  return {
    get,
    set(local, next) {
      const value = next instanceof Function ? next(get(local)) : next;
      store.dispatch(localValueSet({ name: local.name, value }));
      return shelf.write({ [local.name]: JSON.stringify(value) });
    },
  };
}
