import { isCurrency } from '../../basics/money';
import { capitalise, plainWords } from '../../basics/text';
import type { SheetField } from '../../schemas';
import { onOneLine, quoted } from '../cells/texts';

import { formOf, headingsOf, SHEET_FIELDS } from './fields';

const MAX_HEADING_LENGTH = 100;

/** "HB.purchase_price", "PurchasePrice" and "Purchase price (€)" are alike. */
export function plainHeading(heading: string): string {
  const spaced = heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKC')
    .replace(/[ _][A-Z]{3}$/, code => (isCurrency(code.slice(1)) ? '' : code))
    .replace(/^HB\.(field\.)?|[([][^)\]]*|[€₹₽]/gi, ' ')
    .replace('#', ' number ')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return plainWords(spaced);
}

interface Meaning {
  field: SheetField;
  /** 0 for our own heading, and more the less likely it is. */
  rank: number;
}

const MEANINGS = new Map<string, Meaning[]>();
for (const field of SHEET_FIELDS) {
  headingsOf(field)
    .map(heading => plainHeading(heading).replace(/ /g, ''))
    .forEach((key, rank) =>
      MEANINGS.set(key, [...(MEANINGS.get(key) ?? []), { field, rank }]),
    );
}

/** The rank of a heading that is known only by some of its words. */
export const BY_WORDING = 50;

const BOUGHT = '(purchased?|bought|acquired|acquisition|ordered)';
const WHEN = '(date|year|month|when)';

/** For the long headings of printed forms. The first that fits decides. */
const WORDINGS: [SheetField, RegExp][] = [
  ['story', /\b(notes?|comments?)$/],
  [
    'purchaseDate',
    new RegExp(`\\b(${WHEN} .*${BOUGHT}|${BOUGHT} .*${WHEN})\\b`),
  ],
  ['warrantyEnd', /^(warranty|guarantee) (end|exp|valid)/],
  [
    'replacementCostMinor',
    /\b(replacement (cost|value|price)|to replace|rcv)\b/,
  ],
  ['resaleValueMinor', /\bresale (value|price)/],
  [
    'totalPriceMinor',
    /^(total|extended) (purchase |original )?(price|cost)|^(price|cost) total/,
  ],
  [
    'purchasePriceMinor',
    /\b(purchased?|original|acquisition) (price|cost|amount|value)|^(item|unit) (price|cost)|^(price|cost) (each|ea|per|when|at|paid|in|incl\w*)\b/,
  ],
  [
    'estValueMinor',
    /\b(acv|(current|estimated|est|approx\w*|market|cash|appraised|present|total|unit|item) (value|worth))\b|^value (each|per|today|now|in|of)\b/,
  ],
  [
    'quantity',
    /^(qty|quantity) (owned|lost|on hand|in stock|purchased|ordered)|^(no|number) of (items|pieces|units|copies)/,
  ],
  ['serial', /\bserial\b/],
  ['barcode', /^barcode .*data$/],
  [
    'name',
    /^(item|product|book|album|game|property|detailed) (name|description|title)|^(name|description) of (the )?(item|property|article|contents|goods)|^item (or|and) /,
  ],
  [
    'brand',
    /^(brand|manufacturer|make) (or|and|name|manufacturer|brand|make)\b/,
  ],
  ['model', /^model (or|and|number|no)\b/],
  ['room', /^room (or|and|name)\b|^location (room|in)\b/],
  ['place', /^sub ?folder/],
  ['condition', /\bcondition\b/],
];
const MAX_WORDS = 8;

/** "Unit price tax" and "Cost per wear" are no prices. "Cost before tax" is one. */
const OTHER_AMOUNT =
  /(price|cost|value) (tax|vat)|\b(shipping|discount|less)\b|\bper (?!item|unit|piece)/;

/** What a heading may stand for. */
export function meaningsOf(heading: string): Meaning[] {
  const plain = plainHeading(heading);
  const exact = MEANINGS.get(plain.replace(/ /g, ''));
  if (exact) return exact;
  if (plain.split(' ').length > MAX_WORDS) return [];
  const [field] = WORDINGS.find(([, wording]) => wording.test(plain)) ?? [];
  if (!field || (formOf(field) === 'amount' && OTHER_AMOUNT.test(plain)))
    return [];
  return [{ field, rank: BY_WORDING }];
}

export function means(heading: string, field: SheetField): boolean {
  return meaningsOf(heading).some(meaning => meaning.field === field);
}

/** A heading as it stands in an item's notes: "HB.purchase_from" as "Purchase from". */
export function noteLabel(heading: string): string {
  const bare = heading.replace(/^HB\.(field\.)?|:/gi, '').replace(/_/g, ' ');
  return capitalise(onOneLine(quoted(bare)).trim());
}

/** Whether the rows are books, records or films, whose titles may name anything. */
export function listsWorks(headings: string[]): boolean {
  const hasMaker = headings.some(heading =>
    /^((primary )?(author|artist|director)s?|creators|isbn.*)$/.test(
      plainHeading(heading),
    ),
  );
  const hasMake = headings.some(
    heading => means(heading, 'brand') || means(heading, 'serial'),
  );
  return hasMaker && !hasMake;
}
