import { date, jsonb, text, uuid } from 'drizzle-orm/pg-core';

import { recordTable } from './record';

export const outfits = recordTable('outfits', {
  name: text().notNull(),
  occasion: text(),
  itemIds: uuid().array().notNull(),
  layout: jsonb(),
  tryOnKey: uuid(),
});

export const calendarEntries = recordTable('calendarEntries', {
  date: date().notNull(),
  itemIds: uuid().array().notNull(),
  outfitId: uuid(),
  state: text().notNull(),
  usedAlone: uuid().array().notNull().default([]),
});

export const dismissedLooks = recordTable('dismissedLooks', {
  itemIds: uuid().array().notNull(),
});

export const stickers = recordTable('stickers', {
  itemId: uuid().notNull(),
  style: text().notNull(),
  imageKey: uuid().notNull(),
});
