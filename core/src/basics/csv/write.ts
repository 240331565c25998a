import Papa from 'papaparse';

/**
 * What a spreadsheet would run as a formula. Text that already starts with the
 * guarding apostrophe gets another, so that reading it back is exact.
 */
const FORMULA = /^'*[=+\-@\t\r]/;

export type Cell = string | number | null;

export function writeCsvLines(rows: Cell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** The BOM makes Excel read the file as UTF-8. */
export function writeCsv(rows: Cell[][]): string {
  return `\uFEFF${writeCsvLines(rows)}`;
}

/** Takes off the apostrophe that `writeCsv` puts before a formula. */
export function unguard(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
