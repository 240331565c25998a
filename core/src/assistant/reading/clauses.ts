import {
  has,
  implied,
  isCue,
  isDressing,
  isFiller,
  isNoun,
} from './grammar/sentence';
import { ruledOut } from './ruledOut';
import { type Cue, SUBJECT_CUES } from './words/cues';
import { dressingBook } from './words/dressing';
import { AUXILIARIES, DEFINITE } from './words/filler';
import { BREAK } from './words/split';
import type { Tag } from './words/tags';

export type Clause = Tag[];

export const QUESTION_CUES: Cue[] = [
  'what',
  'where',
  'when',
  'who',
  'why',
  'how',
  'howMuch',
  'howMany',
  'howLong',
  'whatAbout',
  'age',
];
const MOST_QUESTIONS = 3;

export const PRONOUN =
  /\b(it|its|they|them|their|those|these|both|that|this)\b/;

const opensQuestion = (tag: Tag): boolean =>
  /^(what|which|where|when|who|why|how|show|list)\b/.test(tag.text) &&
  !isFiller(tag);

function isAsking(clause: Clause): boolean {
  return (
    clause.some(opensQuestion) ||
    clause.some(
      ({ text, after }, at) =>
        AUXILIARIES.has(text) && (at === 0 || after === 'i'),
    )
  );
}

const saysWhatIsWanted = (clause: Clause): boolean =>
  clause.some(
    tag => isCue(tag, ...SUBJECT_CUES, 'where', 'howMany') || tag.filter,
  );

/** "I am moving next month" comes before the question, and is no part of it. */
function isBackground(clause: Clause, isLeading: boolean): boolean {
  if (isAsking(clause) || clause.some(({ text }) => text === 'if'))
    return false;
  if (
    clause.some(({ text }) => /^(i|we|is|its|am|was|has|because)$/.test(text))
  )
    return true;
  if (isLeading && clause.some(({ text }) => /^(are|were)$/.test(text)))
    return true;
  if (
    isLeading &&
    clause.some(
      ({ text, term }) => !term && /^(\w+ing|needs?|wants?)\b/.test(text),
    )
  )
    return !isCue(clause[0], 'not', 'all', 'things');
  return (
    clause.some(tag => tag.isUnknown) &&
    (isLeading || clause.every(tag => tag.isUnknown || isFiller(tag)))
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
    isBackground(clause, true) &&
    !/^(of|than|to|by|vs)$/.test(tag.before) &&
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
        (clause.length === 0 &&
          /^(|i|the|my)$/.test(tag.after) &&
          tag.text === 'no'));
    if (tag.text !== BREAK && !isIdleNot)
      clause.push(
        meansExcept(clause, tag, tags[at + 1]) ? { ...tag, cue: 'not' } : tag,
      );
  });
  const telling = clauses.filter(clause =>
    clause.some(tag => !isFiller(tag) && !isCue(tag, 'help', 'thanks')),
  );
  return telling.length > 0 ? telling : [[...tags]];
}

/** What a question needs from the remarks around it. */
function borrowed(question: Clause, background: Clause): Tag[] {
  const known = background.filter(
    tag =>
      !(
        tag.isUnknown ||
        (tag.typed && tag.term && !DEFINITE.has(tag.before))
      ) ||
      (tag.before === 'my' && !background.some(isNoun)),
  );
  const refers = question.some(tag => !tag.time && PRONOUN.test(tag.text));
  const barred = refers ? [] : ruledOut(question, known);
  if (barred.length > 0) return barred;
  if (!saysWhatIsWanted(question) && !question.some(isNoun)) return known;
  if (has(question, 'save', 'month', 'week') || has(background, 'save'))
    return known;

  if (isDressing([...question, ...background]) && !saysWhatIsWanted(question))
    return known;
  const lacksThings =
    !question.some(tag => isNoun(tag) || (tag.filter && !refers)) &&
    !has(question, 'all');
  if (lacksThings && refers && has(background, 'things') && !known.some(isNoun))
    return known;
  const isWished =
    !refers &&
    known.some(tag => isNoun(tag) && /^(a|an|new)$/.test(tag.before));
  return known.filter(
    (tag, at) =>
      isCue(tag, 'broken', 'quote') ||
      (tag.number !== undefined &&
        has(question, 'repair', 'replace', 'newOne', 'sell')) ||
      (isDressing(question) &&
        (dressingBook().has(tag.text) ||
          tag.time ||
          tag.after === 'degrees')) ||
      (lacksThings &&
        !isWished &&
        (tag.term ??
          tag.isUnknown ??
          (isCue(tag, 'not', 'and')
            ? known[at + 1]?.term
            : tag.filter && tag.filter.by !== 'list'))),
  );
}

/** The questions in a message, each with what it needs from the rest. */
export function questionsIn(clauses: Clause[]): Tag[][] {
  const firstAsking = clauses.findIndex(isAsking);
  const asides = clauses.filter((clause, at) =>
    isBackground(clause, at < firstAsking),
  );
  const main =
    asides.length < clauses.length
      ? clauses.filter(it => !asides.includes(it))
      : clauses;
  const background = main === clauses ? [] : asides.flat();

  const questions: Clause[] = [];
  for (const clause of main) {
    const open = questions.at(-1);
    const isOwn =
      open &&
      !open.some(tag => tag.cue === 'save') &&
      isAsking(open) &&
      isAsking(clause) &&
      clause.some(tag => !isFiller(tag) && !isCue(tag, 'what', 'and', 'one'));
    if (open && !isOwn) open.push(implied(BREAK), ...clause);
    else questions.push([...clause]);
  }
  return questions
    .slice(0, MOST_QUESTIONS)
    .map((question, at) =>
      at === 0 ? [...borrowed(question, background), ...question] : question,
    );
}
