import { z } from 'zod';

import { localDay } from '@almirah/core/basics/dates';
import {
  field,
  forecastSchema,
  type ItemList,
  itemListSchema,
  MAX_TRIP_DAYS,
  OCCASIONS,
  TRIP_LENGTH,
} from '@almirah/core/schemas';
import { createStylist } from '@almirah/core/wardrobe/stylist';
import {
  createTrip,
  looksFor,
  packLooks,
  usualTitle,
} from '@almirah/core/wardrobe/trips';

import { readWardrobe } from '../ai/inputs';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { changeDirectly } from '../records/directEdit';

const tripRequestSchema = z.strictObject({
  ...forecastSchema.partial({ rain: true }).shape,
  title: itemListSchema.shape.title.optional(),
  date: field.day,
  days: z
    .array(z.enum(OCCASIONS))
    .min(1, TRIP_LENGTH)
    .max(MAX_TRIP_DAYS, TRIP_LENGTH),
  today: field.day.optional(),
});

export function registerTripRoute(api: Api, context: ServerContext): void {
  api.post(
    '/trips',
    {
      schema: {
        tags: ['Wardrobe'],
        summary: 'Pack for a trip, and store it as a list',
        body: tripRequestSchema,
        response: { 201: itemListSchema },
      },
    },
    async ({ ownerId, body }, reply) => {
      const { date, days, weather, rain = false, today = localDay() } = body;
      const wardrobe = await readWardrobe(context.records, ownerId);
      const closet = {
        ...wardrobe,
        today,
        stylist: createStylist(wardrobe, today),
      };
      const blank = {
        date,
        forecast: { weather, rain },
        looks: looksFor(days),
      };
      const packed = { ...blank, looks: packLooks(closet, blank) };
      const change = createTrip(packed, body.title ?? usualTitle(date), []);
      const list = await changeDirectly(context, ownerId, change, { today });
      return reply.code(201).send(list as ItemList);
    },
  );
}
