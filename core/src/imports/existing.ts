import type { Day } from '../basics/dates';
import { fold } from '../basics/text';
import type { Category, Item, Room } from '../schemas';

/** What the owner has already. */
export interface ExistingRecords {
  items: readonly Item[];
  categories: readonly Category[];
  rooms: readonly Room[];
}

/** All of an account that the reading of a file depends on. */
export interface Household extends Omit<ExistingRecords, 'items'> {
  currency: string;
  today: Day;
}

/** "TOOL" finds the category "Tools". */
export function nameKey(name: string): string {
  return fold(name)
    .replace(/\s+/g, ' ')
    .replace(/s?\.?$/, '');
}

/** Finds a row by its very name, or else by one much like it. */
export function finderOf<T extends { name: string; kind?: string | null }>(
  rows: readonly T[],
): (name: string) => T | undefined {
  const exact = new Map(rows.map(row => [row.name, row]));
  const alike = new Map([
    // A starter category that was renamed still answers to what it holds.
    ...rows.flatMap(row =>
      row.kind ? [[nameKey(row.kind), row] as const] : [],
    ),
    ...rows.map(row => [nameKey(row.name), row] as const),
  ]);
  return name => exact.get(name) ?? alike.get(nameKey(name));
}

/** The names of categories and rooms, by id. */
export function placeNames({
  categories,
  rooms,
}: ExistingRecords): Map<string, string> {
  return new Map([...categories, ...rooms].map(({ id, name }) => [id, name]));
}
