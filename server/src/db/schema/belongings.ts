import {
  bigint,
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { AS_NUMBER, instant } from './columns';
import { recordTable } from './record';

export const categories = recordTable('categories', {
  name: text().notNull(),
  kind: text(),
  defaultLifeYears: doublePrecision().notNull(),
  isClothing: boolean().notNull(),
  icon: text().notNull(),
  colour: text().notNull(),
  trackUse: boolean().notNull(),
});

export const rooms = recordTable('rooms', { name: text().notNull() });

export const items = recordTable('items', {
  name: text().notNull(),
  kindId: text(),
  categoryId: uuid().notNull(),
  roomId: uuid(),
  place: text(),
  quantity: integer().notNull().default(1),
  lotId: uuid(),
  status: text().notNull(),
  statusBeforeArchive: text(),
  disposedOn: date(),
  lentTo: text(),
  lentUntil: date(),
  condition: text().notNull(),
  brand: text(),
  model: text(),
  serial: text(),
  barcode: text(),
  tier: text(),
  newAround: date(),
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
  papers: jsonb().notNull().default([]),
  touchUps: jsonb().notNull().default([]),
  clothing: jsonb(),
  setByOwner: text().array().notNull().default([]),
  lastUsedAt: instant(),
  useCount: integer().notNull(),
});

export const usageEvents = recordTable('usageEvents', {
  itemId: uuid().notNull(),
  at: instant().notNull(),
  day: date().notNull(),
});

export const valuePoints = recordTable('valuePoints', {
  itemId: uuid().notNull(),
  at: date().notNull(),
  valueMinor: bigint(AS_NUMBER).notNull(),
  source: text().notNull(),
  confidence: text(),
});

export const maintenanceEntries = recordTable('maintenanceEntries', {
  itemId: uuid().notNull(),
  date: date().notNull(),
  note: text().notNull(),
  amountMinor: bigint(AS_NUMBER),
});

export const reminders = recordTable('reminders', {
  itemId: uuid(),
  kind: text().notNull(),
  dueDate: date().notNull(),
  note: text().notNull(),
  state: text().notNull(),
});

export const lists = recordTable('lists', {
  type: text().notNull(),
  title: text().notNull(),
  recipient: text(),
  date: date(),
  policy: jsonb(),
  forecast: jsonb(),
  looks: jsonb().notNull().default([]),
  completedAt: instant(),
  entries: jsonb().notNull(),
});

export const chatMessages = recordTable('chatMessages', {
  role: text().notNull(),
  text: text().notNull(),
  itemRefs: uuid().array().notNull(),
  itemNotes: jsonb().notNull(),
  nextSteps: text().array().notNull(),
  moreRefs: uuid().array().notNull().default([]),
  looks: jsonb().notNull().default([]),
  suggestions: text().array().notNull().default([]),
  source: text(),
  at: instant().notNull(),
});
