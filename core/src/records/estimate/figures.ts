import type { Day } from '../../basics/dates';
import { MAX_AMOUNT_MINOR, rescale } from '../../basics/money';
import type { Item } from '../../schemas';

import { exchanged } from './economy';
import { estimateItem, type Estimates } from './estimate';
import { roughly } from './figure';
import type { Filing } from './subject';

/** A saved estimate in another currency. With no rate, it keeps its number. */
export function estimateIn(minor: number, from: string, to: string): number {
  const exact = exchanged(minor, from, to) ?? rescale(minor, from, to);
  return Math.min(MAX_AMOUNT_MINOR, roughly(exact, to, 3));
}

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
  const { replacementCostMinor: recorded, replacementConfidence } = item;
  if (recorded !== null && !replacementConfidence) return recorded;
  const estimate =
    recorded ?? estimatesOf(item, category, today)?.replacement.amountMinor;
  return Math.max(estimate ?? 0, valueMinor ?? 0) || null;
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
