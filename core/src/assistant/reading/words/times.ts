import {
  addDays,
  type Day,
  daysBetween,
  formatDay,
} from '../../../basics/dates';
import type { Period } from '../../query';

import {
  between,
  type Clock,
  dateAt,
  EARLIEST,
  EVERY_WEEK,
  type Found,
  HOLIDAY,
  LATEST,
  MONTH,
  type Reader,
  readerOf,
  shifted,
  UNIT,
  WEEKDAY,
  whole,
} from './dates';

/** Which way "in June" or "in 6 months" points is known only from the verb. */
export interface Time {
  past: Period;
  future: Period;
  text: string;
}

export const TIME_WORDS =
  `${MONTH}|${WEEKDAY}|${EVERY_WEEK.join('s|')}s|early|middle|half|quarter|near|today|tonight|yesterday|tomorrow|weekend|${HOLIDAY}|recent|recently|lately|soon|past|previous|beginning|ytd`.split(
    /[| ]/,
  );

/** What "recently" and "soon" are taken to mean. An answer gives the dates. */
const NEAR_DAYS = 90;

const COUNT = '\\d{1,3}(?:\\.\\d+)?|an?';
const MORE = 'over|more than|at least|longer than';
const LESS = 'under|less than';

/** These are also things, or other words, unless something marks them as a time. */
const DOUBTFUL =
  /^(the )?(may|mar|sat|sun|wed|mon|christmas|halloween|(19|20)[05]0|spring|summer|autumn|fall|winter)$/;

/** "2026 or later", but not "2025 or after June". */
const OPEN_END = new RegExp(
  `^ (?:onwards?|or (?:later|newer|after|(earlier|older|before)))\\b(?! (?:\\d|th|last|${MONTH}))`,
);

export const before = (day: Day): Period => ({
  from: EARLIEST,
  to: addDays(day, -1),
  when: `before ${formatDay(day)}`,
});

export const since = (from: Day, to: Day): Period => ({
  from,
  to,
  when: `since ${formatDay(from)}`,
});

const until = (from: Day, to: Day): Period => ({
  from,
  to,
  when: `by ${formatDay(to)}`,
});

const back = ([, count, unit = '']: string[], today: Day): Day =>
  shifted(today, -(Number(count) || 1), unit);

const older: Reader = (parts, { today }) => before(back(parts, today));
const newer: Reader = (parts, { today }) => since(back(parts, today), today);
const coming: Reader = ([, count, unit = ''], { today }) =>
  until(today, shifted(today, Number(count) || 1, unit));
const span: Reader = (parts, clock) =>
  (clock.isAhead ? coming : newer)(parts, clock);
const rest: Reader = ([, unit = ''], { today }) =>
  until(today, whole(unit, today).to);
const near =
  (read: Reader): Reader =>
  (_, clock) =>
    read(['', `${NEAR_DAYS}`, 'day'], clock);

const spanAt = readerOf([
  [`older than (${COUNT}) (${UNIT})s?(?: old)?`, older],
  [`(?:${MORE}) (${COUNT}) (${UNIT})s? (?:old|ago)`, older],
  [`(${COUNT}) or more (${UNIT})s? (?:old|ago)`, older],
  [`(${COUNT}) (${UNIT})s? or more (?:old|ago)`, older],
  [`(?:newer|younger) than (${COUNT}) (${UNIT})s?(?: old)?`, newer],
  [`(?:${LESS}) (${COUNT}) (${UNIT})s? (?:old|ago)`, newer],
  [
    `(?:over )?(?:the |this )?(?:last|past|previous) (${COUNT}) (${UNIT})s?`,
    newer,
  ],
  [`(?:over )?(?:the last|the past|this past|past) ()(${UNIT})`, newer],
  [`(?:over )?(?:the )?(?:next|coming) (${COUNT}) (${UNIT})s?`, coming],
  [`(?:over )?(?:the next|the coming|within the) ()(${UNIT})`, coming],
  [`(?:in )?(${COUNT}) (${UNIT})s? (?:from now|time)`, coming],
  [
    `(?:in|for|within|over) (?:(?:${MORE}|${LESS}|about|like|almost|nearly) )?(${COUNT}) (?:or more )?(${UNIT})s?(?! ago| old)(?: or more)?`,
    span,
  ],
  [
    `(?:(?:${MORE}) )?(\\d{1,3}(?:\\.\\d+)?) (?:or more )?(${UNIT})s?(?! ago| back)`,
    span,
  ],
  ['(?:the )?rest of (?:the|this) (week|month|year)', rest],
  ['recently|recent|lately', near(newer)],
  ['soon|shortly|about to', near(coming)],
  ['(?:nearly|almost|going) out(?= of (?:warranty|guarantee))', near(coming)],
]);

