import { type Day, localDay } from '../../basics/dates';
import {
  boughtNumber,
  depreciate,
  latestAppraisal,
  type MarksOf,
  resolveValue,
  valuationDay,
} from '../../records/value';
import { isOwned, type Item } from '../../schemas';

import { bookValueBeside, pricesOfRest } from './lots';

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
  if (days.length === 0) return [];
  const totals = days.map(() => 0);
  const valuationDays = days.map(valuationDay);
  const numbers = valuationDays.map(on => on.number365);
  const rests = pricesOfRest(items);

  function firstFrom(day: Day): number {
    let at = 0;
    while (at < days.length - 1 && days[at]! < day) at++;
    return at;
  }

  items.forEach(item => {
    if (item.currency !== currency) return;
    const first = firstFrom(item.purchaseDate ?? localDay(item.createdAt));
    const end = isOwned(item)
      ? days.length
      : firstFrom(item.disposedOn ?? localDay(item.updatedAt));
    if (first >= end) return;
    const bought = boughtNumber(item);
    const marks = marksOf(item.id);
    const rest = end < days.length && rests.get(item.id);

    const price = item.purchasePriceMinor;
    if (price !== null && bought !== null && marks.length === 0 && !rest) {
      // Most things: a book value, which falls until it stays where it ends.
      const last = depreciate(price, item, numbers[end - 1]! - bought);
      for (let at = first, amount = Infinity; at < end; at++) {
        if (amount > last)
          amount = depreciate(price, item, numbers[at]! - bought);
        totals[at]! += amount;
      }
      return;
    }

    for (let at = first; at < end; at++) {
      const on = valuationDays[at]!;
      const appraisal = latestAppraisal(marks, on.day);
      const { amountMinor, source } = resolveValue(item, bought, appraisal, on);
      totals[at]! +=
        rest && source === 'book'
          ? bookValueBeside(rest, item, on.day)
          : (amountMinor ?? 0);
    }
  });
  return totals;
}
