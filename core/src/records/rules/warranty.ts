import { v5 } from 'uuid';

import { addDays } from '../../basics/dates';
import {
  type Item,
  ownNote,
  type Reminder,
  WARRANTY_NOTE,
} from '../../schemas';
import { warrantyReminderId } from '../ids';
import {
  addRow,
  clocksOf,
  dropRow,
  recordFields,
  saveRow,
  type Step,
} from '../step';

const NOTICE_DAYS = 30;

/**
 * An item's warranty reminder, about to be written. One that the owner has made
 * into another reminder still has that id, and is first moved out of the way.
 */
export function claimWarrantyReminder(
  step: Step,
  itemId: string,
): Reminder | undefined {
  const held = step.draft.get('reminders', warrantyReminderId(itemId));
  if (!held || (held.kind === 'warranty' && held.itemId === itemId))
    return held;
  dropRow(step, 'reminders', held);
  addRow(step, 'reminders', { ...held, id: v5(step.editId, held.id) });
  return undefined;
}

/** The reminder follows the warranty's end. What the owner wrote in it stays. */
export function replaceWarrantyReminder(step: Step, item: Item): void {
  const held = claimWarrantyReminder(step, item.id);
  const { warrantyEnd } = item;

  if (warrantyEnd === null || warrantyEnd < step.today) {
    if (held && !ownNote(held)) dropRow(step, 'reminders', held);
    return;
  }
  const notice = addDays(warrantyEnd, -NOTICE_DAYS);
  const reminder: Reminder = {
    ...recordFields(step, warrantyReminderId(item.id)),
    itemId: item.id,
    kind: 'warranty',
    dueDate: notice > step.today ? notice : step.today,
    note: held?.note ?? WARRANTY_NOTE,
    state: 'open',
  };
  if (!held) return addRow(step, 'reminders', reminder);
  // The note keeps its clock, for one still on its way from another phone.
  const { created, note = created } = clocksOf(step, 'reminders', held);
  saveRow(step, 'reminders', reminder, { created: step.at, note });
}
