import { addDays, type Day, dayNumber365 } from '../../basics/dates';
import type { Item, ValueMark, ValueSource } from '../../schemas';

import { type Depreciable, depreciate } from './bookValue';

type Valuable = Depreciable & Pick<Item, 'estValueMinor'>;

/** An item's value points, oldest first. */
export type MarksOf = (itemId: string) => readonly ValueMark[];

export const VALUE_SOURCE_LABELS = {
  manual: 'Your value',
  ai: 'Estimate',
  book: 'Book value',
  estimate: 'Last estimate',
  price: 'Price paid',
  none: 'No value yet',
};
export type CurrentSource = keyof typeof VALUE_SOURCE_LABELS;

export interface CurrentValue {
  amountMinor: number | null;
  source: CurrentSource;
  /** The day of the value point that it comes from, if any. */
  since: Day | null;
}

export const POINT_LABELS: Record<ValueSource, string> = {
  manual: VALUE_SOURCE_LABELS.manual,
  ai: VALUE_SOURCE_LABELS.ai,
  depreciation: VALUE_SOURCE_LABELS.book,
};

/** A manual or AI value stands until it is this many days old. */
export const VALUE_LIFE_DAYS = 180;

/** What valuing on a day needs, worked out once for all items. */
interface ValuationDay {
  day: Day;
  number365: number;
  /** Points of this day or before no longer stand. */
  stale: Day;
}

let lastValuationDay: ValuationDay | undefined;

export function valuationDay(day: Day): ValuationDay {
  if (lastValuationDay?.day !== day) {
    lastValuationDay = {
      day,
      number365: dayNumber365(day),
      stale: addDays(day, -VALUE_LIFE_DAYS),
    };
  }
  return lastValuationDay;
}

/** Monthly points only record history: they never keep an estimate alive. */
export function latestAppraisal(
  marks: readonly ValueMark[],
  on: Day,
): ValueMark | undefined {
  for (let index = marks.length - 1; index >= 0; index--) {
    const mark = marks[index];
    if (mark && mark.source !== 'depreciation' && mark.at <= on) return mark;
  }
  return undefined;
}

/** `bought` is the purchase date by `dayNumber365`. */
export function resolveValue(
  item: Valuable,
  bought: number | null,
  appraisal: ValueMark | undefined,
  on: ValuationDay,
): CurrentValue {
  if (appraisal && appraisal.at > on.stale) {
    const source = appraisal.source === 'ai' ? 'ai' : 'manual';
    return { amountMinor: appraisal.valueMinor, source, since: appraisal.at };
  }
  const price = item.purchasePriceMinor;
  if (price !== null && bought !== null) {
    const amountMinor = depreciate(price, item, on.number365 - bought);
    return { amountMinor, source: 'book', since: null };
  }
  const estimate = appraisal?.valueMinor ?? item.estValueMinor;
  if (estimate !== null) {
    const since = appraisal?.at ?? null;
    return { amountMinor: estimate, source: 'estimate', since };
  }
  const source = price === null ? 'none' : 'price';
  return { amountMinor: price, source, since: null };
}

export function boughtNumber({ purchaseDate }: Valuable): number | null {
  return purchaseDate === null ? null : dayNumber365(purchaseDate);
}

/** The one figure that lists, details, the dashboard and exports all show. */
export function currentValue(
  item: Valuable,
  marks: readonly ValueMark[],
  on: Day,
): CurrentValue {
  const appraisal = latestAppraisal(marks, on);
  return resolveValue(item, boughtNumber(item), appraisal, valuationDay(on));
}

export function currentAmount(
  item: Valuable,
  marks: readonly ValueMark[],
  on: Day,
): number | null {
  return currentValue(item, marks, on).amountMinor;
}

export function isEstimate(source: CurrentSource): boolean {
  return source === 'ai' || source === 'estimate';
}
