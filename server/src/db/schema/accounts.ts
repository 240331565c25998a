import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Clocks } from '@almirah/core/records';
import type { Entity, Figure } from '@almirah/core/schemas';

import { AS_NUMBER, instant } from './columns';

export type RowCounts = Partial<Record<Entity | 'deleted', number>>;

/** Every write to an owner's records holds the lock on this row. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  currency: text().notNull(),
  idleDays: integer().notNull().default(90),
  figure: jsonb().$type<Figure>(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  settingsClocks: jsonb().$type<Clocks>().notNull(),
  /** Counting at each write would be slow. A table left out is counted afresh. */
  rowCounts: jsonb().$type<RowCounts>().notNull().default({}),
  /** Counts changes in the order that they commit, which a sequence does not. */
  revision: bigint(AS_NUMBER).notNull().default(0),
  /** The time of the newest edit. It never goes back, whatever servers say. */
  clock: bigint(AS_NUMBER).notNull().default(0),
});

export const owned = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...owned,
    lastUsedAt: instant()
      .notNull()
      .default(sql`now()`),
    /** The time given to this phone's last edit. Its next one comes after. */
    lastEditAt: bigint(AS_NUMBER).notNull().default(0),
  },
  table => [index().on(table.ownerId)],
);

/** The sessions of deleted accounts, so that their phones can be told. */
export const erasedSessions = pgTable('erased_sessions', {
  tokenHash: text().primaryKey(),
  erasedAt: instant()
    .notNull()
    .default(sql`now()`),
});

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const allowances = pgTable('allowances', {
  name: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** Deleted accounts whose files are still to be removed. */
export const erasures = pgTable('erasures', { ownerId: uuid().primaryKey() });
