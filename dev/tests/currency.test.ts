import { expect, it } from 'vitest';

import { changeCurrency } from '@almirah/core/belongings/currency';
import { create, marksOf, update } from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

/** Everything but when it was last written. */
function figuresOf({ user, tables, history }) {
  const marks = Object.keys(history)
    .sort()
    .map(id => marksOf(history[id]));
  return JSON.parse(JSON.stringify([user, tables, marks]), (key, value) =>
    key === 'updatedAt' ? undefined : value,
  );
}

it('a change to yen says what it would round, and Undo puts every cent back', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  const { save, records } = phone.account;
  const purchaseDate = '2025-03-04';
  await phone.addItem('Sofa', { purchasePriceMinor: 90_000, purchaseDate });
  const itemId = await phone.addItem('Lamp', {
    purchasePriceMinor: 1249,
    purchaseDate,
  });
  await phone.sync();
  for (const change of [
    update('items', itemId, { estValueMinor: 975 }),
    update('items', itemId, { estValueMinor: 800 }),
    update('items', itemId, { estValueMinor: 1150, estConfidence: 'high' }),
    create('maintenanceEntries', { itemId, amountMinor: 399 }),
    { op: 'recordMonth' },
  ])
    await owner.send([change]);
  await phone.sync();
  const before = figuresOf(records());
  const items = Object.values(phone.items);

  expect(changeCurrency(records(), 'EUR', items).rounded).toEqual([]);
  const { changes, undo, rounded } = changeCurrency(records(), 'JPY', items);
  expect(rounded).toMatchObject([
    { item: { name: 'Lamp' }, amountMinor: 1249 },
  ]);
  await save(changes);
  await phone.sync();
  expect(phone.items[itemId].purchasePriceMinor).toBe(12);

  await save(undo);
  expect(figuresOf(records())).toEqual(before);
  await phone.sync();
  expect(figuresOf(await owner.pull())).toEqual(before);
});
