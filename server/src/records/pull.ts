import { and, count, eq, gt, sql } from 'drizzle-orm';

import { type PullResponse, TABLE_ENTITIES } from '@almirah/core/schemas';

import type { Database, Queries } from '../db/database';
import { ledger, syncEpoch, users } from '../db/schema';
import { given, statement } from '../db/sql';
import { signedOut } from '../http/errors';

import { readHistories } from './histories';
import { selectRows, userOf } from './rows';

/** About a megabyte of items: short work for the server, and fine progress. */
const PAGE_CHANGES = 1000;

type Changes = Pick<PullResponse, 'rows' | 'history' | 'removed' | 'remaining'>;

const NO_CHANGES: Changes = {
  rows: {},
  history: {},
  removed: {},
  remaining: 0,
};

const selectOwner = statement(queries =>
  queries
    .select({ owner: users, epoch: syncEpoch.id })
    .from(users)
    .leftJoin(syncEpoch, sql`true`)
    .where(eq(users.id, given('ownerId'))),
);

const UNSEEN = and(
  eq(ledger.ownerId, given('ownerId')),
  gt(ledger.revision, given('since')),
);

const selectUnseen = statement(queries => {
  const { id, entity, revision, deletedAt } = ledger;
  return queries
    .select({ id, entity, revision, deletedAt })
    .from(ledger)
    .where(UNSEEN)
    .orderBy(revision)
    .limit(PAGE_CHANGES);
});

const countUnseen = statement(queries =>
  queries.select({ remaining: count() }).from(ledger).where(UNSEEN),
);

/** Gives a new or restored database the epoch that its cursors will carry. */
async function ensureEpoch(queries: Queries): Promise<void> {
  await queries.insert(syncEpoch).values({}).onConflictDoNothing();
}

async function changesAfter(
  queries: Queries,
  ownerId: string,
  since: number,
): Promise<Changes & { revision: number }> {
  const lines = await selectUnseen(queries, { ownerId, since });

  const idsOf = (kind: string, deleted: boolean): string[] =>
    lines
      .filter(line => line.entity === kind)
      .filter(line => (line.deletedAt !== null) === deleted)
      .map(line => line.id);

  const rows = {};
  const removed: Changes['removed'] = {};
  for (const kind of TABLE_ENTITIES) {
    const [kept, gone] = [idsOf(kind, false), idsOf(kind, true)];
    if (gone.length > 0) removed[kind] = gone;
    if (kept.length === 0) continue;
    const found = await selectRows(queries, ownerId, kind, {
      by: 'id',
      ids: kept,
    });
    Object.assign(rows, { [kind]: found });
  }

  const itemIds = idsOf('history', false);
  const history =
    itemIds.length > 0 ? await readHistories(queries, ownerId, itemIds) : {};
  const last = lines.at(-1)?.revision ?? since;
  const [{ remaining } = NO_CHANGES] =
    lines.length < PAGE_CHANGES
      ? []
      : await countUnseen(queries, { ownerId, since: last });
  return { rows, history, removed, remaining, revision: last };
}

/** The next page of changes. A cursor is `epoch:revision`. */
export async function pull(
  database: Database,
  ownerId: string,
  cursor?: string,
): Promise<PullResponse> {
  const now = Date.now();
  const [found] = await selectOwner(database.queries, { ownerId });
  if (!found) throw signedOut();
  const { owner, epoch } = found;
  if (!epoch) {
    await ensureEpoch(database.queries);
    return pull(database, ownerId, cursor);
  }

  const [heldEpoch, held = ''] = cursor?.split(':') ?? [];
  const follows =
    heldEpoch === epoch && /^\d+$/.test(held) && Number(held) <= owner.revision;
  const since = follows ? Number(held) : 0;

  const { revision, ...changes } =
    since === owner.revision
      ? { ...NO_CHANGES, revision: since }
      : await database.snapshot(queries =>
          changesAfter(queries, ownerId, since),
        );
  return {
    cursor: `${epoch}:${revision}`,
    more: changes.remaining > 0,
    reset: Boolean(cursor) && !follows,
    serverTime: new Date(Math.max(now, owner.clock)).toISOString(),
    user: userOf(owner),
    ...changes,
  };
}
