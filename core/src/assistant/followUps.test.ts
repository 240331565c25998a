import { expect, test } from 'vitest';

import { converse, namesIn, table } from '../../test/fixedHome/converse';

table('remarks and follow-ups', [
  ['hey I’m looking for the drill, any idea where I put it?', 'in the Garage'],
  ['I’m moving next month, what’s in the attic?', '4 items in the Attic,'],
  ['I’m skint, what could I flog', 'could resell'],
  ['whats in the kitchen > And in the garage?', '8 items in the Garage'],
  ['what did i spend last year > and in 2025? > just on clothes', '$1,295'],
  ['most expensive thing i own > thanks > where is it', '(Safe)'],
  [
    'how many pairs of shoes > how many are black?',
    '2 pairs of black shoes',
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
    '“MacBook Pro” is the most valuable, by $394.51',
  ],
]);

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

table('“those” are named by what found them, which a follow-up may change', [
  [
    'whats in the garage > which of those are lent out',
    '2 items in the Garage lent out',
  ],
  [
    'whats in the garage > which of those are lent out > and in the living room?',
    'lent to Priya',
    'Projector',
  ],
  [
    'what did i buy in december > how much are they worth > and november?',
    '$340.97',
    'Headphones',
  ],
  [
    'whats in the office > how many of them are sony > what about apple',
    'in the Office',
    'MacBook Pro',
  ],
  [
    'top 5 > which of them have no receipt > what about photos',
    'no photo',
    'Fridge freezer, iPhone 16',
  ],
  [
    'what havent i worn in 3 months > how much could i get for them > only the dresses',
    'Together that is $118',
  ],
  [
    'whats my newest gadget > does it have a warranty > and the oldest?',
    'no warranty',
    'Inkjet printer',
  ],
  [
    'which warranties run out this year > which one goes first',
    'first to leave warranty',
    'Samsung TV',
  ],
  [
    'which shoes have i worn most > when did i get them',
    '25 Jan 2025',
    'Black loafers',
  ],
  [
    'whats in the living room > anything over $500? > under 100?',
    '3 items in the Living room worth under $100',
  ],
  ['what do i have from zara > how much did i spend there', '$385'],
  ['when did i last ride my bike > how many times in total', '30 times'],
]);

table('a part of the last answer, or what it left out', [
  [
    'my electronics > which of those are under warranty > and which arent?',
    '6 items besides those, worth $1,038.31',
  ],
  [
    'which of my jackets cost the most > how often have i worn it > what about the others',
    '9 times',
    'Denim jacket',
  ],
  ['whats idle in the office > what about the rest of the house', '12 items'],
  [
    'whats on the moving list > how much of it is packed > whats left',
    '3 items',
    'Floor lamp, Wine glasses, Hall mirror',
  ],
  [
    'whats in the office > whats the second one worth',
    '$569.89',
    'Standing desk',
  ],
  [
    'whats in the office > whats the second one worth > and the last one?',
    '$14',
    'Inkjet printer',
  ],
  [
    'the last thing i bought > and before that?',
    'after “Bluetooth speaker”',
    'Floor lamp',
  ],
]);

table('several answers at once', [
  [
    'how much is the tv worth > and the sofa > and the fridge > total?',
    '$2,784.36',
  ],
  ['whats in the attic > and the garage > both together?', '$2,534.06'],
  [
    'how much did i spend in march > and june > which was more',
    'March 2026 has the most: $1,102, a difference of $183',
  ],
  [
    'what did i spend last month > is that more than the month before',
    'a difference of $73',
  ],
]);

table('a fragment that qualifies the last question', [
  ['what should i sell > not the guitar > or the camera', '4 idle items'],
  [
    'whats in the garage > ignore the lent ones',
    '6 items in the Garage not lent out',
  ],
  [
    'whats my most expensive appliance > second most?',
    '$699',
    'Espresso machine',
  ],
  [
    'whats worth the most in the kitchen > overall',
    'most valuable',
    'Engagement ring',
  ],
  [
    'how much did i spend in 2025 > break it down by category',
    'Electronics: $1,330',
  ],
  ['how much is my laptop worth > what about in a year', 'on 8 Jan 2028'],
]);

table('a follow-up neither drifts to the whole home nor repeats itself', [
  [
    'should i sell the rowing machine > what would i get',
    '$441',
    'Rowing machine',
  ],
  ['whats the ring worth > more than i paid?', 'gained $700'],
  ['most valuable furniture > second? > third?', '$525.75', 'Oak dining table'],
  [
    'things with no photo > in the office > and with a photo?',
    '2 items in the Office with a photo',
  ],
  [
    'what have i bought from ikea > only furniture',
    '3 IKEA items in Furniture',
  ],
  [
    'i need to raise 600 > without selling the camera > what if i keep the guitar too',
    'other than camera or guitar',
  ],
  ['what did the furniture cost > what about now', '$3,665.76'],
  ['what did the furniture cost > each?', 'did not follow “each”'],
  [
    'what did i spend in march > and april > and may > whats the average',
    '$397.33',
  ],
]);

table('a follow-up that names no figure keeps the last one', [
  [
    'how much did i spend on shoes > which was the most',
    '$170',
    'Brown Chelsea boots',
  ],
  ['what should i sell > how much for them', '$1,745'],
  ['what did i pay for the tv > how much is it now', '$521.18'],
  [
    'whats the guitar worth > if i sold it with the camera?',
    'Together that is $1,000',
  ],
  ['whats my total value > what was it a year ago', 'On 8 Jan 2026 it was'],
  [
    'whats my laptops warranty > and the phones > which ends sooner',
    '“iPhone 16” is the first to leave warranty',
  ],
]);
