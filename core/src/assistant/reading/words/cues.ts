import { without } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

// Each cue lists the words that give it. Commas part phrases, and a slash gives
// a choice of word. A phrase also matches with a word of SKIPPED inside it.

const ASKING = {
  what: 'what, which, show, list, tell, display, give me, give to me, pull/bring up, search, look up',
  where: `where, whereabouts, location/locations, locate/located, find, not find, seen, misplaced,
    looking/look/hunting for, were is/are/did/do, happened to, became of, what/which shelf/drawer/place`,
  when: 'when, date/dates, what/which day/date, how long ago, how soon',
  who: 'who, whom, which person/friend/borrower, anyone/anybody, someone/somebody',
  why: 'why, how come',
  how: 'how, best way, way/ways to, tip/tips',
  howMuch: 'how much',
  howMany: 'how many, count, number/no of, quantity/qty, tally, how much stuff',
  howLong: `how long, how much longer/time, how much more time, how many days/weeks/months/years,
    how many more days/weeks/months/years, long time, how much/many long`,
  whatAbout:
    'what/how about, same for/with/but, what if, meant, i mean, instead, make it/that',
  advice: `should/shall/ought, recommend/recommendation/recommendations, suggest/suggestion/suggestions,
    advise/advice, idea/ideas, opportunities, priority/priorities, candidates, time to, better to/off,
    pick, choose, option/options, worth it, convenient, worthwhile, any/no/much point`,
  opinion:
    'too many/much/few, enough, overpay/overpaid, good deal/buy, bargain, ripped off',
};

const JOINING = {
  and: 'and, or, plus, as well as, along with, nor',
  not: `not, no, never, neither, without, missing, lack/lacks/lacking, except, excluding/exclude/excl, apart/aside from,
    other/rather than, instead of, besides, minus, ignoring/ignore, leave/leaving out, non, yet to, not have got,
    hate/dislike, sick/tired/bored of, avoid/avoiding, skip/skipping`,
  have: 'have/has/had, is/am/are having, own/owns/owned, have/has got, got any, possess',
  thing: 'thing, item, piece, possession, object, asset, belonging',
  things: `things, items, pieces, possessions, objects, assets, belongings, stuff, gear, kit, equipment,
    products, goods, owt, anything, something, bits`,
  all: `everything, all, whole, entire, house, home, flat, apartment, inventory, contents, overall,
    whole lot, whole/entire house/flat/apartment/place`,
  one: 'one, ones',
  else: 'else, elsewhere, another, other/others, different, alternative/alternatives, shuffle, try again, any more',
};

const SHAPING = {
  most: 'most, highest, top, max/maximum, greatest, mostly, main, commonest, fastest, rank/ranked, sort/sorted by',
  least: 'least, lowest, fewest, shortest, bottom, min/minimum',
  best: 'best, better, nicest',
  worst: 'worst, worse, waste of money/cash, wasted money/cash',
  biggest: 'biggest/bigger, largest/larger',
  smallest: 'smallest/smaller',
  more: 'more, higher, greater',
  less: 'less, lower, fewer',
  than: 'than',
  compare:
    'compare/compared/comparison, vs/versus, against, relative to, difference, gap between, stack/stacks/measure/measures up',
  over: 'over, above, exceed/exceeding/exceeds/exceeded, upwards/north of, in excess of',
  under: 'under, below',
  atLeast: 'at least, no/not less than, or/and more/over/above/up',
  atMost: 'at most, up to, no/not more than, or/and less/under/below/fewer',
  between: 'between',
  around: 'around, roughly, approximately/approx',
  second:
    'second/2nd, third/3rd, fourth/4th, fifth/5th, runner up, after/before that',
  last: 'last, latest, most recent/recently, last time',
  first: 'first, earliest',
  next: 'next, soonest/sooner, closest/nearest, more/most near/close/soon, upcoming, coming up',
  longest: 'longest/longer',
  total:
    'total/totals, altogether, sum, combined, add/adds/added up, come/comes to, in all, all told, grand total',
  average:
    'average/avg, the mean, typical/typically, usually/normally, per item/piece/thing',
  share: 'percent/percentage, share, proportion, fraction',
  each: 'by, per, each, every',
  breakdown:
    'breakdown, break/broken down, break that/this/those down, split, spread, distribution, grouped',
};

