import { addMonths, type Day, startOfMonth } from '../../../basics/dates';
import type { Field, Filter, Query } from '../../query';
import { isDay, isFigure, isMoney } from '../../things/figures';
import { alternativesIn } from '../../things/select';
import { shownBy } from '../../things/states';
import { MONEY_CUES } from '../words/cues';
import { since } from '../words/times';

import { takePeriod } from './dates';
import { readFields } from './fields';
import { isCue, type Sentence } from './sentence';
import { rankedFirst, readShape } from './shape';

/** "Which goes first?" is about the dates that the things were found by. */
function daysBehind(filters: readonly Filter[]): Field[] {
  return filters
    .flatMap(filter => (filter.by === 'name' ? filter.terms : []))
    .flatMap(({ ids, origin = [] }): Field[] =>
      ids ? [origin.flatMap(shownBy).find(isDay) ?? 'bought'] : [],
    );
}

/** "Is everything in box 2 packed?" */
function asksOfEvery(s: Sentence, filters: readonly Filter[]): boolean {
  const isOfThose = filters.some(
    it => it.by === 'name' && it.terms.some(term => term.ids),
  );
  const saysAll = s.tags.some(
    ({ text, before }) =>
      /^(all|everything|every)$/.test(text) && before !== 'that',
  );
  const isNamed = filters.some(it => it.by === 'name');
  return (
    s.isYesOrNo &&
    (saysAll || (isOfThose && !s.says('of', 'any', 'anything'))) &&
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
  const sorts = alternativesIn(filters);
  if (!or || sorts.length < filters.length) return;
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

/** What is asked about the things that the filters give, and how it is to be laid out. */
export function aboutThings(s: Sentence, filters: Filter[], today: Day): Query {
  if (
    s.time?.time?.past.from === today ||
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
    fields.push(
      s.has('howLong') && s.says('will', 'until', 'going')
        ? 'life'
        : s.has('last')
          ? 'lastUsed'
          : 'bought',
    );
  if (s.has('total') && !s.has('howMany') && fields.length === 0 && isOnlyNamed)
    fields.push(s.has('buy') ? 'paid' : 'value');
  const shape = readShape(s, fields);
  const shown = [...fields, ...filters.flatMap(shownBy)];
  if (s.has('first', 'next', 'last') && !shown.some(isFigure))
    fields.push(...daysBehind(filters));
  const sum = s.tags.find(tag => tag.term?.sum)?.term?.sum;
  if (sum && !s.has(...MONEY_CUES) && !s.says('now', 'today')) {
    if (fields[0] === 'value') fields[0] = sum;
    else if (
      shape.order &&
      !shape.groupBy &&
      ![...fields, ...shown].some(isFigure)
    )
      fields.push(sum);
  }
  if (
    !filters.flatMap(shownBy).includes('uses') &&
    narrowsByUse(s, fields, shape)
  )
    filters.push({
      by: 'state',
      state: s.says('worn', 'used') ? 'used' : 'inUse',
    });
  if (!shape.order) markEither(s, filters);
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
