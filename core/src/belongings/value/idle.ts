import {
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

export function isIdle(
  item: Tracked,
  { today, idleDays }: { today: Day; idleDays: number },
  category?: Filing,
): boolean {
  return daysUnused(item, today) > idleDays && canBeIdle(item, category);
}
