import type { SheetField } from '../../schemas';
import { isZero } from '../cells/amounts';
import { isBlank } from '../cells/blanks';
import { onOneLine } from '../cells/texts';
import { type Column, isReadable } from '../columns/columns';
import { formOf } from '../columns/fields';
import { noteLabel, plainHeading } from '../columns/headings';
import type { Sheet } from '../sheets/sheet';
import { widthOf } from '../sheets/table';

import { type Cells, Entry } from './entry';
import { WITHIN } from './whereabouts';

const JOINED_BY: Cells = { story: '\n\n', place: WITHIN };
const PARAGRAPHS: SheetField[] = [
  'story',
  'insuranceNote',
  'maintenanceNote',
  'resaleNote',
];

function plainCell(field: SheetField, cell: string): string {
  // Japanese and Chinese keyboards type full-width digits and signs.
  if (formOf(field) !== 'text' || field === 'barcode') {
    // LibraryThing puts dates and ISBNs in brackets.
    return cell.normalize('NFKC').replace(/^\[(.*)\]$/, '$1');
  }
  const text = cell.normalize('NFC');
  return PARAGRAPHS.includes(field)
    ? text.replace(/\u00a0/g, ' ')
    : onOneLine(text);
}

/** What a column's program, or a formula, writes where nothing was entered. */
function unsetIn(
  { heading, field }: Column,
  isSortly: boolean,
): (cell: string) => boolean {
  const isHomebox = /^HB\./i.test(heading);
  if (isHomebox && field === 'note') return cell => /^false$/i.test(cell);
  const zeroIsUnset =
    field === 'purchasePriceMinor'
      ? isHomebox || isSortly
      : (field && formOf(field) === 'amount') ||
        plainHeading(heading) === 'owned copies';
  return zeroIsUnset ? isZero : () => false;
}

/**
 * A comma typed in a cell pushes the later ones under the wrong headings. That is
 * harmless in a last column of notes. Otherwise only the cells up to the name are sure.
 */
function soundCells(entry: Entry, columns: Column[]): string[] {
  const { cells } = entry.row;
  if (widthOf(entry.row) <= columns.length) return cells;
  const from = (at: number): string =>
    cells.slice(at).filter(Boolean).join(', ');
  const last = columns.length - 1;
  const isInStep = columns.every(({ field }, at) =>
    at === last
      ? field === 'story' || field === 'note'
      : !field || !cells[at] || isReadable(field, cells[at]),
  );
  if (isInStep) return [...cells.slice(0, last), from(last)];

  const sure = columns.findIndex(({ field }) => field === 'name') + 1;
  entry.note('Rest of the row', from(sure));
  entry.remarks.push(
    'It has more cells than there are headings, so those after its name are not read',
  );
  return cells.slice(0, sure);
}

/** Sorts each row's cells by what their columns hold. */
export function entriesOf(
  { rows, headings, isOurs }: Sheet,
  columns: Column[],
): Entry[] {
  const isSortly = headings.map(plainHeading).includes('entry name');
  const labels: Cells = {};
  const readers = columns.flatMap((column, at) => {
    const { field, heading } = column;
    if (!field) return [];
    const label = noteLabel(heading);
    labels[field] ??= label;
    return { at, field, label, isUnset: unsetIn(column, isSortly) };
  });

  return rows.map(row => {
    const entry = new Entry(row, labels);
    const written = soundCells(entry, columns);
    for (const { at, field, label, isUnset } of readers) {
      if (!written[at]) continue;
      const cell = isOurs ? written[at] : plainCell(field, written[at]);
      const isExact = field === 'name' || (isOurs && formOf(field) === 'text');
      if (!isExact && (isBlank(cell) || (!isOurs && isUnset(cell)))) continue;

      const earlier = entry.cells[field];
      if (earlier && JOINED_BY[field])
        entry.cells[field] = earlier + JOINED_BY[field] + cell;
      else if (earlier || field === 'note') entry.note(label, cell);
      else entry.cells[field] = cell;
    }
    return entry;
  });
}
