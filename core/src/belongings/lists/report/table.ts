import { plural } from '../../../basics/text';
import { type Section, totalsOf } from '../contents';
import type { Line } from '../lines';

import type { Column, Printing } from './columns';
import { type Content, joined, type Markup, markup, typed } from './markup';

export type Heading = Omit<Column, 'cell'>;

/** A table this short moves whole to the next page rather than split. */
const SHORT_TABLE = 4;

function alignment({ amount, alignsRight }: Heading): Content {
  return (amount ?? alignsRight) && 'amount';
}

export function row<C extends Heading>(
  columns: C[],
  contentOf: (column: C) => Content,
  kind?: 'subtotal',
): Markup {
  const cells = columns.map(
    column =>
      markup`<td class="${alignment(column)}">${contentOf(column)}</td>`,
  );
  return markup`<tr class="${kind}">${cells}</tr>`;
}

export function totalCell(
  { amount }: Heading,
  lines: Line[],
  locale: string,
): Content {
  return amount && joined(totalsOf(lines, amount, locale), markup`<br>`);
}

/** The title sits in the table's head, so it repeats on every page. */
export function table(
  title: Content,
  columns: Heading[],
  rows: Content[],
): Markup {
  return markup`<table class="${rows.length <= SHORT_TABLE && 'short'}">
    ${columns.map(({ width }) => markup`<col style="width: ${width ? `${width}pt` : 'auto'}">`)}
    <thead>
      <tr class="title"><th colspan="${String(columns.length)}">${title}</th></tr>
      <tr class="headings">
        ${columns.map(column => markup`<th class="${alignment(column)}">${column.heading}</th>`)}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function sectionTable(
  { title, lines }: Section,
  printing: Printing,
): Markup {
  const { columns, locale } = printing;
  const subtotal = (column: Column): Content =>
    column.width ? totalCell(column, lines, locale) : 'Total';
  return table(
    markup`${typed(title)}<span class="quiet">${plural(lines.length, 'item')}</span>`,
    columns,
    [
      ...lines.map(line => row(columns, column => column.cell(line, printing))),
      lines.length > 1 && row(columns, subtotal, 'subtotal'),
    ],
  );
}
