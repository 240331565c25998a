import { uniq } from 'es-toolkit/array';

import { listWords } from '../../basics/text';
import type { Item } from '../../schemas';
import type { Context } from '../evidence';
import type { PlaceFilter } from '../query';

import { PRONOUN, QUESTION_CUES } from './clauses';
import { isCue, isFiller, isNoun, Sentence } from './grammar/sentence';
import { ORDER_CUES } from './grammar/shape';
import {
  type Cue,
  DIMENSION_CUES,
  EVENT_CUES,
  MONEY_CUES,
  SUBJECT_CUES,
} from './words/cues';
import { dressingBook } from './words/dressing';
import { AUXILIARIES, PREPOSITIONS } from './words/filler';
import type { Tag } from './words/tags';

/** The question before this one. */
export interface Earlier {
  tags: Tag[];
  /** What its answer was about, first things first. */
  items(): Item[];
  isRanking: boolean;
  previous(): Earlier | undefined;
}

/** Keeps the words on its two sides from being read as one name. */
const GAP: Tag = { text: '', before: '', after: '', lead: '' };

const BOUNDS: Cue[] = [
  'over',
  'under',
  'atLeast',
  'atMost',
  'between',
  'around',
  'than',
];
/** Each says what to rank by, as well as which way. */
const SUPERLATIVES: Cue[] = [
  'cheap',
  'dear',
  'dearest',
  'valuable',
  'oldest',
  'newest',
];

const has = (tags: readonly Tag[], ...cues: Cue[]): boolean =>
  tags.some(tag => isCue(tag, ...cues));
const isDressing = (tags: readonly Tag[]): boolean =>
  has(tags, 'wear', 'outfit', 'outfits', 'goesWith');

/** The part that a tag plays, which a follow-up may give to another. */
function roleOf(tag: Tag, dressing: boolean): string | undefined {
  const day = dressing && dressingBook().get(tag.text);
  if (day) return Object.keys(day)[0];
  if (tag.time) return 'time';
  if (tag.number !== undefined) return 'number';
  if (tag.filter) return 'place';
  if (isNoun(tag) || tag.isUnknown || isCue(tag, 'all')) return 'noun';
  if (tag.term) return 'label';
  if (isCue(tag, ...BOUNDS)) return 'bound';
  if (isCue(tag, ...ORDER_CUES)) return 'order';
  if (isCue(tag, ...DIMENSION_CUES)) return 'dimension';
  if (isCue(tag, ...MONEY_CUES)) return 'money';
  return isCue(tag, ...EVENT_CUES) ? 'verb' : undefined;
}

/** "And last year?" is the earlier question, with that in place of its time. */
function substituted(earlier: Tag[], tags: Tag[]): Tag[] {
  const dressing = isDressing(earlier);
  const fresh = tags.filter(
    (tag, at) =>
      !isCue(tag, 'whatAbout', 'what', 'why', 'one') &&
      !(at === 0 && tag.cue === 'and') &&
      !isFiller(tag),
  );
  const roles = new Set(
    has(tags, 'not') ? [] : fresh.flatMap(tag => roleOf(tag, dressing) ?? []),
  );
  const had = new Set(earlier.map(tag => roleOf(tag, dressing)));
  const narrows = tags.some(
    ({ text }) => PREPOSITIONS.has(text) || /^(just|only|any)$/.test(text),
  );
  for (const [role, other] of [
    ['noun', 'place'],
    ['place', 'noun'],
  ] as const) {
    if (roles.has(role) && !had.has(role) && !narrows) roles.add(other);
  }
  if (has(tags, 'all')) roles.add('place');
  if (roles.has('noun')) roles.add('label');
  if (roles.has('bound') && has(earlier, 'than')) roles.add('order');
  if (has(tags, ...SUPERLATIVES) && had.has('order')) roles.add('money');
  const sentence = new Sentence(earlier);
  const kept = earlier.filter(
    tag =>
      (!roles.has(roleOf(tag, dressing) ?? '') ||
        (!tag.cue && sentence.takeDenial(tag))) &&
      !(roles.has('number') && isCue(tag, 'thing', 'second')),
  );
  return [...kept, GAP, ...fresh];
}

function standingFor(items: readonly Item[]): Tag {
  const term = { text: 'that', ids: items.map(item => item.id) };
  return { text: 'that', term, before: 'the', after: '', lead: '' };
}

