import type { Field, Filter, State } from '../../query';
import type { Cue } from '../words/cues';

import { NAMED_FIELDS } from './fields';
import type { Sentence } from './sentence';

/** A state, the cues that give it, and when they do. */
type Rule = [State, Cue[], ((s: Sentence) => boolean)?];

export const isLoan = (s: Sentence): boolean =>
  s.has('lend', 'back') ||
  s.names('borrower') ||
  (s.has('who') && s.has('have', 'get', 'overdue'));

const RULES: Rule[] = [
  ['late', ['overdue'], isLoan],
  [
    'lent',
    ['lend'],
    s => !s.names('borrower') && (!s.has('overdue') || s.denies('overdue')),
  ],
  ['sold', ['sold', 'sell', 'fetch', 'earn', 'get'], s => s.hasSold],
  ['donated', ['donated', 'donate'], s => s.hasDonated],
  ['gone', ['gone', 'letGo'], s => s.has('gone') || s.isPast],
  ['archived', ['archived']],
  ['forSale', ['forSale']],
  ['active', ['active'], s => !s.has('warranty')],
  // In "what is stored in the attic" it is only a verb.
  [
    'stored',
    ['stored'],
    s =>
      s.says('storage', 'but', 'not') ||
      !(s.has('where') || s.names('room', 'place')),
  ],
  ['stored', ['store'], s => s.says('storage', 'away')],
  ['laundry', ['laundry']],
  ['clean', ['clean']],
  ['packed', ['packed']],
  ['packed', ['pack'], s => s.isPast],
  ['unpacked', ['unpacked', 'pack'], s => !s.isPast],
  ['expired', ['expired']],
  [
    'insured',
    ['insure', 'covered'],
    s => s.has('insure') && !s.has('serial', 'papers', 'photos'),
  ],
  ['idle', ['idle']],
  ['idle', ['rarely'], s => s.has('wear', 'use')],
  ['unused', ['unworn']],
  ['mint', ['mint']],
  ['good', ['good']],
  ['fair', ['fair']],
  ['poor', ['poor']],
  [
    'poor',
    ['broken'],
    s => !s.says('my', 'the', 'our', 'it') && !s.has('shabby'),
  ],
  ['shabby', ['shabby']],
  ['sentimental', ['sentimental']],
  ['lowValue', ['lowValue']],
  // "Gone up since June" asks how the value moved, and narrows nothing.
  ['gained', ['gained'], s => !s.time && !s.has('lose', 'loss')],
  [
    'gained',
    ['than'],
    s =>
      s.has('more') &&
      (s.has('value') || s.find('than')?.after === 'i') &&
      s.has('pay', 'cost', 'buy') &&
      !s.has('spend'),
  ],
  ['pastLife', ['pastLife']],
  ['foreign', ['foreign']],
];

/** "Not packed" is what is still to pack, and not the rest of the home. */
const OPPOSITES: Partial<Record<State, State>> = {
  packed: 'unpacked',
  laundry: 'clean',
  clean: 'laundry',
  good: 'shabby',
  expired: 'covered',
};

function stateFilter(state: State, isNegated = false): Filter {
  const opposite = isNegated && OPPOSITES[state];
  return opposite
    ? { by: 'state', state: opposite }
    : { by: 'state', state, isNegated };
}

/** "Never worn" is no use at all. "Do not wear" and "have not used" are idle. */
function byUse(s: Sentence): Filter[] {
  const verb = s.find('wear', 'use');
  if (!s.takeDenial(verb) || s.has('rarely', 'longest')) return [];
  const isNever =
    s.says('never', 'yet', 'ever', 'once', 'worn') &&
    !s.says('much', 'anymore');
  return [stateFilter(isNever ? 'unused' : 'idle')];
}

function byWarranty(s: Sentence): Filter[] {
  const cue = s.find('warranty', 'covered', 'expire');
  if (!cue || s.has('expired', 'insure')) return [];
  if (s.isPast && !s.has('buy', 'pay', 'spend'))
    return [stateFilter('expired')];
  return [stateFilter('covered', s.takeDenial(cue))];
}

/** "Not given back" and "who has it" both ask what is lent. */
function byLoan(s: Sentence): Filter[] {
  const back = s.find('back', 'due');
  const isUndated =
    /^(dates?|day|deadline)$/.test(back?.after ?? '') && s.takeDenial(back);
  s.takeDenial(s.find('back'));
  const isSaid = s.has('lend', 'overdue') || s.names('borrower');
  const filters: Filter[] = [];
  if (isLoan(s) && !isSaid && !s.hasDonated && !s.hasSold)
    filters.push(stateFilter('lent'));
  if (isUndated) filters.push({ by: 'having', field: 'loan', isNegated: true });
  return filters;
}

const RECORDED: Partial<Record<Cue, Field>> = {
  ...NAMED_FIELDS,
  value: 'value',
  cost: 'paid',
  pay: 'paid',
  buy: 'bought',
  room: 'where',
  brand: 'make',
};

/** "With no receipt", and "which things have a story". */
function byRecord(s: Sentence, limited: readonly Field[]): Filter[] {
  const isListing =
    s.has('things', 'howMany', 'all') ||
    (s.isYesOrNo && s.has('have')) ||
    (s.has('what') && (s.has('have') || !s.hasNoun));
  return s.left().flatMap((tag): Filter[] => {
    const { cue } = tag;
    if (cue === 'unvalued')
      return [{ by: 'having', field: 'value', isNegated: true }];
    if (cue === 'uninsured') return [stateFilter('insured', true)];
    const field = cue && RECORDED[cue];
    if (!field || /^(labels|insurance|life)$/.test(field)) return [];
    if (!limited.includes(field) && s.takeDenial(tag)) {
      s.take(tag);
      return [{ by: 'having', field, isNegated: true }];
    }
    return isListing && cue === field && cue !== 'value'
      ? [{ by: 'having', field }]
      : [];
  });
}

/** `limited` lists the fields that a time or an amount already narrows. */
export function readStates(s: Sentence, limited: readonly Field[]): Filter[] {
  const isSettled = (state: State): boolean =>
    (limited.includes('warranty') && state === 'expired') ||
    (limited.includes('uses') && (state === 'idle' || state === 'unused'));
  return [
    ...RULES.flatMap(([state, cues, fits = () => true]) => {
      const tag = s.find(...cues);
      return tag && fits(s) && !isSettled(state)
        ? stateFilter(state, s.takeDenial(tag))
        : [];
    }),
    ...(limited.includes('uses') ? [] : byUse(s)),
    ...(limited.includes('warranty') ? [] : byWarranty(s)),
    ...byLoan(s),
    ...byRecord(s, limited),
  ];
}
