import { expect, test } from 'vitest';

import { BLANK_CLOTHING, CATEGORY_KINDS } from '../schemas';

import {
  automaticName,
  categoryFor,
  hasAutomaticName,
  kindById,
  withKind,
} from '.';

const starters: any[] = CATEGORY_KINDS.map(kind => ({
  id: kind,
  kind,
  name: kind,
  isClothing: kind === 'clothing',
  defaultLifeYears: kind === 'keepsakes' ? 0 : 5,
}));
const choose = (item, id) => withKind(item, kindById(id), starters);

test.each([
  ['toaster', null, 'Toaster'],
  [
    'jacket',
    { colour: 'red', pattern: 'solid', fabric: 'leather' },
    'Red leather jacket',
  ],
  [
    'leather-jacket',
    { colour: 'red', fabric: 'leather' },
    'Red leather jacket',
  ],
  ['t-shirt', { colour: 'white', fabric: 'cotton' }, 'White T-shirt'],
  ['jeans', { colour: 'blue', fabric: 'denim' }, 'Blue jeans'],
  [
    'sweater',
    { colour: 'navy', pattern: 'striped', fabric: 'wool' },
    'Navy striped sweater',
  ],
  ['maxi-dress', { colour: 'multi', pattern: 'floral' }, 'Floral maxi dress'],
  [
    'chelsea-boots',
    { colour: 'brown', fabric: 'suede' },
    'Brown suede Chelsea boots',
  ],
])('%s with %j is called %s', (id, looks: any, name) => {
  expect(automaticName(kindById(id), looks)).toBe(name);
});

test('a name that spells out every label is still automatic', () => {
  const clothing = {
    type: 't-shirt',
    colour: 'multi',
    pattern: 'patterned',
  } as const;
  expect(
    hasAutomaticName({ name: 'Multicoloured patterned T-shirt', clothing }),
  ).toBe(true);
  expect(hasAutomaticName({ name: 'Festival T-shirt', clothing })).toBe(false);
});

test('a kind gives a new item its name, category, life and floor', () => {
  expect(choose({ name: '' }, 'television')).toEqual({
    kindId: 'television',
    name: 'Television',
    categoryId: 'electronics',
    lifeYears: 9,
    residualPct: 25,
    clothing: null,
  });
});

test('a correction carries along all that followed from the old kind', () => {
  const television = choose({ name: '' }, 'television');
  expect(choose(television, 'mirror')).toEqual(choose({ name: '' }, 'mirror'));
  const coat = choose({ name: '' }, 'coat');
  expect(choose(coat, 'blanket')).toEqual(choose({ name: '' }, 'blanket'));
});

test('a correction leaves what the owner set', () => {
  const own = {
    name: 'Gran’s',
    categoryId: 'keepsakes',
    lifeYears: 40,
    residualPct: 60,
  };
  expect(choose(own, 'clock')).toEqual({
    ...own,
    kindId: 'clock',
    clothing: null,
  });
});

test('a garment keeps its colour and cut-out, and loses what its new kind states', () => {
  const clothing = {
    ...BLANK_CLOTHING,
    type: 'dress',
    colour: 'red',
    length: 'thigh',
    sleeves: 'long',
    cutoutKey: 'key',
  };
  expect(
    choose(
      { name: 'Red dress', categoryId: 'clothing', clothing },
      'maxi-skirt',
    ),
  ).toMatchObject({
    name: 'Red maxi skirt',
    clothing: { ...clothing, type: 'skirt', length: null, sleeves: null },
  });
});

test('a ring is a valuable, unless it is in the closet already', () => {
  expect(choose({ name: '' }, 'ring')).toMatchObject({
    categoryId: 'luxury',
    lifeYears: 0,
    clothing: null,
  });
  expect(choose({ name: '', categoryId: 'clothing' }, 'ring')).toMatchObject({
    categoryId: 'clothing',
    clothing: { type: 'jewellery' },
  });
});

test('the owner’s own category for a kind comes first, and Other last', () => {
  const guitar = kindById('electric-guitar');
  const without = starters.filter(({ kind }) => kind !== 'instruments');
  const own = {
    id: 'own',
    kind: null,
    name: 'Musical instruments',
    isClothing: false,
  };
  expect(categoryFor(guitar, [...starters, own]).id).toBe('own');
  expect(categoryFor(guitar, starters).id).toBe('instruments');
  expect(categoryFor(guitar, without).id).toBe('other');
});
