import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';

import { startingAs, withDefaults } from './defaults';
import {
  amountMinor,
  day,
  id,
  instant,
  name,
  recordFields,
  text,
} from './fields';
import { OCCASIONS, WEATHERS } from './garment';
import { categorySchema } from './home';
import { itemSchema, MAX_ITEMS } from './item';
import { pieces } from './outfit';

export const LIST_TYPES = ['moving', 'donation', 'report', 'trip'] as const;
export type ListType = (typeof LIST_TYPES)[number];

/**
 * An item as it stood when its list was completed. It holds all that the list
 * prints, which therefore reads nothing from the item or its category.
 */
const frozenItemSchema = itemSchema
  .pick({
    name: true,
    brand: true,
    model: true,
    serial: true,
    condition: true,
    status: true,
    lentTo: true,
    lentUntil: true,
    quantity: true,
    place: true,
    photoKeys: true,
    papers: true,
    purchaseDate: true,
    purchasePriceMinor: true,
    replacementCostMinor: true,
    currency: true,
  })
  .extend({
    category: text(60),
    categoryKind: categorySchema.shape.kind,
    room: text(60).nullable(),
    valueMinor: amountMinor.nullable(),
    valueIsEstimate: z.boolean(),
    replacementIsEstimate: z.boolean(),
  });
export type FrozenItem = z.infer<typeof frozenItemSchema>;

export const listEntrySchema = z.object({
  itemId: id,
  boxLabel: text(60).nullable(),
  packed: z.boolean(),
  /** Null while the list is open, and on an entry that came too late for it. */
  frozen: frozenItemSchema.nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** An entry in an edit, which an earlier release may have frozen with fewer facts. */
export const givenEntrySchema = listEntrySchema.extend({
  frozen: z
    .preprocess(
      facts =>
        isPlainObject(facts) ? withDefaults(frozenItemSchema, facts) : facts,
      frozenItemSchema,
    )
    .nullable(),
});

/** Whom an insurance report is from, and under which policy. */
export const policySchema = z.object({
  holder: text(120).nullable(),
  address: text(300).nullable(),
  insurer: text(120).nullable(),
  number: text(60).nullable(),
});
export type Policy = z.infer<typeof policySchema>;

export const MAX_TRIP_DAYS = 31;
export const TRIP_LENGTH = `A trip lasts 1 to ${MAX_TRIP_DAYS} days`;
export const MAX_TRIP_LOOKS = 100;
export const TOO_MANY_LOOKS = `A trip holds up to ${MAX_TRIP_LOOKS} looks`;

export const forecastSchema = z.object({
  weather: z.enum(WEATHERS),
  rain: z.boolean(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const tripLookSchema = z.object({
  id,
  /** How many days after the trip's date it is worn. */
  dayIndex: startingAs(
    0,
    z
      .int()
      .min(0)
      .max(MAX_TRIP_DAYS - 1, TRIP_LENGTH),
  ),
  occasion: startingAs('casual', z.enum(OCCASIONS)),
  /** Empty while the closet can make no look for it. */
  itemIds: pieces(0),
});
export type TripLook = z.infer<typeof tripLookSchema>;

export const itemListSchema = z.object({
  ...recordFields,
  type: z.enum(LIST_TYPES),
  title: name(120),
  recipient: text(120).nullable(),
  /** The day of the donation or the move, or a trip's first. */
  date: day.nullable(),
  policy: policySchema.nullable(),
  /** Only a trip has these two. */
  forecast: forecastSchema.nullable(),
  looks: z.array(tripLookSchema).max(MAX_TRIP_LOOKS, TOO_MANY_LOOKS),
  completedAt: instant.nullable(),
  entries: z.array(listEntrySchema).max(MAX_ITEMS),
});
export type ItemList = z.infer<typeof itemListSchema>;
