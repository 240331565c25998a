import { omit } from 'es-toolkit/object';
import { expect, test } from 'vitest';

import { memoryAccount } from '../../test/memoryAccount';
import { importInto } from '../../test/sheets';
import { marksOf, setValue } from '../records';

test('Undo takes back what was added, changed and made', () => {
  const home = memoryAccount();
  home.add('items', {
    name: 'Coat',
    serial: 'S1',
    lentTo: 'Sam',
    purchasePriceMinor: 9050,
  });
  const state = () =>
    ['items', 'rooms', 'categories'].map(entity =>
      home.rows(entity).map(row => omit(row, ['updatedAt'])),
    );
  const before = state();
  const undo = importInto(home, [
    'Name,Serial,Room,Category,Status,Colour,Price,Value',
    'Coat,S1,Porch,,Stored,Red,¥800,¥500',
    'Vase,,Porch,Decor,,,,',
  ]);
  expect(home.rows('items')).toMatchObject([
    { status: 'stored', currency: 'JPY', clothing: { colour: 'red' } },
    { name: 'Vase' },
  ]);
  home.save(...undo);
  expect(state()).toEqual(before);
});

test('neither a blank cell nor an import that is undone changes an item’s values', () => {
  const home = memoryAccount();
  const id = home.add('items', { name: 'Clock', serial: 'S1' });
  home.save(
    ...setValue(home.item(id), 7000, { at: '2025-01-01', confidence: 'med' }),
  );
  const state = () => [
    omit(home.item(id), ['updatedAt']),
    home.replica.history[id],
  ];
  const before = state();

  importInto(home, ['Name,Serial,Estimated value', 'Clock,S1,', 'Vase,,5']);
  expect(state()).toEqual(before);
  const undo = importInto(home, [
    'Name,Serial,Estimated value',
    'Clock,S1,900',
  ]);
  expect(home.item(id)).toMatchObject({
    estValueMinor: 90_000,
    estConfidence: null,
  });
  home.save(...undo);
  expect(state()).toEqual(before);
});

test.each([
  ['Name,Serial,Value', 'Clock,S1,¥500'],
  ['Name,Serial,Price', 'Clock,S1,¥30'],
])('undoing an import in yen puts every cent back: %s', (...lines) => {
  const home = memoryAccount();
  const itemId = home.add('items', {
    name: 'Clock',
    serial: 'S1',
    purchasePriceMinor: 1249,
    estValueMinor: 975,
  });
  home.add('maintenanceEntries', { itemId, amountMinor: 399 });
  home.save({ op: 'recordMonth' });
  const state = () =>
    [
      home.item(itemId),
      ...home.rows('maintenanceEntries'),
      ...marksOf(home.replica.history[itemId]),
    ].map(row => omit(row, ['updatedAt']));
  const before = state();

  const undo = importInto(home, lines);
  expect(home.item(itemId).currency).toBe('JPY');
  home.save(...undo);
  expect(state()).toEqual(before);
});

test('an import in yen converts an estimate that had no price behind it', () => {
  const home = memoryAccount();
  const estimate = { estValueMinor: 5000, estConfidence: 'med' };
  const id = home.add('items', { name: 'Clock', serial: 'S1', ...estimate });
  const undo = importInto(home, ['Name,Serial,Price', 'Clock,S1,¥9000']);
  expect(home.item(id).estValueMinor).toBeGreaterThan(4000);
  home.save(...undo);
  expect(home.item(id)).toMatchObject({ currency: 'USD', ...estimate });
});
