import type { Day } from '@almirah/core/basics/dates';
import { forgetUse } from '@almirah/core/records';
import type { Change } from '@almirah/core/schemas';
import { recordUses } from '@almirah/core/wardrobe/calendar';

import { useItemHistory, useSave } from '../../../hooks';

interface Usage {
  /** Oldest first. */
  days: readonly Day[];
  log(day: Day): void;
  forget(day: Day): void;
}

export function useUsage(itemId: string): Usage {
  const save = useSave();
  const days = useItemHistory(itemId).useDays;

  const record = (day: Day): Change[] => recordUses([itemId], day, new Date());

  return {
    days,
    log(day) {
      if (days.includes(day)) return;
      const undo = [forgetUse(itemId, day)];
      save(record(day), { message: 'Use logged', undo });
    },
    forget(day) {
      const undo = record(day);
      save([forgetUse(itemId, day)], { message: 'Use removed', undo });
    },
  };
}
