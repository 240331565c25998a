import { z } from 'zod';

import { aiSource, chatMessageSchema } from './chat';
import { cutoutRequestSchema } from './cutout';
import { amountMinor, currency, day, id, mediaKey, text } from './fields';
import {
  clothingSchema,
  colour,
  garmentType,
  OCCASIONS,
  WEATHERS,
} from './garment';
import { confidence, itemSchema } from './item';
import { MAX_PIECES } from './outfit';
import { STICKER_STYLES } from './sticker';

/** `GET /ai/capabilities`: what this server offers beyond the built-in jobs. */
export const capabilitiesSchema = z.object({
  identifiesAnything: z.boolean(),
  textModel: z.boolean(),
  imageModel: z.boolean(),
  /** How long each of a model's two tries may take. */
  textTimeoutMs: z.int().positive().optional(),
  imageTimeoutMs: z.int().positive().optional(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const identifyRequestSchema = z
  .object({ key: mediaKey.nullish(), barcode: text(2000).nullish() })
  .refine(({ key, barcode }) => key ?? barcode, 'Send a photo or a barcode');

/** Fields that the provider is unsure of are left out. */
const draftSchema = itemSchema
  .pick({
    name: true,
    kindId: true,
    categoryId: true,
    brand: true,
    model: true,
    condition: true,
  })
  .extend({
    clothing: clothingSchema
      .pick({
        type: true,
        colour: true,
        pattern: true,
        season: true,
        sleeves: true,
        length: true,
        fabric: true,
        warmth: true,
        formality: true,
        department: true,
      })
      .partial(),
  })
  .partial();
export type ItemDraft = z.infer<typeof draftSchema>;

export const identifyResponseSchema = z.object({
  draft: draftSchema,
  /** The likeliest kinds, and a garment's types and colours, best first. */
  choices: z
    .object({
      kinds: z.array(z.string()),
      types: z.array(garmentType),
      colours: z.array(colour),
    })
    .optional(),
  source: aiSource,
});
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;

export const valueRequestSchema = itemSchema
  .pick({
    kindId: true,
    quantity: true,
    tier: true,
    newAround: true,
    categoryId: true,
    brand: true,
    model: true,
    condition: true,
    purchaseDate: true,
    purchasePriceMinor: true,
    currency: true,
    lifeYears: true,
  })
  .extend({ garmentType: garmentType.nullable(), today: day })
  .partial()
  .extend({ name: itemSchema.shape.name });
export type ValueRequest = z.infer<typeof valueRequestSchema>;

const estimateSchema = z.object({
  amountMinor,
  /** The likely range. A model's estimate has none. */
  lowMinor: amountMinor.optional(),
  highMinor: amountMinor.optional(),
  confidence,
  /** One short sentence on where the figure comes from. */
  basis: z.string(),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const valueResponseSchema = z.object({
  value: estimateSchema,
  resale: estimateSchema,
  replacement: estimateSchema,
  source: aiSource,
});
export type ValueResponse = z.infer<typeof valueResponseSchema>;

export const MAX_LOOKS_SEEN = 60;

export const outfitsRequestSchema = z.object({
  today: day,
  weather: z.enum(WEATHERS).optional(),
  rain: z.boolean().optional(),
  occasion: z.enum(OCCASIONS).optional(),
  keep: z.array(id).max(MAX_PIECES).optional(),
  count: z.int().min(1).max(20).optional(),
  /** Another seed gives other looks. */
  seed: z.int().min(0).max(1_000_000).optional(),
  /** Looks not to offer again while there are others. */
  seen: z.array(z.array(id).max(MAX_PIECES)).max(MAX_LOOKS_SEEN).optional(),
  brief: text(300).optional(),
});
export type OutfitsRequest = z.infer<typeof outfitsRequestSchema>;

export const outfitsResponseSchema = z.object({
  outfits: z.array(
    z.object({
      itemIds: z.array(id),
      reason: z.string(),
      /** What this look lacks, when it is only the nearest that the closet has. */
      missing: z.string().optional(),
    }),
  ),
  /** When no look is possible, a sentence that says what the closet lacks. */
  missing: z.string().optional(),
  source: aiSource,
});
export type OutfitsResponse = z.infer<typeof outfitsResponseSchema>;

/** `key` is a cut-out, or a photo to cut out with the given touch-ups. */
export const stickerRequestSchema = cutoutRequestSchema.extend({
  style: z.enum(STICKER_STYLES).default('cartoon'),
  generate: z.boolean().optional(),
});
export type StickerRequest = z.infer<typeof stickerRequestSchema>;

export const MAX_SUMMARY_ITEMS = 200;
export const MAX_SUMMARY_CATEGORIES = 40;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_HISTORY_TURNS = 20;

const summaryItemSchema = itemSchema
  .pick({ id: true, name: true, status: true })
  .extend({
    category: text(60),
    valueMinor: amountMinor.nullable(),
    /** Left out, the value is in the owner's currency. */
    currency: currency.optional(),
    /** Days since the last use. Null where use is not tracked. */
    idleDays: z.int().min(0).nullable(),
  });
export type SummaryItem = z.infer<typeof summaryItemSchema>;

const tally = z.object({ count: z.int().min(0), valueMinor: z.int().min(0) });

/** Worked out over every owned item, in the owner's currency. */
const summaryTotalsSchema = tally.extend({
  currency,
  purchaseMinor: z.int().min(0),
  unvalued: z.int().min(0),
  otherCurrencies: z.int().min(0),
  idle: tally,
  categories: z
    .array(tally.extend({ name: text(60) }))
    .max(MAX_SUMMARY_CATEGORIES),
});
export type SummaryTotals = z.infer<typeof summaryTotalsSchema>;

const summarySchema = z.object({
  items: z
    .array(summaryItemSchema)
    .max(MAX_SUMMARY_ITEMS, `Send at most ${MAX_SUMMARY_ITEMS} items`),
  totals: summaryTotalsSchema,
});
export type Summary = z.infer<typeof summarySchema>;

const chatTurnSchema = chatMessageSchema.pick({
  role: true,
  text: true,
});

/** A BCP 47 tag such as `en-GB`, which decides how amounts are written. */
const locale = z
  .string()
  .regex(
    /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i,
    'Use a language tag such as en-GB',
  );

export const chatRequestSchema = z.object({
  question: text(MAX_QUESTION_LENGTH).min(1, 'Type a question'),
  today: day.optional(),
  locale: locale.optional().catch(undefined),
  /** What is left out, the server works out from the owner's records. */
  summary: summarySchema.partial().optional(),
  /** The turns before this question, oldest first. */
  history: z.array(chatTurnSchema).max(MAX_HISTORY_TURNS).optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatResponseSchema = chatMessageSchema
  .pick({
    text: true,
    itemRefs: true,
    itemNotes: true,
    nextSteps: true,
    moreRefs: true,
    looks: true,
    suggestions: true,
  })
  .extend({ source: aiSource });
export type ChatResponse = z.infer<typeof chatResponseSchema>;
