import { addMonths, type Day, startOfMonth } from '../../../basics/dates';
import type { Field, Filter, Query } from '../../query';
import { isFigure, isMoney } from '../../things/figures';
import { alternativesIn } from '../../things/select';
import { shownBy } from '../../things/states';
import { MONEY_CUES } from '../words/cues';
import { shifted, whole } from '../words/dates';
import { AUXILIARIES } from '../words/filler';
import { since } from '../words/times';

import { takePeriod } from './dates';
import { readFields } from './fields';
import { isCue, isNoun, type Sentence } from './sentence';
import { rankedFirst, readShape, type Shape } from './shape';

/** "Is everything in box 2 packed?" */
function asksOfEvery(s: Sentence, filters: readonly Filter[]): boolean {
  const isOfThose = s.tags.some(tag => tag.term?.ids);
  const saysAll = s.tags.some(
    ({ text, before }) =>
      /^(all|everything|every)$/.test(text) && before !== 'that',
  );
  const isNamed = filters.some(it => it.by === 'name');
  const isOfBox =
    !isNamed && s.names('box') && !s.has('what', 'howMany', 'things', 'not');
  return (
    (s.isYesOrNo || isOfBox) &&
    (saysAll || isOfBox || (isOfThose && !s.says('of', 'any', 'anything'))) &&
    filters.some(
      it =>
        it.by === 'state' || it.by === 'having' || (isNamed && 'keys' in it),
    ) &&
    !filters.some(it => it.by === 'date')
  );
}

/** "Which do I still use?" and "the oldest thing I wear" ask for no count of uses. */
function narrowsByUse(
  s: Sentence,
  fields: Field[],
  { order }: Pick<Query, 'order'>,
): boolean {
  const verb = s.find('wear', 'use');
  if (
    !verb ||
    !fields.includes('uses') ||
    /^(wears|uses|usage)$/.test(verb.text)
  )
    return false;
  if (order) return fields[0] !== 'uses' && !s.has('and', 'than');
  if (verb.after === 'ones') return true;
  return (
    (s.has('what', 'howMany', 'share') || s.find('howMuch')?.after === 'of') &&
    s.says('i', 'we') &&
    !s.has('often')
  );
}

/** Filters of different sorts must all hold, unless "or" stands between them. */
function markEither(s: Sentence, filters: Filter[]): void {
  // In "or did I move it?" it joins two questions.
  const or = s.tags.find(
    (tag, at) =>
      tag.text === 'or' &&
      !/^(i|we|it|that)$/.test(s.tags[at + 1]?.after ?? ''),
  );
  const isAlike = alternativesIn(filters).length < filters.length;
  if (!or || (isAlike && !AUXILIARIES.has(or.after))) return;
  const sides = [s.before(or)[0], s.after(or)[0]];
  if (
    sides.some(tag => !tag || tag.term) ||
    sides.every(tag => isCue(tag, ...MONEY_CUES))
  )
    return;
  const tests = filters.filter(it => it.by !== 'name');
  const pair = tests.length > 2 ? tests.filter(it => !('keys' in it)) : tests;
  if (pair.length === 2) for (const filter of pair) filter.isEither = true;
}

/** "Did I spend less in 2026?" is against the year before. */
function timeBefore(s: Sentence, filters: Filter[]): Filter[] {
  const [time, ...more] = filters.filter(it => it.by === 'date');
  const isTrend = s.has('more', 'less') && s.has('spend', 'buy');
  const isOther = s.has('what', 'than', 'compare', 'and', 'dear');
  if (!time || more[0] || !isTrend || isOther) return [];
  const { from, when } = time.period;
  return ['year', 'month', 'week']
    .filter(unit => whole(unit, from).when === when)
    .map(unit => ({ ...time, period: whole(unit, shifted(from, -1, unit)) }));
}

