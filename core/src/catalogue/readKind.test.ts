import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { GARMENT_TYPES } from '../schemas';

import { allKinds, kindById, kindOf, readKind } from '.';

const reads = (cases: [string, string | null, object?][]) =>
  test.each(cases.map(([name, id, clues]) => ({ name, id, clues })))(
    '$name is $id',
    ({ name, id, clues }) => {
      expect(readKind(name, clues)?.id ?? null).toBe(id);
    },
  );

describe('British, American and everyday words, and product lines', () => {
  reads([
    ['Toaster', 'toaster'],
    ['Old COUCH', 'sofa'],
    ['Henry hoover', 'vacuum-cleaner'],
    ['Stroller', 'pushchair'],
    ['Kitchen knives', 'kitchen-knife'],
    ['Dad’s wellies', 'rain-boots'],
    ['House slippers', 'slippers'],
    ['MacBook Air', 'laptop'],
    ['PS5', 'games-console'],
    ['Kärcher K4', 'pressure-washer'],
    ['LG washer & dryer set', 'washing-machine'],
    ['Samsung Galaxy S24', 'mobile-phone'],
    ['Samsung Galaxy Tab S9', 'tablet'],
    ['Banarasi silk saree', 'sari'],
    ['Sextant', null],
    ['炊飯器', null],
    ['', null],
  ]);
});

describe('the last noun decides', () => {
  reads([
    ['Laptop desk', 'desk'],
    ['Desk lamp', 'desk-lamp'],
    ['Dress shirt', 'dress-shirt'],
    ['Shirt dress', 'shirt-dress'],
    ['Dining table cloth', 'tablecloth'],
    ['Wine glasses', 'wine-glass'],
    ['Dining table and six chairs', 'dining-set'],
    ['Oak table & 4 chairs', 'dining-set'],
    ['Sand wedge', 'golf-clubs'],
    ['Satellite dish', null],
    ['Sleeping bag', 'sleeping-bag'],
    ['Sofa cover', 'case'],
    ['iPhone 13 Pro case', 'case'],
    ['Dyson fan', 'fan'],
    ['Ring doorbell', 'security-camera'],
    ['Boot cut jeans', 'jeans'],
    ['Blouse scarf neck', 'blouse'],
    ['Skillet cast iron', 'frying-pan'],
  ]);
});

describe('what follows the thing only describes it', () => {
  reads([
    ['Queen bed with drawers', 'bed'],
    ['Denon X2800 with remote', null],
    ['Charger for laptop', 'charger'],
    ['Set of 4 dining chairs', 'dining-chair'],
    ['Painting of a boat', 'painting'],
    ['Chest of drawers', 'chest-of-drawers'],
    ['Bottle of gin', 'bottle-of-spirits'],
    ['Case of wine', 'bottle-of-wine'],
    ['iPad, case and charger', 'tablet'],
    ['Dell laptop 512GB hard drive', 'laptop'],
  ]);
});

describe('other words narrow the noun', () => {
  reads([
    ['Running Nike shoes', 'running-shoes'],
    ['Boots, hiking', 'hiking-boots'],
    ['Rolex Submariner watch', 'luxury-watch'],
    ['Long sleeve striped tee', 'long-sleeve-top'],
    ['Pyjama check trousers', 'pyjama-bottoms'],
    ['Polo Ralph Lauren shirt', 'shirt'],
    ['Watch', 'luxury-watch', { make: 'Rolex' }],
    ['Work machine', 'laptop', { make: 'Apple MacBook Pro' }],
    ['Black top', 'top', { make: 'Bench' }],
  ]);
});

describe('a toy is not the thing that it copies', () => {
  reads([
    ['LEGO Grand Piano', 'lego-set'],
    ['Toy kettle', 'toy'],
    ['Toy box', 'storage-chest'],
  ]);
});

describe('a loose word counts only at the end, and after every noun', () => {
  reads([
    ['Navy polo', 'polo-shirt'],
    ['Suede wedge pump', 'heels'],
    ['Bike pump', 'bike-accessory'],
    ['V-neck', 'top'],
    ['Shoulder tie top', 'top'],
    ['Ballerina', 'ballet-flats'],
    ['Red Mary Janes', 'mary-janes'],
    ['Slip-on trainers', 'slip-on-sneakers'],
    ['Velcro trainers', 'velcro-sneakers'],
    ['Green hooded jacket', 'hooded-jacket'],
    ['Hooded puffer', 'hooded-puffer-jacket'],
    ['Hooded leather jacket', 'leather-jacket'],
    ['Levi’s top', 'top'],
    ['Short stories', null],
    ['Skirt short', 'skirt'],
    ['Top Gun', null],
  ]);
});

describe('a category, a heading or a type narrows the choice', () => {
  reads([
    ['Keyboard', 'computer-keyboard'],
    ['Keyboard', 'digital-piano', { category: 'instruments' }],
    ['Mac', 'computer'],
    ['Mac', 'raincoat', { isGarment: true }],
    ['The Lord of the Rings', 'book', { category: 'books' }],
    ['Laptop desk', 'desk', { category: 'electronics' }],
    ['Blazer High 82', 'shoes', { heading: kindById('shoes') }],
    ['Blazer High 82', 'sneakers', { type: 'sneakers' }],
    ['Vest', 'gilet', { heading: kindById('outerwear') }],
    ['Cardigan', 'cardigan', { heading: kindById('top') }],
    ['Blue shirt', 't-shirt', { type: 't-shirt' }],
    ['Black top', 'tank-top', { type: 'tank' }],
    ['Wellies', 'rain-boots', { type: 'shoes' }],
    ['Pyjamas', 'pyjama-bottoms', { type: 'trousers' }],
    ['Sports bra', 'sports-bra', { type: 'tank' }],
  ]);
});

test('a stored kind beats the name, unless this release does not know it', () => {
  expect(kindOf({ name: 'Toaster', kindId: 'sofa' }).id).toBe('sofa');
  expect(kindOf({ name: 'Toaster', kindId: 'hoverbike' }).id).toBe('toaster');
});

test('the same record is read again under another category', () => {
  const item = { name: 'Keyboard' };
  expect(kindOf(item).id).toBe('computer-keyboard');
  expect(kindOf(item, { kind: 'instruments' }).id).toBe('digital-piano');
});

test('a garment with a type is something to wear, whatever it is called', () => {
  const word = fc.oneof(
    fc.constantFrom(...allKinds().map(kind => kind.noun)),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 4 }),
      fc.constantFrom(...GARMENT_TYPES),
      (words, type) => {
        expect(readKind(words.join(' '), { type }).garment).not.toBeNull();
      },
    ),
    { seed: 13, numRuns: 300 },
  );
});
