import type { z } from 'zod';

import { ShowableError } from '../api';
import type { KeyValueStorage } from '../services/types';

/** Android reads no value over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const PART_LENGTH = 600_000;
/** A long value is stored as `#3`, with its parts under `name#0` to `name#2`. */
const PARTS = '#';

export const STORAGE_FULL =
  'Couldn’t save. Free some space on this phone and try again.';

/** JSON texts of any length, by name, under one prefix of the storage. */
export interface Shelf {
  read(name: string): Promise<string | undefined>;
  readAll(): Promise<Map<string, string>>;
  /** Writes all of the texts or none. Writes land in the order of the calls. */
  write(texts: Record<string, string>): Promise<void>;
  remove(names: string[]): Promise<void>;
  /** Waits for the writes already asked for, and ignores later ones. */
  close(): Promise<void>;
}

function split(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair does not survive being stored as UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end--;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function countParts(value: string): number {
  return Number(/^#(\d{1,4})$/.exec(value)?.[1] ?? 0);
}

export async function keysUnder(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export function createShelf(storage: KeyValueStorage, prefix: string): Shelf {
  const partCounts = new Map<string, number>();
  let lastWrite: Promise<unknown> = Promise.resolve();
  let closed = false;

  function partKeys(name: string, count = partCounts.get(name) ?? 0): string[] {
    return Array.from({ length: count }, (_, n) => prefix + name + PARTS + n);
  }

  function inTurn(change: () => Promise<void>): Promise<void> {
    if (closed) return Promise.resolve();
    const turn = lastWrite.then(change).catch(() => {
      throw new ShowableError(STORAGE_FULL);
    });
    lastWrite = turn.catch(() => undefined);
    return turn;
  }

  async function read(name: string): Promise<string | undefined> {
    const value = await storage.getItem(prefix + name);
    partCounts.set(name, countParts(value ?? ''));
    const keys = partKeys(name);
    if (!keys.length) return value ?? undefined;
    const parts = await storage.getMany(keys);
    return keys.map(key => parts[key]).join('');
  }

  async function write(texts: Record<string, string>): Promise<void> {
    const entries: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [name, text] of Object.entries(texts)) {
      const parts = text.length > PART_LENGTH ? split(text) : [];
      entries[prefix + name] = parts.length ? PARTS + parts.length : text;
      parts.forEach((part, n) => (entries[prefix + name + PARTS + n] = part));
      counts.set(name, parts.length);
    }
    await storage.setMany(entries);

    const spare = [...counts].flatMap(([name, n]) => partKeys(name).slice(n));
    counts.forEach((count, name) => partCounts.set(name, count));
    if (spare.length) await storage.removeMany(spare);
  }

  async function remove(names: string[]): Promise<void> {
    for (const name of names) if (!partCounts.has(name)) await read(name);
    await storage.removeMany(
      names.flatMap(name => [prefix + name, ...partKeys(name)]),
    );
    names.forEach(name => partCounts.delete(name));
  }

  return {
    read,
    async readAll() {
      const stored = await storage.getMany(await keysUnder(storage, prefix));
      const texts = new Map<string, string>();
      for (const [key, value] of Object.entries(stored)) {
        const name = key.slice(prefix.length);
        if (value === null || name.includes(PARTS)) continue;
        const count = countParts(value);
        partCounts.set(name, count);
        const parts = partKeys(name).map(partKey => stored[partKey]);
        texts.set(name, count ? parts.join('') : value);
      }
      return texts;
    },
    write: texts => inTurn(() => write(texts)),
    remove: names => inTurn(() => remove(names)),
    async close() {
      closed = true;
      await lastWrite;
    },
  };
}

/** Stored state is checked on load. What cannot be read gives undefined. */
export function readStored<T>(
  schema: z.ZodType<T>,
  text: string | null | undefined,
): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