const DIMENSIONS = {
  room: 'room/rooms',
  category: 'category/categories',
  brand:
    'brand/brands, manufacturer, maker, who made/makes, what make, make and/of, model/models, model number/no',
  colour: 'colour/colours/color/colors, palette',
  kind: 'kind/kinds, type/types, sort/sorts',
  status: 'status',
  condition:
    'condition, shape, state, nick, sort/kind of condition/shape/state/nick',
  box: 'box/boxes, moving box/boxes',
  month: 'month/months, monthly, a month, pm',
  week: 'week/weeks, weekly, a week',
  year: 'year/years, yearly, annual/annually, a year',
};

const MONEY = {
  value:
    'worth, value/values/valued, valuation, market valuation, net worth, tied up, appraised, estimate',
  valuable: 'valuable/valuables, high value/worth, big ticket, precious',
  money: 'money, cash, funds, dollars, amount',
  book: 'book value',
  cost: 'cost/costs/costing, run me/us, price/prices/priced',
  pay: 'pay/paid/paying, purchase/original/buying price/cost/total, set me/us back, when was/were new, shell/shelled/fork/forked out',
  spend: `spend/spent/spending/spends, get/got/went/burn/burned through, splurge/splurged, splash/splashed, blow/blew/blown, outlay,
    expense/expenses/expenditure, the damage, invest/invested, drop/dropped/went/gone on, sunk, put into, money go/goes/going/went/gone/used`,
  dear: 'expensive, pricey, costly, dear',
  dearest: 'priciest/pricier, dearest/dearer, costliest',
  cheap: 'cheap, cheapest/cheaper, inexpensive',
  fetch: `resale, fetch/fetches/fetched, get/got/go/goes/went/sell/sells/ask/charge for, resale/resell/selling/sale/asking/fair/market price/value,
    get/got much/anything/lot/more for, should/could/can charge, should ask, can/could ask for, how much can/could ask, amount/price/sum to ask/charge, second hand, secondhand, ebay, vinted, marketplace, craigslist, trade in, worth used`,
  earn: 'make/made, can/could/would gain, earn/earned/earnings, made/earned from selling/sales, did make from selling, raise/raised, bring/brought in, proceeds, income, recoup/recouped, receive/received',
  newOne: `a new, new one/ones, one new, buy/get another, buy/buying/cost/costs/price new/again, rebuy, from scratch, new price`,
  disaster:
    'burn/burns/burned/burnt down, fire, flood/flooded, burgled/burglary, robbed, stolen/nicked',
  loss: `depreciation/depreciated/depreciate/depreciates/depreciating, loss/losses, profit, net loss/gain/profit,
    lose/lost/loses/losing value/money, gone/go/went/going down, dropped/drop/fallen/fell, devalued, am/are down, make/made anything/much/money on, out of pocket`,
  lose: 'lose/lost/loses/losing',
  holdValue:
    'hold/holds/held/holding/keep/keeps/kept/retained value, retain/retains/retained, hold/holds/held/holding/keeps/kept their/its value',
  gained:
    'gained/gain/gaining, appreciated/appreciate/appreciating, gone/go/went/going up, increased, risen, grown',
  trend:
    'trend/trending, changed, up or down, gone/go/went/going up or down, over time, value change/history',
  ownership: `ownership, cost/costs to own, cost me to own, owning, true/real/lifetime cost,
    including/with/counting repairs/maintenance/upkeep`,
  perUse:
    'per/each/a wear/use/ride/wearing, for/cost/costs each/every time, each/every go/outing, per time/coffee/cup/loaf/go/outing, cpw',
  goodValue: 'value for money, bang for buck, money/moneys worth',
  lowValue:
    'low value, worthless, junk, not worth much/anything, worth little/nothing, worth almost/nearly/very little/nothing, next to nothing',
  unvalued: 'unvalued, unpriced',
  foreign:
    'currency/currencies, foreign, abroad, euro/euros/eur, pounds/gbp/sterling, yen, rupees',
};

