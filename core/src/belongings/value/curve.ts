import {
  addDays,
  addMonths,
  type Day,
  dayFromNumber,
  dayNumber,
} from '../../basics/dates';
import { bookValue, type Depreciable } from '../../records/value';

interface CurvePoint {
  day: Day;
  amountMinor: number;
}

interface DepreciationCurve {
  /** From the purchase to the day asked about. */
  past: CurvePoint[];
  /** From that day to the end of its life. Empty once the life is over. */
  future: CurvePoint[];
}

/** Enough for a finger to find any part of the line. */
const STEPS = 36;

/** Null for an item with no book value, or one that keeps its value. */
export function depreciationCurve(
  item: Depreciable,
  on: Day,
): DepreciationCurve | null {
  const { purchaseDate, purchasePriceMinor, lifeYears, residualPct } = item;
  if (!purchaseDate || !purchasePriceMinor || lifeYears === 0) return null;

  const now = on > purchaseDate ? on : purchaseDate;
  const endOfLife = addMonths(purchaseDate, Math.ceil(lifeYears * 12));
  const first = dayNumber(purchaseDate);
  const last = dayNumber(endOfLife > now ? endOfLife : now);
  const daysToFloor = Math.ceil(lifeYears * (1 - residualPct / 100) * 365.25);

  const days = new Set([
    now,
    addDays(purchaseDate, Math.min(daysToFloor, last - first)),
  ]);
  for (let step = 0; step <= STEPS; step++) {
    days.add(
      dayFromNumber(first + Math.round(((last - first) * step) / STEPS)),
    );
  }
  const points = [...days]
    .sort()
    .map(day => ({ day, amountMinor: bookValue(item, day) ?? 0 }));
  return {
    past: points.filter(({ day }) => day <= now),
    future: endOfLife > now ? points.filter(({ day }) => day >= now) : [],
  };
}
