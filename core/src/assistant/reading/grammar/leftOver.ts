import { uniq } from 'es-toolkit/array';

import type { Query } from '../../query';
import { isMoney } from '../../things/figures';
import { SUBJECT_CUES } from '../words/cues';
import { PREPOSITIONS } from '../words/filler';
import type { Tag } from '../words/tags';

import { isCue, isFiller, type Sentence } from './sentence';

export interface LeftOver {
  /** The words that no rule used. */
  unread: string[];
  /** Some of those could change the answer, so none is to be given. */
  isUnclear: boolean;
}

/** After "is", "that" or "from", a strange word likely says which things are meant. */
function narrows({ isUnknown, lead, before, after }: Tag): boolean {
  return (
    !isUnknown ||
    PREPOSITIONS.has(lead) ||
    /^(is|are|was|were|most|least|more|less|than|not|many|which|what)$/.test(
      lead,
    ) ||
    [before, after].some(word =>
      /^(\w*things?|items?|stuff|gear|ones?)$/.test(word),
    )
  );
}

/** Words that are known, but that a question about the records has no use for. */
function unusedIn(
  s: Sentence,
  { filters, fields, order, groupBy }: Query,
): Tag[] {
  const meaningful = s.tags.filter(tag => !isFiller(tag));
  // The whole home's total must be asked for, and is never a fallback.
  const isPointed =
    filters.length > 0 || order || groupBy || fields.some(isMoney);
  const isAsked = isPointed || s.has('all', 'things', 'have', 'total');
  if (!isAsked) return meaningful.filter(tag => !isCue(tag, 'what'));
  return meaningful.filter(
    tag =>
      (/^(since|before|after)$/.test(tag.lead) &&
        !tag.time &&
        !s.has('howLong')) ||
      // "Which are too small?" is about something that no record holds.
      (tag.term?.isLoose &&
        tag.after === '' &&
        !s.has('buy', 'get') &&
        fields.length === 0) ||
      (tag.text === 'should' && (s.has('spend') || !isPointed)) ||
      // Only uses are counted in times, and "bought twice" is none.
      (tag.text === 'times' && s.has('buy') && !s.has('wear', 'use')) ||
      // "Which has more?" does not say of what.
      (isCue(tag, 'more', 'less') &&
        fields.length === 0 &&
        filters.length < 2 &&
        !groupBy),
  );
}

export function leftOverIn(s: Sentence, query: Query): LeftOver {
  const { topic, filters } = query;
  const left = s.left().filter(
    // A number before a noun only counts or sizes it: "my 2 bikes".
    tag =>
      tag.isUnknown ||
      tag.term ||
      tag.time ||
      tag.cue === 'not' ||
      (tag.number !== undefined && !s.after(tag)[0]?.term),
  );
  // What is said of a named thing, or of a look, stays true whatever else was meant.
  const isSafe =
    topic === 'looks' ||
    filters.some(it => it.by === 'name' && (it.isDefinite || it.terms[0]?.ids));
  const asks =
    topic !== 'things' ||
    s.has('where', 'who', 'when', 'howMuch', 'howMany', ...SUBJECT_CUES);
  const passedBy =
    topic === 'things' && left.length === 0 ? unusedIn(s, query) : [];
  return {
    unread: uniq([...left, ...passedBy].map(tag => tag.typed ?? tag.text)),
    isUnclear:
      passedBy.length > 0 ||
      (left.length > 0 &&
        (!asks ||
          (topic === 'things' &&
            filters.length === 0 &&
            !s.has('all', 'thing', 'things')) ||
          left.some(tag => (isSafe ? tag.cue === 'not' : narrows(tag))))),
  };
}
