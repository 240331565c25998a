import type { Day } from '../../basics/dates';
import { type Total, totalIn } from '../../basics/money';
import { currentValue, isEstimate, type MarksOf } from '../../records/value';
import { isOwned, type Item } from '../../schemas';

/** Both totals hold the owned items in the owner's currency. */
export interface HomeValue extends Total {
  /** Every item's current value in its own currency; null is no value yet. */
  values: ReadonlyMap<string, number | null>;
  /** The ids of the items whose value is an estimate, and their part of the total. */
  estimated: ReadonlySet<string>;
  estimatedMinor: number;
  purchaseMinor: number;
  owned: number;
}

const LOW_VALUE_PCT = 2;

export function estimatedPart(
  owned: readonly Item[],
  { values, estimated }: Pick<HomeValue, 'values' | 'estimated'>,
  currency: string,
): number {
  const items = owned.filter(item => estimated.has(item.id));
  return totalIn(currency, items, ({ id }) => values.get(id)).totalMinor;
}

/** How much of a total is estimated. Empty when none is. */
export function estimatedText(
  {
    totalMinor,
    estimatedMinor,
  }: { totalMinor: number; estimatedMinor: number },
  money: (minor: number) => string,
): string {
  if (estimatedMinor === 0) return '';
  const part = estimatedMinor === totalMinor ? 'All' : money(estimatedMinor);
  return `${part} of the value is estimated.`;
}

export function valueHome(
  items: readonly Item[],
  marksOf: MarksOf,
  currency: string,
  today: Day,
): HomeValue {
  const values = new Map<string, number | null>();
  const estimated = new Set<string>();
  for (const item of items) {
    const { amountMinor, source } = currentValue(item, marksOf(item.id), today);
    values.set(item.id, amountMinor);
    if (isEstimate(source)) estimated.add(item.id);
  }
  const owned = items.filter(isOwned);
  const paid = totalIn(currency, owned, item => item.purchasePriceMinor);
  return {
    values,
    ...totalIn(currency, owned, item => values.get(item.id)),
    estimated,
    estimatedMinor: estimatedPart(owned, { values, estimated }, currency),
    purchaseMinor: paid.totalMinor,
    owned: owned.length,
  };
}

export function isLowValue(
  amountMinor: number | null,
  totalMinor: number,
): boolean {
  return amountMinor !== null && amountMinor * 100 < totalMinor * LOW_VALUE_PCT;
}
