import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { homeOf, itemNamed, noonOn, TODAY } from '../../../test/belongings';
import { bought } from '../../../test/evidence';
import { memoryAccount } from '../../../test/memoryAccount';
import { freezeItem } from '../../records';
import type { Item, ItemList, ListEntry, ListType } from '../../schemas';

import {
  addItems,
  complete,
  contentsOf,
  lighterPictures,
  listCsv,
  listSummary,
  nextBoxLabel,
  picturesPrinted,
  reopen,
  reportHtml,
  totalsOf,
} from '.';

type Listed = [Item, Partial<ListEntry>?];

function listOf(
  type: ListType,
  listed: Listed[],
  more: Partial<ItemList> = {},
) {
  const entries = listed.map(([{ id }, entry]) => ({
    itemId: id,
    boxLabel: null,
    packed: false,
    frozen: null,
    ...entry,
  }));
  const list = {
    id: 'list',
    type,
    title: 'Spring',
    recipient: null,
    date: null,
    completedAt: null,
    entries,
    ...more,
  } as ItemList;
  return contentsOf(list, {
    ...homeOf([]),
    items: Object.fromEntries(listed.map(([item]) => [item.id, item])),
    marksOf: id =>
      id === 'Vase' ? [{ at: TODAY, valueMinor: 4800, source: 'ai' }] : [],
  });
}

const rowsOf = (csv: string) =>
  Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const options = {
  locale: 'en-US',
  owner: 'owner@example.com',
  pictures: new Map(),
};

const camera = itemNamed('Camera', {
  ...bought(1000, '2025-01-07'),
  categoryId: 'electronics',
  roomId: 'study',
});
const lamp = itemNamed('Lamp', {
  ...bought(40, TODAY),
  roomId: 'attic',
  photoKeys: ['lamp'],
});
const vase = itemNamed('Vase', { currency: 'JPY' });
const sold = itemNamed('Bicycle', { ...bought(500, TODAY), status: 'sold' });

describe('a moving list', () => {
  const move = listOf('moving', [
    [vase],
    [camera, { boxLabel: 'Box 10' }],
    [lamp, { boxLabel: 'Box 2', packed: true }],
    [sold, { boxLabel: 'Box 2' }],
  ]);

  test('is grouped by box in counting order, without what was sold', () => {
    expect(move.sections.map(({ title }) => title)).toEqual([
      'Box 2',
      'Box 10',
      'No box yet',
    ]);
    expect(move.gone.map(({ name }) => name)).toEqual(['Bicycle']);
  });

  test('is totalled by currency', () => {
    expect(totalsOf(move.lines, 'valueMinor', 'en-US')).toEqual([
      '$640.00',
      '¥4,800',
    ]);
  });

  test('exports name, room, box label and value', () => {
    expect(listCsv(move).split('\r\n')).toEqual([
      '\uFEFFName,Room,Box label,Value,Currency,Packed,Quantity',
      'Lamp,Attic,Box 2,40.00,USD,Yes,1',
      'Camera,Study,Box 10,600.00,USD,No,1',
      'Vase,,,4800,JPY,No,1',
      '',
    ]);
  });

  test('reads as a message', () => {
    expect(listSummary(move, 'en-US')).toContain(
      '3 items, worth $640.00 and ¥4,800\n\nBox 2\n✓ Lamp: $40.00\n\nBox 10',
    );
  });

  test('leaves what it already holds in its box', () => {
    expect(addItems(move.list, ['Lamp', 'Rug'], 'Box 3').changes).toMatchObject(
      [{ entries: { put: [{ itemId: 'Rug', boxLabel: 'Box 3' }] } }],
    );
  });

  test('counts its boxes on', () => {
    expect(nextBoxLabel(null, [])).toBe('Box 1');
    expect(nextBoxLabel('Kitchen 2', ['Kitchen 3'])).toBe('Kitchen 4');
    expect(nextBoxLabel('Fragile', ['Box 1'])).toBe('Box 2');
  });
});

describe('a donation', () => {
  test('drops what was sold meanwhile, and cannot be dated ahead', () => {
    const open = listOf('donation', [[lamp], [sold]], { date: '2027-06-01' });
    expect(complete(open, noonOn(TODAY), TODAY).changes).toMatchObject([
      { entries: { remove: ['Bicycle'] } },
      { fields: { completedAt: noonOn(TODAY), date: TODAY } },
    ]);
  });

  test('once complete, keeps its figures even for a deleted item', () => {
    const frozen = freezeItem(camera, { marks: [] }, 'donation', '2026-01-07');
    const done = listOf('donation', [[lamp, { itemId: 'deleted', frozen }]], {
      completedAt: noonOn('2026-01-07'),
      date: '2026-01-07',
      recipient: 'The school',
    });
    expect(rowsOf(listCsv(done))).toMatchObject([
      {
        Name: 'Camera',
        Value: '800.00',
        Recipient: 'The school',
        'Donation date': '2026-01-07',
      },
    ]);
  });
});

