import { useMemo } from 'react';

import type { Day } from '@almirah/core/basics/dates';
import type { Home } from '@almirah/core/belongings/browse';
import type { MarksOf } from '@almirah/core/belongings/value';
import {
  EMPTY_HISTORY,
  marksOf,
  type TableEntity,
} from '@almirah/core/records';
import type { Row, User, ValueMark } from '@almirah/core/schemas';

import {
  type ById,
  rowsOf,
  selectHome,
  selectMarksOf,
  selectRecords,
  selectUseDays,
} from '../store';

import { useAccountState } from './account';

export function useRowsById<E extends TableEntity>(entity: E): ById<Row<E>> {
  return useAccountState(state => selectRecords(state).tables[entity]);
}

/** In no particular order. */
export function useRows<E extends TableEntity>(entity: E): readonly Row<E>[] {
  return rowsOf(useRowsById(entity));
}

export function useRow<E extends TableEntity>(
  entity: E,
  id: string | null | undefined,
): Row<E> | undefined {
  return useAccountState(state =>
    id ? selectRecords(state).tables[entity][id] : undefined,
  );
}

export function useUser(): User {
  return useAccountState(state => selectRecords(state).user);
}

export function useToday(): Day {
  return useAccountState(state => state.status.today);
}

/** By item id, oldest first. An item that was never used has no entry. */
export function useUseDays(): ById<readonly Day[]> {
  return useAccountState(selectUseDays);
}

/** Gives an item's estimates, oldest first: all that the value rules read. */
export function useMarksOf(): MarksOf {
  return useAccountState(selectMarksOf);
}

/** One item's uses and value points, the monthly ones included. */
export function useItemHistory(itemId: string): {
  useDays: readonly Day[];
  marks: readonly ValueMark[];
} {
  const history = useAccountState(
    state => selectRecords(state).history[itemId] ?? EMPTY_HISTORY,
  );
  return useMemo(
    () => ({ useDays: history.uses, marks: marksOf(history) }),
    [history],
  );
}

/** Settings, categories, rooms and current values, computed once for all screens. */
export function useHome(): Home {
  return useAccountState(selectHome);
}
