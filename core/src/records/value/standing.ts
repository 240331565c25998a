import type { Day } from '../../basics/dates';
import type { Item, ValueMark } from '../../schemas';

import { currentValue, latestAppraisal, valuationDay } from './currentValue';

/** The valuation that gives the current value, if one does. */
export function standingMark(
  item: Item,
  marks: readonly ValueMark[],
  on: Day,
): ValueMark | undefined {
  return currentValue(item, marks, on).since === null
    ? undefined
    : latestAppraisal(marks, on);
}

/** The item as its form shows it: with a value only while that is the current one. */
export function withStandingValue(
  item: Item,
  marks: readonly ValueMark[],
  on: Day,
): Item {
  const { amountMinor, source } = currentValue(item, marks, on);
  if (source === 'book' || source === 'price')
    return { ...item, estValueMinor: null, estConfidence: null };
  const mark = standingMark(item, marks, on);
  if (!mark) return item;
  const estConfidence =
    mark.source === 'ai' ? (item.estConfidence ?? 'low') : null;
  return { ...item, estValueMinor: amountMinor, estConfidence };
}

/** Clearing the value takes the one that stands, and any that has not expired. */
export function clearedWithValue<Mark extends ValueMark>(
  item: Item,
  valuations: readonly Mark[],
  on: Day,
): Mark[] {
  const standing = standingMark(item, valuations, on);
  const { stale } = valuationDay(on);
  return valuations.filter(mark => mark === standing || mark.at > stale);
}
