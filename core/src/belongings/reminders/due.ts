import { sortBy } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  isOwned,
  type Item,
  type Reminder,
  type ReminderKind,
} from '../../schemas';

export const REMINDER_LABELS: Record<ReminderKind, string> = {
  warranty: 'Warranty',
  maintenance: 'Maintenance',
  insurance: 'Insurance',
  custom: 'Other',
};

export type ItemsById = Readonly<Record<string, Pick<Item, 'name' | 'status'>>>;

/** A reminder is `silent` while its item is sold, donated or archived. */
export type ReminderStanding = 'due' | 'upcoming' | 'silent' | 'done';

export function standingOf(
  { state, itemId, dueDate }: Reminder,
  items: ItemsById,
  today: Day,
): ReminderStanding {
  if (state === 'done') return 'done';
  const item = itemId ? items[itemId] : undefined;
  if (item && !isOwned(item)) return 'silent';
  return dueDate <= today ? 'due' : 'upcoming';
}

/** The reminders that stand in one of the given ways, soonest first. */
export function remindersThatAre(
  standings: readonly ReminderStanding[],
  reminders: readonly Reminder[],
  items: ItemsById,
  today: Day,
): Reminder[] {
  return sortBy(
    reminders.filter(one => standings.includes(standingOf(one, items, today))),
    ['dueDate', 'createdAt', 'id'],
  );
}

export function reminderTitle({ note, kind }: Reminder): string {
  return note || (kind === 'custom' ? 'Reminder' : REMINDER_LABELS[kind]);
}
