import { sql } from 'drizzle-orm';
import {
  bigint,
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
    entity: text().$type<Entity | 'history'>().notNull(),
    /** Null for a use or value point, which no phone pulls singly. */
    revision: bigint(AS_NUMBER),
    clocks: jsonb().$type<Clocks>(),
    deletedAt: bigint(AS_NUMBER),
    /** The room or category of the same name that this one joined. */
    mergedInto: uuid(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.id, table.entity] }),
    index()
      .on(table.ownerId, table.revision)
      .where(sql`revision is not null`),
  ],
);

/** A receipt for each edit. Those of release 1.0.0 hold only its id. */
export const appliedEdits = pgTable(
  'applied_edits',
  {
    ...owned,
    id: uuid().notNull(),
    appliedAt: instant()
      .notNull()
      .default(sql`now()`),
    madeAt: bigint(AS_NUMBER),
    /** It comes after the revisions of all the lines that the edit wrote. */
    revision: bigint(AS_NUMBER),
    /** Random, and part of every cursor since the edit before. */
    mark: uuid(),
    /** The edit as JSON, for as long as phones can fetch it. */
    edit: text(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.revision),
  ],
);
