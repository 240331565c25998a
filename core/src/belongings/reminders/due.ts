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

function byDueDate(a: Reminder, b: Reminder): number {
  const order = ({ dueDate, createdAt, id }: Reminder): string =>
    dueDate + createdAt + id;
  return order(a) < order(b) ? -1 : 1;
}

/** The reminders that stand in one of the given ways, soonest first. */
export function remindersThatAre(
  standings: readonly ReminderStanding[],
  reminders: readonly Reminder[],
  items: ItemsById,
  today: Day,
): Reminder[] {
  return reminders
    .filter(reminder => standings.includes(standingOf(reminder, items, today)))
    .sort(byDueDate);
}

export function reminderTitle({ note, kind }: Reminder): string {
  return note || (kind === 'custom' ? 'Reminder' : REMINDER_LABELS[kind]);
}
