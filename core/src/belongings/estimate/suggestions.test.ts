import { expect, test } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { correct } from '../labelling';
import { valueHome } from '../value';

import { acceptValues, suggestValues } from '.';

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