const EVENTS = {
  buy: 'buy/buys/buying, bought, purchase/purchases/purchased, acquire/acquired/acquisition/acquisitions, picked up, shopping, treat/treated myself',
  get: 'get/got/gotten/getting',
  added: 'added, did add, entered, addition/additions',
  age: 'how old/new, how much/many old, age/ages',
  oldest: 'oldest/older, most/more old, had/owned longest',
  newest: 'newest/newer, youngest, most/more new/young',
  life: 'life, lifespan, lifetime, life expectancy, service/working life, lasts, survive, gives up/out',
  pastLife:
    'past/beyond their/its life/lifespan/expected/useful, past/beyond life/lifespan/expected, fully depreciated, outlived',
  wear: 'wear/wears/wearing, wore, worn, put/have/had on, have dressed, have not anything/thing to wear, have not got anything/thing to wear',
  use: 'use/uses/used/using/usage, utilised/utilized/utilisation/utilization, touch/touched, ride/rode/ridden, play/plays/played',
  often:
    'often, times, frequently/frequent, regularly, daily, every day, how many times, how much often, a lot, all time',
  favourite:
    'favourite/favourites/favorite/favorites/fave/fav, go to, most useful',
  idle: `idle, inactive, dormant, unused, underused, under used, neglected/neglecting, gathering/collecting dust, dusty, forgotten,
    sitting/lying/laying around/there/about, just sitting/sits/sit, going to waste, untouched, taking up space/room`,
  rarely:
    'rarely, seldom, hardly, barely, no longer, stopped, in/for ages/while/forever/months, in/for/since long time/while',
  unworn: 'unworn, tags on',
  sell: 'sell/sells/selling, resell, for resale, resale opportunities/ideas/candidates/suggestions/advice, flog, offload, cash in, put up for sale, can/could/should put for sale, recommended for sale',
  sold: 'sold, sales, sale of, flogged, offloaded',
  donate:
    'donate/donating, give/giving, give/giving away, charity, poor people, charity/thrift shop/store, goodwill, donation',
  donated:
    'donated, donations, gave/given, gave/given away, gave/given for/to/as/in donation/charity, gone/went to charity/goodwill',
  letGo: `rid, shot of, to throw, throw the/my, declutter/decluttering, clutter, throw/throwing/chuck/toss/clear/clearing out/away, chuck, toss, ditch, bin/scrap/dump/trash/throw it/them/or, of go, or bin/scrap/dump/trash, should/can/just bin/scrap,
    let go, part with, downsize/downsizing, purge, cull, can/could go, do/live without, dispose, clearout,
    take to tip/dump, free up, make/save/need space/room`,
  gone: 'no longer have/own/owned/mine, not have/own/mine anymore, got/gotten rid, threw/thrown, parted with, disposed',
  archived: 'archived, in archive, did archive',
  forSale:
    'for/on sale, put for sell, listed, am/are selling, trying to sell, on market, marked to sell',
  active: 'active, in use',
  lend: 'lend/lent/lending, loan/loans/loaned, borrow/borrowed/borrowing/borrower/borrowers, owe/owes',
  back: 'back, return/returned/returning, give/gave/given/get/got/getting/bring/brought back, chase/chasing',
  due: 'due, fall/falls/falling due, outstanding, pending',
  overdue: 'overdue, late, past due, behind on, missed',
  reminder: `reminder/reminders, todo/todos, need/have to do, need/needs doing, to do list, tasks, chores, attention, forgetting,
    to/should/must deal with, need to remember, agenda, deadlines, renew/renews/renewal/renewing`,
  warranty: 'warranty/warranties, guarantee/guarantees/guaranteed, applecare',
  covered: 'covered, have/has cover',
  expire:
    'expire/expires/expiring/expiry/expiration, run/runs/running out, end/ends/ending, finish/finishes/finishing, lapse/lapses',
  expired:
    'expired, ran out, has/have/already run out, ended, lapsed, out of warranty/guarantee, no/not longer/more under/in/covered',
  pack: 'pack/packing, finished packing',
  packed: 'packed, boxed',
  unpacked: 'unpacked, need/needs packing, to packed/boxed',
  laundry:
    'laundry, need to do laundry/washing, wash/washing/washed, dirty, in hamper, laundry basket, dry cleaners',
  clean: 'clean/cleaning',
  stored: 'stored, storage, stashed, packed away, have put away',
  store:
    'store/storing, put/pack away, put/go/move in/into/to storage, storage tips/advice/ideas',
  keep: 'keep/keeping, if kept, hang/hold/hanging/holding on/onto, do with/about, do need it/them',
  care: 'care, look/looking after, maintain/maintaining, descale/descaling, protect',
  repair:
    'repair/repairs/repairing, fix/fixes/fixing, mend/mending, service/services/servicing, maintenance, upkeep',
  quote: 'quote/quotes/quoted',
  repaired:
    'repaired, fixed, mended, serviced, maintained, looked at, tuned/descaled/sharpened/overhauled, work done, repair/service/maintenance history/log/record/records',
  broken: `broken/broke/busted/bust, died/dead/dying, faulty, leaking/leaks, cracked, smashed, kaput, torn, ripped, snapped,
    jammed/jamming, overheating, rattling, flickering, glitching, keeps jamming/crashing/freezing/stopping, cutting out,
    not/stopped/quit working/functioning, malfunctioning, defective, not work/start/charge/drain/spin, not turn/turning/switch on, playing/acting up,
    on blink/fritz, has packed up/in, conked, on last legs, on its/their last legs, keeps breaking, broke down, making noise`,
  replace: `replace/replaced/replacing/replacement/replacements, upgrade/upgrading, wear/wears/wearing out,
    to/will break/die/fail, to/will conk/give out, to change/substitute, need/must change the/my, change it/them, end of life, end of its/their life, end of its/their useful life, on way out`,
  insure: `insure/insured/insurance/insuring, cover/coverage, claim, underinsured, contents/home insurance/cover`,
  uninsured: 'uninsured',
  policy:
    'policy, policy number/no, policyholder, insurer, insured with/by, insurance company/provider',
  save: 'save/saving/savings/saved, set/put/putting/setting aside/by, tuck/stash/sock/squirrel away, set/put/putting money/something aside/by, afford, budget/budgeting/budgeted',
  plan: 'plan/plans/planned/planning, scheduled, lined up, calendar',
  lists: 'lists, reports, trips',
};

