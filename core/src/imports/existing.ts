import { fold } from '../basics/text';
import type { Category, Item, Room } from '../schemas';

/** What the owner has already. */
export interface ExistingRecords {
  items: readonly Item[];
  categories: readonly Category[];
  rooms: readonly Room[];
}

/** "TOOL" finds the category "Tools". */
export function nameKey(name: string): string {
  return fold(name)
    .replace(/\s+/g, ' ')
    .replace(/s?\.?$/, '');
}

export function byName<T extends { name: string }>(
  rows: readonly T[],
): Map<string, T> {
  return new Map(rows.map(row => [nameKey(row.name), row]));
}

/** The names of categories and rooms, by id. */
export function placeNames({
  categories,
  rooms,
}: ExistingRecords): Map<string, string> {
  return new Map([...categories, ...rooms].map(({ id, name }) => [id, name]));
}
