import { describe, expect, it } from 'vitest';

import { TODAY } from '../../../test/belongings';

import { depreciationCurve } from '.';

const camera = {
  purchasePriceMinor: 100000,
  purchaseDate: '2025-01-07',
  lifeYears: 5,
  residualPct: 10,
};

describe('the depreciation curve', () => {
  it('runs from the price, through today’s book value, to the floor', () => {
    const { past, future } = depreciationCurve(camera, TODAY)!;
    expect([past[0], past.at(-1), future[0], future.at(-1)]).toEqual([
      { day: '2025-01-07', amountMinor: 100000 },
      { day: TODAY, amountMinor: 60000 },
      { day: TODAY, amountMinor: 60000 },
      { day: '2030-01-07', amountMinor: 10000 },
    ]);
  });

  it('has no future once the life is over, and starts at a future purchase', () => {
    expect(depreciationCurve(camera, '2031-01-01')?.future).toEqual([]);
    expect(depreciationCurve(camera, '2024-01-01')?.past).toEqual([
      { day: '2025-01-07', amountMinor: 100000 },
    ]);
  });

  it('is absent for what keeps its value or has no date', () => {
    expect(depreciationCurve({ ...camera, lifeYears: 0 }, TODAY)).toBeNull();
    expect(
      depreciationCurve({ ...camera, purchaseDate: null }, TODAY),
    ).toBeNull();
  });
});
