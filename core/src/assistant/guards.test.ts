import { expect, test } from 'vitest';

import { converse, namesIn, table } from '../../test/fixedHome/converse';

table('an answer gives what is asked outright, or asks', [
  ['list all purchases made in q4 2026', 'You paid $625 for 3 items'],
  ['how much did i get through in december', 'You paid $276'],
  ['what is the mean price of my electronics', 'average is $633.50'],
  [
    'how much was spent on repairs to the dishwasher',
    '“Dishwasher” has had $160',
  ],
  ['heels wears > how much it costs each time', '$40 a wear'],
  ['show all my clothes of black colour', 'You have 8 black garments'],
  ['what am i supposed to be taking to the charity shop', 'January clear-out'],
  ['total spending in calendar year 2026', 'You paid $3,971'],
  ['what is the value of what is due this week', 'not follow “value”'],
  ['give me the serial numbers of all appliances', '7 items in Appliances'],
  ['how much should i be putting away each month for a new sofa', 'a month'],
  ['save monthly to replace the dishwasher', '$54.07 a month'],
]);

table('a question that names no things keeps to the last one', [
  [
    'is my fridge haunted > what would a new one set me back',
    '$1,130',
    'Fridge freezer',
  ],
  [
    'camera age > If I sell, how much money I get?',
    '$520',
    'Mirrorless camera',
  ],
  [
    'is the tv under warranty > what is the exact expiry date',
    '1 Feb 2027',
    'Samsung TV',
  ],
  ['how old is my mattress > how much would one cost', 'mattresses typically'],
  ['bike age > how much costs one new', '$1,380', 'Road bike'],
  ['dishwasher age > how much i need for buy another', '$865', 'Dishwasher'],
  ['what outfit is planned for monday > when did i last wear it', '4 Jan 2027'],
  ['what would a new one cost', 'Which thing', ''],
  ['where is my drill > what should i sell', '6 idle items'],
  ['where is my drill > what is my total worth', '85 items'],
]);

table('a strange word passes where it can narrow nothing', [
  ['tabulate the things in the attic', '4 items in the Attic'],
  ['what is the notional value of my tools', '$495.05'],
  ['which things are classed as sentimental', '3 items marked'],
  ['what is the value of my inherited tools', '“inherited'],
]);

table('a remark is no part of the question', [
  ['I never wear dresses anymore, when did I last have one on?', '1 Jan 2027'],
  [
    'The washing machine is making a horrible noise, please tell me it’s still under warranty',
    'since 25 Dec 2026',
  ],
  [
    'Money’s a bit tight this month, what could I sell to raise about 500 bucks?',
    '$20 more than $500',
  ],
  [
    'Oh no, I left my headphones on the train, how much were they?',
    '$349',
    'Headphones',
  ],
  ['The car needs new tyres so I need 600 fast, what can I flog?', '$600'],
  [
    'I want to wear my leather jacket, what goes with it?',
    'with “Black leather jacket”',
  ],
]);

test('summer things wait until the weather is given', () => {
  const offered = (question: string) =>
    namesIn(converse(question).reply.itemRefs);
  const question = 'which shoes should i wear with my green skirt';
  expect(converse(question).reply.text).toContain('I assumed mild weather');
  expect(offered('what should i wear with my green skirt')).not.toMatch(
    /sandals|linen/,
  );
  expect(offered('what should i wear when it is hot')).toMatch(/sandals/);
});
