import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listWords, plural } from '@almirah/core/basics/text';
import type { Home } from '@almirah/core/belongings/browse';
import { valueHome } from '@almirah/core/belongings/value';
import type { ItemHistory, Replica } from '@almirah/core/records';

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

function byItem<T>(
  histories: ById<ItemHistory>,
  pick: (history: ItemHistory) => readonly T[],
): ById<readonly T[]> {
  const picked: Record<string, readonly T[]> = {};
  for (const [itemId, history] of Object.entries(histories)) {
    const list = pick(history);
    if (list.length) picked[itemId] = list;
  }
  return picked;
}

function selectHistories(state: State): ById<ItemHistory> {
  return selectRecords(state).history;
}

export const selectUseDays = createSelector([selectHistories], histories =>
  byItem(histories, history => history.uses),
);

export const selectValueMarks = createSelector([selectHistories], histories =>
  byItem(histories, history => history.estimates),
);

const selectHomeValue = createSelector(
  [
    (state: State) => selectRecords(state).tables.items,
    selectHistories,
    (state: State) => selectRecords(state).user.currency,
    (state: State) => state.status.today,
  ],
  (items, histories, currency, today) =>
    valueHome(
      rowsOf(items),
      itemId => histories[itemId]?.estimates ?? [],
      currency,
      today,
    ),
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
