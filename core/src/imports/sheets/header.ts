import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { readKind } from '../../catalogue';
import { MAX_IMPORT_COLUMNS } from '../../schemas';
import { currencyOf, isAmount } from '../cells/amounts';
import { isBlank } from '../cells/blanks';
import { isDay } from '../cells/days';
import { namesRoom } from '../cells/rooms';
import { BY_WORDING, meaningsOf, means } from '../columns/headings';

import { filledIn, type SheetRow } from './table';

/** How far down a title, and notes under it, may push the header. */
export const HEADER_ROWS = 40;

export interface Header {
  /** Null when the table starts with its first item. */
  headings: string[] | null;
  /** Whether a heading is known, so that there is no need to ask. */
  isSure: boolean;
  /** The rows before the items, but for that of the headings. */
  titles: SheetRow[];
  rows: SheetRow[];
}

/** A label such as "Name:" and a phrase such as "Good condition" count half. */
function weightOf(cell: string): number {
  const [meaning] = meaningsOf(cell);
  if (!meaning) return 0;
  return meaning.rank === BY_WORDING || cell.endsWith(':') ? 0.5 : 1;
}

export function headingsKnown(row: SheetRow): number {
  const known = sumBy(filledIn(row).slice(0, MAX_IMPORT_COLUMNS), weightOf);
  return known < 1 ? 0 : known;
}

/** One known word may be chance, as a thing called "Print" is. */
function isKnownHeader(row: SheetRow, first: SheetRow): boolean {
  const known = headingsKnown(row);
  const cells = filledIn(row);
  if (known > 2 || cells.some(cell => means(cell, 'name'))) return true;
  const hasFigures = cells.some(cell => isAmount(cell) || isDay(cell));
  return !hasFigures && known >= (row === first ? 1 : 2);
}

function looksLikeHeadings(row: SheetRow): boolean {
  const cells = filledIn(row);
  return (
    cells.length > 1 &&
    !cells.some(cell => /\d/.test(cell) || namesRoom(cell) || readKind(cell))
  );
}

/** Whether a row only finishes the headings above it, or gives their units. */
function continuesHeader(row: SheetRow, header: SheetRow): boolean {
  // A first item may be a CUP, or a Bin on a Shelf.
  const name = row.cells[header.cells.findIndex(cell => means(cell, 'name'))];
  if (name && readKind(name)) return false;
  const cells = filledIn(row).filter(cell => !isBlank(cell));
  const isUnit = (cell: string): boolean =>
    /^[([]\D*[)\]]$/.test(cell) ||
    (!/[a-z]/.test(cell) && currencyOf(cell, '') !== undefined);
  return cells.every(
    cell => isUnit(cell) || (cells.length > 1 && weightOf(cell) === 1),
  );
}

/** "Replacement" over "Cost" is one heading. */
function stacked(above: string, heading: string, below: string): string {
  if (!heading) return below || above;
  if (above && meaningsOf(`${above} ${heading}`).length > 0)
    return `${above} ${heading}`;
  if (isBlank(below) || below === heading) return heading;
  const isOne =
    meaningsOf(`${heading} ${below}`).length > 0 || weightOf(below) === 0;
  return isOne ? `${heading} ${below}` : below;
}

/** Finds the table among rows, whatever stands above it. There is at least one row. */
export function findHeader(rows: SheetRow[], hasHeadings?: boolean): Header {
  const opening = rows.slice(0, HEADER_ROWS);
  const widest = Math.max(...opening.map(row => filledIn(row).length));
  const first = opening.find(row => filledIn(row).length * 2 > widest)!;
  const best = maxBy(
    opening,
    row => headingsKnown(row) * MAX_IMPORT_COLUMNS + filledIn(row).length,
  )!;
  const isSure = isKnownHeader(best, first);
  if (!isSure && !(hasHeadings ?? looksLikeHeadings(first))) {
    return { headings: null, isSure, titles: [], rows };
  }

  const header = isSure ? best : first;
  const at = rows.indexOf(header);
  const [before, after] = [rows[at - 1], rows[at + 1]];
  const above =
    before?.number === header.number - 1 && filledIn(before).length > 1
      ? before
      : undefined;
  const below = after && continuesHeader(after, header) ? [after] : [];
  return {
    headings: header.cells.map((heading, column) =>
      stacked(
        above?.cells[column] ?? '',
        heading,
        below[0]?.cells[column] ?? '',
      ),
    ),
    isSure,
    titles: [...rows.slice(0, at), ...below],
    rows: rows.slice(at + 1 + below.length),
  };
}
