import fc from 'fast-check';
import { expect, test } from 'vitest';

import { converse, home, table } from '../../test/fixedHome/converse';
import { chatResponseSchema } from '../schemas';

import { answerQuestion } from '.';
import { cueBook } from './reading/words/cues';

test.each([
  'what is it all worth',
  'value by room',
  'top 3',
  'how has the value changed',
  'how much insurance do i need',
])('a total says what it leaves out and what is estimated: %s', question => {
  const ring = home.items.find(item => item.name === 'Engagement ring')!;
  const value = { ...home.home.value, estimated: new Set([ring.id]) };
  const { reply } = answerQuestion(question, {
    ...home,
    home: { ...home.home, value },
  });
  expect(reply.text).toContain(
    'leaves out 1 item in another currency and 1 item with no figure. $3,100 of the value is estimated.',
  );
});

table('what could change the answer is asked about, and not dropped', [
  ['save 2000 by december at 100 a month', 'not follow “by december”', ''],
  ['what should i sell in 2030', 'not follow “in 2030”', ''],
  ['what should i sell or repair', 'not follow “sell”', ''],
  ['whats the oldest thing i should donate', 'not follow “oldest”', ''],
  ['what should i wear, not formal', 'not follow “not formal”', ''],
  ['whats the median price of my clothes', 'not follow “median”', ''],
  [
    'last year was mad, how much did i spend on clothes',
    'not follow “last year”',
    '',
  ],
  ['i have a bris on sunday, what should i wear', 'not follow “bris”', ''],
]);

test.each([
  'what should i wear today',
  'I’m moving next month, what’s in the attic?',
  'what do i have listed for sale',
  'im thinking of getting rid of the rower, what could i get for it',
  'what hasnt been returned',
  'which warranties expired last year',
  'my jeans are in the wash, what should i wear',
  'when is priya giving the projector back',
  'im clearing out the kitchen. what can i donate?',
  'which clothes have i never worn',
  'my dishwasher is broken, repair or replace?',
  'should i sell or donate the guitar',
  'how much is the stuff priya borrowed worth',
  'save 1200 for a laptop by june',
])('a constraint that is met needs no caveat: %s', question => {
  expect(converse(question).reply.text).not.toMatch(/no account|not follow/);
});

table('no guessing', [
  ['What is in box 1?', 'no box called “Box 1”', ''],
  ['whats in the basement', 'no room called “Basement”', ''],
  ['do i own a kayak', 'nothing called “kayak”', ''],
  ['did i lend anything to bob', 'Nothing is recorded as lent to Bob', ''],
  [
    'How much did I spend at Harrods last year?',
    'did not follow “harrods”',
    '',
  ],
  ['Which electronics are refurbished?', 'did not follow “refurbished”', ''],
  ['What is the capital of France?', 'did not follow', ''],
  ['How much is it worth?', 'Which thing', ''],
  ['who has had my stuff the longest', 'do not hold that'],
  ['what can i fix for 100', 'did not follow “100”'],
  ['where did I buy my sofa', 'do not hold that'],
  ['mark the drill as lent', 'changed nothing'],
]);

test.each([
  'what will need replacing soon',
  'whats in the same room as the tv',
  'whats hanging in my wardrobe',
])('“%s” is answered with no caveat', question => {
  expect(converse(question).reply.text).not.toMatch(
    /no account|not follow|I read/,
  );
});

test('every question that is offered can be answered exactly', () => {
  for (const question of [
    'Is my TV haunted?',
    'What should I wear?',
    'What is in box 9?',
    'Which garage things are metric?',
    'What did I spend at Harrods in May?',
  ]) {
    const { suggestions } = converse(question).reply;
    expect(suggestions).not.toEqual([]);
    for (const next of suggestions)
      expect(converse(`${question} > ${next}`).isExact, next).toBe(true);
  }
});

test('a strange word in a question is never passed over in silence', () => {
  for (const question of [
    'how much did I spend on shoes last year',
    'where is my drill',
    'what should I sell in the garage',
  ]) {
    const words = question.split(' ');
    for (let at = 2; at <= words.length; at++) {
      const { reply, isExact } = converse(
        [...words.slice(0, at), 'zxqv', ...words.slice(at)].join(' '),
      );
      expect(reply.text).toContain('zxqv');
      if (!reply.text.includes('nothing called')) expect(isExact).toBe(false);
    }
  }
});

const RUNS = {
  seed: Number(process.env.SEED ?? 7),
  numRuns: Number(process.env.RUNS ?? 300),
};

/** What a missing description leaves behind. */
const GAP = / {2}|^[ :]| [.,:]|“”|\(\)|\b(or|and|in|for|of)[.:]/m;

test('no answer holds an empty description', () => {
  const trait = fc.constantFrom(
    ...'broken,repaired,need repair,sold,donated,lent to Sam,in the garage,in box 2,bought in 2025,maintained last year,have no receipt,have a photo,over $500,never worn,dirty,under warranty,black,from Nike,electronics'.split(
      ',',
    ),
  );
  const question = fc.tuple(
    fc.constantFrom(
      'which things are',
      'how much did i pay for what is',
      'compare',
      'which year had most',
      'what is worth more,',
    ),
    trait,
    fc.constantFrom('or', 'and', 'or are', 'but not', 'vs'),
    trait,
  );
  fc.assert(
    fc.property(question, words => {
      const { text, itemNotes } = converse(words.join(' ')).reply;
      expect(text).not.toMatch(GAP);
      for (const { caption } of itemNotes) expect(caption).toMatch(/^\S/);
    }),
    { ...RUNS, examples: [[['which things are', 'broken', 'or', 'repaired']]] },
  );
});

test('any conversation gets an answer that can be stored', () => {
  const word = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...cueBook().keys()) },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        ...'my,the,it,those,the rest,the last one,both,or,but,only,on mondays,early may,50%,did,should,is,drill,jeans,green skirt,clothes,garage,Sam,futon,rug,box 2,3,0,$500,9999999999999999999999,2026,31 february,last year,by june,in 999 years,?'.split(
          ',',
        ),
      ),
    },
    {
      weight: 1,
      arbitrary: fc
        .string({ unit: 'grapheme', maxLength: 6 })
        .map(text => text.replace(/\0/g, '')),
    },
  );
  const question = fc
    .array(word, { minLength: 1, maxLength: 7 })
    .map(words => words.join(' '));
  fc.assert(
    fc.property(
      question,
      fc.array(question, { maxLength: 2 }),
      (last, earlier) => {
        const { reply } = answerQuestion(last, home, earlier);
        expect(reply.text).toMatch(
          /^(?!.*(NaN|undefined|Infinity|∞|Invalid Date)).+/s,
        );
        expect(reply.text).not.toMatch(GAP);
        chatResponseSchema.parse({ ...reply, source: 'built-in' });
      },
    ),
    RUNS,
  );
});
