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

function changedShards(before: Entries, after: Entries): Map<string, Entries> {
  const shards = new Map<string, Entries>();
  if (before === after) return shards;

  const ids = Object.keys(after);
  for (const id of ids)
    if (before[id] !== after[id]) shards.set(digitOf(id), {});
  for (const id of Object.keys(before))
    if (!after[id]) shards.set(digitOf(id), {});
  for (const id of ids) {
    const shard = shards.get(digitOf(id));
    if (shard) shard[id] = after[id];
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
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function read(): Promise<Cache | undefined> {
    const texts = await shelf.readAll();
    const head = readStored(headSchema, texts.get(HEAD));
    if (!head) return undefined;

    const replica = emptyReplica(head.user);
    for (const [name, length] of Object.entries(head.lengths)) {
      const text = texts.get(name);
      const group = GROUPS.find(each => name.startsWith(`${each}/`));
      if (!group || text?.length !== length) return undefined;
      Object.assign(entriesOf(replica, group), JSON.parse(text));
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
    return cache;
  }

  async function write(cache: Cache): Promise<void> {
    if (cache === stored) return;
    const { replica, cursor, pulledAt } = cache;
    const texts: Record<string, string> = {};
    const lengths = { ...storedLengths };

    for (const group of GROUPS) {
      const before = stored ? entriesOf(stored.replica, group) : {};
      changedShards(before, entriesOf(replica, group)).forEach(
        (shard, digit) => {
          const text = JSON.stringify(shard);
          texts[`${group}/${digit}`] = text;
          lengths[`${group}/${digit}`] = text.length;
        },
      );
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
