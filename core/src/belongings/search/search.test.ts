import { describe, expect, it } from 'vitest';

import { itemNamed, namesOf } from '../../../test/belongings';
import { BLANK_CLOTHING } from '../../schemas';

import { createSearch } from '.';

const items = [
  itemNamed('Écharpe'),
  itemNamed('Куртка'),
  itemNamed('電気ケトル'),
  itemNamed('Descaler', { maintenanceNote: 'For the kettle' }),
  itemNamed('Copper kettle'),
  itemNamed('Router', { model: 'Wi-Fi 6' }),
  itemNamed('Sweatshirt'),
  itemNamed('Parka', { clothing: BLANK_CLOTHING }),
  itemNamed('White T-shirt'),
  itemNamed('Kettle', { brand: 'Dualit', barcode: '036000291452' }),
  itemNamed('Camera', { model: 'X-T4', serial: 'QZWV-88213' }),
  itemNamed('Lamp', { story: `${'It stood by her bed. '.repeat(400)}Lisbon.` }),
  itemNamed('Favourite', {
    clothing: { ...BLANK_CLOTHING, type: 'sweater', colour: 'navy' },
  }),
];
const places: Record<string, string> = {
  Camera: 'Study Box 3',
  Lamp: 'Study Box 13',
};
const search = createSearch(items, item => places[item.id] ?? '');
const find = (query: string) => namesOf(search(query));

describe('search', () => {
  it.each([
    ['echarpe', 'Écharpe'],
    ['куртка', 'Куртка'],
    ['ケトル', '電気ケトル'],
    ['DUAL', 'Kettle'],
    ['kettle dualit', 'Kettle'],
    ['lisbon', 'Lamp'],
    ['navy sweater', 'Favourite'],
    ['winter', 'Parka'],
    ['x-t4', 'Camera'],
    ['xt4', 'Camera'],
    ['wifi', 'Router'],
    ['t-shirt', 'White T-shirt'],
    ['camera?', 'Camera'],
    ['study lamp', 'Lamp'],
  ])('finds by %s only %s', (query, name) => {
    expect(find(query)).toEqual([name]);
  });

  it('puts names before notes, and the start of a name first', () => {
    expect(find('kettle')).toEqual(['Kettle', 'Copper kettle', 'Descaler']);
  });

  it('puts a word typed without its hyphen before a part of a word', () => {
    expect(find('tshirt')).toEqual(['White T-shirt', 'Sweatshirt']);
  });

  it('finds what is in a moving box, the exact box first', () => {
    expect(find('box 3')).toEqual(['Camera', 'Lamp']);
  });

  it.each([
    ['ketle', 'Kettle'],
    ['kettel', 'Kettle'],
    ['lmap', 'Lamp'],
    ['kamera', 'Camera'],
    ['курка', 'Куртка'],
    ['coper ketle', 'Copper kettle'],
  ])('corrects %s to find %s', (query, name) => {
    expect(find(query)[0]).toBe(name);
  });

  it.each(['0036000291452', '0 36000 29145 2', '291452'])(
    'finds a barcode typed as %s',
    query => expect(find(query)).toEqual(['Kettle']),
  );

  it('never corrects a code or a serial', () => {
    expect(find('qzwv88213')).toEqual(['Camera']);
    for (const query of ['036000291453', 'QZWV-88214', 'qzwx']) {
      expect(find(query)).toEqual([]);
    }
  });

  it.each(['piano', 'kettle lisbon', '.*', '('])(
    'finds nothing for %s',
    query => expect(find(query)).toEqual([]),
  );

  it('finds everything for a blank query', () => {
    expect(search('  ')).toEqual(items);
  });
});

describe('search by kind', () => {
  const categories: any = { shelf: { kind: 'books' } };
  const garment = (name, labels = {}) =>
    itemNamed(name, { clothing: { ...BLANK_CLOTHING, ...labels } });
  const home = createSearch(
    [
      ...[
        'Green sofa',
        'MacBook Air',
        'ThinkPad X1',
        'Laptop desk',
        'Black & Decker drill',
        'Bosch washer',
        'Watering can',
        'Gold ring',
        'Stihl chainsaw',
        'Whisk',
        'Ladle',
        'Wok',
      ].map(name => itemNamed(name)),
      itemNamed('Bertha', { kindId: 'corner-sofa' }),
      itemNamed('The Hitchhiker’s Towel', { categoryId: 'shelf' }),
      garment('White sneakers'),
      garment('Multicoloured T-shirt', { colour: 'multi' }),
      garment('Scarlet cardigan'),
    ],
    undefined,
    categories,
  );

  it.each([
    ['couch', ['Green sofa', 'Bertha']],
    ['green couches', ['Green sofa']],
    ['furniture', ['Green sofa', 'Laptop desk', 'Bertha']],
    ['laptop', ['MacBook Air', 'ThinkPad X1', 'Laptop desk']],
    ['macbook', ['MacBook Air']],
    ['whisk', ['Whisk']],
    ['shoes', ['White sneakers']],
    ['washing machine', ['Bosch washer']],
    ['books', ['The Hitchhiker’s Towel']],
    ['black and decker', ['Black & Decker drill']],
    ['red', ['Scarlet cardigan']],
    ['ring', ['Gold ring']],
    ['saw', ['Stihl chainsaw']],
    ['ladder', []],
  ])('finds by %s just %j', (query, names) => {
    expect(namesOf(home(query))).toEqual(names);
  });
});
