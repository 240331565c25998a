import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { PRONOUN } from '../clauses';
import { has, implied, isCue, isFiller } from '../grammar/sentence';
import { ORDER_CUES } from '../grammar/shape';
import { DIMENSION_CUES, SUBJECT_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

import { type Earlier, GAP, isRanking, standingFor } from './earlier';
import { roleOf } from './substitute';

const PICKING =
  /\bwhich (is|was|has|had|did|do|one|of|(cost|end|expire|go|goe|run)s?)\b/;

const constraintsOf = (tags: readonly Tag[]): Tag[] =>
  tags.filter(tag => tag.term ?? tag.filter ?? tag.time);

const onlyIn = (one: Earlier, other: Earlier): Tag[] =>
  differenceBy(constraintsOf(one.tags), other.tags, tag => tag.text);

/** What stood in place of its room, time or thing in each like question before. */
function sidesBefore(turn: Earlier, isPair: boolean): Tag[][] {
  const previous = (isPair || turn.tags.includes(GAP)) && turn.previous();
  if (
    !previous ||
    previous.query.topic !== 'things' ||
    !isEqual(previous.query.fields, turn.query.fields)
  )
    return [];
  const [was, is] = [onlyIn(previous, turn), onlyIn(turn, previous)];
  const [old, fresh] = [was.at(-1), is.at(-1)];
  return old && fresh && roleOf(old) === roleOf(fresh)
    ? [was, ...(isPair ? [] : sidesBefore(previous, false))]
    : [];
}

/** "Is that more than last year?" sets something beside its like in the last question. */
export function comparedWith(
  tags: Tag[],
  earlier: () => Earlier | undefined,
): Tag[] | null {
  const at = tags.findIndex(tag => isCue(tag, 'than', 'compare'));
  const isOneSided =
    at >= 0 &&
    constraintsOf(tags.slice(0, at)).length === 0 &&
    !has(tags.slice(0, at), 'what', 'things', 'thing') &&
    !has(tags.slice(at), 'and');
  const [fresh, ...more] = isOneSided ? constraintsOf(tags) : [];
  const before = fresh && more.length === 0 && earlier();
  if (!before || before.query.topic !== 'things' || isRanking(before))
    return null;
  const isThing = fresh.term && before.items().length === 1;
  return !isThing && before.tags.some(tag => roleOf(tag) === roleOf(fresh))
    ? [...before.tags, GAP, ...tags.filter(tag => !isFiller(tag))]
    : null;
}

/** "Both together?" and "which was more?" are about the last few answers at once. */
export function together(
  tags: Tag[],
  earlier: () => Earlier | undefined,
): Tag[] | null {
  const words = tags.map(tag => tag.text).join(' ');
  const asks = tags.some(
    tag => isCue(tag, ...SUBJECT_CUES) && !isCue(tag, ...DIMENSION_CUES),
  );
  const order =
    PICKING.test(words) && tags.find(tag => isCue(tag, ...ORDER_CUES));
  const isPair = /\b(both|difference|between them)\b/.test(words);
  const isSum =
    /together|combined/.test(words) || (has(tags, 'total', 'average') && !asks);
  const isOwn =
    constraintsOf(tags).length > 0 ||
    has(tags, 'thing', 'things', 'outfit', 'outfits') ||
    /\b(my|everything)\b/.test(words);
  const before = (order || isPair || isSum) && !isOwn && earlier();
  if (!before) return null;

  // "Which is oldest?" and "what are they worth together?" stay within a list.
  const isOne = before.items().length === 1;
  const isWithin =
    PRONOUN.test(words) ||
    (has(tags, 'one') && !before.tags.includes(GAP)) ||
    (order && !/^(more|less)\b|er$/.test(order.text));
  if (isWithin && !isOne && !isPair && !has(tags, ...DIMENSION_CUES))
    return null;

  // Two sums that were asked for apart can still be set side by side.
  const isContest =
    Boolean(order) &&
    !before.tags.includes(GAP) &&
    before.query.fields.length > 0;
  const sides =
    before.query.topic === 'things'
      ? sidesBefore(before, isPair || isContest)
      : [];
  if (sides.length > 0) {
    const others = sides.flatMap(side => [implied('and', 'and'), ...side]);
    return asks
      ? [...tags, GAP, ...constraintsOf(before.tags), ...others]
      : [...before.tags, ...others, ...tags.filter(tag => !isFiller(tag))];
  }
  const pair = new Set([
    ...(isOne ? (before.previous()?.items() ?? []) : []),
    ...before.items(),
  ]);
  return isOne && pair.size === 2
    ? [...tags, GAP, standingFor([...pair], before, 'from the last answers')]
    : null;
}
