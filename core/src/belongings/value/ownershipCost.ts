import { sumBy } from 'es-toolkit/math';

import type { Item, MaintenanceEntry } from '../../schemas';

export interface OwnershipCost {
  /** Negative when the item brings back more than it cost. */
  totalMinor: number;
  priceMinor: number;
  upkeepMinor: number;
  recoveredMinor: number;
  /** Whether `recoveredMinor` is a sold price and not a resale value. */
  sold: boolean;
}

type Upkeep = readonly Pick<MaintenanceEntry, 'amountMinor'>[];

export function upkeepOf(entries: Upkeep): number {
  return sumBy(entries, entry => entry.amountMinor ?? 0);
}

/** Price plus maintenance, less what it sold or would sell for. */
export function ownershipCost(
  item: Pick<
    Item,
    'status' | 'purchasePriceMinor' | 'resaleValueMinor' | 'soldPriceMinor'
  >,
  entries: Upkeep,
): OwnershipCost | null {
  const priceMinor = item.purchasePriceMinor;
  if (priceMinor === null) return null;
  const upkeepMinor = upkeepOf(entries);
  const soldMinor = item.status === 'sold' ? item.soldPriceMinor : null;
  const recoveredMinor = soldMinor ?? item.resaleValueMinor ?? 0;
  return {
    totalMinor: priceMinor + upkeepMinor - recoveredMinor,
    priceMinor,
    upkeepMinor,
    recoveredMinor,
    sold: soldMinor !== null,
  };
}
