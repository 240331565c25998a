import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { DateOrder, ImportReading } from '../../schemas';
import {
  currencyInHeading,
  currencyOf,
  type DecimalSign,
  provenDecimalSign,
  splitAmount,
} from '../cells/amounts';
import { provenOrder, readingsOf, readsBothWays } from '../cells/days';
import type { Column } from '../columns/columns';
import { formOf } from '../columns/fields';

import type { Cells, Entry } from './entry';

/** How a whole sheet writes its dates and amounts. */
export interface Conventions {
  /** That of amounts with no sign, if the sheet shows one. */
  currency?: string;
  /** The currency in each field's heading. */
  headedIn: Cells;
  decimalSign?: DecimalSign;
  dateOrder?: DateOrder;
  /** It reads each spelling once. */
  readDate: typeof readingsOf;
  dateQuestion: ImportReading['dateQuestion'];
}

/** The currency that most amounts are marked with, if no other is. */
function usualCurrency(amounts: string[], home: string): string | undefined {
  const marks = amounts.map(cell => splitAmount(cell).mark).filter(Boolean);
  const named = uniq(uniq(marks).flatMap(mark => currencyOf(mark, home) ?? []));
  return named.length === 1 && marks.length * 2 > amounts.length
    ? named[0]
    : undefined;
}

export function conventionsOf(
  columns: Column[],
  entries: Entry[],
  home: string,
): Conventions {
  const cellsOf = (form: 'day' | 'amount'): string[] =>
    columns.flatMap(({ field }) =>
      field && formOf(field) === form
        ? entries.flatMap(({ cells }) => cells[field] ?? [])
        : [],
    );

  const readDate = memoize(readingsOf);
  const dates = uniq(cellsOf('day')).map(text => ({
    text,
    readings: readDate(text),
  }));
  const dateOrder = provenOrder(dates.map(({ readings }) => readings));
  const [unclear = null] = dates.flatMap(({ text, readings }) =>
    readsBothWays(readings) ? { text, readings } : [],
  );

  const headedIn: Cells = {};
  for (const { field, heading } of columns) {
    if (field && formOf(field) === 'amount')
      headedIn[field] = currencyInHeading(heading, home);
  }
  const amounts = cellsOf('amount');
  return {
    currency:
      Object.values(headedIn).find(Boolean) ?? usualCurrency(amounts, home),
    headedIn,
    decimalSign: provenDecimalSign(amounts),
    dateOrder,
    readDate,
    dateQuestion: dateOrder ? null : unclear,
  };
}
