import { addDays, type Day, weekdayOf } from '../../../basics/dates';

type Holiday = (year: number) => Day;

const on =
  (date: string): Holiday =>
  year =>
    `${year}-${date}`;
const after =
  (holiday: Holiday, days: number): Holiday =>
  year =>
    addDays(holiday(year), days);

/** The first such weekday on or after a day. Monday is 0. */
const next = (weekday: number, day: Day): Day =>
  addDays(day, (weekday + 7 - weekdayOf(day)) % 7);

const thanksgiving: Holiday = year => next(3, `${year}-11-22`);

/** The Sunday after the church's full moon, by the table for 1900 to 2199. */
const easter: Holiday = year => {
  const moon = (19 * (year % 19) + 24) % 30;
  return next(6, addDays(`${year}-03-22`, moon > 27 ? moon - 1 : moon));
};

/** A name comes before any shorter one that it starts with. */
export const HOLIDAYS: Record<string, Holiday> = {
  'christmas eve': on('12-24'),
  christmas: on('12-25'),
  'boxing day': on('12-26'),
  'new years eve': on('12-31'),
  'new year eve': on('12-31'),
  nye: on('12-31'),
  'new years': on('01-01'),
  'new year': on('01-01'),
  valentines: on('02-14'),
  valentine: on('02-14'),
  halloween: on('10-31'),
  thanksgiving,
  'black friday': after(thanksgiving, 1),
  'cyber monday': after(thanksgiving, 4),
  'memorial day': year => next(0, `${year}-05-25`),
  'labor day': year => next(0, `${year}-09-01`),
  'good friday': after(easter, -2),
  'easter monday': after(easter, 1),
  'easter sunday': easter,
  easter,
};
