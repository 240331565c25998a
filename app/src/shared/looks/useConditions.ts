import { z } from 'zod';

import { OCCASIONS, WEATHERS } from '@almirah/core/schemas';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { localValue, useLocalValue } from '../../hooks';

export type DayConditions = Required<Conditions>;

const lastChosen = localValue<DayConditions>(
  'outfits.conditions',
  z.object({
    weather: z.enum(WEATHERS),
    rain: z.boolean().default(false),
    occasion: z.enum(OCCASIONS),
  }),
  { weather: 'mild', rain: false, occasion: 'casual' },
);

/** The weather and occasion last chosen on this phone. */
export function useConditions(): [
  DayConditions,
  (next: DayConditions) => unknown,
] {
  return useLocalValue(lastChosen);
}
