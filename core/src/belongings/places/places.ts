import { compareText, fold } from '../../basics/text';
import { type Undoable, update } from '../../records';
import { isOwned, type Item } from '../../schemas';

export type Whereabouts = Partial<Pick<Item, 'roomId' | 'place'>>;

export interface Place {
  roomId: string | null;
  place: string;
  count: number;
}

/** The places where things are kept, the fullest first. */
export function placesInUse(items: readonly Item[]): Place[] {
  const places = new Map<string, Place>();
  for (const item of items) {
    const { roomId, place } = item;
    if (!place || !isOwned(item)) continue;
    const key = `${roomId} ${fold(place)}`;
    const known = places.get(key);
    if (known) known.count++;
    else places.set(key, { roomId, place, count: 1 });
  }
  return [...places.values()].sort(
    (a, b) => b.count - a.count || compareText(a.place, b.place),
  );
}

/** A thing that leaves its room leaves its place there too. */
export function moveItems(items: readonly Item[], to: Whereabouts): Undoable {
  return {
    changes: items.map(({ id, roomId }) => {
      const leavesRoom =
        roomId !== null && to.roomId !== undefined && to.roomId !== roomId;
      return update('items', id, leavesRoom ? { place: null, ...to } : to);
    }),
    undo: items.map(({ id, roomId, place }) =>
      update('items', id, { roomId, place }),
    ),
  };
}
