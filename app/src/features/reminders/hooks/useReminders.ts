import { useMemo } from 'react';

import { remindersThatAre } from '@almirah/core/belongings/reminders';
import type { Reminder } from '@almirah/core/schemas';

import { useRows, useRowsById, useToday } from '../../../hooks';

/** Due today or overdue, soonest first. */
export function useDueReminders(): Reminder[] {
  const reminders = useRows('reminders');
  const items = useRowsById('items');
  const today = useToday();
  return useMemo(
    () => remindersThatAre(['due'], reminders, items, today),
    [reminders, items, today],
  );
}

/** An item's reminders that are still to be done, soonest first. */
export function useItemReminders(itemId: string): Reminder[] {
  const reminders = useRows('reminders');
  const items = useRowsById('items');
  const today = useToday();
  return useMemo(() => {
    const own = reminders.filter(reminder => reminder.itemId === itemId);
    return remindersThatAre(['due', 'upcoming'], own, items, today);
  }, [reminders, items, itemId, today]);
}
