import { z } from 'zod';

import {
  amountMinor,
  day,
  id,
  instant,
  name,
  recordFields,
  text,
} from './fields';
import { itemSchema, MAX_ITEMS } from './item';

export const LIST_TYPES = ['moving', 'donation', 'report'] as const;
export type ListType = (typeof LIST_TYPES)[number];

/** An item as it stood when its list was completed. */
const frozenItemSchema = itemSchema
  .pick({
    name: true,
    brand: true,
    model: true,
    serial: true,
    condition: true,
    purchaseDate: true,
    purchasePriceMinor: true,
    replacementCostMinor: true,
    currency: true,
  })
  .extend({
    category: text(60),
    room: text(60).nullable(),
    valueMinor: amountMinor.nullable(),
    valueIsEstimate: z.boolean(),
  });
export type FrozenItem = z.infer<typeof frozenItemSchema>;

export const listEntrySchema = z.object({
  itemId: id,
  boxLabel: text(60).nullable(),
  packed: z.boolean(),
  frozen: frozenItemSchema.nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

export const itemListSchema = z.object({
  ...recordFields,
  type: z.enum(LIST_TYPES),
  title: name(120),
  recipient: text(120).nullable(),
  /** The day of the donation or the move. */
  date: day.nullable(),
  completedAt: instant.nullable(),
  entries: z.array(listEntrySchema).max(MAX_ITEMS),
});
export type ItemList = z.infer<typeof itemListSchema>;
