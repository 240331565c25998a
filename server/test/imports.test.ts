import { readdir, readFile } from 'node:fs/promises';

import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';

import { findByCode } from '@almirah/core/basics/barcodes';
import { kindOf } from '@almirah/core/catalogue';
import { importChanges } from '@almirah/core/imports';

import { fileForm } from './support/client';
import { sharedServer } from './support/fixtures';
import { workbookOf } from './support/workbook';

const server = sharedServer();
const FOLDER = new URL('sheets/', import.meta.url);
const bytesOf = name => readFile(new URL(name, FOLDER));

let newcomer;
beforeAll(async () => {
  newcomer = await server.signIn();
});

const send = (bytes, owner = newcomer) =>
  owner.post('/imports/preview', fileForm(bytes));
const preview = async (name, owner?) =>
  (await send(await bytesOf(name), owner)).body;

async function save(owner, imported) {
  await owner.send(importChanges(imported, await owner.pull()).changes);
  return owner.rows('/items');
}

const CAFE = [
  { name: 'Café table', currency: 'GBP', price: 85, bought: '2024-03-14' },
  { name: 'Crêpe pan', currency: 'GBP', price: 19.5, bought: '2023-05-02' },
];
const noting = text => expect.stringContaining(text);
const priced = (...prices) => prices.map(price => ({ price }));

/** An item has no price or purchase date unless one is given here. */
const CASES = {
  'duplicate-serial-in-file.csv': priced(300),
  'enc-utf16-unicode-text.txt': CAFE,
  'enc-windows-1252.csv': CAFE,
  'enc-workbook.xlsx': CAFE,
  'garment-furniture-wardrobe.csv': ['wardrobe', 'desk'].map(kind => ({
    kind,
    category: 'Furniture',
    price: 1200,
    bought: '2024-01-08',
  })),
  'garment-types.csv':
    'shoes leggings trousers trousers bra waistcoat sandals bag t-shirt jeans polo bra'
      .split(' ')
      .map(type => ({
        clothing: { type },
        ...(type === 'trousers' && { kind: 'joggers' }),
      })),
  'guess-card-as-name.csv': [],
  'guess-publication-year.tsv': [
    { bought: '2019-08-09' },
    { bought: '2021-02-15' },
  ],
  'guess-rating-as-price.csv': [{ category: 'Books' }, { category: 'Books' }],
  'guess-ref-as-rand.csv': [{ name: 'Lamp', currency: 'USD' }],
  'guess-weight-as-price.csv': [
    { story: 'Weight (kg): 1.85' },
    { name: 'Stove' },
  ],
  'heading-artist.csv': [
    {
      name: 'Low Tide',
      story: noting('Signed sleeve\n\nArtist: The Tin Larks'),
    },
  ],
  'heading-serial-numbers.csv': [{ serial: 'AB1' }, { serial: 'AB2' }],
  'homebox-old-labels.csv': [{ category: 'Tools', story: noting('Cordless') }],
  'no-headings.csv': [
    { name: 'Laptop', room: 'Office' },
    { name: 'TV', room: 'Living room' },
    { name: 'Sofa', room: 'Living room' },
  ],
  'old-date-and-odd-words.csv': [
    { bought: '1945-01-13', price: 12, story: 'Status: Broken' },
    { name: 'Colgate Total', bought: '2024-02-14', price: 3 },
  ],
  'quantity-zero-cancelled.csv': [{ price: 20, bought: '2024-09-02' }],
  'reimport-1.csv': priced(40, 90),
  'reimport-2.csv': priced(40, 90),
  'room-heading-rows.csv': [
    { name: 'Sofa', room: 'Living room', bought: '2019-01-01' },
    {
      name: 'Stool',
      room: 'Kitchen',
      bought: '2021-01-01',
      quantity: 4,
      replacementCostMinor: 20_000,
    },
  ],
  'rows-long-name.csv': [
    {
      name: 'Brightwell Cordless Hand Blender',
      price: 34.99,
      bought: '2024-08-30',
      story: expect.stringMatching(/Brightwell.*Slate Grey/),
    },
  ],
  'rows-quote-in-tsv.tsv': priced(20, 30, 25, 90),
  'rows-rounded-model.csv': [{ price: 60, story: 'Model Number: 4.00512E+12' }],
  'rows-warranty-lifetime.csv': [90, 20, 40].map(price => ({
    price,
    bought: '2024-03-14',
  })),
  'sortly-export.csv': [
    {
      name: 'Stool',
      quantity: 4,
      price: 200,
      estValueMinor: 20_000,
      room: 'Kitchen',
      barcode: '036000291452',
    },
  ],
};

