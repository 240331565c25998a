import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { MAX_ITEMS } from '../../schemas';

import { HEADER_ROWS, headingsKnown } from './header';
import { rowOf, type SheetRow } from './table';

/** Of two that split a file equally well, the first is less likely to be chance. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Enough of a file to hold its header. */
const OPENING_LENGTH = 64_000;

/**
 * Many programs write a cell's quotation marks as they are. One that opens a cell
 * and does not close it would take in the rows below, so it is made part of the text.
 */
function withStrayQuotesEscaped(text: string, delimiter: string): string {
  const between = `[${delimiter}]`;
  const end = ` *(?=${between}|\\n|$)`;
  const closed = (but: string): string => `"[^"${but}]*(?:""[^"${but}]*)*"`;
  // A cell may hold a tab or a line break, but with both it is really several rows.
  const whole =
    delimiter === '\t' ? `${closed('\\t')}|${closed('\\n')}` : closed('');
  const within = `(?!${between}")[^\\n]`;
  // CSV may quote a cell and not double the marks in it. TSV seldom quotes at all.
  const loosely = delimiter === '\t' ? '(?!)' : `(?:${within}){1,500}?`;
  const quotedCell = new RegExp(
    `(^|\\n|${between}) *(?:(${whole})${end}|"(${loosely})"${end}|("[^${delimiter}\\n]*))`,
    'g',
  );
  return text.replace(
    quotedCell,
    (_all, before: string, sound?: string, inside?: string, stray = '') =>
      before + (sound ?? `"${(inside ?? stray).replace(/"/g, '""')}"`),
  );
}

/** The first `limit` rows that are not empty. */
function split(text: string, delimiter: string, limit: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(withStrayQuotesEscaped(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data }, parser) {
      const row = rowOf(data, ++number);
      // A table copied from a chat comes between lines of backticks.
      if (row && !/^(```|sep=)/.test(row.cells[0] ?? '')) rows.push(row);
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}

/** Known headings count most, and then how many rows it splits, if it splits most. */
function fitOf(opening: string, delimiter: string): number {
  const rows = split(opening, delimiter, HEADER_ROWS);
  const share =
    rows.filter(({ cells }) => cells.length > 1).length / rows.length;
  return (
    Math.max(0, ...rows.map(headingsKnown)) * 4 + (share > 0.5 ? share : 0)
  );
}

/** The rows of CSV or TSV text. Reading stops just past the limit. */
export function splitText(content: string): SheetRow[] {
  const text = content
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .trimEnd();
  const opening = text.slice(0, OPENING_LENGTH);
  const delimiter = maxBy(DELIMITERS, one => fitOf(opening, one)) ?? ',';
  return split(text, delimiter, MAX_ITEMS + HEADER_ROWS + 2);
}
