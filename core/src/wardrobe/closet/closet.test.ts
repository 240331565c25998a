import { describe, expect, it } from 'vitest';

import { itemNamed, namesOf, noonOn, TODAY } from '../../../test/belongings';
import {
  BLANK_CLOTHING,
  type CalendarEntry,
  type Garment,
} from '../../schemas';
import { calendarMonth } from '../calendar';

import {
  closetInsights,
  closetOf,
  costPerWear,
  filterCloset,
  sortCloset,
} from '.';

const garment = (name: string, clothing = {}, fields = {}) =>
  itemNamed(name, {
    clothing: { ...BLANK_CLOTHING, ...clothing },
    ...fields,
  }) as Garment;

const priced = (
  name: string,
  purchasePriceMinor: number | null,
  useCount: number,
  currency = 'USD',
) => garment(name, {}, { purchasePriceMinor, useCount, currency });

describe('browsing', () => {
  it('holds the owned garments, newest first', () => {
    const items = [
      garment('old', {}, { createdAt: noonOn('2020-01-01') }),
      garment('lent', {}, { status: 'lent' }),
      garment('sold', {}, { status: 'sold' }),
      itemNamed('lamp'),
    ];
    expect(namesOf(closetOf(items))).toEqual(['lent', 'old']);
  });

  const closet = [
    garment('Favourite', { type: 'shirt', colour: 'navy', season: 'all' }),
    garment('Beach', { type: 'shorts', colour: 'navy', season: 'summer' }),
    garment('Wool trousers', { season: 'winter', inLaundry: true }),
  ];

  it.each([
    [{ slot: 'bottom' }, ['Beach', 'Wool trousers']],
    [{ slot: 'bottom', colour: 'navy' }, ['Beach']],
    [{ season: 'winter' }, ['Favourite', 'Wool trousers']],
    [{ inLaundry: true }, ['Wool trousers']],
  ] as const)('filters by %o', (filter, names) => {
    expect(namesOf(filterCloset(closet, filter))).toEqual(names);
  });

  it('filters by the season that a piece’s page shows, even if nobody set it', () => {
    const pieces = ['Parka', 'Linen shirt', 'Jeans'].map(name => garment(name));
    const inSeason = season => namesOf(filterCloset(pieces, { season }));
    expect(inSeason('summer')).toEqual(['Linen shirt', 'Jeans']);
    expect(inSeason('winter')).toEqual(['Parka', 'Jeans']);
  });

  it('sorts by wears and by cost, never comparing two currencies', () => {
    const pieces = [
      priced('unpriced', null, 1),
      priced('yen', 900_000, 3, 'JPY'),
      priced('cheap', 4000, 40),
      priced('unworn', 2000, 0),
    ];
    const sorted = (sort: 'leastWorn' | 'costPerWear') =>
      namesOf([...sortCloset(pieces, sort, 'USD')]);
    expect(sorted('leastWorn')).toEqual(['unworn', 'unpriced', 'yen', 'cheap']);
    expect(sorted('costPerWear')).toEqual([
      'unworn',
      'cheap',
      'yen',
      'unpriced',
    ]);
    expect(pieces.map(costPerWear)).toEqual([null, 300_000, 100, 2000]);
  });
});

describe('insights', () => {
  const facts = {
    today: TODAY,
    currency: 'USD',
    values: new Map(),
    useDays: {},
  };

  it('totals and ranks only what is in the owner’s currency', () => {
    const closet = [
      priced('jeans', 6000, 60),
      priced('shirt', 3000, 10),
      priced('gown', 20_000, 1),
      priced('gift', 0, 4),
      priced('hat', 1000, 0),
      priced('kimono', 90_000, 1, 'JPY'),
    ];
    const values = new Map([
      ['jeans', 2500],
      ['gown', 15_000],
      ['kimono', 80_000],
    ]);
    const insights = closetInsights(closet, { ...facts, values });

    expect(insights).toMatchObject({
      worthMinor: 17_500,
      paidMinor: 30_000,
      uncounted: 4,
      averageWearMinor: 400,
    });
    expect(namesOf(insights.bestValue)).toEqual(['jeans', 'shirt']);
    expect(namesOf(insights.worstValue)).toEqual(['gown']);
    expect(namesOf(insights.neverWorn)).toEqual(['hat']);
  });

  it('counts a wear of 90 days ago as recent, as the idle rule does', () => {
    const useDays = {
      recent: ['2025-01-01', '2026-10-09'],
      idle: ['2026-10-08'],
    };
    const closet = [garment('recent'), garment('idle'), garment('never')];
    expect(closetInsights(closet, { ...facts, useDays }).wornRecently).toBe(1);
  });

  it('lists colours by how common they are', () => {
    const closet = ['red', 'navy', null, 'navy'].map(colour =>
      garment('piece', { colour }),
    );
    expect(closetInsights(closet, facts)).toMatchObject({
      averageWearMinor: null,
      palette: [
        { colour: 'navy', count: 2 },
        { colour: 'red', count: 1 },
      ],
    });
  });
});

describe('the calendar', () => {
  it.each([
    ['2027-02-10', 4, 28, 0],
    ['2028-02-01', 5, 29, 1],
    ['2027-05-31', 6, 31, 5],
  ])(
    'lays out the month of %s from Monday',
    (day, weekCount, dayCount, blanks) => {
      const { weeks } = calendarMonth(day, []);
      expect(weeks).toHaveLength(weekCount);
      expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
      expect(weeks.flat().findIndex(Boolean)).toBe(blanks);
    },
  );

  it('shows what was worn ahead of what was planned', () => {
    const entry = (date: string, state: string) =>
      ({ date, state, itemIds: ['a'] }) as CalendarEntry;
    const month = calendarMonth('2027-02-01', [
      entry('2027-02-01', 'planned'),
      entry('2027-02-01', 'worn'),
      entry('2027-03-01', 'worn'),
    ]);
    expect(month).toMatchObject({ worn: 1, planned: 1 });
    expect(month.weeks[0]?.[0]?.entries.map(({ state }) => state)).toEqual([
      'worn',
      'planned',
    ]);
  });
});
