import { z } from 'zod';

import { localDay } from '@almirah/core/basics/dates';
import { isKindId } from '@almirah/core/catalogue';
import {
  BLANK_CLOTHING,
  clothingSchema,
  field,
  itemSchema,
  OCCASIONS,
  WEATHERS,
} from '@almirah/core/schemas';
import {
  LIKENESSES,
  VERDICTS,
  WANTED_ID,
  weighUp,
} from '@almirah/core/wardrobe/shopping';
import { createStylist } from '@almirah/core/wardrobe/stylist';

import { readWardrobe } from '../ai/inputs';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';

/** A draft from `/ai/identify` can be sent as it is. */
const pieceSchema = z.object({
  name: itemSchema.shape.name,
  kindId: z
    .string()
    .refine(isKindId, 'The catalogue has no such kind')
    .nullish(),
  clothing: clothingSchema.partial().optional(),
  priceMinor: field.amountMinor.optional(),
  today: field.day.optional(),
});

const weighingSchema = z.object({
  verdict: z.enum(VERDICTS),
  reason: z.string(),
  newLooks: z.int().nullable(),
  bestLooks: z.array(
    z.object({
      itemIds: z.array(field.id),
      weather: z.enum(WEATHERS),
      occasion: z.enum(OCCASIONS),
    }),
  ),
  alike: z.array(z.object({ itemId: field.id, likeness: z.enum(LIKENESSES) })),
  wears: z
    .object({ aYear: z.int(), years: z.int(), isFromLog: z.boolean() })
    .nullable(),
  typicalPriceMinor: field.amountMinor.nullable(),
  costPerWearMinor: field.amountMinor.nullable(),
});

export function registerWorthBuyingRoute(
  api: Api,
  { records }: ServerContext,
): void {
  api.post(
    '/worth-buying',
    {
      schema: {
        tags: ['Wardrobe'],
        summary: 'Weigh up a piece in a shop, and store nothing',
        body: pieceSchema,
        response: { 200: weighingSchema },
      },
    },
    async ({ ownerId, body }) => {
      const { name, kindId, priceMinor = null, today = localDay() } = body;
      const [wardrobe, { currency }] = await Promise.all([
        readWardrobe(records, ownerId),
        records.user(ownerId),
      ]);
      const clothing = { ...BLANK_CLOTHING, ...body.clothing };
      const atPrice = weighUp(
        { id: WANTED_ID, status: 'active', name, kindId, clothing },
        {
          ...wardrobe,
          stylist: createStylist(wardrobe, today),
          currency,
          today,
        },
      );
      return atPrice(priceMinor);
    },
  );
}
