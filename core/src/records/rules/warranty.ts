import { addDays } from '../../basics/dates';
import type { Item } from '../../schemas';
import { warrantyReminderId } from '../ids';
import { addRow, dropRow, recordFields, type Step } from '../step';

const NOTICE_DAYS = 30;

export function replaceWarrantyReminder(step: Step, item: Item): void {
  const id = warrantyReminderId(item.id);
  const { warrantyEnd } = item;

  if (warrantyEnd === null || warrantyEnd < step.today) {
    const reminder = step.draft.get('reminders', id);
    if (reminder) dropRow(step, 'reminders', reminder);
    return;
  }
  const notice = addDays(warrantyEnd, -NOTICE_DAYS);
  addRow(step, 'reminders', {
    ...recordFields(step, id),
    itemId: item.id,
    kind: 'warranty',
    dueDate: notice > step.today ? notice : step.today,
    note: 'Warranty ends soon',
    state: 'open',
  });
}
