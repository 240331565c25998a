import { expect, test } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { replayEdits, setValue, update } from '../../records';
import { correct } from '../labelling';
import { valueHome } from '../value';

import { acceptValues, replacementCost, suggestValues } from '.';

test('accepting estimates values only what has none, says how much, and can be undone', () => {
  const account = memoryAccount('GBP');
  for (const fields of [
    { name: 'Sofa' },
    { name: 'Guitar', estValueMinor: 20_000 },
    { name: 'Kettle', purchasePriceMinor: 4000, purchaseDate: TODAY },
    { name: 'Bicycle', status: 'sold' },
    { name: 'New garment' },
    { name: 'Zxq' },
  ])
    account.add('items', fields);
  const totals = () =>
    valueHome(
      account.rows('items'),
      id => account.replica.history[id]?.estimates ?? [],
      'GBP',
      TODAY,
    );
  const before = totals();

  const { categories } = account.replica.tables;
  const { changes, undo } = acceptValues(
    suggestValues(account.rows('items'), { categories, today: TODAY }),
  );
  account.save(...changes);
  expect(totals()).toMatchObject({
    totalMinor: 75_000,
    estimatedMinor: 51_000,
    unvalued: 2,
  });
  expect(account.named('items', 'Sofa').estConfidence).toBe('low');

  account.save(...undo);
  expect(totals()).toEqual(before);
});

test.each([
  ['with its point', sofa => setValue(sofa, 300_000)],
  ['alone', ({ id }) => [update('items', id, { estValueMinor: 300_000 })]],
])(
  'a value typed on another phone, and sent %s, outlasts an estimate',
  (_, typing) => {
    const account = memoryAccount();
    const sofa = account.item(account.add('items', { name: 'Sofa' }));
    const synced = account.replica;
    const { categories } = synced.tables;
    const suggested = suggestValues([sofa], { categories, today: TODAY });
    account.save(...typing(sofa));
    account.save(...acceptValues(suggested).changes);
    const [, typed, estimated] = account.edits;

    for (const arriving of [
      [typed, estimated],
      [estimated, typed],
    ]) {
      const { tables, history } = replayEdits(synced, arriving);
      expect(history[sofa.id].estimates).toMatchObject([
        { valueMinor: 300_000 },
      ]);
      expect(tables.items[sofa.id]).toMatchObject({
        estValueMinor: 300_000,
        estConfidence: null,
      });
    }
  },
);

test('only the owner can put a replacement cost below a new one’s price or the value', () => {
  const account = memoryAccount();
  const costOf = (valueMinor, fields = {}) => {
    const sofa = account.item(
      account.add('items', { name: 'Sofa', ...fields }),
    );
    return replacementCost(sofa, undefined, valueMinor, TODAY);
  };
  // What 1.0.0 saved for a sofa with no price: a charity shop's.
  const thrift = {
    estValueMinor: 12_200,
    estConfidence: 'low',
    resaleValueMinor: 12_200,
    resaleConfidence: 'low',
  };
  expect(costOf(12_200, thrift)).toBeGreaterThan(50_000);

  const recorded = { replacementCostMinor: 90_000 };
  expect(costOf(500_000, recorded)).toBe(90_000);
  expect(costOf(500_000, { ...recorded, replacementConfidence: 'low' })).toBe(
    500_000,
  );
});

test('a known brand in a name becomes the brand, unless the owner gave one', () => {
  const account = memoryAccount();
  const ids = [{}, { brand: 'Homemade' }].map(given =>
    account.add('items', { name: 'ikea sofa', ...given }),
  );
  const brands = () => ids.map(id => account.item(id).brand);
  expect(brands()).toEqual(['IKEA', 'Homemade']);

  const said = { name: 'Ercol sofa' };
  account.save(
    ...correct(ids.map(account.item), said, account.rows('categories')).changes,
  );
  expect(brands()).toEqual(['Ercol', 'Homemade']);
});
