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
  TYPES_BY_SLOT,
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

const SIXTY = {
  top: 20,
  bottom: 12,
  'one-piece': 5,
  layer: 7,
  shoes: 8,
  accessory: 8,
};

/** A closet of the usual proportions, in any types and colours. */
export function sixtyPieces(seed) {
  return Object.entries(SIXTY).flatMap(([slot, numRuns], at) =>
    fc
      .sample(
        fc.record({
          type: fc.constantFrom(...TYPES_BY_SLOT[slot]),
          colour: fc.constantFrom(...COLOURS),
          pattern: fc.constantFrom(...PATTERNS, ...Array(17).fill('solid')),
        }),
        { seed: seed * 10 + at, numRuns, unbiased: true },
      )
      .map((clothing, index) => ({
        ...piece('', clothing),
        id: `${slot} ${seed} ${index}`,
      })),
  );
}

/** Sixty pieces as someone might type them, a few of which stay at home. */
export const TYPED_CLOSET = [
  'White tee, Black tee, Grey tee, Navy striped tee, Pink tank top, White shirt, Blue oxford shirt, Cream silk blouse, Green floral blouse, Black camisole',
  'White linen shirt, Navy polo, Black running top, Red graphic tee, Olive long-sleeve top, Grey sweater, Navy sweater, Cream turtleneck, Grey hoodie, Burgundy sweater',
  'Blue jeans, Black jeans, Black trousers, Beige chinos, Navy trousers, Black leggings, Denim shorts, Black running shorts, Beige linen trousers, Black pencil skirt, Green midi skirt, White shorts',
  'Black cocktail dress, Yellow sundress, Navy wrap dress, Floral maxi dress, Black jumpsuit',
  'Navy blazer, Beige cardigan, Camel wool coat, Black puffer jacket, Denim jacket, Black leather jacket, Yellow raincoat',
  'White sneakers, Grey running shoes, Black ankle boots, Brown loafers, Black heels, Brown sandals, Black ballet flats, Grey slippers',
  'Grey wool scarf, Black beanie, Brown belt, Black sunglasses, Black clutch, Brown tote bag, Gold necklace, Blue pyjamas',
].flatMap(closet);
