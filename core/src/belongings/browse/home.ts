import type { Day } from '../../basics/dates';
import {
  type Category,
  isOwned,
  type Item,
  type Room,
  type Settings,
} from '../../schemas';
import { type HomeValue, isIdle, isLowValue } from '../value';

/** What one item is judged against: the rest of the home, today. */
export interface Home extends Settings {
  today: Day;
  categories: Readonly<Record<string, Category>>;
  rooms: Readonly<Record<string, Room>>;
  value: HomeValue;
}

export function valueIn(home: Home, item: Item): number | null {
  return home.value.values.get(item.id) ?? null;
}

export function isIdleIn(home: Home, item: Item): boolean {
  return isIdle(item, home, home.categories[item.categoryId]);
}

/** An amount in another currency cannot be compared with the total. */
export function isLowValueIn(home: Home, item: Item): boolean {
  return (
    isOwned(item) &&
    item.currency === home.currency &&
    isLowValue(valueIn(home, item), home.value.totalMinor)
  );
}

export interface Subtotal {
  count: number;
  /** Of the owned items in the owner's currency, as on the dashboard. */
  totalMinor: number;
  otherCurrencies: number;
  unvalued: number;
  /** Sold, donated or archived. */
  gone: number;
}

export function subtotal(items: readonly Item[], home: Home): Subtotal {
  const sum = {
    count: items.length,
    totalMinor: 0,
    otherCurrencies: 0,
    unvalued: 0,
    gone: 0,
  };
  for (const item of items) {
    const amountMinor = valueIn(home, item);
    if (!isOwned(item)) {
      sum.gone++;
      continue;
    }
    if (amountMinor === null) sum.unvalued++;
    if (item.currency === home.currency) sum.totalMinor += amountMinor ?? 0;
    else sum.otherCurrencies++;
  }
  return sum;
}
