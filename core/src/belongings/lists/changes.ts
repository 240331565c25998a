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

function placesOf(lines: Line[]): EntryFields[] {
  return lines.map(({ itemId, boxLabel, packed }) => ({
    itemId,
    boxLabel,
    packed,
  }));
}

export function removeLines(list: ItemList, lines: Line[]): Undoable {
  const itemIds = lines.map(line => line.itemId);
  return {
    changes: [dropEntries(list, itemIds)],
    undo: [putEntries(list, placesOf(lines))],
  };
}

export function changeLines(
  list: ItemList,
  lines: Line[],
  fields: Omit<EntryFields, 'itemId'>,
): Undoable {
  const put = lines.map(({ itemId }) => ({ itemId, ...fields }));
  const seen = placesOf(lines);
  return {
    changes: [update('lists', list.id, {}, { entries: { put, seen } })],
    undo: [putEntries(list, seen)],
  };
}

function giveBack({ itemId, status, lentTo, lentUntil }: Line): Change {
  const loan = status === 'lent' && { lentTo, lentUntil };
  return update('items', itemId, { status, ...loan });
}

/**
 * Sends the lines as the owner sees them, so that the server keeps the same.
 * What was sold meanwhile is dropped first, so that it is not donated too.
 */
export function complete(
  { list, lines, gone }: Contents,
  now: string,
  today: Day,
): Undoable {
  // Completing it says that it has happened, so it cannot lie in the future.
  const happened = list.date && list.date <= today ? list.date : today;
  const date = list.type === 'report' ? list.date : happened;
  const entries = {
    put: lines.map(({ itemId, facts }) => ({ itemId, frozen: facts })),
    seen: placesOf(lines.filter(line => line.boxLabel || line.packed)),
  };
  const dropped = removeLines(list, gone);
  return {
    changes: [
      ...dropped.changes,
      update('lists', list.id, { completedAt: now, date }, { entries }),
    ],
    undo: [
      update('lists', list.id, { completedAt: null, date: list.date }),
      ...dropped.undo,
      ...(list.type === 'donation' ? lines.map(giveBack) : []),
    ],
  };
}

/** A donation that did not happen gives its items back, as they were. */
export function reopen({ list, lines }: Contents): Change[] {
  const givenAway = lines.filter(
    ({ item }) => list.type === 'donation' && item?.status === 'donated',
  );
  return [
    update('lists', list.id, { completedAt: null }),
    ...givenAway.map(giveBack),
  ];
}
