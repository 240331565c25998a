import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { homeOf, itemNamed, noonOn, TODAY } from '../../../test/belongings';
import { addDays } from '../../basics/dates';
import { STATUSES, VALUE_SOURCES } from '../../schemas';

import { isLowValue, valueHome, valueSeries } from '.';

const priced = (name: string, purchasePriceMinor: number, fields = {}) =>
  itemNamed(name, { purchasePriceMinor, lifeYears: 0, ...fields });

describe('the total', () => {
  it('holds owned items in the owner’s currency, and counts the rest', () => {
    const { value } = homeOf([
      priced('Lamp', 4000),
      priced('Tent', 9000, { status: 'lent' }),
      priced('Sold', 100, { status: 'sold' }),
      priced('Donated', 100, { status: 'donated' }),
      priced('Archived', 100, { status: 'archived', currency: 'EUR' }),
      priced('Teapot', 4800, { currency: 'JPY' }),
      itemNamed('Gift'),
    ]);
    expect(value).toMatchObject({
      totalMinor: 13000,
      purchaseMinor: 13000,
      owned: 4,
      unvalued: 1,
      otherCurrencies: 1,
    });
  });

  it('makes anything below 2% of it low value', () => {
    expect(isLowValue(199, 10000)).toBe(true);
    expect(isLowValue(200, 10000)).toBe(false);
    expect(isLowValue(null, 10000)).toBe(false);
  });
});

describe('the total over time', () => {
  const days = ['2026-09-30', '2026-10-31', '2026-11-30', TODAY];

  it('counts an item from its purchase until it leaves', () => {
    const bicycle = priced('Bicycle', 500, {
      purchaseDate: '2026-10-31',
      status: 'sold',
      disposedOn: '2026-12-01',
    });
    expect(valueSeries([bicycle], () => [], 'USD', days)).toEqual([
      0, 500, 500, 0,
    ]);
  });

  it('uses each day’s own value', () => {
    const watch = priced('Watch', 500, { createdAt: noonOn('2026-10-01') });
    const marks = [
      { at: '2026-11-15', valueMinor: 900, source: 'manual' } as const,
    ];
    expect(valueSeries([watch], () => marks, 'USD', days)).toEqual([
      0, 500, 900, 900,
    ]);
  });

  it('is each day’s own total, and ends on today’s', () => {
    const day = fc.integer({ min: -900, max: 30 }).map(n => addDays(TODAY, n));
    const amount = fc.option(fc.nat(500000));
    const fields = fc.record({
      status: fc.constantFrom(...STATUSES),
      currency: fc.constantFrom('USD', 'USD', 'EUR'),
      purchaseDate: fc.option(day),
      disposedOn: fc.option(day),
      createdAt: day.map(noonOn),
      purchasePriceMinor: amount,
      estValueMinor: amount,
      lifeYears: fc.nat(3),
    });
    const mark = fc.record({
      at: day,
      valueMinor: fc.nat(500000),
      source: fc.constantFrom(...VALUE_SOURCES),
    });
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fields, fc.array(mark, { maxLength: 1 }))),
        rows => {
          const items = rows.map(([row], at) => itemNamed(String(at), row));
          const marks = Object.fromEntries(rows.map(([, m], at) => [at, m]));
          expect(valueSeries(items, id => marks[id]!, 'USD', days).at(-1)).toBe(
            homeOf(items, marks).value.totalMinor,
          );
          const kept = items.filter(
            item =>
              item.status === 'active' &&
              (item.purchaseDate ?? TODAY) < days[0]!,
          );
          expect(valueSeries(kept, id => marks[id]!, 'USD', days)).toEqual(
            days.map(
              on => valueHome(kept, id => marks[id]!, 'USD', on).totalMinor,
            ),
          );
        },
      ),
      { seed: 3 },
    );
  });
});
