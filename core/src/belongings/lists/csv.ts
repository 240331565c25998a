import { writeCsv } from '../../basics/csv';
import { amountText } from '../../basics/money';
import type { ItemList, ListType } from '../../schemas';
import { CONDITION_LABELS } from '../browse';

import type { AmountField, Contents } from './contents';
import type { Line } from './lines';

type Column = (line: Line, list: ItemList) => string | number | null;

const yesOrNo = (yes: boolean): string => (yes ? 'Yes' : 'No');

function amount(field: AmountField): Column {
  return ({ currency, [field]: minor }) =>
    minor === null ? null : amountText(minor, currency);
}

const COLUMNS = {
  Name: line => line.name,
  Room: line => line.room,
  Category: line => line.category,
  'Box label': line => line.boxLabel,
  Packed: line => yesOrNo(line.packed),
  Brand: line => line.brand,
  Model: line => line.model,
  'Serial number': line => line.serial,
  Condition: line => CONDITION_LABELS[line.condition],
  'Purchase date': line => line.purchaseDate,
  'Purchase price': amount('purchasePriceMinor'),
  Value: amount('valueMinor'),
  'Value is an estimate': line => yesOrNo(line.valueIsEstimate),
  'Replacement cost': amount('replacementCostMinor'),
  'Replacement is an estimate': line =>
    yesOrNo(line.replacementIsEstimate && line.replacementCostMinor !== null),
  Currency: line => line.currency,
  Quantity: line => line.quantity,
  Place: line => line.place,
  Papers: line => line.papers.map(paper => paper.name).join('; '),
  Recipient: (_, list) => list.recipient,
  'Donation date': (_, list) => list.date,
} satisfies Record<string, Column>;

const HEADINGS: Record<ListType, (keyof typeof COLUMNS)[]> = {
  moving: [
    'Name',
    'Room',
    'Box label',
    'Value',
    'Currency',
    'Packed',
    'Quantity',
  ],
  donation: [
    'Name',
    'Category',
    'Condition',
    'Purchase date',
    'Purchase price',
    'Value',
    'Currency',
    'Recipient',
    'Donation date',
    'Quantity',
  ],
  report: [
    'Name',
    'Room',
    'Category',
    'Brand',
    'Model',
    'Serial number',
    'Condition',
    'Purchase date',
    'Purchase price',
    'Value',
    'Value is an estimate',
    'Replacement cost',
    'Replacement is an estimate',
    'Currency',
    'Quantity',
    'Place',
    'Papers',
  ],
  trip: ['Name', 'Room', 'Packed'],
};

export function listCsv({ list, lines }: Contents): string {
  const headings = HEADINGS[list.type];
  const columns = headings.map((heading): Column => COLUMNS[heading]);
  return writeCsv([
    headings,
    ...lines.map(line => columns.map(column => column(line, list))),
  ]);
}
