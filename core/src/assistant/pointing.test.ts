import { expect, test } from 'vitest';

import { converse, table } from '../../test/fixedHome/converse';

table('“else” leaves out what the remark names, and looks where it says', [
  [
    'i already know about the laptop, what else is in the office',
    '5 items in the Office other than laptop',
  ],
  ['i lent sam the ladder, does he have anything else', 'lent to Sam', 'Tent'],
  [
    'i know priya has the projector, what else has she got',
    'lent to Priya',
    'Denim jacket',
  ],
  [
    'i bought the lamp this month, did i buy anything else',
    '$89',
    'Bluetooth speaker',
  ],
  ['my kettle broke, what else is in poor condition', '1 item', 'Lawn mower'],
  [
    'my laptop is in the office, what else is in there',
    '5 items in the Office',
  ],
  ['i know the tv is under warranty, what else is', '7 items under warranty'],
]);

table('“the” picks the one that the last answer held', [
  [
    'which clothes have i never worn > what could i get for the dress',
    '$87',
    'Red cocktail dress',
  ],
  [
    'what did i wear yesterday > how often have i worn the jeans',
    '35 times',
    'Blue jeans',
  ],
  ['which clothes have i never worn > what are the dresses worth', 'Together'],
  ['what is the tv worth > how much is the samsung stuff worth', 'Together'],
]);

test.each([
  'what should i wear to work > could you suggest an alternative without the trousers',
  'what should i wear to work > something different, no trousers',
])('other looks keep the brief: %s', conversation => {
  const { text } = converse(conversation).reply;
  expect(text).toContain('For work');
  expect(text).not.toMatch(/trousers|did not follow/);
});

table('words that only colour a question change no answer', [
  [
    'i cannot find the spare battery for my camera, any idea',
    'is in the desk drawer',
  ],
  [
    'if the house burned down tomorrow, what would it cost to replace all the electronics',
    'about $6,335',
  ],
  ['anything obvious missing from my wardrobe', 'The staple'],
  ['what gos with the green skirt', 'with “Green skirt”, try'],
  ['what i must wear for go to work', 'For work'],
  [
    'which items, other than clothing, were purchased in 2026',
    'You paid $3,193 for 8 items',
  ],
]);

test.each([
  'i wore the blue jeans yesterday, what else could i wear',
  'i am sick of the blue jeans, what could i wear',
])('a look leaves out what has had its turn: %s', question => {
  const { text, looks } = converse(question).reply;
  expect(looks).not.toEqual([]);
  expect(text).not.toContain('Blue jeans');
});

test('an outfit that is “suitable” is fully understood', () => {
  expect(converse('an outfit suitable for the office').isExact).toBe(true);
});

table('an answer agrees with itself', [
  ['should i keep the sandals', 'Donate them.'],
  ['should i sell the skis', 'List them just before their season starts'],
  [
    'my headphones are broken, repair or replace',
    'They are 42 days old, and have about',
  ],
  [
    'has my stuff gone up in value in the last 6 months',
    'valuations added $1,869.32',
  ],
]);

test('what is past its life but not urgent says why', () => {
  const { text, itemNotes } = converse('what needs replacing').reply;
  expect(text).toContain('By their condition none is urgent');
  expect(itemNotes[0]?.caption).toBe('Past its 4-year life, in good condition');
});

test('a thing that was sold has no warranty or resale value to speak of', () => {
  const { reply } = converse(
    'remind me what i got for the golf clubs in the end',
  );
  expect(reply.text).toBe('“Golf clubs” were sold on 18 Oct 2026 for $275.');
  expect(reply.itemNotes[0]?.amountMinor).toBeNull();
});
