import { z } from 'zod';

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
  kind: z.enum(REMINDER_KINDS),
  dueDate: day,
  note: text(1000),
  state: z.enum(['open', 'done', 'snoozed']),
});
export type Reminder = z.infer<typeof reminderSchema>;
