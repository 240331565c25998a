import type { Day } from '../../basics/dates';
import { type Total, totalIn } from '../../basics/money';
import {
  type Category,
  isOwned,
  type Item,
  type Room,
  type Settings,
} from '../../schemas';
import { type HomeValue, isIdle, isLowValue } from '../value';

/** What one item is judged against: the rest of the home, today. */
export interface Home extends Pick<Settings, 'currency' | 'idleDays'> {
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

/** Of the owned items in the owner's currency, as on the dashboard. */
export interface Subtotal extends Total {
  count: number;
  /** Sold, donated or archived. */
  gone: number;
}

export function subtotal(items: readonly Item[], home: Home): Subtotal {
  const owned = items.filter(isOwned);
  const total = totalIn(home.currency, owned, item => valueIn(home, item));
  return { ...total, count: items.length, gone: items.length - owned.length };
}
