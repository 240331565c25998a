import { type Day, localDay } from '../../basics/dates';
import { type Total, totalIn } from '../../basics/money';
import {
  boughtNumber,
  currentValue,
  isEstimate,
  latestAppraisal,
  type MarksOf,
  resolveValue,
  valuationDay,
} from '../../records/value';
import { isOwned, type Item } from '../../schemas';

import { bookValueBeside, pricesOfRest } from './lots';

/** Both totals hold the owned items in the owner's currency. */
export interface HomeValue extends Total {
  /** Every item's current value in its own currency; null is no value yet. */
  values: ReadonlyMap<string, number | null>;
  /** The ids of the items whose value is an estimate, and their part of the total. */
  estimated: ReadonlySet<string>;
  estimatedMinor: number;
  purchaseMinor: number;
  owned: number;
}

const LOW_VALUE_PCT = 2;

export function estimatedPart(
  owned: readonly Item[],
  { values, estimated }: Pick<HomeValue, 'values' | 'estimated'>,
  currency: string,
): number {
  const items = owned.filter(({ id }) => estimated.has(id));
  return totalIn(currency, items, ({ id }) => values.get(id)).totalMinor;
}

/** How much of a total is estimated. Empty when none is. */
export function estimatedText(
  {
    totalMinor,
    estimatedMinor,
  }: { totalMinor: number; estimatedMinor: number },
  money: (minor: number) => string,
): string {
  if (estimatedMinor === 0) return '';
  const part = estimatedMinor === totalMinor ? 'All' : money(estimatedMinor);
  return `${part} of the value is estimated.`;
}

export function valueHome(
  items: readonly Item[],
  marksOf: MarksOf,
  currency: string,
  today: Day,
): HomeValue {
  const values = new Map<string, number | null>();
  const estimated = new Set<string>();
  for (const item of items) {
    const { amountMinor, source } = currentValue(item, marksOf(item.id), today);
    values.set(item.id, amountMinor);
    if (isEstimate(source)) estimated.add(item.id);
  }
  const owned = items.filter(isOwned);
  const paid = totalIn(currency, owned, item => item.purchasePriceMinor);
  return {
    values,
    ...totalIn(currency, owned, item => values.get(item.id)),
    estimated,
    estimatedMinor: estimatedPart(owned, { values, estimated }, currency),
    purchaseMinor: paid.totalMinor,
    owned: owned.length,
  };
}

export function isLowValue(
  amountMinor: number | null,
  totalMinor: number,
): boolean {
  return amountMinor !== null && amountMinor * 100 < totalMinor * LOW_VALUE_PCT;
}

function earlier(a: Day, b: Day): Day {
  return a < b ? a : b;
}

/**
 * The total on each of `days`, which ascend and end today. An item counts on
 * the days when it was in the home. Dates in the future are held at today, so
 * that the last figure always equals the home's total.
 */
export function valueSeries(
  items: readonly Item[],
  marksOf: MarksOf,
  currency: string,
  days: readonly Day[],
): number[] {
  const today = days.at(-1);
  if (today === undefined) return [];
  const totals = days.map(day => ({ on: valuationDay(day), amountMinor: 0 }));
  const newestFirst = [...totals].reverse();
  const rests = pricesOfRest(items);

  for (const item of items) {
    if (item.currency !== currency) continue;
    const from = earlier(item.purchaseDate ?? localDay(item.createdAt), today);
    const until = isOwned(item)
      ? null
      : earlier(item.disposedOn ?? localDay(item.updatedAt), today);
    const bought = boughtNumber(item);
    const marks = marksOf(item.id);
    const rest = until && rests.get(item.id);
    let appraisal = latestAppraisal(marks, today);

    for (const total of newestFirst) {
      const { day } = total.on;
      if (day < from) break;
      if (until !== null && day >= until) continue;
      if (appraisal && appraisal.at > day) {
        appraisal = latestAppraisal(marks, day);
      }
      const { amountMinor, source } = resolveValue(
        item,
        bought,
        appraisal,
        total.on,
      );
      total.amountMinor +=
        rest && source === 'book'
          ? bookValueBeside(rest, item, day)
          : (amountMinor ?? 0);
    }
  }
  return totals.map(total => total.amountMinor);
}
