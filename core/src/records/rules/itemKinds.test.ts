import { expect, test } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { update } from '..';

function added(fields) {
  const home = memoryAccount();
  const { category, ...rest } = fields;
  const categoryId = category && home.named('categories', category).id;
  const id = home.add('items', { ...rest, ...(category && { categoryId }) });
  const read = () => {
    const item = home.item(id);
    return {
      ...item,
      category: home.replica.tables.categories[item.categoryId].name,
    };
  };
  const edit = (changed, more = {}) => {
    home.save({ ...update('items', id, changed), ...more });
    return read();
  };
  return { ...read(), home, edit };
}

test.each([
  ['Toaster', { category: 'Appliances', lifeYears: 7, clothing: null }],
  ['MacBook Air', { category: 'Electronics', lifeYears: 3, kindId: null }],
  ['55" TV', { lifeYears: 9, residualPct: 25 }],
  ['Gold ring', { category: 'Luxury goods', lifeYears: 0, clothing: null }],
  ['Sextant', { category: 'Other', lifeYears: 5, residualPct: 10 }],
  [
    'Charcoal wool trousers',
    {
      category: 'Clothing',
      clothing: {
        type: 'trousers',
        colour: 'grey',
        fabric: 'wool',
        length: null,
      },
    },
  ],
])('with only the name %s, an item is filed by its kind', (name, expected) => {
  expect(added({ name })).toMatchObject(expected);
});

test('whatever is given beats the name', () => {
  expect(added({ name: 'Toaster', kindId: 'sofa' })).toMatchObject({
    category: 'Furniture',
    lifeYears: 13,
  });
  expect(added({ name: 'Toaster', category: 'Household' })).toMatchObject({
    category: 'Household',
    lifeYears: 8,
  });
  expect(added({ name: 'TV', lifeYears: 5, residualPct: 10 })).toMatchObject({
    lifeYears: 5,
    residualPct: 10,
  });
  expect(
    added({ name: 'Wedding dress', category: 'Keepsakes' }).clothing,
  ).toBeNull();
  expect(
    added({ name: 'Gold ring', clothing: { colour: 'silver' } }),
  ).toMatchObject({
    category: 'Clothing',
    clothing: { type: 'jewellery', colour: 'silver' },
  });
});

test('labels that came from a name follow it, and the owner’s own stay', () => {
  const { edit } = added({ name: 'Red striped shirt' });
  edit({ clothing: { pattern: 'checked' } });
  expect(edit({ name: 'Blue floral skirt' }).clothing).toMatchObject({
    type: 'skirt',
    colour: 'blue',
    pattern: 'checked',
  });
  expect(edit({ name: 'Old favourite' }).clothing).toMatchObject({
    type: 'skirt',
    colour: 'blue',
  });
});

test('a garment’s kind and type never disagree after one of them changes', () => {
  const { edit } = added({ name: 'Old favourite', kindId: 'chinos' });
  expect(edit({ kindId: 'parka' }).clothing.type).toBe('coat');
  expect(edit({ clothing: { type: 'shorts' } }).kindId).toBeNull();
});
