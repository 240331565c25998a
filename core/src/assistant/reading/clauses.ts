import { difference } from 'es-toolkit/array';

import { isAsking, opensQuestion, saysWhatIsWanted } from './asking';
import { withSenses } from './grammar/senses';
import {
  has,
  implied,
  isCue,
  isDressing,
  isFiller,
  isNoun,
} from './grammar/sentence';
import { isDeniedDay, ruledOut } from './ruledOut';
import { toldEvent } from './toldEvent';
import { EVENT_CUES, SUBJECT_CUES } from './words/cues';
import { isOfDay } from './words/dressing';
import {
  ARTICLES,
  AUXILIARIES,
  DEFINITE,
  PEOPLE,
  PREPOSITIONS,
} from './words/filler';
import { HOLIDAYS } from './words/holidays';
import { BREAK } from './words/split';
import type { Tag } from './words/tags';

export type Clause = Tag[];

const MOST_QUESTIONS = 3;
const NARRATING =
  /^(got|are|were|would|will|did|does|had|again|keeps|broke|always|been|cleaned .+)$/;
const INTERJECTION =
  /^(and |ok\w* |\w*right )?(last one|if not|typical)$|^what with /;

export const PRONOUN =
  /\b(it|its|they|them|their|those|these|both|that|this)\b/;

const isInterjection = (clause: Clause): boolean =>
  INTERJECTION.test(clause.map(tag => tag.text).join(' '));

const isStrange = (clause: Clause): boolean => clause.some(it => it.isUnknown);

/** "If I sold it" is part of a question, and "I am working out if" is not. */
const isCondition = ({ text, before }: Tag): boolean =>
  text === 'if' && !/^(out|decide|see)$/.test(before);

/** "I am moving next month" comes before the question, and is no part of it. */
function isBackground(clause: Clause, isLeading: boolean): boolean {
  if (isAsking(clause) || clause.some(isCondition)) return false;
  if (
    clause.some(({ text }) => /^(i|we|is|its|am|was|has|because)$/.test(text))
  )
    return true;
  const subject = clause.filter(tag => !ARTICLES.has(tag.text)).slice(0, 2);
  const isOpen = clause.length > 3 && !PREPOSITIONS.has(clause[0]!.text);
  if (isOpen && subject.some(tag => PEOPLE.has(tag.text))) return true;
  if (
    isLeading &&
    isOpen &&
    clause.length > 4 &&
    clause.every(tag => !tag.cue && !tag.filter)
  )
    return true;
  const tells = ({ text }: Tag): boolean =>
    NARRATING.test(text) || PEOPLE.has(text);
  if (isLeading && clause.some(tells)) return true;
  if (
    isLeading &&
    clause.some(
      ({ text, term }) => !term && /^(\w+ing|needs?|wants?)\b/.test(text),
    )
  )
    return !isCue(clause[0], 'not', 'all', 'things');
  return (
    isStrange(clause) &&
    (isLeading || clause.every(tag => tag.isUnknown || isFiller(tag)))
  );
}

/** "I forget who has what" only leads up to a whole question. */
function isMusing(clause: Clause, next: Clause = []): boolean {
  const first = clause.find(
    tag =>
      opensQuestion(tag) ||
      /^(i|we)$/.test(tag.text) ||
      PEOPLE.has(tag.text) ||
      AUXILIARIES.has(tag.text),
  );
  return (
    (/^(i|we)$/.test(first?.text ?? '') || PEOPLE.has(first?.text ?? '')) &&
    !clause.some(
      tag =>
        (tag.term?.suits ? undefined : tag.term) ??
        tag.filter ??
        tag.number ??
        tag.text === 'if',
    ) &&
    isAsking(next) &&
    saysWhatIsWanted(next) &&
    next[0]?.text !== 'and'
  );
}

function startsClause(clause: Clause, tag: Tag, next?: Tag): boolean {
  if (tag.text === 'because') return true;
  if (tag.text === 'and' || tag.text === 'but') {
    const opens =
      next &&
      (opensQuestion(next) ||
        (AUXILIARIES.has(next.text) && /^(it|i|they)$/.test(next.after)));
    return (
      Boolean(opens) &&
      (!has(clause, 'between') || has(clause, 'and')) &&
      clause.some(
        it => it.term ?? it.filter ?? isCue(it, ...SUBJECT_CUES, 'things'),
      )
    );
  }
  return (
    opensQuestion(tag) &&
    (isBackground(clause, true) || isInterjection(clause)) &&
    // "I lost how much?" is one question.
    !(clause.length === 2 && clause[1]!.cue) &&
    !/^(of|than|to|by|vs|believe)$/.test(tag.before) &&
    tag.text !== 'which'
  );
}

