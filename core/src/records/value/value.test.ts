import { describe, expect, it } from 'vitest';

import { itemNamed, TODAY } from '../../../test/belongings';
import { addDays, addMonths } from '../../basics/dates';
import type { ValueMark } from '../../schemas';

import { bookValue, bookWorking, currentValue } from '.';

const camera = itemNamed('Camera', {
  purchasePriceMinor: 100000,
  purchaseDate: '2025-01-07',
});

const mark = (at: string, valueMinor: number, source = 'manual') =>
  ({ at, valueMinor, source }) as ValueMark;

describe('book value', () => {
  it.each([
    [100000, '2025-01-07', TODAY, 5, 10, 60000],
    [100000, '2024-02-29', '2026-02-28', 5, 10, 60000],
    [100000, '2026-07-07', TODAY, 5, 10, 89918],
    [100000, '2022-01-07', TODAY, 5, 10, 10000],
    [100000, '2028-01-07', TODAY, 5, 10, 100000],
    [100000, '2020-01-07', TODAY, 0, 10, 100000],
    [1005, '2018-01-07', TODAY, 10, 0, 101],
    [100000, '2026-01-07', TODAY, 2.5, 12.5, 60000],
    [100000, '2020-01-07', TODAY, 0.001, 12.5, 12500],
  ])(
    'of %i bought %s, on %s, with life %d and residual %d is %i',
    (purchasePriceMinor, purchaseDate, on, lifeYears, residualPct, book) => {
      const item = { purchasePriceMinor, purchaseDate, lifeYears, residualPct };
      expect(bookValue(item, on)).toBe(book);
    },
  );

  it('is 600 of 1,000 after two years, whatever the day', () => {
    for (let day = '2027-01-01'; day < '2031-01-01'; day = addDays(day, 1)) {
      const purchaseDate = addMonths(day, -24);
      expect(bookValue({ ...camera, purchaseDate }, day)).toBe(60000);
    }
  });

  it('shows its working', () => {
    expect(bookWorking(camera, TODAY)).toMatchObject({
      years: 2,
      yearlyLossMinor: 20000,
      floorMinor: 10000,
    });
  });
});

describe('current value', () => {
  it('takes a point of 179 days, but not one of 180', () => {
    expect(currentValue(camera, [mark('2026-07-12', 75000)], TODAY)).toEqual({
      amountMinor: 75000,
      source: 'manual',
      since: '2026-07-12',
    });
    expect(currentValue(camera, [mark('2026-07-11', 75000)], TODAY)).toEqual({
      amountMinor: 60000,
      source: 'book',
      since: null,
    });
  });

  it('takes the later of two points on one day', () => {
    const marks = [mark(TODAY, 70000), mark(TODAY, 65000, 'ai')];
    expect(currentValue(camera, marks, TODAY)).toMatchObject({
      amountMinor: 65000,
      source: 'ai',
    });
  });

  it('never lets a monthly point keep an estimate alive', () => {
    const marks = [
      mark('2026-06-01', 90000, 'ai'),
      mark('2026-11-01', 90000, 'depreciation'),
    ];
    expect(currentValue(camera, marks, TODAY).amountMinor).toBe(60000);
  });

  it.each([
    [{ purchasePriceMinor: 0, estValueMinor: 500 }, 0, 'book'],
    [{ purchaseDate: null, estValueMinor: 500 }, 500, 'estimate'],
    [{ purchasePriceMinor: null, estValueMinor: 500 }, 500, 'estimate'],
    [{ purchaseDate: null }, 100000, 'price'],
    [{ purchasePriceMinor: null }, null, 'none'],
  ])('with %j is %j, from the %s', (fields, amountMinor, source) => {
    expect(currentValue({ ...camera, ...fields }, [], TODAY)).toMatchObject({
      amountMinor,
      source,
    });
  });

  it('keeps an old estimate when there is no book value to go back to', () => {
    const marks = [mark('2020-01-01', 300), mark('2021-01-01', 400)];
    expect(currentValue(itemNamed('Gift'), marks, TODAY)).toEqual({
      amountMinor: 400,
      source: 'estimate',
      since: '2021-01-01',
    });
  });
});