/** From and to, in sixths of the whole. */
const PARTS: [RegExp, from: number, to: number][] = [
  [/start|beginning|early/, 0, 2],
  [/first/, 0, 3],
  [/mid/, 2, 4],
  [/second/, 3, 6],
  [/end|late/, 4, 6],
];

function partOf({ from, to }: Period, words: string): Period {
  const days = daysBetween(from, to) + 1;
  const [length, unit] = days >= 365 ? [12, 'month'] : [days, 'day'];
  const [, start, end] = PARTS.find(([part]) => part.test(words))!;
  return between(
    shifted(from, Math.floor((length * start) / 6), unit),
    addDays(shifted(from, Math.ceil((length * end) / 6), unit), -1),
  );
}

/** "Early last year" is a part of it. "By the end of June" is by its very last day. */
function partAt(text: string, clock: Clock): Found | null {
  const [lead, part = '', unit] =
    /^(?:the )?((?:end|start|beginning|middle) of|(?:first|second) half(?: of)?|early|mid|late)(?: |$)(?:(?:the )?(week|month|year)\b)?/.exec(
      text,
    ) ?? [];
  if (!lead) return dateAt(text, clock);
  const named = !unit && dateAt(text.slice(lead.length), clock);
  const implied = unit ?? (part.endsWith('half') && 'year');
  const found = named || (implied && dateAt(`this ${implied}`, clock));
  if (!found) return null;
  const { from, to } = found.period;
  if (part === 'late' && daysBetween(from, to) < 7) return null;
  const on = { 'end of': to, 'start of': from, 'beginning of': from }[part];
  return {
    period: { ...partOf(found.period, part), on },
    text: named ? lead + named.text : lead.trim(),
  };
}

function rangeAt(text: string, clock: Clock): Found | null {
  const [lead = ''] = /^(between|from) /.exec(text) ?? [];
  const first = lead && dateAt(text.slice(lead.length), clock);
  if (!first) return null;
  const start = lead + first.text;
  const [link] =
    /^ (and|to|until|through) /.exec(text.slice(start.length)) ?? [];
  const last = link && dateAt(text.slice((start + link).length), clock);
  if (!last) return null;
  // "Between March and June 2025" gives the year once.
  const { from } = dateAt(first.text, {
    ...clock,
    ...(new RegExp(`^(${MONTH}|${HOLIDAY})$`).test(first.text) && {
      today: last.period.to,
      isAhead: false,
    }),
  })!.period;
  return {
    period: between(from, last.period.to),
    text: start + link + last.text,
  };
}

export function bounded(word: string, period: Period, today: Day): Period {
  const { from, to, on } = period;
  switch (word) {
    case 'since':
      return since(on ?? from, today);
    case 'before':
    case 'prior to':
    case 'earlier than':
      return before(on ?? from);
    case 'after':
    case 'beyond':
    case 'later than':
      return {
        from: addDays(on ?? to, 1),
        to: LATEST,
        when: `after ${formatDay(on ?? to)}`,
      };
    case 'by':
    case 'until':
    case 'till':
      return until(today, on ?? (from > today ? from : to));
    default:
      return period;
  }
}

function boundedAt(text: string, clock: Clock): Found | null {
  const [lead = '', word = ''] =
    /^(since|before|prior to|earlier than|after|beyond|later than|by|until|till|in|on|at|during|from|and|about|for(?= (?:the )?christmas)|over(?= the| christmas)) /.exec(
      text,
    ) ?? [];
  const found = partAt(text.slice(lead.length), clock);
  if (!found) return null;
  const isSeason = /^(the )?(spring|summer|autumn|fall|winter)$/.test(
    found.text,
  );
  const isJoined = word === 'and' || word === 'about';
  if (DOUBTFUL.test(found.text) && !lead) return null;
  if (isSeason && (isJoined || word === 'on')) return null;
  if (isJoined && found.text !== 'may') return null;
  const said = lead + found.text;
  const [open = '', isEarlier] = OPEN_END.exec(text.slice(said.length)) ?? [];
  const { from, to } = found.period;
  const side = isEarlier
    ? before(addDays(to, 1))
    : since(from, clock.isAhead ? LATEST : clock.today);
  const period = open ? side : bounded(word, found.period, clock.today);
  return { period, text: said + open };
}

/** The stretch of time that a text starts with. */
export function timeAt(text: string, today: Day, locale: string): Time | null {
  const read = (isAhead: boolean): Found | null => {
    const clock = { today, locale, isAhead };
    // "In the last month" is a span, and not "last month".
    if (/^(in|during|from) the (last|next|coming)/.test(text)) return null;
    return (
      spanAt(text, clock) ?? rangeAt(text, clock) ?? boundedAt(text, clock)
    );
  };
  const past = read(false);
  const future = past && read(true);
  return (
    future && { past: past.period, future: future.period, text: past.text }
  );
}
