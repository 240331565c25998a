import type { Context } from '../../evidence';
import {
  DRESSING_TOPICS,
  type Filter,
  type Query,
  type Topic,
} from '../../query';
import type { Tag } from '../words/tags';

import { aboutThings } from './aboutThings';
import { readAmounts, readSaving, takeSum, takeTotal } from './amounts';
import { readConditions } from './conditions';
import { readDates, takeHorizon, takePeriod } from './dates';
import { type LeftOver, leftOverIn } from './leftOver';
import { readNames, readPlaces } from './names';
import { isCue, Sentence } from './sentence';
import { takeLack, takeLimit } from './shape';
import { readStates } from './states';
import { ADVICE } from './topics/advice';
import { readTopic } from './topics/readTopic';
import { unmetIn, WEAK } from './unmet';

export interface Reading extends LeftOver {
  query: Query;
}

/** Their words, such as "wash" or "due", are the topic itself and no state. */
const STATELESS: Topic[] = [
  'calendar',
  'outfits',
  'reminders',
  'care',
  'store',
  'repair',
  'insure',
  'save',
  'buy',
  'command',
];
/** They hold for today, so "this weekend" or "before June" changes nothing. */
export const TIMELESS = ADVICE.map(([topic]) => topic);
const WITH_PERIOD: Topic[] = [...DRESSING_TOPICS, 'reminders', 'save', 'trend'];

function readFilters(s: Sentence, topic: Topic, context: Context): Filter[] {
  const things = [...readPlaces(s), ...readNames(s, topic)];
  if (STATELESS.includes(topic)) return things;
  if (TIMELESS.includes(topic) && !s.has('wear', 'use', 'idle', 'buy'))
    s.take(s.time);
  if (topic === 'looks' && !s.has('not', 'unworn', 'rarely')) return things;

  const isWorn =
    s.has('wear', 'unworn') || s.find('perUse')?.text.includes('wear');
  if (isWorn && !things.some(it => it.by === 'name' && !it.isNegated))
    things.push({ by: 'name', terms: [{ text: 'clothes', isClothes: true }] });
  const limits = [
    ...readAmounts(s, context),
    ...(topic === 'trend' ? [] : readDates(s, context.home.today)),
  ];
  const limited = limits.flatMap(it => ('field' in it ? it.field : []));
  return [...things, ...limits, ...readStates(s, limited)];
}

/** In advice, "before the move" is why it is asked, and not which things. */
function withoutOccasions(s: Sentence, topic: Topic): void {
  if (topic === 'things' || topic === 'lists') return;
  s.take(
    ...s.tags.filter(
      ({ filter, term, lead }) =>
        (filter?.by === 'list' && !/^(on|in|from)$/.test(lead)) ||
        (/^(for|before)$/.test(lead) && (term?.suits || term?.traits)),
    ),
  );
}

function readOnce(tags: readonly Tag[], context: Context): Reading {
  const s = new Sentence(tags);
  const topic = readTopic(s);
  const conditions = DRESSING_TOPICS.includes(topic)
    ? readConditions(s)
    : undefined;
  const saving = topic === 'save' ? readSaving(s, context) : undefined;
  const sum =
    topic === 'sell' || (topic === 'repair' && s.hasNoun)
      ? takeSum(s, context)
      : topic === 'things'
        ? takeTotal(s, context)
        : undefined;
  withoutOccasions(s, topic);
  if (topic === 'keep' || topic === 'letGo')
    s.takeDenial(
      ...tags.filter(tag => isCue(tag, 'sell', 'donate', 'letGo', 'keep')),
    );
  // What the money is for changes no sum.
  if (saving?.goal)
    s.take(...tags.filter(tag => tag.term ?? tag.filter ?? tag.isUnknown));

  const horizon = takeHorizon(s, topic, context.home.today);
  const isLacking = topic === 'things' && takeLack(s);
  const filters = readFilters(s, topic, context);
  const query: Query =
    topic === 'things'
      ? { ...aboutThings(s, filters, context.home.today), sum }
      : {
          topic,
          filters,
          fields: readAspect(s),
          conditions,
          saving,
          sum,
          limit: takeLimit(s),
          order:
            s.has('least') ||
            (topic === 'outfits' && s.takeDenial(s.find('wear')))
              ? 'least'
              : undefined,
          period: WITH_PERIOD.includes(topic)
            ? takePeriod(s, topic, context.home.today)
            : horizon,
          shuffles: tags.filter(tag => tag.cue === 'else').length,
          isBroken: s.has('broken'),
        };
  if (isLacking) query.tally = 'lacking';
  if (TIMELESS.includes(topic))
    s.take(s.time, ...tags.filter(tag => tag.text === 'missing'));

  return { query, ...leftOverIn(s, query) };
}

/**
 * A reading must give all that is asked outright. If it does not, a weak word
 * has misled it and gives way, or else the owner is asked.
 */
function readFully(tags: readonly Tag[], context: Context): Reading {
  const first = readOnce(tags, context);
  const unmet = unmetIn(tags, first.query);
  if (unmet.length === 0) return first;
  for (const weak of tags.filter(({ text }) => WEAK.test(text))) {
    const rest = tags.map(it => (it === weak ? { ...it, cue: undefined } : it));
    const other = readOnce(rest, context);
    if (!other.isUnclear && unmetIn(rest, other.query).length === 0)
      return other;
  }
  const words = unmet.map(tag => tag.typed ?? tag.text);
  return {
    ...first,
    unread: first.unread[0] ? first.unread : words,
    isUnclear: true,
  };
}

// Several follow-up rules each ask how the same words read by themselves.
const readings = new WeakMap<readonly Tag[], Reading>();

export function readQuery(tags: readonly Tag[], context: Context): Reading {
  if (!readings.has(tags)) readings.set(tags, readFully(tags, context));
  return readings.get(tags)!;
}

/** Which reminders, lists, outfits or purchases are meant. */
function readAspect(s: Sentence): Query['fields'] {
  if (s.has('gap')) return ['labels'];
  if (s.has('outfit', 'outfits') && s.has('last', 'longest'))
    return ['lastUsed'];
  if (s.has('repair')) return ['upkeep'];
  if (s.has('warranty')) return ['warranty'];
  return s.has('insure', 'policy') ? ['insurance'] : [];
}
