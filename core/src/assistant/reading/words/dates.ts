import { casual, GB } from 'chrono-node/en';

import {
  addDays,
  addMonths,
  atLocalTime,
  type Day,
  endOfMonth,
  formatDay,
  localDay,
  startOfMonth,
  weekdayOf,
} from '../../../basics/dates';
import { capitalise } from '../../../basics/text';
import type { Period } from '../../query';

import { HOLIDAYS } from './holidays';

/** "June" and "Friday" are the last ones, or with `isAhead` the next. */
export interface Clock {
  today: Day;
  locale: string;
  isAhead: boolean;
}

export type Reader = (parts: string[], clock: Clock) => Period | null;

export const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec';
export const WEEKDAY =
  'monday|tuesday|wednesday|thursday|friday|saturday|sunday|mon|tues|tue|weds|wed|thurs|thu|fri|sat|sun';
export const EVERY_WEEK = [
  ...WEEKDAY.split('|').slice(0, 7),
  'weekend',
  'weekday',
];
export const [EARLIEST, LATEST] = ['1000-01-01', '9999-12-31'];
export const HOLIDAY = Object.keys(HOLIDAYS).join('|');
export const UNIT = 'day|week|month|year';

const YEAR = '(?:19|20)\\d\\d';
const NTH = '\\d\\d?(?:st|nd|rd|th)?';
const WHICH = 'this|current|last|previous|next|coming';
const OF_YEAR = `(?: (?:of )?(?:(${YEAR})|(${WHICH}) year))?`;
const STEPS: Record<string, number> = {
  last: -1,
  previous: -1,
  before: -1,
  next: 1,
  coming: 1,
};

/** Each season's first month in the north, from zero. An answer gives the dates. */
const SEASONS: Record<string, number> = {
  spring: 2,
  summer: 5,
  autumn: 8,
  fall: 8,
  winter: 11,
};

export function shifted(day: Day, count: number, unit: string): Day {
  if (unit === 'day') return addDays(day, Math.round(count));
  if (unit === 'week') return addDays(day, Math.round(count * 7));
  return addMonths(day, Math.round(unit === 'year' ? count * 12 : count));
}

export function between(from: Day, to: Day): Period {
  return { from, to, when: `between ${formatDay(from)} and ${formatDay(to)}` };
}

const SEASON = Object.keys(SEASONS).join('|');
const QUARTERS = ['first', 'second', 'third', 'fourth'];

const threeMonths = (from: Day): Period =>
  between(from, endOfMonth(addMonths(from, 2)));

/** The day, week, weekend, month or year that holds a day. */
export function whole(unit: string, day: Day): Period {
  const monday = addDays(day, -weekdayOf(day));
  const year = day.slice(0, 4);
  switch (unit) {
    case 'day':
      return { from: day, to: day, when: `on ${formatDay(day)}` };
    case 'week':
      return between(monday, addDays(monday, 6));
    case 'weekend':
      return between(addDays(monday, 5), addDays(monday, 6));
    case 'month': {
      const when = `in ${formatDay(day, 'longMonthYear')}`;
      return { from: startOfMonth(day), to: endOfMonth(day), when };
    }
    default:
      return { from: `${year}-01-01`, to: `${year}-12-31`, when: `in ${year}` };
  }
}

function parseDay(text: string, { today, locale, isAhead }: Clock): Day | null {
  const parser = /^en(-US)?$/i.test(locale) ? casual : GB;
  const forwardDate = isAhead && !text.startsWith('last');
  const [result] = parser.parse(text, atLocalTime(today, 12), { forwardDate });
  if (!result) return null;
  const { start } = result;
  const day = localDay(start.date());
  const isSettled = start.isCertain('year') || /^(next|this)/.test(text);
  if (forwardDate || isSettled || day <= today) return day;
  // The parser takes the nearest, which may lie ahead.
  return start.isCertain('weekday') ? addDays(day, -7) : addMonths(day, -12);
}

