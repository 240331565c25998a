import { z } from 'zod';

import { startingAs } from './defaults';
import { day, id, recordFields, text } from './fields';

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
