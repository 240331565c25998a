import type { Field, MoneyField } from '../../query';
import { type Cue, SUBJECT_CUES } from '../words/cues';

import { isCue, type Sentence } from './sentence';

type Rule<F> = [F, (s: Sentence) => boolean];

/** Cues that name a field outright. */
export const NAMED_FIELDS: Partial<Record<Cue, Field>> = {
  serial: 'serial',
  barcode: 'barcode',
  fabric: 'labels',
  notes: 'notes',
  story: 'story',
  papers: 'papers',
  photos: 'photos',
  age: 'bought',
  life: 'life',
  policy: 'insurance',
};

const isAboutUse = (s: Sentence): boolean =>
  s.has('wear', 'use') && !s.denies('wear', 'use') && !s.has('rarely');

/** "What does it cost today?" does not ask what was paid. */
export const asksPriceNow = (s: Sentence): boolean =>
  s.tags.some(({ text }) => /^(now|today|current|actual|these d)/.test(text)) &&
  s.has('cost') &&
  !s.isPast &&
  !s.has('value', 'pay', 'spend', 'buy');

/** "How long has it got left?", "Will it make it another five years?" */
export function asksLife(s: Sentence): boolean {
  if (s.has('life')) return true;
  const isAhead = s.says('left', 'remaining', 'rest', 'will', 'can', 'going');
  const isSpan = /^(for )?\d/.test(s.time?.text ?? '');
  const isOther = s.has(
    ...SUBJECT_CUES.filter(cue => !/^(year|month|get|keep)$/.test(cue)),
  );
  return (
    (isAhead || s.has('last')) &&
    (s.has('howLong', 'year') || (isAhead && (isSpan || s.has('last')))) &&
    !isOther &&
    !s.isPast
  );
}

/** These share words such as "cost" and "value", so only the first that fits is meant. */
const PARTICULAR_SUMS: Rule<MoneyField>[] = [
  [
    'perUse',
    s =>
      s.has('perUse', 'goodValue') ||
      (s.has('best', 'worst') &&
        s.says('value', 'purchase', 'buy', 'waste', 'wasted')),
  ],
  ['ownership', s => s.has('ownership')],
  ['book', s => s.has('book')],
  ['upkeep', s => s.has('repair', 'repaired', 'care')],
  [
    'upkeep',
    s => s.has('keep') && s.has('spend', 'cost') && s.says('going', 'road'),
  ],
  ['loss', s => s.has('loss', 'gained', 'holdValue', 'trend')],
  [
    'loss',
    s =>
      s.has('lose') &&
      (s.asksMoney ||
        s.hasSold ||
        s.says('most', 'least', 'much', 'on', 'lot', 'anything')) &&
      !s.says('if'),
  ],
  ['loss', s => s.says('difference') && s.has('pay', 'cost') && s.has('value')],
  ['soldFor', s => s.hasSold && !s.has('pay', 'cost', 'last', 'first')],
  [
    'replacement',
    s =>
      s.has('replace', 'disaster') ||
      (s.has('newOne') && !s.isPast) ||
      (s.has('cost') &&
        s.says('would', 'will', 'going') &&
        !s.says('be', 'have') &&
        !s.has('sell', 'value')) ||
      (s.has('lose') && s.says('if') && !s.has('sell', 'sold')),
  ],
  [
    'resale',
    s => s.isOpen && s.has('pay') && (s.has('who') || s.says('people')),
  ],
  ['resale', s => !s.hasSold && s.has('fetch', 'sell', 'sold')],
  [
    'resale',
    s =>
      s.has('earn', 'get') &&
      s.isOpen &&
      (s.has('howMuch') || s.has('what')) &&
      !s.has('value', 'cost', 'back'),
  ],
];

function moneyFields(s: Sentence): MoneyField[] {
  const [particular] = PARTICULAR_SUMS.find(([, fits]) => fits(s)) ?? [];
  // "Resale against value" asks for both.
  const versus = s.find('compare');
  const [second] = versus ? s.after(versus) : [];
  if (particular && isCue(second, 'value', 'pay'))
    return [particular, second?.cue === 'pay' ? 'paid' : 'value'];
  if (particular) return [particular];
  if (asksPriceNow(s)) return ['value', 'replacement'];

  const paid = s.find(
    'cost',
    'pay',
    'spend',
    'dear',
    'dearest',
    'cheap',
    'newOne',
  );
  const value = s.find('value', 'valuable');
  const both = s.tags.flatMap((tag): MoneyField[] => {
    if (tag === paid) return ['paid'];
    return tag === value ? ['value'] : [];
  });
  if (both.length > 0) return both;

  if (s.has('biggest', 'smallest') && s.has('buy')) return ['paid'];
  if (
    !s.has('howMuch', 'money') ||
    isAboutUse(s) ||
    s.has('warranty') ||
    asksLife(s)
  )
    return [];
  return s.isPast || s.has('buy') ? ['paid'] : ['value'];
}

const asksTime = (s: Sentence): boolean => s.has('when', 'howLong');

const OTHERS: Rule<Field>[] = [
  [
    'where',
    s => s.has('where') || (s.has('lose') && moneyFields(s).length === 0),
  ],
  ['lastUsed', s => s.has('wear', 'use') && (asksTime(s) || s.has('last'))],
  ['idle', s => s.has('longest') && s.has('idle', 'wear', 'use', 'unworn')],
  ['uses', s => isAboutUse(s) && !asksTime(s) && !s.has('last', 'longest')],
  [
    'uses',
    s =>
      s.has('favourite') ||
      (s.says('often', 'times') && !s.has('repair', 'repaired')),
  ],
  [
    'loan',
    s =>
      s.has('who') ? s.has('have', 'lend') : s.has('when') && s.has('back'),
  ],
  ['status', s => (s.hasSold || s.hasDonated) && s.has('last', 'first')],
  ['added', s => s.has('added')],
  ['lists', s => s.endsWith('list') && s.says('on')],
  [
    'bought',
    s =>
      s.has('oldest', 'newest') ||
      (s.endsWith('old', 'new') && !s.has('replace')),
  ],
  [
    'bought',
    s =>
      s.has('buy', 'get') &&
      !s.hasSold &&
      (asksTime(s) || s.has('last', 'first')),
  ],
  [
    'bought',
    s =>
      s.has('howLong', 'longest') &&
      s.says('had', 'owned') &&
      !s.names('borrower'),
  ],
  ['life', asksLife],
];

/** What is asked about the things, most telling first. */
export function readFields(s: Sentence): Field[] {
  return [
    ...new Set([
      ...moneyFields(s),
      ...OTHERS.filter(([, fits]) => fits(s)).map(([field]) => field),
      ...s.left().flatMap(({ cue }) => (cue && NAMED_FIELDS[cue]) ?? []),
    ]),
  ];
}
