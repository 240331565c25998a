import { expect, test } from 'vitest';

import { converse, home, table } from '../../test/fixedHome/converse';

import { isPlural } from './wording';

table('a question that points at a remark takes its time and its verb', [
  ['I went overboard on clothes last year, how much was it?', '$778'],
  ['I went a bit mad in June, how much did I spend?', '$919'],
  ['I sold a few things last year, how much did I get?', 'sold in 2026'],
  [
    'I bought a lot last year, what was the most expensive?',
    '$899',
    'iPhone 16',
  ],
  ['I got lots of clothes in 2025, which do I wear most?', 'bought in 2025'],
  ['I wore the blazer loads in December, how many times was it?', '4 times'],
  ['I had the bike serviced in May, what did it cost?', '$120 of maintenance'],
  ['There is junk in the garage, what is it all worth?', '$2,044.29'],
]);

table('a remark that is only background narrows nothing', [
  ['I got a bonus in December, what is everything worth?', '85 items'],
  ['I bought a house in 2024, how many things do I own?', '85 items'],
  ['I sorted the furniture last week, how much did it cost?', '$6,080'],
  ['I wore the blazer yesterday, how much was it?', 'cost $190'],
  ['I had the bike serviced, how much was it worth?', '$657.53'],
  ['I spent too much last year, how much have I spent ever?', 'not follow'],
  ['I got a new job last year, what do I wear most?', 'not follow'],
  ['do I have an air fryer or did I dream that', 'nothing called “air fryer”'],
]);

table('a remark may rule things out', [
  ['I don’t care about the clothes, what’s the rest worth?', '50 items'],
  ['forget the ring, what is my most valuable thing?', '$1,308', 'Grey sofa'],
  ['I’m not going to the office today, what should I wear?', 'For casual'],
]);

table('an occasion is not lost to the time that it falls at', [
  ['We’re going to a wedding next weekend, what could I wear?', 'For a party'],
  ['I’m off to a gala after lunch, what should I wear?', 'For a party'],
  ['I’m going to the gym after work, what should I put on?', 'For sport'],
  ['what should I wear for lunch', 'For casual'],
]);

table('a learner’s word order asks for the same', [
  [
    'Which things are broken or need to repair?',
    '2 items worth repairing',
    'Espresso machine, Kettle, Lawn mower',
  ],
  ['Is better I keep the printer or buy new one?', '$140 to replace'],
  ['Better I throw the printer?', 'Donate it'],
  ['When I need change the printer?', 'past its 5-year life'],
  ['In the year 2025 how much money I used?', 'You paid $4,785'],
  ['What I can sell for have 500 dollars?', '$20 more than $500'],
  ['With what I can combine the blazer?', 'with “Navy blazer”'],
  ['What I bought before two months?', 'not follow “2 months”'],
  ['Which things are old or broken?', 'not follow “old”'],
]);

table('“or” with a verb of its own is not denied', [
  ['which clothes are never worn or are dirty', '6 garments'],
  ['what has no receipt or has no photo', '82 items'],
  ['what has no receipt or photo', '77 items'],
]);

table('formal words and their follow-ups', [
  [
    'spend in 2026 > which category accounted for the most > and the year before',
    'Electronics has the most: $1,330',
  ],
  [
    'which items are approaching the end of their useful life',
    'may need replacing',
  ],
  [
    'which room is zxqv the most > and the year before',
    'your earlier question',
  ],
]);

table('an answer reads as English', [
  ['did i spend more in june or july', 'bought in June 2026 or in July 2026'],
  ['nike stuff', '4 Nike items'],
  ['what did i spend in november', '“Headphones” were bought'],
  ['tell me about the skis', 'They are marked for sale'],
  ['how long will the blue jeans last', 'left of their 4-year life'],
  ['cost per wear of the red dress', 'no wear logged'],
]);

test('a garment that was never worn is listed with no cost per wear', () => {
  const { itemNotes } = converse('average cost per wear of my dresses').reply;
  expect(itemNotes.map(it => it.amountMinor)).toEqual([4667, 1900, null]);
});

test.each([
  ['Wine glasses', true],
  ['Golf clubs', true],
  ['Beige chinos', true],
  ['Red dress', false],
  ['Zoom lens', false],
  ['Kindle Oasis', false],
  ['iPhone XS', false],
  ['Chest of drawers', false],
])('whether “%s” is plural: %s', (name, expected) => {
  const item = {
    ...home.items[0]!,
    name,
    kindId: null,
    brand: null,
    model: null,
  };
  expect(isPlural(item)).toBe(expected);
});
