import { pick } from 'es-toolkit/object';
import { z } from 'zod';

import { touchUpSchema } from './cutout';
import { startingAs } from './defaults';
import {
  amountMinor,
  currency,
  day,
  id,
  instant,
  mediaKey,
  name,
  recordFields,
  text,
} from './fields';
import {
  BLANK_CLOTHING,
  type Clothing,
  clothingSchema,
  CUTOUT_FIELDS,
} from './garment';
import { MAX_PAPERS, paperSchema, TOO_MANY_PAPERS } from './paper';

export const MAX_ITEMS = 20_000;
export const MAX_PHOTOS = 8;
export const MAX_QUANTITY = 9999;
/** Loss adjusters value anything that still works at a tenth of new. */
export const DEFAULT_RESIDUAL_PCT = 10;

export const STATUSES = [
  'active',
  'stored',
  'lent',
  'for_sale',
  'sold',
  'donated',
  'archived',
] as const;
export type Status = (typeof STATUSES)[number];

export const CONDITIONS = ['new', 'good', 'fair', 'poor'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Where a thing stands among the prices of its kind. */
export const TIERS = ['budget', 'middle', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

export const confidence = z.enum(['low', 'med', 'high']);
export type Confidence = z.infer<typeof confidence>;

/** What follows an item's name, kind or category, until the owner sets it. */
export const FOLLOWING_FIELDS = [
  'kindId',
  'categoryId',
  'lifeYears',
  'residualPct',
  'colour',
  'pattern',
  'fabric',
  'season',
  'formality',
] as const;

const note = text(4000).nullable();

const WHOLE_QUANTITY = `Use a whole number from 1 to ${MAX_QUANTITY}`;

export const itemSchema = z.object({
  ...recordFields,
  name: name(120),
  /** A kind in the catalogue. Null means the kind that the name gives. */
  kindId: z.string().max(60).nullable(),
  categoryId: id,
  roomId: id.nullable(),
  /** Where in its room it is kept, such as "Top shelf". */
  place: text(60).nullable(),
  /** How many alike things the record stands for. Its amounts are for them all. */
  quantity: startingAs(
    1,
    z
      .int(WHOLE_QUANTITY)
      .min(1, WHOLE_QUANTITY)
      .max(MAX_QUANTITY, WHOLE_QUANTITY),
  ),
  /** The first record of the lot that these were split from. It may be gone. */
  lotId: id.nullable(),
  status: startingAs('active', z.enum(STATUSES)),
  statusBeforeArchive: z.enum(STATUSES).nullable(),
  /** The day it was sold, donated or archived. */
  disposedOn: day.nullable(),
  /** Who has it, and when it is due back. Both are null unless it `keepsLoan`. */
  lentTo: text(120).nullable(),
  lentUntil: day.nullable(),
  condition: startingAs('good', z.enum(CONDITIONS)),
  brand: text(120).nullable(),
  model: text(120).nullable(),
  serial: text(120).nullable(),
  barcode: text(2000).nullable(),
  /** Null leaves the tier to its brand. */
  tier: z.enum(TIERS).nullable(),
  /** Roughly when it was new. Only estimates read it, where there is no purchase date. */
  newAround: day.nullable(),
  purchaseDate: day.nullable(),
  purchasePriceMinor: amountMinor.nullable(),
  soldPriceMinor: amountMinor.nullable(),
  currency,
  /** Zero means that the item keeps its value. */
  lifeYears: z
    .number()
    .min(0, 'Use 0 to 200 years')
    .max(200, 'Use 0 to 200 years'),
  residualPct: startingAs(
    DEFAULT_RESIDUAL_PCT,
    z.number().min(0, 'Use 0 to 100').max(100, 'Use 0 to 100'),
  ),
  estValueMinor: amountMinor.nullable(),
  estConfidence: confidence.nullable(),
  resaleValueMinor: amountMinor.nullable(),
  resaleConfidence: confidence.nullable(),
  replacementCostMinor: amountMinor.nullable(),
  replacementConfidence: confidence.nullable(),
  warrantyEnd: day.nullable(),
  insuranceNote: note,
  maintenanceNote: note,
  resaleNote: note,
  story: text(10_000).nullable(),
  sentimental: z.boolean(),
  photoKeys: z
    .array(mediaKey)
    .max(MAX_PHOTOS, `An item holds up to ${MAX_PHOTOS} photos`),
  papers: z.array(paperSchema).max(MAX_PAPERS, TOO_MANY_PAPERS),
  touchUps: z.array(touchUpSchema).max(MAX_PHOTOS),
  clothing: clothingSchema.nullable(),
  setByOwner: z.array(z.enum(FOLLOWING_FIELDS)).max(FOLLOWING_FIELDS.length),
  /** Derived from the usage events, as is `useCount`. */
  lastUsedAt: instant.nullable(),
  useCount: startingAs(0, z.int().min(0)),
});
export type Item = z.infer<typeof itemSchema>;

export type Garment = Item & { clothing: Clothing };

export function isGarment(item: Item): item is Garment {
  return item.clothing !== null;
}

/** The photo that a cut-out was made from. One that does not say is the cover's. */
export function cutoutSourceOf({ clothing, photoKeys }: Item): string | null {
  if (!clothing?.cutoutKey) return null;
  return clothing.cutoutSource ?? photoKeys[0] ?? null;
}

/** Whether the owner turned down the cover's cut-out. */
export function showsOriginal({ touchUps, photoKeys }: Item): boolean {
  return touchUps.some(each => each.photo === photoKeys[0] && each.useOriginal);
}

export function withoutCutout(item: Item): Item {
  const none = pick(BLANK_CLOTHING, CUTOUT_FIELDS);
  return { ...item, clothing: item.clothing && { ...item.clothing, ...none } };
}

/** Sold, donated and archived items stay in history but leave every total. */
export function isOwned({ status }: Pick<Item, 'status'>): boolean {
  return status !== 'sold' && status !== 'donated' && status !== 'archived';
}

/** Archiving does not end a loan, since restoring the item makes it lent again. */
export function keepsLoan({ status }: Pick<Item, 'status'>): boolean {
  return status === 'lent' || status === 'archived';
}
