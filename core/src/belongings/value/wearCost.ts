import type { Item } from '../../schemas';

/** In the item's minor units. Until it is worn, one wear would cost it all. */
export function costPerWear({
  purchasePriceMinor,
  useCount,
}: Pick<Item, 'purchasePriceMinor' | 'useCount'>): number | null {
  return purchasePriceMinor === null
    ? null
    : Math.round(purchasePriceMinor / Math.max(1, useCount));
}
