import { type Fields, type Item, keepsLoan } from '../../schemas';
import { loanReminderId } from '../ids';
import { addRow, dropRow, recordFields, saveRow, type Step } from '../step';

/** Naming a borrower or a day of return lends the item, unless a status is given. */
export function withLentStatus(fields: Fields<'items'>): Fields<'items'> {
  const lends = fields.lentTo || fields.lentUntil;
  return lends ? { status: 'lent', ...fields } : fields;
}

export function loanFields(item: Pick<Item, 'status'>): Partial<Item> {
  return keepsLoan(item) ? {} : { lentTo: null, lentUntil: null };
}

function noteFor(item: Item | undefined): string {
  return item?.lentTo ? `Due back from ${item.lentTo}` : 'Due back';
}

/** The reminder follows the loan. What the owner wrote in it stays. */
export function followLoan(step: Step, item: Item, before?: Item): void {
  const dueDate = item.lentUntil;
  const isSameDay = dueDate === (before?.lentUntil ?? null);
  if (isSameDay && item.lentTo === (before?.lentTo ?? null)) return;

  const id = loanReminderId(item.id);
  const held = step.draft.get('reminders', id);
  const ownNote = held && held.note !== noteFor(before) && held.note;
  const note = ownNote || noteFor(item);

  if (dueDate === null) {
    if (held && !ownNote) dropRow(step, 'reminders', held);
  } else if (isSameDay) {
    if (held) saveRow(step, 'reminders', { ...held, note });
  } else {
    addRow(step, 'reminders', {
      ...recordFields(step, id),
      itemId: item.id,
      kind: held?.kind ?? 'custom',
      dueDate,
      note,
      state: 'open',
    });
  }
}
