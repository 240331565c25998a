import { snoozedUntil } from '../../belongings/reminders';

import type { Rules } from './types';

export const reminderRules: Rules<'reminders'> = {
  // A phone sends the new date itself, and the state alone only to undo Done.
  settle({ mode, today }, reminder, _before, { state, dueDate }) {
    const snoozes = state === 'snoozed' && reminder.state === state;
    return mode === 'direct' && snoozes && !dueDate
      ? { ...reminder, dueDate: snoozedUntil(reminder, today) }
      : reminder;
  },
};
