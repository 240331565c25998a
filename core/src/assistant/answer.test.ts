import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { itemNamed } from '../../test/belongings';
import {
  bought,
  evidenceOf,
  SAMPLE_EVIDENCE,
  unusedFor,
} from '../../test/evidence';

import { answerQuestion, CHIPS } from '.';

const ask = (question: string, evidence = SAMPLE_EVIDENCE) =>
  answerQuestion(question, evidence).reply;

describe('the five chips', () => {
  test('underused items are listed longest idle first, with their worth', () => {
    const { text, itemRefs, itemNotes } = ask('Underused items');
    expect(text).toMatch(/4 items .* 90 days.*\$1,701/);
    expect(itemRefs).toEqual(['Nani’s clock', 'Old scarf', 'Violin', 'Camera']);
    expect(itemNotes[3]).toMatchObject({
      caption: 'Idle 142 days',
      amountMinor: 60_000,
    });
  });

  test('resale adds up resale values and starts with what loses most', () => {
    expect(ask('Resale opportunities')).toMatchObject({
      text: '2 idle items could resell for about $1,160. Start with “Camera”: it loses value fastest.',
      itemRefs: ['Camera', 'Violin'],
      nextSteps: ['sell'],
    });
  });

  test('what is worn out is replaced before what is only old', () => {
    const { text, itemRefs } = ask('Replacement priorities');
    expect(itemRefs).toEqual(['Kettle', 'Laptop']);
    expect(text).toContain('$1,260');
  });

  test('high-value items leave out sold things and other currencies', () => {
    const { text, itemRefs } = ask('High-value items');
    expect(itemRefs).toEqual([
      'Violin',
      'Camera',
      'Nani’s clock',
      'Laptop',
      'Kettle',
      'Old scarf',
    ]);
    expect(text).toMatch(/\$1,825.*1 item in another currency/);
  });

  test('a plan spreads a year’s replacements over twelve months', () => {
    expect(ask('Plan a purchase').text).toMatch(/^Set aside \$105 a month/);
  });

  test.each(CHIPS)('"%s" in an empty home says what to do first', chip => {
    expect(ask(chip, evidenceOf([])).text).toMatch(/^Add a few/);
  });
});

test.each([
  ['Where is my drill?', 'is stored in the Attic', ['Cordless drill']],
  ['where can I find the BOSCH drills', 'in the Attic', ['Cordless drill']],
  ['Where is my study lamp?', 'in the Attic', ['Study lamp']],
  ['Which box is the watering can in?', 'in Box 3', ['Watering can']],
  ['Where is my power drill?', 'is stored in the Attic', ['Cordless drill']],
  ['Where is my hammer drill?', 'The nearest is', ['Cordless drill']],
  ['Where is my bicycle?', 'was sold', ['Bicycle']],
  ['Who has my ladder?', 'lent out', ['Ladder']],
  ['How much is the study worth?', 'Study, worth $720', ['Camera', 'Laptop']],
  ['What is my echarpe worth?', '€50', ['Écharpe']],
  ['What did I buy in March?', 'in March 2026', ['Bicycle']],
  ['What have I donated?', 'no items donated', []],
  [
    'What should I sell or donate?',
    '$1,160',
    ['Camera', 'Violin', 'Old scarf'],
  ],
  ['Where do I keep my drill?', 'in the Attic', ['Cordless drill']],
  ['Did I lend my drill?', 'not lent out', ['Cordless drill']],
  ['Is my laptop insured?', 'no policy note', ['Laptop']],
  ['What needs maintenance?', 'maintenance due', ['Violin']],
  ['How do I look after my laptop?', 'vents', ['Laptop']],
  ['What should I put in storage?', 'worth keeping', ['Nani’s clock']],
  ['Am I insured well enough?', 'gaps in 1 valuable item', ['Camera']],
  ['Which electronics should I sell?', '$520', ['Camera']],
  ['What can I sell before the move?', '$1,160', ['Camera', 'Violin']],
  ['Should I sell the clock?', 'Keep it', ['Nani’s clock']],
  ['Should I sell my yacht?', 'nothing called “yacht”', []],
  ['Save for a 1,500 laptop in six months', '$250 a month', []],
  ['What should be donated?', 'too little', ['Old scarf']],
  ['I want to buy a new laptop for $1,500', '$125 a month', []],
])('%s', (question, words, itemRefs) => {
  expect(ask(question)).toMatchObject({
    text: expect.stringContaining(words),
    itemRefs,
  });
});

test.each([
  ['How much is my TV worth?', 'Samsung TV'],
  ['What is my space heater worth?', 'Space heater'],
])('%s is about that one thing', (question, name) => {
  const items = ['Samsung TV', 'TV stand', 'Space heater'].map(each =>
    itemNamed(each),
  );
  expect(ask(question, evidenceOf(items)).itemRefs).toEqual([name]);
});

test('a long ranking links the first 50, and keeps the rest for its next step', () => {
  const items = Array.from({ length: 500 }, (_, at) =>
    itemNamed(`Jar ${at}`, { ...bought(10, '2027-01-07'), ...unusedFor(100) }),
  );
  const { text, itemRefs, moreRefs } = ask(CHIPS[0], evidenceOf(items));
  expect(text).toMatch(/500 items.*\$5,000.*first 50/);
  expect(itemRefs).toHaveLength(50);
  expect(new Set([...itemRefs, ...moreRefs]).size).toBe(500);
});

test('nothing sentimental is ever offered for sale or donation', () => {
  const things = fc.array(
    fc.record({
      dollars: fc.nat(5000),
      days: fc.nat(900),
      sentimental: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(things, all => {
      const items = all.map(({ dollars, days, sentimental }, at) =>
        itemNamed(`${sentimental ? 'Keepsake' : 'Gadget'} ${at}`, {
          ...bought(dollars, '2025-01-07'),
          ...unusedFor(days),
          sentimental,
        }),
      );
      for (const question of ['What should I sell?', 'What can I donate?']) {
        const { itemRefs } = ask(question, evidenceOf(items));
        expect(itemRefs.join()).not.toContain('Keepsake');
      }
    }),
    { seed: 7 },
  );
});
