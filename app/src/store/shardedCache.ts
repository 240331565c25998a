import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { Storage } from 'redux-persist';
import { z } from 'zod';

import {
  emptyReplica,
  type Replica,
  REPLICA_VERSION,
  TABLE_ENTITIES,
  upgradeReplica,
} from '@almirah/core/records';
import {
  fieldNames,
  ROW_SCHEMAS,
  storedUserSchema,
} from '@almirah/core/schemas';

import type { Cache } from './records';
import { readStored, type Shelf } from './shelf';

const HEAD = 'head';
/** After a shard's name: its entries that changed since it was last written whole. */
const RECENT = '+';
/** Launch reads those twice, so they are kept to this share of their shard. */
const MOST_RECENT = 1 / 4;

const FIELDS = TABLE_ENTITIES.map(entity =>
  fieldNames(ROW_SCHEMAS[entity]),
).join(';');

const headSchema = z.object({
  version: z.int().min(1).max(REPLICA_VERSION),
  /** With today's version and fields, no row needs looking at. */
  fields: z.string().optional(),
  cursor: z.string(),
  pulledAt: z.string(),
  user: storedUserSchema,
  /** Each shard's length, which reveals damage without checking every row. */
  lengths: z.record(z.string(), z.int()),
});

const GROUPS = [...TABLE_ENTITIES, 'history'] as const;
type Group = (typeof GROUPS)[number];
type Entries = Record<string, unknown>;

function entriesOf(replica: Replica, group: Group): Entries {
  return group === 'history' ? replica.history : replica.tables[group];
}

/** Sixteen shards a group, by the last hexadecimal digit of the id. */
function digitOf(id: string): string {
  return id.slice(-1);
}

/** The ids to write, by the digit of each changed shard or of its recent part. */
function changedShards(
  before: Entries,
  after: Entries,
  recentIn: (digit: string) => string[],
): Map<string, string[]> {
  const shards = new Map<string, string[]>();
  if (before === after) return shards;

  const whole = groupBy(Object.keys(after), digitOf);
  const thinned = new Set(
    Object.keys(before).flatMap(id => (after[id] ? [] : digitOf(id))),
  );
  for (const digit of new Set([...Object.keys(whole), ...thinned])) {
    const ids = whole[digit] ?? [];
    const changed = ids.filter(id => before[id] !== after[id]);
    if (!changed.length && !thinned.has(digit)) continue;
    const recent = [...new Set([...recentIn(digit), ...changed])];
    if (recent.length <= ids.length * MOST_RECENT && !thinned.has(digit)) {
      shards.set(digit + RECENT, recent);
    } else {
      shards.set(digit, ids);
      if (recentIn(digit).length) shards.set(digit + RECENT, []);
    }
  }
  return shards;
}

/**
 * A redux-persist storage that spreads the cache over many keys and writes only
 * those that changed, in one transaction with the cursor. A cache that cannot
 * be read whole counts as none, which causes a fresh pull.
 */
export function createShardedCache(
  shelf: Shelf,
  onWritten: () => void,
): Storage {
  let stored: Cache | undefined;
  let storedLengths: Record<string, number> = {};
  let storedIds: Record<string, string[]> = {};
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function read(): Promise<Cache | undefined> {
    const texts = await shelf.readAll();
    const head = readStored(headSchema, texts.get(HEAD));
    if (!head) return undefined;

    const replica = emptyReplica(head.user);
    const ids: typeof storedIds = {};
    for (const [name, length] of Object.entries(head.lengths)) {
      const text = texts.get(name);
      const group = GROUPS.find(each => name.startsWith(`${each}/`));
      if (!group || text?.length !== length) return undefined;
      const entries: Entries = JSON.parse(text);
      Object.assign(entriesOf(replica, group), entries);
      if (name.endsWith(RECENT)) ids[name] = Object.keys(entries);
    }
    const { version, fields, cursor, pulledAt } = head;
    const asStored = { replica, cursor, pulledAt };
    const cache =
      version === REPLICA_VERSION && fields === FIELDS
        ? asStored
        : { ...asStored, replica: upgradeReplica(replica, version) };
    // What the upgrade changed is then written, with the new head.
    stored = asStored;
    storedLengths = head.lengths;
    storedIds = ids;
    return cache;
  }

  async function write(cache: Cache): Promise<void> {
    if (cache === stored) return;
    const { replica, cursor, pulledAt } = cache;
    const texts: Record<string, string> = {};
    const lengths = { ...storedLengths };
    const ids = { ...storedIds };

    for (const group of GROUPS) {
      const before = stored ? entriesOf(stored.replica, group) : {};
      const after = entriesOf(replica, group);
      const recentIn = (digit: string): string[] =>
        storedIds[`${group}/${digit}${RECENT}`] ?? [];
      for (const [shard, own] of changedShards(before, after, recentIn)) {
        const name = `${group}/${shard}`;
        const text = JSON.stringify(pick(after, own));
        [texts[name], lengths[name], ids[name]] = [text, text.length, own];
      }
    }
    const { user } = replica;
    const head = {
      version: REPLICA_VERSION,
      fields: FIELDS,
      cursor,
      pulledAt,
      user,
      lengths,
    };
    await shelf.write({ ...texts, [HEAD]: JSON.stringify(head) });
    stored = cache;
    storedLengths = lengths;
    storedIds = ids;
    onWritten();
  }

  return {
    async getItem() {
      const cache = await read().catch(() => undefined);
      return cache && { cache };
    },
    async setItem(_key, { cache }: { cache: Cache | null }) {
      if (!cache) return;
      // Each write is a difference from the last that succeeded, so they queue.
      const turn = lastWrite.then(() => write(cache));
      lastWrite = turn.catch(() => undefined);
      await turn;
    },
    removeItem: () => shelf.remove([HEAD, ...Object.keys(storedLengths)]),
  };
}
