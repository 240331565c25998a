import { expect, it } from 'vitest';

import { NEW_HAND, standing, withHeld } from './hand';

const hand = {
  day: '2027-01-07',
  request: { seed: 2, keep: ['tee', 'boots'], seen: [] },
  locked: ['tee', 'boots'],
  held: [
    { place: 0, itemIds: ['tee', 'jeans'] },
    { place: 3, itemIds: ['shirt', 'skirt'] },
  ],
};

it('keeps locks and swaps for the day, but for those of a piece that is away', () => {
  expect(standing(hand, hand.day, () => true)).toEqual(hand);
  expect(standing(hand, hand.day, id => id !== 'tee')).toMatchObject({
    request: { seed: 2, keep: ['boots'] },
    locked: ['boots'],
    held: [{ place: 3 }],
  });
  const day = '2027-01-08';
  expect(standing(hand, day, () => true)).toEqual({ ...NEW_HAND, day });
});

it('shows the owner’s looks whatever is dealt, without a reason that was another’s', () => {
  const dealt = [{ itemIds: ['tee', 'shorts'], reason: 'Light and cool' }];
  const looks = withHeld(dealt, hand.held);
  expect(looks).toMatchObject(hand.held);
  expect(looks[0].reason).toBeUndefined();
});