const oneDay: Reader = ([, text = ''], clock) => {
  const day = parseDay(text, clock);
  return day ? whole('day', day) : null;
};

const dayOfMonth: Reader = ([, date = ''], { today, isAhead }) => {
  const day = addDays(startOfMonth(today), Number(date) - 1);
  const isWrongSide = isAhead ? day < today : day > today;
  return whole('day', isWrongSide ? addMonths(day, isAhead ? 1 : -1) : day);
};

const yearCalled = (
  which: string | undefined,
  today: Day,
): number | undefined =>
  which ? Number(today.slice(0, 4)) + (STEPS[which] ?? 0) : undefined;

const namedMonth: Reader = ([, which, name, year, whichYear], clock) => {
  const { today } = clock;
  const said = year ?? yearCalled(whichYear, today);
  const step = STEPS[which ?? ''] ?? 0;
  const day = parseDay(`1 ${name} ${said ?? ''}`, {
    ...clock,
    today: addMonths(startOfMonth(today), step),
    isAhead: step === 0 ? clock.isAhead : step > 0,
  });
  return day ? whole('month', day) : null;
};

const holiday: Reader = ([, which, name = '', year, whichYear], clock) => {
  const { today } = clock;
  const dayIn = HOLIDAYS[name]!;
  const said = year ?? yearCalled(whichYear, today);
  if (said) return whole('day', dayIn(Number(said)));
  const days = [-1, 0, 1].map(step => dayIn(yearCalled('this', today)! + step));
  const isAhead = which === 'next' || (clock.isAhead && which !== 'last');
  return whole(
    'day',
    isAhead
      ? days.find(day => day >= today)!
      : days.filter(day => day <= today).at(-1)!,
  );
};

const relative: Reader = ([, which = '', unit = ''], { today, isAhead }) => {
  const isPassed = unit === 'weekend' && !isAhead && weekdayOf(today) < 5;
  const step = STEPS[which] ?? (isPassed ? -1 : 0);
  return whole(unit, shifted(today, step, unit.replace('end', '')));
};

const ago: Reader = ([, count, unit = ''], { today }) => {
  const on = shifted(today, -(Number(count) || 1), unit);
  return { ...whole(unit, on), on };
};

const yearAgo: Reader = (_, clock) => ago(['', '12', 'month'], clock);

const season: Reader = ([, which = '', name = ''], { today, isAhead }) => {
  const january = `${today.slice(0, 4)}-01-01`;
  const seasons = [-24, -12, 0, 12].map(months =>
    threeMonths(addMonths(january, months + SEASONS[name]!)),
  );
  if (which === 'last') return seasons.filter(it => it.to < today).at(-1)!;
  if (which === 'next') return seasons.find(it => it.from > today)!;
  return isAhead
    ? seasons.find(it => it.to >= today)!
    : seasons.filter(it => it.from <= today).at(-1)!;
};

const quarter: Reader = ([, nth = '', said, which], { today }) => {
  const number =
    Number(/\d/.exec(nth)) || QUARTERS.findIndex(it => nth.includes(it)) + 1;
  const year = said ?? yearCalled(which, today);
  const start = addMonths(
    `${year ?? today.slice(0, 4)}-01-01`,
    3 * (number - 1),
  );
  const from = year || start <= today ? start : addMonths(start, -12);
  return threeMonths(from);
};

const relativeQuarter: Reader = ([, which = ''], { today }) => {
  const into = (Number(today.slice(5, 7)) - 1) % 3;
  return threeMonths(
    addMonths(startOfMonth(today), 3 * (STEPS[which] ?? 0) - into),
  );
};

const everyWeek: Reader = ([, name = ''], { today }) => {
  const day = WEEKDAY.split('|').indexOf(name);
  const weekdays = { weekend: [5, 6], weekday: [0, 1, 2, 3, 4] }[name] ?? [day];
  const when = `on ${day < 0 ? name : capitalise(name)}s`;
  return { from: EARLIEST, to: today, when, weekdays };
};

