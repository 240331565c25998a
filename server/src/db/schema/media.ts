import { sql } from 'drizzle-orm';
import {
  boolean,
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
    /** When it was uploaded, or last let go by a record. */
    releasedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [primaryKey({ columns: [table.ownerId, table.key] })],
);
