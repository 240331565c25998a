import { groupBy } from 'es-toolkit/array';
import { expect, test } from 'vitest';

import { CATEGORY_KINDS, GARMENT_TYPES, SLOT_OF_TYPE } from '../schemas';

import {
  allKinds,
  careOf,
  isA,
  kindById,
  kindOfType,
  kindsCalled,
  readKind,
  searchKinds,
} from '.';
import { tokensOf } from './phrases';

const listed = (...lists) => lists.flatMap(terms => terms?.split(', ') ?? []);
const ids = kinds => kinds?.map(kind => kind.id);

test('every kind has every fact, and its prices ascend', () => {
  for (const kind of allKinds()) {
    const [budget, middle, premium] = kind.usd;
    expect(kind.id).toMatch(/^[a-z0-9]+(-[a-z0-9]+)*$/);
    expect(CATEGORY_KINDS, kind.id).toContain(kind.category);
    expect(kind.life >= 0 && kind.life <= 50, kind.id).toBe(true);
    expect(kind.floor >= 0 && kind.floor <= 100, kind.id).toBe(true);
    expect(0 < budget && budget < middle && middle < premium, kind.id).toBe(
      true,
    );
    expect(kind.logsUse, kind.id).toBeTypeOf('boolean');
    expect(kind.resale, kind.id).toBeTypeOf('string');
    expect(kind.care, kind.id).toBeTypeOf('string');
  }
});

test('whatever covers the body says where it ends, and tops their sleeves', () => {
  for (const { id, garment, isGroup } of allKinds()) {
    if (!garment || isGroup) continue;
    const slot = SLOT_OF_TYPE[garment.type];
    expect(garment.clo, id).toBeGreaterThanOrEqual(0);
    expect(garment.code, id).toBeTypeOf('string');
    if (slot === 'shoes' || slot === 'accessory' || garment.type === 'swimsuit')
      continue;
    expect(garment.length, id).not.toBeNull();
    expect(garment.sleeves === null, id).toBe(slot === 'bottom');
    expect(garment.layer === null, id).toBe(garment.code === 'unseen');
  }
});

test('a kind takes what it leaves out from its broader kind', () => {
  expect(kindById('mini-fridge')).toMatchObject({
    name: 'Mini fridge',
    category: 'appliances',
    logsUse: false,
    life: 9,
  });
  expect(kindById('oven').life).toBe(15);
  expect(careOf(kindById('mini-fridge'), 'other').maintenance).toMatch(/coils/);
  expect(isA(kindById('chelsea-boots'), 'shoes')).toBe(true);
  expect(isA(kindById('shoes'), 'boots')).toBe(false);
});

test('an unknown id gives no kind', () => {
  expect(
    ['flux-capacitor', 'constructor', '', null].map(id => kindById(id)),
  ).toEqual([null, null, null, null]);
});

test('every type of garment has a kind of its own name', () => {
  expect(GARMENT_TYPES.map(type => kindOfType(type).garment.type)).toEqual(
    GARMENT_TYPES,
  );
});

test('no noun or product line belongs to two kinds', () => {
  const terms = allKinds().flatMap(({ id, noun, terms }) =>
    listed(noun, terms.words, terms.includes, terms.lines).map(term => ({
      id,
      term,
    })),
  );
  const shared = Object.values(
    groupBy(terms, ({ term }) => tokensOf(term).join(' ')),
  ).filter(uses => uses.length > 1);
  expect(shared).toEqual([]);
});

test('every noun and product line reads as its own kind', () => {
  const misread = allKinds().flatMap(({ id, name, terms }) =>
    listed(name, terms.words, terms.includes, terms.lines)
      .filter(term => readKind(term)?.id !== id)
      .map(term => `${term}: ${readKind(term)?.id}, not ${id}`),
  );
  expect(misread).toEqual([]);
});

test('a plural that the rules of English do not give reads as its kind', () => {
  expect(readKind('Two chests of drawers').id).toBe('chest-of-drawers');
  expect(readKind('6 bottles of wine').id).toBe('bottle-of-wine');
  expect(ids(kindsCalled('chests of drawers'))).toEqual(['chest-of-drawers']);
});

test.each([
  ['boiler', /unplug|descale/i],
  ['wood-stove', /unplug|descale/i],
  ['sewing-machine', /descale/i],
  ['trailer', /fuel|starting/i],
  ['torch', /sign out/i],
])('the tips for a %s do not say %s', (id, wrong) => {
  const tips = Object.values(careOf(kindById(id), 'other'));
  expect(tips.join(' ')).not.toMatch(wrong);
});

test('only another name for the same thing stands for a whole kind', () => {
  expect(ids(kindsCalled('Couches'))).toEqual(['sofa']);
  expect(ids(kindsCalled('washing machine'))).toEqual(['washing-machine']);
  expect(ids(kindsCalled('tops'))).toEqual(['top']);
  expect(kindsCalled('MacBook')).toEqual([]);
  expect(kindsCalled('whisk')).toEqual([]);
  expect(kindsCalled('red sofa')).toBeNull();
});

test.each([
  ['couch', 'sofa'],
  ['toas', 'toaster'],
  ['hoov', 'vacuum-cleaner'],
  ['macb', 'laptop'],
  ['boots chel', 'chelsea-boots'],
  ['shirt', 'shirt'],
])('searching the catalogue for %s offers %s first', (query, id) => {
  expect(searchKinds(query)[0].id).toBe(id);
});
