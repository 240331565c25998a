import { expect, test } from 'vitest';

import { advertText } from '.';

const camera = {
  name: 'Film camera',
  brand: 'Pentax',
  model: 'K1000',
  condition: 'good',
  clothing: null,
  resaleValueMinor: 12_000,
  currency: 'GBP',
  story: 'From my grandmother',
  roomId: 'study',
  insuranceNote: 'Policy 4411',
  serial: '77-120',
  purchasePriceMinor: 4000,
} as const;

test('a listing holds the public facts, and never the story, room, serial or insurance note', () => {
  expect(advertText(camera, 'en-GB')).toBe(
    'For sale: Film camera\nBrand: Pentax\nModel: K1000\nCondition: Good\nPrice: £120',
  );
});

test('facts that are not known are left out', () => {
  expect(
    advertText(
      { ...camera, brand: null, model: null, resaleValueMinor: null },
      'en-GB',
    ),
  ).toBe('For sale: Film camera\nCondition: Good');
});
