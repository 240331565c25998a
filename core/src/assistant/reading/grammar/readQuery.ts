import { uniq } from 'es-toolkit/array';

import { addMonths, type Day, startOfMonth } from '../../../basics/dates';
import type { Context } from '../../evidence';
import type { Filter, Period, Query, Topic } from '../../query';
import { isMoney } from '../../things/figures';
import { SUBJECT_CUES } from '../words/cues';
import { PREPOSITIONS } from '../words/filler';
import type { Tag } from '../words/tags';
import { before, since } from '../words/times';

import { readAmounts, readSaving, takeSum } from './amounts';
import { readConditions } from './conditions';
import { readDates } from './dates';
import { readFields } from './fields';
import { readNames, readPlaces } from './names';
import { isCue, isFiller, Sentence } from './sentence';
import { readShape, takeLimit } from './shape';
import { readStates } from './states';
import { readTopic } from './topics';

export interface Reading {
  query: Query;
  /** The words that no rule used. */
  unread: string[];
  /** Some of those could change the answer, so none is to be given. */
  isUnclear: boolean;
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
const TIMELESS: Topic[] = [
  'sell',
  'donate',
  'letGo',
  'keep',
  'store',
  'care',
  'repair',
  'replace',
  'insure',
  'buy',
];
const WITH_PERIOD: Topic[] = [
  'calendar',
  'looks',
  'outfits',
  'reminders',
  'save',
  'trend',
];

function takePeriod(s: Sentence, topic: Topic, today: Day): Period | undefined {
  if (s.has('overdue') && !s.time) return before(today);
  const tag = s.time;
  s.take(tag);
  const looksBack =
    topic === 'trend' || topic === 'outfits'
      ? !s.says('will')
      : s.isPast || s.says('worn', 'been');
  return looksBack && !s.has('plan') ? tag?.time?.past : tag?.time?.future;
}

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

function aboutThings(s: Sentence, filters: Filter[], today: Day): Query {
  if (
    s.time?.time?.past.from === today ||
    s.time?.lead === 'for' ||
    s.has('disaster')
  )
    s.take(s.time);
  const fields = readFields(s);
  if (s.time && (fields[0] === 'value' || fields[0] === 'loss')) {
    return {
      topic: 'trend',
      filters,
      fields,
      period: takePeriod(s, 'trend', today),
    };
  }
  if (fields[0] === 'upkeep') filters.push({ by: 'having', field: 'upkeep' });
  const isOnlyNamed = filters.every(filter => filter.by === 'name');
  if (s.has('when', 'howLong') && fields.length === 0 && isOnlyNamed)
    fields.push(
      s.has('howLong') && s.says('will', 'until', 'going') ? 'life' : 'bought',
    );
  const shape = readShape(s, fields);
  if (shape.groupBy === 'year') filters.push({ by: 'having', field: 'bought' });
  // The dashboard's twelve months, unless others are named.
  if (shape.groupBy === 'month' && !filters.some(it => it.by === 'date'))
    filters.push({
      by: 'date',
      field: 'bought',
      period: since(startOfMonth(addMonths(today, -11)), today),
    });
  // "Worth more than I paid" is a state, and no ranking.
  if (
    s.has('than') &&
    filters.some(it => it.by === 'state' && it.state === 'gained')
  )
    return { topic: 'things', filters, fields: ['loss'] };
  return { topic: 'things', filters, fields, ...shape };
}

/** After "is", "that" or "from", a strange word likely says which things are meant. */
function narrows({ isUnknown, lead, after }: Tag): boolean {
  return (
    !isUnknown ||
    PREPOSITIONS.has(lead) ||
    /^(is|are|was|were|most|least|more|less|not|many|which|what)$/.test(lead) ||
    /^(things?|items?|stuff|gear|ones?)$/.test(after)
  );
}

/** Words that are known, but that a question about the records has no use for. */
function unusedIn(
  s: Sentence,
  { filters, fields, order, groupBy }: Query,
): Tag[] {
  const meaningful = s.tags.filter(tag => !isFiller(tag));
  // The whole home's total must be asked for, and is never a fallback.
  const isPointed =
    filters.length > 0 || order || groupBy || fields.some(isMoney);
  const isAsked = isPointed || s.has('all', 'things', 'have', 'total');
  if (!isAsked) return meaningful.filter(tag => !isCue(tag, 'what'));
  return meaningful.filter(
    tag =>
      (/^(since|before|after)$/.test(tag.lead) &&
        !tag.time &&
        !s.has('howLong')) ||
      (tag.text === 'should' && (s.has('spend') || !isPointed)) ||
      // Only uses are counted in times, and "bought twice" is none.
      (tag.text === 'times' && s.has('buy') && !s.has('wear', 'use')) ||
      // "Which has more?" does not say of what.
      (isCue(tag, 'more', 'less') &&
        fields.length === 0 &&
        filters.length < 2 &&
        !groupBy),
  );
}

export function readQuery(tags: readonly Tag[], context: Context): Reading {
  const s = new Sentence(tags);
  const topic = readTopic(s);
  const isDressing =
    topic === 'looks' || topic === 'outfits' || topic === 'calendar';
  const conditions = isDressing ? readConditions(s) : undefined;
  const saving = topic === 'save' ? readSaving(s, context) : undefined;
  const sum =
    topic === 'sell' || (topic === 'repair' && s.hasNoun)
      ? takeSum(s, context)
      : undefined;
  withoutOccasions(s, topic);
  if (topic === 'keep' || topic === 'letGo')
    s.takeDenial(
      ...tags.filter(
        ({ cue }) => cue && ['sell', 'donate', 'letGo', 'keep'].includes(cue),
      ),
    );
  // What the money is for changes no sum.
  if (saving?.goal)
    s.take(...tags.filter(tag => tag.term ?? tag.filter ?? tag.isUnknown));

  const filters = readFilters(s, topic, context);
  const query: Query =
    topic === 'things'
      ? aboutThings(s, filters, context.home.today)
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
            : undefined,
          shuffles: tags.filter(tag => tag.cue === 'else').length,
          isBroken: s.has('broken'),
        };
  if (TIMELESS.includes(topic))
    s.take(s.time, ...tags.filter(tag => tag.text === 'missing'));

  const left = s.left().filter(
    // A number before a noun only counts or sizes it: "my 2 bikes".
    tag =>
      tag.isUnknown ||
      tag.term ||
      tag.time ||
      tag.cue === 'not' ||
      (tag.number !== undefined && !s.after(tag)[0]?.term),
  );
  // What is said of a named thing, or of a look, stays true whatever else was meant.
  const isSafe =
    topic === 'looks' ||
    filters.some(it => it.by === 'name' && (it.isDefinite || it.terms[0]?.ids));
  const asks =
    topic !== 'things' ||
    s.has('where', 'who', 'when', 'howMuch', 'howMany', ...SUBJECT_CUES);
  const passedBy =
    topic === 'things' && left.length === 0 ? unusedIn(s, query) : [];
  return {
    query,
    unread: uniq([...left, ...passedBy].map(tag => tag.typed ?? tag.text)),
    isUnclear:
      passedBy.length > 0 ||
      (left.length > 0 &&
        (!asks ||
          (topic === 'things' &&
            filters.length === 0 &&
            !s.has('all', 'thing', 'things')) ||
          left.some(tag => (isSafe ? tag.cue === 'not' : narrows(tag))))),
  };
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
