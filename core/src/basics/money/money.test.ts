import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  amountText,
  CURRENCIES,
  currencyForLocale,
  currencySymbol,
  exponentOf,
  formatMoney,
  MAX_AMOUNT_MINOR,
  parseAmount,
  parseDecimal,
  rescale,
  shareOf,
  totalIn,
} from '.';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });

describe('currencies', () => {
  it('takes exponents from ISO 4217, also where Intl differs', () => {
    expect(['USD', 'JPY', 'KWD', 'IQD', 'ALL'].map(exponentOf)).toEqual([
      2, 0, 3, 3, 2,
    ]);
  });

  it('offers money that people spend, and no metals or funds', () => {
    const codes = CURRENCIES.map(({ code }) => code);
    expect(codes).toEqual(expect.arrayContaining(['EUR', 'INR', 'XOF']));
    expect(codes.filter(code => /XAU|XXX|USN/.test(code))).toEqual([]);
  });

  it.each([
    ['en-GB', 'GBP'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['hi-IN', 'INR'],
    ['zh-Hant-TW', 'TWD'],
    ['es-EC', 'USD'],
    ['en', 'USD'],
  ])('guesses that %s pays in %s', (locale, currency) => {
    expect(currencyForLocale(locale)).toBe(currency);
  });
});

describe('parseAmount', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['4800', 'JPY', 4800],
    ['4800.00', 'JPY', 4800],
    ['24,90', 'EUR', 2490],
    ['1.234,50', 'EUR', 123450],
    ['1,234.50', 'USD', 123450],
    ['1 234,5', 'EUR', 123450],
    ['1’234.50', 'CHF', 123450],
    ['1.234.567', 'EUR', 123456700],
    ['1,23,456', 'INR', 12345600],
    ['.5', 'USD', 50],
    ['40.', 'USD', 4000],
    ['0', 'USD', 0],
    [' $1,200.00 ', 'USD', 120000],
    ['12,50 €', 'EUR', 1250],
    ['usd 12', 'USD', 1200],
    ['١٢٫٥', 'EGP', 1250],
  ])('reads %j in %s the same in every locale', (text, currency, minor) => {
    for (const locale of ['en-US', 'de-DE', 'fr-FR']) {
      expect(parseAmount(text, currency, locale)).toBe(minor);
    }
  });

  it('lets the locale decide only when the text reads both ways', () => {
    expect(parseAmount('1,234', 'USD', 'en-US')).toBe(123400);
    expect(parseAmount('1.234', 'EUR', 'de-DE')).toBe(123400);
    expect(parseAmount('1,234', 'KWD', 'de-DE')).toBe(1234);
    expect(parseAmount('1.005', 'KWD', 'en-US')).toBe(1005);
    expect(parseAmount('0,125', 'KWD', 'en-US')).toBe(125);
  });

  it.each([
    '',
    '.',
    '$',
    'abc',
    '12abc',
    '-5',
    '1e3',
    '1.2.3',
    '12,34,5',
    '1,234,5',
    '12 34',
    '19.999',
    '9'.repeat(30),
  ])('finds %j unreadable, never 0', text => {
    expect(parseAmount(text, 'USD', 'en-US')).toBeNull();
  });

  it('reads back whatever a field or a screen shows', () => {
    const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR');
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN');
    fc.assert(
      fc.property(amounts, currencies, locales, (minor, currency, locale) => {
        for (const show of [amountText, formatMoney]) {
          const text = show(minor, currency, locale);
          expect(parseAmount(text, currency, locale)).toBe(minor);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('reads other numbers by the same rules', () => {
    expect(parseDecimal('2,5', 'en-US')).toBe(2.5);
    expect(parseDecimal('10', 'de-DE')).toBe(10);
    expect(parseDecimal('ten', 'en-US')).toBeNull();
  });
});

describe('formatMoney', () => {
  it.each([
    [4000, 'exact', '$40.00'],
    [4000, 'trim', '$40'],
    [1999, 'trim', '$19.99'],
    [126049, 'whole', '$1,260'],
    [95000, 'compact', '$950'],
    [99990, 'compact', '$1k'],
    [1842000, 'compact', '$18.4k'],
    [250000000, 'compact', '$2.5m'],
  ] as const)('shows %i in the %s style as %s', (minor, style, text) => {
    expect(formatMoney(minor, 'USD', 'en-US', style)).toBe(text);
  });

  it('follows the currency and the locale', () => {
    expect(formatMoney(4800, 'JPY', 'en-US')).toBe('¥4,800');
    expect(formatMoney(123450, 'EUR', 'de-DE')).toBe('1.234,50\u00a0€');
    expect(currencySymbol('GBP', 'en-GB')).toBe('£');
  });
});

describe('arithmetic', () => {
  it('keeps the number shown when the currency changes', () => {
    expect(rescale(480000, 'USD', 'JPY')).toBe(4800);
    expect(rescale(4800, 'JPY', 'KWD')).toBe(4800000);
    expect(rescale(1950, 'USD', 'JPY')).toBe(20);
  });

  it('takes exact shares of the largest amounts, rounding half up', () => {
    const parts = fc.integer({ min: 1, max: 7_300_000 });
    fc.assert(
      fc.property(amounts, parts, parts, (amount, a, b) => {
        const [part, whole] = [Math.min(a, b), Math.max(a, b)];
        const exact =
          (2n * BigInt(amount) * BigInt(part) + BigInt(whole)) /
          (2n * BigInt(whole));
        expect(shareOf(amount, part, whole)).toBe(Number(exact));
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

it('totals one currency, and counts what that leaves out', () => {
  const things = [
    { currency: 'USD', amount: 4000 },
    { currency: 'USD', amount: 900 },
    { currency: 'USD', amount: null },
    { currency: 'JPY', amount: 4800 },
  ];
  expect(totalIn('USD', things, thing => thing.amount)).toEqual({
    totalMinor: 4900,
    unvalued: 1,
    otherCurrencies: 1,
  });
});
