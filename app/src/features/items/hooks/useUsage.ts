import type { Day } from '@almirah/core/basics/dates';
import { type Undoable, whyNotOn } from '@almirah/core/records';
import { logUses, removeUse } from '@almirah/core/wardrobe/calendar';

import { useToast } from '../../../components';
import { useAccount, useItemHistory, useSave, useToday } from '../../../hooks';

interface Usage {
  /** Oldest first. */
  days: readonly Day[];
  log(day: Day): void;
  forget(day: Day): void;
}

export function useUsage(itemId: string): Usage {
  const account = useAccount();
  const save = useSave();
  const toast = useToast();
  const today = useToday();

  function commit({ changes, undo }: Undoable, message: string): void {
    if (changes.length > 0) save(changes, { message, undo });
  }

  return {
    days: useItemHistory(itemId).useDays,
    log(day) {
      const records = account.records();
      const obstacle = whyNotOn(day, records.tables.items[itemId], today);
      if (obstacle) toast(obstacle);
      else commit(logUses([itemId], day, records), 'Use logged');
    },
    forget: day =>
      commit(removeUse(itemId, day, account.records()), 'Use removed'),
  };
}
