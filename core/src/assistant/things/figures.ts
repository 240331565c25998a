import { type Day, dayNumber, localDay, weekdayOf } from '../../basics/dates';
import { valueIn } from '../../belongings/browse';
import { replacementCost, resaleValue } from '../../belongings/estimate';
import {
  bookValue,
  bookWorking,
  daysUnused,
  lastUseDay,
  type OwnershipCost,
  ownershipCost,
  upkeepOf,
} from '../../belongings/value';
import {
  CONDITIONS,
  isOwned,
  type Item,
  type MaintenanceEntry,
} from '../../schemas';
import { costPerWear } from '../../wardrobe/closet';
import type { Context } from '../evidence';
import type { DayField, Field, Figure, MoneyField, Period } from '../query';

type Measure<T = number> = (item: Item, context: Context) => T | null;

export function fallsIn(period: Period | undefined, day: Day): boolean {
  if (!period) return true;
  const { from, to, weekdays } = period;
  return (
    day >= from && day <= to && (weekdays?.includes(weekdayOf(day)) ?? true)
  );
}

export function maintenanceDuring(
  item: Item,
  { maintenanceOf, during }: Context,
): MaintenanceEntry[] {
  return maintenanceOf(item).filter(({ date }) => fallsIn(during, date));
}

export function usesDuring(item: Item, { daysUsed, during }: Context): number {
  return during
    ? daysUsed(item.id).filter(day => fallsIn(during, day)).length
    : item.useCount;
}

function estimated(figure: typeof resaleValue): Measure {
  return (item, { home }) =>
    figure(
      item,
      home.categories[item.categoryId],
      valueIn(home, item),
      home.today,
    );
}

/** As on the item's page, it counts an estimated resale value while the item is owned. */
export const costToOwn: Measure<OwnershipCost> = (item, context) =>
  ownershipCost(
    isOwned(item)
      ? { ...item, resaleValueMinor: estimated(resaleValue)(item, context) }
      : item,
    context.maintenanceOf(item),
  );

/** The screens' own figures, in the item's currency. */
export const AMOUNTS: Record<MoneyField, Measure> = {
  value: (item, { home }) => valueIn(home, item),
  book: (item, { home }) => bookValue(item, home.today),
  paid: item => item.purchasePriceMinor,
  resale: estimated(resaleValue),
  replacement: estimated(replacementCost),
  loss(item, { home }) {
    const paid = item.purchasePriceMinor;
    const left =
      item.status === 'sold' ? item.soldPriceMinor : valueIn(home, item);
    return paid === null || left === null ? null : paid - left;
  },
  soldFor: item => item.soldPriceMinor,
  upkeep(item, context) {
    const entries = maintenanceDuring(item, context);
    return entries.length > 0 ? upkeepOf(entries) : null;
  },
  ownership: (item, context) => costToOwn(item, context)?.totalMinor ?? null,
  perUse: item => (item.useCount > 0 ? costPerWear(item) : null),
};

export const DAYS: Record<DayField, (item: Item) => Day | null> = {
  bought: item => item.purchaseDate,
  added: item => localDay(item.createdAt),
  lastUsed: item => item.lastUsedAt && lastUseDay(item),
  warranty: item => item.warrantyEnd,
  loan: item => item.lentUntil,
  status: item => item.disposedOn,
};

const OTHERS: Record<Exclude<Figure, MoneyField | DayField>, Measure> = {
  uses: usesDuring,
  quantity: item => item.quantity,
  idle: (item, { home }) => daysUnused(item, home.today),
  life(item, { home }) {
    const book = bookWorking(item, home.today);
    return book && item.lifeYears > 0 ? item.lifeYears - book.years : null;
  },
  condition: item => -CONDITIONS.indexOf(item.condition),
};

export function isMoney(field: Field): field is MoneyField {
  return field in AMOUNTS;
}

function isDay(field: Field): field is DayField {
  return field in DAYS;
}

export function isFigure(field: Field): field is Figure {
  return isMoney(field) || isDay(field) || field in OTHERS;
}

/** A figure as a number to rank by. Null where the item has none. */
export function measure(
  figure: Figure,
  item: Item,
  context: Context,
): number | null {
  if (isMoney(figure)) return AMOUNTS[figure](item, context);
  if (!isDay(figure)) return OTHERS[figure](item, context);
  const day = DAYS[figure](item);
  return day === null ? null : dayNumber(day);
}
