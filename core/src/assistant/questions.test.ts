import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { fixedHome } from '../../test/fixedHome';
import { chatResponseSchema } from '../schemas';

import { answerQuestion } from '.';
import { cueBook } from './reading/words/cues';

const home = fixedHome();

/** Earlier questions come first, each followed by " > ". */
function converse(conversation: string) {
  const earlier = conversation.split(' > ');
  return answerQuestion(earlier.pop()!, home, earlier);
}

const namesIn = (ids: string[]) =>
  ids.map(id => home.items.find(item => item.id === id)!.name).join(', ');

function check(conversation: string, words: string, rows?: string) {
  const { text, itemNotes } = converse(conversation).reply;
  expect(text).toContain(words);
  if (typeof rows === 'string')
    expect(namesIn(itemNotes.map(note => note.itemId))).toBe(rows);
}

const table = (title: string, cases: [string, string, string?][]) =>
  describe(title, () => test.each(cases)('%s', check));

table('which things', [
  ['Where is my dining table?', 'in the Kitchen', 'Oak dining table'],
  ['wheres teh ketle', '“ketle” as “kettle”', 'Kettle'],
  [
    'How much are my laptop and camera worth?',
    '$1,654.44',
    'MacBook Pro, Mirrorless camera',
  ],
  ['what Apple stuff do I have', '$1,896.95', 'MacBook Pro, iPhone 16'],
  [
    'which of my shoes are black or brown',
    '3 items',
    'Brown Chelsea boots, Black loafers, Black heels',
  ],
  [
    'things over $500 in the lounge',
    '3 items',
    'Grey sofa, Vinyl records, Samsung TV',
  ],
  ['electronics older than 5 years', 'before 8 Jan 2022', 'Inkjet printer'],
  ['value of everything except furniture', '$16,019.21'],
  ['what’s in the corner cupboard', '2 items', 'Wine glasses, Bread maker'],
  [
    'which items don’t have a price',
    'no price',
    'Hall mirror, Grandma’s clock',
  ],
  [
    'Which clothes have I never worn?',
    '3 garments',
    'Grey cashmere sweater, Red cocktail dress, Straw hat',
  ],
  ['what havent i worn in 6 months', '4 garments not worn since 8 Jul 2026'],
  [
    'what haven’t I packed yet',
    '3 items',
    'Floor lamp, Wine glasses, Hall mirror',
  ],
  ['what does Sam have', 'lent to Sam', 'Step ladder, Tent'],
  [
    'any warranties running out soon?',
    'by 8 Apr 2027',
    'Samsung TV, iPhone 16',
  ],
]);

table('what about them', [
  ['serial number of my TV', '0AB73CKT400', 'Samsung TV'],
  ['is the drill in the kitchen', 'in the Garage (Red toolbox)'],
  ['is my grey hoodie clean', 'is in the laundry'],
  ['cost per wear of my camel coat', '$22.31 a wear'],
  ['did i make a loss on the ps4', '$279 less'],
  ['how much have I spent on repairs for the bike', '$205'],
  ['tyre pressure for bike', '90 psi'],
  ['whats the policy number', 'HC-204817'],
  ['when is the bike due a service', '3 May 2027'],
  ['what did I wear yesterday', 'First frost'],
  ['what’s planned for saturday', 'Market morning'],
]);

table('when', [
  ['How much did I spend today?', '$89', 'Bluetooth speaker'],
  ['what did i spend last year', '$3,971 for 16 items bought in 2026'],
  ['what did i spend in the last year', 'since 8 Jan 2026'],
  [
    'what did i buy in december',
    'December 2026',
    'Grey cashmere sweater, Wine glasses',
  ],
  ['what did I buy between march and june 2025', '1 Mar 2025 and 30 Jun 2025'],
  ['what did i buy on boxing day', '26 Dec 2026', 'Grey cashmere sweater'],
  ['what did I buy last Sunday', '3 Jan 2027', 'Floor lamp'],
]);

table('how', [
  ['Top 3', 'most valuable', 'Engagement ring, Grey sofa, MacBook Pro'],
  ['cheapest thing in kitchen', '$45', 'Kettle'],
  ['how many dining chairs', '6 dining chairs'],
  ['average price of my shoes', '$119.17'],
  ['what percent of my total is electronics', '19%'],
  ['which room has the most stuff', 'Bedroom has the most: 41 items'],
  [
    'did i spend more in 2025 or 2026',
    '2025 has the most: $4,785, a difference of $814',
  ],
  ['is my laptop worth more than my camera', 'by $637.02'],
  [
    'what is worth more than my laptop',
    '2 items',
    'Engagement ring, Grey sofa',
  ],
]);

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

