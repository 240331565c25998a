import { type Entity, MIN_PIECES, type Row } from '../schemas';

import { monthlyPointId, usageEventId, warrantyReminderId } from './ids';
import {
  listOf,
  optional,
  partOf,
  type Reference,
  several,
} from './references';

/** Loss adjusters value anything that still works at a tenth of new. */
export const DEFAULT_RESIDUAL_PCT = 10;

interface Definition<R> {
  /** What the owner calls one. */
  noun: string;
  route: string;
  /** What a create must give. */
  required: (keyof R & string)[];
  /** Fields that may be null start as null and are not listed. */
  defaults: Partial<R>;
  references: Reference<R>[];
  /** The id that two phones both give the row, when it has one. */
  derivedId?(row: Partial<R>): string | undefined;
}

export const DEFINITIONS: { [E in Entity]: Definition<Row<E>> } = {
  categories: {
    noun: 'category',
    route: '/categories',
    required: ['name'],
    defaults: {
      defaultLifeYears: 5,
      isClothing: false,
      icon: 'shape',
      colour: 'grey',
      trackUse: true,
    },
    references: [],
  },
  rooms: {
    noun: 'room',
    route: '/rooms',
    required: ['name'],
    defaults: {},
    references: [],
  },
  items: {
    noun: 'item',
    route: '/items',
    required: ['name'],
    defaults: {
      status: 'active',
      condition: 'good',
      residualPct: DEFAULT_RESIDUAL_PCT,
      sentimental: false,
      photoKeys: [],
      useCount: 0,
    },
    references: [
      {
        field: 'categoryId',
        to: 'categories',
        idsOf: item => listOf(item.categoryId),
        without: (item, _id, fallback) => ({ ...item, categoryId: fallback() }),
      },
      optional('roomId', 'rooms'),
      several('photoKeys', 'media'),
      {
        field: 'clothing',
        to: 'media',
        idsOf: item => listOf(item.clothing?.cutoutKey),
        without: ({ clothing, ...item }) => ({
          ...item,
          clothing: clothing && {
            ...clothing,
            cutoutKey: null,
            cutoutAspect: null,
          },
        }),
      },
    ],
  },
  usageEvents: {
    noun: 'use',
    route: '/usage-events',
    required: ['itemId'],
    defaults: {},
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, day }) => itemId && day && usageEventId(itemId, day),
  },
  valuePoints: {
    noun: 'value point',
    route: '/value-points',
    required: ['itemId', 'valueMinor'],
    defaults: { source: 'manual' },
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, at, source }) =>
      itemId && at && source === 'depreciation'
        ? monthlyPointId(itemId, at)
        : undefined,
  },
  maintenanceEntries: {
    noun: 'maintenance entry',
    route: '/maintenance-entries',
    required: ['itemId'],
    defaults: { note: '' },
    references: [partOf('itemId', 'items')],
  },
  reminders: {
    noun: 'reminder',
    route: '/reminders',
    required: ['dueDate'],
    defaults: { kind: 'custom', note: '', state: 'open' },
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, kind }) =>
      itemId && kind === 'warranty' ? warrantyReminderId(itemId) : undefined,
  },
  outfits: {
    noun: 'outfit',
    route: '/outfits',
    required: ['name', 'itemIds'],
    defaults: {},
    references: [
      several('itemIds', 'items', MIN_PIECES),
      optional('tryOnKey', 'media'),
    ],
  },
  calendarEntries: {
    noun: 'calendar entry',
    route: '/calendar-entries',
    required: ['date', 'itemIds'],
    defaults: { state: 'planned' },
    references: [
      several('itemIds', 'items', 1),
      optional('outfitId', 'outfits'),
    ],
  },
  dismissedLooks: {
    noun: 'dismissed look',
    route: '/dismissed-looks',
    required: ['itemIds'],
    defaults: {},
    // Without one of its pieces it is a look that was never dismissed.
    references: [several('itemIds', 'items', Infinity)],
  },
  stickers: {
    noun: 'sticker',
    route: '/stickers',
    required: ['itemId', 'style', 'imageKey'],
    defaults: {},
    references: [partOf('itemId', 'items'), partOf('imageKey', 'media')],
  },
  lists: {
    noun: 'list',
    route: '/lists',
    required: ['type', 'title'],
    defaults: { entries: [] },
    references: [
      {
        field: 'entries',
        to: 'items',
        // A frozen entry has its own copy of the item, and outlives it.
        idsOf: ({ entries = [] }) =>
          entries.filter(entry => !entry.frozen).map(entry => entry.itemId),
        without: (list, id) => ({
          ...list,
          entries: list.entries.filter(entry => entry.itemId !== id),
        }),
      },
    ],
  },
  chatMessages: {
    noun: 'message',
    route: '/chat-messages',
    required: ['role', 'text'],
    defaults: { itemRefs: [], itemNotes: [], nextSteps: [] },
    references: [several('itemRefs', 'items')],
  },
};