/** "Everything but the kitchen". */
function meansExcept(
  clause: Clause,
  { text, after }: Tag,
  next?: Tag,
): boolean {
  return (
    text === 'but' &&
    clause.some(it => it.cue === 'all' || /^(anything|every)$/.test(it.text)) &&
    Boolean(DEFINITE.has(after) || (next?.term ?? next?.filter))
  );
}

/** "Or did I dream that?" offers nothing to choose. */
function withoutDoubt(clause: Clause): Clause {
  const at = clause.findIndex(it => it.before === 'or' && it.after === 'i');
  const rest = clause.slice(at).filter(it => !it.isUnknown && !isFiller(it));
  if (at < 1 || rest.some(it => it.cue !== 'things')) return clause;
  return clause.slice(0, at - 1);
}

export function clausesOf(tags: readonly Tag[]): Clause[] {
  const clauses: Clause[] = [[]];
  tags.forEach((tag, at) => {
    if (tag.text === BREAK || startsClause(clauses.at(-1)!, tag, tags[at + 1]))
      clauses.push([]);
    // "Don't I have a drill?" and "No, the garage" deny nothing.
    const clause = clauses.at(-1)!;
    const isOpening = clause.length === 1 && AUXILIARIES.has(tag.before);
    const isIdleNot =
      tag.cue === 'not' &&
      (isOpening ||
        tags.slice(at + 1, at + 3).some(it => it.text === 'never') ||
        (/^(|oh)$/.test(tag.before) &&
          /^(|i|the|my)$/.test(tag.after) &&
          tag.text === 'no'));
    if (tag.text !== BREAK && !isIdleNot)
      clause.push(
        meansExcept(clause, tag, tags[at + 1]) ? { ...tag, cue: 'not' } : tag,
      );
  });
  const telling = clauses
    .filter(it => !isInterjection(it))
    .map(it => withSenses(withoutDoubt(it)))
    .filter(
      clause =>
        clause.some(isOfDay) ||
        clause.some(tag => !isFiller(tag) && !isCue(tag, 'help', 'thanks')),
    );
  return telling.length > 0 ? telling : [[...tags]];
}

/** "The rug" is a thing that is owned. "Wine" and "a bit short" are only talk. */
function isPointedOut(remark: Clause, at: number): boolean {
  const { text, before, term } = remark[at]!;
  if (text in HOLIDAYS) return Boolean(remark[at + 1]?.term);
  if (
    /^(|my|our|the|this|that|these|those)$/.test(before) ||
    term?.categoryId ||
    term?.isClothes
  )
    return true;
  const last = remark[at - 1];
  return (
    Boolean(last && (last.term ?? last.isUnknown ?? last.cue === 'and')) &&
    isPointedOut(remark, at - 1)
  );
}

/** The words of a remark that can be trusted to mean what they seem to. */
function knownIn(remark: Clause, needsThings: boolean): Tag[] {
  const pointed = remark.filter(
    (tag, at) => isNoun(tag) && isPointedOut(remark, at),
  );
  return remark.filter(tag => {
    if (isDeniedDay(tag, remark)) return false;
    if (tag.isUnknown)
      return tag.before === 'my' && !remark.some(isNoun) && needsThings;
    if (tag.filter?.keys.length === 0)
      return needsThings && !remark.some(it => it.filter?.keys.length);
    return (
      !isNoun(tag) ||
      pointed.includes(tag) ||
      (needsThings && pointed.length === 0 && !tag.typed && tag.before !== 'am')
    );
  });
}

/** "It is cold. Which clothes do you suggest?" asks for a look. */
const asksWhatSuits = (question: Clause): boolean =>
  !saysWhatIsWanted(question) &&
  question.some(({ term }) => term?.isClothes ?? term?.kinds?.[0]?.garment) &&
  question.some(
    tag =>
      isCue(tag, 'advice', 'best') || /^(can|could|would|good)$/.test(tag.text),
  );

