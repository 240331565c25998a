import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { itemNamed, TODAY } from '../../../test/belongings';
import { addDays } from '../../basics/dates';
import { CURRENCIES } from '../../basics/money';
import { allKinds } from '../../catalogue';
import { CONDITIONS, field, MAX_AMOUNT_MINOR, TIERS } from '../../schemas';

import {
  estimateValue,
  type Particulars,
  replacementCost,
  resaleValue,
} from '.';

const estimate = (name: string, more: Partial<Particulars> = {}) =>
  estimateValue({ name, currency: 'USD', today: TODAY, ...more })!;
const newPrice = (...args: Parameters<typeof estimate>) =>
  estimate(...args)?.replacement.amountMinor;
const resale = (...args: Parameters<typeof estimate>) =>
  estimate(...args).resale.amountMinor;
const paid = (purchasePriceMinor: number, year: number) => ({
  purchasePriceMinor,
  purchaseDate: `${year}-01-07`,
});

describe('with no price', () => {
  it('a sofa costs what a new one does, with a range and a reason', () => {
    expect(estimate('Sofa').replacement).toEqual({
      amountMinor: 110_000,
      lowMinor: 37_000,
      highMinor: 330_000,
      confidence: 'low',
      basis: 'What mid-range sofas typically cost new.',
    });
  });

  it('typical prices are converted at a dated rate', () => {
    expect(newPrice('Sofa', { currency: 'JPY' })).toBe(170_000);
    expect(estimate('Sofa', { currency: 'GBP' }).replacement).toMatchObject({
      amountMinor: 83_000,
      basis: expect.stringContaining('29 Sep 2026'),
    });
  });

  it('the owner’s tier beats the brand’s, and quantity multiplies', () => {
    expect(newPrice('IKEA sofa')).toBe(40_000);
    expect(newPrice('Sofa', { brand: 'Ikea' })).toBe(40_000);
    expect(newPrice('IKEA sofa', { tier: 'premium' })).toBe(350_000);
    expect(newPrice('Chair', { quantity: 6 })).toBe(6 * newPrice('Chair'));
    expect(newPrice('Chanel flap bag')).toBe(300_000);
  });

  it.each([
    ['Apple peeler', 'Peeler'],
    ['Martin’s guitar', 'Guitar'],
    ['Taylor Swift guitar', 'Guitar'],
    ['Chanel style handbag', 'Handbag'],
    ['Tiffany blue dress', 'Dress'],
    ['Charger for iPhone', 'Charger'],
  ])('"%s" names no maker', (name, plain) => {
    expect(newPrice(name)).toBe(newPrice(plain));
  });

  it('a rough age or a model’s number dates it', () => {
    expect(estimate('Sofa', { newAround: '2017-01-07' }).value).toMatchObject({
      amountMinor: 25_000,
      basis: 'Sofas last about 13 years, and this is 10 years old.',
    });
    expect(resale('iPhone 12')).toBeLessThan(resale('iPhone 16') / 2);
  });

  it('nothing is invented for a thing of no known kind', () => {
    expect([estimate('Zxq'), estimate('Chanel No 5')]).toEqual([null, null]);
  });
});

describe('with a price', () => {
  it('replacement follows that currency’s prices, and converts nothing', () => {
    const sofa = (currency: string) =>
      estimate('Sofa', { ...paid(1_000_000, 2019), currency }).replacement;
    expect(['USD', 'JPY', 'TRY'].map(code => sofa(code).amountMinor)).toEqual([
      1_310_000, 1_130_000, 10_500_000,
    ]);
    expect(sofa('TWD')).toMatchObject({
      confidence: 'low',
      basis: expect.stringContaining('no price index for TWD'),
    });
    expect(newPrice('Laptop', paid(89_999, 2023))).toBe(89_999);
  });

  it('a second-hand bargain is not the cost of a new one', () => {
    expect(estimate('Sofa', paid(5000, 2024))).toMatchObject({
      value: { amountMinor: 5000 },
      replacement: { amountMinor: 40_000 },
    });
  });

  it('instruments hold, and gold, good watches and sealed sets gain', () => {
    expect(resale('Guitar', paid(120_000, 2017))).toBe(90_000);
    for (const name of ['Gold coin', 'Rolex Submariner', 'Sealed LEGO castle'])
      expect(resale(name, paid(100_000, 2015)), name).toBeGreaterThan(100_000);
    for (const name of ['Gold-plated ring', 'Watch', 'LEGO castle', 'Piano'])
      expect(resale(name, paid(100_000, 2015)), name).toBeLessThan(70_000);
  });

  it('a life that the owner chose, and poor condition, change the value', () => {
    const laptop = (more: Partial<Particulars>) =>
      estimate('Laptop', { ...paid(90_000, 2025), lifeYears: 10, ...more })
        .value;
    expect(laptop({}).amountMinor).toBe(72_000);
    expect(laptop({ condition: 'poor' }).amountMinor).toBe(28_800);
    expect(laptop({ condition: 'new', purchaseDate: null }).amountMinor).toBe(
      90_000,
    );
  });
});

it('the owner’s own value leads the resale and replacement figures', () => {
  const painting = itemNamed('Painting', {
    estValueMinor: 500_000,
    lifeYears: 0,
  });
  expect(replacementCost(painting, undefined, 500_000, TODAY)).toBe(500_000);
  expect(resaleValue(painting, undefined, 500_000, TODAY)).toBeGreaterThan(
    250_000,
  );
});

it('any kind in any currency has ascending figures, each within its range', () => {
  const things = fc.record({
    kindId: fc.constantFrom(...allKinds().map(({ id }) => id)),
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    condition: fc.constantFrom(...CONDITIONS),
    tier: fc.constantFrom(null, ...TIERS),
    quantity: fc.constantFrom(1, 6, 9999),
    purchasePriceMinor: fc.oneof(
      fc.constant(null),
      fc.nat(99_999),
      fc.nat(MAX_AMOUNT_MINOR),
    ),
    purchaseDate: fc.option(
      fc.integer({ min: -40_000, max: 400 }).map(days => addDays(TODAY, days)),
    ),
  });
  fc.assert(
    fc.property(fc.constantFrom('It', 'Gold', 'Gucci'), things, (...args) => {
      const { resale, value, replacement } = estimate(...args);
      expect(resale.amountMinor).toBeLessThanOrEqual(value.amountMinor);
      expect(value.amountMinor).toBeLessThanOrEqual(replacement.amountMinor);
      for (const each of [resale, value, replacement]) {
        const amounts = [each.lowMinor, each.amountMinor, each.highMinor];
        expect(amounts.map(one => field.amountMinor.parse(one))).toEqual(
          [...amounts].sort((a, b) => a - b),
        );
        expect(each.basis).not.toMatch(/NaN|null|undefined|Infinity/);
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});
