import { formatDay } from '@almirah/core/basics/dates';
import { SNOOZE_DAYS, snoozedUntil, update } from '@almirah/core/records';
import {
  type Fields,
  type Reminder,
  warrantyEndOf,
} from '@almirah/core/schemas';

import type { Action } from '../../../components';
import { useRow, useSave, useToday } from '../../../hooks';

interface ReminderActions {
  finish(): Promise<boolean>;
  reopen(): Promise<boolean>;
  snooze: Action;
}

export function useReminderActions(reminder: Reminder): ReminderActions {
  const save = useSave();
  const today = useToday();
  const { id, state, dueDate } = reminder;
  const item = useRow('items', reminder.itemId);
  const until = snoozedUntil(reminder, today, item);
  const cutShort = !until || until === warrantyEndOf(reminder, item);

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
    snooze: {
      label: cutShort ? 'Snooze to the last day' : `Snooze ${SNOOZE_DAYS} days`,
      disabled: !until,
      onPress: () =>
        until &&
        change(
          { state: 'snoozed', dueDate: until },
          `Snoozed until ${formatDay(until, 'weekdayDate')}`,
        ),
    },
  };
}
