import { countBy, uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  anyCloset,
  closet,
  piece,
  sixtyPieces,
  stylistOf,
  TODAY,
  TYPED_CLOSET,
} from '../../../test/closet';
import { addDays } from '../../basics/dates';
import { MAX_TRIP_DAYS, OCCASIONS, WEATHERS } from '../../schemas';
import { idsOf, lookKey, mainPieces, railOf } from '../pieces';
import { isOnOffer } from '../stylist';

import { emptied, looksFor, packLooks } from '.';

const MILD = { weather: 'mild', rain: false };
const WEEK = Array(7).fill('casual');
const anyForecast = fc.record({
  weather: fc.constantFrom(...WEATHERS),
  rain: fc.boolean(),
});
const anyDays = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...OCCASIONS), { minLength, maxLength });

function pack(
  garments,
  days,
  {
    forecast = MILD,
    date = TODAY,
    looks = looksFor(days),
    dismissedLooks = [],
    ...wishes
  } = {},
) {
  const stylist = stylistOf(garments, { dismissedLooks });
  return packLooks(
    { garments, stylist, dismissedLooks, today: TODAY },
    { date, forecast, looks },
    wishes,
  );
}

const piecesIn = (look, garments) =>
  garments.filter(({ id }) => look.itemIds.includes(id));
const packed = looks => uniq(looks.flatMap(look => look.itemIds));
const pairOf = (look, garments = TYPED_CLOSET) =>
  lookKey(idsOf(mainPieces(piecesIn(look, garments))));

it('dresses every day that the stylist can, by its rules, from what is on offer', () => {
  fc.assert(
    fc.property(
      anyCloset(0, 40),
      anyDays(1, 10),
      anyForecast,
      (garments, days, forecast) => {
        const stylist = stylistOf(garments);
        const looks = pack(garments, days, { forecast });
        expect(looks.map(look => look.occasion)).toEqual(days);
        for (const look of looks) {
          const conditions = { ...forecast, occasion: look.occasion };
          const [best] = stylist.suggest({ ...conditions, seed: null }).looks;
          const pieces = piecesIn(look, garments);
          expect(pieces).toHaveLength(look.itemIds.length);
          expect(pieces.length >= 2).toBe(Boolean(best));
          if (!best) continue;
          expect(pieces.every(isOnOffer)).toBe(true);
          expect(stylist.appraise(pieces, conditions).score).toBeGreaterThan(
            -Infinity,
          );
        }
      },
    ),
    { seed: 14, numRuns: 60 },
  );
});

it('packs any week from sixty pieces into 14', () => {
  fc.assert(
    fc.property(
      fc.nat(1000),
      anyDays(7, 7),
      anyForecast,
      (seed, days, forecast) => {
        const garments = seed % 3 ? sixtyPieces(seed) : TYPED_CLOSET;
        expect(
          packed(pack(garments, days, { forecast })).length,
        ).toBeLessThanOrEqual(14);
      },
    ),
    {
      seed: 14,
      numRuns: 80,
      // These fit only when a piece is singled out to stay at home.
      examples: [
        [404, 'casual work casual party work sport sport'],
        [554, 'sport sport party sport sport party work'],
        [646, 'work party sport work work sport casual'],
      ].map(([seed, days]) => [
        seed,
        days.split(' '),
        { weather: 'cold', rain: false },
      ]),
    },
  );
});

it('gives each day its own look that lacks nothing, and wears no top more than twice', () => {
  const anyWeek = fc.shuffledSubarray(
    [...WEEK, 'work', 'work', 'work', 'work', 'party', 'party', 'sport'],
    { minLength: 7, maxLength: 7 },
  );
  const stylist = stylistOf(TYPED_CLOSET);
  fc.assert(
    fc.property(anyWeek, fc.constantFrom(...WEATHERS), (days, weather) => {
      const forecast = { weather, rain: false };
      const looks = pack(TYPED_CLOSET, days, { forecast });
      expect(uniq(looks.map(look => pairOf(look)))).toHaveLength(7);
      const worn = looks.map(look => piecesIn(look, TYPED_CLOSET));
      const lacks = worn.flatMap(
        (pieces, at) =>
          stylist.appraise(pieces, { ...forecast, occasion: days[at] })
            .missing ?? [],
      );
      expect(lacks).toEqual([]);
      for (const [at, pieces] of worn.entries()) {
        const again = pieces.filter(it => worn[at + 1]?.includes(it));
        expect(again.map(railOf)).not.toContain('base');
      }
      const tops = worn.flat().filter(it => railOf(it) === 'base');
      expect(
        Math.max(...Object.values(countBy(tops, it => it.id))),
      ).toBeLessThanOrEqual(2);
    }),
    { seed: 14, numRuns: 60 },
  );
});

it('takes a fresh top for each hot day', () => {
  const looks = pack(TYPED_CLOSET, WEEK, {
    forecast: { weather: 'hot', rain: false },
  });
  const tops = looks.map(look =>
    piecesIn(look, TYPED_CLOSET).find(it =>
      ['base', 'one-piece'].includes(railOf(it)),
    ),
  );
  expect(uniq(tops)).toHaveLength(7);
});

it('counts on a weekly wash for a month away', () => {
  const looks = pack(TYPED_CLOSET, Array(MAX_TRIP_DAYS).fill('casual'));
  expect(packed(looks).length).toBeLessThanOrEqual(14);
  const pairs = looks.map(look => pairOf(look));
  expect(pairs.filter((pair, at) => pair === pairs[at - 1])).toEqual([]);
});

it('changes one day for a new look, and leaves the others', () => {
  const [first, ...rest] = pack(TYPED_CLOSET, WEEK);
  const [next, ...kept] = pack(TYPED_CLOSET, WEEK, {
    looks: [emptied(first), ...rest],
    refused: [first.itemIds],
  });
  expect(kept).toEqual(rest);
  expect([first, ...rest].map(look => pairOf(look))).not.toContain(
    pairOf(next),
  );
  expect(packed([next, ...rest]).length).toBeLessThanOrEqual(
    packed(rest).length + 2,
  );
});

it('does not pack a look that was turned down', () => {
  const dismissedLooks = pack(TYPED_CLOSET, WEEK);
  const turnedDown = dismissedLooks.map(look => pairOf(look));
  for (const look of pack(TYPED_CLOSET, WEEK, { dismissedLooks }))
    expect(turnedDown).not.toContain(pairOf(look));
});

it('counts on the laundry only when there is time to wash it', () => {
  const garments = [
    ...closet('White tee, White sneakers'),
    piece('Blue jeans', { inLaundry: true }),
  ];
  expect(
    packed(pack(garments, ['casual'], { date: addDays(TODAY, 1) })),
  ).toEqual([]);
  expect(
    packed(pack(garments, ['casual'], { date: addDays(TODAY, 7) })),
  ).toContain('Blue jeans');
});
