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
  /** The garments that were used that day outside its looks. */
  alsoWorn: string[];
  /** That of its first look, or else worn if anything was. */
  state: CalendarEntry['state'] | null;
}

export interface CalendarMonth {
  /** Monday to Sunday. Days of the neighbouring months are null. */
  weeks: (CalendarDay | null)[][];
  /** Looks. A day with nothing but single garments counts as one. */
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

/** The days on which the calendar shows an outfit worn, in whichever pieces. */
export function daysLogged(
  outfitId: string,
  entries: readonly CalendarEntry[],
): Day[] {
  return entries
    .filter(entry => entry.outfitId === outfitId && entry.state === 'worn')
    .map(({ date }) => date);
}

function calendarDay(
  day: Day,
  entries: CalendarEntry[],
  used: string[] = [],
): CalendarDay {
  const inLooks = entries.flatMap(it =>
    it.state === 'worn' ? it.itemIds : [],
  );
  const alsoWorn = used.filter(itemId => !inLooks.includes(itemId));
  const state = entries[0]?.state ?? (alsoWorn.length > 0 ? 'worn' : null);
  return { day, entries, alsoWorn, state };
}

/** The month that holds the day. `useDays` has each garment's, by its id. */
export function calendarMonth(
  within: Day,
  entries: readonly CalendarEntry[],
  useDays: Readonly<Record<string, readonly Day[]>> = {},
): CalendarMonth {
  const month = monthOf(within);
  const first = startOfMonth(month);
  const last = endOfMonth(month);
  const monday = addDays(first, -weekdayOf(first));
  const weekCount = Math.ceil((daysBetween(monday, last) + 1) / 7);
  const inMonth = entries.filter(entry => monthOf(entry.date) === month);
  const used: Record<Day, string[]> = {};
  for (const [itemId, days] of Object.entries(useDays)) {
    for (const day of days) {
      if (day >= first && day <= last) (used[day] ??= []).push(itemId);
    }
  }

  const weeks = Array.from({ length: weekCount }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(monday, week * 7 + weekday);
      return monthOf(day) === month
        ? calendarDay(day, looksOn(day, inMonth), used[day])
        : null;
    }),
  );
  const planned = inMonth.filter(entry => entry.state === 'planned').length;
  const singles = weeks.flat().filter(day => day?.state && !day.entries[0]);
  return { weeks, planned, worn: inMonth.length - planned + singles.length };
}
