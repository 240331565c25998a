import { expect, test } from 'vitest';

import { unguard, writeCsv } from '.';

test.each(['=1+1', '+1', '-1', '@cell', '\tx', '\rx', '=1\n+1', "'=1"])(
  '%j stays text in a spreadsheet, and reads back as it was',
  text => {
    expect(writeCsv([[text, 5, null]])).toBe(`\uFEFF"'${text}",5,\r\n`);
    expect(unguard(`'${text}`)).toBe(text);
  },
);

test('an apostrophe that guards nothing is kept', () => {
  expect(unguard("'60s lamp")).toBe("'60s lamp");
});
