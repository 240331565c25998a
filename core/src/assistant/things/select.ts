import { groupBy, partition } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import { isOwned, type Item } from '../../schemas';
import type { Context } from '../evidence';
import type { DateFilter, Filter, PlaceFilter, State } from '../query';

import { DAYS, fallsIn, isMoney, measure } from './figures';
import { itemsCalled } from './names';
import { GONE, isRecorded, isUseLogged, STATES } from './states';

type Test = (item: Item) => boolean;

const STATUSES: State[] = [...GONE, 'active', 'stored', 'lent', 'forSale'];

/** Filters of one sort are alternatives: "sold or donated", "the hall and the attic". */
function sortOf(filter: Filter): string {
  if (filter.isEither) return 'either';
  if (filter.by === 'amount') return `amount ${filter.text}`;
  if ('field' in filter) return `${filter.by} ${filter.field}`;
  if (filter.by !== 'state') return filter.by;
  if (STATUSES.includes(filter.state)) return 'status';
  return STATES[filter.state][1] === 'condition' ? 'condition' : filter.state;
}

/** A negated filter must hold, unless it is one of two alternatives. */
export const isBar = (it: Filter): boolean => !!it.isNegated && !it.isEither;

/** The filters that are no bar, with alternatives together. */
export function alternativesIn(filters: readonly Filter[]): Filter[][] {
  const wanted = filters.filter(filter => !isBar(filter));
  return Object.values(groupBy(wanted, sortOf));
}

function isAmong(ids: readonly string[]): Test {
  const chosen = new Set(ids);
  return item => chosen.has(item.id);
}

function isAt({ by, keys }: PlaceFilter, context: Context): Test {
  const named = <Row extends { id: string }>(rows: readonly Row[]): Row[] =>
    rows.filter(({ id }) => keys.includes(id));
  switch (by) {
    case 'room':
      return item => keys.includes(item.roomId ?? '');
    case 'place':
      return item => keys.includes(item.place ?? '');
    case 'borrower':
      return item => keys.includes(item.lentTo ?? '');
    case 'box':
      return item => keys.includes(context.boxes.get(item.id) ?? '');
    case 'outfit':
      return isAmong(named(context.outfits).flatMap(({ itemIds }) => itemIds));
    case 'list':
      return isAmong(
        named(context.lists).flatMap(list => list.entries.map(it => it.itemId)),
      );
  }
}

function daysOf(
  item: Item,
  field: DateFilter['field'],
  context: Context,
): readonly Day[] {
  if (field === 'uses') return context.daysUsed(item.id);
  if (field === 'upkeep') return context.maintenanceOf(item).map(it => it.date);
  const day = DAYS[field](item);
  return day ? [day] : [];
}

function testOf(filter: Filter, context: Context): Test {
  switch (filter.by) {
    case 'name':
      return isAmong(itemsCalled(filter, context).map(({ id }) => id));
    case 'state':
      return item => STATES[filter.state][2](item, context);
    case 'having':
      return item => isRecorded(filter.field, item, context);
    case 'date':
      return item =>
        daysOf(item, filter.field, context).some(day =>
          fallsIn(filter.period, day),
        );
    case 'amount':
      return item => {
        const { field, least, most, isOfPrice } = filter;
        if (isMoney(field) && item.currency !== context.home.currency)
          return false;
        const amount = measure(field, item, context);
        const unit = isOfPrice ? (item.purchasePriceMinor ?? 0) / 10_000 : 1;
        return (
          amount !== null && amount / unit >= least && amount / unit <= most
        );
      };
    default:
      return isAt(filter, context);
  }
}

/** As on the dashboard, a month's purchases include what has since been sold. */
function looksBack(filter: Filter): boolean {
  if (filter.isNegated) return false;
  if (filter.by === 'state') return GONE.includes(filter.state);
  if (filter.by === 'name') return filter.terms.some(term => term.ids);
  if (filter.by === 'having')
    return filter.field === 'upkeep' || filter.field === 'bought';
  return (
    filter.by === 'date' &&
    !filter.isAge &&
    ['bought', 'status', 'upkeep'].includes(filter.field)
  );
}

function countsUses(filter: Filter): boolean {
  return 'field' in filter && filter.field === 'uses';
}

/** What was bought last week, or is away with no use ever logged, has not gone unused for a year. */
function wasThereFor(filter: Filter, item: Item): boolean {
  const { purchaseDate, useCount, status } = item;
  if (filter.by !== 'date' || !countsUses(filter)) return true;
  if (useCount === 0 && !item.clothing && status !== 'active') return false;
  if (!purchaseDate) return true;
  const { from, to, when } = filter.period;
  return purchaseDate <= (when.startsWith('since') ? from : to);
}

function passes(filter: Filter, context: Context): Test {
  const test = testOf(filter, context);
  if (!filter.isNegated) return test;
  // A thing with no figure is neither over a sum nor under it.
  const isKnown =
    filter.by === 'amount' &&
    testOf({ ...filter, least: -Infinity, most: Infinity }, context);
  return item =>
    !test(item) && (isKnown ? isKnown(item) : wasThereFor(filter, item));
}

/** What passes, whether or not it is still owned. */
export function passing(filters: readonly Filter[], context: Context): Item[] {
  const bars = filters.filter(isBar).map(filter => [filter]);
  const tests = [...alternativesIn(filters), ...bars].map((either): Test => {
    const each = either.map(filter => passes(filter, context));
    return item => each.some(test => test(item));
  });
  if (filters.some(countsUses)) tests.push(item => isUseLogged(item, context));
  return tests.reduce(
    (left, test) => left.filter(test),
    [...context.everything],
  );
}

/** Names things, and not a whole category or the closet. */
export function namesThings(filter: Filter): boolean {
  return (
    filter.by === 'name' &&
    !filter.isNegated &&
    !filter.terms.some(term => term.categoryId || term.isClothes) &&
    !filter.terms.every(term => term.traits || term.suits || term.isLoose)
  );
}

/** What is owned, unless the filters look back, or name only what has gone. */
export function select(filters: readonly Filter[], context: Context): Item[] {
  const [owned, gone] = partition(passing(filters, context), isOwned);
  if (filters.some(looksBack)) return [...owned, ...gone];
  const isOnlyNamed = filters.length > 0 && filters.every(namesThings);
  return owned.length === 0 && isOnlyNamed ? gone : owned;
}
