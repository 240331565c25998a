import { countBy } from 'es-toolkit/array';
import { expect, it } from 'vitest';

import { closet, sixtyPieces, stylistOf, TODAY } from '../../../test/closet';
import { addDays } from '../../basics/dates';
import { mainPieces, slotOf } from '../pieces';

import { suits } from '.';

const SMALL = closet(
  'White tee, Black tee, Striped shirt, Red blouse, Navy polo, Grey sweater, Blue jeans, Black trousers, Beige chinos, Green skirt, White sneakers, Brown boots, Black loafers',
);

const pairIn = ids =>
  mainPieces(SMALL.filter(({ id }) => ids.includes(id)))
    .map(({ id }) => id)
    .join();

it('gives ten different pairs from six tops, four bottoms and three pairs of shoes', () => {
  const { looks } = stylistOf(SMALL).suggest({
    weather: 'mild',
    occasion: 'casual',
    count: 10,
  });
  expect(new Set(looks.map(({ itemIds }) => pairIn(itemIds))).size).toBe(10);
  expect(new Set(looks.flatMap(({ itemIds }) => itemIds)).size).toBe(
    SMALL.length,
  );
});

it('repeats itself for one seed, and shuffles away from what was seen', () => {
  const stylist = stylistOf(SMALL);
  const seen = stylist.suggest().looks.map(look => look.itemIds);
  const next = stylist
    .suggest({ seed: 1, seen })
    .looks.map(look => look.itemIds);
  expect(stylistOf([...SMALL].reverse()).suggest()).toEqual(stylist.suggest());
  expect(new Set([...seen, ...next].map(pairIn)).size).toBe(10);
});

it('varies the rest when the top and bottom are locked', () => {
  const { looks } = stylistOf(SMALL).suggest({
    keep: ['White tee', 'Blue jeans'],
  });
  expect(new Set(looks.map(({ itemIds }) => itemIds.at(-1))).size).toBe(3);
});

it.each([
  {},
  { weather: 'mild', occasion: 'casual' },
  { weather: 'mild', occasion: 'work' },
  { weather: 'cold', occasion: 'casual' },
  { weather: 'cold', occasion: 'work' },
  { weather: 'hot', occasion: 'casual' },
])(
  'thirty days of first looks repeat none and use four fifths of the clothes that suit: %j',
  conditions => {
    for (let seed = 1; seed <= 4; seed++) {
      const garments = sixtyPieces(seed);
      const uses = new Map();
      const calendarEntries = [];
      for (let day = 0; day < 30; day++) {
        const date = addDays(TODAY, day);
        const daysUsed = id => uses.get(id) ?? [];
        // Looks logged piece by piece, with no calendar entry, count too.
        const history = seed % 2 ? { daysUsed, calendarEntries } : { daysUsed };
        const [{ itemIds }] = stylistOf(garments, history, date).suggest({
          ...conditions,
          count: 1,
        }).looks;
        for (const id of itemIds) uses.set(id, [...daysUsed(id), date]);
        calendarEntries.push({ date, itemIds, state: 'worn' });
      }
      // In the cold, short sleeves wait for something to go under.
      const isOptional = it =>
        slotOf(it) === 'accessory' ||
        (conditions.weather === 'cold' &&
          ['t-shirt', 'polo', 'tank'].includes(it.clothing.type));
      const suitable = garments.filter(
        it => suits(it, conditions) && !isOptional(it),
      );
      expect(
        new Set(
          calendarEntries.map(({ itemIds }) => [...itemIds].sort().join()),
        ).size,
      ).toBe(30);
      expect(
        suitable.filter(({ id }) => uses.has(id)).length / suitable.length,
      ).toBeGreaterThanOrEqual(0.8);
    }
  },
);

it('lets no top lead most of a row while others will do', () => {
  const { looks } = stylistOf(
    closet(
      'White blouse, Black shirt, Navy shirt, Blue jeans, Black skirt, Denim skirt, Black trousers, Boots',
    ),
  ).suggest({ weather: 'mild', occasion: 'party' });
  const leads = Object.values(countBy(looks, ({ itemIds }) => itemIds[0]));
  expect(leads.toSorted()).toEqual([1, 2, 2]);
});
