import { expect, test } from 'vitest';

import { converse, namesIn, table } from '../../test/fixedHome/converse';

table('advice and plans', [
  ['Save 5k in 10 months', '$500 a month'],
  ['900 by June', '$180 a month to have $900 in 5 months, by 1 Jun 2027'],
  ['Save 1200 in 1.5 years', 'in 18 months'],
  ['two grand in a year and a half', '$2,000 in 18 months'],
  ['if i save 50 a week how long to get 800', '16 weeks'],
  ['What should I not sell?', 'Keep what means something'],
  ['My dishwasher is broken, repair or replace?', '8 years old'],
  [
    'My dishwasher is broken, repair or replace?',
    'out of warranty since 20 May 2020',
  ],
  ['My dishwasher is broken, repair or replace?', 'A new one would cost'],
]);

table('sums that are a goal or a quote', [
  [
    'what can i sell to raise $800',
    '$200 more than $800',
    'Mirrorless camera, Acoustic guitar',
  ],
  ['what can i sell to raise $800 > what about 2000', '$255 short of $2,000'],
  ['i need 500, what should i sell', 'more than $500', 'Mirrorless camera'],
  ['how can i raise a grand', '2 idle items'],
  [
    'someone offered me 300 for the guitar, should i sell',
    '$180 more than $300',
  ],
  ['fix the dishwasher for 300? > what if its 600', 'Replace it. At $600'],
  ['3 things to sell', '3 idle items'],
  ['dishwasher broke, quote is 300. fix or buy new?', 'Replace it. At $300'],
  ['dishwasher broke, quote is 80. fix or buy new?', 'Repair it. At $80'],
  ['is it worth fixing the dishwasher for $500', 'Replace it. At $500'],
]);

table('what is ruled out', [
  ['i want to keep the guitar, what else could i sell', '5 idle items'],
  [
    'i dont want to sell the guitar or the camera. what should i sell',
    '4 idle items',
  ],
  [
    'whats lent out with no return date',
    'no return date',
    'Tent, Denim jacket',
  ],
  ['which of my outfits have no heels', '6 saved outfits without heels'],
  ['what havent i used in over a year', '6 items'],
  [
    'second most expensive appliance',
    'after “Fridge freezer”',
    'Espresso machine',
  ],
  ['my third most valuable thing', '$1,145.73', 'MacBook Pro'],
  [
    'whats in the first frost outfit > when did i last wear it',
    'worn 13 times (last on 7 Jan 2027)',
  ],
]);

test.each([
  'outfit for a party, no heels',
  'my heels are dirty, what should i wear to a party',
  'i hate heels, what should i wear to work',
  'i lent my heels out, what should i wear to a party',
  'i dont want to wear heels, what should i wear to a party',
])('a look leaves out what is refused: %s', question => {
  const { looks } = converse(question).reply;
  expect(looks).not.toEqual([]);
  expect(namesIn(looks.flatMap(look => look.itemIds))).not.toContain('heels');
});
