import { isCurrency } from '../basics/money';
import { plainWords } from '../basics/text';
import type { SheetField } from '../schemas';

export type Kind = 'text' | 'amount' | 'day' | 'number' | 'flag' | 'choice';

/** A label, which is our own heading; a kind; other headings, likeliest first. */
type Entry = [label: string, kind: Kind, headings?: string];

const FIELDS: Record<SheetField, Entry> = {
  name: [
    'Name',
    'text',
    'item name, item, items, product name, product, title, article, thing, object, asset, asset name, piece, garment, item description, description, what, nom, nombre, artikel, bezeichnung, nazwa',
  ],
  category: [
    'Category',
    'text',
    'item category, categories, group, collection, labels, tags, type, kind, kategorie, categorie, categoria',
  ],
  room: [
    'Room',
    'text',
    'location, room area, room location, place, area, where, stored in, raum, zimmer, ort',
  ],
  status: ['Status', 'choice', 'state'],
  condition: ['Condition', 'choice', 'state, quality'],
  brand: [
    'Brand',
    'text',
    'manufacturer, make, maker, designer, make model, brand model, marke, marque, marca',
  ],
  model: ['Model', 'text', 'model number, model no, model name, modell'],
  serial: [
    'Serial number',
    'text',
    'serial, serial no, serial number id number, sn, s n',
  ],
  barcode: ['Barcode', 'text', 'bar code, ean, upc, gtin, isbn'],
  purchaseDate: [
    'Purchase date',
    'day',
    'date purchased, date of purchase, purchased, purchased on, purchase time, date bought, bought on, bought, date acquired, acquired, date, purchase year, year bought, year, kaufdatum, datum, date d achat, fecha',
  ],
  purchasePriceMinor: [
    'Purchase price',
    'amount',
    'price paid, unit price, price each, unit cost, price, paid, purchase cost, original price, original cost, cost, amount paid, bought for, kaufpreis, preis, prix, precio, prijs, cena',
  ],
  currency: ['Currency', 'choice', 'currency code, ccy, wahrung, devise'],
  quantity: [
    'Quantity',
    'number',
    'qty, count, units, how many, number of items, anzahl, menge',
  ],
  totalPriceMinor: ['Total price', 'amount', 'total cost, total paid, total'],
  estValueMinor: [
    'Estimated value',
    'amount',
    'estimated current value, current value, est value, value, worth, market value, appraised value, wert, valeur, valor',
  ],
  resaleValueMinor: ['Resale value', 'amount', 'resale, resale price'],
  replacementCostMinor: [
    'Replacement cost',
    'amount',
    'replacement value, replacement',
  ],
  lifeYears: ['Life in years', 'number', 'life years, expected life, lifespan'],
  residualPct: ['Residual %', 'number', 'residual pct'],
  warrantyEnd: [
    'Warranty end',
    'day',
    'warranty expires, warranty expiry, warranty expiration, warranty until, warranty ends, warranty',
  ],
  disposedOn: [
    'Sold or given on',
    'day',
    'sold date, sold time, date sold, sold on',
  ],
  soldPriceMinor: ['Sold price', 'amount', 'sold for'],
  archived: ['Archived', 'flag'],
  type: [
    'Garment type',
    'choice',
    'clothing type, sub category, subcategory, type, kind, style',
  ],
  colour: ['Colour', 'choice', 'color, colours, colors'],
  pattern: ['Pattern', 'choice', 'print'],
  season: ['Season', 'choice', 'seasons'],
  formality: ['Formality', 'choice', 'dress code, occasion'],
  sentimental: ['Sentimental', 'flag'],
  story: [
    'Story or notes',
    'text',
    'story, notes, note, comments, comment, remarks, description, details, notizen',
  ],
  insuranceNote: ['Insurance note', 'text', 'insurance, policy, policy number'],
  maintenanceNote: [
    'Maintenance note',
    'text',
    'maintenance, warranty details',
  ],
  resaleNote: ['Resale note', 'text', 'sold notes'],
  id: ['Almirah ID', 'choice', 'id'],
};

export const SHEET_FIELDS = Object.keys(FIELDS) as SheetField[];

export const GARMENT_FIELDS = [
  'type',
  'colour',
  'pattern',
  'season',
  'formality',
] as const;

export function sheetLabel(field: SheetField): string {
  return FIELDS[field][0];
}

export function kindOf(field: SheetField): Kind {
  return FIELDS[field][1];
}

/** "HB.purchase_price", "PurchasePrice" and "Purchase price (€)" are alike. */
function plainHeading(heading: string): string {
  const spaced = heading
    .slice(0, 100)
    .replace(/^HB\.(field\.)?|[([].*[)\]]|[€₹₽]/gi, ' ')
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
  const [label, , others] = FIELDS[field];
  [plainHeading(label), ...(others?.split(', ') ?? [])].forEach(
    (heading, rank) =>
      MEANINGS.set(heading, [
        ...(MEANINGS.get(heading) ?? []),
        { field, rank },
      ]),
  );
}

/** What a heading may stand for. A currency code after it makes no odds. */
export function meaningsOf(heading: string): Meaning[] {
  const bare = heading.replace(/[ _][A-Z]{3}$/, code =>
    isCurrency(code.slice(1)) ? '' : code,
  );
  return MEANINGS.get(plainHeading(bare)) ?? [];
}
