import { date, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { items } from './belongings';
import { keyOf, link, recordColumns } from './record';

export const outfits = pgTable(
  'outfits',
  {
    ...recordColumns,
    name: text().notNull(),
    occasion: text(),
    itemIds: uuid().array().notNull(),
    layout: jsonb(),
    tryOnKey: uuid(),
  },
  keyOf,
);

export const calendarEntries = pgTable(
  'calendar_entries',
  {
    ...recordColumns,
    date: date().notNull(),
    itemIds: uuid().array().notNull(),
    outfitId: uuid(),
    state: text().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('calendar_entries_outfit', table, table.outfitId, outfits),
  ],
);

export const dismissedLooks = pgTable(
  'dismissed_looks',
  { ...recordColumns, itemIds: uuid().array().notNull() },
  keyOf,
);

export const stickers = pgTable(
  'stickers',
  {
    ...recordColumns,
    itemId: uuid().notNull(),
    style: text().notNull(),
    imageKey: uuid().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('stickers_item', table, table.itemId, items),
  ],
);
