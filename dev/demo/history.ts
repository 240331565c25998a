import {
  addDays,
  atLocalTime,
  type Day,
  localDay,
} from '@almirah/core/basics/dates';
import { recordUse } from '@almirah/core/records';
import type { Change, Fields } from '@almirah/core/schemas';

export const daysAgo = (days: number): Day => addDays(localDay(), -days);

const startOf = (day: Day): string => atLocalTime(day, 0).toISOString();

export const usedOn = (itemId: string, day: Day): Change =>
  recordUse(itemId, day, startOf(day));

export function bought(day: Day, price: number): Fields<'items'> {
  return {
    purchaseDate: day,
    purchasePriceMinor: price * 100,
    createdAt: startOf(day),
  };
}
