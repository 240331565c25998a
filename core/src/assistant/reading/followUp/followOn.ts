import { isEqual } from 'es-toolkit/predicate';

import type { Item } from '../../../schemas';
import type { Context } from '../../evidence';
import { has, implied, isCue, isFiller, isNoun } from '../grammar/sentence';
import { ORDER_CUES } from '../grammar/shape';
import { QUESTION_CUES, SUBJECT_CUES } from '../words/cues';
import { isOfDay } from '../words/dressing';
import { AUXILIARIES } from '../words/filler';
import type { Tag } from '../words/tags';

import { placeMeant, pointedAt } from './alike';
import {
  type Earlier,
  GAP,
  isCarried,
  isRanking,
  NOTHING,
  standingFor,
} from './earlier';
import { asListed, ofTheSameThing, retested, withinTheLast } from './inherit';
import { needsEarlier } from './needsEarlier';
import { pickedOut, theOthers } from './parts';
import { isElliptical, lacksSubject, pronounIn } from './pronouns';
import { roleOf, rolesBehind, substituted, SUPERLATIVES } from './substitute';
import { comparedWith, together } from './together';

/** How much of a question some words are by themselves. */
interface Form {
  /** It opens with "and" or "what about". */
  continues: boolean;
  /** "Why?", "Something else". */
  isEmpty: boolean;
  /** "In the garage?" */
  isFragment: boolean;
  /** "Just the idle ones", "without heels", "overall": it means nothing alone. */
  qualifies: boolean;
  pronoun?: Tag;
  subjects: Tag[];
}

function formOf(tags: Tag[]): Form {
  const first = tags.find(
    tag => !isFiller(tag) || AUXILIARIES.has(tag.text) || tag.text === 'i',
  );
  const continues = has(tags, 'whatAbout') || first?.cue === 'and';
  const isWhole =
    has(tags, ...QUESTION_CUES.filter(cue => cue !== 'whatAbout')) ||
    (!continues && (!first || isFiller(first) || has(tags, 'command')));
  const subjects = tags.filter(
    tag => isCue(tag, ...SUBJECT_CUES) && !isCue(tag, ...SUPERLATIVES),
  );
  const isEmpty = tags.every(
    tag =>
      (isFiller(tag) &&
        !/^(in it|of (that|those|them))$/.test(`${tag.before} ${tag.text}`)) ||
      isCue(tag, 'what', 'why', 'one', 'and', 'else', 'second'),
  );
  const isWeather = tags.some(isOfDay) && subjects.length === 0;
  // In "what if it is 600?" only the number is new.
  const isNumber =
    continues &&
    tags.every(
      tag => isFiller(tag) || tag.number || isCue(tag, 'whatAbout', 'and'),
    ) &&
    tags.some(tag => tag.number);
  const pronoun = isWeather || isNumber ? undefined : pronounIn(tags);
  const opening = tags.find(
    tag =>
      !/^(and|but|now|ok|okay|something)$/.test(tag.text) &&
      tag.cue !== 'whatAbout',
  );
  const limit = tags.find(it => it.term ?? it.filter ?? it.cue === 'not');
  const qualifies =
    /^(just|only|as|overall)$/.test(opening?.text ?? '') ||
    (opening?.cue === 'not' &&
      !/^(never|missing|non)$/.test(opening.text) &&
      !(
        /^not?$/.test(opening.text) &&
        subjects.length > 0 &&
        tags.some(tag => tag.time ?? isNoun(tag)) &&
        !has(tags, 'sell')
      )) ||
    tags.some(
      tag =>
        tag.text === 'ones' ||
        (tag.cue === 'one' &&
          /^with/.test(tag.after) &&
          !/^(the|which)$/.test(tag.before)),
    ) ||
    (has(tags, 'else') && limit?.cue === 'not') ||
    tags.at(-1)?.text === 'only';
  const isFragment =
    (!isWhole ||
      (qualifies &&
        has(tags, 'one', 'else') &&
        !has(tags, ...QUESTION_CUES, 'have') &&
        subjects.length === 0) ||
      (isWeather && !tags.some(isNoun) && !has(tags, 'what', 'things'))) &&
    !pronoun &&
    (continues ||
      qualifies ||
      !has(tags, 'things', 'all') ||
      has(tags, 'else') ||
      isWeather);
  return { continues, isEmpty, isFragment, qualifies, pronoun, subjects };
}

