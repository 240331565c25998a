import { type Day, dayNumber365 } from '../../basics/dates';
import { shareOf } from '../../basics/money';
import type { Item } from '../../schemas';

export type Depreciable = Pick<
  Item,
  'purchasePriceMinor' | 'purchaseDate' | 'lifeYears' | 'residualPct'
>;

/** The figures behind a book value, for showing how it was reached. */
export interface BookWorking {
  priceMinor: number;
  years: number;
  lifeYears: number;
  residualPct: number;
  floorMinor: number;
  /** What a year takes off until the floor is reached. */
  yearlyLossMinor: number;
  amountMinor: number;
}

/** Life and residual count to two decimals, which keeps the sums in integers. */
const HUNDREDTHS = 100;

function floorOf(priceMinor: number, residualPct: number): number {
  const residual = Math.round(residualPct * HUNDREDTHS);
  return shareOf(priceMinor, residual, 100 * HUNDREDTHS);
}

/** The straight line from the price down to its floor, `ageDays` along. */
export function depreciate(
  priceMinor: number,
  { lifeYears, residualPct }: Depreciable,
  ageDays: number,
): number {
  if (lifeYears === 0 || ageDays <= 0) return priceMinor;
  const life = Math.round(lifeYears * HUNDREDTHS) * 365;
  const left = life - ageDays * HUNDREDTHS;
  return left * 100 > residualPct * life
    ? shareOf(priceMinor, left, life)
    : floorOf(priceMinor, residualPct);
}

/** Null without both a price and a purchase date. */
export function bookValue(item: Depreciable, on: Day): number | null {
  return bookWorking(item, on)?.amountMinor ?? null;
}

export function bookWorking(item: Depreciable, on: Day): BookWorking | null {
  const { purchasePriceMinor: priceMinor, lifeYears, residualPct } = item;
  if (priceMinor === null || item.purchaseDate === null) return null;

  const ageDays = dayNumber365(on) - dayNumber365(item.purchaseDate);
  const amountMinor = depreciate(priceMinor, item, ageDays);
  const keepsValue = lifeYears === 0;
  const floorMinor = keepsValue ? priceMinor : floorOf(priceMinor, residualPct);
  return {
    priceMinor,
    years: Math.max(0, ageDays) / 365,
    lifeYears,
    residualPct,
    floorMinor,
    yearlyLossMinor: keepsValue ? 0 : Math.round(priceMinor / lifeYears),
    amountMinor,
  };
}
