import { namesRoom } from '../cells/rooms';

import type { Entry } from './entry';

/** What stands between a place and one inside it. */
export const WITHIN = ' / ';

/** "Home / Garage / Top shelf", in one cell or in folders, as a room and a place in it. */
export function splitPath(
  entry: Entry,
  ownRoom: (name: string) => unknown,
): void {
  const { cells } = entry;
  if (!cells.room || ownRoom(cells.room)) return;
  const path = [cells.room, cells.place ?? '']
    .join(WITHIN)
    .split(/ [/>›] /)
    .filter(Boolean);
  const at = Math.max(
    0,
    path.findIndex(step => ownRoom(step) || namesRoom(step)),
  );
  if (at > 0) entry.copyToNotes('room');
  cells.room = path[at];
  cells.place = path.slice(at + 1).join(WITHIN);
  if (!cells.place) delete cells.place;
}

/** A cell that is merged down a group of rows is saved in the first of them only. */
export function fillMergedRooms(entries: Entry[]): void {
  const rooms = entries.flatMap(({ cells }) => cells.room ?? []);
  const isMerged =
    entries[0]?.cells.room &&
    rooms.length > 1 &&
    rooms.length * 2 <= entries.length &&
    new Set(rooms).size === rooms.length;
  if (!isMerged) return;
  entries.forEach(({ cells }, at) => {
    cells.room ??= entries[at - 1]?.cells.room;
  });
}
