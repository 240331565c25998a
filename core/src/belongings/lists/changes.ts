import type { Day } from '../../basics/dates';
import { type Undoable, update } from '../../records';
import type { Change, EntryFields, ItemList } from '../../schemas';

import type { Contents } from './contents';
import type { Line } from './lines';

function putEntries(list: ItemList, put: EntryFields[]): Change {
  return update('lists', list.id, {}, { entries: { put } });
}

function dropEntries(list: ItemList, remove: string[]): Change {
  return update('lists', list.id, {}, { entries: { remove } });
}

export function notYetOn(list: ItemList, itemIds: readonly string[]): string[] {
  const listed = new Set(list.entries.map(entry => entry.itemId));
  return itemIds.filter(id => !listed.has(id));
}

/** What is on the list already keeps its box and its tick. */
export function addItems(
  list: ItemList,
  itemIds: readonly string[],
  boxLabel: string | null,
): Undoable {
  const added = notYetOn(list, itemIds);
  const entries = added.map(itemId => ({ itemId, boxLabel }));
  return {
    changes: [putEntries(list, entries)],
    undo: [dropEntries(list, added)],
  };
}

function restore(list: ItemList, lines: Line[]): Change {
  return putEntries(
    list,
    lines.map(({ itemId, boxLabel, packed }) => ({ itemId, boxLabel, packed })),
  );
}

export function removeLines(list: ItemList, lines: Line[]): Undoable {
  const itemIds = lines.map(line => line.itemId);
  return {
    changes: [dropEntries(list, itemIds)],
    undo: [restore(list, lines)],
  };
}

export function changeLines(
  list: ItemList,
  lines: Line[],
  fields: Omit<EntryFields, 'itemId'>,
): Undoable {
  const entries = lines.map(({ itemId }) => ({ itemId, ...fields }));
  return { changes: [putEntries(list, entries)], undo: [restore(list, lines)] };
}

/** What was sold meanwhile is dropped first, so that it is not donated too. */
export function complete(
  { list, lines, gone }: Contents,
  now: string,
  today: Day,
): Undoable {
  const donation = list.type === 'donation';
  // Completing it says that it has happened, so it cannot lie in the future.
  const happened = list.date && list.date <= today ? list.date : today;
  const date = list.type === 'report' ? list.date : happened;
  const dropped = removeLines(list, gone);
  return {
    changes: [
      ...dropped.changes,
      update('lists', list.id, { completedAt: now, date }),
    ],
    undo: [
      update('lists', list.id, { completedAt: null, date: list.date }),
      ...dropped.undo,
      ...lines.flatMap(({ item }) =>
        donation && item
          ? update('items', item.id, { status: item.status })
          : [],
      ),
    ],
  };
}

/** A donation that did not happen gives its items back. */
export function reopen({ list, lines }: Contents): Change[] {
  const givenAway = lines.filter(
    ({ item }) => list.type === 'donation' && item?.status === 'donated',
  );
  const deleted = lines.filter(line => !line.item);
  return [
    ...removeLines(list, deleted).changes,
    update('lists', list.id, { completedAt: null }),
    ...givenAway.map(line =>
      update('items', line.itemId, { status: 'active' }),
    ),
  ];
}