table('remarks and follow-ups', [
  ['hey I’m looking for the drill, any idea where I put it?', 'in the Garage'],
  ['I’m moving next month, what’s in the attic?', '4 items in the Attic,'],
  ['I’m skint, what could I flog', 'could resell'],
  ['whats in the kitchen > And in the garage?', '8 items in the Garage'],
  ['what did i spend last year > and in 2025? > just on clothes', '$1,295'],
  ['most expensive thing i own > thanks > where is it', '(Safe)'],
  [
    'how many pairs of shoes > how many are black?',
    '2 black',
    'Black loafers, Black heels',
  ],
  [
    'how many appliances do i have and whats the newest',
    '“Espresso machine” is the most recently',
  ],
  [
    'top five not counting the ring > just electronics',
    '10 items in Electronics',
  ],
  [
    'what should i wear > it’s raining > what about for work',
    'For work on a mild, wet day',
  ],
  ['who has my tent > what else does he have', 'Sam', 'Step ladder, Tent'],
  ['where is my drill > What is it all worth?', '85 items'],
  ['when did I buy the sofa and how much was it', '$1,900'],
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

table('words that are easily misread', [
  ['whats in the attic > and whats all that worth', '$489.77'],
  ['which room has the most money in it', 'Bedroom has the most: $6,730.66'],
  [
    'how many more years will the washing machine last',
    'left of its 10-year life',
  ],
  ['whats on the clear out list', '3 items on “January clear-out”'],
  ['whats on my shopping list', 'You have 3 lists'],
  ['has my stuff gone up in value since last month', 'is $19,684.97 today'],
  ['warranty reminders', '8 open warranty reminders'],
  ['what should i sell thats worth over 500', 'over $500', 'Mirrorless camera'],
  ['which outfits havent i worn this month', 'Each has been worn 1 time'],
  ['what psi do my bike tyres need', '90 psi'],
  ['what kitchen things could go to charity', 'donated', 'Bread maker'],
  ['clothes i havent worn in a year', '2 garments', 'Tan sandals, Straw hat'],
]);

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

table('a constraint that has no bearing on the answer is owned up to', [
  [
    'I’m moving next month, what’s in the attic?',
    'no account of “moving” or “next month”',
  ],
  ['i only have 50 dollars, whats due', 'no account of “$50”'],
  ['save 2000 by december at 100 a month', 'no account of “by december”'],
  ['what needs replacing in 2030', 'no account of “in 2030”'],
  ['what should i sell or repair', 'no account of “sell”'],
  ['whats the oldest thing i should donate', 'no account of “oldest”'],
  ['what should i wear, not formal', 'no account of “not formal”'],
]);

test.each([
  'what should i wear today',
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
  expect(converse(question).reply.text).not.toContain('no account');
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

table('what a question only points at', [
  [
    'which box are the records in > what else is in that box',
    'in Box 3',
    'Vinyl records, Wedding album',
  ],
  [
    'where are the cookbooks > anything else in the same box',
    '3 items in Box 2',
  ],
  [
    'where is the bread maker > what else is in there',
    'Corner cupboard',
    'Wine glasses, Bread maker',
  ],
  ['which box is worth the most > whats in it', '2 items in Box 3'],
  [
    'who makes the camera > what else do i have from that brand',
    '$849.68',
    'Mirrorless camera, Headphones',
  ],
  [
    'what did i buy the same day as the loafers',
    '$440 for 3 items bought on 25 Jan 2025',
  ],
  [
    'is the pan in the same box as the records',
    'Box 3',
    'Cast-iron pan, Vinyl records',
  ],
  [
    'when did i last wear the heels > what else did i wear that day',
    'Little black dress',
  ],
  [
    'what did i wear on monday > did i buy anything that day',
    'no items bought on 4 Jan 2027',
  ],
  ['how much did i spend in 2024 > and the year before', 'bought in 2023'],
  ['what did i wear last tuesday > and the day after', 'Park run'],
  [
    'how old is my phone > and the laptop > which is worth more',
    '2 items from the last answer, “MacBook Pro” is the most valuable',
  ],
]);

table('everyday wording', [
  [
    'kettle is playing up, fix it or buy a new one?',
    'A new one would cost about $59',
  ],
  ['kettle broke what now', 'Repair it'],
  ['is it worth hanging on to the bread maker', 'Donate it'],
  ['do i really need the pressure washer', 'Sell for about $100'],
  ['where is the guitar > do i still need it', 'Sell for about $480'],
  ['how many days til the move', '71 days to go'],
  ['how many days till the clear out', '8 days to go'],
  ['which outfit did i wear last', '“First frost” is the most recently worn'],
  ['can i wear park run tomorrow', '“Teal running top” is in the laundry'],
  ['how many wine glasses > how much each', '$11.89 each'],
  ['is there anything i bought twice', 'did not follow'],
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

test('looks are built around the garment, and follow on', () => {
  const { looks } = converse(
    'what goes with my green skirt? > and for work?',
  ).reply;
  expect(looks).toHaveLength(3);
  for (const { itemIds, occasion } of looks) {
    expect(namesIn(itemIds)).toContain('Green skirt');
    expect(occasion).toBe('work');
  }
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

test('any conversation gets an answer that can be stored', () => {
  const word = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...cueBook().keys()) },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        ...'my,the,it,those,did,should,is,drill,jeans,green skirt,clothes,garage,Sam,futon,rug,box 2,3,0,$500,9999999999999999999999,2026,31 february,last year,by june,in 999 years,?'.split(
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
        chatResponseSchema.parse({ ...reply, source: 'built-in' });
      },
    ),
    {
      seed: Number(process.env.SEED ?? 7),
      numRuns: Number(process.env.RUNS ?? 300),
    },
  );
});
