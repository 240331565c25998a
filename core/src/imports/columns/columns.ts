import { maxBy } from 'es-toolkit/array';

import { readKind } from '../../catalogue';
import type { SheetField } from '../../schemas';
import { isAmount, isMoney, readNumber, splitAmount } from '../cells/amounts';
import { readChoice, readFlag } from '../cells/choices';
import { isDay } from '../cells/days';
import { namesRoom } from '../cells/rooms';
import { filledCells, type Sheet } from '../sheets/sheet';

import { formOf, takesSeveral } from './fields';
import { listsWorks, meaningsOf, plainHeading } from './headings';

export interface Column {
  heading: string;
  /** Its first filled cells. */
  cells: string[];
  /** Null leaves it out. */
  field: SheetField | null;
  /** What to ask the owner whether it is. */
  perhaps?: SheetField;
}

/** A column whose field is undefined until something decides it. */
type Open = Omit<Column, 'field'> & Partial<Column>;

/** Enough cells to judge a column by. */
const SAMPLE_SIZE = 100;
/** Past this many in a sample, they are a shop's departments or loose tags. */
const MAX_CATEGORIES = 40;

/** Headings whose dates and amounts are not those of the purchase. */
const ABOUT_SOMETHING_ELSE =
  /\b(last|next|worn|used|creat|add|entry|enter|updat|modif|expir|due|sold|sell|sale|ask|servic|warrant|valu|worth|insur|tax|vat|fee|ship|deliver|retail|list|msrp|rrp|discount|refund|sav|deprec|deduct|repair|replac|apprais|budget|per\b|rating|score|weight|height|width|length|depth|thick|size|dewey|read|start|finish|end|lend|publi|releas)/;

function mostly(cells: string[], test: (cell: string) => unknown): boolean {
  return cells.filter(test).length * 2 >= cells.length;
}

