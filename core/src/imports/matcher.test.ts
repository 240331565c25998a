import fc from 'fast-check';
import { expect, test } from 'vitest';

import { memoryAccount } from '../../test/memoryAccount';
import { preview, recordsOf } from '../../test/sheets';
import { update } from '../records';

import { importChanges, writeItemSheet } from '.';

const importInto = (home, lines) =>
  home.save(...importChanges(preview(lines, {}, home).items, recordsOf(home)));

test('importing again adds only what is new, and updates by serial number', () => {
  const home = memoryAccount();
  const heading = 'Name,Room,Serial,Price';
  importInto(home, [heading, 'Mug,Shed,,5', 'Mug,SHED,,5', 'Laptop,,S1,900']);
  expect(
    home.rows('rooms').filter(({ name }) => /shed/i.test(name)),
  ).toHaveLength(1);

  home.save(
    update('items', home.rows('items')[0].id, { brand: 'Added since' }),
  );

  const again = [
    heading,
    'Mug,Shed,,5',
    'Mug,Shed,,5',
    'Mug,Shed,,5',
    'Laptop,,S1,950',
  ];
  expect(preview(again, {}, home)).toMatchObject({
    unchanged: 2,
    items: [
      { action: 'add', name: 'Mug' },
      { action: 'update', changed: ['Purchase price'] },
    ],
  });
  importInto(home, again);
  expect(home.rows('items').map(item => item.purchasePriceMinor)).toEqual([
    500, 500, 95_000, 500,
  ]);
});

test('a condition in other words joins the story, once', () => {
  const home = memoryAccount();
  home.add('items', { name: 'Clock', serial: 'S1', story: 'From Nana' });
  const sheet = [
    'Name,Serial,Condition',
    'Clock,S1,Runs slow',
    'Desk,,Scuffed',
    'Rug,,Mint',
    'Fan,,Worn',
  ];
  importInto(home, sheet);
  expect(home.rows('items').map(({ story }) => story)).toEqual([
    'From Nana\n\nCondition: Runs slow',
    'Condition: Scuffed',
    null,
    null,
  ]);
  expect(preview(sheet, {}, home).unchanged).toBe(4);
});

test('our own export changes nothing, and carries items whole to another account', () => {
  const text = fc
    .array(
      fc.constantFrom(
        '=',
        '+',
        '-',
        '@',
        "'",
        '"',
        ',',
        ';',
        '\t',
        '\n',
        'é',
        '服',
        '1',
        ' ',
      ),
      { maxLength: 6 },
    )
    .map(parts => `${parts.join('')}z`.trim());
  const item = fc.record({
    name: text,
    story: fc.option(text),
    serial: fc.option(text),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    purchasePriceMinor: fc.option(fc.nat(2_000_000)),
    lifeYears: fc.constantFrom(0, 2.125, 10),
    status: fc.constantFrom('active', 'for_sale', 'sold'),
    sentimental: fc.boolean(),
    clothing: fc.option(
      fc.constant({ type: 'long-sleeve', colour: 'multi', season: 'all' }),
    ),
  });

  fc.assert(
    fc.property(fc.array(item, { minLength: 1, maxLength: 4 }), items => {
      const [home, other] = [memoryAccount(), memoryAccount('EUR')];
      items.forEach(fields => home.add('items', fields));
      const sheet = writeItemSheet(recordsOf(home), {
        'Current value': () => 1,
      });

      expect(sheet.startsWith('\uFEFFName,')).toBe(true);
      expect(preview(sheet, {}, home)).toMatchObject({
        items: [],
        problems: [],
      });
      importInto(other, sheet);
      expect(other.rows('items')).toMatchObject(
        items.map(one => ({ ...one, estValueMinor: null })),
      );
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('an edited export changes only the edited cells', () => {
  const home = memoryAccount();
  const id = home.add('items', {
    name: 'Lamp',
    brand: 'Acme',
    purchasePriceMinor: 4000,
  });
  const sheet = writeItemSheet(recordsOf(home), {});
  importInto(
    home,
    sheet
      .replace('Lamp,Household,', 'Light,Household,Office')
      .replace('Acme', ''),
  );

  expect(home.rows('items')).toMatchObject([
    {
      id,
      name: 'Light',
      brand: 'Acme',
      purchasePriceMinor: 4000,
      roomId: home.named('rooms', 'Office').id,
    },
  ]);
});
