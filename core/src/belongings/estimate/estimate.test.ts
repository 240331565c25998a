import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../../basics/dates';
import {
  CATEGORY_KINDS,
  type CategoryKind,
  CONDITIONS,
  MAX_AMOUNT_MINOR,
  valueResponseSchema,
} from '../../schemas';

import { estimateValue, type Particulars } from '.';

const TODAY = '2027-01-07';

function estimate(
  name: string,
  kind: CategoryKind,
  more: Partial<Particulars> = {},
) {
  return estimateValue({
    name,
    brand: null,
    model: null,
    condition: 'good',
    purchaseDate: '2025-01-07',
    purchasePriceMinor: 90_000,
    currency: 'USD',
    category: { name: kind, kind, defaultLifeYears: kind === 'luxury' ? 0 : 5 },
    garmentType: null,
    lifeYears: null,
    today: TODAY,
    ...more,
  });
}

const valueOf = (...args: Parameters<typeof estimate>) =>
  estimate(...args)?.value.amountMinor;

test('a new thing with no date is not taken as half worn out', () => {
  const fresh = { condition: 'new', purchaseDate: null } as const;
  expect(valueOf('Laptop', 'electronics', fresh)).toBe(90_000);
});

test('a laptop is valued by its published life, and the basis says so', () => {
  expect(estimate('Work laptop', 'electronics')).toMatchObject({
    value: {
      amountMinor: 30_000,
      confidence: 'med',
      basis: 'Laptops last about 3 years, and this is 2 years old.',
    },
    resale: { amountMinor: 24_000, confidence: 'low' },
    replacement: { amountMinor: 90_000 },
  });
});

test('a life that the owner chose beats the tables', () => {
  expect(valueOf('Laptop', 'electronics', { lifeYears: 10 })).toBe(72_000);
  expect(valueOf('Laptop', 'electronics', { lifeYears: 5 })).toBe(30_000);
});

test('an accessory is not valued as the thing that it fits', () => {
  expect(valueOf('Laptop stand', 'electronics')).toBe(54_000);
});

test('old things keep their floor, and worn ones are worth less', () => {
  const old = { purchaseDate: '2001-01-07' };
  expect(valueOf('Laptop', 'electronics', old)).toBe(9000);
  expect(valueOf('Television', 'electronics', old)).toBe(22_500);
  expect(valueOf('Laptop', 'electronics', { condition: 'poor' })).toBe(12_000);
});

test('phones resell at their published trade-in share', () => {
  expect(estimate('iPhone 15', 'electronics')?.resale.amountMinor).toBe(32_400);
  expect(estimate('Samsung phone', 'electronics')?.resale.amountMinor).toBe(
    20_700,
  );
});

test('furniture costs more to replace than it did, and luxuries hold', () => {
  expect(estimate('Sofa', 'furniture')?.replacement?.amountMinor).toBe(93_600);
  expect(estimate('Watch', 'luxury', { brand: 'Rolex' })).toMatchObject({
    value: { amountMinor: 90_000 },
    resale: { amountMinor: 90_000, confidence: 'low' },
  });
});

test('with no price, only the dollar charity-shop guide is left', () => {
  const unpriced = { purchasePriceMinor: null };
  const coat = { ...unpriced, garmentType: 'coat' } as const;
  expect(estimate('Coat', 'clothing', coat)).toMatchObject({
    value: { amountMinor: 3600, confidence: 'low' },
    replacement: null,
  });
  expect(estimate('Coat', 'clothing', { ...coat, currency: 'JPY' })).toBeNull();
  expect(estimate('Sextant', 'other', unpriced)).toBeNull();
});

test('resale, value and replacement ascend, and none is of high confidence', () => {
  const subjects = fc.record({
    condition: fc.constantFrom(...CONDITIONS),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    purchasePriceMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    purchaseDate: fc.option(
      fc.integer({ min: -40_000, max: 400 }).map(days => addDays(TODAY, days)),
    ),
    lifeYears: fc.option(fc.nat(200)),
  });
  const names = fc.constantFrom('iPhone', 'Rolex', 'Rug', 'Fridge', 'Thing');
  fc.assert(
    fc.property(
      names,
      fc.constantFrom(...CATEGORY_KINDS),
      subjects,
      (...args) => {
        const { resale, value, replacement } = valueResponseSchema.parse({
          ...estimate(...args),
          source: 'built-in',
        });
        expect(resale.amountMinor).toBeLessThanOrEqual(value.amountMinor);
        expect(value.amountMinor).toBeLessThanOrEqual(replacement!.amountMinor);
        expect(
          [resale, value, replacement!].map(each => each.confidence),
        ).not.toContain('high');
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
