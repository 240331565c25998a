import {
  addDays,
  addMonths,
  type Day,
  endOfMonth,
  formatDay,
  startOfMonth,
} from '../basics/dates';

export interface Period {
  from: Day;
  to: Day;
  /** " in 2026", " since 7 Jul 2026". */
  when: string;
}

const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december';
const COUNTS = 'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';

const SPAN = new RegExp(
  `\\b(?:in|within|for|over)(?: over| more than)? (?:a |the [lp]ast |(?:the \\w+ )?(\\d{1,3}|${COUNTS}) )(day|week|month|year)s?\\b`,
);
const THIS_OR_LAST = /\b(this|last) (year|month)\b/;
const MONTH = new RegExp(`\\bin (${MONTHS})(?: ((?:19|20)\\d\\d))?\\b`);
const YEAR = /\bin ((?:19|20)\d\d)\b/;

function wholeMonth(day: Day): Period {
  const when = ` in ${formatDay(day, 'longMonthYear')}`;
  return { from: startOfMonth(day), to: endOfMonth(day), when };
}

function wholeYear(day: Day): Period {
  const year = day.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31`, when: ` in ${year}` };
}

function countOf(number = '1'): number {
  return COUNTS.split('|').indexOf(number) + 1 || Number(number);
}

const MONTHS_IN = { day: 12 / 365, week: 12 / 52, month: 1, year: 12 };

/** The whole months in a span that `text` names, and never none. */
export function monthsIn(text: string): number | null {
  const [, number, unit] = SPAN.exec(text) ?? [];
  if (!unit) return null;
  const months = countOf(number) * MONTHS_IN[unit as keyof typeof MONTHS_IN];
  return Math.max(1, Math.round(months));
}

type Reader = (parts: (string | undefined)[], today: Day) => Period;

const span: Reader = ([, number, unit], today) => {
  const count = countOf(number);
  const from =
    unit === 'day' || unit === 'week'
      ? addDays(today, -count * (unit === 'week' ? 7 : 1))
      : addMonths(today, -count * (unit === 'year' ? 12 : 1));
  return { from, to: today, when: ` since ${formatDay(from)}` };
};

const thisOrLast: Reader = ([, which, unit], today) => {
  const back = Number(which === 'last');
  return unit === 'year'
    ? wholeYear(addMonths(today, -12 * back))
    : wholeMonth(addMonths(today, -back));
};

/** Without a year, it is the latest month of that name. */
const namedMonth: Reader = ([, name = '', year], today) => {
  const january = `${year ?? today.slice(0, 4)}-01-01`;
  const day = addMonths(january, MONTHS.split('|').indexOf(name));
  return wholeMonth(year || day <= today ? day : addMonths(day, -12));
};

const READERS: [RegExp, Reader][] = [
  [SPAN, span],
  [THIS_OR_LAST, thisOrLast],
  [MONTH, namedMonth],
  [YEAR, ([, year = '']) => wholeYear(year)],
];

/** Takes the stretch of time that `text` names out of it. */
export function takePeriod(
  text: string,
  today: Day,
): { period: Period | null; rest: string } {
  for (const [pattern, read] of READERS) {
    const parts = pattern.exec(text);
    if (parts) {
      return { period: read(parts, today), rest: text.replace(pattern, '') };
    }
  }
  return { period: null, rest: text };
}

/** Everything falls in no period at all, even what has no date. */
export function fallsIn(period: Period | null, day: Day | null): boolean {
  return !period || (day !== null && day >= period.from && day <= period.to);
}
