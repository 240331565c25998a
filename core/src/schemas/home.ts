import { z } from 'zod';

import { startingAs, withDefaults } from './defaults';
import { currency, id, instant, name, recordFields } from './fields';
import { figureSchema } from './figure';
import { itemSchema } from './item';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid e-mail address'));

export const settingsSchema = z.object({
  currency,
  idleDays: z
    .int('Use whole days')
    .min(1, 'Use 1 to 3,650 days')
    .max(3650, 'Use 1 to 3,650 days'),
  /** Null until the owner chooses one. */
  figure: figureSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const userSchema = settingsSchema.extend({
  id,
  email: z.string(),
  createdAt: instant,
  updatedAt: instant,
});
export type User = z.infer<typeof userSchema>;

/** A user as it was stored, perhaps before some of the settings existed. */
export const storedUserSchema = z.preprocess(
  (user: object) => withDefaults(userSchema, user),
  userSchema,
);

/** What a starter category holds, whatever the owner renames it to. */
export const CATEGORY_KINDS = [
  'electronics',
  'furniture',
  'clothing',
  'appliances',
  'tools',
  'household',
  'sports',
  'instruments',
  'books',
  'luxury',
  'collectibles',
  'keepsakes',
  'other',
] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const CATEGORY_COLOURS = [
  'blue',
  'brown',
  'green',
  'indigo',
  'amber',
  'red',
  'purple',
  'teal',
  'grey',
] as const;
export type CategoryColour = (typeof CATEGORY_COLOURS)[number];

export const categorySchema = z.object({
  ...recordFields,
  name: name(60),
  /** Null for a category that the owner made. */
  kind: z.enum(CATEGORY_KINDS).nullable(),
  defaultLifeYears: startingAs(5, itemSchema.shape.lifeYears),
  isClothing: z.boolean(),
  /** The name of a Material Design glyph. */
  icon: startingAs('shape', z.string().regex(/^[a-z0-9-]{1,60}$/)),
  colour: startingAs('grey', z.enum(CATEGORY_COLOURS)),
  /** Off keeps things that are always in use, such as a fridge, out of idle. */
  trackUse: startingAs(true, z.boolean()),
});
export type Category = z.infer<typeof categorySchema>;

export const roomSchema = z.object({ ...recordFields, name: name(60) });
export type Room = z.infer<typeof roomSchema>;
