import { type Cell, writeCsv, writeCsvLines } from '../basics/csv';
import type { Item, SheetField } from '../schemas';

import { DERIVED_HEADINGS } from './columns/columns';
import { SHEET_FIELDS, sheetLabel } from './columns/fields';
import { type ExistingRecords, placeNames } from './existing';
import { cellsOf } from './spelling';

const ONLY_READ: SheetField[] = ['totalPriceMinor', 'archived', 'note'];
const WRITTEN = SHEET_FIELDS.filter(field => !ONLY_READ.includes(field));

export type DerivedColumns = Partial<
  Record<(typeof DERIVED_HEADINGS)[number], (item: Item) => Cell>
>;

/** Every item as CSV that import reads back, and then the columns that it does not. */
export function writeItemSheet(
  existing: ExistingRecords,
  derived: DerivedColumns,
): string {
  const headings = [...WRITTEN.map(sheetLabel), ...DERIVED_HEADINGS];
  return writeCsv([headings]) + writeItemLines(existing, derived);
}

/** More items, for a sheet that is written in parts. */
export function writeItemLines(
  existing: ExistingRecords,
  derived: DerivedColumns,
): string {
  const names = placeNames(existing);
  const rows = existing.items.map(item => {
    const cells = cellsOf({
      ...item,
      category: names.get(item.categoryId),
      room: names.get(item.roomId ?? ''),
    });
    return [
      ...WRITTEN.map(field => cells[field] ?? null),
      ...DERIVED_HEADINGS.map(heading => derived[heading]?.(item) ?? null),
    ];
  });
  return writeCsvLines(rows);
}
