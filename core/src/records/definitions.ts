import {
  clothingSchema,
  type Entity,
  givenEntrySchema,
  MAX_ITEMS,
  MAX_PAPERS,
  MAX_PHOTOS,
  MAX_TRIP_LOOKS,
  MIN_PIECES,
  paperSchema,
  policySchema,
  type Row,
  touchUpSchema,
  tripLookSchema,
  withoutCutout,
} from '../schemas';

import { monthlyPointId, usageEventId, warrantyReminderId } from './ids';
import { entries, type Merge, part, set } from './merges';
import {
  idsAt,
  listed,
  optional,
  partOf,
  type Reference,
  several,
} from './references';

type Key<R> = keyof R & string;

interface Definition<R> {
  /** What the owner calls one. */
  noun: string;
  route: string;
  /** How many an account may make. */
  most: number;
  /** What a create must give. */
  required: Key<R>[];
  /** Set by the rules. An edit may carry them, as a fetched row does, in vain. */
  managed?: Key<R>[];
  /** Amounts in the row's own currency, or else its item's. */
  money?: Key<R>[];
  /** Every other field is plain: the later change replaces it whole. */
  merges?: Merge[];
  /** A change of the first field also states the second. */
  sentWith?: [Key<R>, Key<R>][];
  /** A picture that none of these names is deleted. */
  references: Reference<R>[];
  /** Its pictures show these records, and so go at once when one is deleted. */
  picturesShow?: Entity;
  /** The id that two phones both give the row, when it has one. */
  derivedId?(row: Partial<R>): string | undefined;
}

export const DEFINITIONS: { [E in Entity]: Definition<Row<E>> } = {
  categories: {
    noun: 'category',
    route: '/categories',
    most: 2000,
    required: ['name'],
    managed: ['kind'],
    references: [],
  },
  rooms: {
    noun: 'room',
    route: '/rooms',
    most: 2000,
    required: ['name'],
    references: [],
  },
  items: {
    noun: 'item',
    route: '/items',
    most: MAX_ITEMS,
    required: ['name'],
    managed: ['lastUsedAt', 'useCount', 'lotId'],
    money: [
      'purchasePriceMinor',
      'soldPriceMinor',
      'estValueMinor',
      'resaleValueMinor',
      'replacementCostMinor',
    ],
    merges: [
      part('clothing', clothingSchema),
      set('photoKeys', 'photo', MAX_PHOTOS),
      entries('papers', paperSchema, 'key', MAX_PAPERS),
      entries('touchUps', touchUpSchema, 'photo', MAX_PHOTOS),
    ],
    // The confidence is what tells an estimate from a typed value.
    sentWith: [['estValueMinor', 'estConfidence']],
    references: [
      {
        ...optional('categoryId', 'categories'),
        without: (item, _id, fallback) => ({ ...item, categoryId: fallback() }),
      },
      optional('roomId', 'rooms'),
      optional('photoKeys', 'media'),
      listed('papers.key', 'media'),
      { ...optional('clothing.cutoutKey', 'media'), without: withoutCutout },
    ],
  },
  usageEvents: {
    noun: 'use',
    route: '/usage-events',
    most: 1_000_000,
    required: ['itemId'],
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, day }) => itemId && day && usageEventId(itemId, day),
  },
  valuePoints: {
    noun: 'value point',
    route: '/value-points',
    most: 2_000_000,
    required: ['itemId', 'valueMinor'],
    money: ['valueMinor'],
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, at, source }) =>
      itemId && at && source === 'depreciation'
        ? monthlyPointId(itemId, at)
        : undefined,
  },
  maintenanceEntries: {
    noun: 'maintenance entry',
    route: '/maintenance-entries',
    most: 100_000,
    required: ['itemId'],
    money: ['amountMinor'],
    references: [partOf('itemId', 'items')],
  },
  reminders: {
    noun: 'reminder',
    route: '/reminders',
    most: 100_000,
    required: ['dueDate'],
    references: [partOf('itemId', 'items')],
    derivedId: ({ itemId, kind }) =>
      itemId && kind === 'warranty' ? warrantyReminderId(itemId) : undefined,
  },
  outfits: {
    noun: 'outfit',
    route: '/outfits',
    most: 10_000,
    required: ['name', 'itemIds'],
    references: [
      several('itemIds', 'items', () => MIN_PIECES),
      optional('tryOnKey', 'media'),
    ],
    picturesShow: 'items',
  },
  calendarEntries: {
    noun: 'calendar entry',
    route: '/calendar-entries',
    most: 50_000,
    required: ['date', 'itemIds'],
    references: [
      several('itemIds', 'items', ({ state }) =>
        state === 'worn' ? 1 : MIN_PIECES,
      ),
      optional('outfitId', 'outfits'),
    ],
  },
  dismissedLooks: {
    noun: 'dismissed look',
    route: '/dismissed-looks',
    most: 20_000,
    required: ['itemIds'],
    // Without one of its pieces it is a look that was never dismissed.
    references: [partOf('itemIds', 'items')],
  },
  stickers: {
    noun: 'sticker',
    route: '/stickers',
    most: 20_000,
    required: ['itemId', 'style', 'imageKey'],
    references: [partOf('itemId', 'items'), partOf('imageKey', 'media')],
  },
  lists: {
    noun: 'list',
    route: '/lists',
    most: 2000,
    required: ['type', 'title'],
    merges: [
      entries('entries', givenEntrySchema, 'itemId', MAX_ITEMS),
      entries('looks', tripLookSchema, 'id', MAX_TRIP_LOOKS),
      part('policy', policySchema),
    ],
    references: [
      {
        ...optional('entries.itemId', 'items'),
        // A frozen entry has its own copy of the item, and outlives it.
        idsOf: ({ entries = [], looks = [] }) => [
          ...entries.filter(entry => !entry.frozen).map(entry => entry.itemId),
          ...idsAt(looks, ['itemIds']),
        ],
        without: (list, id) => ({
          ...list,
          entries: list.entries.filter(it => it.frozen ?? it.itemId !== id),
          looks: list.looks.map(look => ({
            ...look,
            itemIds: look.itemIds.filter(itemId => itemId !== id),
          })),
        }),
      },
      optional('entries.frozen.photoKeys', 'media'),
      listed('entries.frozen.papers.key', 'media'),
    ],
  },
  chatMessages: {
    noun: 'message',
    route: '/chat-messages',
    most: 50_000,
    required: ['role', 'text'],
    references: [optional('itemRefs', 'items')],
  },
};
