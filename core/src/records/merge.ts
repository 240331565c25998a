import {
  BLANK_CLOTHING,
  type Entity,
  type Item,
  type ItemList,
  type ListEntry,
  type Row,
  type Update,
} from '../schemas';

import type { Contest } from './clocks';

export const BLANK_ENTRY = { boxLabel: null, packed: false, frozen: null };

/**
 * Merges a part of a row that can be absent. Taking it away also blanks its
 * keys, so that the outcome is the same in whichever order changes arrive.
 */
function mergePart<T extends object>(
  contest: Contest,
  path: string,
  blank: T,
  current: T | null,
  incoming: Partial<T> | null,
): T | null {
  const present = (contest.wins(path) ? incoming : current) !== null;
  const winners = contest.winners(incoming ?? blank, `${path}.`);
  return present ? { ...(current ?? blank), ...winners } : null;
}

function mergePhotos(
  contest: Contest,
  current: string[],
  { add = [], remove = [], order }: NonNullable<Update<'items'>['photos']>,
): string[] {
  const keys = new Set(current);
  for (const key of remove) if (contest.wins(`photo.${key}`)) keys.delete(key);
  for (const key of add) if (contest.wins(`photo.${key}`)) keys.add(key);

  // Photos that the order does not know, added on another phone, come last.
  const first = order && contest.wins('photoOrder') ? order : [];
  return [...new Set([...first.filter(key => keys.has(key)), ...keys])];
}

function mergeEntries(
  contest: Contest,
  current: ListEntry[],
  { put = [], remove = [] }: NonNullable<Update<'lists'>['entries']>,
): ListEntry[] {
  const entries = new Map(current.map(entry => [entry.itemId, entry]));
  const merge = (itemId: string, incoming: Partial<ListEntry> | null): void => {
    const merged = mergePart<Omit<ListEntry, 'itemId'>>(
      contest,
      itemId,
      BLANK_ENTRY,
      entries.get(itemId) ?? null,
      incoming,
    );
    if (merged) entries.set(itemId, { itemId, ...merged });
    else entries.delete(itemId);
  };
  for (const itemId of remove) merge(itemId, null);
  for (const { itemId, ...fields } of put) merge(itemId, fields);
  return [...entries.values()];
}

/** The row with each field of the change that is newer than the row's own. */
export function mergeChange<E extends Entity>(
  contest: Contest,
  row: Row<E>,
  change: Update<E>,
): Row<E> {
  const { clothing, ...plain } = (change as Update<'items'>).fields;
  const merged = { ...row, ...contest.winners(plain) };
  const item = merged as Item;
  const list = merged as ItemList;

  if (clothing !== undefined) {
    item.clothing = mergePart(
      contest,
      'clothing',
      BLANK_CLOTHING,
      item.clothing,
      clothing,
    );
  }
  if (change.photos) {
    item.photoKeys = mergePhotos(contest, item.photoKeys, change.photos);
  }
  if (change.entries) {
    list.entries = mergeEntries(contest, list.entries, change.entries);
  }
  return merged;
}
