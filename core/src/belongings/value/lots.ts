import { groupBy, orderBy } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import { bookValue } from '../../records/value';
import { isOwned, type Item } from '../../schemas';

/**
 * For things that were parted with, by id, the price of the rest of their lot
 * that stayed longer. Their book value is what they added to that rest's: rounded
 * by itself, it could move a past month's total by a minor unit.
 */
export function pricesOfRest(items: readonly Item[]): Map<string, number> {
  const prices = new Map<string, number>();
  const lotIds = new Set(items.map(item => item.lotId));
  const divided = items.filter(item => item.lotId ?? lotIds.has(item.id));
  for (const lot of Object.values(
    groupBy(divided, item => item.lotId ?? item.id),
  )) {
    let rest = 0;
    for (const item of orderBy(lot, [isOwned, 'disposedOn'], ['desc'])) {
      if (!isOwned(item)) prices.set(item.id, rest);
      rest += item.purchasePriceMinor ?? 0;
    }
  }
  return prices;
}

export function bookValueBeside(
  restMinor: number,
  item: Item,
  on: Day,
): number {
  const at = (purchasePriceMinor: number): number =>
    bookValue({ ...item, purchasePriceMinor }, on) ?? 0;
  return at(restMinor + (item.purchasePriceMinor ?? 0)) - at(restMinor);
}
