import { difference } from 'es-toolkit/array';

import type { Item } from '../../../schemas';
import { DRESSING_TOPICS } from '../../query';
import { PRONOUN } from '../clauses';
import { has, implied, isCue, isFiller, isNoun } from '../grammar/sentence';
import { placingOf } from '../grammar/shape';
import { MONEY_CUES, QUESTION_CUES, SUBJECT_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

import {
  type Carried,
  type Earlier,
  GAP,
  isRanking,
  lineageOf,
  standingFor,
} from './earlier';
import { SUPERLATIVES } from './substitute';

const ELSEWHERE =
  /\b(elsewhere|\w+where else|other rooms|rest of (the|my|our) (house|home|flat|apartment|rooms))\b/;

/** Asks of these things what the words ask, or else what was last asked. */
function askedOf(things: Carried, tags: Tag[], before: Earlier): Tag[] {
  const asks = tags.some(
    tag =>
      tag.cue !== 'whatAbout' && isCue(tag, ...QUESTION_CUES, ...SUBJECT_CUES),
  );
  if (asks) return [...tags, GAP, things];
  const { query } = before;
  const isOfThings =
    query.filters.every(it => it.by === 'name' && !it.isNegated) ||
    before.reworded(before.tags.filter(tag => tag.term)).pool().length === 1;
  if (isOfThings && !isRanking(before))
    return [...before.tags.filter(tag => !tag.term), GAP, things];
  const sums = before.tags.filter(
    tag =>
      (isCue(tag, ...MONEY_CUES) && !isCue(tag, ...SUPERLATIVES)) ||
      (isRanking(before) && isCue(tag, 'wear', 'use')),
  );
  const often = has(sums, 'wear', 'use') ? [implied('times', 'often')] : [];
  return [...often, ...sums, GAP, things];
}

/** "The second one", "the last two": a part of the list that was last shown. */
export function pickedOut(
  tags: Tag[],
  earlier: () => Earlier | undefined,
): Tag[] | null {
  const at = tags.findIndex(
    (tag, i) =>
      (isCue(tag, 'first', 'second', 'last') ||
        (tag.text === 'top' && tag.after === 'one')) &&
      /^(|and|the|that)$/.test(tag.before) &&
      /^(one|[2-9])$/.test(tags[i + 1]?.text ?? '') &&
      !/^(i|we|to|that)$/.test(tags[i + 1]!.after),
  );
  const isRanked = tags.some(tag => tag.text === 'which' || isNoun(tag));
  const before = at >= 0 && !isRanked && earlier();
  const list =
    before &&
    lineageOf(before).find(it => it.items().length > 1 || isRanking(it));
  if (
    !before ||
    !list ||
    list.query.groupBy ||
    DRESSING_TOPICS.includes(list.query.topic)
  )
    return null;

  const words = tags.slice(at, at + 2);
  const [place, { number: count = 1 }] = words as [Tag, Tag];
  const from = place.cue === 'second' ? placingOf(place) - 1 : 0;
  const items =
    place.cue === 'last'
      ? list.items().slice(-count)
      : list.items().slice(from, from + count);
  if (items.length === 0) return null;
  const things = { ...standingFor(items, list), standsFor: words };
  return askedOf(things, difference(tags, words), before);
}

/** What the things of an answer were picked from, less those things. */
function leftOver(before: Earlier): Item[] {
  const isWinner = isRanking(before) && !before.query.limit;
  const chosen = before.items().slice(0, isWinner ? 1 : undefined);
  const scopes = lineageOf(before).flatMap(({ tags }) => [
    tags,
    tags.filter(tag => tag.term ?? tag.filter),
    tags.filter(tag => tag.term),
    tags.filter(isNoun),
    tags.filter(tag => tag.filter),
  ]);
  for (const scope of [...scopes.filter(tags => tags.length > 0), []]) {
    const pool = before.reworded(scope).pool();
    const others = difference(pool, chosen);
    if (others.length > 0 && others.length + chosen.length === pool.length)
      return others;
  }
  return [];
}

const meansOthers = ({ text, before, after }: Tag): boolean =>
  (text === 'left' && /^(is|are)$/.test(before) && after === '') ||
  /^(the (rest|others?|remaining)|(what|which|any) other|everything else)$/.test(
    `${before} ${text}`,
  );

/** "And which aren't?" denies all that was last asked. */
const isBareDenial = (tags: Tag[]): boolean =>
  has(tags, 'not') &&
  (has(tags, 'what', 'one', 'howMany') ||
    tags.some(tag => PRONOUN.test(tag.text))) &&
  tags.every(
    tag =>
      isFiller(tag) ||
      isCue(tag, 'not', 'what', 'whatAbout', 'howMany', 'one', 'and', 'have'),
  );

/** "The others", "which aren't?", "the rest of the house": what the last answer left out. */
export function theOthers(
  tags: Tag[],
  earlier: () => Earlier | undefined,
): Tag[] | null {
  const isElsewhere = ELSEWHERE.test(tags.map(tag => tag.text).join(' '));
  const words = tags.filter(
    isBareDenial(tags) ? tag => tag.cue === 'not' : meansOthers,
  );
  const before = (isElsewhere || words.length > 0) && earlier();
  if (!before) return null;

  const not = implied('not', 'not');
  const place = before.tags.find(tag => tag.filter);
  if (
    isElsewhere &&
    place &&
    !has(tags, ...SUBJECT_CUES.filter(cue => cue !== 'room'))
  )
    return before.tags.flatMap(tag => (tag === place ? [not, tag] : tag));
  if (before.query.topic !== 'things' || words.length === 0) return null;

  if (tags.some(tag => tag.term ?? tag.filter)) {
    const pool = before.reworded(tags).pool();
    const { length } = difference(pool, before.items());
    return length > 0 && length < pool.length
      ? [...tags, not, standingFor(before.items(), before)]
      : null;
  }
  if (
    words.some(
      tag => /^(what|which|any)$/.test(tag.before) && tag.cue === 'else',
    )
  )
    return null;
  // "How long is left?" is about the one thing.
  if (
    words[0]?.text === 'left' &&
    (!has(tags, 'what', 'howMany') || has(tags, ...SUBJECT_CUES))
  )
    return null;
  const others = leftOver(before);
  if (others.length === 0) return null;
  const things = {
    ...standingFor(others, before, 'besides those'),
    standsFor: words,
  };
  return askedOf(things, difference(tags, words), before);
}
