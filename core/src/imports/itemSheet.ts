import { type Cell, writeCsv } from '../basics/csv';
import { amountText } from '../basics/money';
import { CONDITION_LABELS, STATUS_LABELS } from '../belongings/browse';
import type { Item, SheetField } from '../schemas';

import { type ExistingRecords, placeNames } from './existing';
import { kindOf, SHEET_FIELDS, sheetLabel } from './fields';
import type { Cells } from './garments';

const ONLY_READ: SheetField[] = ['quantity', 'totalPriceMinor', 'archived'];
const WRITTEN = SHEET_FIELDS.filter(field => !ONLY_READ.includes(field));

/** An item as our own sheet spells it. */
export function cellsOfItem(item: Item, names: Map<string, string>): Cells {
  const values: Partial<Record<SheetField, unknown>> = {
    ...item,
    ...item.clothing,
    category: names.get(item.categoryId),
    room: item.roomId && names.get(item.roomId),
    status: STATUS_LABELS[item.status],
    condition: CONDITION_LABELS[item.condition],
    sentimental: item.sentimental ? 'Yes' : 'No',
  };
  const cells: Cells = {};
  for (const field of WRITTEN) {
    const value = values[field];
    if (value === null || value === undefined) continue;
    cells[field] =
      kindOf(field) === 'amount'
        ? amountText(Number(value), item.currency)
        : String(value);
  }
  return cells;
}

/** Every item as CSV that import reads back, with `extras` by their headings. */
export function writeItemSheet(
  existing: ExistingRecords,
  extras: Record<string, (item: Item) => Cell>,
): string {
  const names = placeNames(existing);
  const rows = existing.items.map(item => {
    const cells = cellsOfItem(item, names);
    return [
      ...WRITTEN.map(field => cells[field] ?? null),
      ...Object.values(extras).map(cellOf => cellOf(item)),
    ];
  });
  return writeCsv([
    [...WRITTEN.map(sheetLabel), ...Object.keys(extras)],
    ...rows,
  ]);
}