/** "What else is in there?" and "What else has she got?" */
function placeMeant(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  { home }: Context,
): Tag[] | null {
  const word = tags.find(({ text, before, after }) =>
    text === 'there'
      ? before === 'in' || (after === '' && has(tags, 'else'))
      : /^(he|she|him|her)$/.test(text) && !pronounIn(tags),
  );
  const before = word && earlier();
  if (!before || tags.some(tag => tag.filter)) return null;
  const by: PlaceFilter['by'] = word.text === 'there' ? 'room' : 'borrower';
  const said = before.tags.filter(
    ({ filter }) =>
      filter && (filter.by === 'borrower') === (by === 'borrower'),
  );
  if (said.length > 0) return [...tags, ...said];
  const keys = uniq(
    before
      .items()
      .flatMap(item => (by === 'room' ? item.roomId : item.lentTo) ?? []),
  );
  const label = listWords(
    keys.map(key => home.rooms[key]?.name ?? key),
    'or',
  );
  return keys.length > 0
    ? [...tags, { ...word, filter: { by, label, keys } }]
    : null;
}

/** The word that stands for what was last spoken of, if any does. */
function pronounIn(tags: Tag[]): Tag | undefined {
  const hasNoun = tags.some(isNoun);
  return tags.find((tag, at) => {
    const { text, before, after } = tag;
    if (
      tag.time ||
      tag.term ||
      !PRONOUN.test(text) ||
      isCue(tag, 'help', 'second', 'pastLife', 'holdValue', 'whatAbout') ||
      /^end of|last legs$/.test(text)
    )
      return false;
    const isRelative =
      /^(that|this|those|these)$/.test(text) &&
      (tags[at + 1]?.term ||
        after === 'i' ||
        (text === 'that' &&
          AUXILIARIES.has(after) &&
          isCue(tags[at - 1], ...EVENT_CUES, 'have')) ||
        (isCue(tags[at - 1], 'things', 'thing', 'all') &&
          (before !== 'all' || tags.some(it => it.filter))));
    // "Which room has most in it?" supplies its own "it".
    const isBound =
      /^(in|inside)$/.test(before) &&
      has(tags.slice(0, at), 'room', 'box', 'category');
    const isWeather =
      text === 'it' && isDressing(tags) && /^(is|will)$/.test(after);
    if (isRelative || isBound || isWeather) return false;
    if (before === 'of') return true;
    if (hasNoun)
      return (
        before === 'with' ||
        (has(tags, 'than', 'compare', 'goesWith') &&
          (at < tags.findIndex(isNoun) || /^(than|to)$/.test(before)) &&
          after !== 'is')
      );
    return (
      text !== 'it' ||
      !tags.some(
        it => it.text === 'everything' || (it.filter && has(tags, 'replace')),
      )
    );
  });
}

/** "Which is oldest?" and "How much did I pay?" leave out what they are about. */
function isElliptical(tags: Tag[]): boolean {
  if (
    tags.some(isNoun) ||
    has(
      tags,
      'thing',
      'things',
      'all',
      'spend',
      'outfit',
      'outfits',
      'reminder',
      'save',
      'policy',
      'lists',
      'overview',
    )
  )
    return false;
  if (tags.some(tag => tag.text === 'my' || tag.isUnknown)) return false;
  const opening = tags.find(tag => isCue(tag, ...QUESTION_CUES));
  const picks = opening?.text === 'which' || opening?.cue === 'howMany';
  if (
    picks &&
    (AUXILIARIES.has(opening.after) ||
      /^(|ones?|in|of|costs?)$/.test(opening.after))
  )
    return true;
  if (tags.some(tag => tag.filter ?? tag.time)) return false;
  if (has(tags, ...ORDER_CUES) && !has(tags, 'last'))
    return (
      has(tags, 'one') ||
      (opening !== undefined &&
        !has(
          tags,
          'wear',
          'use',
          'buy',
          'have',
          'loss',
          'lose',
          'idle',
          ...DIMENSION_CUES,
        ))
    );
  if (opening?.cue === 'who') return !has(tags, ...EVENT_CUES);
  if (opening?.cue === 'what')
    return (
      !has(tags, ...EVENT_CUES, 'have', 'gained', 'lowValue', 'not') &&
      !/^(is|are)$/.test(tags.at(-1)?.before ?? '') &&
      tags.at(-1)?.before !== 'in'
    );
  return (
    opening !== undefined ||
    (tags.filter(tag => !isFiller(tag)).length <= 3 &&
      !has(tags, 'advice', 'plan') &&
      !/s$/.test(tags.at(-1)?.text ?? ''))
  );
}

