import { addDays, type Day } from '../../basics/dates';
import type { Reminder } from '../../schemas';

import type { Rules } from './types';

export const SNOOZE_DAYS = 7;

export function snoozedUntil({ dueDate }: Reminder, today: Day): Day {
  return addDays(dueDate > today ? dueDate : today, SNOOZE_DAYS);
}

export const reminderRules: Rules<'reminders'> = {
  // A phone sends the new date itself, and the state alone only to undo Done.
  settle({ mode, today }, reminder, _before, { state, dueDate }) {
    const snoozes = state === 'snoozed' && reminder.state === state;
    return mode === 'direct' && snoozes && !dueDate
      ? { ...reminder, dueDate: snoozedUntil(reminder, today) }
      : reminder;
  },
};
