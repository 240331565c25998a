import { compact, isSubset, partition, uniq, without } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  create,
  forgetUse,
  isGoneBy,
  remove,
  type Replica,
  samePieces,
  type Undoable,
  update,
} from '../../records';
import type { CalendarEntry, Change } from '../../schemas';

import { looksOn } from './month';

/** Pieces to wear together, and the saved outfit that they are, if any. */
export interface Wearable {
  itemIds: readonly string[];
  outfitId?: string | null;
}

const NOTHING_TO_DO: Undoable = { changes: [], undo: [] };

/** The first of these that has exactly the given pieces. */
export function findLook<Row extends Wearable>(
  rows: readonly Row[],
  itemIds: readonly string[],
): Row | undefined {
  return rows.find(row => samePieces(row.itemIds, itemIds));
}

function entriesOn(day: Day, { tables }: Replica): CalendarEntry[] {
  return looksOn(day, Object.values(tables.calendarEntries));
}

function isUsed(itemId: string, day: Day, { history }: Replica): boolean {
  return history[itemId]?.uses.includes(day) ?? false;
}

/** The saved outfit with just these pieces, the look's own for choice. */
function outfitLike(look: Wearable, { tables }: Replica): string | null {
  const own = tables.outfits[look.outfitId ?? ''];
  const outfits = compact([own, ...Object.values(tables.outfits)]);
  return findLook(outfits, look.itemIds)?.id ?? null;
}

/** Puts an entry back as it was, whether it has since changed or gone. */
function restore(entry: CalendarEntry): Change {
  const { id, date, itemIds, outfitId, state } = entry;
  return create('calendarEntries', { date, itemIds, outfitId, state }, id);
}

/** The pieces that wearing a look logs: not those that had gone by that day. */
export function wearablePieces(
  look: Wearable,
  day: Day,
  records: Replica,
): string[] {
  return look.itemIds.filter(
    id => !isGoneBy(records.tables.items[id], day) || isUsed(id, day, records),
  );
}

/** The entry that says that a look was worn on a day. */
export function wornEntry(
  look: Wearable,
  day: Day,
  records: Replica,
): CalendarEntry | undefined {
  const worn = entriesOn(day, records).filter(({ state }) => state === 'worn');
  return findLook(worn, wearablePieces(look, day, records));
}

export function wearLook(look: Wearable, day: Day, records: Replica): Undoable {
  const itemIds = wearablePieces(look, day, records);
  if (itemIds.length === 0 || wornEntry(look, day, records))
    return NOTHING_TO_DO;

  const outfitId = look.outfitId ?? outfitLike(look, records);
  const entries = entriesOn(day, records);
  // Its plan, or what is left of its outfit after a piece was unticked.
  const held =
    findLook(entries, look.itemIds) ??
    entries.find(
      it =>
        outfitId && it.outfitId === outfitId && isSubset(itemIds, it.itemIds),
    );
  const fields = { date: day, itemIds, outfitId, state: 'worn' } as const;
  const entry = create('calendarEntries', fields, held?.id);
  const replaced = uniq(compact([held, findLook(entries, itemIds)]));
  return {
    changes: [entry],
    undo: [
      ...(held ? [] : [remove('calendarEntries', entry.id)]),
      ...replaced.map(restore),
    ],
  };
}

export function planLook(look: Wearable, day: Day, records: Replica): Undoable {
  if (findLook(entriesOn(day, records), look.itemIds)) return NOTHING_TO_DO;
  const entry = create('calendarEntries', {
    date: day,
    itemIds: [...look.itemIds],
    outfitId: outfitLike(look, records),
    state: 'planned',
  });
  return { changes: [entry], undo: [remove('calendarEntries', entry.id)] };
}

/** Gives one day's plan other pieces. The outfit that it was stays as it is. */
export function changePlan(
  plan: CalendarEntry,
  itemIds: string[],
  records: Replica,
): Change {
  const outfitId = outfitLike({ itemIds }, records);
  return update('calendarEntries', plan.id, { itemIds, outfitId });
}

export function removeEntry(entry: CalendarEntry): Undoable {
  return {
    changes: [remove('calendarEntries', entry.id)],
    undo: [restore(entry)],
  };
}

/** Logs a use of each item that has none that day, so Undo spares earlier ones. */
export function logUses(
  itemIds: readonly string[],
  day: Day,
  records: Replica,
): Undoable {
  const unused = itemIds.filter(id => !isUsed(id, day, records));
  return {
    changes: unused.map(itemId => create('usageEvents', { itemId, day })),
    undo: unused.map(itemId => forgetUse(itemId, day)),
  };
}

/** The piece leaves that day's looks, and Undo puts it back in them. */
export function removeUse(
  itemId: string,
  day: Day,
  records: Replica,
): Undoable {
  if (!isUsed(itemId, day, records)) return NOTHING_TO_DO;
  const [looks, others] = partition(
    entriesOn(day, records),
    ({ state, itemIds }) => state === 'worn' && itemIds.includes(itemId),
  );
  const isOwn = looks.every(({ usedAlone }) => usedAlone.includes(itemId));
  // Without the piece, a look may be the same as another and take its place.
  const merged = looks.map(look =>
    findLook(others, without(look.itemIds, itemId)),
  );
  return {
    changes: [forgetUse(itemId, day)],
    undo: [
      ...(isOwn ? [create('usageEvents', { itemId, day })] : []),
      ...[...looks, ...compact(merged)].map(restore),
    ],
  };
}
