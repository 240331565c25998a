import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { addDays, addMonths } from '../../basics/dates';
import { EMPTY_HISTORY, marksOf, setValue } from '../../records';
import { valueSeries } from '../value';

import { changeStatus, partWith } from '.';

const PAST = [11, 9, 7, 5, 3, 2, 1].map(months => addMonths(TODAY, -months));
const AMOUNTS = [
  'quantity',
  'purchasePriceMinor',
  'estValueMinor',
  'resaleValueMinor',
  'replacementCostMinor',
];

/** Chairs with a year of monthly points, valued once on the way. */
function chairs({ valueMinor = 25_001, ...fields } = {}) {
  const home = memoryAccount();
  home.today = PAST[0];
  const id = home.add('items', {
    name: 'Dining chair',
    quantity: 6,
    purchaseDate: '2024-03-17',
    purchasePriceMinor: 60_001,
    ...fields,
  });
  for (const day of [...PAST, TODAY]) {
    home.today = day;
    home.save({ op: 'recordMonth' });
    if (day === PAST[5]) home.save(...setValue(home.item(id), valueMinor));
  }
  return { home, id };
}

/** All that parting with some must leave as it was. */
function books({ rows, replica }) {
  const items = rows('items');
  const marks = id => marksOf(replica.history[id] ?? EMPTY_HISTORY);
  const points = {};
  for (const { at, source, valueMinor } of items.flatMap(item =>
    marks(item.id),
  ))
    points[at + source] = (points[at + source] ?? 0) + valueMinor;
  return {
    points,
    amounts: AMOUNTS.map(key => sumBy(items, item => item[key] ?? 0)),
    months: valueSeries(items, marks, 'USD', [...PAST, TODAY]).slice(0, -1),
  };
}

it('two of six chairs take a third of every amount, and the sale’s price', () => {
  const { home, id } = chairs();
  home.save(
    ...partWith(home.item(id), 2, { status: 'sold', soldPriceMinor: 9000 })
      .changes,
  );
  expect(home.rows('items')).toMatchObject([
    {
      status: 'active',
      quantity: 4,
      purchasePriceMinor: 40_001,
      estValueMinor: 16_667,
      soldPriceMinor: null,
    },
    {
      status: 'sold',
      quantity: 2,
      purchasePriceMinor: 20_000,
      estValueMinor: 8334,
      soldPriceMinor: 9000,
      disposedOn: TODAY,
      lotId: id,
    },
  ]);
});

it('parting with some changes no sum or past month by a minor unit, and can be undone', () => {
  const amount = fc.integer({ min: 0, max: 999_999 });
  const lot = fc.record({
    quantity: fc.integer({ min: 13, max: 40 }),
    purchasePriceMinor: amount,
    resaleValueMinor: fc.option(amount),
    replacementCostMinor: fc.option(amount),
    valueMinor: amount,
    lifeYears: fc.constantFrom(0, 1, 7, 12.5),
  });
  const parting = fc.tuple(
    fc.integer({ min: 1, max: 4 }),
    fc.constantFrom('sold', 'donated'),
    fc.nat(20),
  );

  function play(fields, partings) {
    const { home, id } = chairs(fields);
    const held = () => [
      home.rows('items').map(item => omit(item, ['updatedAt'])),
      home.replica.history[id],
    ];
    const before = { books: books(home), held: held() };
    const undos = partings.map(([quantity, status, daysAgo]) => {
      const disposedOn = addDays(TODAY, -daysAgo);
      const { changes, undo } = partWith(home.item(id), quantity, {
        status,
        disposedOn,
      });
      home.save(...changes);
      expect(books(home)).toEqual(before.books);
      return undo;
    });
    for (const undo of undos) home.save(...undo);
    expect(held()).toEqual(before.held);
  }
  fc.assert(
    fc.property(lot, fc.array(parting, { minLength: 1, maxLength: 3 }), play),
    { seed: 1, numRuns: 40 },
  );
});

it('an Undo takes in a value that was given to the rest meanwhile', () => {
  const { home, id } = chairs();
  const { changes, undo } = partWith(home.item(id), 2, { status: 'donated' });
  home.save(...changes);
  home.save(...setValue(home.item(id), 40_000));
  home.save(...undo);
  expect(home.rows('items')).toMatchObject([
    { quantity: 6, estValueMinor: 60_000 },
  ]);
});

it('undoing “Returned” brings back the borrower, the day and the reminder', () => {
  const loan = { lentTo: 'Sam', lentUntil: '2027-02-01' };
  const { home, id } = chairs(loan);
  const { changes, undo } = changeStatus([home.item(id)], { status: 'active' });
  home.save(...changes);
  home.save(...undo);
  expect(home.item(id)).toMatchObject({ status: 'lent', ...loan });
  expect(home.rows('reminders')).toMatchObject([{ dueDate: '2027-02-01' }]);
});
