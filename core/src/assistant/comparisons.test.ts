import { expect, test } from 'vitest';

import { converse, table } from '../../test/fixedHome/converse';

table('a comparison finds its sides', [
  [
    'how does the value of my electronics compare with that of my clothing',
    'a difference of $1,920.12',
  ],
  [
    'how does the cost of my shoes compare to that of my coats',
    'Shoes has the most: $715',
  ],
  [
    'which pair of jeans do i wear more, the blue or the black',
    '“Blue jeans” are the most worn',
    'Blue jeans, Black jeans',
  ],
  ['of my sweaters, which is worth more, the cream or the grey', 'by $127.92'],
  ['do i have more purple or black clothes', 'Purple clothes: 0 items'],
  [
    'which of the two sweaters was dearer',
    '“Grey cashmere sweater” is the most',
  ],
  ['what is cheaper, fixing the mower or buying a new one', 'Repair it'],
  [
    'should i wear the boots or the loafers with the green skirt',
    'with “Green skirt”, try',
  ],
  ['what is worth more, my books or my records', 'a difference of $614.03'],
  ['who has more of my stuff, sam or priya', 'tie for the most: 2 items'],
  [
    'is my wardrobe worth as much as my electronics',
    'Electronics has the most',
  ],
  ['how do my tools stack up against my appliances', 'Appliances has the most'],
  [
    'is my laptop worth more than all my clothes put together',
    '35 garments come to $1,877.29',
  ],
]);

table('a side that goes unsaid is the last answer, or the time before', [
  [
    'how much did i spend in 2025 > and in 2026 is more or less',
    'a difference of $814',
  ],
  ['what did the bike cost > and the camera, more or less', 'by $150'],
  [
    'i was trying to spend less in 2026, did i manage',
    '2026 has the least: $3,971',
  ],
  ['did i spend more in december', 'November 2026 has the most: $349'],
]);

test.each([
  'are my shoes worth more than my clothes',
  'do i wear the loafers more than my other shoes',
  'did i spend more on clothes in 2025 than on electronics in 2026',
  'is the kitchen worth more than all my clothes',
  'is the attic worth more than the garage and the hall together',
  'which is worth more, the kitchen or my clothes',
])(
  'sides that overlap, or differ in two ways, are not weighed: %s',
  question => {
    const { reply, isExact } = converse(question);
    expect(isExact).toBe(false);
    expect(reply.text).not.toMatch(/\d|You have no/);
  },
);