test('an insurance report goes by room, marks estimates, and keeps gaps for the owner', () => {
  const report = listOf('report', [[vase], [camera], [lamp]]);
  expect(rowsOf(listCsv(report))).toMatchObject([
    { Name: 'Lamp', Room: 'Attic' },
    {
      Name: 'Camera',
      'Value is an estimate': 'No',
      'Replacement cost': '1000.00',
      'Replacement is an estimate': 'Yes',
    },
    { Name: 'Vase', 'Value is an estimate': 'Yes' },
  ]);
  const page = reportHtml(report, options);
  expect(page).toContain('est.</i> ¥4,800');
  expect(report.lines[1].missing).toEqual(['photo', 'serial number']);
  expect(page + listCsv(report)).not.toMatch(/proof|serial number/);
});

const textOf = (page: string) =>
  page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

test('an insurance report names the policy, sums each room and files the papers', () => {
  const chairs = itemNamed('Chair', {
    ...bought(300, TODAY),
    quantity: 6,
    roomId: 'attic',
    papers: [
      { key: 'slip', name: 'Till slip', type: 'photo' },
      { key: 'order', name: 'Order 17', type: 'pdf' },
    ],
  });
  const policy = {
    holder: 'The owner',
    address: '1 High Street',
    insurer: null,
    number: 'HC-42',
  };
  const report = listOf('report', [[camera], [lamp], [chairs]], { policy });
  expect(Object.fromEntries(picturesPrinted(report))).toEqual({
    lamp: 'tile',
    slip: 'full',
  });

  const pictures = new Map([['slip', 'SLIP']]);
  const page = reportHtml(report, { ...options, pictures });
  expect(page).toContain('base64,SLIP');
  for (const text of [
    'Policyholder The owner Address 1 High Street Policy number HC-42',
    'Attic 2 7 $340.00 $340.00',
    'Total 3 8 $1,340.00 $940.00',
    '2 papers in the appendix 6 ',
    '1. Chair Till slip',
    '1 Chair Order 17 PDF',
  ])
    expect(textOf(page)).toContain(text);
  expect(rowsOf(listCsv(report))[0]).toMatchObject({
    Quantity: '6',
    Papers: 'Till slip; Order 17',
  });
});

test('a long report prints small photos, and the receipts of its 100 dearest items', () => {
  const books = Array.from({ length: 201 }, (_, price): Listed => [
    itemNamed(`Book ${price}`, {
      ...bought(price, TODAY),
      photoKeys: [`photo ${price}`],
      papers: [{ key: `slip ${price}`, name: 'Receipt', type: 'photo' }],
    }),
  ]);
  const sizes = picturesPrinted(listOf('report', books));
  expect(
    ['photo 0', 'slip 100', 'slip 101'].map(key => sizes.get(key)),
  ).toEqual(['thumb', undefined, 'full']);
});

test('a report that is too heavy loses its receipts and sharpness, then its photos', () => {
  const lighter = lighterPictures(
    new Map([
      ['lamp', 'tile'],
      ['slip', 'full'],
    ]),
  );
  expect(Object.fromEntries(lighter)).toEqual({ lamp: 'thumb' });
  expect(lighterPictures(lighter).size).toBe(0);
});

test.each(['moving', 'donation', 'report'] as const)(
  'hostile text stays text in a %s list',
  type => {
    const tag = '<img src=x onerror=alert(1)>';
    const marked = itemNamed(tag, {
      brand: tag,
      model: tag,
      serial: tag,
      papers: [{ key: 'key', name: tag, type: 'pdf' }],
    });
    const contents = listOf(
      type,
      [[marked, { boxLabel: tag }], [itemNamed('=1+1')]],
      {
        title: `</title>${tag}`,
        recipient: tag,
        policy: {
          holder: `'}</style>${tag}`,
          address: tag,
          insurer: tag,
          number: tag,
        },
      },
    );
    expect(rowsOf(listCsv(contents))).toMatchObject([
      { Name: tag },
      { Name: "'=1+1" },
    ]);

    const page = reportHtml(contents, { ...options, owner: tag });
    expect(page).not.toContain('<img');
    expect(page).toContain('&#60;img src=x onerror=alert(1)&#62;');
  },
);

test.each(['Undo', 'Reopen'])(
  'donating a lent item ends its loan, and %s brings it back',
  way => {
    const home = memoryAccount();
    const loan = { lentTo: 'Sam', lentUntil: '2027-02-01' };
    const itemId = home.add('items', { name: 'Drill', ...loan });
    home.add('lists', {
      type: 'donation',
      title: 'For Sam',
      entries: [{ itemId }],
    });
    const contents = () =>
      contentsOf(home.rows('lists')[0], {
        ...home.replica.tables,
        today: home.today,
        marksOf: () => [],
      });
    const { changes, undo } = complete(
      contents(),
      noonOn(home.today),
      home.today,
    );

    home.save(...changes);
    expect(home.item(itemId)).toMatchObject({
      status: 'donated',
      lentTo: null,
    });
    expect(home.rows('reminders')).toEqual([]);
    home.save(...(way === 'Undo' ? undo : reopen(contents())));
    expect(home.item(itemId)).toMatchObject({ status: 'lent', ...loan });
    expect(home.rows('reminders')).toHaveLength(1);
  },
);
