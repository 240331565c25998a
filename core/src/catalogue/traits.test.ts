import { expect, test } from 'vitest';

import { goesOut, traitsOf } from '.';

const traits = (name, clothing = {}) => traitsOf({ name, clothing });

test.each([
  [
    'Charcoal wool trousers',
    { type: 'trousers', colour: 'grey', fabric: 'wool', warmth: 'warm' },
  ],
  [
    'Navy blue striped tee',
    { type: 't-shirt', colour: 'navy', pattern: 'striped', sleeves: 'short' },
  ],
  [
    'Printed floral sleeveless midi dress',
    { pattern: 'floral', sleeves: 'sleeveless', length: 'calf' },
  ],
  ['Short lace dress', { sleeves: 'short', length: 'thigh', fabric: 'lace' }],
  ['Long sleeve dress', { sleeves: 'long', length: 'knee' }],
  ['3/4 sleeve blouse', { sleeves: 'three-quarter' }],
  ['Cropped jeans', { length: 'calf', fabric: 'denim' }],
  ['Cropped hoodie', { length: 'waist', collar: 'hood', layer: 'middle' }],
  ['Suede lace-up boots', { fabric: 'suede', rain: 'poor' }],
  [
    'White linen shirt',
    { season: 'summer', collar: 'shirt', formality: 'smart' },
  ],
  ['Baggy cargo pants', { fit: 'wide', wornTo: ['casual'] }],
  ['Pink Floyd T-shirt', { colour: null }],
  ['Steel toe boots', { colour: null }],
  ['Snow white blouse', { colour: 'white', season: 'all' }],
  ['Rose print dress', { colour: null, pattern: 'floral' }],
  ['Tennis skirt', { formality: 'sporty' }],
  ['Tennis bracelet', { formality: 'casual' }],
  ['Sport coat', { type: 'blazer', formality: 'smart' }],
  ['Sequin top', { wornTo: ['party', 'ceremony'] }],
  ['Navy suit', { type: 'suit', twoPiece: true }],
  ['Grandma’s favourite', { kind: null, type: null, wornTo: [] }],
])('%s', (name, expected) => {
  expect(traits(name)).toMatchObject(expected);
});

test('a stored label beats the name and the kind', () => {
  const labels = {
    colour: 'red',
    sleeves: 'long',
    length: 'ankle',
    fabric: 'cotton',
    season: 'winter',
    formality: 'formal',
  };
  expect(traits('Blue linen mini sundress', labels)).toMatchObject(labels);
});

test('a formal dress is for the evening, and a formal shirt for work too', () => {
  const wornTo = name => traits(name, { formality: 'formal' }).wornTo;
  expect(wornTo('Dress')).toEqual(['party', 'ceremony']);
  expect(wornTo('Shirt')).toContain('work');
});

test('a fleece that is labelled casual is still not for work', () => {
  const { wornTo } = traits('Fleece sweater', { formality: 'casual' });
  expect(wornTo).toEqual(['sport', 'casual']);
});

test.each([
  'House slippers',
  'Silk pyjama trousers',
  'Sports bra',
  'Boxer shorts',
  'Swim shorts',
  'Velvet dressing gown',
  'Sleep tee',
  'Wedding dress',
])('%s never goes out, however it is labelled', name => {
  expect(goesOut(traits(name))).toBe(false);
  expect(goesOut(traits(name, { formality: 'smart' }))).toBe(false);
});

test.each(['Cashmere hoodie', 'Tailored shorts', 'Flip-flops', 'Ripped jeans'])(
  '%s is not for work',
  name => {
    expect(traits(name).wornTo).not.toContain('work');
  },
);

test.each([
  ['Gym shorts', 'Heels', false],
  ['Joggers', 'Oxford shoes', false],
  ['Tuxedo', 'Sneakers', false],
  ['Hoodie', 'Tie', false],
  ['Jeans', 'Blazer', true],
  ['Jeans', 'Heels', true],
  ['Hoodie', 'Jeans', true],
  ['Suit', 'Shirt', true],
])('%s and %s share a dressiness: %s', (one, other, agree) => {
  const [a, b] = [one, other].map(name => traits(name).dressiness);
  expect(a[0] <= b[1] && b[0] <= a[1]).toBe(agree);
});

test('warmth rises with sleeves, fabric and kind', () => {
  const clo = [
    'Tank top',
    'T-shirt',
    'Linen shirt',
    'Shirt',
    'Wool jumper',
    'Trench coat',
    'Parka',
  ].map(name => traits(name).clo);
  expect(clo).toEqual([0.06, 0.08, 0.19, 0.25, 0.38, 0.5, 0.8]);
  expect(traits('Shirt', { sleeves: 'short' }).clo).toBe(0.19);
});
