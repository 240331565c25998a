import { sumBy } from 'es-toolkit/math';

import { addDays, type Day } from '../../basics/dates';
import { totalIn } from '../../basics/money';
import type { Garment } from '../../schemas';

import { type ColourCount, paletteOf, sortCloset } from './browse';

export const RECENT_DAYS = 90;
const RANKING_LENGTH = 3;

interface ClosetFacts {
  today: Day;
  currency: string;
  /** Current values by item id. */
  values: ReadonlyMap<string, number | null>;
  /** The days of use by item id, oldest first. */
  useDays: Readonly<Record<string, readonly Day[]>>;
}

/** Amounts and rankings count only garments in the owner's currency. */
export interface ClosetInsights {
  worthMinor: number;
  paidMinor: number;
  /** Garments that the worth leaves out: no value yet, or another currency. */
  uncounted: number;
  /** What was paid over all wears of what has a price. */
  averageWearMinor: number | null;
  wornRecently: number;
  bestValue: Garment[];
  worstValue: Garment[];
  neverWorn: Garment[];
  palette: ColourCount[];
}

export function closetInsights(
  closet: readonly Garment[],
  { today, currency, values, useDays }: ClosetFacts,
): ClosetInsights {
  const home = closet.filter(garment => garment.currency === currency);
  const worth = totalIn(currency, home, garment => values.get(garment.id));
  const priced = home.filter(garment => garment.purchasePriceMinor !== null);
  const paid = totalIn(currency, home, garment => garment.purchasePriceMinor);
  const wears = sumBy(priced, garment => garment.useCount);

  // A gift costs nothing per wear however seldom it is worn, so it is not ranked.
  const ranked = priced.filter(
    garment => garment.useCount > 0 && garment.purchasePriceMinor !== 0,
  );
  const dearestFirst = sortCloset(ranked, 'costPerWear', currency);
  const worst = Math.min(RANKING_LENGTH, Math.floor(ranked.length / 2));
  const since = addDays(today, -RECENT_DAYS);

  return {
    worthMinor: worth.totalMinor,
    paidMinor: paid.totalMinor,
    uncounted: closet.length - home.length + worth.unvalued,
    averageWearMinor: wears > 0 ? Math.round(paid.totalMinor / wears) : null,
    wornRecently: closet.filter(
      ({ id }) => (useDays[id]?.at(-1) ?? '') >= since,
    ).length,
    bestValue: dearestFirst.slice(worst).slice(-RANKING_LENGTH).reverse(),
    worstValue: dearestFirst.slice(0, worst),
    neverWorn: closet.filter(garment => garment.useCount === 0),
    palette: paletteOf(closet),
  };
}
