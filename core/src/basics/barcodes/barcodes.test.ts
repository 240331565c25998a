import { describe, expect, it } from 'vitest';

import { codeKey, findByCode } from '.';

describe('product codes', () => {
  it.each([
    ['UPC-A and EAN-13', '036000291452', '0036000291452'],
    ['spaces and hyphens', '0 36000-29145 2', '00036000291452'],
    ['UPC-E ending in 0 to 2', '06543217', '065100004327'],
    ['UPC-E ending in 3', '06543236', '065400000326'],
    ['UPC-E ending in 4', '06543240', '065430000020'],
    ['UPC-E ending in 5 to 9', '06543273', '065432000073'],
    ['six-digit UPC-E', '654321', '065100004327'],
    ['EAN-8', '96385074', '00000096385074'],
    ['ISBN-10', '0-306-40615-2', '9780306406157'],
    ['ISBN-10 ending in X', '080442957x', '9780804429573'],
  ])('are one product across %s', (_, a, b) => {
    expect(codeKey(a)).toBe(codeKey(b));
  });

  it.each([
    ['one digit', '036000291452', '036000291453'],
    ['a wrong UPC-E check digit', '06543218', '065100004327'],
    ['a wrong ISBN check digit', '0306406153', '9780306406157'],
    ['the case of a link', 'https://example.com/a', 'https://example.com/A'],
    [
      'the hyphens of a link',
      'https://example.com/a-b',
      'https://example.com/ab',
    ],
  ])('differ by %s', (_, a, b) => {
    expect(codeKey(a)).not.toBe(codeKey(b));
  });

  it('finds every item with a code', () => {
    const items = [
      { barcode: '036000291452' },
      { barcode: null },
      { barcode: '96385074' },
      { barcode: '0036000291452' },
    ];
    expect(findByCode(items, '0036000291452')).toEqual([items[0], items[3]]);
  });
});
