import { toMajor } from '../../basics/money';
import { sortKey } from '../../basics/text';
import type { Item } from '../../schemas';

import { type Home, valueIn } from './home';

export const SORT_LABELS = {
  date: 'Date added',
  bought: 'Date bought',
  value: 'Value',
  paid: 'Price paid',
  lastUsed: 'Last used',
  mostUsed: 'Most used',
  name: 'Name',
};
export type ItemSort = keyof typeof SORT_LABELS;

type Key = string | number;

/** Other currencies cannot be compared, so they follow, each by its number. */
function amountKey(amountMinor: number | null, item: Item, home: Home): number {
  if (amountMinor === null) return -Infinity;
  return item.currency === home.currency
    ? amountMinor
    : -1 / (1 + toMajor(amountMinor, item.currency));
}

const KEYS: Record<ItemSort, (item: Item, home: Home) => Key> = {
  date: item => item.createdAt,
  bought: item => item.purchaseDate ?? '',
  value: (item, home) => amountKey(valueIn(home, item), item, home),
  paid: (item, home) => amountKey(item.purchasePriceMinor, item, home),
  lastUsed: item => item.lastUsedAt ?? '',
  mostUsed: item => item.useCount,
  name: item => sortKey(item.name),
};

/** Names run from A to Z. Everything else has the newest or largest first. */
export function sortItems(
  items: readonly Item[],
  sort: ItemSort,
  home: Home,
): Item[] {
  const keyOf = KEYS[sort];
  const smaller = sort === 'name' ? -1 : 1;
  return items
    .map(item => ({ item, key: keyOf(item, home) }))
    .sort((a, b) => {
      // Ties go by id, so that every phone shows one order.
      if (a.key === b.key) return a.item.id < b.item.id ? -1 : 1;
      return a.key < b.key ? smaller : -smaller;
    })
    .map(({ item }) => item);
}
