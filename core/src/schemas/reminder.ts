import { z } from 'zod';

import type { Day } from '../basics/dates';

import { startingAs } from './defaults';
import { day, id, recordFields, text } from './fields';
import type { Item } from './item';

export const REMINDER_KINDS = [
  'warranty',
  'maintenance',
  'insurance',
  'custom',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const reminderSchema = z.object({
  ...recordFields,
  itemId: id.nullable(),
  kind: startingAs('custom', z.enum(REMINDER_KINDS)),
  dueDate: day,
  note: startingAs('', text(1000)),
  state: startingAs('open', z.enum(['open', 'done', 'snoozed'])),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const WARRANTY_NOTE = 'Warranty ends soon';

/** Empty while a warranty's reminder has only the note that it was made with. */
export function ownNote({ note }: Reminder): string {
  return note === WARRANTY_NOTE ? '' : note;
}

/** The last day of the warranty that a reminder is about, if it is about one. */
export function warrantyEndOf(
  { kind }: Reminder,
  item: Pick<Item, 'warrantyEnd'> | undefined,
): Day | null {
  return kind === 'warranty' && item ? item.warrantyEnd : null;
}
