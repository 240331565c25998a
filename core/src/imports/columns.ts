import type { ImportChoices, SheetField } from '../schemas';

import { currencyOf, splitAmount } from './amounts';
import { readChoice, readFlag } from './choices';
import { readingsOf } from './days';
import { kindOf, meaningsOf } from './fields';
import { filledCells, type Sheet } from './sheet';

/** What each column holds, by position. Null leaves it out. */
export type Mapping = (SheetField | null)[];

/** Enough cells to judge a column by. */
const SAMPLE_SIZE = 50;

/** Headings whose dates and amounts are not those of the purchase. */
const ABOUT_SOMETHING_ELSE =
  /last|next|worn|used|creat|add|updat|modif|expir|due|sold|sale|servic|warrant|valu|insur|tax|ship|retail|\bper\b/i;

function mostly(cells: string[], test: (cell: string) => unknown): boolean {
  return cells.filter(test).length * 2 >= cells.length;
}

function isReadable(field: SheetField, cell: string): boolean {
  switch (kindOf(field)) {
    case 'text':
      // A column "Item" may only number the rows.
      return field !== 'name' || !/^[\d\s.,/#-]*$/.test(cell);
    case 'amount':
    case 'number':
      return splitAmount(cell).figure !== '';
    case 'day':
      return Object.values(readingsOf(cell)).some(Boolean);
    case 'flag':
      return readFlag(cell) !== undefined;
    case 'choice':
      return readChoice(field, cell) !== undefined;
  }
}

/** What a column with an unknown heading is taken for, by what is in it. */
const SIGNS_OF: [SheetField, (cell: string) => unknown][] = [
  [
    'purchaseDate',
    cell => /\d\D+\w+\D+\d/.test(cell) && isReadable('purchaseDate', cell),
  ],
  [
    'purchasePriceMinor',
    cell => {
      const { figure, mark } = splitAmount(cell);
      return mark ? figure && currencyOf(mark, '') : /^\d+[.,]\d\d$/.test(cell);
    },
  ],
  ['name', cell => isReadable('name', cell)],
];

/** Matches columns by the owner's corrections, then headings, then content. */
export function matchColumns(
  sheet: Sheet,
  corrections: ImportChoices['columns'] = {},
): Mapping {
  const columns = sheet.headings.map((heading, at) => ({
    heading,
    field: corrections[at],
    cells: filledCells(sheet, at).slice(0, SAMPLE_SIZE),
  }));
  const isFree = (field: SheetField): boolean =>
    field === 'story' || columns.every(column => column.field !== field);

  const candidates = columns.flatMap(column =>
    meaningsOf(column.heading).flatMap(({ field, rank }) => {
      const { cells } = column;
      const isOurs = rank === 0 && kindOf(field) !== 'choice';
      const fits = mostly(cells, cell => isReadable(field, cell));
      if (!isOurs && !(fits && (cells.length > 0 || rank === 0))) return [];
      // "Description" is the name if nothing else is, and otherwise a note.
      return { column, field, order: field === 'name' ? rank - 100 : rank };
    }),
  );
  for (const { column, field } of candidates.sort(
    (a, b) => a.order - b.order,
  )) {
    if (column.field === undefined && isFree(field)) column.field = field;
  }

  for (const [field, test] of SIGNS_OF) {
    const column = columns.find(
      one =>
        one.field === undefined &&
        one.cells.length > 0 &&
        !ABOUT_SOMETHING_ELSE.test(one.heading) &&
        mostly(one.cells, test),
    );
    if (column && isFree(field)) column.field = field;
  }
  return columns.map(({ field }) => field ?? null);
}
