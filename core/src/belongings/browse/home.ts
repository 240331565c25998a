import type { Day } from '../../basics/dates';
import { type Total, totalIn } from '../../basics/money';
import {
  type Category,
  isOwned,
  type Item,
  type Room,
  type Settings,
} from '../../schemas';
import { estimatedPart, type HomeValue, isIdle, isLowValue } from '../value';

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

/** What a list adds up: the value of what is owned, or all that was paid. */
export type Measure = 'value' | 'paid';

/** In the owner's currency, as on the dashboard. */
export interface Subtotal extends Total {
  measure: Measure;
  count: number;
  estimatedMinor: number;
  /** Left out for being sold, donated or archived. */
  gone: number;
}

export function subtotal(
  items: readonly Item[],
  home: Home,
  measure: Measure = 'value',
): Subtotal {
  const paid = measure === 'paid';
  const counted = paid ? items : items.filter(isOwned);
  const { values } = home.value;
  return {
    ...totalIn(home.currency, counted, item =>
      paid ? item.purchasePriceMinor : values.get(item.id),
    ),
    measure,
    count: items.length,
    estimatedMinor: paid
      ? 0
      : estimatedPart(counted, home.value, home.currency),
    gone: items.length - counted.length,
  };
}
