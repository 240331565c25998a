import { expect, test } from 'vitest';

import { converse, table } from '../../test/fixedHome/converse';

import { HOLIDAYS } from './reading/words/holidays';

test.each([
  'where is staying my suitcase',
  'have i finished packing',
  'whats the median price',
  'what is on the landing',
])('no real word is respelt in “%s”', question => {
  expect(converse(question).reply.text).not.toContain('I read');
});

table('slips and wrong endings', [
  ['tv waranty', 'until 1 Feb 2027'],
  ['what model are my headphnes', 'WH-1000XM5'],
  ['when I buyed the coffee machine > how much it costed', 'cost $699'],
  ['summer clothes > only the ones I never weared', 'never', 'Straw hat'],
  [
    'which items has warranty already finished',
    '4 items whose warranty has ended',
  ],
  ['what is the thing most old', 'oldest', 'Coffee table'],
]);

table('words that go together', [
  ['what did the dining table and chairs cost', '$1,490'],
  [
    'which jeans do i wear more, blue or black',
    '“Blue jeans” are the most worn',
  ],
  ['what did i buy in the month of march', '$1,102'],
  ['how many jumpers have i got > which one was dearer', 'Of your 2 sweaters'],
  ['im a bit short, is there anything i could sell', '6 idle items'],
  ['today is cold, which clothes you suggest', 'on a cold day'],
  ['whats the weather going to be like this weekend', 'do not hold that'],
  ['which electronics have more than 3 years', 'bought before 8 Jan 2024'],
  ['what have i got thats made by bosch', '2 Bosch items'],
  ['whats the last thing i sold', 'latest to go', 'Golf clubs'],
  ['would anyone pay much for the bread maker', 'fetch about $38'],
  ['is my cashmere jumper the dearest thing i own', '“Engagement ring” is'],
  [
    'how many sweaters > have i worn the grey one',
    'never',
    'Grey cashmere sweater',
  ],
  [
    'how many shoes > which pair have i had the longest',
    '“Tan sandals” are the oldest',
  ],
  ["what'd i wear on tuesday", 'calendar on 5 Jan 2027'],
  ['can you book me a table', 'changed nothing'],
  ['what sort of condition is the mower in', 'poor condition'],
  ['which warranties have already run out', '4 items whose warranty has ended'],
  ['how much would it cost to buy all my clothes again', 'Replacing your 35'],
  [
    'ive not picked up the guitar in forever, do you think i should sell it',
    'Sell for about $480',
  ],
  [
    'my mum gave me some money, is there anything that needs replacing',
    '5 items may need',
  ],
  [
    'im trying to work out if the watch was worth it, how often do i wear it',
    '40 times',
  ],
  ['should i keep the bike', 'at $41.67 a time'],
]);

table('named days', [
  ['did i buy anything on black friday', '27 Nov 2026', 'Headphones'],
  [
    'what did i buy between thanksgiving and christmas last year',
    'between 26 Nov 2026 and 25 Dec 2026',
  ],
]);

test('Easter moves with the moon', () => {
  expect(
    [1981, 2008, 2019, 2024, 2025, 2026, 2027, 2038, 2049].map(
      HOLIDAYS.easter!,
    ),
  ).toEqual([
    '1981-04-19',
    '2008-03-23',
    '2019-04-21',
    '2024-03-31',
    '2025-04-20',
    '2026-04-05',
    '2027-03-28',
    '2038-04-25',
    '2049-04-18',
  ]);
});
