import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Clocks } from '@almirah/core/records';
import type { Entity } from '@almirah/core/schemas';

import { owned } from './accounts';
import { AS_NUMBER, instant } from './columns';

/**
 * What sync knows of each record, kept after the record is deleted. An item's
 * uses and value points are pulled by one `history` line, under the item's id.
 */
export const ledger = pgTable(
  'ledger',
  {
    ...owned,
    id: uuid().notNull(),
    entity: text().$type<Entity | 'history' | 'settings'>().notNull(),
    /** Null for a use or value point, which no phone pulls singly. */
    revision: bigint(AS_NUMBER),
    clocks: jsonb().$type<Clocks>(),
    deletedAt: bigint(AS_NUMBER),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.id, table.entity] }),
    index()
      .on(table.ownerId, table.revision)
      .where(sql`revision is not null`),
  ],
);

export const appliedEdits = pgTable(
  'applied_edits',
  {
    ...owned,
    id: uuid().notNull(),
    appliedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [primaryKey({ columns: [table.ownerId, table.id] })],
);

/** One row, left out of backups, so that a restored database gets a new one. */
export const syncEpoch = pgTable('sync_epoch', {
  single: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom(),
});
