import { uniq } from 'es-toolkit/array';

import type { Query } from '../../query';
import { isMoney } from '../../things/figures';
import { alternativesIn, namesThings } from '../../things/select';
import { DIMENSION_CUES, SUBJECT_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

import { isCue, isFiller, type Sentence } from './sentence';

export interface LeftOver {
  /** The words that no rule used. */
  unread: string[];
  /** Some of those could change the answer, so none is to be given. */
  isUnclear: boolean;
  /** They stand where they cannot narrow which things are meant. */
  isHarmless: boolean;
}

const IN_OUTLINE = ['about', 'buy', 'keep', 'stored', 'broken'] as const;

/** Words that are known, but that a question about the records has no use for. */
function unusedIn(
  s: Sentence,
  { filters, fields, order, groupBy, tally }: Query,
): Tag[] {
  const meaningful = s.tags.filter(tag => !isFiller(tag));
  // The whole home's total must be asked for, and is never a fallback.
  const isPointed =
    filters.length > 0 || order || groupBy || fields.some(isMoney);
  const isAsked =
    isPointed ||
    (s.has('all', 'things', 'have', 'total') &&
      (fields.length > 0 ||
        !s.has(...SUBJECT_CUES.filter(cue => cue !== 'get' && cue !== 'buy'))));
  if (!isAsked) return meaningful.filter(tag => !isCue(tag, 'what'));
  const isSplit =
    (/^(month|year)$/.test(groupBy ?? '') &&
      (fields[0] === 'uses' || !filters.some(namesThings))) ||
    s.tags.filter(tag => tag.time).length > 1;
  const sides = Math.max(1, ...alternativesIn(filters).map(it => it.length));
  const isPivot = ({ cue, text }: Tag): boolean =>
    (cue === 'than' && tally === 'compare') ||
    (filters.length > 1 &&
      (cue === 'compare' || (text === 'or' && s.has('more', 'less'))));
  // A thing's outline answers "tell me about it", and nothing more pointed.
  const isOutline =
    fields.length === 0 &&
    !order &&
    !groupBy &&
    !tally &&
    filters.every(namesThings) &&
    filters.length > 0;
  return s.tags.filter(
    tag =>
      (isOutline &&
        isCue(tag, ...SUBJECT_CUES) &&
        !isCue(tag, ...DIMENSION_CUES, ...IN_OUTLINE) &&
        !(tag.cue === 'get' && !s.has('what')) &&
        !(tag.cue === 'earn' && tag.after === 'by') &&
        !s.has('opinion')) ||
      // Only purchases are set out by time.
      (isSplit &&
        /^(uses|upkeep)$/.test(fields[0] ?? '') &&
        !s.says('not') &&
        Boolean(tag.time ?? (groupBy && tag.cue === groupBy))) ||
      (tag.cue === 'share' && s.has('pay') && fields[0] === 'resale') ||
      (/^(since|before|after)$/.test(tag.lead) &&
        !isFiller(tag) &&
        !(tag.cue === 'when' && s.has('have', 'warranty')) &&
        !tag.time &&
        !s.has('howLong')) ||
      // "Before two months" may be ago, or earlier than that.
      (tag.time && tag.before === 'before' && /^\d/.test(tag.text)) ||
      (tag.term?.isLoose && !s.hasNoun && s.takeDenial(tag)) ||
      // "Which are too small?" is about something that no record holds.
      (tag.term?.isLoose &&
        /^(most|more|least|less) | (or)?$/.test(`${tag.before} ${tag.after}`) &&
        !s.has('buy', 'get') &&
        fields.length === 0) ||
      (tag.text === 'should' && (s.has('spend') || !isPointed)) ||
      // No record says what suits, fits or pleases.
      (/^(like|love|suits? me|fits?)\b/.test(`${tag.text} ${tag.after}`) &&
        (s.isYesOrNo || /^(would|will)$/.test(s.tags[0]!.text)) &&
        !s.has('have') &&
        fields.length === 0) ||
      // A plain list is no advice.
      ((tag.cue === 'advice' ||
        (/^(can|could|would)$/.test(tag.text) &&
          tag.after === 'i' &&
          s.has('what', 'how'))) &&
        !groupBy &&
        fields.length === 0 &&
        !order &&
        filters.every(it => it.by === 'name')) ||
      // Only uses are counted in times, and "bought twice" is none.
      (tag.text === 'times' && s.has('buy') && !s.has('wear', 'use')) ||
      // A comparison needs its other side, and "than" only one.
      (isPivot(tag) &&
        (sides === 1 || (sides > 2 && tag.cue === 'than')) &&
        fields.length < 2 &&
        fields[0] !== 'loss' &&
        !filters.some(namesThings)) ||
      // "What comes first?" says neither of what nor by what.
      (isCue(tag, 'first', 'next', 'worst') &&
        fields.length + filters.length === 0 &&
        !groupBy) ||
      // "Which has more?" does not say of what.
      (tag === s.find('more', 'less') &&
        fields.length === 0 &&
        filters.length < 2 &&
        !groupBy),
  );
}

/** The things and the figure were both named outright, so a strange word changes neither. */
function isSettled(
  s: Sentence,
  { topic, filters, fields, conditions }: Query,
): boolean {
  if (topic === 'looks')
    return Boolean(conditions?.occasion) || filters.length > 0;
  return (
    filters.some(it => namesThings(it) && it.by === 'name' && it.isDefinite) &&
    (topic !== 'things' || fields.length > 0 || filters.length > 1) &&
    s.has('where', ...SUBJECT_CUES)
  );
}

const FIGURE = /^(value|fetch|replace|loss|life|total|pay|cost)$/;

/** "Itemise the…", "classed as…", "the notional value". */
function standsHarmlessly(tag: Tag, s: Sentence): boolean {
  const { text, before, after, isUnknown } = tag;
  const next = s.tags[s.tags.indexOf(tag) + 1];
  const opens = /^(|please|you) (the|me|my|all|out)$/.test(
    `${before} ${after}`,
  );
  const describes =
    /(ed|al|ate|ive|ing|ent|able)$/.test(text) &&
    (after === 'as' || (before === 'the' && FIGURE.test(next?.cue ?? '')));
  return (
    Boolean(isUnknown) && (describes || (opens && s.tags.indexOf(tag) < 3))
  );
}

export function leftOverIn(s: Sentence, query: Query): LeftOver {
  const { topic } = query;
  // Once the occasion is known, "invited" and "heading" change no look.
  const isDressed = topic === 'looks' && query.conditions?.occasion;
  const left = s.left().filter(
    // A number before a noun only counts or sizes it: "my 2 bikes".
    tag =>
      (tag.isUnknown && !(isDressed && /(ed|ing|ly)$/.test(tag.text))) ||
      tag.term ||
      tag.time ||
      tag.cue === 'not' ||
      (tag.number !== undefined && !s.after(tag)[0]?.term),
  );
  const isHarmless = left.every(tag => standsHarmlessly(tag, s));
  const passedBy = topic === 'things' && isHarmless ? unusedIn(s, query) : [];
  return {
    unread: uniq([...left, ...passedBy].map(tag => tag.typed ?? tag.text)),
    isUnclear:
      passedBy.length > 0 ||
      (!isHarmless && left.some(tag => !tag.isUnknown || !isSettled(s, query))),
    isHarmless,
  };
}
