import { formatDay } from '../../../basics/dates';
import { formatCount, plural } from '../../../basics/text';
import { type Contents, type Section, totalsOf } from '../contents';
import { LIST_TYPE_LABELS, particularsOf } from '../labels';

import {
  type Column,
  COLUMNS,
  ESTIMATE_MARK,
  isEstimated,
  type ReportOptions,
} from './columns';
import { type Content, joined, type Markup, markup, typed } from './markup';
import { STYLE } from './style';

/** A section this short moves whole to the next page rather than split. */
const SHORT_SECTION = 3;

function figure(label: string, values: string[]): Content {
  const shown = values.map(
    (value, at) => markup`<b>${at > 0 && '+ '}${value}</b>`,
  );
  return (
    values.length > 0 && markup`<div><small>${label}</small>${shown}</div>`
  );
}

function figures(contents: Contents, { locale }: ReportOptions): Content {
  const { list, lines, sections } = contents;
  const counted = (label: string, things: unknown[]): Content =>
    figure(label, [formatCount(things.length)]);
  return [
    counted('Items', lines),
    list.type === 'moving' && [
      counted(
        'Boxes',
        sections.filter(section => section.name),
      ),
      counted(
        'Packed',
        lines.filter(line => line.packed),
      ),
    ],
    COLUMNS[list.type].map(
      ({ heading, amount }) =>
        amount && figure(heading, totalsOf(lines, amount, locale)),
    ),
  ];
}

function basis({ list, lines, valuedOn }: Contents): string {
  const estimated = COLUMNS[list.type].some(
    ({ amount }) => amount && lines.some(line => isEstimated(line, amount)),
  );
  const unvalued = lines.filter(line => line.valueMinor === null).length;
  const unproven = lines.filter(line => line.missing.length > 0).length;
  return [
    `Values are as of ${formatDay(valuedOn)}: the owner’s own figure, or else the price paid less straight-line depreciation.`,
    estimated &&
      `Figures marked “${ESTIMATE_MARK}” are estimates, not appraisals.`,
    unvalued > 0 &&
      `${plural(unvalued, 'item has', 'items have')} no value yet.`,
    unproven > 0 &&
      `${plural(unproven, 'item lacks', 'items lack')} some proof, as noted below.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The title sits in the table's head, so it repeats on every page. */
function table(
  { title, lines }: Section,
  columns: Column[],
  options: ReportOptions,
): Markup {
  const cells = (contentOf: (column: Column) => Content): Content =>
    columns.map(
      column =>
        markup`<td class="${column.amount && 'amount'}">${contentOf(column)}</td>`,
    );
  const subtotal = ({ amount, width }: Column): Content =>
    amount
      ? joined(totalsOf(lines, amount, options.locale), markup`<br>`)
      : !width && 'Total';

  return markup`<table class="${lines.length <= SHORT_SECTION && 'short'}">
    ${columns.map(({ width }) => markup`<col style="width: ${width ? `${width}pt` : 'auto'}">`)}
    <thead>
      <tr class="title"><th colspan="${String(columns.length)}">
        ${typed(title)}<span class="quiet">${plural(lines.length, 'item')}</span>
      </th></tr>
      <tr class="headings">
        ${columns.map(({ heading, amount }) => markup`<th class="${amount && 'amount'}">${heading}</th>`)}
      </tr>
    </thead>
    ${lines.map(line => markup`<tr>${cells(column => column.cell(line, options))}</tr>`)}
    ${lines.length > 1 && markup`<tr class="subtotal">${cells(subtotal)}</tr>`}
  </table>`;
}

/** Beside the totals, since at the end they could be left alone on a page. */
const SIGNATURES = markup`<div class="signatures">
  <small>Given by</small><small>Received by</small><small>Date</small>
</div>`;

/** A self-contained page that runs no script and fetches nothing. */
export function reportHtml(contents: Contents, options: ReportOptions): string {
  const { list, sections } = contents;
  const particulars = [...particularsOf(list), `Prepared by ${options.owner}`];
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${list.title}</title>
  ${STYLE}
</head>
<body>
  <p class="kind">${LIST_TYPE_LABELS[list.type]}</p>
  <h1>${typed(list.title)}</h1>
  <p class="quiet">${joined(particulars.map(typed), ' · ')}</p>
  <div class="figures">${figures(contents, options)}</div>
  <small>${basis(contents)}</small>
  ${list.type === 'donation' && SIGNATURES}
  ${sections.map(section => table(section, COLUMNS[list.type], options))}
</body>
</html>`.source;
}
