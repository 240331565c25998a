import { expect, test } from 'vitest';

import { converse, table } from '../../test/fixedHome/converse';

const EARLIER = [
  'whats in the garage',
  'where is my drill',
  'electronics under $200',
  'need 2400 by september',
  'what did i spend last year',
  'most expensive thing i own',
  'what should i wear to work',
  'what can i sell',
  'how many black shoes do i have',
];

test.each([
  'cheapest thing in the kitchen',
  'my third most valuable thing',
  'black clothes except shoes',
  'jackets under 100',
  'what is worth over 500',
  'which warranty runs out next',
  'how much stuff is in the bedroom',
  'how much insurance do i need',
  'net worth',
  'in the wash',
  'everything over 1000 that doesnt have a receipt',
  'last purchase',
  'no serial electronics',
  'what should i wear if it snows',
  'my nephew needs a printer, do i use mine at all',
  'we are painting the kitchen, what is everything in there worth',
  'value by category',
  'any microwave',
  '# of shoes',
  'bedroom count',
  'what should i replace first',
  'anything bought in the last fortnight',
  'is there any maintenance ive been neglecting',
  'if i sold everything i never use, how much would that bring in',
  'it’s freezing out, put together something warm',
  'I need to raise 600',
  '900 by June',
  'should i keep the bread maker or get rid of it',
  'will it snow this weekend',
])('“%s” gets the same answer whatever came before', question => {
  const { text } = converse(question).reply;
  for (const earlier of EARLIER)
    expect(converse(`${earlier} > ${question}`).reply.text, earlier).toBe(text);
});

table('words that do lean on the last question', [
  [
    'electronics that cost between 300 and 900 > just the ones under warranty',
    '3 items',
  ],
  [
    'what should i wear to an interview > something more casual?',
    'For casual wear',
  ],
  ['outfit for the pub > something smarter', 'For work'],
  ['save 2400 in 8 months > what if i had a year', '$200 a month'],
]);