/** A bare "when?" or "how long?" goes on with the last answer's day, or else is the purchase. */
function daysMeant(s: Sentence): Field[] {
  const day = s.tags.find(tag => tag.term?.day)?.term?.day;
  if (day && day !== 'status' && !s.says('had', 'owned', 'own')) return [day];
  if (s.has('howLong') && s.says('will', 'until', 'going', 'longer', 'more'))
    return ['life'];
  if (s.has('last')) return ['lastUsed'];
  // "How long is it good for?" may look either way.
  const isPast =
    !s.has('howLong') || s.has('have') || s.isPast || s.says('since');
  return isPast ? ['bought'] : ['bought', 'life'];
}

/** Words that name no sum of their own go on with the last answer's. */
function inheritSum(
  s: Sentence,
  fields: Field[],
  shape: Shape,
  hasFigure: boolean,
): void {
  const { sum, ids = [] } = s.tags.find(tag => tag.term?.sum)?.term ?? {};
  const isOwn = s.has(...MONEY_CUES) || s.says('now', 'today');
  const isCounted = s.has('howMany', 'things') || s.says('them', 'those');
  if (!sum) return;
  const isAlone =
    shape.tally === 'compare' && s.tags.filter(isNoun).length === 1;
  if (isAlone && fields[0] === 'paid' && (sum !== 'paid' || ids.length === 1)) {
    // "How does that compare with what I paid?" sets two sums side by side.
    fields.unshift(/^(value|paid|soldFor)$/.test(sum) ? 'loss' : sum);
    shape.tally = shape.order = shape.limit = undefined;
  } else if (fields[0] === 'paid' && sum === 'upkeep' && !s.has('buy')) {
    // After repairs, "what did it cost?" may be either, and "which cost most?" is repairs.
    fields.splice(0, shape.order ? 1 : 0, sum);
  } else if (!isOwn && fields[0] === 'value') {
    fields[0] = sum;
  } else if (!isOwn && !fields.some(isFigure)) {
    if (shape.groupBy ? !isCounted : shape.order && !hasFigure)
      fields.push(sum);
  }
}

/** What is asked about the things that the filters give, and how it is to be laid out. */
export function aboutThings(s: Sentence, filters: Filter[], today: Day): Query {
  if (
    s.time?.time?.past.when === whole('day', today).when ||
    s.time?.lead === 'for' ||
    s.has('disaster')
  )
    s.take(s.time);
  const fields = rankedFirst(s, readFields(s));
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
    fields.push(...daysMeant(s));
  if (s.has('total') && !s.has('howMany') && fields.length === 0 && isOnlyNamed)
    fields.push(s.has('buy') ? 'paid' : 'value');
  const shape = readShape(s, fields);
  const shown = [...fields, ...filters.flatMap(shownBy)];
  if (s.has('first', 'next', 'last') && !shown.some(isFigure))
    fields.push(
      ...s.tags.flatMap(({ term }) =>
        term?.ids ? (term.day ?? 'bought') : [],
      ),
    );
  inheritSum(s, fields, shape, shown.some(isFigure));
  const isByTime = shape.groupBy === 'month' || shape.groupBy === 'year';
  if (isByTime && fields.length === 0 && !s.has('howMany', 'things', 'buy'))
    fields.push('paid');
  if (
    !filters.flatMap(shownBy).includes('uses') &&
    narrowsByUse(s, fields, shape)
  )
    filters.push({
      by: 'state',
      state: s.says('worn', 'used') ? 'used' : 'inUse',
    });
  if (!shape.order) markEither(s, filters);
  else if (!shape.groupBy) filters.push(...timeBefore(s, filters));
  if (asksOfEvery(s, filters) && !fields.some(isMoney)) shape.tally = 'every';
  if (shape.groupBy === 'year') filters.push({ by: 'having', field: 'bought' });
  // The dashboard's twelve months, unless others are named.
  if (
    shape.groupBy === 'month' &&
    !filters.some(it => it.by === 'date') &&
    !s.tags.some(tag => tag.term?.ids)
  )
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
