import { unguard } from '../../basics/csv';
import { formatCount } from '../../basics/text';
import { EditError } from '../../records';
import { MAX_ITEMS } from '../../schemas';

/** The text of a CSV or TSV file, or the cells of each sheet of a workbook. */
export type Spreadsheet = string | { name: string; rows: string[][] }[];

export interface SheetRow {
  /** Set when it comes from one of several sheets. */
  sheet?: string;
  /** Counted from 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** How some exports keep a long code from being read as a number. */
const AS_TEXT = /^="([^"]*)"$/;
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Null for an empty row. */
export function rowOf(written: string[], number: number): SheetRow | null {
  const cells = written.map(
    cell =>
      cell &&
      unguard(cell.replace(UNSTORABLE, '').trim().replace(AS_TEXT, '$1')),
  );
  return cells.some(Boolean) ? { number, cells } : null;
}

export function filledIn({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

/** How many cells a row has, up to its last filled one. */
export function widthOf({ cells }: SheetRow): number {
  let width = cells.length;
  while (cells[width - 1] === '') width--;
  return width;
}

export function refuse(message: string): never {
  throw new EditError('invalid', message);
}

export function checkRowCount(count: number): void {
  if (count > MAX_ITEMS)
    refuse(`This file has more than ${formatCount(MAX_ITEMS)} rows`);
}
