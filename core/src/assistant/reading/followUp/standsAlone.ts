import type { Context } from '../../evidence';
import { DRESSING_TOPICS, type Query } from '../../query';
import { QUESTION_CUES } from '../clauses';
import { readQuery } from '../grammar/readQuery';
import { has, isCue, isNoun } from '../grammar/sentence';
import { dressingBook } from '../words/dressing';
import type { Tag } from '../words/tags';

import type { Earlier } from './earlier';
import { picksAmongThem } from './pronouns';

const OF_THE_HOME =
  /\b(net worth|how much stuff|(am i|are we) worth|do (i|we) need)\b/;
const FORECAST = /^(will it|is it going)\b/;

/** "Cheapest shoes" and "jackets under 100" name things, and say which. */
function isSearch(tags: Tag[], { filters, order, fields }: Query): boolean {
  const isAnything = has(tags, 'thing', 'things');
  if (!isAnything && !tags.some(isNoun)) return false;
  return (
    Boolean(order) || fields.length > 0 || filters.length > Number(!isAnything)
  );
}

/** "Something smarter" and "with the green skirt" ask for other looks. */
const restyles = (tags: Tag[]): boolean =>
  tags[0]?.text === 'with' ||
  (!tags.some(isNoun) && tags.some(({ text }) => dressingBook().has(text)));

/**
 * Whether words that have no "and", "just" or "it" to tie them to the last
 * question make a whole one. Owners change the subject without saying so.
 */
export function standsAlone(
  tags: Tag[],
  before: Earlier,
  context: Context,
): boolean {
  const was = before.query.topic;
  const words = tags.map(tag => tag.text).join(' ');
  if (restyles(tags)) {
    if (FORECAST.test(words)) return true;
    if (DRESSING_TOPICS.includes(was)) return false;
  }
  const { query, isUnclear } = readQuery(tags, context);
  const { topic, filters, groupBy, sum } = query;
  if (isUnclear) return false;
  if (topic === 'save') return was !== 'save';
  if (topic === 'sell' && sum) return true;
  if (OF_THE_HOME.test(words)) return true;
  if (topic === 'things' && isSearch(tags, query)) return true;
  if (picksAmongThem(tags)) return false;

  const opening = tags.find(tag => isCue(tag, ...QUESTION_CUES));
  // After one thing, "what warranty is left?" is still about it.
  const wasOfOne = before.items().length === 1;
  if (topic !== 'things')
    return topic !== was && opening?.text === 'what' && !wasOfOne;
  if (filters.length === 0 && !groupBy) return false;
  return (
    has(tags, 'next') ||
    (opening?.cue === 'what' &&
      (!wasOfOne ||
        opening.text === 'which' ||
        filters.some(it => it.by === 'amount')))
  );
}