export function isReadable(field: SheetField, cell: string): boolean {
  switch (formOf(field)) {
    case 'text':
      // A column "Item" may only number the rows.
      return (
        field !== 'name' || !/^([\d\s.,/#-]*|[A-Z]{1,4}-?\d{3,})$/.test(cell)
      );
    case 'amount':
      return splitAmount(cell).figure !== '' && !isWholeDate(cell);
    case 'number':
      return readNumber(cell) !== null;
    case 'day':
      return isDay(cell.replace(/[[\]]/g, ''));
    case 'flag':
      return readFlag(cell) !== undefined;
    case 'choice':
      return readChoice(field, cell) !== undefined;
  }
}

function isWholeDate(cell: string): boolean {
  return isDay(cell) && !isAmount(cell);
}

function has(columns: Open[], ...fields: SheetField[]): boolean {
  return columns.some(({ field }) => field && fields.includes(field));
}

function undecided(columns: Open[], test: (cell: string) => unknown): Open[] {
  return columns.filter(
    ({ field, cells }) => field === undefined && mostly(cells, test),
  );
}

function suits(
  field: SheetField,
  { cells }: Open,
  isOfWorks: boolean,
): boolean {
  if (field !== 'category')
    return mostly(cells, cell => isReadable(field, cell));
  const names = new Set(cells.map(cell => cell.split(/[;,]/)[0]));
  const hasCodes = cells.some(cell => /^[A-Z]+_[A-Z_]+$/.test(cell));
  return !isOfWorks && !hasCodes && names.size <= MAX_CATEGORIES;
}

function byHeadings(columns: Open[], { isOurs, headings }: Sheet): void {
  const isOfWorks = listsWorks(headings);
  const candidates = columns.flatMap(column =>
    meaningsOf(column.heading).flatMap(({ field, rank }) => {
      const isPlain = formOf(field) !== 'choice' && field !== 'category';
      const isSure = rank === 0 && (isOurs || isPlain);
      if (!isSure && !suits(field, column, isOfWorks && rank > 0)) return [];
      // "Description" is the name if nothing else is, and otherwise a note.
      return { column, field, order: field === 'name' ? rank - 100 : rank };
    }),
  );
  for (const { column, field } of candidates.sort(
    (a, b) => a.order - b.order,
  )) {
    if (
      column.field === undefined &&
      (takesSeveral(field) || !has(columns, field))
    )
      column.field = field;
  }
}

function findRoom(columns: Open[]): void {
  const [rooms] = undecided(columns, namesRoom);
  if (rooms && columns.length > 1 && !has(columns, 'room'))
    rooms.field = 'room';
}

function findLabels(columns: Open[]): void {
  for (const field of ['colour', 'season'] as const) {
    const [labels] = undecided(columns, cell => isReadable(field, cell));
    if (labels && !has(columns, field)) labels.field = field;
  }
}

/** With no headings to go by, the names are where the catalogue knows most things. */
function findName(columns: Open[], { hasHeadings }: Sheet): void {
  const isWords = (cell: string): boolean =>
    isReadable('name', cell) && !isAmount(cell) && !isDay(cell);
  const texts = hasHeadings ? [] : undecided(columns, isWords);
  const best = maxBy(
    texts,
    ({ cells }) => new Set(cells.filter(cell => readKind(cell))).size,
  );
  if (
    best &&
    (texts.length === 1 || mostly(best.cells, cell => readKind(cell)))
  ) {
    best.field = 'name';
    return;
  }
  for (const column of columns) {
    if (column.cells.length > 0 && mostly(column.cells, isWords))
      column.perhaps = 'name';
  }
}

/** A currency sign makes a price, and "Date" beside a price is its date. Else ask. */
function findPurchase(columns: Open[]): void {
  const first = (test: (cell: string) => boolean): Open | undefined =>
    undecided(columns, test).find(
      ({ heading }) => !ABOUT_SOMETHING_ELSE.test(plainHeading(heading)),
    );
  const headed = (
    words: RegExp,
    test: (cell: string) => boolean,
  ): Open | undefined =>
    undecided(columns, test).find(({ heading }) =>
      words.test(plainHeading(heading)),
    );
  const hasPrice = (): boolean =>
    has(columns, 'purchasePriceMinor', 'totalPriceMinor');

  if (!hasPrice()) {
    const money = first(isMoney);
    const figures =
      first(cell => isAmount(cell) && /[.,]\d\d$/.test(cell)) ??
      headed(/\b(amount|price|cost|spent)\b|^column \d+$/, isAmount);
    if (money) money.field = 'purchasePriceMinor';
    else if (figures) figures.perhaps = 'purchasePriceMinor';
  }
  if (has(columns, 'purchaseDate')) return;
  const dated = headed(
    /^(date|datum|fecha|when)$/,
    cell => isDay(cell) && cell.length > 4,
  );
  const days = first(isWholeDate) ?? headed(/^(date|year)$/, isDay);
  if (dated && hasPrice()) dated.field = 'purchaseDate';
  else if (days) days.perhaps = 'purchaseDate';
}

/** Our export's last columns are worked out from history, or name files. */
export const DERIVED_HEADINGS = [
  'Current value',
  'Times used',
  'Last used',
  'Photos',
  'Papers',
] as const;

/** Matches columns by the owner's corrections, then headings, then content. */
export function matchColumns(
  sheet: Sheet,
  correctionAt: (position: number) => SheetField | null | undefined,
): Column[] {
  const columns = sheet.headings.map((heading, at): Open => {
    const cells = filledCells(sheet, at, SAMPLE_SIZE);
    const isUnused = sheet.isOurs
      ? DERIVED_HEADINGS.some(
          one => plainHeading(one) === plainHeading(heading),
        )
      : cells.length === 0;
    const usual = isUnused ? null : undefined;
    const corrected = correctionAt(at);
    return {
      heading,
      cells,
      field: corrected === undefined ? usual : corrected,
    };
  });

  byHeadings(columns, sheet);
  findRoom(columns);
  if (!has(columns, 'name')) findName(columns, sheet);
  if (!sheet.hasHeadings) findLabels(columns);
  findPurchase(columns);

  // With no room beside it, "Place" is the room.
  const place = columns.find(
    ({ heading, field }, at) =>
      field && plainHeading(heading) === 'place' && !correctionAt(at),
  );
  if (place && !sheet.isOurs && !has(columns, 'room')) place.field = 'room';
  return columns.map(({ field = 'note', ...column }) => ({ ...column, field }));
}
