import { formatDay } from '@almirah/core/basics/dates';
import { snoozedUntil, update } from '@almirah/core/records';
import type { Fields, Reminder } from '@almirah/core/schemas';

import { useSave, useToday } from '../../../hooks';

type ReminderActions = Record<
  'finish' | 'snooze' | 'reopen',
  () => Promise<boolean>
>;

export function useReminderActions(reminder: Reminder): ReminderActions {
  const save = useSave();
  const today = useToday();
  const { id, state, dueDate } = reminder;

  const change = (
    fields: Fields<'reminders'>,
    message: string,
  ): Promise<boolean> =>
    save([update('reminders', id, fields)], {
      message,
      undo: [
        update(
          'reminders',
          id,
          fields.dueDate ? { state, dueDate } : { state },
        ),
      ],
    });

  return {
    finish: () => change({ state: 'done' }, 'Marked done'),
    reopen: () => change({ state: 'open' }, 'Reopened'),
    snooze() {
      const until = snoozedUntil(reminder, today);
      return change(
        { state: 'snoozed', dueDate: until },
        `Snoozed until ${formatDay(until, 'weekdayDate')}`,
      );
    },
  };
}
