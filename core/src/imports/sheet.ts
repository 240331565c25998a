import Papa from 'papaparse';

import { unguard } from '../basics/csv';
import { formatCount } from '../basics/text';
import { EditError } from '../records';
import { MAX_ITEMS } from '../schemas';

import { meaningsOf } from './fields';

export interface SheetRow {
  /** Counted from 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  brokenQuote: boolean;
}

export interface Sheet {
  headings: string[];
  rows: SheetRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a title, and notes under it, may push the header. */
const HEADER_ROWS = 20;
/** Enough of a file to hold those rows. */
const OPENING_LENGTH = 64_000;
const MAX_COLUMNS = 200;
/** How some exports keep a long code from being read as a number. */
const AS_TEXT = /^="([^"]*)"$/;

function refuse(message: string): never {
  throw new EditError('invalid', message);
}

/** The first `limit` rows that are not empty. */
function split(text: string, delimiter: string, limit: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      number++;
      // A table copied from a chat comes between lines of backticks.
      if (!data.some(cell => cell.trim()) || data[0]?.startsWith('```')) return;
      const cells = data.map(cell =>
        unguard(cell.trim().replace(AS_TEXT, '$1')),
      );
      while (cells[cells.length - 1] === '') cells.pop();
      rows.push({ number, cells, brokenQuote: errors.length > 0 });
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}

/** Known headings count most, and then width. Of equals, the first wins. */
function headerScore({ cells }: SheetRow): number {
  const known = cells.filter(cell => meaningsOf(cell).length > 0).length;
  return known * MAX_COLUMNS + cells.filter(Boolean).length;
}

function findHeader(text: string): { delimiter: string; header: SheetRow } {
  const opening = text.trimEnd().slice(0, OPENING_LENGTH);
  const [best] = DELIMITERS.flatMap(delimiter =>
    split(opening, delimiter, HEADER_ROWS).map(header => ({
      delimiter,
      header,
      score: headerScore(header),
    })),
  ).sort((a, b) => b.score - a.score);
  return best ?? refuse('This file is empty');
}

/** A row of unknown words is still a header, unless it has figures in it. */
function isHeader({ cells }: SheetRow): boolean {
  if (cells.some(cell => meaningsOf(cell).length > 0)) return true;
  return cells.length > 1 && !cells.some(cell => /\d/.test(cell));
}

/** Finds the table in CSV or TSV text, whatever stands above it. */
export function readSheet(content: string): Sheet {
  const text = content.replace(/\r\n?/g, '\n');
  const { delimiter, header } = findHeader(text);
  let rows = split(text, delimiter, MAX_ITEMS + HEADER_ROWS + 1);
  let headings = header.cells;

  if (isHeader(header)) {
    const repeated = headings.join();
    rows = rows.filter(
      ({ number, cells }) =>
        number > header.number && cells.join() !== repeated,
    );
  } else {
    const width = Math.max(...rows.map(({ cells }) => cells.length));
    headings = Array.from({ length: width }, () => '');
  }

  if (headings.length > MAX_COLUMNS) {
    refuse(`This sheet has more than ${MAX_COLUMNS} columns`);
  }
  if (rows.length > MAX_ITEMS) {
    refuse(`This sheet has more than ${formatCount(MAX_ITEMS)} rows`);
  }
  if (rows.length === 0) refuse('This sheet has no rows under its headings');
  return {
    headings: headings.map((heading, at) => heading || `Column ${at + 1}`),
    rows,
  };
}

/** "$ -" is how a spreadsheet's accounting format shows an empty amount. */
const NOTHING =
  /^([-–—?]*|[$€£] *-|- *€|#?n\/?a|none|null|nan|unknown|tbd|0001-01-01.*)$/i;

/** Whether a cell is empty, or says that there is nothing to put in it. */
export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}

/** A column's cells that have something in them. */
export function filledCells({ rows }: Sheet, column: number): string[] {
  return rows
    .map(row => row.cells[column]?.normalize('NFKC') ?? '')
    .filter(cell => !isBlank(cell));
}
