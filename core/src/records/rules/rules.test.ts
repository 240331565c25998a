import { expect, test } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import {
  create,
  forgetUse,
  marksOf,
  needsMonthlyPoints,
  newId,
  outfitsLostWith,
  recordUse,
  remove,
  update,
} from '..';

test('an item takes its life from its category, and a garment joins the wardrobe', () => {
  const home = memoryAccount('GBP');
  const clothing = home.named('categories', 'Clothing');
  const tee = home.add('items', { name: 'Tee', clothing: { type: 't-shirt' } });
  const sock = home.add('items', { name: 'Sock', categoryId: clothing.id });

  expect(home.item(tee)).toMatchObject({
    categoryId: clothing.id,
    currency: 'GBP',
    clothing: { type: 't-shirt', inLaundry: false },
  });
  expect(home.item(sock)).toMatchObject({
    lifeYears: clothing.defaultLifeYears,
    clothing: { type: 'socks' },
  });
});

test.each([
  ['2027-02-16', ['2027-01-17']],
  ['2027-01-17', [TODAY]],
  [TODAY, [TODAY]],
  ['2027-01-06', []],
  [null, []],
])(
  'a warranty that ends on %s replaces the reminder with %j',
  (warrantyEnd, due) => {
    const home = memoryAccount();
    const id = home.add('items', { name: 'Drill', warrantyEnd: '2030-01-01' });
    home.save(
      update('reminders', home.rows('reminders')[0].id, { state: 'done' }),
    );
    home.save(update('items', id, { name: 'Old drill' }));
    expect(home.rows('reminders')).toMatchObject([{ state: 'done' }]);

    home.save(update('items', id, { warrantyEnd }));
    expect(home.rows('reminders')).toMatchObject(
      due.map(dueDate => ({
        dueDate,
        state: 'open',
        kind: 'warranty',
        itemId: id,
      })),
    );
  },
);

test('archiving remembers the status, and coming back clears the disposal', () => {
  const home = memoryAccount();
  const id = home.add('items', { name: 'Bike', status: 'lent' });
  home.save(
    update('items', id, { status: 'archived' }),
    update('items', id, { name: 'Old' }),
  );
  expect(home.item(id)).toMatchObject({
    statusBeforeArchive: 'lent',
    disposedOn: TODAY,
  });

  home.save(
    update('items', id, {
      status: 'sold',
      soldPriceMinor: 5,
      disposedOn: '2026-12-01',
    }),
  );
  expect(home.item(id)).toMatchObject({
    statusBeforeArchive: null,
    disposedOn: '2026-12-01',
  });
  home.save(update('items', id, { status: 'active' }));
  expect(home.item(id)).toMatchObject({
    disposedOn: null,
    soldPriceMinor: null,
  });
});

test('a change of currency keeps every number shown and writes no point', () => {
  const home = memoryAccount();
  const itemId = home.add('items', {
    name: 'Fan',
    purchasePriceMinor: 4800,
    estValueMinor: 3000,
  });
  home.add('maintenanceEntries', { itemId, amountMinor: 500 });
  home.save({ op: 'recordMonth' });
  home.save(update('items', itemId, { currency: 'JPY', resaleValueMinor: 20 }));

  expect(home.item(itemId)).toMatchObject({
    purchasePriceMinor: 48,
    estValueMinor: 30,
    resaleValueMinor: 20,
  });
  expect(marksOf(home.replica.history[itemId])).toMatchObject([
    { source: 'depreciation', valueMinor: 30 },
    { source: 'manual', valueMinor: 30 },
  ]);
  expect(home.rows('maintenanceEntries')).toMatchObject([{ amountMinor: 5 }]);

  home.save(update('items', itemId, { purchasePriceMinor: 300_000_000_000 }));
  expect(() => home.save(update('items', itemId, { currency: 'KWD' }))).toThrow(
    'too large',
  );
});

test('each value edit writes one point, in order, naming where it came from', () => {
  const home = memoryAccount();
  const itemId = home.add('items', {
    name: 'Ring',
    estValueMinor: 1,
    estConfidence: 'low',
  });
  home.save(update('items', itemId, { estValueMinor: 2 }));
  expect(home.item(itemId).estConfidence).toBeNull();
  home.save(
    update('items', itemId, { estValueMinor: 3 }),
    create('valuePoints', { itemId, valueMinor: 3 }),
  );

  expect(home.replica.history[itemId].estimates).toMatchObject([
    { valueMinor: 1, source: 'ai' },
    { valueMinor: 2, source: 'manual' },
    { valueMinor: 3, source: 'manual' },
  ]);
});

test('a month gives each owned item that has a value one point at its book value', () => {
  const home = memoryAccount();
  const bought = { purchasePriceMinor: 100_000, purchaseDate: '2025-01-07' };
  home.add('items', { name: 'Unvalued' });
  home.add('items', { name: 'Sold', status: 'sold', ...bought });
  expect(needsMonthlyPoints(home.replica, TODAY)).toBe(false);

  home.add('items', { name: 'Laptop', lifeYears: 5, ...bought });
  expect(needsMonthlyPoints(home.replica, TODAY)).toBe(true);
  home.save({ op: 'recordMonth' });
  home.save({ op: 'recordMonth' });
  home.today = '2026-01-07';
  home.save({ op: 'recordMonth' });

  expect(Object.values(home.replica.history)).toMatchObject([
    { monthly: '2026-01-07=80000,2027-01-07=60000' },
  ]);
  expect(needsMonthlyPoints(home.replica, '2027-01-31')).toBe(false);
  expect(needsMonthlyPoints(home.replica, '2027-02-01')).toBe(true);
});

