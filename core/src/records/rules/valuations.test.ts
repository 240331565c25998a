import { expect, test } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import {
  applyEdit,
  makeEdit,
  marksOf,
  remove,
  removeValues,
  setValue,
  update,
  upgradeEdit,
  upgradeReplica,
} from '..';
import { currentAmount } from '../value';

function lamp(fields = {}) {
  const home = memoryAccount();
  const id = home.add('items', {
    name: 'Lamp',
    purchasePriceMinor: 40,
    ...fields,
  });
  const valuations = () => home.replica.history[id]?.estimates ?? [];
  return {
    home,
    id,
    valuations,
    value: (amount, more = {}) =>
      home.save(...setValue(home.item(id), amount, more)),
    current: () => currentAmount(home.item(id), valuations(), TODAY),
    saveFromFirstRelease(...changes) {
      const now = `${TODAY}T12:00:00.000Z`;
      const edit = makeEdit(home.replica, changes, { now, today: TODAY });
      const upgraded = upgradeEdit({ ...edit, version: undefined });
      home.replica = applyEdit(home.replica, upgraded);
    },
    clearing: update('items', id, { estValueMinor: null }),
  };
}

test('clearing the value goes back to the book value, and keeps the expired ones', () => {
  const { home, value, valuations, current, clearing } = lamp({
    purchaseDate: TODAY,
  });
  value(70, { at: '2025-01-01' });
  value(5000);
  value(500);
  home.save(clearing);
  expect(current()).toBe(40);
  expect(valuations()).toMatchObject([{ valueMinor: 70 }]);
});

test('a cleared value leaves the month’s point too', () => {
  const { home, id, clearing } = lamp({ estValueMinor: 5000 });
  home.save({ op: 'recordMonth' });
  home.save(clearing);
  expect(marksOf(home.replica.history[id])).toMatchObject([{ valueMinor: 40 }]);
});

test('clearing on one phone spares a later value from another', () => {
  const { home, id, value, clearing } = lamp({ estValueMinor: 5000 });
  const offline = makeEdit(home.replica, [clearing], {
    now: home.item(id).updatedAt,
    today: TODAY,
  });
  value(60);
  const { history, tables } = applyEdit(home.replica, offline);
  expect(history[id].estimates).toMatchObject([{ valueMinor: 60 }]);
  expect(tables.items[id].estValueMinor).toBe(60);
});

test('a removed value that is put back takes its old place', () => {
  const { home, id, value, valuations, current } = lamp();
  value(333, { confidence: 'med' });
  value(900);
  const { changes, undo } = removeValues(
    home.item(id),
    valuations().slice(0, 1),
  );
  home.save(...changes);
  home.save(...undo);
  expect(valuations()).toMatchObject([
    { valueMinor: 333 },
    { valueMinor: 900 },
  ]);
  expect(current()).toBe(900);
});

test('the item repeats its latest valuation', () => {
  const { home, id, valuations } = lamp({
    estValueMinor: 333,
    estConfidence: 'med',
  });
  const point = home.add('valuePoints', { itemId: id, valueMinor: 900 });
  expect(home.item(id)).toMatchObject({
    estValueMinor: 900,
    estConfidence: null,
  });
  home.save(remove('valuePoints', point, { itemId: id }));
  expect(home.item(id)).toMatchObject({
    estValueMinor: 333,
    estConfidence: 'med',
  });
  home.save(...removeValues(home.item(id), valuations()).changes);
  expect(home.item(id)).toMatchObject({
    estValueMinor: null,
    estConfidence: null,
  });
});

test('a removal queued by 1.0.0, which also blanks the item’s copy, takes only its own point', () => {
  const {
    home,
    id,
    value,
    valuations,
    current,
    clearing,
    saveFromFirstRelease,
  } = lamp({ estValueMinor: 333 });
  value(900);
  saveFromFirstRelease(
    remove('valuePoints', valuations()[1].id, { itemId: id }),
    clearing,
  );
  expect([current(), home.item(id).estValueMinor]).toEqual([333, 333]);
});

test('a field cleared in 1.0.0, which had no Undo for it, removes no value', () => {
  const { value, valuations, clearing, saveFromFirstRelease } = lamp({
    estValueMinor: 333,
  });
  value(900);
  saveFromFirstRelease(clearing);
  expect(valuations()).toHaveLength(2);
});

test('a value that was removed as the currency changed comes back with its number', () => {
  const { home, id, valuations, current } = lamp({ estValueMinor: 5000 });
  const { changes, undo } = removeValues(home.item(id), valuations());
  home.save(update('items', id, { currency: 'JPY' }), ...changes);
  home.save(...undo);
  expect(current()).toBe(50);
});

test.each(['stored', 'queued'])(
  'an estimate that 1.0.0 %s is as sure as it was when it stands again',
  how => {
    const { home, id, value, valuations, saveFromFirstRelease } = lamp();
    const [copy, point] = setValue(home.item(id), 333, {
      confidence: 'high',
      at: '2027-01-01',
    });
    delete point.fields.confidence;
    saveFromFirstRelease(copy, point);
    if (how === 'stored') {
      delete valuations()[0].confidence;
      home.replica = upgradeReplica(home.replica, 1);
    }
    value(900);
    home.save(...removeValues(home.item(id), valuations().slice(1)).changes);
    expect(home.item(id).estConfidence).toBe('high');
  },
);
