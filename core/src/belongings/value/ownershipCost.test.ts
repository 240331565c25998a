import { describe, expect, it } from 'vitest';

import { itemNamed } from '../../../test/belongings';

import { ownershipCost } from '.';

describe('ownership cost', () => {
  const item = itemNamed('Camera', {
    purchasePriceMinor: 100000,
    resaleValueMinor: 40000,
  });
  const entries = [5000, 3000, null].map(amountMinor => ({ amountMinor }));

  it('is the price plus maintenance less resale', () => {
    expect(ownershipCost(item, entries)?.totalMinor).toBe(68000);
  });

  it('takes the sold price in place of the resale value', () => {
    const sold = { ...item, status: 'sold', soldPriceMinor: 25000 } as const;
    expect(ownershipCost(sold, entries)).toMatchObject({
      totalMinor: 83000,
      sold: true,
    });
  });

  it('is unknown without a price', () => {
    expect(ownershipCost(itemNamed('Gift'), entries)).toBeNull();
  });
});
