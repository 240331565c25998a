import { and, eq, gte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { appliedEdits, users } from '../db/schema';
import { given, statement } from '../db/sql';

// A cursor is `mark:revision`. Each edit gets a random mark as it is applied,
// so a database that was taken back, by whatever means, knows no later cursor,
// even once it has counted up to the same revision again.

/** An owner's cursor at a revision, with the mark of the edit that made it. */
export function cursorAt(revision: SQLWrapper): SQL<string> {
  const madeIt = and(
    eq(appliedEdits.ownerId, given('ownerId')),
    gte(appliedEdits.revision, revision),
  );
  const mark = sql`select mark from ${appliedEdits} where ${madeIt}
    order by revision limit 1`;
  return sql`concat((${mark}), ':', ${revision}::bigint)`;
}

const selectCursor = statement(queries =>
  queries
    .select({ cursor: cursorAt(given('revision')) })
    .from(users)
    .where(
      and(
        eq(users.id, given('ownerId')),
        gte(users.revision, given('revision')),
      ),
    ),
);

/** Undefined for a revision that is yet to come. */
export async function readCursor(
  queries: Queries,
  ownerId: string,
  revision: number,
): Promise<string | undefined> {
  const [found] = await selectCursor(queries, { ownerId, revision });
  return found?.cursor;
}

export function revisionOf(cursor: string): number {
  return Number(/:(\d{1,15})$/.exec(cursor)?.[1] ?? 0);
}

/** False for a cursor that was given out after the backup now in use. */
export async function isKnown(
  queries: Queries,
  ownerId: string,
  cursor: string,
): Promise<boolean> {
  return cursor === (await readCursor(queries, ownerId, revisionOf(cursor)));
}

/**
 * Whether a cursor is older than every receipt that is still kept. The one that
 * stands for all of release 1.0.0 has no time, and says that none has gone.
 */
export async function isForgotten(
  queries: Queries,
  ownerId: string,
  cursor: string,
): Promise<boolean> {
  const revision = revisionOf(cursor);
  const asOld = sql`revision <= ${revision} or (revision is not null and made_at is null)`;
  const kept = and(eq(appliedEdits.ownerId, ownerId), sql`(${asOld})`);
  return (
    (await queries.$count(appliedEdits, kept)) === 0 &&
    (await readCursor(queries, ownerId, revision)) !== undefined
  );
}
