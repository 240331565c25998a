import { uniq } from 'es-toolkit/array';

import type { Dimension, Field, Query } from '../../query';
import { type Cue, DIMENSION_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

import { isCue, isFiller, isNoun, type Sentence } from './sentence';

export type Shape = Pick<
  Query,
  'order' | 'limit' | 'isNth' | 'groupBy' | 'tally'
>;

const MOST: Cue[] = [
  'most',
  'more',
  'best',
  'biggest',
  'dearest',
  'newest',
  'longest',
  'favourite',
];
const LEAST: Cue[] = ['least', 'less', 'worst', 'smallest', 'cheap', 'oldest'];
export const ORDER_CUES: Cue[] = [
  ...MOST,
  ...LEAST,
  'dear',
  'valuable',
  'first',
  'last',
  'next',
];

const DIMENSIONS = DIMENSION_CUES.filter(cue => cue !== 'week');

function readOrder(s: Sentence, [field]: Field[]): Query['order'] {
  // The best value is the lowest cost, and what holds its value loses least.
  if (s.has('holdValue')) return s.has('least', 'worst') ? 'most' : 'least';
  if (field === 'perUse' && s.has('best', 'worst', 'goodValue'))
    return s.has('worst', 'least') ? 'most' : 'least';
  if (field === 'loss' && s.has('worst')) return 'most';
  if (field === 'loss' && s.has('gained'))
    return s.has('most') ? 'least' : undefined;
  if (field === 'bought' && s.has('longest')) return 'least';

  if (s.has(...LEAST) || s.endsWith('old')) return 'least';
  if (s.has(...MOST, 'dear', 'valuable')) return 'most';
  const isHabit =
    s.says('usually', 'normally') ||
    (s.has('often') && s.has('what') && !s.says('times', 'how'));
  if (field === 'uses' && isHabit) return 'most';
  if (s.has('first', 'next')) return 'least';
  return s.has('last') && field !== 'life' && field !== 'upkeep'
    ? 'most'
    : undefined;
}

const PLACINGS = [/^(third|3rd)/, /^(fourth|4th)/, /^(fifth|5th)/];

export function placingOf({ text }: Tag): number {
  return 3 + PLACINGS.findIndex(words => words.test(text));
}

const MEASURES: [Field, Cue[]][] = [
  ['bought', ['oldest', 'newest']],
  ['paid', ['cheap', 'dear', 'dearest', 'cost', 'pay', 'spend']],
  ['value', ['value', 'valuable']],
  ['uses', ['wear', 'use', 'favourite']],
];

/** "The least worn thing I paid over 100 for" ranks by the word that goes with "least". */
export function rankedFirst(s: Sentence, fields: Field[]): Field[] {
  const order = s.find(...ORDER_CUES);
  if (!order) return fields;
  const [figure] = [
    order,
    ...s.after(order).filter(it => it.before === order.text),
    ...s.before(order),
  ].flatMap(tag => MEASURES.find(([, cues]) => isCue(tag, ...cues))?.[0] ?? []);
  const isPlain = MEASURES.some(([field]) => field === fields[0]);
  return figure && isPlain && fields.includes(figure)
    ? uniq([figure, ...fields])
    : fields;
}

/** In "which rooms have no electronics?" it is the rooms that lack them. */
export function takeLack(s: Sentence): boolean {
  const group = s.find('room', 'category', 'box');
  if (
    !group ||
    !s.before(group).every(tag => isCue(tag, 'what', 'howMany', 'and'))
  )
    return false;
  const none = s.tags
    .slice(s.tags.indexOf(group) + 1)
    .find(
      tag =>
        /^(nothing|none)$/.test(tag.text) ||
        !(isFiller(tag) || tag.cue === 'have'),
    );
  if (
    !none ||
    !(isFiller(none) || none.cue === 'not') ||
    /^(apart|aside|ex|other|besides)/.test(none.text) ||
    s.has(...ORDER_CUES)
  )
    return false;
  s.cancelDenial(none);
  return true;
}

/** A bare number is how many are wanted: "top 3", "5 things to sell". */
export function takeLimit(s: Sentence): number | undefined {
  const tag = s.left().find(({ text }) => /^[1-9]\d{0,2}$/.test(text));
  const placing = s.find('second');
  if (!tag) return placing && placingOf(placing);
  const next = s.after(tag)[0];
  if (
    !s.has(...ORDER_CUES) &&
    !isCue(next, 'things', 'outfits', 'advice', 'one')
  )
    return undefined;
  s.take(tag);
  return tag.number;
}

function isSingular(s: Sentence): boolean {
  if (s.has('more', 'less')) return false;
  if (s.has('thing') || s.says('one', 'purchase')) return true;
  if (
    s.has('things') ||
    s.says(
      'are',
      'ones',
      'rank',
      'ranked',
      'sort',
      'sorted',
      'purchases',
      'valuables',
    )
  )
    return false;
  const noun = s.tags.filter(isNoun).at(-1)?.term;
  const isOne = noun?.kinds?.some(
    kind => kind.noun !== kind.plural && !noun.text.endsWith('s'),
  );
  return (
    isOne ||
    s.has('next', 'first') ||
    /^(appliance|tool|gadget|device|garment)$/.test(noun?.text ?? '') ||
    s.says('is', 'was', 'has')
  );
}

function isAskedFor(s: Sentence, tag: Tag): boolean {
  const [before] = s.before(tag);
  if (isCue(before, 'each', 'breakdown', 'howMany')) return true;
  // "The month of March", "the colour red" and "black colour" name one, and ask for none.
  if (
    tag.cue === 'colour' &&
    before?.after === tag.text &&
    before.term?.traits?.colour
  )
    return false;
  const [next] = s.after(tag);
  const isNamed = isCue(tag, 'month', 'year')
    ? next?.time && tag.after === 'of'
    : next?.before === tag.text && (next.term ?? next.filter);
  if (isNamed && !isCue(before, 'what', ...ORDER_CUES)) return false;
  if (tag.cue === 'condition')
    return isCue(before, 'what') || !s.has('best', 'worst');
  return (
    !isCue(tag, 'month', 'year') || !tag.text.startsWith('a ') || s.has('spend')
  );
}

function readGrouping(s: Sentence): Dimension | undefined {
  const tag = s
    .left()
    .find(it => isCue(it, ...DIMENSIONS) && isAskedFor(s, it));
  const isStated =
    tag?.cue === 'condition' &&
    isCue(s.before(tag)[0], 'mint', 'good', 'fair', 'poor', 'shabby');
  if (tag && !isStated) return tag.cue as Dimension;
  if (s.has('breakdown')) return 'category';
  if (!s.has('most'))
    return s.has('where') && (s.has('money') || s.says('money'))
      ? 'category'
      : undefined;
  if (s.has('who')) return 'borrower';
  if (s.find('most')?.after === 'of' && s.has('where'))
    return s.has('money', 'spend') ? 'category' : 'room';
  if (s.find('most')?.after === 'of' && s.has('have')) return 'kind';
  return s.has('spend') && s.says('do') ? 'category' : undefined;
}

function readTally(s: Sentence): Query['tally'] {
  if (s.has('average')) return 'average';
  if (s.has('share')) return 'share';
  if (s.has('compare', 'than')) return 'compare';
  return s.has('howMany') ? 'count' : undefined;
}

/** How the answer is laid out: ranked, grouped, counted or compared. */
export function readShape(s: Sentence, fields: Field[]): Shape {
  const order = readOrder(s, fields);
  return {
    order,
    limit: order && (takeLimit(s) ?? (isSingular(s) ? 1 : undefined)),
    isNth: s.has('second'),
    groupBy: readGrouping(s),
    tally: readTally(s),
  };
}
