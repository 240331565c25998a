import {
  bigint,
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { AS_NUMBER, instant } from './columns';
import { keyOf, link, recordColumns } from './record';

export const categories = pgTable(
  'categories',
  {
    ...recordColumns,
    name: text().notNull(),
    kind: text(),
    defaultLifeYears: doublePrecision().notNull(),
    isClothing: boolean().notNull(),
    icon: text().notNull(),
    colour: text().notNull(),
    trackUse: boolean().notNull(),
  },
  keyOf,
);

export const rooms = pgTable(
  'rooms',
  { ...recordColumns, name: text().notNull() },
  keyOf,
);

export const items = pgTable(
  'items',
  {
    ...recordColumns,
    name: text().notNull(),
    categoryId: uuid().notNull(),
    roomId: uuid(),
    status: text().notNull(),
    statusBeforeArchive: text(),
    disposedOn: date(),
    condition: text().notNull(),
    brand: text(),
    model: text(),
    serial: text(),
    barcode: text(),
    purchaseDate: date(),
    purchasePriceMinor: bigint(AS_NUMBER),
    soldPriceMinor: bigint(AS_NUMBER),
    currency: text().notNull(),
    lifeYears: doublePrecision().notNull(),
    residualPct: doublePrecision().notNull(),
    estValueMinor: bigint(AS_NUMBER),
    estConfidence: text(),
    resaleValueMinor: bigint(AS_NUMBER),
    resaleConfidence: text(),
    replacementCostMinor: bigint(AS_NUMBER),
    replacementConfidence: text(),
    warrantyEnd: date(),
    insuranceNote: text(),
    maintenanceNote: text(),
    resaleNote: text(),
    story: text(),
    sentimental: boolean().notNull(),
    photoKeys: uuid().array().notNull(),
    clothing: jsonb(),
    lastUsedAt: instant(),
    useCount: integer().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('items_category', table, table.categoryId, categories),
    ...link('items_room', table, table.roomId, rooms),
  ],
);

export const usageEvents = pgTable(
  'usage_events',
  {
    ...recordColumns,
    itemId: uuid().notNull(),
    at: instant().notNull(),
    day: date().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('usage_events_item', table, table.itemId, items),
  ],
);

export const valuePoints = pgTable(
  'value_points',
  {
    ...recordColumns,
    itemId: uuid().notNull(),
    at: date().notNull(),
    valueMinor: bigint(AS_NUMBER).notNull(),
    source: text().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('value_points_item', table, table.itemId, items),
  ],
);

export const maintenanceEntries = pgTable(
  'maintenance_entries',
  {
    ...recordColumns,
    itemId: uuid().notNull(),
    date: date().notNull(),
    note: text().notNull(),
    amountMinor: bigint(AS_NUMBER),
  },
  table => [
    ...keyOf(table),
    ...link('maintenance_entries_item', table, table.itemId, items),
  ],
);

export const reminders = pgTable(
  'reminders',
  {
    ...recordColumns,
    itemId: uuid(),
    kind: text().notNull(),
    dueDate: date().notNull(),
    note: text().notNull(),
    state: text().notNull(),
  },
  table => [
    ...keyOf(table),
    ...link('reminders_item', table, table.itemId, items),
  ],
);

export const lists = pgTable(
  'lists',
  {
    ...recordColumns,
    type: text().notNull(),
    title: text().notNull(),
    recipient: text(),
    date: date(),
    completedAt: instant(),
    entries: jsonb().notNull(),
  },
  keyOf,
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...recordColumns,
    role: text().notNull(),
    text: text().notNull(),
    itemRefs: uuid().array().notNull(),
    itemNotes: jsonb().notNull(),
    nextSteps: text().array().notNull(),
    source: text(),
    at: instant().notNull(),
  },
  keyOf,
);
