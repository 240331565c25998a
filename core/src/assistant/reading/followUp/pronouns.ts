import { PRONOUN } from '../clauses';
import { has, isCue, isDressing, isFiller, isNoun } from '../grammar/sentence';
import { ORDER_CUES } from '../grammar/shape';
import {
  type Cue,
  DIMENSION_CUES,
  EVENT_CUES,
  QUESTION_CUES,
  SUBJECT_CUES,
} from '../words/cues';
import { dressingBook } from '../words/dressing';
import { AUXILIARIES, DEFINITE } from '../words/filler';
import type { Tag } from '../words/tags';

/** With one of these, a question says what it is about. */
const OWN_SUBJECTS: Cue[] = [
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
];

/** In "things that are lent" and "both old and idle", the word points at nothing earlier. */
function isRelative(tags: Tag[], at: number): boolean {
  const { text, before, after } = tags[at]!;
  if (text === 'both') return after !== 'of' && has(tags.slice(at), 'and');
  if (!/^(that|this|those|these)$/.test(text)) return false;
  // "That of my clothing" repeats a word of its own question.
  if (after === 'of') return true;
  const goesOn =
    text === 'that' &&
    (AUXILIARIES.has(after) ||
      (/^(costs?|needs?)$/.test(after) &&
        !AUXILIARIES.has(before) &&
        before !== 'all')) &&
    tags
      .slice(0, at)
      .some(
        it =>
          it.filter ??
          it.time ??
          isCue(it, ...EVENT_CUES, 'have', 'pay', 'things', 'all'),
      );
  return (
    goesOn ||
    Boolean(tags[at + 1]?.term) ||
    /^(i|we)$/.test(after) ||
    (isCue(tags[at - 1], 'things', 'thing', 'all', 'warranty') &&
      (before !== 'all' || tags.some(it => it.filter)))
  );
}

/** The word that stands for what was last spoken of, if any does. */
export function pronounIn(tags: Tag[]): Tag | undefined {
  const hasNoun = tags.some(isNoun);
  return tags.find((tag, at) => {
    const { text, before, after } = tag;
    // "Have I worn the grey one?"
    if (tag.cue === 'one' && tags[at - 1]?.term?.traits)
      return !hasNoun && has(tags, ...SUBJECT_CUES, 'where', 'howMuch');
    if (
      tag.time ||
      tag.term ||
      !PRONOUN.test(text) ||
      isCue(tag, 'help', 'second', 'pastLife', 'holdValue', 'whatAbout') ||
      /^end of|last legs$/.test(text)
    )
      return false;
    // "Which room has most in it?" and "what lost half its value?" supply their own.
    const isBound = /^(its|their)$/.test(text)
      ? has(tags.slice(0, at), 'lose') &&
        !tags.slice(0, at).some(it => PRONOUN.test(it.text))
      : /^(in|inside)$/.test(before) &&
        has(tags.slice(0, at), 'room', 'box', 'category');
    const isWeather =
      text === 'it' &&
      ((isDressing(tags) &&
        (/^(is|will)$/.test(after) || /^(if|when)$/.test(before))) ||
        (after === 'is' && dressingBook().has(tags[at + 1]?.after ?? '')));
    if (isRelative(tags, at) || isBound || isWeather) return false;
    // In "keep the fan or get rid of it?" it is the fan.
    if (hasNoun && /^(its|their)$/.test(text)) return false;
    if (before === 'of') return !tags.slice(0, at).some(isNoun);
    if (hasNoun)
      return (
        // In "my jacket, what goes with it?" it is the jacket.
        (before === 'with' &&
          has(tags.slice(0, tags.findIndex(isNoun)), 'what') ===
            has(tags, 'what')) ||
        (/^(with|and|plus)$/.test(after) &&
          DEFINITE.has(tags[at + 1]?.after ?? '')) ||
        (has(tags, 'than', 'compare', 'goesWith') &&
          (at < tags.findIndex(isNoun) || /^(than|to)$/.test(before)) &&
          after !== 'is')
      );
    // "If I sold everything, what would that bring?"
    const said = tags
      .slice(0, at)
      .map(it => it.text)
      .join(' ');
    const isSaid = /^the(ir|y)$/.test(text)
      ? /\b(things|items|warranties) ./.test(said)
      : /\b(everything|something|things|stuff)\b/.test(said) &&
        AUXILIARIES.has(before);
    if (isSaid) return false;
    return (
      text !== 'it' ||
      !tags.some(
        it => it.text === 'everything' || (it.filter && has(tags, 'replace')),
      )
    );
  });
}

/** "Which are lent?" and "How many came from IKEA?" */
export function picksAmongThem(tags: Tag[]): boolean {
  const opening = tags.find(tag => isCue(tag, ...QUESTION_CUES));
  return (
    (opening?.text === 'which' || opening?.text === 'how many') &&
    (AUXILIARIES.has(opening.after) ||
      /^(|\d+|ones?|pair|in|of|still|came|went|lost|lent|sold|idle|unworn|expired|(cost|need|expire|end|run)s?)$/.test(
        opening.after,
      ))
  );
}

/** "How many are clothes?" has no subject of its own. */
export function lacksSubject(tags: Tag[]): boolean {
  const [, ...said] = tags.filter(tag => !isFiller(tag) && tag.cue !== 'and');
  const isAmong =
    picksAmongThem(tags) && /^(are|were)$/.test(said[0]?.before ?? '');
  return isAmong && said.every(tag => tag.term) && !said.at(-1)!.after;
}

/** "Which is oldest?" and "How much did I pay?" leave out what they are about. */
export function isElliptical(tags: Tag[]): boolean {
  if (tags.some(isNoun) || has(tags, ...OWN_SUBJECTS)) return false;
  if (tags.some(tag => tag.text === 'my' || tag.isUnknown)) return false;
  const opening = tags.find(tag => isCue(tag, ...QUESTION_CUES));
  if (picksAmongThem(tags)) return true;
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
