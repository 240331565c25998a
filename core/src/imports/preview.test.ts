import { describe, expect, test } from 'vitest';

import { preview } from '../../test/sheets';

describe('a sheet as people save it reads like a clean one', () => {
  test.each([
    [
      'clean',
      'Name,Room,Price,Purchase date',
      'Sofa,Office,1234.50,2025-03-25',
      'Lamp,,24.90,2024-01-02',
    ],
    [
      'fences',
      '```csv',
      'Name,Room,Price,Date',
      'Sofa,Office.,1234.50,2025-03-25',
      'Lamp,,24.90,2024-01-02',
      '```',
    ],
    [
      'semicolons',
      'NAME;ROOM;PRICE;DATE',
      'Sofa;OFFICE;1.234,50;25.03.2025',
      'Lamp;;24,90;02.01.24',
    ],
    [
      'tabs',
      'item\tlocation\tcost\tbought',
      'Sofa\toffice\t$1,234.50\t3/25/25',
      'Lamp\t-\t24.9 USD\t1/2/2024',
    ],
    [
      'a title',
      'Our things,,',
      '',
      'Item , Room,Paid,PurchaseDate,,',
      ',,',
      'Sofa,Office,1 234.50,"March 25th, 2025"',
      '',
      'Lamp,n/a,24.90,2-Jan-24\r',
    ],
    [
      'unknown headings',
      'Stuff,Room,Outlay,When',
      'Sofa,Office,$1234.50,2025/3/25',
      'Lamp,,$24.90,2024-01-02T23:00:00Z',
    ],
    [
      'spreadsheet days',
      'sep=;',
      'Name;Room;Price;Date',
      'Sofa;Office;1234,5;45741',
      'Name;Room;Price;Date',
      'Lamp;;24,9;20240102',
    ],
  ])('%s', (_name, ...lines) => {
    const added = { action: 'add', currency: 'USD' };
    const { items, problems, dateQuestion } = preview(lines);
    expect([problems, dateQuestion]).toEqual([[], null]);
    expect(items).toEqual([
      {
        ...added,
        name: 'Sofa',
        room: 'Office',
        purchasePriceMinor: 123450,
        purchaseDate: '2025-03-25',
      },
      {
        ...added,
        name: 'Lamp',
        purchasePriceMinor: 2490,
        purchaseDate: '2024-01-02',
      },
    ]);
  });
});

test.each([
  ['Price', '€ 1.500', 'EUR', 150_000],
  ['Price', '1,500', 'USD', 150_000],
  ['Price', '￥４８００', 'JPY', 4800],
  ['Price', '¥4800', 'JPY', 4800],
  ['Price', '1.005 KWD', 'KWD', 1005],
  ['Price (£)', '12', 'GBP', 1200],
  ['Price CHF', '12.-', 'CHF', 1200],
  ['Price', '$.50', 'USD', 50],
  ['Price', 'Free', 'USD', 0],
  ['Price', '~500', 'USD', 50_000],
  ['Price', '$30 CAD', 'CAD', 3000],
  ['Price', '1.2E+03', 'USD', 120_000],
  ['Price', '2,499E+01', 'USD', 2499],
])('%s: %s', (heading, cell, currency, purchasePriceMinor) => {
  expect(preview([`Name;${heading}`, `Lamp;${cell}`]).items).toMatchObject([
    { currency, purchasePriceMinor },
  ]);
});

test.each(['Item #', 'Item'])(
  'a template that numbers its rows under "%s"',
  heading => {
    const { items, problems } = preview([
      `${heading},Item/description,Serial #,Price,Value`,
      '1,Total Gym,="0042",$900,$ -',
      ',Garage total,,$900,',
      ',Total value,,$900,',
    ]);
    expect(items).toMatchObject([{ name: 'Total Gym', serial: '0042' }]);
    expect(problems.map(({ row }) => row)).toEqual([3, 4]);
  },
);

test('a sheet of jewellery is no closet', () => {
  const { items } = preview(['Item,Category', 'Gold ring,Jewellery']);
  expect(items).toMatchObject([{ category: 'Jewellery' }]);
});

test('it asks when a date reads both ways', () => {
  const sheet = ['Name,Bought', 'Lamp,03/04/2025'];
  expect(preview(sheet)).toMatchObject({
    items: [],
    dateQuestion: {
      text: '03/04/2025',
      readings: { 'day-first': '2025-04-03', 'month-first': '2025-03-04' },
    },
  });
  expect(preview(sheet, { dateOrder: 'month-first' }).items).toMatchObject([
    { purchaseDate: '2025-03-04' },
  ]);
});

