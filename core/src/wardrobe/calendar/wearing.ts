import { atLocalTime, type Day, localDay } from '../../basics/dates';
import {
  create,
  forgetUse,
  recordUse,
  remove,
  type Undoable,
  update,
} from '../../records';
import type { CalendarEntry, Change } from '../../schemas';
import { lookKey } from '../pieces';

/** Pieces to wear together, and the saved outfit that they are, if any. */
export interface Wearable {
  itemIds: readonly string[];
  outfitId?: string | null;
}

/** What has been worn and planned so far. */
interface WearLog {
  entries: readonly CalendarEntry[];
  useDays: Readonly<Record<string, readonly Day[]>>;
}

/** Noon stays on its day in any time zone that the owner is likely to visit. */
const MIDDAY = 12;

export function recordUses(
  itemIds: readonly string[],
  day: Day,
  now: Date,
): Change[] {
  const at = localDay(now) === day ? now : atLocalTime(day, MIDDAY);
  return itemIds.map(itemId => recordUse(itemId, day, at.toISOString()));
}

function addEntry(
  { itemIds, outfitId = null }: Wearable,
  date: Day,
  state: CalendarEntry['state'],
): Undoable {
  const fields = { date, itemIds: [...itemIds], outfitId, state };
  const entry = create('calendarEntries', fields);
  return { changes: [entry], undo: [remove('calendarEntries', entry.id)] };
}

/** The first of these that has exactly the given pieces. */
export function findLook<Row extends Wearable>(
  rows: readonly Row[],
  itemIds: readonly string[],
): Row | undefined {
  const key = lookKey(itemIds);
  return rows.find(
    row =>
      row.itemIds.length === itemIds.length && lookKey(row.itemIds) === key,
  );
}

function entriesOn(day: Day, log: WearLog): CalendarEntry[] {
  return log.entries.filter(entry => entry.date === day);
}

function markWorn(look: Wearable, day: Day, log: WearLog): Undoable {
  const entry = findLook(entriesOn(day, log), look.itemIds);
  if (!entry) return addEntry(look, day, 'worn');
  if (entry.state === 'worn') return { changes: [], undo: [] };
  return {
    changes: [update('calendarEntries', entry.id, { state: 'worn' })],
    undo: [update('calendarEntries', entry.id, { state: 'planned' })],
  };
}

/** Logs a use of each item that has none that day, so Undo spares earlier ones. */
export function logUses(
  itemIds: readonly string[],
  day: Day,
  useDays: WearLog['useDays'],
  now: Date,
): Undoable {
  const unused = itemIds.filter(id => !useDays[id]?.includes(day));
  return {
    changes: recordUses(unused, day, now),
    undo: unused.map(itemId => forgetUse(itemId, day)),
  };
}

/** Logs a look and a use of each piece. */
export function wearLook(
  look: Wearable,
  day: Day,
  log: WearLog,
  now: Date,
): Undoable {
  const { changes, undo } = markWorn(look, day, log);
  const uses = logUses(look.itemIds, day, log.useDays, now);
  return {
    changes: [...changes, ...uses.changes],
    undo: [...undo, ...uses.undo],
  };
}

export function planLook(look: Wearable, day: Day, log: WearLog): Undoable {
  return findLook(entriesOn(day, log), look.itemIds)
    ? { changes: [], undo: [] }
    : addEntry(look, day, 'planned');
}

/** Removes an entry with its uses, but not those of that day's other looks. */
export function removeEntry(
  entry: CalendarEntry,
  log: WearLog,
  now: Date,
): Undoable {
  const { date, state } = entry;
  const stillWorn = entriesOn(date, log)
    .filter(other => other.id !== entry.id && other.state === 'worn')
    .flatMap(other => other.itemIds);
  const forgotten = (state === 'worn' ? entry.itemIds : []).filter(
    id => log.useDays[id]?.includes(date) && !stillWorn.includes(id),
  );
  return {
    changes: [
      remove('calendarEntries', entry.id),
      ...forgotten.map(itemId => forgetUse(itemId, date)),
    ],
    // A deleted id never comes back, so undo makes a new entry.
    undo: [
      ...addEntry(entry, date, state).changes,
      ...recordUses(forgotten, date, now),
    ],
  };
}
