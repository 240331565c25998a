import { table } from '../../test/fixedHome/converse';

table('the measure that was asked for is the one given', [
  ['did i sell the golf clubs > did i lose much on them', '$325 less'],
  ['How much money costs today my camera?', 'worth $508.71 today'],
  ['How many years more can work my dishwasher?', '16 months left'],
  ['will my fridge make it another five years', '9 years left'],
  ['how much has the macbook depreciated since purchase', 'lost $853.27'],
  ['sofa resale vs value', 'about $779. It is worth $1,308.74'],
  ['did i spend over a grand in march', '$102 more than $1,000'],
  ['which items have less than two years of life left', '20 items'],
  ['how has the value changed since june 2026', 'up $767.49'],
  ['how many times did i wear the blazer by month', 'not follow'],
]);

table('a plan looks as far ahead as it is asked to', [
  [
    'what needs replacing within two years',
    '12 items may need replacing by 8 Jan 2029',
  ],
  ['what needs replacing', 'not in use: “Inkjet printer”'],
  [
    'what needs maintenance in the next six months',
    '2 items with maintenance due by 8 Jul 2027',
  ],
  [
    'how much should i save to replace the dishwasher next year',
    'in 12 months, by 1 Jan 2028',
  ],
]);

table('a new test replaces the last on its field, and the rest stand', [
  [
    'which warranties expire in the next 90 days > which ones have already expired',
    '4 items whose warranty has ended',
  ],
  [
    'which appliances have expired warranties > which ones are still active',
    '2 items in Appliances under warranty',
  ],
  ['things over 500 > which ones are under 100', '47 items'],
  ['things over 500 > which of those are under 100', 'no items'],
  ['what is due back this month > which are overdue', 'Step ladder'],
]);

table('a follow-up keeps the measure and the time', [
  [
    'what did i spend in 2026 > which month was the highest',
    'in 2026 fall under 10 months. By price paid, March',
  ],
  [
    'what did i spend on maintenance in 2026 > which item cost the most',
    'dearest to maintain',
    'Dishwasher',
  ],
  ['is the tv under warranty > for how much longer', 'until 1 Feb 2027'],
  ['spend march 2025 > and may?', 'May 2025'],
  ['wears of the camel coat since october > and in total?', '13 times'],
  ['idle stuff > top 3', 'Of your 14 items'],
  [
    'which category is worth most > and the second highest?',
    'Furniture has the most after Electronics',
  ],
  ['dresses > unworn?', 'never been worn', 'Red cocktail dress'],
  ['which outfit do i wear most > when did i last wear it', '4 Jan 2027'],
]);

table('a slip is read by its sound where nothing else fits', [
  ['whats my bike werth', '“werth” as “worth”', 'Road bike'],
  ['ware is my guitar', 'in the Living room'],
  ['wen did i last ware the leather jacket', '2 Jan 2027'],
  ['how meny pairs of shoes', '6 pairs'],
  ['most expensiv thing in the kitchen', '$1,100', 'Fridge freezer'],
  ['where is my boat', 'nothing called “boat”', ''],
]);

table('an aside or a verb is no part of a name', [
  [
    'I’m off on a trip next week and can’t find the blue suitcase',
    'in the Attic',
    'Blue suitcase',
  ],
  ['Christmas was expensive, what did I spend in December?', '$276'],
]);