const DETAILS = {
  serial:
    'serial/serials, serial number/numbers/no/num, sn, imei, frame number, number of series',
  barcode: 'barcode/barcodes, bar/qr code, upc, ean',
  fabric: 'fabric, material, made of/from, what season/pattern',
  notes:
    'note/notes/noted, did write, wrote/written, comments, maintenance/insurance/resale/policy note/notes',
  story:
    'story/stories, history, memory/memories, backstory, gave me, come/came from, special about',
  papers:
    'receipt/receipts, invoice/invoices, papers/paperwork, documents/docs/documentation, manual/manuals, proof, proof of purchase',
  photos:
    'photo/photos, picture/pictures, pic/pics, image/images, photograph/photographs/photographed',
  about:
    'details/detail, info/information, me/know/everything about, describe, deal with',
  sentimental:
    'sentimental, sentimental/emotional value, irreplaceable, mean/means something/lot/most, treasured, cherished',
  mint: 'new/mint/perfect condition, best condition/shape/state/nick, brand/like/as new, condition new',
  good: 'good/great/decent condition/shape/nick/state',
  fair: 'fair, fair condition/shape',
  poor: 'poor, poor/terrible condition/shape/state, worn out, falling apart, knackered, wrecked',
  shabby:
    'bad/rough/worst condition/shape/state/nick, damaged, tatty, shabby, scruffy, battered, beat up, worse for wear',
  unrecorded: `alternative/alternatives to, house/flat/apartment worth, time is it, size/sizes, weigh/weighs/weight, heaviest/lightest/tallest/widest, dimensions, measurements, height/width/depth,
    how big/tall/wide/heavy/large, what/which shop/store/website, retailer, seller, online, password, pin, wattage,
    electricity, energy, mileage, phone number, address, tax/taxes, premium, deductible, excess, rent, mortgage,
    salary, bank, credit card, bill/bills, groceries, food, forecast, rained/snowed, recall/recalled, battery life/health,
    most/least important, buy/bought on sale, buy/bought second hand, buy/bought used/secondhand, get/got for christmas/birthday`,
};