test.each(Object.entries(CASES))('%s', async (name, expected) => {
  const { items, dateQuestion, amountQuestion } = await preview(name);
  expect([dateQuestion, amountQuestion]).toEqual([null, null]);
  expect(
    items.map(item => ({
      ...item,
      kind: kindOf(item)?.id,
      price: item.purchasePriceMinor / 100 || null,
      bought: item.purchaseDate ?? null,
    })),
  ).toMatchObject(
    expected.map(item => ({ price: null, bought: null, ...item })),
  );
});

test('it asks for the names, remarks on a rounded code, and keeps an ISBN that a scan finds', async () => {
  expect((await preview('guess-card-as-name.csv')).columns[1].perhaps).toBe(
    'name',
  );
  expect((await preview('rows-rounded-model.csv')).remarks).toMatchObject([
    { name: 'Router', message: noting('rounded') },
  ]);
  const { items } = await preview('guess-publication-year.tsv');
  expect(findByCode(items, '9780306406157')).toEqual([items[0]]);
});

test('a sheet with one more column fills in the same items', async () => {
  const owner = await server.signIn();
  await save(owner, (await preview('reimport-1.csv', owner)).items);
  const items = await save(
    owner,
    (await preview('reimport-2.csv', owner)).items,
  );
  expect(
    items.map(item => `${item.brand} ${item.purchasePriceMinor}`).sort(),
  ).toEqual(['Lumo 4000', 'Weft 9000']);
});

test('what is saved is what the preview showed', async () => {
  const names = (await readdir(FOLDER)).filter(name => !name.startsWith('.'));
  expect(names).toEqual(Object.keys(CASES));
  const shown = [];
  for (const name of names) shown.push(...(await preview(name)).items);
  const saved = await save(await server.signIn(), shown);
  expect(saved).toHaveLength(shown.length);
  for (const { action, category, room, clothing, ...fields } of shown) {
    expect(saved).toContainEqual(
      expect.objectContaining({
        ...fields,
        clothing: clothing ? expect.objectContaining(clothing) : null,
      }),
    );
  }
});

test.each([
  ['&quot;£&quot;#,##0.00', 'GBP'],
  ['#,##0.00\\ [$€-407]', 'EUR'],
  ['[$CHF]\\ 0.00', 'CHF'],
  ['[$-809]0.00', 'USD'],
])('a number in the format %s is in %s', async (format, currency) => {
  const text = (address, words) =>
    `<c r="${address}" t="inlineStr"><is><t>${words}</t></is></c>`;
  const workbook = zipSync({
    ...unzipSync(await bytesOf('enc-workbook.xlsx')),
    'xl/styles.xml': strToU8(
      `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData><row r="1">${text('A1', 'Name')}${text('B1', 'Price')}</row><row r="2">${text('A2', 'Mug')}<c r="B2" s="1"><v>4.126</v></c></row></sheetData></worksheet>`,
    ),
  });
  expect((await send(Buffer.from(workbook))).body.items).toMatchObject([
    { currency, purchasePriceMinor: 413 },
  ]);
});

test('a workbook past the limits is refused, and another format is named', async () => {
  const whole = await bytesOf('enc-workbook.xlsx');
  const farCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  const ods = {
    mimetype: strToU8('application/vnd.oasis.opendocument.spreadsheet'),
  };

  for (const [bytes, status, cause] of [
    [
      workbookOf(new Uint8Array(31 * 1024 * 1024)),
      413,
      'unpacks to more than 30 MB',
    ],
    [workbookOf(farCell), 413, '20,000 rows or 200 columns'],
    [whole.subarray(0, 2500), 415, 'damaged'],
    [Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 415, 'older Excel file'],
    [zipSync(ods, { level: 0 }), 415, 'OpenDocument'],
    [zipSync({ 'items.csv': strToU8('Name\nLamp') }), 415, 'Unpack it'],
    ['[{"name": "Lamp"}]', 415, 'JSON'],
  ]) {
    const answer = await send(Buffer.from(bytes));
    expect([answer.status, answer.body.error?.message]).toEqual([
      status,
      noting(cause),
    ]);
  }
  expect((await send('BMX bike\nHelmet')).body.items).toHaveLength(2);
});
