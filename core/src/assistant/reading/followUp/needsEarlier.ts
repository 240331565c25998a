import { isGarment } from '../../../schemas';
import type { Context } from '../../evidence';
import { DRESSING_TOPICS, type Query } from '../../query';
import { readQuery } from '../grammar/readQuery';
import { has, isCue, isDressing, isFiller, isNoun } from '../grammar/sentence';
import { ORDER_CUES } from '../grammar/shape';
import { QUESTION_CUES } from '../words/cues';
import { isOfDay } from '../words/dressing';
import { PREPOSITIONS } from '../words/filler';
import type { Tag } from '../words/tags';

import { type Earlier, isRanking } from './earlier';
import { picksAmongThem } from './pronouns';
import { isBrand, roleOf, rolesBehind } from './substitute';

export const OF_THE_HOME =
  /\b(net worth|(am i|are we) worth|do (i|we) need|purchases?$|the money|how much (stuff|have (i|we)))\b/;
/** Whoever says more than this has said what it is about. */
const LONGEST_ELLIPSIS = 7;

/** "Something smarter" and "with the green skirt" ask for other looks. */
const restyles = (tags: Tag[]): boolean =>
  tags[0]?.text === 'with' ||
  (!tags.some(isNoun) && !isDressing(tags) && tags.some(isOfDay));

/** "The red one", "how many black?" and "any others?" leave out their noun. */
const lacksNoun = (tags: Tag[]): boolean =>
  !tags.some(isNoun) &&
  (has(tags, 'one', 'else') ||
    (tags.some(tag => tag.term?.traits) && !has(tags, 'things'))) &&
  tags.every(
    tag =>
      tag.term ??
      (isFiller(tag) ||
        isCue(tag, 'one', 'else', 'howMany', 'things', 'advice')),
  );

const isBarePart = (tag: Tag): boolean =>
  isFiller(tag) ||
  (!tag.cue && !tag.isUnknown) ||
  tag.cue === 'and' ||
  roleOf(tag) === 'bound';

/** "Attic?" follows on from another room, and "the sofa?" from another one thing. */
function swapsAPart(tags: Tag[], { filters }: Query, before: Earlier): boolean {
  if (PREPOSITIONS.has(tags[0]!.text)) return true;
  const [named, ...more] = tags.filter(tag => tag.term ?? tag.filter);
  const roles = rolesBehind(before);
  if (!named) return true;
  if (filters.length > 1 || tags[0]!.text === 'any') return false;
  if (!tags.some(isNoun)) return roles.has(roleOf(named)!);
  const [isOne, wasOne] = [tags, before.tags].map(
    words => before.reworded(words.filter(tag => tag.term)).pool().length <= 1,
  );
  return (
    roles.has('noun') &&
    before.query.topic !== 'save' &&
    isOne === wasOne &&
    (isOne || tags.some(isBrand) === before.tags.some(isBrand)) &&
    !more.at(-1)?.text.endsWith('s')
  );
}

/** "Warranty?" and "how much did I pay?" ask something of no things at all. */
function lacksThings(tags: Tag[], query: Query, before: Earlier): boolean {
  const { filters, fields, groupBy, order, limit } = query;
  const wasOfOne = before.items().length === 1;
  const first = tags.find(tag => !isFiller(tag));
  if (isCue(first, 'each', 'breakdown', 'more', 'less')) return true;
  if (groupBy) return wasOfOne && !order && !has(tags, 'each', 'breakdown');
  if (has(tags, 'total') && has(tags, 'value', 'loss')) return false;

  const isOfWorn =
    order &&
    has(tags, 'wear') &&
    filters.length === 1 &&
    before.items().every(isGarment) &&
    before.tags.some(tag => tag.term);
  if (
    filters.length === 0 ||
    isOfWorn ||
    (fields[0] === 'perUse' && has(tags, 'howMuch'))
  )
    return order
      ? isRanking(before) ||
          (!wasOfOne && ((limit ?? 1) === 1 || tags.length <= 2)) ||
          fields[0] === 'lastUsed'
      : true;
  // "Never worn" and "bought last month" pick things out by themselves.
  const picks =
    has(tags, 'not', 'next', 'most', 'least', 'total') ||
    first?.text === 'which' ||
    tags.some(tag => tag.term ?? tag.filter ?? tag.time ?? tag.number);
  const asks =
    has(
      tags,
      ...QUESTION_CUES,
      'warranty',
      'papers',
      'insure',
      'last',
      'perUse',
      'often',
    ) ||
    (isFiller(tags[0]!) && !PREPOSITIONS.has(tags[0]!.text));
  return wasOfOne && asks && !picks;
}

/**
 * Whether words with no "and", "just" or "it" to tie them to the last question
 * cannot be read without it. Owners change the subject without saying so, and
 * so anything that can be read alone is.
 */
export function needsEarlier(
  tags: Tag[],
  before: Earlier,
  context: Context,
): boolean {
  const was = before.query.topic;
  const { query } = readQuery(tags, context);
  const { topic, saving, period, fields } = query;
  if (topic === 'unrecorded' || tags.some(tag => tag.isUnknown)) return false;
  if (OF_THE_HOME.test(tags.map(tag => tag.text).join(' '))) return false;
  if (DRESSING_TOPICS.includes(was) && restyles(tags)) return true;
  if (saving)
    return was === 'save' && !(saving.goal && (period ?? saving.rate));
  if (
    lacksNoun(tags) ||
    (was === 'save' && has(tags, 'week', 'month') && tags.length < 3)
  )
    return true;
  if (tags.every(isBarePart)) return swapsAPart(tags, query, before);
  if (tags.some(isNoun) || has(tags, 'thing', 'things', 'all')) return false;
  if (picksAmongThem(tags)) return true;
  const isSearch = tags.some(
    tag =>
      tag.before === 'any' &&
      !isCue(tag, 'warranty', 'papers', 'photos', 'notes'),
  );
  // "Dresses", then "unworn?": a bare word or two narrows what was just named.
  const isBare =
    topic === 'things' &&
    tags.length <= 2 &&
    tags.every(tag => tag.cue && !tag.text.endsWith('s')) &&
    !has(tags, 'what', 'total', ...ORDER_CUES) &&
    was === 'things' &&
    before.query.filters.some(it => it.by === 'name' || fields.length > 0);
  if (isBare) return true;
  if (isSearch || tags.length > LONGEST_ELLIPSIS) return false;
  if (topic === 'things') return lacksThings(tags, query, before);
  return (
    topic === 'reminders' &&
    (has(tags, 'when', 'next') || tags.length === 1) &&
    (before.items().length === 1 || before.items().every(it => it.lentTo)) &&
    !has(tags, 'reminder')
  );
}
