import { omit } from 'es-toolkit/object';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { importInto, preview, recordsOf } from '../../../test/sheets';
import { update } from '../../records';
import {
  clothingSchema,
  CUTOUT_FIELDS,
  GARMENT_COLUMNS,
  itemSchema,
} from '../../schemas';
import { SHEET_FIELDS, writeItemSheet } from '..';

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
    quantity: fc.constantFrom(1, 4, 1500),
    place: fc.option(text),
    brand: fc.constantFrom(null, 'None', 'Two  spaces'),
    kindId: fc.constantFrom(null, 'chelsea-boots', 'furniture'),
    tier: fc.constantFrom(null, 'budget', 'middle', 'premium'),
    newAround: fc.constantFrom(null, '2019-01-08'),
    resaleValueMinor: fc.constantFrom(null, 0, 1500),
    resaleConfidence: fc.constantFrom(null, 'low', 'med', 'high'),
    clothing: fc.option(
      fc.record({
        ...Object.fromEntries(
          GARMENT_COLUMNS.map(label => [
            label,
            fc.constantFrom(
              ...(clothingSchema.shape[label].unwrap?.().options ?? [
                true,
                false,
              ]),
            ),
          ]),
        ),
        occasions: fc.constantFrom(null, { work: false, party: true }),
      }),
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
        unchanged: items.length,
      });
      importInto(other, sheet);
      expect(other.rows('items')).toMatchObject(
        home
          .rows('items')
          .map(one =>
            omit(one, [
              'id',
              'ownerId',
              'categoryId',
              'createdAt',
              'updatedAt',
            ]),
          ),
      );
    }),
    { seed: 7, numRuns: 60 },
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
      .replace('Lamp,,Household,', 'Light,,Household,Office')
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

test('every field of an item has a column, but for pictures and what the app keeps for itself', () => {
  const lacking = ({ shape }) =>
    Object.keys(shape).filter(
      key =>
        !SHEET_FIELDS.includes(key) &&
        !SHEET_FIELDS.includes(key.replace(/Id$/, '')),
    );
  expect(lacking(clothingSchema)).toEqual(['styling', ...CUTOUT_FIELDS]);
  expect(lacking(itemSchema).sort().join(' ')).toBe(
    'clothing createdAt lastUsedAt lotId ownerId papers photoKeys setByOwner statusBeforeArchive touchUps updatedAt useCount',
  );
});

test('a loan and an estimate come to another account as they were, once', () => {
  const [home, other] = [memoryAccount(), memoryAccount()];
  const drill = {
    name: 'Drill',
    lentTo: 'Sam',
    lentUntil: '2027-02-01',
    estValueMinor: 4000,
    estConfidence: 'med',
  };
  home.add('items', drill);
  const sheet = writeItemSheet(recordsOf(home), {});
  importInto(other, sheet);
  expect(other.rows('items')).toMatchObject([
    { ...drill, status: 'lent', story: null },
  ]);
  expect(preview(sheet, {}, other).unchanged).toBe(1);
});

const SHEET = [
  'Name,Room,Category,Price,Shop',
  'Lamp,Den,Decor,40.50,Acme',
  'Rug,Den,Decor,90,',
];
const everyItem = fields => home =>
  home.rows('items').map(({ id }) => update('items', id, fields));

test.each([
  [
    'a room is renamed',
    home => [update('rooms', home.named('rooms', 'Den').id, { name: 'Study' })],
  ],
  [
    'a category is renamed',
    home => [
      update('categories', home.named('categories', 'Decor').id, {
        name: 'Nice things',
      }),
    ],
  ],
  [
    'the account changes currency',
    () => [{ op: 'settings', fields: { currency: 'JPY' } }],
  ],
  ['the items change currency', everyItem({ currency: 'JPY' })],
  [
    'the owner adds details',
    everyItem({ brand: 'Lumo', purchaseDate: '2020-01-01' }),
  ],
])('a sheet is here already after %s', (_what, changes) => {
  const home = memoryAccount();
  importInto(home, SHEET);
  home.save(...changes(home));
  expect(preview(SHEET, {}, home)).toMatchObject({ items: [], unchanged: 2 });
});

test('a thing that was moved, repriced or renamed is asked about', () => {
  const home = memoryAccount();
  importInto(home, SHEET);
  const sheet = ['Name,Room,Price', 'Lamp,Bedroom,25', 'Wool rug,Den,90'];
  expect(preview(sheet, {}, home)).toMatchObject({
    items: [],
    nearMatches: [
      { key: '2', other: { room: 'Den' } },
      { key: '3', other: { name: 'Rug' } },
    ],
  });
  expect(
    preview(sheet, { matches: { 2: 'different', 3: 'same' } }, home),
  ).toMatchObject({
    items: [{ action: 'add', name: 'Lamp' }],
    unchanged: 1,
  });
});

test('an export that Excel has rounded the codes of changes nothing', () => {
  const home = memoryAccount();
  home.add('items', {
    name: 'Radio',
    barcode: '9780306406157',
    serial: '00412',
  });
  const sheet = writeItemSheet(recordsOf(home), {}).replace(
    '00412,9780306406157',
    '412,9.78031E+12',
  );
  expect(preview(sheet, {}, home)).toMatchObject({
    unchanged: 1,
    remarks: [{ row: 2 }],
  });
});

test('chairs that 1.0.0 imported gain their quantity', () => {
  const home = memoryAccount();
  home.add('items', { name: 'Chair × 4', purchasePriceMinor: 20_000 });
  importInto(home, ['Name,Qty,Unit price', 'Chair,4,50']);
  expect(home.rows('items')).toMatchObject([
    { name: 'Chair', quantity: 4, purchasePriceMinor: 20_000 },
  ]);
});
