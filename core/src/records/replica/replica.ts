import { type Day, monthOf } from '../../basics/dates';
import {
  type ItemHistory,
  type PullResponse,
  type Row,
  TABLE_ENTITIES,
  type TableEntity,
  type User,
} from '../../schemas';
import { EMPTY_HISTORY } from '../history';
import { monthlyValue } from '../rules/valuePoints';

export type Tables = { [E in TableEntity]: Record<string, Row<E>> };

/** A phone's copy of its owner's records. It is plain JSON, never mutated. */
export interface Replica {
  user: User;
  tables: Tables;
  /** By item id. An item without history has no entry. */
  history: Record<string, ItemHistory>;
}

export function emptyReplica(user: User): Replica {
  const tables = Object.fromEntries(TABLE_ENTITIES.map(entity => [entity, {}]));
  return { user, tables: tables as Tables, history: {} };
}

/** A row by its id, or null for one that goes. */
type Patch<T> = readonly [id: string, value: T | null];

/** A copy with the patches applied, or the same object when there are none. */
export function patched<T>(
  table: Record<string, T>,
  patches: Patch<T>[],
): Record<string, T> {
  if (patches.length === 0) return table;
  // With thousands of keys, this takes half as long as spreading.
  const copy: Record<string, T> = {};
  for (const id of Object.keys(table)) copy[id] = table[id]!;
  for (const [id, value] of patches) {
    if (value === null) delete copy[id];
    else copy[id] = value;
  }
  return copy;
}

export function patchTables(
  tables: Tables,
  patchesOf: (entity: TableEntity) => Patch<Row>[],
): Tables {
  const entries = TABLE_ENTITIES.map(entity => [
    entity,
    patched<Row>(tables[entity], patchesOf(entity)),
  ]);
  return Object.fromEntries(entries) as Tables;
}

export function historyPatch(
  itemId: string,
  history: ItemHistory,
): Patch<ItemHistory> {
  const { uses, estimates, monthly } = history;
  const isEmpty = uses.length + estimates.length + monthly.length === 0;
  return [itemId, isEmpty ? null : history];
}

function removals(ids: string[] = []): Patch<never>[] {
  return ids.map(id => [id, null]);
}

/** Applies a whole pull. One page alone may refer to rows of a later one. */
export function applyPages(
  replica: Replica,
  pages: readonly PullResponse[],
): Replica {
  const user = pages[pages.length - 1]?.user ?? replica.user;
  const sameUser = JSON.stringify(user) === JSON.stringify(replica.user);

  const tables = patchTables(replica.tables, entity =>
    pages.flatMap(page => [
      ...(page.rows[entity] ?? []).map((row): Patch<Row> => [row.id, row]),
      ...removals(page.removed[entity]),
    ]),
  );
  const history = patched(
    replica.history,
    pages.flatMap(page => [
      ...Object.entries(page.history).map(entry => historyPatch(...entry)),
      ...removals(page.removed.items),
    ]),
  );
  return { user: sameUser ? replica.user : user, tables, history };
}

/** Whether `recordMonth` has yet to run this month, and would write a point. */
export function needsMonthlyPoints(replica: Replica, today: Day): boolean {
  const month = monthOf(today);
  const { history, tables } = replica;
  const begun = Object.values(history).some(one => one.monthly.includes(month));
  // A price edited through the API can write the month's first point. An item
  // that is unchanged since last month shows that the rest are still to come.
  return Object.values(tables.items).some(item => {
    const { estimates, monthly } = history[item.id] ?? EMPTY_HISTORY;
    if (begun && (item.updatedAt > month || monthly.includes(month)))
      return false;
    return monthlyValue(item, () => estimates, today) !== null;
  });
}
