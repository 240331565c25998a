import { sumBy } from 'es-toolkit/math';

import { plainWords } from '../../basics/text';
import type { ImportChoices, ImportReading, SheetField } from '../../schemas';
import {
  type DecimalSign,
  readFigure,
  readNumber,
  splitAmount,
} from '../cells/amounts';
import { quoted } from '../cells/texts';
import type { Column } from '../columns/columns';
import { formOf } from '../columns/fields';

import type { Entry } from './entry';

type Basis = NonNullable<ImportChoices['amountsFor']>;

/** A sheet's rows and columns, from which its amounts are understood. */
interface Figures {
  columns: Column[];
  listed: Entry[];
  /** Rows that are no items, totals among them. */
  others: Entry[];
  decimalSign?: DecimalSign;
}

function amountFields(columns: Column[]): SheetField[] {
  return columns.flatMap(({ field }) =>
    field && formOf(field) === 'amount' ? field : [],
  );
}

function countOf({ cells }: Entry): number {
  return readNumber(cells.quantity) ?? 1;
}

/** In hundredths whatever the currency, since figures are only compared. */
function figureOf(
  { cells }: Entry,
  field: SheetField,
  { decimalSign }: Figures,
): number {
  return (
    readFigure(splitAmount(cells[field] ?? '').figure, 'USD', decimalSign) ?? 0
  );
}

function byHeading(field: SheetField, { columns }: Figures): Basis | undefined {
  const heading = columns.find(column => column.field === field)?.heading ?? '';
  const words = plainWords(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (/\b(each|ea|unit|per|einzelpreis|hb purchase)\b/.test(words))
    return 'each';
  const isSum = field === 'totalPriceMinor' || field === 'soldPriceMinor';
  return isSum || /total|extended/.test(words) ? 'all' : undefined;
}

/** Whether one column is the quantity times another, in all of these rows that have both. */
function isProduct(
  all: SheetField,
  each: SheetField,
  rows: Entry[],
  figures: Figures,
): boolean {
  const both = rows.filter(
    ({ cells }) => all !== each && cells[all] && cells[each],
  );
  return (
    both.length > 0 &&
    both.every(row => {
      const product = figureOf(row, each, figures) * countOf(row);
      return Math.abs(figureOf(row, all, figures) - product) <= countOf(row);
    })
  );
}

function byArithmetic(
  field: SheetField,
  several: Entry[],
  figures: Figures,
): Basis | undefined {
  const fields = amountFields(figures.columns);
  if (fields.some(other => isProduct(field, other, several, figures)))
    return 'all';
  if (fields.some(other => isProduct(other, field, several, figures)))
    return 'each';
  const total = sumBy(
    figures.listed,
    row => figureOf(row, field, figures) * countOf(row),
  );
  const isTotalled =
    total > 0 &&
    figures.others.some(row => figureOf(row, field, figures) === total);
  return isTotalled ? 'each' : undefined;
}

/** Which amounts are for one of several things. Where nothing says, the owner is asked. */
export function amountsPerPiece(
  figures: Figures,
  answer: Basis = 'each',
): { perPiece: SheetField[]; amountQuestion: ImportReading['amountQuestion'] } {
  const several = figures.listed.filter(
    row => countOf(row) > 0 && countOf(row) !== 1,
  );
  const perPiece: SheetField[] = [];
  let amountQuestion: ImportReading['amountQuestion'] = null;
  for (const field of amountFields(figures.columns)) {
    const example = several.find(row => figureOf(row, field, figures) > 0);
    if (!example) continue;
    const basis =
      byHeading(field, figures) ?? byArithmetic(field, several, figures);
    if ((basis ?? answer) === 'each') perPiece.push(field);
    if (basis) continue;
    const { name, [field]: text } = example.cells;
    amountQuestion ??= {
      name: quoted(name),
      text: quoted(text),
      quantity: countOf(example),
    };
  }
  return { perPiece, amountQuestion };
}

/** On a claim form, "Total cost" only multiplies what one would cost to replace. */
export function totalIsNoPrice(figures: Figures): boolean {
  const fields = amountFields(figures.columns);
  const total = figures.columns.find(
    ({ field }) => field === 'totalPriceMinor',
  );
  if (
    !total ||
    /paid|purchase/i.test(total.heading) ||
    fields.includes('purchasePriceMinor')
  )
    return false;
  return fields.some(
    field =>
      byHeading(field, figures) === 'each' ||
      isProduct('totalPriceMinor', field, figures.listed, figures),
  );
}
