import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { owned } from './accounts';
import { instant } from './columns';

export const media = pgTable(
  'media',
  {
    ...owned,
    key: uuid().notNull(),
    /** The row comes before its files and outlasts them, so none is orphaned. */
    state: text({
      enum: ['writing', 'stored', 'deleting', 'deleted'],
    }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    transparent: boolean().notNull(),
    /** A PDF is one file, kept as it came, and has no width or height. */
    isPdf: boolean().notNull().default(false),
    /** Of all its files. Null until housekeeping has measured them. */
    byteCount: integer(),
    /** Null unless it was lost. Then the longer side of the copy held, or 0. */
    standInSide: integer(),
    /** When it was uploaded, or last let go by a record. */
    releasedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.key] }),
    index('media_lacking_index')
      .on(table.ownerId)
      .where(sql`stand_in_side is not null`),
  ],
);
