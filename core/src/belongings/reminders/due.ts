import { sortBy } from 'es-toolkit/array';

import { type Day, formatDay } from '../../basics/dates';
import {
  isOwned,
  type Item,
  ownNote,
  type Reminder,
  type ReminderKind,
  warrantyEndOf,
} from '../../schemas';

export const REMINDER_LABELS: Record<ReminderKind, string> = {
  warranty: 'Warranty',
  maintenance: 'Maintenance',
  insurance: 'Insurance',
  custom: 'Other',
};

export type ItemsById = Readonly<
  Record<string, Pick<Item, 'name' | 'status' | 'warrantyEnd'>>
>;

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

/** A warranty's reminder gives its end, as it reads on the day `on`. */
export function reminderTitle(
  reminder: Reminder,
  items: ItemsById,
  on: Day,
): string {
  const { note, kind, itemId } = reminder;
  const end = warrantyEndOf(reminder, items[itemId ?? '']);
  if (!end)
    return note || (kind === 'custom' ? 'Reminder' : REMINDER_LABELS[kind]);

  const ends = `${end < on ? 'ended' : 'ends'} ${formatDay(end)}`;
  return ownNote(reminder) ? `${note} (warranty ${ends})` : `Warranty ${ends}`;
}
