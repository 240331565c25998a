import { formatDay } from '../../../basics/dates';
import { formatMoney } from '../../../basics/money';
import { formatCount, plural } from '../../../basics/text';
import type { ListType } from '../../../schemas';
import { CONDITION_LABELS } from '../../browse';
import type { AmountField } from '../contents';
import type { Line } from '../lines';

import { type Content, joined, markup, typed } from './markup';

export interface ReportOptions {
  locale: string;
  /** The owner's e-mail address. */
  owner: string;
  /** Those of `picturesPrinted` that could be had, in base 64. */
  pictures: ReadonlyMap<string, string>;
}

export interface Printing extends ReportOptions {
  columns: Column[];
  /** What the appendix, or a claim, calls each line. */
  numbers: ReadonlyMap<Line, string>;
}

export interface Column {
  heading: string;
  /** In points. The column without one takes what is left. */
  width?: number;
  /** Set on columns of money, which are totalled. */
  amount?: AmountField;
  alignsRight?: boolean;
  /** Set on a column that is left out unless some line needs it. */
  isNeededBy?(line: Line): boolean;
  cell(line: Line, printing: Printing): Content;
}

export const ESTIMATE_MARK = 'est.';
const UNKNOWN = markup`<span class="quiet">&ndash;</span>`;

export function isEstimated(line: Line, field: AmountField): boolean {
  if (line[field] === null || field === 'purchasePriceMinor') return false;
  return field === 'valueMinor'
    ? line.valueIsEstimate
    : line.replacementIsEstimate;
}

function money(heading: string, amount: AmountField): Column {
  return {
    heading,
    amount,
    width: 74,
    cell(line, { locale }) {
      const minor = line[amount];
      if (minor === null) return UNKNOWN;
      return [
        isEstimated(line, amount) &&
          markup`<i class="quiet">${ESTIMATE_MARK}</i> `,
        formatMoney(minor, line.currency, locale),
      ];
    },
  };
}

export function image(
  key: string | undefined,
  { pictures }: Printing,
): Content {
  const base64 = key && pictures.get(key);
  return base64 && markup`<img alt="" src="data:image/jpeg;base64,${base64}">`;
}

export const NUMBER: Column = {
  heading: 'No.',
  width: 22,
  cell: (line, { numbers }) =>
    markup`<span class="quiet number">${numbers.get(line)}</span>`,
};

const picture: Column = {
  heading: '',
  width: 52,
  cell: ({ photoKeys: [key] }, printing) =>
    markup`<span class="picture">${image(key, printing)}</span>`,
};

const tick: Column = {
  heading: '',
  width: 14,
  cell: ({ packed }) =>
    markup`<svg class="tick" viewBox="0 0 12 12">${packed && markup`<path d="M2.5 6.2 5 8.7l4.5-5.2"/>`}</svg>`,
};

const description: Column = {
  heading: 'Item',
  cell({ name, brand, model, serial, condition, papers }) {
    const make = [brand, model].filter(Boolean).join(' ');
    const state = `${CONDITION_LABELS[condition]} condition`;
    return [
      markup`<b>${typed(name)}</b>`,
      markup`<small>${joined([typed(make), state], ' · ')}</small>`,
      serial && markup`<small>Serial ${typed(serial)}</small>`,
      papers.length > 0 &&
        markup`<small class="papers">${plural(papers.length, 'paper')} in the appendix</small>`,
    ];
  },
};

const quantity: Column = {
  heading: 'Qty',
  width: 32,
  alignsRight: true,
  isNeededBy: line => line.quantity > 1,
  cell: line => formatCount(line.quantity),
};

const bought: Column = {
  heading: 'Bought',
  width: 68,
  alignsRight: true,
  isNeededBy: line => line.purchaseDate !== null,
  cell: ({ purchaseDate }) =>
    purchaseDate ? formatDay(purchaseDate) : UNKNOWN,
};

const paid: Column = {
  ...money('Paid', 'purchasePriceMinor'),
  isNeededBy: line => line.purchasePriceMinor !== null,
};

export const COLUMNS: Record<ListType, Column[]> = {
  moving: [
    tick,
    { heading: 'Item', cell: line => markup`<b>${typed(line.name)}</b>` },
    quantity,
    { heading: 'Room', width: 120, cell: line => typed(line.room) },
    money('Value', 'valueMinor'),
  ],
  donation: [
    picture,
    description,
    quantity,
    bought,
    paid,
    money('Value', 'valueMinor'),
  ],
  report: [
    NUMBER,
    picture,
    description,
    quantity,
    bought,
    paid,
    money('Current value', 'valueMinor'),
    money('Replacement cost', 'replacementCostMinor'),
  ],
  trip: [tick, description],
};