test('each bad row is named with its reason, and the rest go on', () => {
  const { items, problems } = preview([
    'Name,Qty,Price,Purchase date,Barcode',
    'Chair,4,50',
    ',1,5',
    'Rug,1,-5',
    '',
    'Vase,1,10-20',
    'Desk,1,5,2025-02-30',
    'Book,1,5,,9.78E+12',
    'Pots, pans,1,5,,x',
    'Total,,220',
    '"Mirror,1,5',
  ]);
  expect(items).toMatchObject([
    { name: 'Chair × 4', purchasePriceMinor: 20_000 },
  ]);
  expect(problems.map(({ row, message }) => `${row}: ${message}`)).toEqual([
    '3: It has no name',
    '4: Purchase price “-5” is not an amount',
    '6: Purchase price “10-20” is not an amount in USD',
    '7: Purchase date “2025-02-30” is not a date',
    '8: Barcode “9.78E+12” was rounded by a spreadsheet. Format its column as text',
    '9: It has more cells than there are headings',
    '10: It is a total, not an item',
    '11: A quotation mark is not closed, which hides rows below it',
  ]);
});

test('columns that are left out are named, and any can be corrected', () => {
  const sheet = ['Item,Cost,Shop,Price', 'Lamp,cheap,Acme,12'];
  const fieldsOf = choices =>
    preview(sheet, choices).columns.map(({ field }) => field);
  expect(fieldsOf({})).toEqual(['name', null, null, 'purchasePriceMinor']);
  expect(fieldsOf({ columns: { 2: 'brand', 3: null } })).toEqual([
    'name',
    null,
    'brand',
    null,
  ]);
});

test("a closet's sheet gives garments, and a home's only where it says so", () => {
  const closet = preview([
    'Item,Category,Sub-Category,Color,Pattern',
    'Faded jeans,Bottom,Pants,Blue,Plain',
    'Boat neck,Top,Sweater,"White, Gold",Stripe',
    'Small hoops,Accessory,Jewelry,Gold,',
  ]);
  expect(
    closet.items.map(({ category, clothing }) => category ?? clothing),
  ).toEqual([
    { type: 'jeans', colour: 'blue', pattern: 'solid' },
    { type: 'sweater', colour: 'white', pattern: 'striped' },
    { type: 'jewellery', colour: 'gold' },
  ]);

  const mixed = preview([
    'Name,Category',
    'Wine glasses,',
    'Drill,tool',
    'Pan,',
    'Red coat,Clothes',
  ]);
  expect(
    mixed.items.map(({ category, clothing }) => category ?? clothing),
  ).toEqual([undefined, 'Tools', undefined, { type: 'coat', colour: 'red' }]);
});

test('a garment is read from its name, within what it is listed under', () => {
  const { items } = preview([
    'Name,Category',
    'Blazer Mid 77,Shoes',
    'Running tight,Bottom',
    'Fleece sweatpant,Bottom',
    'Sports bra,Top',
    'Cardigan,Top',
    'Down vest,Outerwear',
    'Pool slide,Shoes',
    'Hydration vest,Accessory',
    'Plain tee,Top',
  ]);
  expect(items.map(item => item.clothing.type)).toEqual([
    'shoes',
    'leggings',
    'trousers',
    'bra',
    'cardigan',
    'waistcoat',
    'sandals',
    'bag',
    't-shirt',
  ]);
});

test('a wardrobe is furniture, and a lone garment is one in any sheet', () => {
  const { items } = preview([
    'Name,Category',
    'Oak two-door,Wardrobe',
    'Toaster,',
    'Charcoal wool trousers,',
  ]);
  expect(items.map(item => item.clothing)).toEqual([
    undefined,
    undefined,
    { type: 'trousers', colour: 'grey' },
  ]);
});

test("Homebox's export keeps its meaning", () => {
  const { items } = preview([
    'HB.location,HB.labels,HB.archived,HB.name,HB.quantity,HB.description,HB.notes,HB.purchase_price,HB.purchase_time,HB.manufacturer,HB.sold_price,HB.sold_time',
    'Garage / Shelf,Tools; Loud,false,Drill,1,Cordless,Two batteries,89.5,2024-05-06,Makita,0,0001-01-01',
    'Attic,,true,Fan,0,,,0,,,0,',
    ',,false,Bike,1,,,300,,,120,2025-06-01',
  ]);
  const added = { action: 'add', currency: 'USD' };
  expect(items).toEqual([
    {
      ...added,
      name: 'Drill',
      room: 'Garage / Shelf',
      category: 'Tools',
      brand: 'Makita',
      story: 'Cordless\n\nTwo batteries',
      purchasePriceMinor: 8950,
      purchaseDate: '2024-05-06',
    },
    { ...added, name: 'Fan', room: 'Attic', status: 'archived' },
    {
      ...added,
      name: 'Bike',
      status: 'sold',
      purchasePriceMinor: 30_000,
      soldPriceMinor: 12_000,
      disposedOn: '2025-06-01',
    },
  ]);
});

test('a sheet past a limit is refused', () => {
  expect(() => preview(`Name\n${'Lamp\n'.repeat(20_001)}`)).toThrow(
    '20,000 rows',
  );
  expect(() => preview(`Name${',x'.repeat(200)}\nLamp`)).toThrow('200 columns');
  expect(() => preview('Name,Price')).toThrow('no rows');
});
