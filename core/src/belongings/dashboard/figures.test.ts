import { expect, test } from 'vitest';

import { homeOf, itemNamed, TODAY } from '../../../test/belongings';
import { filterItems, subtotal } from '../browse';
import { valueHome } from '../value';

import { dashboardFigures } from './figures';

const categories = [...'abcdefg'].map(id => ({
  ...homeOf([]).categories.other,
  id,
}));

function figuresOf(fieldsOfItems, marks = {}) {
  const items = fieldsOfItems.map((fields, index) =>
    itemNamed(`Thing ${index}`, { lifeYears: 0, categoryId: 'a', ...fields }),
  );
  const marksOf = id => marks[id] ?? [];
  const home = {
    ...homeOf(items),
    value: valueHome(items, marksOf, 'USD', TODAY),
    categories: Object.fromEntries(categories.map(row => [row.id, row])),
  };
  const figures = dashboardFigures(items, marksOf, home);
  return { items, home, value: home.value, ...figures };
}

test('the line is eleven month-ends and today, and ends at the total', () => {
  const { months, value } = figuresOf([
    { purchaseDate: '2025-01-07', purchasePriceMinor: 100_000, lifeYears: 5 },
  ]);
  expect(months).toHaveLength(12);
  expect(months[0]).toMatchObject({ month: '2026-02', valueMinor: 77_151 });
  expect(months[11]).toMatchObject({ month: '2027-01', valueMinor: 60_000 });
  expect(value.totalMinor).toBe(60_000);
});

test('what is newly bought, recorded or valued is no gain, nor a sale a loss', () => {
  const old = { purchaseDate: '2025-01-07', purchasePriceMinor: 100_000 };
  const valued = (at, valueMinor) => ({ at, valueMinor, source: 'manual' });
  const things = [
    { ...old, lifeYears: 5 },
    old,
    { purchaseDate: '2026-12-20', purchasePriceMinor: 86_800 },
    { purchasePriceMinor: 4000 },
    { ...old, status: 'sold', disposedOn: '2026-12-20' },
  ];
  const marks = [valued('2026-12-01', 150_000)];
  expect(figuresOf(things, { 'Thing 1': marks }).change).toEqual({
    amountMinor: 60_000 - 77_151,
    since: '2026-02',
  });

  marks.push(valued('2027-01-02', 170_000));
  expect(figuresOf(things, { 'Thing 1': marks }).change.amountMinor).toBe(2849);
});

test('a thing bought during the year has lost value since then only', () => {
  const { change, value } = figuresOf([
    { purchaseDate: '2020-01-01', purchasePriceMinor: 500 },
    { purchaseDate: '2026-07-07', purchasePriceMinor: 100_000, lifeYears: 5 },
  ]);
  expect(change.amountMinor).toBe(value.totalMinor - 100_500);
});

test('spending keeps sold items and leaves out other currencies', () => {
  const { months, categories, items, home } = figuresOf([
    {
      purchaseDate: '2026-11-02',
      purchasePriceMinor: 500,
      status: 'sold',
      disposedOn: '2026-12-20',
    },
    { purchaseDate: '2026-11-30', purchasePriceMinor: 70 },
    { purchaseDate: '2026-11-15', purchasePriceMinor: 9000, currency: 'EUR' },
  ]);
  expect(
    months.slice(9).map(month => [month.spentMinor, month.valueMinor]),
  ).toEqual([
    [570, 570],
    [0, 70],
    [0, 70],
  ]);
  expect(categories.map(slice => slice.totalMinor)).toEqual([70]);

  const behindBar = filterItems(items, { boughtIn: '2026-11' }, home);
  expect(subtotal(behindBar, home, 'paid')).toMatchObject({
    totalMinor: 570,
    gone: 0,
    otherCurrencies: 1,
  });
});

test('slices add up to the total, each in its own colour', () => {
  const figures = figuresOf(
    categories.map(({ id }, index) => ({
      categoryId: id,
      purchasePriceMinor: 100 * (index + 1),
    })),
  );
  expect(figures.categories.map(slice => slice.totalMinor)).toEqual([
    700, 600, 500, 400, 600,
  ]);
  expect(figures.categories[4].categoryIds).toHaveLength(3);
  expect(new Set(figures.categories.map(slice => slice.colour)).size).toBe(5);
});

test('until something has a value, slices count items', () => {
  const { categories: slices } = figuresOf([
    {},
    { categoryId: 'b' },
    { categoryId: 'b' },
  ]);
  expect(slices).toMatchObject([
    { categoryIds: ['b'], itemCount: 2 },
    { categoryIds: ['a'], itemCount: 1 },
  ]);
});

test('the five most used are owned and have been used', () => {
  const counts = [3, 0, 9, 1, 7, 4, 2].map(useCount => ({ useCount }));
  expect(
    figuresOf([...counts, { useCount: 50, status: 'sold' }]).mostUsed.map(
      item => item.useCount,
    ),
  ).toEqual([9, 7, 4, 3, 2]);
  expect(figuresOf([{ useCount: 0 }]).mostUsed).toEqual([]);
});

test('idle items are counted, and the dearest shown first', () => {
  const createdAt = '2026-01-01T12:00:00.000Z';
  const { idleCount, dearestIdle } = figuresOf([
    ...[10, 40, 20, 30].map(purchasePriceMinor => ({
      createdAt,
      purchasePriceMinor,
    })),
    { createdAt, purchasePriceMinor: 99, status: 'stored' },
    { purchasePriceMinor: 99 },
  ]);
  expect(idleCount).toBe(4);
  expect(dearestIdle.map(item => item.purchasePriceMinor)).toEqual([
    40, 30, 20,
  ]);
});
