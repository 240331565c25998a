import dayjs from 'dayjs';

import type { Day } from './days';

/** `YYYY-MM`. */
export type Month = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function startOfMonth(day: Day | Month): Day {
  return `${monthOf(day)}-01`;
}

export function endOfMonth(day: Day | Month): Day {
  return dayjs(day).endOf('month').format(DAY_FORMAT);
}

/** The 31st becomes the last day of a shorter month. */
export function addMonths(day: Day, count: number): Day {
  return dayjs(day).add(count, 'month').format(DAY_FORMAT);
}

/** The instant at which the phone's clock shows `hour` on that day. */
export function atLocalTime(day: Day, hour: number): Date {
  return dayjs(day).hour(hour).toDate();
}