test('another book value writes the month’s point, without hiding that the rest are due', () => {
  const home = memoryAccount();
  const bought = { purchasePriceMinor: 100_000, purchaseDate: '2025-02-01' };
  const id = home.add('items', { name: 'Laptop', ...bought });
  home.add('items', { name: 'Camera', ...bought });
  home.today = '2027-02-01';
  home.save(update('items', id, { name: 'Old laptop', currency: 'JPY' }));
  expect(home.replica.history).toEqual({});

  home.save(update('items', id, { purchasePriceMinor: 2000 }));
  home.save(update('items', id, { lifeYears: 4 }));
  expect(home.replica.history[id].monthly).toBe('2027-02-01=1000');
  expect(needsMonthlyPoints(home.replica, home.today)).toBe(true);
  home.save({ op: 'recordMonth' });
  expect(needsMonthlyPoints(home.replica, home.today)).toBe(false);
});

test('an edit cannot freeze a list’s entry, or list an item twice', () => {
  const home = memoryAccount();
  const itemId = home.add('items', { name: 'Tent' });
  const list = { type: 'report', title: 'Cover' };
  home.add('lists', {
    ...list,
    entries: [{ itemId }],
    completedAt: '2027-01-07T10:00:00Z',
  });
  const [frozen] = home.rows('lists')[0].entries;

  const id = home.add('lists', { ...list, entries: [frozen, frozen] });
  const open = [{ ...frozen, frozen: null }];
  expect(home.rows('lists')[1].entries).toEqual(open);
  home.save(update('lists', id, {}, { entries: { put: [frozen] } }));
  expect(home.rows('lists')[1].entries).toEqual(open);
});

test('use counts once a day, and undo brings back the use before', () => {
  const home = memoryAccount();
  const id = home.add('items', { name: 'Kettle' });
  home.save(recordUse(id, TODAY, '2027-01-06T23:30:00Z'));
  home.save(recordUse(id, '2026-12-01', '2026-12-01T08:00:00Z'));
  home.save(recordUse(id, TODAY, '2027-01-07T09:00:00Z'));
  expect(home.replica.history[id].uses).toEqual(['2026-12-01', TODAY]);

  home.save(forgetUse(id, TODAY));
  expect(home.item(id)).toMatchObject({
    useCount: 1,
    lastUsedAt: '2026-12-01T08:00:00.000Z',
  });
});

test('completing a donation donates its items and freezes them for good', () => {
  const home = memoryAccount();
  const roomId = home.named('rooms', 'Garage').id;
  const itemId = home.add('items', {
    name: 'Tent',
    roomId,
    purchasePriceMinor: 900,
  });
  const list = home.add('lists', {
    type: 'donation',
    title: 'Shelter',
    date: '2027-01-05',
    entries: [{ itemId }],
  });
  home.save(update('lists', list, { completedAt: '2027-01-07T10:00:00Z' }));
  expect(home.item(itemId)).toMatchObject({
    status: 'donated',
    disposedOn: '2027-01-05',
  });

  home.save(remove('items', itemId));
  expect(home.rows('lists')[0].entries).toMatchObject([
    {
      frozen: {
        name: 'Tent',
        room: 'Garage',
        category: 'Sports',
        valueMinor: 900,
      },
    },
  ]);
  home.save(update('lists', list, { completedAt: null }));
  expect(home.rows('lists')[0].entries).toEqual([]);
});

test('completing a donation does not undo a sale', () => {
  const home = memoryAccount();
  const itemId = home.add('items', { name: 'Tent', status: 'sold' });
  const completedAt = '2027-01-07T10:00:00Z';
  home.add('lists', {
    type: 'donation',
    title: 'Shelter',
    entries: [{ itemId }],
    completedAt,
  });
  expect(home.item(itemId).status).toBe('sold');
});

test('a deleted room leaves its items, and a deleted category moves them', () => {
  const home = memoryAccount();
  const [tools, sports, other] = ['Tools', 'Sports', 'Other'].map(
    name => home.named('categories', name).id,
  );
  const roomId = home.named('rooms', 'Garage').id;
  const id = home.add('items', { name: 'Pump', roomId, categoryId: tools });

  home.save(
    remove('rooms', roomId),
    remove('categories', tools, { moveTo: sports }),
  );
  expect(home.item(id)).toMatchObject({ roomId: null, categoryId: sports });
  home.save(remove('categories', sports));
  expect(home.item(id).categoryId).toBe(other);
  expect(() => home.save(remove('categories', other))).toThrow(
    'cannot be deleted',
  );
});

test('an outfit outlives a change of status, but not all but one of its pieces', () => {
  const home = memoryAccount();
  const itemIds = ['Top', 'Skirt', 'Hat'].map(name =>
    home.add('items', { name }),
  );
  const layout = itemIds.map(itemId => ({
    itemId,
    x: 0,
    y: 0,
    size: 1,
    turn: 0,
  }));
  const tryOnKey = newId();
  const id = home.add('outfits', { name: 'Look', itemIds, layout, tryOnKey });
  expect(() =>
    home.add('outfits', { name: 'One', itemIds: [itemIds[0]] }),
  ).toThrow('Choose 2 to 6');

  home.save(update('items', itemIds[0], { status: 'sold' }));
  expect(home.rows('outfits')).toMatchObject([{ itemIds, tryOnKey }]);
  expect(outfitsLostWith([itemIds[1]], home.rows('outfits'))).toEqual([]);

  home.save(update('outfits', id, { itemIds: itemIds.slice(1) }));
  expect(home.rows('outfits')).toMatchObject([
    { layout: layout.slice(1), tryOnKey: null },
  ]);
  expect(outfitsLostWith([itemIds[1]], home.rows('outfits'))).toHaveLength(1);
  home.save(remove('items', itemIds[1]));
  expect(home.rows('outfits')).toEqual([]);
});
