import type { Day } from '../../basics/dates';
import type { Item } from '../../schemas';

import { estimateItem, type Estimates } from './estimate';
import { roughly } from './figure';
import type { Filing } from './subject';

// An edit replaces its record, so an estimate holds for the day.
const made = new WeakMap<
  Item,
  { category: Filing | undefined; today: Day; estimates: Estimates | null }
>();

function estimatesOf(
  item: Item,
  category: Filing | undefined,
  today: Day,
): Estimates | null {
  const known = made.get(item);
  if (known?.today === today && known.category === category)
    return known.estimates;
  const estimates = estimateItem(item, category, today);
  made.set(item, { category, today, estimates });
  return estimates;
}

// Each gives the item's recorded figure, or else an estimate that agrees with
// `valueMinor`, its current value. Null means that there is nothing to go on.

/** An heirloom may be worth more than a new one costs. */
export function replacementCost(
  item: Item,
  category: Filing | undefined,
  valueMinor: number | null,
  today: Day,
): number | null {
  if (item.replacementCostMinor !== null) return item.replacementCostMinor;
  const estimate = estimatesOf(item, category, today)?.replacement;
  return Math.max(estimate?.amountMinor ?? 0, valueMinor ?? 0) || null;
}

/** A value given to this very thing says more than its kind's prices do. */
export function resaleValue(
  item: Item,
  category: Filing | undefined,
  valueMinor: number | null,
  today: Day,
): number | null {
  if (item.resaleValueMinor !== null) return item.resaleValueMinor;
  const estimates = estimatesOf(item, category, today);
  if (!estimates) return null;
  const { resale, value } = estimates;
  const isOwners = valueMinor === item.estValueMinor && !item.estConfidence;
  if (valueMinor === null || !isOwners || value.amountMinor === 0)
    return resale.amountMinor;
  const share = resale.amountMinor / value.amountMinor;
  return Math.min(valueMinor, roughly(valueMinor * share, item.currency));
}