/** Whether the words only change a part of the question before. */
function amends(tags: Tag[], form: Form, before: Earlier): boolean {
  const { continues, isEmpty, isFragment, qualifies, pronoun, subjects } = form;
  // "Total?" adds up the few that were ranked.
  if (
    tags.at(-1)?.cue === 'total' &&
    isRanking(before) &&
    subjects.length === 0
  )
    return false;
  if (before.query.topic === 'outfits' && pronoun?.before === 'of')
    return has(tags, 'last');
  const roles = rolesBehind(before);
  const isParallel = subjects.every(tag => {
    const role = roleOf(tag) ?? '';
    return roles.has(role) && (continues || !/^(verb|money)$/.test(role));
  });
  const reranks =
    isRanking(before) &&
    has(tags, ...ORDER_CUES) &&
    !has(tags, 'last') &&
    !pronoun &&
    !tags.some(isNoun);
  // In "what was it a year ago?" it is the last figure.
  const redates =
    pronoun?.text === 'it' &&
    subjects.length === 0 &&
    tags.some(tag => tag.time && !/^(today|tonight)$/.test(tag.text));
  return (
    isEmpty ||
    redates ||
    (isFragment && (isParallel || qualifies)) ||
    (reranks && (continues || subjects.length === 0))
  );
}

/** After a ranking, "it" is the winner, and so is "them" if that is a pair of boots. */
function itemsMeant(
  tags: Tag[],
  pronoun: Tag | undefined,
  before: Earlier,
): Item[] {
  const all = before.items();
  const isOfWinner =
    isRanking(before) &&
    !before.query.limit &&
    has(tags, 'when', 'howLong', 'where', 'howMuch', 'age') &&
    !has(tags, 'all', 'total', ...ORDER_CUES.filter(cue => cue !== 'last'));
  if (!pronoun && isOfWinner) return all.slice(0, 1);
  if (
    !pronoun ||
    !isRanking(before) ||
    has(tags, 'all', 'total') ||
    pronoun.before === 'of'
  )
    return all;
  const isPair =
    all[0]?.name.endsWith('s') &&
    !before.query.limit &&
    !before.tags.some(
      tag => tag.cue === 'things' || /^(sort|rank)/.test(tag.text),
    );
  return isPair || /\b(it|its|that|this)\b/.test(pronoun.text)
    ? all.slice(0, 1)
    : all;
}

function aboutTheSame(
  tags: Tag[],
  pronoun: Tag | undefined,
  before: Earlier,
): Tag[] {
  const outfit = before.outfit();
  if (outfit && pronoun?.text === 'it' && has(tags, 'wear'))
    return [...tags, { ...implied(outfit.label), filter: outfit }];
  const { length } = before.items();
  // "What is it all worth?" after one thing is about the whole home.
  // After a question that got no answer, it is better to ask which things.
  const isLost =
    !has(tags, 'all') &&
    length === 0 &&
    before.query.filters.length > 0 &&
    before.pool().length > 1;
  if (
    length <= 1 &&
    !isLost &&
    ((has(tags, 'all') && (pronoun?.text ?? 'it') === 'it') ||
      (!pronoun &&
        !has(tags, 'often') &&
        (length === 0 || has(tags, 'total', 'most', ...SUPERLATIVES))))
  )
    return tags;
  const at = pronoun ? tags.indexOf(pronoun) + 1 : tags.length;
  const things = standingFor(itemsMeant(tags, pronoun, before), before);
  const link =
    pronoun?.after === 'with' && tags.some(isNoun)
      ? implied('and', 'and')
      : GAP;
  return [...tags.slice(0, at), things, link, ...tags.slice(at)];
}

const opensWithAnything = (tags: readonly Tag[]): boolean =>
  tags.find(tag => tag.cue !== 'and')?.text === 'anything';

