import type { Day } from '../basics/dates';
import { parseDecimal } from '../basics/money';
import { EditError } from '../records';
import type { DateOrder, SheetField } from '../schemas';

import {
  currencyOf,
  type DecimalSign,
  readFigure,
  splitAmount,
} from './amounts';
import { readChoice, readFlag } from './choices';
import { readingsOf, readsBothWays } from './days';
import { GARMENT_FIELDS, kindOf, sheetLabel } from './fields';
import type { Cells } from './garments';

/** How a whole sheet writes its figures. */
export interface Conventions {
  /** For amounts that name none. */
  currency: string;
  decimalSign?: DecimalSign;
  dateOrder?: DateOrder;
}

type Values = Partial<Record<SheetField, string | number | boolean>>;

const PER_PIECE = [
  'purchasePriceMinor',
  'estValueMinor',
  'resaleValueMinor',
  'replacementCostMinor',
] as const;

/** These have readers of their own, and never make a row bad. */
const READ_ELSEWHERE: readonly SheetField[] = [...GARMENT_FIELDS, 'id'];

const QUOTED_LENGTH = 40;

function bad(field: SheetField, cell: string, why: string): never {
  const quoted = cell.slice(0, QUOTED_LENGTH);
  throw new EditError('invalid', `${sheetLabel(field)} “${quoted}” ${why}`);
}

function filled(cells: Cells): [SheetField, string][] {
  return Object.entries(cells) as [SheetField, string][];
}

/** The currency that a row names, in its own column or beside its amounts. */
function namedCurrency(cells: Cells, usual: string): string | undefined {
  let named =
    cells.currency &&
    (currencyOf(cells.currency, usual) ??
      bad('currency', cells.currency, 'is not a currency'));

  for (const [field, cell] of filled(cells)) {
    if (kindOf(field) !== 'amount') continue;
    const { mark } = splitAmount(cell);
    if (!mark) continue;
    const marked =
      currencyOf(mark, named ?? usual) ?? bad(field, cell, 'is not an amount');
    if (named && marked !== named) bad(field, cell, `is not in ${named}`);
    named = marked;
  }
  return named;
}

function readDay(field: SheetField, cell: string, order?: DateOrder): Day {
  const readings = readingsOf(cell);
  if (readsBothWays(readings)) {
    return order
      ? readings[order]
      : bad(field, cell, 'could have the day or the month first');
  }
  const day = readings['day-first'] ?? readings['month-first'];
  return day ?? bad(field, cell, 'is not a date');
}

function readCell(
  field: SheetField,
  cell: string,
  { currency, decimalSign, dateOrder }: Conventions,
): string | number | boolean {
  const refuse = (why: string): never => bad(field, cell, why);
  switch (kindOf(field)) {
    case 'amount':
      return (
        readFigure(splitAmount(cell).figure, currency, decimalSign) ??
        refuse(`is not an amount in ${currency}`)
      );
    case 'number':
      return (
        parseDecimal(cell.replace(/^[x×]|(%|x|×|pcs|years?)$/i, ''), 'en') ??
        refuse('is not a number')
      );
    case 'day':
      return readDay(field, cell, dateOrder);
    case 'flag':
      return readFlag(cell) ?? refuse('is not yes or no');
    case 'choice':
      return readChoice(field, cell) ?? refuse('is not one that Almirah knows');
    case 'text':
      return /^\d[.,]\d+E\+\d+$/.test(cell)
        ? refuse('was rounded by a spreadsheet. Format its column as text')
        : cell;
  }
}

/** Four chairs at 50 are one item, "Chair × 4", at 200. */
function withQuantity({
  quantity,
  totalPriceMinor,
  ...values
}: Values): Values {
  const count = Number(quantity ?? 1);
  if (!Number.isInteger(count)) {
    bad('quantity', String(count), 'is not a whole number');
  }
  if (count > 1) {
    if (values.name) values.name = `${values.name} × ${count}`;
    for (const field of PER_PIECE) {
      if (field in values) values[field] = Number(values[field]) * count;
    }
  }
  if (totalPriceMinor !== undefined)
    values.purchasePriceMinor ??= totalPriceMinor;
  return values;
}

/** Homebox has no status: it has a flag, a date of sale, and 0 for no sale. */
function withStatus({ archived, ...values }: Values): Values {
  if (values.status) return values;
  if (values.soldPriceMinor === 0) delete values.soldPriceMinor;
  if (values.disposedOn || values.soldPriceMinor) values.status = 'sold';
  else if (archived) values.status = 'archived';
  return values;
}

/** The item fields in a row, or an `EditError` that says what is wrong. */
export function readValues(cells: Cells, conventions: Conventions): Values {
  const currency =
    namedCurrency(cells, conventions.currency) ?? conventions.currency;
  const ofRow = { ...conventions, currency };
  const values: Values = {};
  for (const [field, cell] of filled(cells)) {
    if (!READ_ELSEWHERE.includes(field))
      values[field] = readCell(field, cell, ofRow);
  }
  return withStatus(withQuantity({ ...values, currency }));
}
