import { and, eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Draft, Write } from '@almirah/core/records';
import {
  type Edit,
  ENTITIES,
  type Entity,
  type Row,
  settingsSchema,
  TABLE_ENTITIES,
} from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { ledger, users } from '../db/schema';
import { among, given, statement } from '../db/sql';
import { together } from '../db/together';
import { upsertAll } from '../db/upsert';
import type { Limits } from '../limits';

import { writeJournal } from './journal';
import { type Owner, tableOf } from './rows';

type Line = typeof ledger.$inferInsert;

const OWNER_COLUMNS = [
  ...Object.keys(settingsSchema.shape),
  ...['updatedAt', 'settingsClocks', 'rowCounts', 'revision', 'clock'],
];

const saveOwner = statement(
  queries =>
    queries
      .update(users)
      .set(Object.fromEntries(OWNER_COLUMNS.map(key => [key, given(key)])))
      .where(eq(users.id, given('id'))),
  'save_owner',
);

function ledgerLines(
  owner: Owner,
  draft: Draft,
): { lines: Line[]; revision: number } {
  const ownerId = owner.id;
  const received = Math.max(Date.now(), owner.clock + 1);
  const lines: Line[] = [];
  let { revision } = owner;

  const lineOf = ({ entity, row, removed, at }: Write): Line => ({
    ownerId,
    entity,
    id: row.id,
    ...(removed && { deletedAt: at }),
  });

  const changedHistories = new Set<string>();
  for (const entity of ['usageEvents', 'valuePoints'] as const) {
    for (const write of draft.writesTo(entity)) {
      const { row, removed } = write;
      changedHistories.add(row.itemId);
      // Monthly points come by the thousand, and no screen deletes one.
      if (!removed && 'source' in row && row.source === 'depreciation')
        continue;
      const clocks = { received, created: Date.parse(row.updatedAt) };
      lines.push({ ...lineOf(write), ...(!removed && { clocks }) });
    }
  }
  for (const write of TABLE_ENTITIES.flatMap(one => draft.writesTo(one))) {
    lines.push({
      ...lineOf(write),
      clocks: { received, ...write.clocks },
      mergedInto: write.mergedInto,
      revision: ++revision,
    });
  }
  for (const id of changedHistories)
    lines.push({ ownerId, entity: 'history', id, revision: ++revision });
  return { lines, revision };
}

/** Stores a draft and its edits, under the owner's lock. Gives the cursor after them. */
export async function saveDraft(
  queries: Queries,
  owner: Owner,
  draft: Draft,
  edits: Edit[],
  limits: Limits,
): Promise<string> {
  const { lines, revision } = ledgerLines(owner, draft);
  const { user, settingsClocks } = draft;
  const times = edits.map(edit => Date.parse(edit.updatedAt));
  function keptIn(entity: Entity): [PgTable, Row[]] {
    const kept = draft.writesTo(entity).filter(write => !write.removed);
    return [tableOf(entity), kept.map(write => write.row)];
  }

  // Rows come after what they refer to, and go before it.
  const [cursor] = await together([
    writeJournal(queries, owner.id, edits, revision, limits),
    upsertAll(queries, [...ENTITIES.map(keptIn), [ledger, lines]]),
    saveOwner(queries, {
      settingsClocks,
      rowCounts: owner.rowCounts,
      revision: revision + edits.length,
      clock: Math.max(owner.clock, ...times),
      ...user,
    }),
  ]);
  for (const entity of ENTITIES.toReversed()) {
    const removed = draft.writesTo(entity).filter(write => write.removed);
    if (removed.length === 0) continue;
    const table = tableOf(entity);
    const ids = removed.map(write => write.row.id);
    await queries
      .delete(table)
      .where(and(eq(table.ownerId, owner.id), among(table.id, ids)));
  }
  return cursor;
}
