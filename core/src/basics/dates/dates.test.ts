import { describe, expect, it } from 'vitest';

import { movableTimeZone } from '../../../test/belongings';

import {
  addDays,
  addMonths,
  atLocalTime,
  dayNumber,
  dayNumber365,
  daysBetween,
  endOfMonth,
  formatDay,
  localDay,
  localDayNumber,
  relativeDay,
  weekdayOf,
} from '.';

const moveTo = movableTimeZone();

describe('days', () => {
  it.each(['Pacific/Honolulu', 'Australia/Brisbane', 'America/New_York'])(
    'stay the same day in %s',
    zone => {
      moveTo(zone);
      expect(formatDay('2025-03-10')).toBe('10 Mar 2025');
      expect(addDays('2025-03-08', 2)).toBe('2025-03-10');
      expect(addMonths('2025-03-10', 0)).toBe('2025-03-10');
      expect(localDay(atLocalTime('2025-03-10', 0))).toBe('2025-03-10');
      expect(weekdayOf('2025-03-10')).toBe(0);
    },
  );

  it('puts 00:30 in Paris on the local day', () => {
    moveTo('Europe/Paris');
    const instant = '2027-01-06T23:30:00.000Z';
    expect(localDay(instant)).toBe('2027-01-07');
    expect(localDayNumber(instant)).toBe(dayNumber('2027-01-07'));
  });

  it('counts leap days, except on the 365-day calendar', () => {
    expect(daysBetween('2024-01-07', '2025-01-07')).toBe(366);
    expect(dayNumber365('2025-01-07') - dayNumber365('2024-01-07')).toBe(365);
    expect(dayNumber365('2024-02-29')).toBe(dayNumber365('2024-02-28'));
  });

  it('keeps within shorter months', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(endOfMonth('2028-02')).toBe('2028-02-29');
  });
});

describe('relativeDay', () => {
  it.each([
    ['2027-01-07', 'today'],
    ['2027-01-06', 'yesterday'],
    ['2027-01-08', 'tomorrow'],
    ['2026-12-26', '12 days ago'],
    ['2027-04-07', 'in 3 months'],
    ['2025-01-07', '2 years ago'],
  ])('says %s is %s', (day, words) => {
    expect(relativeDay(day, '2027-01-07')).toBe(words);
  });
});
