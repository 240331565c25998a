import fc from 'fast-check';
import { expect } from 'vitest';

import { allKinds, isA, traitsOf } from '../src/catalogue';
import { COLOURS, OCCASIONS, SLOT_OF_TYPE, WEATHERS } from '../src/schemas';

import { anyCloset, closet, piece, stylistOf } from './closet';

const WEARABLES = allKinds().filter(kind => kind.garment && !kind.isGroup);
const STAPLES = [
  'shirt',
  'jeans',
  'trousers',
  'sweater',
  'suit',
  'tie',
  'tights',
  'joggers',
];

const namedCloset = fc
  .array(
    fc.tuple(
      fc.constantFrom(...COLOURS),
      fc.constantFrom('', '', '', '', 'wool', 'linen', 'floral', 'suede'),
      fc.oneof(
        {
          weight: 4,
          arbitrary: fc.constantFrom(...WEARABLES.map(it => it.noun)),
        },
        { weight: 1, arbitrary: fc.constantFrom(...STAPLES) },
      ),
      fc.nat(9),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(rows =>
    rows.map(([colour, cloth, noun, lot], at) => ({
      ...piece(`${colour} ${cloth} ${noun}`, {
        inLaundry: lot === 0,
        occasions: lot === 1 ? { work: false } : null,
      }),
      id: `piece-${at}`,
    })),
  );
const tailoredCloset = fc.subarray(
  closet(
    'White shirt, Polo, Tee, Blouse, Turtleneck, Navy suit, Grey blazer, Trousers, Red tie, Brogues',
  ),
  { minLength: 7 },
);
/** So few and so odd that the nearest look is often a poor one. */
const oddCloset = fc.subarray(
  [
    ...closet(
      'White blouse, Off-shoulder top, Grey quarter zip, Black cardigan, Hoodie, Floral trousers, Cropped trousers, Black jeans, Joggers, Denim shorts, Leopard mini skirt, Red dress, Leather jacket, Fur coat, Parka, Sneakers, Flip-flops, Ballet flats, Oxfords, Black heels',
    ),
    piece('Blue shirt', { department: 'men' }),
    piece('Red fleece sweater', { formality: 'casual' }),
  ],
  { minLength: 6 },
);
export const anyGarments = fc.noBias(
  fc.oneof(namedCloset, tailoredCloset, oddCloset, anyCloset(0, 60)),
);

export const anyConditions = fc.record({
  weather: fc.constantFrom(undefined, ...WEATHERS),
  rain: fc.constantFrom(false, false, true),
  occasion: fc.constantFrom(undefined, ...OCCASIONS),
  seed: fc.nat(9),
});

export const isClean = ({ status, clothing }) =>
  status === 'active' && !clothing.inLaundry && !clothing.skipSuggestions;
export const staysHome = ({ kind, wornTo }) =>
  !isA(kind, 'tights') && wornTo.every(it => it === 'home' || it === 'swim');
export const slot = ({ type }) => SLOT_OF_TYPE[type];

/** Every look of many closets, each piece with its traits. */
const LOOKS = fc
  .sample(fc.tuple(anyGarments, anyConditions), { seed: 4, numRuns: 700 })
  .concat(
    fc.sample(fc.tuple(tailoredCloset, fc.constant({ occasion: 'work' })), {
      seed: 4,
      numRuns: 20,
    }),
  )
  .flatMap(([garments, day]) => {
    const all = garments.map(it => ({ ...it, ...traitsOf(it) }));
    return stylistOf(garments)
      .suggest(day)
      .looks.map(look => ({
        ...look,
        ...day,
        all,
        worn: all.filter(({ id }) => look.itemIds.includes(id)),
      }));
  });

/** Holds a rule, restated without the code under test, for the looks it speaks of. */
export function holds(applies, rule) {
  const looks = LOOKS.filter(applies);
  expect(looks.length).toBeGreaterThan(5);
  expect(
    looks
      .filter(look => !rule(look))
      .map(
        ({ worn, weather, occasion, missing }) =>
          `${weather} ${occasion}: ${worn.map(it => it.name)}. ${missing}`,
      ),
  ).toEqual([]);
}
export const always = () => true;
export const has =
  type =>
  ({ worn }) =>
    worn.some(it => it.type === type);
