import {
  type Day,
  dayNumber,
  localDay,
  localDayNumber,
} from '../../basics/dates';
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

export function isIdle(
  item: Used & Pick<Item, 'status'>,
  { today, idleDays }: { today: Day; idleDays: number },
  category?: Pick<Category, 'trackUse'>,
): boolean {
  return (
    item.status === 'active' &&
    category?.trackUse !== false &&
    daysUnused(item, today) > idleDays
  );
}
