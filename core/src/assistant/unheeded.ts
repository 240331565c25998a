import { takeWhile, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { addMonths } from '../basics/dates';
import { plainWords } from '../basics/text';

import type { Context } from './evidence';
import type { Finding } from './finding';
import { investigate } from './investigate';
import { DRESSING_TOPICS, type Query, type Topic } from './query';
import { isOccasion } from './reading/grammar/dates';
import { readQuery, TIMELESS } from './reading/grammar/readQuery';
import { has, isCue, isFiller, Sentence } from './reading/grammar/sentence';
import { type Cue, cueBook } from './reading/words/cues';
import { isOfDay } from './reading/words/dressing';
import { DEFINITE, PEOPLE, PREPOSITIONS } from './reading/words/filler';
import type { Tag } from './reading/words/tags';
import { namesThings } from './things/select';
import type { Turn } from './turns';
import { joined } from './wording';

/** One tag, or a denial with the words up to what it denies. */
type Constraint = [Tag, ...Tag[]];

/** The advice on a named thing weighs all of these. */
const VERDICTS: (Cue & Topic)[] = [
  'sell',
  'donate',
  'letGo',
  'repair',
  'replace',
];

/** Each raises a topic of its own, or picks some things out from others. */
const TELLING_CUES: Cue[] = [
  ...VERDICTS,
  'insure',
  'uninsured',
  'warranty',
  'lend',
  'overdue',
  'laundry',
  'packed',
  'unpacked',
  'forSale',
  'unworn',
  'photos',
  'sentimental',
  'poor',
  'mint',
  'cheap',
  'dear',
  'dearest',
  'oldest',
  'newest',
  'second',
  'average',
  'share',
];

/** Answering again is the slow part, so a very long message is judged by its reading. */
const MOST_TRIALS = 8;

const isPerson = (tag: Tag): boolean =>
  isFiller(tag) &&
  PEOPLE.has(tag.text) &&
  DEFINITE.has(tag.before) &&
  tag.text !== 'friends';

function constrains(tag: Tag): boolean {
  const { term, filter, time, number, isUnknown } = tag;
  if (term) return !term.isLoose;
  if (tag.text === 'percent' && Number(tag.before)) return false;
  return (
    Boolean(filter ?? time ?? isUnknown) ||
    number !== undefined ||
    isPerson(tag) ||
    isCue(tag, ...TELLING_CUES)
  );
}

function constraintsIn(clause: readonly Tag[]): Constraint[] {
  const found: Constraint[] = [];
  clause.forEach((tag, at) => {
    if (found.at(-1)?.includes(tag)) return;
    if (tag.cue === 'not') {
      const rest = clause.slice(at + 1);
      const denied = rest.findIndex(it => !isFiller(it));
      const { length } = takeWhile(rest.slice(denied), it => Boolean(it.term));
      found.push([tag, ...rest.slice(0, denied + Math.max(1, length))]);
    } else if (constrains(tag)) {
      found.push([tag]);
    }
  });
  return found;
}

/** It asks for what the answer would have assumed anyway. */
function goesWithoutSaying(
  tag: Tag,
  { tags, query: { topic, filters, fields, groupBy, period, saving } }: Turn,
  { home }: Context,
): boolean {
  if (tag.time?.future.to === home.today && tag.time.past.from === home.today)
    return true;
  if (tag.time && topic === 'trend' && tag.time.past === period) return true;
  if (isOccasion(new Sentence(tags), tag, home.today)) return true;
  if (tag.cue === 'not' && (topic === 'outfits' || has(tags, 'rarely')))
    return true;
  if (DRESSING_TOPICS.includes(topic))
    return Boolean(
      (tag.time && topic === 'looks') ||
      (tag.time && topic === 'outfits' && period && period.from > home.today) ||
      tag.term?.isClothes ||
      tag.isUnknown ||
      isOfDay(tag),
    );
  if (
    tag.term?.suits &&
    (PREPOSITIONS.has(tag.lead) || fields[0] === 'life') &&
    filters.some(namesThings)
  )
    return true;
  if (tag.cue === 'cheap' && topic === 'repair') return true;
  if (tag.cue === 'sell' && fields[0] === 'resale') return true;
  if (tag.cue === 'replace' && fields[0] === 'replacement') return true;
  if (tag.cue === 'share' && fields[0] === 'loss') return !groupBy;
  if (tag.cue === 'share' && groupBy) return has(tags, 'most', 'biggest');
  // Advice holds for the months ahead, and "before the move" is only why it is wanted.
  const isSoon =
    tag.time &&
    tag.time.future.to >= home.today &&
    tag.time.future.from <= addMonths(home.today, 12);
  if (
    TIMELESS.includes(topic) &&
    (isSoon || tag.filter?.by === 'list' || isOfDay(tag))
  )
    return true;
  // In "giving the tent back" nothing is given away.
  if (tag.cue === 'donate' && tags.some(it => it.cue === 'back')) return true;
  if (saving) return !tag.time && tag.number === undefined && tag.cue !== 'not';
  return (
    isCue(tag, ...VERDICTS) &&
    [...VERDICTS, 'keep'].includes(topic) &&
    (topic === 'letGo' || filters.some(namesThings))
  );
}

const wordsOf = ({ sentences, lines = [] }: Finding): string =>
  joined([...sentences, ...lines]);

const gistOf = (finding: Finding): unknown => [
  wordsOf(finding),
  finding.items?.map(({ id }) => id),
  finding.items?.slice(0, 1).map(item => finding.noteOf?.(item)),
  finding.looks,
];

function isSpokenOf([tag]: Constraint, answer: string): boolean {
  if (tag.cue === 'not') return false;
  return tag.cue
    ? answer.split(' ').some(word => cueBook().get(word) === tag.cue)
    : ` ${answer} `.includes(` ${plainWords(tag.text)} `);
}

/** Asks the question again without the constraint, to see if anything hangs on it. */
function shapes(
  constraint: Constraint,
  turn: Turn,
  context: Context,
  mayAnswerAgain: boolean,
): boolean {
  const [tag] = constraint;
  const { tags, query } = turn;
  // "I am clearing out" is only why the advice is wanted.
  if (tag.cue === 'letGo' && VERDICTS.some(it => it === query.topic))
    return true;
  // A person may say which things are meant, where nothing else does.
  if (isPerson(tag))
    return (
      query.topic !== 'things' ||
      !tags.includes(tag) ||
      query.filters.some(namesThings)
    );
  if (tags.some(it => it.standsFor?.includes(tag))) return true;
  // A remark's "in the wash" may have gone into the question as a denial.
  if (!tags.includes(tag))
    return (
      tag.cue !== 'not' &&
      tags.some(it => it.cue === 'not' && it.text === tag.text)
    );
  if (goesWithoutSaying(tag, turn, context)) return true;
  const without = readQuery(
    // "Listed for sale" says one thing twice.
    tags.filter(
      it =>
        !constraint.includes(it) &&
        !(tag.cue && tag.cue !== 'not' && it.cue === tag.cue),
    ),
    context,
  );
  const { term } = tag;
  // An answer about things applies every filter, or shows the fact that settles it.
  if (
    query.topic === 'things' &&
    (query.filters.some(
      it =>
        term &&
        'terms' in it &&
        it.terms.some(
          ({ text, categoryId }) =>
            text === term.text ||
            (categoryId && categoryId === term.categoryId),
        ),
    ) ||
      !isEqual(without.query.filters, query.filters))
  )
    return true;
  if (isEqual(without.query, query)) return false;
  // The stylist keeps to its whole brief, and is slow to ask again.
  const brief = (it: Query): unknown => [it.filters, it.conditions];
  if (query.topic === 'looks' && !isEqual(brief(without.query), brief(query)))
    return true;
  return (
    !mayAnswerAgain ||
    !isEqual(gistOf(investigate(without, context)), gistOf(turn.finding()))
  );
}

/** Most of a remark is only why the question is asked. This is the rest. */
function bearsOn(constraint: Constraint, { tags, query }: Turn): boolean {
  const { term, filter, time, isUnknown, before } = constraint.at(-1)!;
  const { topic, filters, conditions } = query;
  // "I have a christening on Sunday" may be what the look is for.
  if (topic === 'looks')
    return Boolean(
      term?.kinds?.[0]?.garment ??
      (isUnknown && /^an?$/.test(before) && !conditions?.occasion),
    );
  if (topic !== 'things' || has(tags, 'all')) return false;
  if (time)
    return (
      has(tags, 'buy', 'spend', 'wear') &&
      !tags.some(tag => tag.time) &&
      !filters.some(namesThings)
    );
  if (filters.length > 0)
    return (
      Boolean(term) &&
      !term?.kinds &&
      !term?.isClothes &&
      !term?.suits &&
      !term?.categoryId &&
      filters.every(it => it.by === 'name' && !namesThings(it))
    );
  return Boolean(term ?? (filter && filter.by !== 'list'));
}

interface Unheeded {
  words: string[];
  /** They could change which things, dates or figure are meant, so no answer is to be given. */
  isUnclear: boolean;
}

/**
 * The constraints of a message that should have borne on its answer and did
 * not. It judges by the outcome, so it holds whichever rule let one fall.
 */
export function unheededIn(turns: readonly Turn[], context: Context): Unheeded {
  const findings = turns.map(turn => turn.finding());
  const answer = plainWords(joined(findings.map(wordsOf)));
  const message = findings.every(finding => finding.isDeclined)
    ? []
    : turns[0]!.message;
  const unheeded = message
    .flatMap(constraintsIn)
    .filter(constraint => !isSpokenOf(constraint, answer))
    .filter(constraint =>
      turns.some(
        turn => turn.own.includes(constraint[0]) || bearsOn(constraint, turn),
      ),
    )
    .filter(
      (constraint, at) =>
        !turns.some(turn =>
          shapes(constraint, turn, context, at < MOST_TRIALS),
        ),
    );
  // What is said of one named thing stays true whatever else was asked of it.
  const isOfOne = turns.every(
    turn => turn.query.filters.some(namesThings) && turn.pool().length === 1,
  );
  return {
    words: uniq(
      unheeded.map(tags =>
        joined(tags.map(tag => tag.text !== 'i' && (tag.typed ?? tag.text))),
      ),
    ),
    isUnclear: unheeded.some(
      ([tag]) => !isOfOne || !isCue(tag, ...TELLING_CUES),
    ),
  };
}
