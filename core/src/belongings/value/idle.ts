import {
  addDays,
  type Day,
  dayNumber,
  localDay,
  localDayNumber,
} from '../../basics/dates';
import { kindOf, type Named } from '../../catalogue';
import type { Category, Item } from '../../schemas';

type Used = Pick<Item, 'lastUsedAt' | 'createdAt'>;

/** For an item never used, the day it was added. */
export function lastUseDay(item: Used): Day {
  return localDay(item.lastUsedAt ?? item.createdAt);
}

export function daysUnused(item: Used, today: Day): number {
  const last = localDayNumber(item.lastUsedAt ?? item.createdAt);
  return Math.max(0, dayNumber(today) - last);
}

type Filing = Pick<Category, 'trackUse' | 'kind'>;

/** Nobody logs a sofa or a fridge, so their empty logs say nothing. */
function isLogged(item: Used & Named, category?: Filing): boolean {
  if (item.lastUsedAt !== null) return true;
  const filed = category?.kind;
  return (
    kindOf(item, category)?.logsUse ??
    (filed !== 'furniture' && filed !== 'appliances')
  );
}

type Tracked = Used & Named & Pick<Item, 'status'>;

export function canBeIdle(item: Tracked, category?: Filing): boolean {
  return (
    item.status === 'active' &&
    category?.trackUse !== false &&
    isLogged(item, category)
  );
}

interface IdleRule {
  today: Day;
  idleDays: number;
}

/** The most that time zones can move an instant from the day that it names. */
const ZONE_DAYS = 2;
let doubt: (IdleRule & { from: Day; until: Day }) | undefined;

/** Local time is slow on a phone, so it decides only near the limit. */
function isLongUnused(item: Used, { today, idleDays }: IdleRule): boolean {
  if (doubt?.today !== today || doubt.idleDays !== idleDays) {
    const from = addDays(today, -idleDays - ZONE_DAYS);
    doubt = { today, idleDays, from, until: addDays(from, 2 * ZONE_DAYS) };
  }
  const last = item.lastUsedAt ?? item.createdAt;
  return (
    last < doubt.from ||
    (last < doubt.until && daysUnused(item, today) > idleDays)
  );
}

export function isIdle(
  item: Tracked,
  rule: IdleRule,
  category?: Filing,
): boolean {
  return isLongUnused(item, rule) && canBeIdle(item, category);
}
