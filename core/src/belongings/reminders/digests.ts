import { atLocalTime, type Day, localDay } from '../../basics/dates';
import { plural } from '../../basics/text';
import type { Reminder } from '../../schemas';

import { type ItemsById, remindersThatAre, reminderTitle } from './due';

const DIGEST_HOUR = 9;
/** Android holds at most 50 pending notifications for an app. */
const MAX_DIGESTS = 48;
/** A notification shows about this many lines before it is cut off. */
const LINES_SHOWN = 3;

interface Digest {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** Set when everything due that day is about one item. */
  itemId?: string;
}

function digestOf(day: Day, due: Reminder[], items: ItemsById): Digest {
  const lines = due.slice(0, LINES_SHOWN).map(reminder => {
    const item = reminder.itemId ? items[reminder.itemId] : undefined;
    return (item ? `${item.name}: ` : '') + reminderTitle(reminder, items, day);
  });
  if (due.length > LINES_SHOWN)
    lines.push(`and ${due.length - LINES_SHOWN} more`);

  const [itemId, ...others] = new Set(due.map(reminder => reminder.itemId));
  return {
    id: `reminders-${day}`,
    at: atLocalTime(day, DIGEST_HOUR).getTime(),
    title: `${plural(due.length, 'reminder')} due today`,
    body: lines.join('\n'),
    ...(itemId && !others.length && { itemId }),
  };
}

/** One morning notification for each of the next days with something due. */
export function planDigests(
  reminders: readonly Reminder[],
  items: ItemsById,
  now: Date,
): Digest[] {
  const today = localDay(now);
  const open = remindersThatAre(['due', 'upcoming'], reminders, items, today);
  const stillToday = now < atLocalTime(today, DIGEST_HOUR);

  const days = new Map<Day, Reminder[]>();
  for (const reminder of open) {
    const day = reminder.dueDate;
    if (day < today || (day === today && !stillToday)) continue;
    if (!days.has(day) && days.size < MAX_DIGESTS) days.set(day, []);
    days.get(day)?.push(reminder);
  }
  return [...days].map(([day, due]) => digestOf(day, due, items));
}
