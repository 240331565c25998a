import { formatCount } from '../basics/text';
import { EditError } from '../records';
import {
  type ImportChoices,
  type ImportPreview,
  MAX_ITEMS,
  type SheetField,
} from '../schemas';

import { currencyInHeading, provenDecimalSign } from './amounts';
import { type Mapping, matchColumns } from './columns';
import { provenOrder, readingsOf, readsBothWays } from './days';
import type { ExistingRecords } from './existing';
import { GARMENT_FIELDS, type Kind, kindOf } from './fields';
import { type Cells, isCloset } from './garments';
import { Matcher } from './matcher';
import type { Conventions } from './readItem';
import {
  filledCells,
  isBlank,
  readSheet,
  type Sheet,
  type SheetRow,
} from './sheet';

/** How much of a cell the preview quotes. */
const SHOWN_LENGTH = 60;
/** "Kitchen total" and "Total value", but not a Total Gym. */
const TOTAL =
  /^(sum|(.{1,60} |sub-?)?totals?( (value|cost|price|paid|spent|worth|for .*))?):?$/i;

/** Homebox writes 0 for no price, and lists labels with semicolons. */
function fromHomebox(field: SheetField, cell: string): string {
  if (field === 'category') return cell.split(';')[0]?.trim() ?? '';
  return kindOf(field) === 'amount' && Number(cell) === 0 ? '' : cell;
}

/** Japanese and Chinese keyboards type full-width digits and signs. */
function plainCell(field: SheetField, cell: string): string {
  return kindOf(field) === 'text' ? cell : cell.normalize('NFKC');
}

function cellsOf(sheet: Sheet, mapping: Mapping, row: SheetRow): Cells {
  const cells: Cells = {};
  mapping.forEach((field, at) => {
    if (!field) return;
    const written = plainCell(field, row.cells[at] ?? '');
    const isHomebox = /^HB\./i.test(sheet.headings[at] ?? '');
    const cell = isHomebox ? fromHomebox(field, written) : written;
    if (field === 'name' ? cell === '' : isBlank(cell)) return;
    const earlier = field === 'story' && cells.story;
    cells[field] = earlier ? `${earlier}\n\n${cell}` : cell;
  });
  return cells;
}

/** Learns from the whole sheet how it writes dates and amounts. */
function study(
  sheet: Sheet,
  mapping: Mapping,
  home: string,
): Conventions & Pick<ImportPreview, 'dateQuestion'> {
  const columnsOf = (kind: Kind): number[] =>
    mapping.flatMap((field, at) => (field && kindOf(field) === kind ? at : []));
  const cellsOfKind = (kind: Kind): string[] => [
    ...new Set(columnsOf(kind).flatMap(at => filledCells(sheet, at))),
  ];

  const dates = cellsOfKind('day').map(text => ({
    text,
    readings: readingsOf(text),
  }));
  const dateOrder = provenOrder(dates.map(({ readings }) => readings));
  const [unclear = null] = dates.flatMap(({ text, readings }) =>
    readsBothWays(readings) ? { text, readings } : [],
  );
  const [currency = home] = columnsOf('amount').flatMap(
    at => currencyInHeading(sheet.headings[at] ?? '', home) ?? [],
  );
  return {
    currency,
    decimalSign: provenDecimalSign(cellsOfKind('amount')),
    dateOrder,
    dateQuestion: dateOrder ? null : unclear,
  };
}

function checkShape(row: SheetRow, width: number): void {
  if (row.brokenQuote) {
    const message = 'A quotation mark is not closed, which hides rows below it';
    throw new EditError('invalid', message);
  }
  if (row.cells.length > width) {
    const message = 'It has more cells than there are headings';
    throw new EditError('invalid', message);
  }
  if (TOTAL.test(row.cells.find(Boolean) ?? '')) {
    throw new EditError('invalid', 'It is a total, not an item');
  }
}

/** Says what importing a sheet would do. Throws an `EditError` if it cannot. */
export function previewImport(
  text: string,
  existing: ExistingRecords & { currency: string },
  choices: ImportChoices = {},
): ImportPreview {
  const sheet = readSheet(text);
  const mapping = matchColumns(sheet, choices.columns);
  const { dateQuestion, ...conventions } = study(
    sheet,
    mapping,
    existing.currency,
  );
  conventions.dateOrder = choices.dateOrder ?? conventions.dateOrder;

  const rows = sheet.rows.map(row => ({
    row,
    cells: cellsOf(sheet, mapping, row),
  }));
  const closet = isCloset(rows.map(({ cells }) => cells));
  const matcher = new Matcher(existing, conventions, closet);

  const items: ImportPreview['items'] = [];
  const problems: ImportPreview['problems'] = [];
  for (const { row, cells } of rows) {
    try {
      checkShape(row, mapping.length);
      const item = matcher.match(cells);
      if (item) items.push(item);
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      const name = cells.name?.slice(0, SHOWN_LENGTH) ?? '';
      problems.push({ row: row.number, name, message: error.message });
    }
  }

  const added = items.filter(({ action }) => action === 'add').length;
  if (existing.items.length + added > MAX_ITEMS) {
    const message = `This would take the account past ${formatCount(MAX_ITEMS)} items`;
    throw new EditError('limit', message);
  }

  // Only garments have a colour, so with none of them that column is left out.
  const unchanged = rows.length - items.length - problems.length;
  const noGarments = unchanged === 0 && !items.some(item => item.clothing);
  const columns = mapping.map((field, at) => ({
    heading: sheet.headings[at]?.slice(0, SHOWN_LENGTH) ?? '',
    sample: filledCells(sheet, at)[0]?.slice(0, SHOWN_LENGTH) ?? '',
    field:
      noGarments && GARMENT_FIELDS.some(one => one === field) ? null : field,
  }));
  return { items, unchanged, problems, columns, dateQuestion };
}
