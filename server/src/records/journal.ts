import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';

import { newId } from '@almirah/core/records';
import {
  type Edit,
  type JournalResponse,
  MAX_JOURNAL_LENGTH,
  SYNC_BATCH_LENGTH,
} from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { appliedEdits } from '../db/schema';
import { given, statement } from '../db/sql';
import { upsert } from '../db/upsert';
import { type Bounds, LargeWork } from '../fairness/largeWork';
import type { Limits } from '../limits';

import { isForgotten, isKnown, revisionOf } from './cursors';

// Phones keep the owner's recent edits, to send them back after a restore. The
// server holds each for a while only so that the other phones can fetch it.

const PAGE_EDITS = 1000;
/** Trimming reads the whole journal, so it comes about once a twentieth of one. */
const TRIMS_PER_JOURNAL = 20;

const BETWEEN = and(
  eq(appliedEdits.ownerId, given('ownerId')),
  gt(appliedEdits.revision, given('since')),
  lte(appliedEdits.revision, given('until')),
);

const selectLengths = statement(queries =>
  queries
    .select({
      revision: appliedEdits.revision,
      length: sql<number>`coalesce(octet_length(${appliedEdits.edit}), 0)`,
    })
    .from(appliedEdits)
    .where(BETWEEN)
    .orderBy(appliedEdits.revision)
    .limit(PAGE_EDITS),
);

const selectEntries = statement(queries =>
  queries
    .select(pick(getTableColumns(appliedEdits), ['mark', 'revision', 'edit']))
    .from(appliedEdits)
    .where(BETWEEN)
    .orderBy(appliedEdits.revision),
);

/** The receipt that the journal's unbroken end follows. */
const selectStart = statement(queries => {
  const { ownerId, revision, mark } = appliedEdits;
  const own = eq(ownerId, given('ownerId'));
  const start = sql`(
    select coalesce(max(revision) filter (where edit is null), min(revision))
    from ${appliedEdits} where ${own})`;
  return queries
    .select({ cursor: sql<string>`concat(${mark}, ':', ${revision})` })
    .from(appliedEdits)
    .where(and(own, eq(revision, start)));
});

/** The oldest make way, as they do with age, so no edit is ever refused. */
async function trim(
  queries: Queries,
  ownerId: string,
  { receipts, journalBytes }: Limits,
): Promise<void> {
  const own = eq(appliedEdits.ownerId, ownerId);
  await queries.execute(sql`
    delete from ${appliedEdits} where ${own} and revision <= (
      select revision from ${appliedEdits} where ${own} and revision is not null
      order by revision desc offset ${receipts} limit 1)`);
  await queries.execute(sql`
    update ${appliedEdits} set edit = null
    where ${own} and edit is not null and revision <= (
      select max(revision) from (
        select revision, sum(octet_length(edit)) over (order by revision desc)
        from ${appliedEdits} where ${own} and edit is not null
      ) as newer where sum > ${journalBytes})`);
}

/** Gives stamped edits the revisions `after` this one, and returns the cursor. */
export async function writeJournal(
  queries: Queries,
  ownerId: string,
  edits: Edit[],
  after: number,
  limits: Limits,
): Promise<string> {
  const [mark, appliedAt] = [newId(), new Date()];
  const entries = edits.map((edit, index) => {
    const text = JSON.stringify(edit);
    return {
      ownerId,
      id: edit.id,
      appliedAt,
      madeAt: Date.parse(edit.updatedAt),
      revision: after + index + 1,
      mark,
      edit: text.length > MAX_JOURNAL_LENGTH ? null : text,
    };
  });
  await upsert(queries, appliedEdits, entries);
  const length = sumBy(entries, ({ edit }) => edit?.length ?? 0);
  if (Math.random() * limits.journalBytes < length * TRIMS_PER_JOURNAL)
    await trim(queries, ownerId, limits);
  return `${mark}:${after + edits.length}`;
}

/** The first page of the edits between two cursors. With no `since`, where they start. */
export async function readJournal(
  queries: Queries,
  ownerId: string,
  cursors: { since: string; until: string },
  bounds: Bounds,
): Promise<JournalResponse> {
  if (!(await isKnown(queries, ownerId, cursors.since))) {
    if (cursors.since && !(await isForgotten(queries, ownerId, cursors.since)))
      return { reset: true, entries: [] };
    const [start] = await selectStart(queries, { ownerId });
    const cursor = start?.cursor ?? cursors.until;
    return { reset: false, entries: [{ cursor, edit: null }] };
  }

  const since = revisionOf(cursors.since);
  const until = revisionOf(cursors.until);
  const page = { ownerId, since, until: since };
  let room = SYNC_BATCH_LENGTH;
  for (const entry of await selectLengths(queries, { ...page, until })) {
    if (entry.length > bounds.bytes) throw new LargeWork();
    page.until = entry.revision ?? since;
    room -= entry.length;
    if (room <= 0) break;
  }
  const entries = (await selectEntries(queries, page)).map(
    ({ mark, revision, edit }) => ({
      cursor: `${mark}:${revision}`,
      edit: edit === null ? null : (JSON.parse(edit) as Edit),
    }),
  );
  return { reset: false, entries };
}