/** After one thing and then another, "which is older?" and "both" are about the two. */
function itemsMeant(tags: Tag[], before: Earlier): Item[] {
  const items = before.items();
  const wantsTwo = tags.some(
    ({ text }) =>
      /^(both|together|combined)$/.test(text) ||
      (text === 'which' && has(tags, ...ORDER_CUES)),
  );
  const other = wantsTwo && items.length === 1 && before.previous()?.items();
  return other && other.length === 1 ? uniq([...other, ...items]) : items;
}

/** A question's tags, with what it takes over from the one before. */
export function followOn(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] {
  if (
    has(tags, 'help', 'thanks', 'overview') &&
    tags.every(tag => isFiller(tag) || tag.cue) &&
    !has(tags, ...SUBJECT_CUES)
  )
    return tags;
  const placed = placeMeant(tags, earlier, context);
  if (placed) return placed;

  const first = tags.find(
    tag => !isFiller(tag) || AUXILIARIES.has(tag.text) || tag.text === 'i',
  );
  const continues = has(tags, 'whatAbout') || first?.cue === 'and';
  const isWhole =
    has(tags, ...QUESTION_CUES.filter(cue => cue !== 'whatAbout')) ||
    (!continues && (!first || isFiller(first)));
  const subjects = tags.filter(
    tag => isCue(tag, ...SUBJECT_CUES) && !isCue(tag, ...SUPERLATIVES),
  );
  const isEmpty = tags.every(
    tag =>
      isFiller(tag) ||
      isCue(tag, 'what', 'why', 'one', 'and', 'else', 'second'),
  );
  const isWeather =
    tags.some(({ text }) => dressingBook().has(text)) && subjects.length === 0;
  // In "what if it is 600?" only the number is new.
  const isNumber =
    continues &&
    tags.every(
      tag => isFiller(tag) || tag.number || isCue(tag, 'whatAbout', 'and'),
    ) &&
    tags.some(tag => tag.number);
  const pronoun = isWeather || isNumber ? undefined : pronounIn(tags);
  const isFragment =
    (!isWhole ||
      (isWeather && !tags.some(isNoun) && !has(tags, 'what', 'things'))) &&
    !pronoun &&
    (continues ||
      !has(tags, 'things', 'all') ||
      has(tags, 'else') ||
      isWeather);
  if (!isFragment && !isEmpty && !pronoun && !isElliptical(tags)) return tags;

  const before = earlier();
  if (!before) {
    const isGeneral =
      has(tags, 'all', 'things', 'save') || tags.some(tag => tag.filter);
    return pronoun && !isGeneral ? [standingFor([]), ...tags] : tags;
  }
  const roles = new Set(before.tags.map(tag => roleOf(tag, false)));
  const isParallel = subjects.every(
    tag => continues && roleOf(tag, false) && roles.has(roleOf(tag, false)),
  );
  const reranks =
    before.isRanking &&
    has(tags, ...ORDER_CUES) &&
    !has(tags, 'last') &&
    !pronoun &&
    !tags.some(isNoun);
  if (
    isEmpty ||
    (isFragment && isParallel) ||
    (reranks && (continues || subjects.length === 0))
  )
    return substituted(before.tags, tags);
  if (!pronoun && !isElliptical(tags)) return tags;

  const outfit = before.tags.filter(({ filter }) => filter?.by === 'outfit');
  if (outfit.length > 0 && pronoun?.text === 'it' && has(tags, 'wear'))
    return [...tags, ...outfit];

  const all = itemsMeant(tags, before);
  // "What is it all worth?" after one thing is about the whole home.
  if (
    all.length <= 1 &&
    (has(tags, 'all') ||
      (!pronoun &&
        (all.length === 0 || has(tags, 'total', 'most', ...SUPERLATIVES))))
  )
    return tags;
  const isOne =
    before.isRanking &&
    /\b(it|that|this)\b/.test(pronoun?.text ?? '') &&
    !has(tags, 'all', 'total') &&
    pronoun?.before !== 'of';
  const at = pronoun ? tags.indexOf(pronoun) + 1 : tags.length;
  return [
    ...tags.slice(0, at),
    standingFor(isOne ? all.slice(0, 1) : all),
    GAP,
    ...tags.slice(at),
  ];
}
