import type { z } from 'zod';

import { chatMessageSchema } from './chat';
import {
  maintenanceEntrySchema,
  usageEventSchema,
  valuePointSchema,
} from './history';
import { categorySchema, roomSchema } from './home';
import { itemSchema } from './item';
import { itemListSchema } from './list';
import {
  calendarEntrySchema,
  dismissedLookSchema,
  outfitSchema,
} from './outfit';
import { reminderSchema } from './reminder';
import { stickerSchema } from './sticker';

/** Every kind of record, each after the kinds that it refers to. */
export const ROW_SCHEMAS = {
  categories: categorySchema,
  rooms: roomSchema,
  items: itemSchema,
  usageEvents: usageEventSchema,
  valuePoints: valuePointSchema,
  maintenanceEntries: maintenanceEntrySchema,
  reminders: reminderSchema,
  outfits: outfitSchema,
  calendarEntries: calendarEntrySchema,
  dismissedLooks: dismissedLookSchema,
  stickers: stickerSchema,
  lists: itemListSchema,
  chatMessages: chatMessageSchema,
} as const;

export type Entity = keyof typeof ROW_SCHEMAS;
export type Rows = { [E in Entity]: z.infer<(typeof ROW_SCHEMAS)[E]> };
export type Row<E extends Entity = Entity> = Rows[E];

export const ENTITIES = Object.keys(ROW_SCHEMAS) as Entity[];

/** The kinds that are too many to sync as rows. They travel by item. */
export type HistoryEntity = 'usageEvents' | 'valuePoints';
export type TableEntity = Exclude<Entity, HistoryEntity>;

export function isTableEntity(entity: Entity): entity is TableEntity {
  return entity !== 'usageEvents' && entity !== 'valuePoints';
}

export const TABLE_ENTITIES = ENTITIES.filter(isTableEntity);