const DRESSING = {
  outfit:
    'outfit, ensemble, a look, ootd, put/throw together, get dressed, dress me/for, should/do dress',
  gap: 'gap/gaps, missing from/in wardrobe/closet, wardrobe/closet missing/lack/lacking/need',
  outfits: 'outfits, looks, combos/combinations',
  goesWith: `go/goes/going/work/works/pair/pairs/paired/wear/put/team/combine/combines/good/well/nice/ok/okay/best with, match/matches/matching, can combine,
    go/work together, goes good/well/best, can/could go with, get away with, style/styling, pair it/them, clash/clashes`,
};

const TALKING = {
  overview:
    'overview, summary, summarise/summarize, rundown, stats, snapshot, big picture, how am doing',
  help: 'help, hello, hi, hey, can you do, can ask, can ask for help, who/what/how are you, does this work, good morning/afternoon/evening',
  thanks: 'thanks/thx/ty/ta, thank you, cheers, bye/goodbye, never mind',
  command: `add, mark, delete, remove, rename, change, update, edit, set, log, create, remind me to, book me/us, order, email,
    send, call, text, archive, export, print`,
};

const CUE_WORDS = {
  ...ASKING,
  ...JOINING,
  ...SHAPING,
  ...DIMENSIONS,
  ...MONEY,
  ...EVENTS,
  ...DETAILS,
  ...DRESSING,
  ...TALKING,
};

export type Cue = keyof typeof CUE_WORDS;

const cuesIn = (...groups: object[]): Cue[] =>
  groups.flatMap(Object.keys) as Cue[];

export const QUESTION_CUES = [
  ...without(cuesIn(ASKING), 'advice', 'opinion'),
  'age' as const,
];
export const MONEY_CUES = cuesIn(MONEY);
export const EVENT_CUES = cuesIn(EVENTS);
export const DIMENSION_CUES = cuesIn(DIMENSIONS);
/** These say what is wanted, and the rest only how. */
export const SUBJECT_CUES = cuesIn(
  DIMENSIONS,
  MONEY,
  EVENTS,
  DETAILS,
  DRESSING,
);

export const SKIPPED = new Set(
  'i we my our the a an it them be been still ever really actually currently'.split(
    ' ',
  ),
);

function spellingsOf(phrase: string): string[] {
  return phrase
    .trim()
    .split(' ')
    .map(choice => choice.split('/'))
    .reduce((starts, words) =>
      starts.flatMap(start => words.map(word => `${start} ${word}`)),
    );
}

/** Every phrase of a table that is written as above, with its key. */
export function phrasesIn<Key extends string>(
  table: Record<Key, string>,
): [phrase: string, key: Key][] {
  return (Object.entries(table) as [Key, string][]).flatMap(([key, phrases]) =>
    phrases
      .split(',')
      .flatMap(spellingsOf)
      .map((phrase): [string, Key] => [phrase, key]),
  );
}

export const cueBook = once(() => new Map(phrasesIn(CUE_WORDS)));
