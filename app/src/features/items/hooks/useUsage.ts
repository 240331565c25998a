import { atLocalTime } from '@almirah/core/dates';
import { forgetUse, recordUse } from '@almirah/core/records';
import type { Change, Day } from '@almirah/core/schemas';

import { useItemHistory, useSave, useToday } from '../../../hooks';

interface Usage {
  /** Oldest first. */
  days: readonly Day[];
  log(day: Day): void;
  forget(day: Day): void;
}

export function useUsage(itemId: string): Usage {
  const save = useSave();
  const today = useToday();
  const days = useItemHistory(itemId).useDays;

  function record(day: Day): Change {
    const at = day === today ? new Date() : atLocalTime(day, 12);
    return recordUse(itemId, day, at.toISOString());
  }

  return {
    days,
    log(day) {
      if (days.includes(day)) return;
      const undo = [forgetUse(itemId, day)];
      save([record(day)], { message: 'Use logged', undo });
    },
    forget(day) {
      const undo = [record(day)];
      save([forgetUse(itemId, day)], { message: 'Use removed', undo });
    },
  };
}
