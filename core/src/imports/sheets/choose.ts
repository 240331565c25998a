import { groupBy, maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { ImportChoices, ImportReading } from '../../schemas';
import { meaningsOf, means } from '../columns/headings';

import { splitText } from './delimited';
import { type Sheet, sheetOf } from './sheet';
import {
  checkRowCount,
  refuse,
  rowOf,
  type SheetRow,
  type Spreadsheet,
} from './table';

/** Sheets that list things, though not things to add. */
const NOT_BELONGINGS =
  /\b(wish|want|to buy|shopping|sold|donat|summary|example|sample|instruction|lookup|copy of|backup|old\b)/i;

function tablesOf(file: Spreadsheet): SheetRow[][] {
  if (typeof file === 'string') return [splitText(file)];
  const filled = file.filter(({ rows }) => rows.length > 0);
  return filled.map(({ name, rows }) =>
    rows
      .flatMap((cells, at) => rowOf(cells, at + 1) ?? [])
      .map(row => (filled.length > 1 ? { ...row, sheet: name } : row)),
  );
}

function knownIn({ headings }: Sheet): number {
  return headings.filter(heading => meaningsOf(heading).length > 0).length;
}

function hasNames({ headings }: Sheet): boolean {
  return headings.some(heading => means(heading, 'name'));
}

/** Every sheet that is plainly a list of belongings, or else the likeliest one. */
function likelySheets(sheets: Sheet[]): Sheet[] {
  const lists = sheets.filter(
    sheet =>
      hasNames(sheet) &&
      knownIn(sheet) > 1 &&
      !NOT_BELONGINGS.test(sheet.name ?? ''),
  );
  if (lists.length > 0) return lists;
  return [
    sheets.find(hasNames) ??
      maxBy(sheets, ({ rows, headings }) => rows.length * headings.length)!,
  ];
}

/** Sheets with the same headings are read as one, so a column is corrected once. */
function joined(sheets: Sheet[]): Sheet[] {
  return Object.values(
    groupBy(sheets, ({ headings }) => JSON.stringify(headings)),
  ).map(alike => ({
    ...alike[0]!,
    titles: alike.flatMap(({ titles }) => titles),
    rows: alike.flatMap(({ rows }) => rows),
  }));
}

/** The tables to read in a file, and the sheets that the owner can choose among. */
export function chooseSheets(
  file: Spreadsheet,
  { sheets: names, hasHeadings }: ImportChoices,
): { chosen: Sheet[]; offered: ImportReading['sheets'] } {
  const tables = tablesOf(file).filter(rows => rows.length > 0);
  if (tables.length === 0) refuse('This file is empty');
  const sheets = tables
    .map((rows): Sheet => ({
      ...sheetOf(rows, hasHeadings),
      name: rows[0]?.sheet,
    }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) refuse('This sheet has no rows under its headings');

  const hasChoice = sheets.length > 1;
  const chosen =
    names && hasChoice
      ? sheets.filter(({ name = '' }) => names.includes(name))
      : likelySheets(sheets);
  if (chosen.length === 0) refuse('This workbook has no sheet of that name');
  checkRowCount(sumBy(chosen, ({ rows }) => rows.length));

  const offered = sheets.map(sheet => ({
    name: sheet.name ?? '',
    rows: sheet.rows.length,
    chosen: chosen.includes(sheet),
  }));
  return { chosen: joined(chosen), offered: hasChoice ? offered : [] };
}
