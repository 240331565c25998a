import { expect, test } from 'vitest';

import { preview, previewFile } from '../../test/sheets';

// Invented rows, under the headings that other programs and printed forms use.

const workbook = (sheets, choices?) =>
  previewFile(
    Object.entries(sheets).map(([name, lines]) => ({
      name,
      rows: lines.map(line => line.split('|')),
    })),
    choices,
  );
const rowsOf = list => list.map(({ row }) => row);
const whereabouts = ({ items }) =>
  items.map(({ name, room }) => `${name}: ${room}`);

test('Goodreads: books whatever their titles, and none that are only to be read', () => {
  const { items, problems, columns } = preview([
    'Book Id,Title,Author,ISBN,ISBN13,My Rating,Average Rating,Binding,Year Published,Date Read,Date Added,Exclusive Shelf,Private Notes,Read Count,Owned Copies',
    '1,The Red Coat,First author,"=""""","=""9780306406157""",4,4.31,Hardcover,2008,2019/05/21,2019/05/01,read,Signed,2,0',
    '2,Kitchen,Second author,,,0,3.90,Paperback,1988,,2020/01/01,to-read,,0,1',
    '3,Winter Bees,Third author,,,0,3.50,Paperback,2004,,2020/01/01,to-read,,0,0',
  ]);
  expect(items).toMatchObject([
    {
      name: 'The Red Coat',
      category: 'Books',
      barcode: '9780306406157',
      story: expect.stringMatching(/^Signed\n.*Author: First author/s),
    },
    { name: 'Kitchen', category: 'Books' },
  ]);
  expect(
    items.filter(
      item => item.clothing ?? item.purchaseDate ?? item.purchasePriceMinor,
    ),
  ).toEqual([]);
  expect(rowsOf(problems)).toEqual([4]);
  expect(columns.filter(column => column.perhaps)).toEqual([]);
});

test('LibraryThing: a returned loan is owned, and a wish is not', () => {
  const { items, problems } = preview([
    'Title\tPrimary Author\tDate\tTags\tCollections\tCopies\tList Price\tPurchase Price\tLending Status',
    'The Salt Road\tFirst author\t1961\tsea, travel\tYour library\t1\t$30.00\t$12.00\tReturned',
    'Winter Bees\tSecond author\t2004\t\tWishlist\t1\t$9.00\t\t',
  ]);
  expect(items).toMatchObject([
    { category: 'Books', purchasePriceMinor: 1200 },
  ]);
  expect(items[0]).not.toHaveProperty('purchaseDate');
  expect(rowsOf(problems)).toEqual([3]);
});

test('Discogs: the format gives the kind', () => {
  const { items } = preview([
    'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,Collection Media Condition,Collection Sleeve Condition,Collection Notes',
    'TL 1,The Tin Larks,Blue Jeans,Harbour,"2xLP, Album",5,1997,12,Uncategorized,2024-01-01 10:00:00,Near Mint (NM or M-),Good (G),Gatefold',
    'TL 2,The Tin Larks,21,Harbour,"CD, Album",,1999,13,Uncategorized,2024-01-01 10:00:00,,,',
  ]);
  expect(items).toMatchObject([
    {
      kindId: 'vinyl-record',
      category: 'Collectibles',
      condition: 'new',
      story: expect.stringContaining('Near Mint (NM or M-)'),
    },
    { name: '21', kindId: 'cd' },
  ]);
});

test('Amazon: unit prices, no departments, and nothing that went back', () => {
  const { items, problems, amountQuestion } = preview([
    'Order Date,Title,Category,ASIN/ISBN,Release Date,Condition,List Price Per Unit,Purchase Price Per Unit,Quantity,Order Status,Item Subtotal,Item Subtotal Tax,Item Total,Item Serial Number,Currency',
    '03/14/24,Bath towel,HOME_BED_AND_BATH,B01,,new,$20.00,$12.50,4,Shipped,$50.00,$4.00,$54.00,Not Available,USD',
    '05/01/24,Desk lamp,LAMP,B02,,new,$0.00,$30.00,1,Returned,$30.00,$2.10,$32.10,Not Available,USD',
  ]);
  expect(items).toMatchObject([
    {
      category: 'Household',
      quantity: 4,
      purchasePriceMinor: 5000,
      purchaseDate: '2024-03-14',
      story: expect.stringContaining('Item Total: $54.00'),
    },
  ]);
  expect([rowsOf(problems), amountQuestion, items[0].serial]).toEqual([
    [3],
    null,
    undefined,
  ]);
});

test('Sortly: folders are a room and a place in it', () => {
  const { items } = preview([
    'Entry Name,Entry Type,Quantity,Price,Primary Folder,Subfolder-level1,Subfolder-level2,Subfolder-level3',
    'Saw,Item,1,0.00,Our house,Garage,Rack,Top shelf',
  ]);
  expect(items).toMatchObject([{ room: 'Garage', place: 'Rack / Top shelf' }]);
  expect(items[0]).not.toHaveProperty('purchasePriceMinor');
});

