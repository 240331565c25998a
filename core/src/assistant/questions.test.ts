import { table } from '../../test/fixedHome/converse';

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

table('parts of the calendar, and times set by a thing', [
  ['what did i buy in the first half of 2026', '1 Jan 2026 and 30 Jun 2026'],
  ['what did i buy at the end of 2025', '1 Sep 2025 and 31 Dec 2025'],
  ['whats due for the rest of the month', 'due by 31 Jan 2027'],
  ['what did i spend last quarter', '$625'],
  ['what did i spend in the second quarter of last year', '$1,009'],
  ['what do i usually wear on mondays', '26 times on Mondays'],
  ['what did i buy after the headphones', '$475 for 4 items'],
]);

table('places, ages and upkeep', [
  [
    'whats in the kitchen cupboard',
    'Corner cupboard',
    'Wine glasses, Bread maker',
  ],
  ['whats under the bed', 'Nothing is recorded as kept under the bed', ''],
  ['whats next to the sofa', '12 items in the Living room'],
  ['how much is the stuff upstairs worth', 'rather not guess', ''],
  ['whats the average age of my appliances', '4 years old on average'],
  ['how much have i spent maintaining my bike', '$205'],
]);
