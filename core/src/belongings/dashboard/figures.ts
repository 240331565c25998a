import { groupBy } from 'es-toolkit/array';

import { addMonths, endOfMonth, type Month, monthOf } from '../../basics/dates';
import { totalIn } from '../../basics/money';
import { isOwned, type Item } from '../../schemas';
import { type Home, isIdleIn, valueIn } from '../browse';
import { currentAmount, type MarksOf, valueSeries } from '../value';

import { type CategorySlice, categorySlices } from './slices';

const MONTHS = 12;
const MOST_USED = 5;
const IDLE_SHOWN = 3;

export interface MonthFigures {
  month: Month;
  /** The total at the month's end; for this month, today's. */
  valueMinor: number;
  /** Includes what has since been sold or given away. */
  spentMinor: number;
}

/** What the things now owned have gained, or lost if negative. */
export interface ValueChange {
  amountMinor: number;
  since: Month;
}

interface DashboardFigures {
  /** Oldest first. */
  months: MonthFigures[];
  change: ValueChange | null;
  categories: CategorySlice[];
  mostUsed: Item[];
  idleCount: number;
  /** The idle items that tie up the most money. */
  dearestIdle: Item[];
  forSaleCount: number;
}

/** One pass instead of a sort: a few are wanted out of thousands. */
function highest(
  items: readonly Item[],
  count: number,
  scoreOf: (item: Item) => number,
): Item[] {
  const best: { item: Item; score: number }[] = [];
  for (const item of items) {
    const score = scoreOf(item);
    if (score <= (best[count - 1]?.score ?? -Infinity)) continue;
    best.push({ item, score });
    best.sort((a, b) => b.score - a.score).splice(count);
  }
  return best.map(({ item }) => item);
}

function lastMonths(
  items: readonly Item[],
  marksOf: MarksOf,
  { today, currency }: Home,
): MonthFigures[] {
  const months = Array.from({ length: MONTHS }, (_, index) =>
    monthOf(addMonths(today, index + 1 - MONTHS)),
  );
  const values = valueSeries(items, marksOf, currency, [
    ...months.slice(0, -1).map(month => endOfMonth(month)),
    today,
  ]);

  const bought = groupBy(
    items.filter(item => (item.purchaseDate ?? '') >= months[0]!),
    item => monthOf(item.purchaseDate!),
  );
  const priceOf = (item: Item): number | null => item.purchasePriceMinor;
  return months.map((month, index) => ({
    month,
    valueMinor: values[index] ?? 0,
    spentMinor: totalIn(currency, bought[month] ?? [], priceOf).totalMinor,
  }));
}

/** Buying, recording, first valuing or parting with a thing is no gain or loss. */
function changeOver(
  months: MonthFigures[],
  owned: readonly Item[],
  marksOf: MarksOf,
  home: Home,
): ValueChange | null {
  const since = months.slice(0, -1).find(one => one.valueMinor > 0)?.month;
  if (!since) return null;
  const start = endOfMonth(since);
  const { totalMinor } = totalIn(home.currency, owned, item => {
    const marks = marksOf(item.id);
    const valued = marks.find(mark => mark.source !== 'depreciation')?.at;
    const from =
      valued && valued > start && valued <= home.today ? valued : start;
    const [was, is] = [currentAmount(item, marks, from), valueIn(home, item)];
    return was === null || is === null ? 0 : is - was;
  });
  return totalMinor === 0 ? null : { amountMinor: totalMinor, since };
}

export function dashboardFigures(
  items: readonly Item[],
  marksOf: MarksOf,
  home: Home,
): DashboardFigures {
  const owned = items.filter(isOwned);
  const idle = owned.filter(item => isIdleIn(home, item));
  const months = lastMonths(items, marksOf, home);
  return {
    months,
    change: changeOver(months, owned, marksOf, home),
    categories: categorySlices(owned, home),
    mostUsed: highest(owned, MOST_USED, item => item.useCount).filter(
      // One use long ago says that a thing is idle, not that it is a favourite.
      item => item.useCount > (isIdleIn(home, item) ? 1 : 0),
    ),
    idleCount: idle.length,
    dearestIdle: highest(idle, IDLE_SHOWN, item =>
      item.currency === home.currency ? (valueIn(home, item) ?? 0) : 0,
    ),
    forSaleCount: owned.filter(item => item.status === 'for_sale').length,
  };
}
