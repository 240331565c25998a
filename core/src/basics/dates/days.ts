/** A calendar day, `YYYY-MM-DD`, with no time zone. */
export type Day = string;

// These run once or more for each item, so they use integers and not dayjs,
// which is too slow for that without a JIT.

const MS_A_DAY = 86_400_000;
const ZERO = '0'.charCodeAt(0);
const DAYS_BEFORE_MONTH = [
  0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334,
];

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function twoDigitsAt(text: string, at: number): number {
  return (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
}

/** The day that an instant falls on where the phone is. The default is now. */
export function localDay(at: Date | number | string = Date.now()): Day {
  const date = new Date(at);
  const month = twoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${twoDigits(date.getDate())}`;
}

/** Days since 1 January 1970. A date without a time always parses as UTC. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_A_DAY;
}

/** `dayNumber(localDay(instant))`, without the text in between. */
export function localDayNumber(instant: string): number {
  const date = new Date(instant);
  const wallClock = date.getTime() - date.getTimezoneOffset() * 60_000;
  return Math.floor(wallClock / MS_A_DAY);
}

export function dayFromNumber(number: number): Day {
  return new Date(number * MS_A_DAY).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

/**
 * A day's number on a calendar of 365-day years, where 29 February counts as
 * the 28th. On it an anniversary is always a whole number of years away.
 */
export function dayNumber365(day: Day): number {
  const month = twoDigitsAt(day, 5);
  const date = twoDigitsAt(day, 8);
  return (
    (twoDigitsAt(day, 0) * 100 + twoDigitsAt(day, 2)) * 365 +
    (DAYS_BEFORE_MONTH[month - 1] ?? 0) +
    (month === 2 && date === 29 ? 28 : date)
  );
}
