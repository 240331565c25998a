import { useMemo } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import {
  type BookWorking,
  bookWorking,
  type CurrentValue,
  currentValue,
  type OwnershipCost,
  ownershipCost,
} from '@almirah/core/belongings/value';
import type { Item, MaintenanceEntry, ValueMark } from '@almirah/core/schemas';

import { useItemHistory, useRows, useToday } from '../../../hooks';

export interface Worth {
  /** Today, or the day that the item was sold, donated or archived. */
  on: Day;
  marks: readonly ValueMark[];
  current: CurrentValue;
  book: BookWorking | null;
  cost: OwnershipCost | null;
}

/** Newest first. */
export function useMaintenance(itemId: string): MaintenanceEntry[] {
  const entries = useRows('maintenanceEntries');
  return useMemo(
    () =>
      entries
        .filter(entry => entry.itemId === itemId)
        .sort((a, b) => (a.date + a.createdAt < b.date + b.createdAt ? 1 : -1)),
    [entries, itemId],
  );
}

export function useWorth(item: Item): Worth {
  const today = useToday();
  const { marks } = useItemHistory(item.id);
  const entries = useMaintenance(item.id);
  const on = item.disposedOn ?? today;
  return {
    on,
    marks,
    current: currentValue(item, marks, on),
    book: bookWorking(item, on),
    cost: ownershipCost(item, entries),
  };
}
