import { useMemo } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import {
  estimateItem,
  type Estimates,
  replacementCost,
  resaleValue,
} from '@almirah/core/belongings/estimate';
import {
  type BookWorking,
  bookWorking,
  type CurrentValue,
  currentValue,
  isEstimate,
  type OwnershipCost,
  ownershipCost,
} from '@almirah/core/belongings/value';
import {
  type Confidence,
  type Estimate,
  isOwned,
  type Item,
  type MaintenanceEntry,
  type ValueMark,
} from '@almirah/core/schemas';

import { useItemHistory, useRow, useRows, useToday } from '../../../hooks';

export interface Worth {
  /** Today, or the day that the item was sold, donated or archived. */
  on: Day;
  marks: readonly ValueMark[];
  current: CurrentValue;
  book: BookWorking | null;
  cost: OwnershipCost | null;
  resaleMinor: number | null;
  replacementMinor: number | null;
  /** For each figure that is an estimate, how sure it is and why. */
  estimates: Record<keyof Estimates, Estimate | null>;
  /** What it would be valued at today. */
  suggested: Estimate | undefined;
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

/** Today's range and reason hold for a stored estimate only if it is still the same. */
function explained(
  amountMinor: number | null,
  confidence: Confidence | null,
  todays: Estimate | undefined,
): Estimate | null {
  if (amountMinor === null || !confidence) return null;
  return amountMinor === todays?.amountMinor
    ? todays
    : { amountMinor, confidence, basis: '' };
}

export function useWorth(item: Item): Worth {
  const today = useToday();
  const { marks } = useItemHistory(item.id);
  const category = useRow('categories', item.categoryId);
  const entries = useMaintenance(item.id);
  const on = item.disposedOn ?? today;
  const current = currentValue(item, marks, on);
  const todays = estimateItem(item, category, today);
  const grounds = [item, category, current.amountMinor, today] as const;
  const [resaleMinor, replacementMinor] = isOwned(item)
    ? [resaleValue(...grounds), replacementCost(...grounds)]
    : [item.resaleValueMinor, item.replacementCostMinor];
  return {
    on,
    marks,
    current,
    book: bookWorking(item, on),
    cost: ownershipCost({ ...item, resaleValueMinor: resaleMinor }, entries),
    resaleMinor,
    replacementMinor,
    estimates: {
      value: explained(
        current.amountMinor,
        isEstimate(current.source) ? item.estConfidence : null,
        todays?.value,
      ),
      resale: explained(
        resaleMinor,
        item.resaleValueMinor === null ? 'low' : item.resaleConfidence,
        todays?.resale,
      ),
      replacement: explained(
        replacementMinor,
        item.replacementCostMinor === null ? 'low' : item.replacementConfidence,
        todays?.replacement,
      ),
    },
    suggested: todays?.value,
  };
}
