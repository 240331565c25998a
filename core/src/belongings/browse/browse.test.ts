import { describe, expect, it } from 'vitest';

import { homeOf, itemNamed, namesOf, noonOn } from '../../../test/belongings';

import {
  filterItems,
  filterMatches,
  type Grouping,
  groupItems,
  type ItemFilter,
  type ItemSort,
  sortItems,
  subtotal,
} from '.';

const items = [
  itemNamed('Laptop', {
    categoryId: 'electronics',
    roomId: 'study',
    purchasePriceMinor: 120000,
    lastUsedAt: noonOn('2027-01-06'),
    useCount: 40,
    createdAt: noonOn('2026-03-01'),
  }),
  itemNamed('Fridge', {
    categoryId: 'appliances',
    purchasePriceMinor: 60000,
    createdAt: noonOn('2026-01-01'),
  }),
  itemNamed('Kite', {
    roomId: 'attic',
    purchasePriceMinor: 900,
    purchaseDate: '2026-05-02',
    lifeYears: 0,
    lastUsedAt: noonOn('2026-06-01'),
    useCount: 1,
    createdAt: noonOn('2026-05-02'),
  }),
  itemNamed('Letters', { sentimental: true, status: 'stored' }),
  itemNamed('Teapot', {
    currency: 'JPY',
    purchasePriceMinor: 480000,
    createdAt: noonOn('2026-12-01'),
  }),
  itemNamed('Skis', {
    status: 'sold',
    purchasePriceMinor: 30000,
    purchaseDate: '2026-05-20',
  }),
];
const home = homeOf(items);
const owned = filterItems(items, {}, home);

describe('filters', () => {
  it.each<[ItemFilter, string]>([
    [{}, 'Laptop Fridge Kite Letters Teapot'],
    [{ categoryIds: [], idle: false }, 'Laptop Fridge Kite Letters Teapot'],
    [{ categoryIds: ['electronics', 'appliances'] }, 'Laptop Fridge'],
    [{ roomIds: ['attic', null] }, 'Fridge Kite Letters Teapot'],
    [{ statuses: ['sold'] }, 'Skis'],
    [{ idle: true }, 'Kite'],
    [{ sentimental: true }, 'Letters'],
    [{ lowValue: true }, 'Kite'],
    [{ unvalued: true }, 'Letters'],
    [{ otherCurrency: true }, 'Teapot'],
    [{ homeCurrency: true }, 'Laptop Fridge Kite Letters'],
    [{ used: true, roomIds: ['study'] }, 'Laptop'],
    [{ boughtIn: '2026-05' }, 'Kite Skis'],
    [{ ids: ['Skis', 'Laptop'] }, 'Laptop Skis'],
    [{ ids: [] }, ''],
  ])('%j leaves %j', (filter, names) => {
    expect(namesOf(filterItems(items, filter, home)).join(' ')).toBe(names);
  });
});

it('keeps what was sold among a search’s matches, after the rest', () => {
  const matches = [...items].reverse().slice(0, 3);
  expect(namesOf(filterMatches(matches, {}, home))).toEqual([
    'Teapot',
    'Letters',
    'Skis',
  ]);
  expect(
    namesOf(filterMatches(matches, { statuses: ['stored'] }, home)),
  ).toEqual(['Letters']);
});

describe('sorts', () => {
  it.each<[ItemSort, string]>([
    ['value', 'Laptop Fridge Kite Teapot Letters'],
    ['date', 'Letters Teapot Kite Laptop Fridge'],
    ['bought', 'Kite Fridge Laptop Letters Teapot'],
    ['lastUsed', 'Laptop Kite Fridge Letters Teapot'],
    ['mostUsed', 'Laptop Kite Fridge Letters Teapot'],
    ['name', 'Fridge Kite Laptop Letters Teapot'],
  ])('by %s give %s', (sort, names) => {
    expect(namesOf(sortItems(owned, sort, home)).join(' ')).toBe(names);
  });
});

describe('groups', () => {
  it.each<[Grouping, string[]]>([
    ['category', ['Appliances', 'Electronics', 'Other']],
    ['room', ['Attic', 'Study', 'No room']],
    ['status', ['Active', 'Stored']],
    [
      'usage',
      ['Used often', 'Idle', 'Not used yet', 'Use not tracked', 'Not in use'],
    ],
  ])('by %s add up to the dashboard’s total', (grouping, titles) => {
    const groups = groupItems(owned, grouping, home);
    expect(groups.map(group => group.title)).toEqual(titles);
    expect(groups.flatMap(group => group.items)).toHaveLength(owned.length);
    expect(
      groups.reduce((sum, group) => sum + group.subtotal.totalMinor, 0),
    ).toBe(home.value.totalMinor);
  });

  it('count what a subtotal leaves out', () => {
    expect(subtotal(items, home)).toEqual({
      measure: 'value',
      count: 6,
      estimatedMinor: 0,
      totalMinor: 180900,
      otherCurrencies: 1,
      unvalued: 1,
      gone: 1,
    });
  });
});
