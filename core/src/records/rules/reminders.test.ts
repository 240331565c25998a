import { expect, it } from 'vitest';

import { snoozedUntil } from './reminders';

it.each([
  ['2026-12-01', '2027-01-14'],
  ['2027-01-07', '2027-01-14'],
  ['2027-01-17', '2027-01-24'],
])('snoozes one due on %s until %s', (dueDate, until) => {
  expect(snoozedUntil({ dueDate }, '2027-01-07')).toBe(until);
});
