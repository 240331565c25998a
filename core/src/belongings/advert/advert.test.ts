import { expect, test } from 'vitest';

import { advertText } from '.';

const camera = {
  name: 'Film camera',
  brand: 'Pentax',
  model: 'K1000',
  condition: 'good',
  clothing: null,
  quantity: 1,
  purchaseDate: '2024-01-01',
  warrantyEnd: '2027-06-01',
  resaleValueMinor: 12_000,
  currency: 'GBP',
  story: 'From my grandmother',
  roomId: 'study',
  insuranceNote: 'Policy 4411',
  serial: '77-120',
  purchasePriceMinor: 4000,
} as const;

test('a listing reads as an advert, and never gives the story, room, serial or price paid', () => {
  expect(advertText(camera, 'en-GB', '2027-01-07').split('\n\n')).toEqual([
    'Pentax K1000 film camera – £120',
    'For sale, in good condition. I’ve had it for 3 years. Still under warranty until June 2027.',
    'Asking £120, or a near offer. Message me with any questions.',
  ]);
});

test('it repeats nothing, and leaves out what is not known', () => {
  const chairs = {
    ...camera,
    name: 'Ercol chair',
    brand: 'Ercol',
    model: null,
    quantity: 4,
    purchaseDate: null,
    resaleValueMinor: null,
  };
  expect(advertText(chairs, 'en-GB', '2028-01-01').split('\n\n')).toEqual([
    'Ercol chair, set of 4',
    'For sale, in good condition.',
    'Offers welcome. Message me with any questions.',
  ]);
});

test.each([
  ['Large fridge', 'GE', 'GE large fridge'],
  ['Levi’s 501s', "Levi's", 'Levi’s 501s'],
  ['小米手机', '小米', '小米手机'],
])('%s by %s is titled %s', (name, brand, title) => {
  const item = { ...camera, name, brand, model: null, resaleValueMinor: null };
  expect(advertText(item, 'en-GB', '2027-01-07').split('\n')[0]).toBe(title);
});
