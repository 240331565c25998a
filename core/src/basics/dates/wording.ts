import dayjs from 'dayjs';

import { plural } from '../text';

import { type Day, daysBetween } from './days';
import type { Month } from './months';

const FORMATS = {
  date: 'D MMM YYYY',
  dayMonth: 'D MMM',
  weekdayDate: 'ddd D MMM',
  weekdayDay: 'ddd D',
  longDate: 'dddd D MMMM',
  weekday: 'ddd',
  month: 'MMM',
  monthYear: 'MMM YYYY',
  longMonthYear: 'MMMM YYYY',
};

const DAYS_A_MONTH = 365.25 / 12;

export function formatDay(
  day: Day | Month,
  style: keyof typeof FORMATS = 'date',
): string {
  return dayjs(day).format(FORMATS[style]);
}

/** Days up to two months, then months up to two years, then years. */
export function spanText(days: number): string {
  if (days <= 60) return plural(days, 'day');
  const months = Math.round(days / DAYS_A_MONTH);
  return months < 24
    ? plural(months, 'month')
    : plural(Math.floor(months / 12), 'year');
}

/** "today", "12 days ago", "in 3 months". */
export function relativeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days === -1) return 'yesterday';
  return days > 0 ? `in ${spanText(days)}` : `${spanText(-days)} ago`;
}
