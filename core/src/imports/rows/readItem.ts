import {
  isOwned,
  type Item,
  itemSchema,
  keepsLoan,
  type SheetField,
  sheetItemSchema,
} from '../../schemas';
import {
  currencyOf,
  isAmount,
  readFigure,
  readNumber,
  splitAmount,
} from '../cells/amounts';
import { readChoice, readFlag } from '../cells/choices';
import { inThePast, readsBothWays } from '../cells/days';
import { shortName } from '../cells/texts';
import { formOf } from '../columns/fields';
import type { Household } from '../existing';

import type { Conventions } from './conventions';
import type { Entry } from './entry';

export interface ReadingRules extends Conventions {
  home: Household;
  isOurs: boolean;
  /** The amounts to multiply by the quantity. */
  perPiece: SheetField[];
}

type Values = Partial<Record<SheetField, unknown>>;

/** A cell's value, or why it has none. */
type Read = { value: unknown } | { why: string };

const MAX_NAME_LENGTH = itemSchema.shape.name.maxLength ?? Infinity;
const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/;
/** A list or a phrase, of which a fixed choice holds only the gist. */
const SAYS_MORE = /[,;/(&+%]| .* /;

/** "Dusty pink" and "merino wool" say more in two words. */
const SHADED: SheetField[] = ['colour', 'pattern', 'fabric'];

function either(value: unknown, why: string): Read {
  return value === null || value === undefined ? { why } : { value };
}

/**
 * The currency that a row or its sheet names. An item has one, so amounts in
 * any other move to the notes.
 */
function settleCurrency(entry: Entry, rules: ReadingRules): string | undefined {
  const usual = rules.currency ?? rules.home.currency;
  const amounts = entry
    .filled()
    .filter(([field]) => formOf(field) === 'amount');
  const written = entry.cells.currency;
  let named = written && currencyOf(written, usual);
  if (written && !named) {
    entry.moveToNotes(
      'currency',
      'is not a currency, so the amounts are not read',
    );
    amounts.forEach(([field]) => entry.moveToNotes(field));
    return undefined;
  }
  for (const [field, cell] of amounts) {
    const { mark } = splitAmount(cell);
    const marked = mark
      ? currencyOf(mark, named ?? usual)
      : !written && rules.headedIn[field];
    if (!marked) continue;
    named ??= marked;
    const headed = rules.headedIn[field] ?? marked;
    if (marked !== named) entry.moveToNotes(field, `is not in ${named}`);
    else if (marked !== headed)
      entry.copyToNotes(
        field,
        `is read as ${marked}, though its heading says ${headed}`,
      );
  }
  return named ?? rules.currency;
}

function readDay(
  field: SheetField,
  cell: string,
  { dateOrder, readDate, home }: ReadingRules,
): Read {
  const readings = readDate(cell);
  if (readsBothWays(readings) && !dateOrder)
    return { why: 'could have the day or the month first' };
  const day =
    (dateOrder && readings[dateOrder]) ??
    readings['day-first'] ??
    readings['month-first'];
  const isPast = field === 'purchaseDate' || field === 'disposedOn';
  return either(
    day && isPast ? inThePast(day, cell, home.today) : day,
    'is not a date',
  );
}

function readCell(
  field: SheetField,
  cell: string,
  currency: string,
  rules: ReadingRules,
): Read {
  switch (formOf(field)) {
    case 'amount':
      return either(
        isAmount(cell)
          ? readFigure(splitAmount(cell).figure, currency, rules.decimalSign)
          : null,
        'is not an amount',
      );
    case 'number':
      return either(readNumber(cell), 'is not a number');
    case 'day':
      return readDay(field, cell, rules);
    case 'flag':
      return either(readFlag(cell), 'is not yes or no');
    case 'choice':
      return either(readChoice(field, cell), 'is not one that Almirah knows');
    case 'text':
      return field !== 'name' && ROUNDED_CODE.test(cell)
        ? { why: 'was rounded by a spreadsheet. Format its column as text' }
        : { value: cell };
  }
}

function readCells(
  entry: Entry,
  currency: string,
  rules: ReadingRules,
): Values {
  const values: Values = {};
  for (const [field, cell] of entry.filled()) {
    if (field === 'currency') continue;
    const read = readCell(field, cell, currency, rules);
    if ('why' in read) {
      entry.moveToNotes(field, read.why);
      continue;
    }
    values[field] = read.value;
    const saysMore =
      SAYS_MORE.test(cell) || (SHADED.includes(field) && cell.includes(' '));
    if (formOf(field) === 'choice' && !rules.isOurs && saysMore)
      entry.copyToNotes(field);
  }
  return values;
}

/** An item's amounts are for all of its pieces: four chairs at 50 cost 200. */
function forAllPieces(
  values: Values,
  entry: Entry,
  { perPiece }: ReadingRules,
): Values {
  for (const field of perPiece) {
    if (field in values)
      values[field] = Math.round(
        Number(values[field]) * Number(values.quantity || 1),
      );
  }
  if (values.quantity === 0) delete values.quantity;
  const { totalPriceMinor } = values;
  if (totalPriceMinor === undefined) return values;
  delete values.totalPriceMinor;
  values.purchasePriceMinor ??= totalPriceMinor;
  entry.cells.purchasePriceMinor ??= entry.cells.totalPriceMinor;
  // With tax or postage, the total says something that the price does not.
  if (values.purchasePriceMinor !== totalPriceMinor)
    entry.copyToNotes('totalPriceMinor');
  return values;
}

/** Homebox has no status: it has a flag, and a date and price of sale. */
function withStatus({ archived, ...values }: Values): Values {
  if (values.status) return values;
  if (values.disposedOn || values.soldPriceMinor) values.status = 'sold';
  else if (archived) values.status = 'archived';
  else if (values.lentTo || values.lentUntil) values.status = 'lent';
  return values;
}

/** Takes out what an item cannot hold, or would not keep with its status. */
function fitted(values: Values, entry: Entry): Values {
  function drop(field: SheetField, why: string): void {
    if (!(field in values)) return;
    entry.moveToNotes(field, why);
    delete values[field];
  }
  const name = String(values.name);
  if (name.length > MAX_NAME_LENGTH) {
    entry.copyToNotes('name');
    values.name = shortName(name);
  }
  if (isOwned(values as Pick<Item, 'status'>))
    drop('disposedOn', 'is for something that has gone');
  if (!keepsLoan(values as Pick<Item, 'status'>)) {
    drop('lentTo', 'is for something that is lent');
    drop('lentUntil', 'is for something that is lent');
  }
  for (const { path } of sheetItemSchema.safeParse(values).error?.issues ??
    []) {
    const field = path[0] as SheetField;
    drop(
      field,
      formOf(field) === 'text'
        ? 'is too long'
        : 'is not a number that fits there',
    );
  }
  return values;
}

/** The values in a row's cells. One that cannot be read costs only itself. */
export function readValues(entry: Entry, rules: ReadingRules): Values {
  const currency = settleCurrency(entry, rules);
  const values = readCells(entry, currency ?? rules.home.currency, rules);
  if (currency) values.currency = currency;
  return fitted(withStatus(forAllPieces(values, entry, rules)), entry);
}