const FORM =
  'Item #|Brand or Manufacturer|Model#|Item Description|Original Vendor|Quantity Lost|Cost to Replace Pre-Tax (each)|Total Cost';

test("an insurer's workbook with a sheet for each room", () => {
  const sheets = {
    Instructions: ['Go from room to room, and list everything that you see.'],
    Summary: ['Room|Total', 'Kitchen|200'],
    Kitchen: [
      'Home inventory',
      'Name:|The owner||Policy number:|12',
      '',
      FORM,
      '1|Acme|S2|Stool|Market|4|50|200',
      '2|||||||0',
      '3|||Toaster||||0',
      '||||||Subtotal|200',
      '* Keep a copy elsewhere',
    ],
    Sheet4: ['Room:|Snug', FORM, '1|||Sofa||1|900|900', '|||Snug total||||900'],
  };
  const read = workbook(sheets);
  expect(read).toMatchObject({
    items: [
      {
        name: 'Stool',
        room: 'Kitchen',
        brand: 'Acme',
        model: 'S2',
        quantity: 4,
        replacementCostMinor: 20_000,
      },
      { name: 'Sofa', room: 'Snug', replacementCostMinor: 90_000 },
    ],
    problems: [{ sheet: 'Kitchen', row: 7, name: 'Toaster' }],
    sheets: [false, false, true, true].map(chosen => ({ chosen })),
  });
  expect(read.items.filter(item => item.purchasePriceMinor)).toEqual([]);
  expect(read.layoutRows).toHaveLength(7);
  expect(whereabouts(workbook(sheets, { sheets: ['Sheet4'] }))).toEqual([
    'Sofa: Snug',
  ]);
});

test.each([
  [
    'headings again',
    'Kitchen',
    'Item,Price',
    'Pan,5',
    'Mug,2',
    'Total,7',
    'Guest room',
    'Item,Price',
    'Bed,9',
    'TV,',
  ],
  [
    'rooms as headings',
    'Kitchen,Qty,Price',
    'Pan,1,5',
    'Mug,1,2',
    'Guest room,Qty,Price',
    'Bed,1,9',
    'TV,1,',
  ],
  [
    'merged cells',
    'Room,Item,Price',
    'Kitchen,Pan,5',
    ',Mug,2',
    'Guest room,Bed,9',
    ',TV,',
  ],
  [
    'a column of their own',
    'Room,Item,Price',
    'Kitchen,,',
    ',Pan,5',
    ',Mug,2',
    'Guest room,,',
    ',Bed,9',
    ',TV,',
  ],
  [
    'totals beside them',
    'Item,Price',
    'KITCHEN,7',
    'Pan,5',
    'Mug,2',
    'GUEST ROOM,9',
    'Bed,9',
    'TV,',
  ],
  ['a plain list', 'Kitchen:', 'Pan', 'Mug', '', 'Guest room:', 'Bed', 'TV'],
])('sections are rooms, with %s', (_how, ...lines) => {
  expect(whereabouts(preview(lines))).toEqual([
    'Pan: Kitchen',
    'Mug: Kitchen',
    'Bed: Guest room',
    'TV: Guest room',
  ]);
});

test('a section may be a category, and a heading may take two rows', () => {
  const { items } = preview([
    ',Purchase,Replacement',
    'Item,Price,Cost',
    'ELECTRONICS,,',
    'Gizmo,5,8',
    'Widget,1,2',
  ]);
  expect(items[0]).toMatchObject({
    category: 'Electronics',
    purchasePriceMinor: 500,
    replacementCostMinor: 800,
  });
});

test("a closet's sheet keeps what the labels cannot hold", () => {
  const { items } = preview([
    'Item,Category,Colour,Material,Size,Cost per wear',
    'Cardigan,Workwear,"Red, Gold",Wool,M,$1.20',
  ]);
  expect(items).toMatchObject([
    {
      category: 'Clothing',
      clothing: { type: 'cardigan', colour: 'red', fabric: 'wool' },
    },
  ]);
  expect(items[0].story).toBe(
    'Size: M\nCost per wear: $1.20\nCategory: Workwear\nColour: Red, Gold',
  );
});

test('a closet with tags, and one with no headings', () => {
  expect(preview(['tags,name', 'active|shoes,GT 14']).items).toMatchObject([
    { category: 'Clothing', clothing: { type: 'shoes' } },
  ]);
  expect(
    preview(['top, sweater, fall, green', 'top, hoodie, winter, red']).items,
  ).toMatchObject([
    { name: 'sweater', clothing: { colour: 'green', season: 'autumn' } },
    { name: 'hoodie', clothing: { colour: 'red', season: 'winter' } },
  ]);
});
