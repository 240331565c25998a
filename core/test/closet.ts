import fc from 'fast-check';

import { describeGarment } from '../src/catalogue';
import {
  BLANK_CLOTHING,
  type Clothing,
  COLOURS,
  FORMALITIES,
  GARMENT_TYPES,
  PATTERNS,
  SEASONS,
  STATUSES,
} from '../src/schemas';
import type { PicturedPiece } from '../src/wardrobe/collage';
import { createStylist, type Wardrobe } from '../src/wardrobe/stylist';

export const TODAY = '2030-04-15';

/** Its name is its id, and says what it is. */
export function piece(
  name: string,
  clothing: Partial<Clothing> = {},
): PicturedPiece {
  return {
    id: name,
    name,
    status: 'active',
    photoKeys: [],
    clothing: { ...BLANK_CLOTHING, ...clothing },
  };
}

export const closet = (names: string) =>
  names.split(', ').map(name => piece(name));

export function stylistOf(
  garments: Wardrobe['garments'],
  history: Partial<Wardrobe> = {},
  today = TODAY,
) {
  const blank = {
    daysUsed: () => [],
    outfits: [],
    calendarEntries: [],
    dismissedLooks: [],
  };
  return createStylist({ garments, ...blank, ...history }, today);
}

const mostly = <T>(usual: T, others: readonly T[]) =>
  fc.oneof(
    { weight: 3, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );

const anyGarment = fc.record({
  status: mostly('active', STATUSES),
  fabric: mostly('', ['wool', 'linen']),
  clothing: fc.record({
    type: fc.constantFrom(null, ...GARMENT_TYPES),
    colour: fc.constantFrom(null, ...COLOURS),
    pattern: mostly(null, PATTERNS),
    season: mostly(null, SEASONS),
    formality: mostly(null, FORMALITIES),
    inLaundry: mostly(false, [true, false]),
    skipSuggestions: mostly(false, [true, false]),
    cutoutKey: fc.constantFrom(null, 'key'),
    cutoutAspect: fc.constantFrom(null, 0.1, 0.45, 0.8, 1, 1.7, 9),
  }),
});

export const anyCloset = (minLength: number, maxLength: number) =>
  fc.array(anyGarment, { minLength, maxLength, size: 'max' }).map(garments =>
    garments.map(({ status, fabric, clothing }, index): PicturedPiece => ({
      ...piece(
        clothing.type
          ? `${fabric} ${describeGarment({ ...clothing, type: clothing.type })}`
          : 'Gift',
        clothing,
      ),
      id: `piece-${index}`,
      status,
    })),
  );
