import type { Day } from '@almirah/core/basics/dates';
import type { Undoable } from '@almirah/core/records';
import { logUses, removeUse } from '@almirah/core/wardrobe/calendar';

import { useAccount, useItemHistory, useSave } from '../../../hooks';

interface Usage {
  /** Oldest first. */
  days: readonly Day[];
  log(day: Day): void;
  forget(day: Day): void;
}

export function useUsage(itemId: string): Usage {
  const account = useAccount();
  const save = useSave();

  function commit({ changes, undo }: Undoable, message: string): void {
    if (changes.length > 0) save(changes, { message, undo });
  }

  return {
    days: useItemHistory(itemId).useDays,
    log: day => commit(logUses([itemId], day, account.records()), 'Use logged'),
    forget: day =>
      commit(removeUse(itemId, day, account.records()), 'Use removed'),
  };
}
