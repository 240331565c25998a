import { addDays, type Day } from '../../basics/dates';
import { type Item, type Reminder, warrantyEndOf } from '../../schemas';
import { warrantyReminderId } from '../ids';

import type { Rules } from './types';
import { claimWarrantyReminder } from './warranty';

export const SNOOZE_DAYS = 7;

/** A week on, but never past a warranty's end: null once it is due on that day. */
export function snoozedUntil(
  reminder: Reminder,
  today: Day,
  item?: Item,
): Day | null {
  const from = reminder.dueDate > today ? reminder.dueDate : today;
  const until = addDays(from, SNOOZE_DAYS);
  const end = warrantyEndOf(reminder, item);
  if (!end || end < from || end > until) return until;
  return end === from ? null : end;
}

export const reminderRules: Rules<'reminders'> = {
  prepare(step, change) {
    const { kind, itemId } = change.fields;
    if (change.op === 'create' && kind === 'warranty' && itemId)
      claimWarrantyReminder(step, itemId);
    return change;
  },

  settle(step, reminder, _before, { state, dueDate }) {
    const { id, kind, itemId } = reminder;
    if (kind === 'warranty' && itemId && id !== warrantyReminderId(itemId))
      claimWarrantyReminder(step, itemId);

    // A phone sends the new date itself, and the state alone only to undo Done.
    const snoozes = state === 'snoozed' && reminder.state === state;
    if (step.mode !== 'direct' || !snoozes || dueDate) return reminder;
    const item = itemId ? step.draft.get('items', itemId) : undefined;
    const until = snoozedUntil(reminder, step.today, item);
    return { ...reminder, dueDate: until ?? reminder.dueDate };
  },
};
