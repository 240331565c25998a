import { expect, test } from 'vitest';

import { converse, table } from '../../test/fixedHome/converse';

table('what a denial is about', [
  [
    'whats neither clothing nor furniture and is worth over 700',
    '4 items worth over $700',
  ],
  ['which electronics have neither a photo nor a receipt', '6 items'],
  [
    'what have i lent to someone other than sam',
    '2 items',
    'Projector, Denim jacket',
  ],
  ['what hasnt sam given back yet', '2 items', 'Step ladder, Tent'],
  ['everything but the kitchen', '74 items not in the Kitchen'],
  ['whats stored but not in the attic', '1 item', 'White linen shorts'],
  ['anything not from ikea in the bedroom that isnt clothing', '5 items'],
  ['what isnt worth more than 10 dollars', '6 items'],
  ['rooms with no electronics', 'Attic, Bathroom, Garage and Hall'],
  [
    'whats on the moving list thats not in a box',
    'not in a box',
    'Floor lamp, Hall mirror',
  ],
]);

table('two conditions', [
  [
    'what cost more than 1000 but is now worth less than 600',
    '2 items',
    'Double bed, Mirrorless camera',
  ],
  [
    'whats the least worn thing i paid over 100 for',
    'least worn',
    'Grey cashmere sweater, Red cocktail dress',
  ],
  [
    'what did i pay the most for thats now worth under 100',
    '$650',
    'Dishwasher',
  ],
  ['whats my oldest thing that i still use', 'oldest', 'Lawn mower'],
  ['whats both lent out and worth over 200', '2 items', 'Projector, Tent'],
  ['things in the garage or worth over 1000', '11 items'],
  [
    'what did i wear more than 5 times in november',
    '2 garments',
    'Black loafers, Blue jeans',
  ],
  ['whats lost more than half its value', '28 items'],
  ['which things are worth less than half what i paid', '28 items'],
]);

table('whether something holds for all', [
  ['is everything in box 2 packed', 'No, not “Wine glasses”'],
  ['whats in box 3 > is it all packed', 'Yes.'],
  [
    'do i have a serial number for everything electronic',
    'No, not the 6 below',
  ],
]);

table('a denial or a tense that belongs to another part', [
  ['i dont have a tent, do i?', 'You have 1 tent'],
  ['which lent things arent overdue', '3 items lent out'],
  ['clothes that are neither black nor white, how many', '23 garments'],
  [
    'what did i buy last year that cost over 300 and still has a warranty',
    '5 items',
  ],
  ['which clothes are too small', 'did not follow “small”'],
]);

table('phrases for the day, and matters of taste', [
  ['it’s chucking it down, what shall I wear?', 'wet day'],
  ['do you know if it’s going to rain this weekend?', 'I cannot tell'],
  ['what should I wear on a night out', 'For a party'],
  ['would my sister like the red dress?', 'I did not follow'],
]);

table('words with a second sense', [
  ['anything in poor nick?', 'poor condition', 'Kettle, Lawn mower'],
  ['how much does the ring cost now?', '$3,100'],
  ['what’s going to the charity shop?', 'January clear-out'],
]);

test('money made from selling is made of no fabric', () => {
  const { itemNotes } = converse(
    'how much have I made from selling things',
  ).reply;
  expect(itemNotes[0].caption).toBe('Sold on 18 Oct 2026 for $275');
});
