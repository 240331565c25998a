import { codeKey } from '../../basics/barcodes';
import { exponentOf, rescale } from '../../basics/money';
import { plainWords } from '../../basics/text';
import type { SheetItem } from '../../schemas';
import { nameKey } from '../existing';
import { headingOf } from '../story';

/** Release 1.0.0 imported four chairs as "Chair × 4". */
export const COUNT_IN_NAME = / × \d+$/;

/** What tells one thing from another, spelt for comparing. Unknown is empty. */
export interface Identity {
  name: string;
  serial: string;
  barcode: string;
  brand: string;
  model: string;
  colour: string;
  room: string;
  bought: string;
  status: string;
  story: string;
  price: Money | null;
}

type Money = [amountMinor: number, currency: string];

export function identityOf(item: SheetItem): Identity {
  const { purchasePriceMinor: price, currency = '' } = item;
  const plain = (text?: string | null): string =>
    text ? plainWords(text) : '';
  // Spreadsheets drop leading zeros, and "see receipt" is no serial number.
  const serial = plain(item.serial).replace(/ |^0+/g, '');
  return {
    name: nameKey(item.name.replace(COUNT_IN_NAME, '')),
    serial: /\d/.test(serial) ? serial : '',
    barcode: item.barcode ? codeKey(item.barcode) : '',
    brand: plain(item.brand),
    model: plain(item.model),
    colour: item.clothing?.colour ?? '',
    room: nameKey(item.room ?? ''),
    bought: item.purchaseDate ?? '',
    status: item.status ?? '',
    story: item.story ?? '',
    price: price == null ? null : [price, currency],
  };
}

/** Changing an item's currency keeps its figures, so only they are compared. */
export function isSameFigure(
  [one, oneIn]: Money,
  [other, otherIn]: Money,
): boolean {
  return (
    rescale(one, oneIn, otherIn) === other ||
    rescale(other, otherIn, oneIn) === one
  );
}

/** The price in whole units, to look things up by. */
export function roundPrice({ price }: Identity): number {
  return price ? Math.round(price[0] / 10 ** exponentOf(price[1])) : 0;
}

/** Whether both have a note under one heading, such as Author, and it differs. */
function notesClash(row: string, held: string): boolean {
  if (!row || !held || row === held) return false;
  const lines = held.split('\n');
  const headings = new Set(lines.map(headingOf).filter(Boolean));
  return row
    .split('\n')
    .some(line => headings.has(headingOf(line)) && !lines.includes(line));
}

const DETAILS = [
  'brand',
  'model',
  'colour',
  'room',
  'bought',
  'status',
] as const;

/** In how many details two things disagree. What only one of them says is no disagreement. */
export function differences(row: Identity, held: Identity): number {
  const clash = (key: keyof Identity): boolean =>
    Boolean(row[key] && held[key] && row[key] !== held[key]);
  if (clash('serial') || clash('barcode')) return Infinity;
  return [
    ...DETAILS.map(clash),
    row.price && held.price && !isSameFigure(row.price, held.price),
    notesClash(row.story, held.story),
  ].filter(Boolean).length;
}