/** "Anything over $500?" looks through the room, box or list that was just listed. */
function amongThose(
  tags: Tag[],
  earlier: () => Earlier | undefined,
): Tag[] | null {
  const isOwn =
    tags.some(tag => tag.time ?? tag.term) ||
    has(tags, 'else', 'due', 'overdue', 'wear');
  const isLimit =
    !tags.some(tag => tag.filter) && (!isOwn || tags.some(tag => tag.number));
  const before = opensWithAnything(tags) && isLimit && earlier();
  if (!before) return null;
  const again = opensWithAnything(before.tags) && before.tags.find(isCarried);
  if (again) return [...tags, GAP, again];
  const isList =
    before.query.topic === 'things' &&
    !isRanking(before) &&
    before.tags.some(tag => tag.filter ?? tag.cue === 'stored') &&
    before.items().length > 1;
  return isList ? [...tags, GAP, standingFor(before.items(), before)] : null;
}

/** Words that would only get the last answer again have not been understood. */
function amended(before: Earlier, tags: Tag[], same: () => Tag[]): Tag[] {
  const isNew = (words: Tag[]): boolean =>
    !isEqual(before.reworded(words).query, before.query);
  // Once a time's total has been given, "and in total?" is for all time.
  const isEver =
    before.query.fields.length > 0 &&
    tags.every(tag => isFiller(tag) || isCue(tag, 'and', 'total'));
  const again = substituted(before, tags).filter(
    tag => !(isEver && has(tags, 'total') && tag.time),
  );
  const mayRepeat =
    tags.every(
      tag =>
        (isFiller(tag) && !/^(after|before|since|up|down)$/.test(tag.text)) ||
        isCue(tag, 'and', 'whatAbout') ||
        before.tags.some(({ text }) => text === tag.text),
    ) ||
    tags.some(tag => tag.isUnknown) ||
    has(tags, 'why', 'what', 'total', 'all', 'else');
  if (mayRepeat || isNew(again)) return again;
  if (has(tags, ...SUBJECT_CUES) && isNew(same())) return same();
  const text = tags.map(tag => tag.text).join(' ');
  return [{ ...implied(text), isUnknown: true }];
}

function leaningOn(
  tags: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] {
  const form = formOf(tags);
  const { pronoun } = form;
  const source = !pronoun && lacksSubject(tags) && earlier();
  if (source && source.items().length > 0)
    return aboutTheSame(tags, undefined, source);
  const lacksThings = Boolean(pronoun) || isElliptical(tags);
  if (!form.isFragment && !form.isEmpty && !lacksThings) return tags;

  const before = earlier();
  if (!before) {
    const isGeneral =
      has(tags, 'all', 'things', 'save') || tags.some(tag => tag.filter);
    return pronoun && !isGeneral ? [NOTHING, ...tags] : tags;
  }
  const isTied = form.continues || form.qualifies || form.isEmpty || pronoun;
  if (!isTied && !needsEarlier(tags, before, context)) return tags;
  const same = (): Tag[] => aboutTheSame(tags, pronoun, before);
  if (amends(tags, form, before)) return amended(before, tags, same);
  return lacksThings || (!isTied && !tags.some(isNoun)) ? same() : tags;
}

/** A question's tags, with what it takes over from those before. */
export function followOn(
  own: Tag[],
  earlier: () => Earlier | undefined,
  context: Context,
): Tag[] {
  const tags = pointedAt(own, earlier, context);
  const isSmallTalk =
    has(tags, 'help', 'thanks', 'overview') &&
    tags.every(tag => isFiller(tag) || tag.cue) &&
    !has(tags, ...SUBJECT_CUES, 'howMuch');
  if (isSmallTalk) return tags;
  const leaning =
    placeMeant(tags, earlier, context) ??
    theOthers(tags, earlier) ??
    pickedOut(tags, earlier) ??
    together(tags, earlier) ??
    comparedWith(tags, earlier) ??
    amongThose(tags, earlier) ??
    withinTheLast(tags, earlier, context) ??
    leaningOn(tags, earlier, context);
  return (
    retested(tags, leaning, earlier, context) ??
    ofTheSameThing(leaning, earlier, context) ??
    asListed(leaning, earlier, context)
  );
}
