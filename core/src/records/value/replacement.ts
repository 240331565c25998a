import { type Day, dayNumber365 } from '../../basics/dates';
import { exponentOf } from '../../basics/money';
import { type CategoryKind, type Item, MAX_AMOUNT_MINOR } from '../../schemas';

type Bought = Pick<Item, 'purchasePriceMinor' | 'purchaseDate' | 'currency'>;

/** The target of most central banks. */
export const INFLATION_PCT = 2;

/** Whole units, since an estimate to the cent would claim too much. */
export function roughly(minor: number, currency: string): number {
  const unit = 10 ** exponentOf(currency);
  return Math.min(MAX_AMOUNT_MINOR, Math.round(minor / unit) * unit);
}

/** The price paid, with inflation. Electronics are taken to hold their price. */
export function priceToday(
  { purchasePriceMinor, purchaseDate, currency }: Bought,
  kind: CategoryKind | null | undefined,
  today: Day,
): number {
  const paid = purchasePriceMinor ?? 0;
  if (!purchaseDate || kind === 'electronics') return paid;
  const years = (dayNumber365(today) - dayNumber365(purchaseDate)) / 365;
  if (years < 1) return paid;
  const inflated = paid * (1 + INFLATION_PCT / 100) ** years;
  return Math.max(paid, roughly(inflated, currency));
}

/** Its recorded cost, or an estimate. An heirloom may be worth more than it cost. */
export function replacementCost(
  item: Bought & Pick<Item, 'replacementCostMinor'>,
  kind: CategoryKind | null | undefined,
  valueMinor: number | null,
  today: Day,
): number | null {
  if (item.replacementCostMinor !== null) return item.replacementCostMinor;
  return Math.max(priceToday(item, kind, today), valueMinor ?? 0) || null;
}