/** What a question needs from the remarks around it. */
function borrowed(question: Clause, background: Clause): Tag[] {
  const refers = question.some(
    tag =>
      !tag.time &&
      (PRONOUN.test(tag.text) ||
        /^(in there|(?!of)\w+ (mine|ours))$/.test(`${tag.before} ${tag.text}`)),
  );
  const isOpen =
    has(question, 'what', 'things') &&
    has(question, ...EVENT_CUES, 'spend') &&
    !has(question, 'save');
  // "I never wear it. When did I last?" denies nothing that is asked.
  const known = knownIn(background, refers || !isOpen).filter(tag =>
    tag.cue === 'not'
      ? tag.after === 'long' || !has(question, 'when', 'save')
      : !(tag.cue === 'wear' && question[0]?.cue === 'howMuch' && refers),
  );
  const isThere =
    question.at(-1)?.text === 'there' && known.some(it => it.filter);
  const barred = refers && !isThere ? [] : ruledOut(question, background);
  if (barred.length > 0) return barred;
  const day = known.filter(isOfDay);
  if (!saysWhatIsWanted(question) && !question.some(isNoun))
    return known.filter(
      tag =>
        !tag.time ||
        day.length > 0 ||
        has(known, ...SUBJECT_CUES) ||
        known.some(it => it.number),
    );
  if (day.length > 0 && asksWhatSuits(question))
    return [...day, implied('wear', 'wear')];
  if (
    has(question, 'save', 'month', 'week') ||
    (has(background, 'save') &&
      !question.some(({ text }) => /^(did|spent|worth)$/.test(text)))
  )
    return known;

  if (
    isDressing([...question, ...background]) &&
    !saysWhatIsWanted(question) &&
    !has(question, 'have')
  )
    return known;
  const lacksThings =
    !question.some(tag => isNoun(tag) || (tag.filter && !refers)) &&
    (!has(question, 'all') ||
      question.some(({ text }) => /^(there|that)$/.test(text)) ||
      (refers && background.some(tag => tag.filter?.by === 'room')));
  if (lacksThings && refers && has(background, 'things') && !known.some(isNoun))
    return known;
  const isWished =
    !refers &&
    !has(question, 'howMany') &&
    (known.some(tag => isNoun(tag) && /^(a|an|new)$/.test(tag.before)) ||
      (has(question, 'sell') && known.some(tag => tag.number)));
  return known.filter(
    (tag, at) =>
      isCue(tag, 'broken', 'quote') ||
      // "I wore it a lot last month. How many times?"
      ((tag.time ?? isCue(tag, 'wear', 'use')) &&
        question.some(it =>
          /^how many times(was)?$/.test(it.text + it.after),
        )) ||
      (tag.number !== undefined &&
        has(question, 'repair', 'replace', 'newOne', 'sell')) ||
      (isDressing(question) &&
        !has(question, 'most', 'least') &&
        (isOfDay(tag) || tag.time || tag.after === 'degrees')) ||
      (lacksThings &&
        !isWished &&
        (tag.term ??
          tag.isUnknown ??
          (isCue(tag, 'not', 'and')
            ? known[at + 1]?.term
            : tag.filter &&
              tag.filter.by !== 'list' &&
              // "The dishwasher flooded the kitchen" is not about the kitchen.
              (PREPOSITIONS.has(tag.lead) ||
                !known.slice(0, at).some(isNoun))))),
  );
}

/** The questions in a message, each with what it needs from the rest. */
export function questionsIn(clauses: Clause[]): Tag[][] {
  const firstAsking = clauses.findIndex(isAsking);
  const asides = clauses.filter(
    (clause, at) =>
      isBackground(clause, at < firstAsking) ||
      isMusing(clause, clauses[at + 1]),
  );
  const rest = difference(clauses, asides);
  // Where all are remarks and some are strange, the one that is understood asks.
  const clear = clauses.some(isStrange)
    ? clauses.filter(it => !isStrange(it) && saysWhatIsWanted(it))
    : [];
  const main = [rest, clear].find(({ length }) => length > 0) ?? clauses;
  const background = difference(clauses, main).flat();

  const questions: Clause[] = [];
  for (const clause of main) {
    const open = questions.at(-1);
    const isOwn =
      open &&
      !open.some(tag => tag.cue === 'save') &&
      isAsking(open) &&
      isAsking(clause) &&
      // "Which things, other than clothes, were bought?" is one question.
      !(/^w(as|ere)$/.test(clause[0]!.text) && isCue(clause[1], 'buy')) &&
      clause.some(tag => !isFiller(tag) && !isCue(tag, 'what', 'and', 'one'));
    if (open && !isOwn) open.push(implied(BREAK), ...clause);
    else questions.push([...clause]);
  }
  const [first = [], ...later] = questions.slice(0, MOST_QUESTIONS);
  const event = toldEvent(first, background);
  const taken = difference(borrowed(first, background), event);
  return [[...taken, ...event, ...first], ...later];
}
