import {
  addDays,
  type Day,
  daysBetween,
  endOfMonth,
  monthOf,
  startOfMonth,
  weekdayOf,
} from '../../basics/dates';
import type { CalendarEntry } from '../../schemas';

export interface CalendarDay {
  day: Day;
  /** Worn before planned, and the fullest look first. */
  entries: CalendarEntry[];
}

export interface CalendarMonth {
  /** Monday to Sunday. Days of the neighbouring months are null. */
  weeks: (CalendarDay | null)[][];
  worn: number;
  planned: number;
}

export function looksOn(
  day: Day,
  entries: readonly CalendarEntry[],
): CalendarEntry[] {
  return entries
    .filter(entry => entry.date === day)
    .sort(
      (a, b) =>
        Number(b.state === 'worn') - Number(a.state === 'worn') ||
        b.itemIds.length - a.itemIds.length,
    );
}

/** The month that holds the day. */
export function calendarMonth(
  within: Day,
  entries: readonly CalendarEntry[],
): CalendarMonth {
  const month = monthOf(within);
  const first = startOfMonth(month);
  const monday = addDays(first, -weekdayOf(first));
  const weekCount = Math.ceil((daysBetween(monday, endOfMonth(month)) + 1) / 7);
  const inMonth = entries.filter(entry => monthOf(entry.date) === month);
  const worn = inMonth.filter(entry => entry.state === 'worn').length;

  const weeks = Array.from({ length: weekCount }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(monday, week * 7 + weekday);
      return monthOf(day) === month
        ? { day, entries: looksOn(day, inMonth) }
        : null;
    }),
  );
  return { weeks, worn, planned: inMonth.length - worn };
}
