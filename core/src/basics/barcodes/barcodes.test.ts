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
    ['the case of a label', 'BOX-A12', ' box-a12'],
    ['the case of a host', 'HTTPS://EXAMPLE.COM/a', 'https://example.com/a'],
    ['a GS1 link', 'https://id.gs1.org/01/00036000291452', '036000291452'],
    [
      'a maker’s GS1 link',
      'https://example.com/p/01/0036000291452/21/A7?17=270101',
      '036000291452',
    ],
    ['GS1 as printed', '(01)00036000291452(10)L7', '036000291452'],
    ['GS1 as scanned', '010003600029145217270101', '036000291452'],
    ['GS1 with a separator', '\x1d010003600029145210L7', '036000291452'],
    ['GS1 with its symbology', ']Q3010006510000432721A', '06543217'],
  ])('are one product across %s', (_, a, b) => {
    expect(codeKey(a)).toBe(codeKey(b));
  });

  it.each([
    ['one digit', '036000291452', '036000291453'],
    ['a wrong UPC-E check digit', '06543218', '065100004327'],
    ['a wrong ISBN check digit', '0306406153', '9780306406157'],
    ['a dated link', 'https://example.com/01/20270108', '20270108'],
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
