import { formatDay } from '../../../basics/dates';
import { formatCount, listWords, plural } from '../../../basics/text';
import { type AmountField, type Contents, totalsOf } from '../contents';
import type { Line } from '../lines';

import { ESTIMATE_MARK, isEstimated, type Printing } from './columns';
import { type Content, markup } from './markup';

const AMOUNT_NOUNS: Record<AmountField, string> = {
  purchasePriceMinor: 'price',
  valueMinor: 'value',
  replacementCostMinor: 'replacement cost',
};

function figure(label: string, values: string[], note?: Content): Content {
  const shown = values.map(
    (value, at) => markup`<b>${at > 0 && '+ '}${value}</b>`,
  );
  return (
    values.length > 0 &&
    markup`<div><small>${label}</small>${shown}<small>${note}</small></div>`
  );
}

function estimatedShare(
  lines: Line[],
  amount: AmountField,
  locale: string,
): Content {
  const known = lines.filter(line => line[amount] !== null);
  const estimated = known.filter(line => isEstimated(line, amount));
  if (estimated.length === known.length) return 'Estimated';
  return (
    estimated.length > 0 &&
    `${listWords(totalsOf(estimated, amount, locale))} estimated`
  );
}

export function figures(
  { list, lines, sections }: Contents,
  { columns, locale }: Printing,
): Content {
  const counted = (label: string, things: unknown[]): Content =>
    figure(label, [formatCount(things.length)]);
  return markup`<div class="figures">${[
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
    columns.map(
      ({ heading, amount }) =>
        amount &&
        figure(
          heading,
          totalsOf(lines, amount, locale),
          estimatedShare(lines, amount, locale),
        ),
    ),
  ]}</div>`;
}

/** How the figures were reached, and what their totals leave out. */
export function basis(
  { lines, valuedOn }: Contents,
  { columns }: Printing,
): Content {
  const amounts = columns.flatMap(column => column.amount ?? []);
  const leftOut = amounts.flatMap(amount => {
    const count = lines.filter(line => line[amount] === null).length;
    return count > 0
      ? `${plural(count, 'item')} with no ${AMOUNT_NOUNS[amount]}`
      : [];
  });
  const sentences = [
    `Values are as of ${formatDay(valuedOn)}: the owner’s figure or an estimate, or else the price paid less straight-line depreciation.`,
    amounts.includes('replacementCostMinor') &&
      'Replacement cost is the price of the same thing new.',
    lines.some(line => line.quantity > 1) &&
      'Each amount is for the whole quantity.',
    amounts.some(amount => lines.some(line => isEstimated(line, amount))) &&
      `Figures marked “${ESTIMATE_MARK}” are estimates, not appraisals.`,
    leftOut.length > 0 &&
      `A total leaves out the items that lack its figure: ${listWords(leftOut)}.`,
  ];
  return markup`<small class="basis">${sentences.filter(Boolean).join(' ')}</small>`;
}
