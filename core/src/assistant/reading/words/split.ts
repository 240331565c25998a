import { parseDecimal } from '../../../basics/money';
import { fold } from '../../../basics/text';
import { plainName } from '../../things/names';

/** Stands for any mark that ends a clause. */
export const BREAK = ',';

const REWRITES: [RegExp, string][] = [
  [/\b(can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [
    /\b(do|does|did|is|are|was|were|have?|has|had|[sw]h?ould|could)n'?t\b/g,
    '$1 not',
  ],
  // "I do not have a tent, do I?" denies nothing.
  [
    /\b(is|are|was|do|does|did|have|has) not ([^,]+), \1 (i|we|it|they)\b/,
    '$1 $2',
  ],
  [/\b(what|where|who|when|how|that|there|it|\w+thing)'s\b/g, '$1 is'],
  [/'s(?= (an?|been|gone|not|so|too|on|in|just|still)\b)/g, ' is'],
  [/\bcalendar (?=year|month|\d{4})|^(please )?state (?=the|how|wh)/g, ''],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'m\b/g, ' am'],
  [/'d(?= (i|we) (wear|buy|pay|spend)\b)/g, ' did'],
  [/'d(?= (get|make|fetch)\b)/g, ' would'],
  [/'d\b/g, ''],
  [/\b(i|it|they) loose\b/g, '$1 lose'],
  [/^(ok\w*,? |and )?last one\b/, ''],
  [/^wears (?=my|the)/, 'where is '],
  [/\bs\/n\b/g, 'serial'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\/ ?(mo|month|wk|week|wear|use)\b/g, ' per $1'],
  [/\b(no|vs|approx)\./g, '$1'],
  [/(\d)(k|mo|mos|mths|months?|wks?|weeks?|yrs?|years?|days?|x)\b/g, '$1 $2'],
  [/\bmost (old|new|young)\b/g, '$1est'],
  [/\bmore (old|new|young)\b/g, '$1er'],
  [
    /\bthis (week|month|year) (than|or|and|vs|with|to) last\W*$/,
    'this $1 $2 last $1',
  ],
  [/\bthe (january|summer|boxing day|black friday) sales?\b/g, '$1'],
  [
    /^(?:and )?(?:from|of|out of|among) (?:these|those|them),? ([^?]+)/,
    '$1 of those',
  ],
  [/\bi (can |should |must )?dress\W*$/, 'i $1wear'],
  [/\bhow (?:much|many) (old|often|long)\b/, 'how $1'],
  [/\bnot? more (?=in |under |covered)/, 'no longer '],
  [/\b((?:first|second) half)\W*$/, '$1 of the year'],
  [/\bwood (?=it?\b)/, 'would '],
  [/\b(?:in |from )?(\d{4}) or (?:later|after|newer)\b/g, 'since $1'],
  [/\b(my|the) (mobile|cell)\b(?! ?phone)/g, '$1 phone'],
  [/\b(more|less) (?:of|that|then) (?=\W?\d)/g, '$1 than '],
  [
    /\b(and|so) (i )?(was |am )?(wonder\w*|(want|need|like)\w* to know)\b/g,
    ',',
  ],
  [/\bthe (christmas|easter)\W*$/, '$1'],
  [/\bto buy ([\w ]{1,40}) (?:again|new)\W*$/, 'to replace $1'],
  [/ 2 (?=(replace|sell|fix|wear|buy|donate|save)\b)/g, ' to '],
  [/\b(?:the )?(week|month|year) (?:passed|past)\W*$/, 'last $1'],
  [/\bthe before (week|month|year)\b/, 'the $1 before'],
  [
    /\b((what|which \w+) (do |should |can )?i( can)?|never) (put|dressed)(?= for (?!sel|sal)|\W*$)/,
    '$1 wear',
  ],
  [/^and (less|more)\W*$/, 'what about $1'],
  [/\blike a new\b/, 'want a new'],
  [/\bfor (?:the )?(summer|winter|spring|autumn)(?=.*\bsav)/, 'by $1'],
  [/\bnot (\w+) never\b/, 'never $1'],
  [/\bbeyond (?=\d{4})/, 'after '],
  [/\bdid i by\b/, 'did i buy'],
  [
    /\bin (?:a|one) (week|month|year)(?=.*\b(normally|usually|average))/,
    'per $1',
  ],
  [
    /\b((?:do|did|sh\w*d|can) i(?: last)?|what to) (?:wer|were|where|ware)\b/,
    '$1 wear',
  ],
  [/\b(closest|nearest) (to )?(the )?end of (\w+ ){0,2}life/, 'least life'],
  [/\b(what \w+ i sell?) for (?=\W?\d)/, '$1 to raise '],
  [/\bhow much (i can|can i|could i) ask\b/, 'how much should i ask'],
  [/^(so |and )?what (should|do) i do\W*$/, 'what should i do with it'],
  [/\bhave not (got )?(a thing|anything) to wear/, ', what to wear'],
  [/\bshould (it|they) go( then)?\W*$/, 'should i get rid of $1'],
  [/\ba new 1\W*$/, 'a new one'],
  [/^is (the|my) .+? the (?=(most \w+|\w+est) (?!one)\w)/, 'which is the '],
  [/(?:'s| just)? packed in(?=[.,!]| again)/, ' is broken'],
  [/\b(first|hot|got a|on a) date\b(?! (of|for|on the))/, 'date night'],
  [/\bprior to\b/g, 'before'],
  [/\bwhat does (it|that) (contain|hold)/, 'what is in it'],
  [/\b(biggest )?waste of money/, 'worst value'],
  [/\bjacket of jeans|jeans? jacket/, 'denim jacket'],
  [/^is (?=raining|snowing|(very )?(cold|hot)\b)/, 'it is '],
  [/\bmore (near|close)\b/, 'nearest'],
  [
    /^(what with|can not \w+(?=,)|had a \w* ?thought)[^,]*,|^if not,|\btypical[.!]/,
    '',
  ],
  [/\b(more \w+ or) more\b/, '$1'],
  [/\bit finished\b/, 'it expired'],
  [/\btop(\d)/g, 'top $1'],
  [/(\d|k) ?\+(?! ?\d)/g, '$1 or more '],
  [/# ?(?=\d)/g, ' '],
  [/#( of\b)?/g, ' number of '],
  [
    /\b((?:warrant|guarantee)\w*(?: \w+){0,4}) (finished|over\W*$)/,
    '$1 expired',
  ],
  [/[&+]/g, ' and '],
  [/>/g, ' over '],
  [/</g, ' under '],
  [/%/g, ' percent '],
  [/[$£€₹¥]+(?! ?\d)/g, ' dollars '],
  [/\b(a )?year and a half\b/g, '18 months'],
  [/\bmade from (?=selling|sales)/g, 'made by '],
  [/\bhalf a year\b/g, '6 months'],
  [/\b(had|have|took|take|about|it|say) a (year|month|week)\W*$/, '$1 1 $2'],
  [/\b(less|not (so|as|too)) (formal|smart|dressy|fancy)\b/g, 'casual'],
  [/\b(less|not (so|as|too)) (casual|relaxed|sporty)\b/g, 'smart'],
  [
    /\bmore (?=(casual|relaxed|formal|smart|dressy|professional|sporty)\b)/g,
    '',
  ],
  [/\b(party|work|office|casual|evening|weekend) look\b/g, '$1 outfit'],
  [/\b(than|over|under|least) half\b/g, '$1 50 percent'],
  [/\blost half\b/g, 'lost at least 50 percent'],
  [/\bthe (two|2) (of them|together)\b|\bthe two\W*$/g, 'both'],
  [/\b(nearly|almost|going) out of warranty/g, 'warranty ends soon'],
  [/\b(this|(the )?same) (time|month) last year\b/g, '12 months ago'],
  [/^is that (all|it|everything)\W*$/, 'anything else'],
  [/\bonce or twice\b/g, '1 to 2 times'],
  ...['first', 'second', 'third', 'fourth'].map((nth, at): [RegExp, string] => [
    new RegExp(`\\b(the )?${nth} quarter`, 'g'),
    `q${at + 1}`,
  ]),
  [/\b(a )?fortnight\b/g, '2 weeks'],
  [/\b(a )?decade\b/g, '10 years'],
  [/\b(the )?day before yesterday\b/g, '2 days ago'],
  [/\b(a )?couple (of )?(?=day|week|month|year|hundred|grand)/g, '2 '],
  [/\b(a )?few (?=day|week|month|year)/g, '3 '],
  [/\b(a|one) (?=hundred|thousand|grand\b|million)/g, '1 '],
  [/\bone (?=day|week|month|year|time)/g, '1 '],
  [/\b(box|top|than|number) one\b/g, '$1 1'],
  [/\b(only|just|than|least|worn|wore|used) once\b/g, '$1 1 times'],
  [/\b(only |just )?(a )?(few|couple of|handful of) times\b/g, 'under 5 times'],
  [/\bhow big is (?=(my|the) (wardrobe|closet|collection))/g, 'how many in '],
  [/\btwice\b/g, '2 times'],
];

/** Slips and shorthand too short, or too far off, for the speller. */
const SHORTHAND = {
  what: 'wat wot wht wut waht',
  'what is': 'whats wats wots whts',
  where: 'wher whr wer',
  'where is': 'wheres whers weres wers',
  'who is': 'whos',
  'when is': 'whens',
  'how is': 'hows',
  'that is': 'thats',
  'there is': 'theres',
  'i am': 'im',
  'i have': 'ive',
  'want to': 'wanna',
  'going to': 'gonna',
  'need to': 'gotta',
  'give me': 'gimme',
  'how much': 'howmuch',
  'how many': 'howmany',
  'not know': 'dunno idk',
  who: 'hoo',
  ever: 'evr',
  pack: 'pak',
  jewellery: 'jewels',
  sell: 'sel',
  which: 'wich whch witch',
  when: 'wen whn',
  how: 'hw hwo',
  much: 'mch mush',
  money: 'munny muny',
  use: 'yoose yuse',
  back: 'bak bck',
  many: 'mny',
  have: 'hav hv hve',
  should: 'shud shld shd',
  could: 'cud cld',
  would: 'wud wld',
  the: 'teh da th hte',
  my: 'mi ma ym',
  you: 'u ya',
  are: 'r',
  and: 'n nd adn',
  with: 'w wiv wth',
  about: 'abt bout',
  because: 'cos coz cuz bc cause',
  buy: 'biy',
  bought: 'baught bort bawt',
  was: 'woz wos wuz waz',
  wash: 'wosh',
  does: 'duz',
  is: 'iz',
  spend: 'spen',
  new: 'nu',
  there: 'ther',
  lost: 'lossed',
  clothes: 'cloths cloth clothings',
  guarantee: 'garanty garantee guaranty garantie',
  phone: 'telephone cellphone cellular fone',
  times: 'x',
  today: 'tdy 2day',
  tonight: 'tonite 2nite',
  tomorrow: 'tmrw tmr tmw tomoz 2moro',
  yesterday: 'yday',
  week: 'wk',
  weeks: 'wks',
  month: 'mo mth',
  months: 'mos mths',
  year: 'yr',
  years: 'yrs',
  last: 'lst',
  until: 'til untill',
  christmas: 'xmas',
};

/** Verbs whose past a learner may make with "-ed": "buyed", or even "boughted". */
const IRREGULAR = {
  buy: 'bought',
  pay: 'paid',
  cost: 'cost',
  spend: 'spent',
  sell: 'sold',
  wear: 'worn',
  lend: 'lent',
  give: 'gave',
  get: 'got',
  lose: 'lost',
  keep: 'kept',
  put: 'put',
  break: 'broken',
  throw: 'threw',
  make: 'made',
  take: 'took',
  ride: 'rode',
  leave: 'left',
};

const withEd = (verb: string): string[] => [
  verb.replace(/e?$/, 'ed'),
  `${verb}${verb.at(-1)}ed`,
];

const SPELT_OUT = new Map<string, readonly string[]>([
  ...Object.entries(SHORTHAND).flatMap(([meant, typed]) =>
    typed.split(' ').map(word => [word, meant.split(' ')] as const),
  ),
  ...Object.entries(IRREGULAR).flatMap(([verb, past]) =>
    [verb, past].flatMap(withEd).map(word => [word, [past]] as const),
  ),
]);

/** "One" is mostly a pronoun, so only a rewrite makes it a number. */
const NUMBERS = new Map([
  ...'two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, at) => [word, at + 2] as const),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((word, at) => [word, (at + 2) * 10] as const),
]);
const SCALES = new Map(
  Object.entries({
    k: 1e3,
    grand: 1e3,
    thousand: 1e3,
    lakh: 1e5,
    million: 1e6,
  }),
);
const CURRENCY = /^(dollars?|bucks?|usd|quid|pounds?|gbp|euros?|eur|rupees?)$/;

/** A date or a number, whose marks are its own, or else a mark that ends a clause. */
const NOT_A_WORD =
  /(\b\d{4}-\d\d-\d\d|\b\d+\/\d+(?:\/\d+)?|(?:[$£€₹¥] ?)?\b\d+(?:[.,]\d+)*\b|[,.;:?!…—–()]| - )/;

function tokenOf(part: string, locale: string): string {
  if (!/\d/.test(part)) return BREAK;
  const digits = part.replace(/^\D+/, '');
  const number = parseDecimal(digits, locale);
  if (number === null) return part;
  return digits === part ? `${number}` : `$${number}`;
}

/** The number that a word leaves, if it carries on from the one before it. */
function carriedOn(number: number, word: string): number | null {
  const small = NUMBERS.get(word);
  if (small) return number % 10 === 0 && number > small ? number + small : null;
  if (word === 'hundred') return number + (number % 1000) * 99;
  const scale = SCALES.get(word);
  return scale ? Math.round(number * scale) : null;
}

function withDigits(words: string[]): string[] {
  const read: string[] = [];
  for (const word of words) {
    if (word === 'half' && /^\d+ and a$/.test(read.slice(-3).join(' '))) {
      read.splice(-3, 3, `${read.at(-3)}.5`);
      continue;
    }
    const [, sign, digits] = /^(\$?)([\d.]+)$/.exec(read.at(-1) ?? '') ?? [];
    const number = digits ? carriedOn(Number(digits), word) : null;
    if (number !== null) read.splice(-1, 1, `${sign}${number}`);
    else if (digits && CURRENCY.test(word)) read.splice(-1, 1, `$${digits}`);
    else read.push(`${NUMBERS.get(word) ?? word}`);
  }
  return read;
}

/** Plain words, with breaks between clauses. "Two grand" is `2000`, and money `$5`. */
export function splitWords(typed: string, locale: string): string[] {
  const text = REWRITES.reduce(
    (soFar, [pattern, meant]) => soFar.replace(pattern, meant),
    fold(typed),
  );
  return withDigits(
    text
      .split(NOT_A_WORD)
      .flatMap((part, at) =>
        at % 2 ? tokenOf(part, locale) : plainName(part).split(' '),
      )
      .filter(Boolean)
      .flatMap(word => SPELT_OUT.get(word) ?? word),
  );
}
