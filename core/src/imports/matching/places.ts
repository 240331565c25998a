import { countBy, groupBy, maxBy } from 'es-toolkit/array';

import type { ReadRow, SheetItem } from '../../schemas';
import { finderOf, nameKey } from '../existing';

type Field = 'room' | 'category';
type Place = { name: string; kind?: string | null };

/**
 * The owner's name for each room, or each category, that rows give. One that the
 * owner lacks was renamed if most of its things are together under a name that the
 * file does not use. `twinOf` gives the item that a row is in all but its room.
 */
export function ownNames(
  field: Field,
  rows: ReadRow[],
  places: readonly Place[],
  twinOf: (row: ReadRow) => SheetItem | undefined,
): (row: ReadRow) => string | undefined {
  const own = finderOf(places);
  const keyOf = ({ stated }: ReadRow): string =>
    `${field} ${nameKey(stated[field] ?? '')}`;
  const groups = Object.entries(
    groupBy(
      rows.filter(({ stated }) => stated[field]),
      keyOf,
    ),
  );
  const spellingOf = (group: ReadRow[]): string =>
    group[0]?.stated[field] ?? '';
  const used = new Set(groups.map(([, group]) => own(spellingOf(group))));
  // Things are in a starter category by their kind, whatever the file called it.
  const unused = places.filter(place => !place.kind && !used.has(place));

  function renamedTo(group: ReadRow[]): Place | undefined {
    const counts = countBy(group, row => `in ${twinOf(row)?.[field]}`);
    const countIn = ({ name }: Place): number => counts[`in ${name}`] ?? 0;
    const likeliest = maxBy(unused, countIn);
    return likeliest && countIn(likeliest) * 2 > group.length
      ? likeliest
      : undefined;
  }

  const names = new Map(
    groups.map(([key, group]) => {
      const spelling = spellingOf(group);
      return [key, (own(spelling) ?? renamedTo(group))?.name ?? spelling];
    }),
  );
  return row => {
    const written = row.stated[field];
    return (
      written &&
      (own(written)?.name ?? (row.id ? written : names.get(keyOf(row))))
    );
  };
}
