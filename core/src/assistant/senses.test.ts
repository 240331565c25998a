import { expect, test } from 'vitest';

import { itemNamed } from '../../test/belongings';
import { evidenceOf } from '../../test/evidence';
import { converse, table } from '../../test/fixedHome/converse';

import { answerQuestion } from '.';

table('a word takes the sense that its clause gives it', [
  ['state my total spending for 2026', 'You paid $3,971'],
  ['what state is the mower in', 'poor condition'],
  ['should the bread maker go', 'Donate it'],
  ['where is the bread maker > does it have to go', 'Donate it'],
  ['where should the sofa go', 'in the Living room'],
  ['cost of buying all my shoes again', 'would cost about $755'],
  ['how much did it cost to buy the tv new', 'cost $850 on'],
  ['how much is everything i bought new', 'You paid $28,682'],
  ['what can we sell for 600', '$400 more than $600'],
  ['what could i sell for the most', 'highest in resale value'],
  ['what do i put tomorrow', 'For casual wear'],
  ['what can i put for sale', '6 idle items'],
  ['my fridge packed in, what do i do', 'It is faulty'],
  ['what box is the pan packed in', 'packed in Box 2'],
  ['which warranties are over', '4 items whose warranty has ended'],
  ['which appliance is nearest end of life', '“Dishwasher” is the nearest'],
  ['how big is my shoe collection', '6 pairs'],
  ['show me a smart look for tomorrow', 'For work'],
  ['on average how much do i spend in a month', 'over 12 is $295.83'],
  ['do i wear the navy blazer enough', 'worn 26 times'],
  ['what should i wear for the christmas party', 'For a party'],
  ['is the coat warm enough to wear in snow', 'on a cold day'],
]);

table('a word that sounds like the one that must stand there', [
  ['which things loose the most value', '“MacBook Pro” is the furthest down'],
  ['what have i got to by', 'did not follow “buy”'],
  ['what did we where yesterday', 'calendar on 7 Jan 2027'],
  ['wears our projector', 'lent to Priya'],
  ['is the tv worth more then the camera', 'by $12.47'],
]);

table('“or more” is a limit only where it closes a number', [
  ['worth more than 100 and less than 200', 'worth under $200'],
  ['worn 10 times or more', 'at least 10 times'],
  ['things 3 years or more old', 'bought before 8 Jan 2024'],
  ['did i spend more on clothes or more on electronics', 'Electronics has'],
]);

table('only a figure ranks things by value', [
  ['which things are in the worst state', '5 items in poor or fair condition'],
  ['what is in the best condition', '4 items in new condition'],
  ['what should i do first', 'did not follow “first”'],
  ['what is my worst thing', 'did not follow “worst”'],
]);

table('a number that counts things is no price', [
  ['do i have more or fewer than 10 tops', 'You have 10 items in Tops, worth'],
  ['are there more than 3 tools in the garage', 'You have 4 items in Tools'],
  ['which rooms have more than 10 items', 'Your 85 items fall under'],
]);

table('a breakage does not hide the question', [
  ['what is broken or in bad condition', '5 items in poor or fair condition,'],
  ['i broke a glass, how much did the glasses cost', 'cost $96 for all 8'],
]);

table('times', [
  ['what did i buy in november or later', 'since 1 Nov 2026'],
  ['tools from 2021 or older', 'before 1 Jan 2022', 'Step ladder, Lawn mower'],
  ['what did i buy in 2025 or after june 2026', 'in 2025 or after'],
  ['warranties ending in 2028 or later', '3 items'],
  ['what did i spend in the last calendar month', 'in December 2026'],
  ['what did i spend in the 2nd quarter of 2026', '1 Apr 2026 and 30 Jun'],
  ['what did i spend in the january sales last year', 'in January 2026'],
  ['what did i buy after the christmas last year', 'after 25 Dec 2026'],
  ['did i spend less this year compared to last', '2027 has the least'],
  ['spend in 2026 > and the previous year', 'bought in 2025'],
  ['spend in the first half of 2026 > and second half', '1 Jul 2026'],
  ['i want to save 900 for the summer', 'by 1 Jun 2027'],
  ['save 500 for a summer dress', 'You gave no date'],
  ['what is almost out of guarantee', 'ending by 8 Apr 2027'],
  ['what is in the spring move', '7 items on “Spring move”'],
]);

table('one of the things that are ranked', [
  ['is the tv my most expensive gadget', '“MacBook Pro” is the most'],
  ['is the drill in the biggest box', 'in the Garage'],
  ['list my shoes > first one?', 'Bedroom', 'Grey running shoes'],
]);

test.each([
  'could be wrong, did i lend the tent',
  'have a wedding tomorrow, what should i wear',
  'is windy, what do i wear',
  'what with the move and everything, how much is my furniture worth',
  'ok last one how many shoes do i have',
  'which clothes i have not worn never',
])('a remark or a second denial is passed over: %s', question => {
  expect(converse(question).isExact).toBe(true);
});

test.each([
  [
    ['Washer', 'Dryer', 'Pressure washer'],
    ['Washer', 'Dryer'],
  ],
  [['Washer and dryer', 'Pressure washer'], ['Washer and dryer']],
])('the washer and dryer among %j', (names, meant) => {
  const evidence = evidenceOf(names.map(name => itemNamed(name)));
  const { reply } = answerQuestion('where are my washer and dryer', evidence);
  expect(reply.itemRefs).toEqual(meant);
  expect(reply.text).not.toContain('nothing called');
});
