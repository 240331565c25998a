import { formatDay } from '../../../basics/dates';
import { formatMoney } from '../../../basics/money';
import { listWords } from '../../../basics/text';
import type { ListType } from '../../../schemas';
import { CONDITION_LABELS } from '../../browse';
import type { AmountField } from '../contents';
import type { Line } from '../lines';

import { type Content, joined, markup, typed } from './markup';

export interface ReportOptions {
  locale: string;
  /** The owner's e-mail address. */
  owner: string;
  /** Thumbnails in base 64, by item id. */
  pictures: ReadonlyMap<string, string>;
}

export interface Column {
  heading: string;
  /** In points. The column without one takes what is left. */
  width?: number;
  /** Set on columns of money, which are totalled. */
  amount?: AmountField;
  cell(line: Line, options: ReportOptions): Content;
}

export const ESTIMATE_MARK = 'est.';
const UNKNOWN = markup`<span class="quiet">–</span>`;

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
    width: 82,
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

const picture: Column = {
  heading: '',
  width: 42,
  cell({ itemId }, { pictures }) {
    const base64 = pictures.get(itemId);
    return base64
      ? markup`<img class="picture" alt="" src="data:image/jpeg;base64,${base64}">`
      : markup`<span class="picture"></span>`;
  },
};

const tick: Column = {
  heading: '',
  width: 14,
  cell: ({ packed }) =>
    markup`<svg class="tick" viewBox="0 0 12 12">${packed && markup`<path d="M2.5 6.2 5 8.7l4.5-5.2"/>`}</svg>`,
};

const description: Column = {
  heading: 'Item',
  cell({ name, brand, model, serial, condition, missing }) {
    const make = [brand, model].filter(Boolean).join(' ');
    const state = `${CONDITION_LABELS[condition]} condition`;
    return [
      markup`<b>${typed(name)}</b>`,
      markup`<small>${joined([typed(make), state], ' · ')}</small>`,
      serial && markup`<small>Serial ${typed(serial)}</small>`,
      missing.length > 0 &&
        markup`<small class="missing">No ${listWords(missing, 'or')} on record</small>`,
    ];
  },
};

const bought: Column = {
  heading: 'Bought',
  width: 68,
  cell: ({ purchaseDate }) =>
    purchaseDate ? formatDay(purchaseDate) : UNKNOWN,
};
const paid = money('Paid', 'purchasePriceMinor');

export const COLUMNS: Record<ListType, Column[]> = {
  moving: [
    tick,
    { heading: 'Item', cell: line => markup`<b>${typed(line.name)}</b>` },
    { heading: 'Room', width: 120, cell: line => typed(line.room) },
    money('Value', 'valueMinor'),
  ],
  donation: [picture, description, bought, paid, money('Value', 'valueMinor')],
  report: [
    picture,
    description,
    bought,
    paid,
    money('Current value', 'valueMinor'),
    money('Replacement cost', 'replacementCostMinor'),
  ],
};
