import { dropWhile, takeWhile } from 'es-toolkit/array';

import { has, implied, isCue, isFiller, Sentence } from './grammar/sentence';
import { SUBJECT_CUES } from './words/cues';
import { isOfDay } from './words/dressing';
import type { Tag } from './words/tags';

const isParting = (tag?: Tag): boolean => isCue(tag, 'sell', 'donate', 'letGo');
const isDressing = (tag?: Tag): boolean =>
  isCue(tag, 'wear', 'outfit', 'outfits');
const isThing = (tag?: Tag): boolean => Boolean(tag?.term && !isOfDay(tag));

/** "I am not going to the office" says what the day is not. */
export function isDeniedDay(tag: Tag, remark: Tag[]): boolean {
  const [last] = isOfDay(tag) ? new Sentence(remark).before(tag) : [];
  return /^not (going|at|in|so|very)$/.test(`${last?.text} ${last?.after}`);
}

/** In "I lent Sam the ladder, does he have anything else?" the remark says where to look. */
function isUnsaid(tag: Tag, question: Tag[]): boolean {
  if (question.some(it => it.filter ?? it.time)) return false;
  if (tag.time) return has(question, 'buy', 'sold');
  if (has(question, ...SUBJECT_CUES))
    return tag.filter?.by === 'borrower' && has(question, 'get', 'lend');
  return !!tag.filter || isCue(tag, 'warranty', 'lend', 'laundry', 'forSale');
}

/** The word that puts the things of a remark out of the running. */
function reasonAgainst(question: Tag[], told: Tag[]): Tag | undefined {
  const denial = (
    denies: (next: Tag | undefined, not: Tag) => boolean,
  ): Tag | undefined =>
    told.find((tag, at) => tag.cue === 'not' && denies(told[at + 1], tag));
  if (question.some(isParting))
    return (
      denial(isParting) ??
      told.find(tag => tag.cue === 'keep' || tag.lead === 'love') ??
      question.find(tag => tag.cue === 'else')
    );
  const rest = question.find(tag => /^(rest|else|others?)$/.test(tag.text));
  if (!question.some(isDressing))
    return denial(next => isCue(next, 'care')) ?? rest;
  return (
    denial(
      (next, not) =>
        isThing(next) || (isDressing(next) && not.after === 'want'),
    ) ??
    told.find(tag => isCue(tag, 'laundry', 'lend') && !told.some(isDressing)) ??
    (told.some(tag => tag.text === 'wore') ? rest : undefined)
  );
}

/**
 * "I am keeping the guitar, so what can I sell?" names it only to rule it out.
 * Gives what the question needs from such a remark, and nothing for any other.
 */
export function ruledOut(question: Tag[], remark: Tag[]): Tag[] {
  const told = remark.filter(tag => !isFiller(tag) && !tag.isUnknown);
  const reason = reasonAgainst(question, told);
  if (!reason) return [];
  const isDenial = reason.cue === 'not';
  const things = takeWhile(
    dropWhile(
      told.slice(isDenial ? told.indexOf(reason) : 0),
      tag => !isThing(tag),
    ),
    tag => isThing(tag) || tag.cue === 'and',
  );
  if (things.length === 0) return [];
  const rest = remark.filter(
    tag =>
      tag.number !== undefined ||
      (reason.cue === 'else' && isUnsaid(tag, question)) ||
      (question.some(isDressing) &&
        (isOfDay(tag) ||
          tag.time ||
          (isDenial && tag.term && !things.includes(tag)))),
  );
  return [...rest, isDenial ? reason : implied(reason.text, 'not'), ...things];
}
