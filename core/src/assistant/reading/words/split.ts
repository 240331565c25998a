import { parseDecimal } from '../../../basics/money';
import { fold } from '../../../basics/text';
import { plainName } from '../../things/names';

/** Stands for any mark that ends a clause. */
export const BREAK = ',';

/** Only a verb can follow: "did I last", "what to". */
const BEFORE_A_VERB =
  '\\b((?:do|did|sh\\w*d|shall|can|could|will) (?:i|we)(?: last| ever| not)?|what to)';

/** How words are written, and not what they mean: that is for cues and senses. */
const REWRITES: [RegExp, string][] = [
  // Contractions and signs.
  [/\b(can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [
    /\b(do|does|did|is|are|was|were|have?|has|had|[sw]h?ould|could)n'?t\b/g,
    '$1 not',
  ],
  [
    /\b(what|where|who|when|how|that|there|(?:it|\w+thing)(?='))'?s\b/g,
    '$1 is',
  ],
  [/'s(?= (an?|been|gone|not|so|too|on|in|just|still|worn out)\b)/g, ' is'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'m\b/g, ' am'],
  [/'d(?= (i|we) (wear|buy|pay|spend)\b)/g, ' did'],
  [/'d(?= (get|make|fetch)\b)/g, ' would'],
  [/'d\b/g, ''],
  [/\bs\/n\b/g, 'serial'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\/ ?(mo|month|wk|week|wear|use)\b/g, ' per $1'],
  [/\b(no|vs|approx)\./g, '$1'],
  [/(\d)(k|mo|mos|mths|months?|wks?|weeks?|yrs?|years?|days?|x)\b/g, '$1 $2'],
  [/\btop(\d)/g, 'top $1'],
  [/(\d|k) ?\+(?! ?\d)/g, '$1 or more '],
  [/# ?(?=\d)/g, ' '],
  [/#( of\b)?/g, ' number of '],
  [/[&+]/g, ' and '],
  [/>/g, ' over '],
  [/</g, ' under '],
  [/%/g, ' percent '],
  [/[$£€₹¥]+(?! ?\d)/g, ' dollars '],
  // Words that sound like another, where only that other can stand.
  [new RegExp(`${BEFORE_A_VERB} (?:wer|were|where|ware)\\b`), '$1 wear'],
  [new RegExp(`${BEFORE_A_VERB} by\\b`), '$1 buy'],
  [/\bto by\W*$/, 'to buy'],
  [/\b(i|we|it|they) loose\b/g, '$1 lose'],
  [
    /(?<!\b(?:is|are|too) )\bloose(?= (value|money|the|most|much|on)\b)/,
    'lose',
  ],
  [/^(ok\w*,? |and |so )?wears (?=(my|our|the)\b)/, '$1where is '],
  [/\bwood (?=(i|it|we|they|an?)\b)/, 'would '],
  [/\b(more|less|(old|new|cheap|dear)er) then\b/g, '$1 than'],
  [/\b(more|less) (of|that) (?=\W?\d)/g, '$1 than '],
  [/ 2 (?=(replace|sell|fix|wear|buy|donate|save|get)\b)/g, ' to '],
  [/\b(a new|which) 1\b(?! (thing|item))/g, '$1 one'],
  [/\bfor (?=(have|get|raise) \W?\d)/, 'to '],
  // Degrees of formality.
  [/\b(less|not (so|as|too)) (formal|smart|dressy|fancy|posh)\b/g, 'casual'],
  [/\b(less|not (so|as|too)) (casual|relaxed|sporty)\b/g, 'smart'],
  [
    /\bmore (?=(casual|relaxed|formal|smart|dressy|fancy|posh|elegant|professional|sporty)\b)/g,
    '',
  ],
  // Words left out or out of order: "this year or last", "I have not, have I?"
  [
    /\b(and|so) (i )?(was |am )?(wonder\w*|(want|need|like)\w* to know)\b/g,
    ',',
  ],
  [
    /^((ok|so|and),? )?what (should|shall|do) i do( then| now)?\W*$/,
    'what should i do with it',
  ],
  [
    /\b(is|are|was|do|does|did|have|has) not ([^,]+), \1 (i|we|it|they)\b/,
    '$1 $2',
  ],
  [
    /^(?:and )?(?:from|of|out of|among) (?:these|those|them),? ([^?]+)/,
    '$1 of those',
  ],
  [
    /^(?!.* or )(is|are|was|were) (the|my|our) .+?(?<! (?:in|on|of|than)) (the|my|our) (?=(most \w+|\w+est) (?!one)\w)/,
    'which is the ',
  ],
  [
    /\bthis (week|month|year) (\w+ )?(than|or|and|vs|with|to) last(?=\W*$|,| on | for )/,
    '$& $1',
  ],
  // Other ways to say "more than".
  [/\bas (?:much|many)( \w+)? as (?=(my|our|the) )/, 'more$1 than '],
  [/\b(?:as|more) (expensive|valuable|often) as\b/, 'more $1 than'],
  [
    /^(?:and |is |was )+((?:in |the |last |this )*(?!it |that )\w+),?(?: is| was)?(?: it)? (?:more or less|higher or lower)\W*$/,
    'is that more than $1',
  ],
  // Counts in words.
  [/\b(a )?year and a half\b/g, '18 months'],
  [/\bhalf a year\b/g, '6 months'],
  [/\b(had|have|took|take|about|it|say) a (year|month|week)\W*$/, '$1 1 $2'],
  [/\b(than|over|under|least) half\b/g, '$1 50 percent'],
  [/\blost half\b/g, 'lost at least 50 percent'],
  [/\bthe (two|2)( of them| together|(?= (is|was)\b|\W*$))/g, 'both'],
  [
    /\b(which of|difference between) (the|my) (two|2) (?!most|\w+est)/,
    '$1 $2 ',
  ],
  [/\bonce or twice\b/g, '1 to 2 times'],
  [/\b(a )?fortnight\b/g, '2 weeks'],
  [/\b(a )?decade\b/g, '10 years'],
  [/\b(a )?couple (of )?(?=day|week|month|year|hundred|grand)/g, '2 '],
  [/\b(a )?few (?=day|week|month|year)/g, '3 '],
  [/\b(a|one) (?=hundred|thousand|grand\b|million)/g, '1 '],
  [/\bone (?=day|week|month|year|time)/g, '1 '],
  [/\b(box|top|than|number) one\b/g, '$1 1'],
  [/\b(only|just|than|least|worn|wore|used) once\b/g, '$1 1 times'],
  [/\b(only |just )?(a )?(few|couple of|handful of) times\b/g, 'under 5 times'],
  [/\btwice\b/g, '2 times'],
];

/** Slips and shorthand too short, or too far off, for the speller. */
const SHORTHAND = {
  what: 'wat wot wht wut waht',
  'what is': 'wats wots whts',
  where: 'wher whr wer',
  'where is': 'whers weres wers',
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
  goes: 'gos goez',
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
