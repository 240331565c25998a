import { and, count, eq, gt, sql } from 'drizzle-orm';

import { SYNC_VERSION } from '@almirah/core/records';
import { type PullResponse, TABLE_ENTITIES } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Queries } from '../db/database';
import { ledger, users } from '../db/schema';
import { given, statement, unplannedLimit } from '../db/sql';
import { type Bounds, largestPage } from '../fairness/largeWork';
import { signedOut } from '../http/errors';
import { LACKING_DIGEST } from '../media/lacking';

import { cursorAt, isKnown, readCursor, revisionOf } from './cursors';
import { readHistories } from './histories';
import { selectRows, userOf } from './rows';

/** About a megabyte of items: short work for the server, and fine progress. */
const PAGE_CHANGES = 1000;
const PAGES_AHEAD = 2;

type Changes = Pick<PullResponse, 'rows' | 'history' | 'removed' | 'remaining'>;

const NO_CHANGES: Changes = {
  rows: {},
  history: {},
  removed: {},
  remaining: 0,
};

const selectOwner = statement(queries =>
  queries
    .select({
      owner: users,
      cursor: cursorAt(users.revision),
      lacking: LACKING_DIGEST,
    })
    .from(users)
    .where(eq(users.id, given('ownerId'))),
);

const UNSEEN = and(
  eq(ledger.ownerId, given('ownerId')),
  gt(ledger.revision, given('since')),
);

const NEXT_UNSEEN = sql`(
  select *, row_number() over (order by revision) as n from ${ledger}
  where ${UNSEEN} order by revision ${unplannedLimit('limit')}) as lines`;

const selectUnseen = statement(queries =>
  queries
    .select({
      id: sql<string>`id`,
      entity: sql<string>`entity`,
      revision: sql`revision`.mapWith(Number),
      isDeleted: sql<boolean>`deleted_at is not null`,
    })
    .from(NEXT_UNSEEN)
    .orderBy(sql`revision`),
);

const countUnseen = statement(queries =>
  queries.select({ remaining: count() }).from(ledger).where(UNSEEN),
);

const selectPageEnds = statement(queries =>
  queries
    .select({ cursor: cursorAt(sql`lines.revision`) })
    .from(NEXT_UNSEEN)
    .where(sql`n % ${PAGE_CHANGES} = 0`),
);

async function changesAfter(
  queries: Queries,
  ownerId: string,
  since: number,
  limit: number,
  bounds: Bounds,
): Promise<Changes & { revision: number; limit: number }> {
  const lines = await selectUnseen(queries, { ownerId, since, limit });

  const idsOf = (kind: string, deleted: boolean): string[] =>
    lines
      .filter(line => line.entity === kind)
      .filter(line => line.isDeleted === deleted)
      .map(line => line.id);

  const rows = {};
  const removed: Changes['removed'] = {};
  for (const kind of TABLE_ENTITIES) {
    const [kept, gone] = [idsOf(kind, false), idsOf(kind, true)];
    if (gone.length > 0) removed[kind] = gone;
    if (kept.length === 0) continue;
    const found = await selectRows(
      queries,
      ownerId,
      kind,
      {
        by: 'id',
        ids: kept,
      },
      bounds,
    );
    Object.assign(rows, { [kind]: found });
  }

  const itemIds = idsOf('history', false);
  const history =
    itemIds.length > 0
      ? await readHistories(queries, ownerId, bounds, itemIds)
      : {};
  const last = lines.at(-1)?.revision ?? since;
  const [{ remaining } = NO_CHANGES] =
    lines.length < limit
      ? []
      : await countUnseen(queries, { ownerId, since: last });
  return { rows, history, removed, remaining, revision: last, limit };
}

/** The page for a phone that has everything. */
export async function lastPage(
  queries: Queries,
  ownerId: string,
): Promise<PullResponse> {
  const now = Date.now();
  const [found] = await selectOwner(queries, { ownerId });
  if (!found) throw signedOut();
  const { owner, cursor, lacking } = found;
  return {
    version: SYNC_VERSION,
    cursor,
    more: false,
    ahead: [],
    reset: false,
    serverTime: new Date(Math.max(now, owner.clock)).toISOString(),
    editedAt: new Date(owner.clock).toISOString(),
    user: userOf(owner),
    lacking,
    ...NO_CHANGES,
  };
}

/** The next page of changes after a cursor. */
export async function pull(
  { database, limits }: ServerContext,
  ownerId: string,
  held?: string,
): Promise<PullResponse> {
  const quiet = await lastPage(database.queries, ownerId);
  if (quiet.cursor === held) return quiet;

  return database.snapshot(async queries => {
    const last = await lastPage(queries, ownerId);
    const reset = !!held && !(await isKnown(queries, ownerId, held));
    const since = held && !reset ? revisionOf(held) : 0;
    const { revision, limit, ...changes } = await largestPage(
      PAGE_CHANGES,
      limits.atOnce,
      (most, bounds) => changesAfter(queries, ownerId, since, most, bounds),
    );
    const page = { ...last, ...changes, reset };
    if (changes.remaining === 0) return page;
    const cursor =
      (await readCursor(queries, ownerId, revision)) ?? last.cursor;
    // Long rows make short pages, whose ends cannot be foretold.
    const ends =
      limit < PAGE_CHANGES
        ? []
        : await selectPageEnds(queries, {
            ownerId,
            since: revision,
            limit: PAGES_AHEAD * PAGE_CHANGES,
          });
    return { ...page, cursor, more: true, ahead: ends.map(end => end.cursor) };
  });
}
