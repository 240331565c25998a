import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyCloset, closet, piece, stylistOf } from '../../../test/closet';
import {
  MAX_PIECES,
  MIN_PIECES,
  OCCASIONS,
  SLOT_OF_TYPE,
  WEATHERS,
} from '../../schemas';
import { unavailability } from '../pieces';

import { findClash, railsOf, slotsToFill } from './rules';

const anyConditions = fc.record({
  weather: fc.constantFrom(undefined, ...WEATHERS),
  occasion: fc.constantFrom(undefined, ...OCCASIONS),
  seed: fc.nat(9),
});

/** The rules restated, without the code under test. */
function expectWearable(pieces, { weather, occasion }) {
  const count = slot =>
    pieces.filter(({ clothing }) => SLOT_OF_TYPE[clothing.type] === slot)
      .length;
  const words = pieces
    .map(
      ({ name, clothing }) =>
        `${name} ${clothing.season} ${clothing.formality}`,
    )
    .join();
  expect([2, 3, 4, 5, 6]).toContain(pieces.length);
  expect(new Set(pieces.map(it => it.clothing.type)).size).toBe(pieces.length);
  expect(['1 1 0', '0 0 1']).toContain(
    ['top', 'bottom', 'one-piece'].map(count).join(' '),
  );
  expect(Math.max(count('shoes'), count('layer'))).toBeLessThan(2);
  expect(
    pieces.filter(
      ({ status, clothing }) =>
        status !== 'active' || clothing.inLaundry || clothing.skipSuggestions,
    ),
  ).toEqual([]);
  if (weather === 'cold') {
    expect(count('layer')).toBe(1);
    expect(words).not.toMatch(/summer|shorts|sandals|linen/i);
  }
  if (weather === 'hot')
    expect(words).not.toMatch(/winter|wool|coat|sweater|boots/i);
  if (occasion === 'work') expect(words).not.toMatch(/sporty|shorts|hoodie/i);
  if (occasion === 'sport')
    expect(words).not.toMatch(/formal|smart|heels|blazer|jeans/i);
}

/** Whole, without a clash, and all on offer but for the pieces that were kept. */
function isWearable(garments, itemIds, request = {}) {
  const pieces = garments.filter(it => itemIds.includes(it.id));
  const rails = railsOf(garments, request);
  const onOffer = Object.values(rails).flat();
  return (
    pieces.length === itemIds.length &&
    pieces.length >= MIN_PIECES &&
    pieces.length <= MAX_PIECES &&
    pieces.every(it =>
      request.keep?.includes(it.id)
        ? unavailability(it) === null
        : onOffer.includes(it),
    ) &&
    findClash(pieces) === null &&
    slotsToFill(pieces, rails, request).length === 0
  );
}

describe('over random closets', () => {
  it('no look breaks a rule, and there is one whenever one is possible', () => {
    let checked = 0;
    fc.assert(
      fc.property(anyCloset(0, 70), anyConditions, (garments, request) => {
        const stylist = stylistOf(garments);
        const { looks, missing } = stylist.suggest({ ...request, count: 6 });
        const rails = railsOf(garments, request);
        const bases =
          rails.top.length * rails.bottom.length +
          rails['one-piece'].length * rails.shoes.length;
        const hasLayer = request.weather !== 'cold' || rails.layer.length > 0;

        if (bases > 0 && hasLayer) expect(looks).not.toEqual([]);
        if (looks.length === 0) expect(missing).toMatch(/^You need /);
        expect(
          new Set(looks.map(it => [...it.itemIds].sort().join())).size,
        ).toBe(looks.length);
        for (const { itemIds, reason } of looks) {
          expectWearable(
            itemIds.map(id => garments.find(it => it.id === id)),
            request,
          );
          expect(rails.shoes.some(it => itemIds.includes(it.id))).toBe(
            rails.shoes.length > 0,
          );
          expect(isWearable(garments, itemIds, request)).toBe(true);
          expect(reason).not.toMatch(/^$|null|undefined/);
          checked++;
        }
      }),
      { seed: 4, numRuns: 250 },
    );
    expect(checked).toBeGreaterThan(500);
  });

  it('every look holds the kept pieces, and is still whole', () => {
    fc.assert(
      fc.property(
        anyCloset(6, 40),
        anyConditions,
        fc.integer({ min: 1, max: 5 }),
        (garments, conditions, keptCount) => {
          const keep = garments.slice(0, keptCount).map(it => it.id);
          const stylist = stylistOf(garments);
          const { looks, missing } = stylist.suggest({ ...conditions, keep });
          expect(missing === null).toBe(looks.length > 0);
          expect(missing ?? '').not.toContain('turned down');
          for (const { itemIds } of looks) {
            expect(itemIds).toEqual(expect.arrayContaining(keep));
            expect(isWearable(garments, itemIds, { ...conditions, keep })).toBe(
              true,
            );
          }
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe('isWearable', () => {
  const garments = [
    ...closet('Tee, Jeans, Skirt, Dress, Sneakers, Coat'),
    piece('Shirt', { inLaundry: true }),
  ];

  it.each([
    ['Tee Jeans Sneakers', true],
    ['Dress Sneakers Coat', true],
    ['Tee Jeans', false],
    ['Jeans Sneakers', false],
    ['Tee Jeans Skirt Sneakers', false],
    ['Dress Jeans Sneakers', false],
    ['Tee Tee Jeans Sneakers', false],
    ['Shirt Jeans Sneakers', false],
    ['Tee Jeans Sneakers Borrowed', false],
  ])('%s: %s', (names, expected) => {
    expect(isWearable(garments, names.split(' '))).toBe(expected);
  });
});

describe('when no look is possible', () => {
  const washing = [piece('Tee'), piece('Jeans', { inLaundry: true })];
  const extras = 'Hat, Bag, Belt, Watch, Scarf';

  it.each([
    [[], {}, 'You need a top and a bottom.'],
    [
      closet('Tee, Shorts'),
      { occasion: 'work' },
      'You need a bottom for work.',
    ],
    [
      closet('Sweater, Jeans'),
      { weather: 'cold' },
      'You need a coat or jacket for a cold day.',
    ],
    [closet('Dress'), {}, 'You need shoes.'],
    [
      closet('Tee, Gift'),
      {},
      'You need a bottom. Your closet has 1 piece with no type yet.',
    ],
    [
      washing,
      {},
      'You need a bottom. The laundry holds 1 piece that would do.',
    ],
    [washing, { keep: ['Jeans'] }, '“Jeans” is in the laundry.'],
    [
      closet('Tee, Jeans, Skirt'),
      { keep: ['Jeans', 'Skirt'] },
      '“Jeans” and “Skirt” can’t be worn together.',
    ],
    [
      closet('Tee, Jeans'),
      { keep: ['Lost'] },
      'A piece that you chose is no longer in your closet.',
    ],
    [
      closet(`Tee, Jeans, ${extras}`),
      { keep: extras.split(', ') },
      'A look holds up to 6 pieces. Keep fewer to leave room.',
    ],
  ])('it says why (%#)', (garments, request, missing) => {
    expect(stylistOf(garments).suggest(request)).toEqual({
      looks: [],
      missing,
    });
  });

  it('still completes what the owner chose by hand', () => {
    const [look] = stylistOf(washing).complete({ keep: ['Jeans'] }).looks;
    expect(look.itemIds).toEqual(['Tee', 'Jeans']);
  });
});
