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
    expect(items.filter(item => item.story)).toEqual([]);
    expect(items).toMatchObject([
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
  ['Price', '33.3333333', 'USD', 3333],
  ['Price (€) each', '12', 'EUR', 1200],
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
    const { items, layoutRows } = preview([
      `${heading},Item/description,Serial #,Price,Value`,
      '1,Total Gym,="0042",$900,$ -',
      ',Garage total,,$900,',
      ',Total value,,$900,',
    ]);
    expect(items).toMatchObject([{ name: 'Total Gym', serial: '0042' }]);
    expect(layoutRows.map(({ row }) => row)).toEqual([3, 4]);
  },
);

test('a sheet of jewellery is no closet', () => {
  const { items } = preview(['Item,Category', 'Gold ring,Jewellery']);
  expect(items).toMatchObject([{ category: 'Jewellery', lifeYears: 0 }]);
});

test('it asks when a date reads both ways', () => {
  const sheet = ['Name,Bought', 'Lamp,03/04/2025'];
  expect(preview(sheet)).toMatchObject({
    items: [{ story: 'Bought: 03/04/2025' }],
    dateQuestion: {
      text: '03/04/2025',
      readings: { 'day-first': '2025-04-03', 'month-first': '2025-03-04' },
    },
  });
  expect(preview(sheet, { dateOrder: 'month-first' }).items).toMatchObject([
    { purchaseDate: '2025-03-04' },
  ]);
});

test('an odd cell costs only itself, and is kept in the notes', () => {
  const { items, problems, remarks, layoutRows } = preview([
    'Name,Qty,Price,Purchase date,Barcode',
    ',1,5',
    'Rug,1,-5',
    '',
    'Vase,1,10-20',
    'Desk,1,5,2025-02-30',
    'Book,1,5,,9.78E+12',
    'Pots, pans,1,5,,x',
    'Rope,2.5,4',
    'Total,,220',
    '"Mirror,1,5',
  ]);
  expect(
    items.map(item => [item.name, item.purchasePriceMinor, item.story]),
  ).toEqual([
    ['Rug', undefined, 'Price: -5'],
    ['Vase', undefined, 'Price: 10-20'],
    ['Desk', 500, 'Purchase date: 2025-02-30'],
    ['Book', 500, 'Barcode: 9.78E+12'],
    ['Pots', undefined, 'Rest of the row: pans, 1, 5, x'],
    ['Rope', 1000, 'Qty: 2.5'],
    ['"Mirror', 500, undefined],
  ]);
  expect(
    [problems, remarks, layoutRows].map(list => list.map(({ row }) => row)),
  ).toEqual([[2], [3, 5, 6, 7, 8, 9], [10]]);
});

test.each([
  ['Name\tNotes\nPoster\t"Harbour\nTV\t27"', ['"Harbour', '27"']],
  [
    'Name\tNotes\nPoster\t"Two\nlines"\nTV\t"A" or "B"',
    ['Two\nlines', '"A" or "B"'],
  ],
  [
    'Name, Notes\nPoster, "Red, big"\nTV,"27" wide, black"',
    ['Red, big', '27" wide, black'],
  ],
])('no quotation mark hides a row: %j', (text, stories) => {
  expect(preview(text).items.map(({ story }) => story)).toEqual(stories);
});

test.each([
  ['Unit price', '50', [20_000, undefined], false],
  ['Total cost', '200', [20_000, undefined], false],
  ['Price,Total', '50,200', [20_000, undefined], false],
  ['Price,Value', '50,200', [20_000, 20_000], false],
  ['Cost (each),Total value', '50,120', [20_000, 12_000], false],
  ['Value each,Total', '30,120', [undefined, 12_000], false],
  ['Price', '50\nTotal,,200', [20_000, undefined], false],
  ['Price', '200', [20_000, undefined], true],
])('four chairs with %s of %j', (headings, cells, amounts, asks) => {
  const { items, amountQuestion } = preview(
    [`Name,Qty,${headings}`, `Chair,4,${cells}`],
    { amountsFor: 'all' },
  );
  expect([items[0].purchasePriceMinor, items[0].estValueMinor]).toEqual(
    amounts,
  );
  expect(amountQuestion !== null).toBe(asks);
});

test('rooms are no names, and a first item is no heading', () => {
  expect(preview(['Room,Price', 'Kitchen,5']).items).toEqual([]);
  expect(preview(['Sofa', 'Books', 'TV']).items).toHaveLength(3);
  expect(preview(['Name', 'CUP', 'MOP']).items).toHaveLength(2);
});

test('an amount in another currency than its heading is remarked on', () => {
  expect(preview(['Name,Price (€)', 'Lamp,$5'])).toMatchObject({
    items: [{ currency: 'USD' }],
    remarks: [{ message: expect.stringContaining('its heading says EUR') }],
  });
});

test('it asks about figures and dates whose headings do not say what they are', () => {
  const { items, columns } = preview([
    'Name,Outlay,Got',
    'Lamp,24.90,2024-01-02',
  ]);
  expect(items).toMatchObject([{ story: 'Outlay: 24.90\nGot: 2024-01-02' }]);
  expect(columns.map(({ perhaps }) => perhaps)).toEqual([
    undefined,
    'purchasePriceMinor',
    'purchaseDate',
  ]);
});

test('columns with no field are kept as notes, and any can be corrected', () => {
  const sheet = ['Item,Cost,Shop,Price', 'Lamp,cheap,Acme,12'];
  const fieldsOf = choices =>
    preview(sheet, choices).columns.map(({ field }) => field);
  expect(fieldsOf({})).toEqual(['name', 'note', 'note', 'purchasePriceMinor']);
  expect(fieldsOf({ columns: { 2: 'brand', 3: null } })).toEqual([
    'name',
    'note',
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
    closet.items.map(({ category, clothing }) => clothing ?? category),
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
    mixed.items.map(({ category, clothing }) => clothing ?? category),
  ).toEqual([
    'Household',
    'Tools',
    'Household',
    { type: 'coat', colour: 'red' },
  ]);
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
    { type: 'trousers', colour: 'grey', fabric: 'wool' },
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
  expect(items[1]).not.toHaveProperty('purchasePriceMinor');
  expect(items).toMatchObject([
    {
      ...added,
      name: 'Drill',
      room: 'Garage',
      place: 'Shelf',
      category: 'Tools',
      brand: 'Makita',
      story: 'Cordless\n\nTwo batteries\n\nLabels: Tools; Loud',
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
