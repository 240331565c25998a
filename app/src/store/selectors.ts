import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Day } from '@almirah/core/basics/dates';
import { listWords, plural } from '@almirah/core/basics/text';
import type { Home } from '@almirah/core/belongings/browse';
import { type MarksOf, valueHome } from '@almirah/core/belongings/value';
import {
  EMPTY_HISTORY,
  type ItemHistory,
  type Replica,
} from '@almirah/core/records';

import type { State } from './openStore';

export type ById<T> = Readonly<Record<string, T>>;

export function selectRecords(state: State): Replica {
  return state.records.current;
}

export function selectOnline({ status }: State): boolean {
  return (
    status.reachable &&
    !status.sessionExpired &&
    status.recordsProblem?.kind !== 'offline'
  );
}

/** Such as "3 changes and 1 photo". Empty when the server has everything. */
export function selectUnsentWork({ records, photos }: State): string {
  const counts = [
    [records.queue.length, 'change'],
    [Object.keys(photos).length, 'photo'],
  ] as const;
  return listWords(
    counts
      .filter(([count]) => count)
      .map(([count, noun]) => plural(count, noun)),
    'and',
  );
}

/** A table's rows: the same array for as long as the table is unchanged. */
export const rowsOf: <T>(table: ById<T>) => readonly T[] = weakMapMemoize(
  Object.values,
);

function selectHistories(state: State): ById<ItemHistory> {
  return selectRecords(state).history;
}

export const selectUseDays = createSelector([selectHistories], histories => {
  const days: Record<string, readonly Day[]> = {};
  for (const itemId in histories) {
    const { uses } = histories[itemId]!;
    if (uses.length) days[itemId] = uses;
  }
  return days;
});

export const selectMarksOf = createSelector(
  [selectHistories],
  (histories): MarksOf =>
    itemId =>
      (histories[itemId] ?? EMPTY_HISTORY).estimates,
);

const selectHomeValue = createSelector(
  [
    (state: State) => rowsOf(selectRecords(state).tables.items),
    selectMarksOf,
    (state: State) => selectRecords(state).user.currency,
    (state: State) => state.status.today,
  ],
  valueHome,
);

export const selectHome = createSelector(
  [
    (state: State) => selectRecords(state).user,
    (state: State) => selectRecords(state).tables.categories,
    (state: State) => selectRecords(state).tables.rooms,
    (state: State) => state.status.today,
    selectHomeValue,
  ],
  ({ currency, idleDays }, categories, rooms, today, value): Home => ({
    currency,
    idleDays,
    categories,
    rooms,
    today,
    value,
  }),
);
