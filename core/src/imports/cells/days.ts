import { addDays, type Day } from '../../basics/dates';
import { type DateOrder, field } from '../../schemas';

/** What a cell means in each order. Most spellings mean the same in both. */
type Readings = Record<DateOrder, Day | null>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MAX_DATE_LENGTH = 60;
const ROUGHLY = /^(~|about|around|approx\.?|circa|ca?\.)|\?$/gi;
/** A year or a spreadsheet's day that was saved as a number with decimals. */
const FRACTION = /^(\d{5})\.\d+$|^(\d{4})\.0$/;
const TIME = /(T|\s)\d{1,2}:\d\d.*$/i;
/** The day that spreadsheets count from, when a date comes as a number. */
const SERIAL_ZERO = '1899-12-30';
/** Two-digit years below this are 20xx: warranties run some years ahead. */
const CENTURY_PIVOT = 50;

function dayOf(year = '', month = '1', date = '1'): Day | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const day = [
    year.length === 2 ? century + year : year,
    month.padStart(2, '0'),
    date.padStart(2, '0'),
  ].join('-');
  return field.day.safeParse(day).success && day < '2200' ? day : null;
}

/** The number of the month that some word names, or begins to. */
function monthIn(text: string): number | undefined {
  return (text.toLowerCase().match(/[a-z]{3,}/g) ?? [])
    .map(
      word => MONTHS.findIndex(name => name.startsWith(word.slice(0, 4))) + 1,
    )
    .find(Boolean);
}

function inMonth(month: string, numbers: string[]): Day | null {
  const [first = '', second] = numbers;
  if (numbers.length > 2) return null;
  if (first.length === 4) return dayOf(first, month, second);
  return second ? dayOf(second, month, first) : null;
}

function fromOneNumber(digits: string): Day | null {
  if (digits.length === 4) return dayOf(digits);
  if (digits.length === 5) return addDays(SERIAL_ZERO, Number(digits));
  return dayOf(...(/^(\d{4})(\d\d)(\d\d)$/.exec(digits)?.slice(1) ?? []));
}

function either(day: Day | null): Readings {
  return { 'day-first': day, 'month-first': day };
}

/** A month or a year alone stands for its first day. */
export function readingsOf(cell: string): Readings {
  const text = cell
    .slice(0, MAX_DATE_LENGTH)
    .replace(TIME, '')
    .replace(ROUGHLY, '')
    .replace(FRACTION, '$1$2');
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third] = numbers;

  const month = monthIn(text);
  if (month) return either(inMonth(String(month), numbers));
  if (/[^\d\s./,年月日-]/.test(text) || numbers.length > 3) return either(null);
  if (numbers.length === 1) return either(fromOneNumber(first));
  if (first.length === 4) return either(dayOf(first, second, third));
  if (!third) return either(second.length === 4 ? dayOf(second, first) : null);

  // Nobody who puts the month first writes dates with points.
  const dayFirst = dayOf(third, second, first);
  if (dayFirst && text.includes('.')) return either(dayFirst);
  return { 'day-first': dayFirst, 'month-first': dayOf(third, first, second) };
}

export function isDay(cell: string): boolean {
  return Object.values(readingsOf(cell)).some(Boolean);
}

/** For what has happened already: a year written as 45 is 1945. */
export function inThePast(day: Day, cell: string, today: Day): Day {
  const year = day.slice(0, 4);
  const isShort = !cell.includes(year) && !/^\d{5}/.test(cell);
  return isShort && year > today.slice(0, 4) ? `19${day.slice(2)}` : day;
}

export function readsBothWays(
  readings: Readings,
): readings is Record<DateOrder, Day> {
  const { 'day-first': one, 'month-first': other } = readings;
  return one !== null && other !== null && one !== other;
}

/** The order that dates such as 25/03/2024 prove, if they all agree. */
export function provenOrder(all: Readings[]): DateOrder | undefined {
  const dayFirst = all.some(one => one['day-first'] && !one['month-first']);
  const monthFirst = all.some(one => one['month-first'] && !one['day-first']);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day-first' : 'month-first';
}