/** "The January sales" and "the Christmas" are only their time. */
const sales: Reader = ([said = ''], clock) => {
  const name = said.replace(/^the | sales?/g, '');
  const found = dateAt(name, clock);
  return found?.text === name ? found.period : null;
};

const PART_OF_DAY = '(?: (?:morning|afternoon|evening|night))?';

const DATES: [string, Reader][] = [
  [
    `the (?:january|${HOLIDAY}|${SEASON})(?: sales?${OF_YEAR}|${OF_YEAR}$)`,
    sales,
  ],
  ['(?:this|(?:the )?same) (?:time|month) last year', yearAgo],
  [
    `(?:(?:${WEEKDAY}) )?(?:the )?(${NTH} (?:of )?(?:${MONTH})(?: ${YEAR})?)`,
    oneDay,
  ],
  [`(?:(?:${WEEKDAY}) )?((?:${MONTH}) ${NTH}(?: ${YEAR})?)`, oneDay],
  [`(${YEAR}-\\d\\d-\\d\\d|\\d\\d?/\\d\\d?(?:/(?:${YEAR}|\\d\\d))?)`, oneDay],
  [`(today|tonight|yesterday|tomorrow)s?${PART_OF_DAY}`, oneDay],
  ['(last night|this (?:morning|afternoon|evening))', oneDay],
  [`((?:(?:last|this|next) )?(?:${WEEKDAY}))${PART_OF_DAY}`, oneDay],
  [`(?:(last|this|next) )?(${HOLIDAY})(?: day)?${OF_YEAR}`, holiday],
  ['the (\\d\\d?)(?:st|nd|rd|th)(?! most| \\w+est| quarter)', dayOfMonth],
  [`(?:(${WHICH}) )?(${MONTH})${OF_YEAR}`, namedMonth],
  [
    `(?:the )?(${WHICH}|(?<=the )before) (?:calendar )?(weekend|week|month|year)`,
    relative,
  ],
  ['(?:the )?()(week|month|year) (?:passed(?! since)|past$)', ago],
  ['(the) (weekend)', relative],
  [
    `(?:the )?(${UNIT}) before(?: last| that| yesterday)?`,
    ([, unit = ''], clock) => ago(['', '2', unit], clock),
  ],
  [
    `(?:the )?(${UNIT}) after(?: next| that| tomorrow|$)`,
    ([, unit = ''], clock) => ago(['', '-2', unit], clock),
  ],
  [`(\\d{1,3}|an?) (${UNIT})s? (?:ago|back)`, ago],
  [`(?:(this|last|next|the) )?(${SEASON})`, season],
  [
    `(?:the (?=year|cal))?(?:calendar )?(?:year )?(${YEAR})`,
    ([, year]) => whole('year', `${year}-01-01`),
  ],
  [
    `(q[1-4]|(?:the )?(?:${QUARTERS.join('|')}|[1-4]\\w\\w) quarter)${OF_YEAR}`,
    quarter,
  ],
  [`(?:the )?(${WHICH}) quarter(?! of)`, relativeQuarter],
  [`(${EVERY_WEEK.join('|')})s(?! outfit| look)`, everyWeek],
  ['ytd|year to date', (_, { today }) => whole('year', today)],
];

export interface Found {
  period: Period;
  /** The words that say it. */
  text: string;
}

/** Reads the start of a text by the first pattern that fits it. */
export function readerOf(
  patterns: [string, Reader][],
): (text: string, clock: Clock) => Found | null {
  const readers = patterns.map(
    ([source, read]) => [new RegExp(`^(?:${source})(?= |$)`), read] as const,
  );
  return (text, clock) => {
    for (const [pattern, read] of readers) {
      const parts = pattern.exec(text);
      const period = parts && read(parts, clock);
      if (period) return { period, text: parts[0] };
    }
    return null;
  };
}

/** The day, month or other part of the calendar that a text starts with. */
export const dateAt = readerOf(DATES);
