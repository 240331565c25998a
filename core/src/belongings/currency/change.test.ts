import { omit } from 'es-toolkit/object';
import { expect, test } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { marksOf } from '../../records';
import { estimateValue } from '../../records/estimate';

import { changeCurrency } from '.';

test('a change to yen converts estimates from typical prices, keeps the owner’s numbers, and can be undone', () => {
  const home = memoryAccount();
  const newSofa = currency =>
    estimateValue({ name: 'Sofa', currency, today: TODAY }).replacement
      .amountMinor;
  const estimated = {
    name: 'Sofa',
    estValueMinor: newSofa('USD'),
    estConfidence: 'med',
    replacementCostMinor: newSofa('USD'),
    replacementConfidence: 'low',
    resaleValueMinor: 20_000,
  };
  const ids = [
    estimated,
    { ...estimated, purchasePriceMinor: 150_000 },
    { name: 'Sofa', estValueMinor: newSofa('USD') },
  ].map(fields => home.add('items', fields));
  home.save({ op: 'recordMonth' });
  const marks = id => marksOf(home.replica.history[id]);
  const state = () =>
    ids.map(id => [omit(home.item(id), ['updatedAt']), marks(id)]);
  const before = state();

  const items = home.rows('items');
  const { changes, undo } = changeCurrency(home.replica, 'JPY', items);
  home.save(...changes);
  const [typical, priced, typed] = ids.map(home.item);
  const yen = typical.estValueMinor;
  expect(yen / newSofa('JPY')).toBeCloseTo(1, 1);
  expect(typical).toMatchObject({
    estConfidence: 'med',
    replacementCostMinor: yen,
    resaleValueMinor: 200,
  });
  expect(marks(typical.id).map(mark => mark.valueMinor)).toEqual([yen, yen]);
  expect(priced.estValueMinor).toBe(newSofa('USD') / 100);
  expect(typed.estValueMinor).toBe(newSofa('USD') / 100);

  home.save(...undo);
  expect(state()).toEqual(before);
});
