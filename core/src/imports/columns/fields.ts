import type { SheetField } from '../../schemas';

type Form = 'text' | 'amount' | 'day' | 'number' | 'flag' | 'choice';

/** A label, which is our own heading; its form; other headings, likeliest first. */
type Entry = [label: string, form: Form, headings?: string];

const FIELDS: Record<SheetField, Entry> = {
  name: [
    'Name',
    'text',
    'item name, entry name, item, items, product name, product, title, album, article, thing, things, stuff, object, object name, asset, asset name, piece, garment, item description, description, contents, what, nom, naam, nome, articulo, objet, gegenstand, nombre, artikel, bezeichnung, nazwa',
  ],
  kindId: ['Kind', 'choice'],
  category: [
    'Category',
    'text',
    'item category, categories, group, collection, labels, tags, type, item type, kind, kategorie, categorie, categoria',
  ],
  room: [
    'Room',
    'text',
    'location, room area, room location, primary folder, main folder, folder, area, where, stored in, raum, zimmer, ort, standort, habitacion, ubicacion, emplacement',
  ],
  place: [
    'Place',
    'text',
    'location, sub location, storage location, stored in, shelf, bin, box number, container',
  ],
  status: ['Status', 'choice', 'state'],
  lentTo: ['Lent to', 'text', 'loaned to, borrower, borrowed by'],
  lentUntil: ['Due back', 'day', 'lent until'],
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
    'serial, serial numbers, serial no, seriennummer, serial number id number, sn, s n',
  ],
  barcode: [
    'Barcode',
    'text',
    'bar code, barcodes, ean, upc, gtin, isbn, isbn13, isbn 13, isbn10, isbn 10, isbn uid',
  ],
  purchaseDate: [
    'Purchase date',
    'day',
    'date purchased, date of purchase, purchased, purchased on, purchase time, date bought, bought on, bought, date acquired, acquired, order date, purchase year, year bought, kaufdatum, date d achat, fecha de compra',
  ],
  purchasePriceMinor: [
    'Purchase price',
    'amount',
    'price paid, unit price, price each, unit cost, price, paid, purchase cost, original price, original cost, cost, amount paid, bought for, kaufpreis, einzelpreis, preis, prix d achat, prix, precio, prijs, cena',
  ],
  currency: ['Currency', 'choice', 'currency code, ccy, wahrung, devise'],
  quantity: [
    'Quantity',
    'number',
    'qty, count, units, how many, number of items, original quantity, copies, owned copies, anzahl, menge, quantite, cantidad, aantal',
  ],
  totalPriceMinor: [
    'Total price',
    'amount',
    'total cost, total paid, item total, line total, total owed, total amount, total, item subtotal, subtotal, gesamtpreis',
  ],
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
  estConfidence: ['Value confidence', 'choice'],
  resaleConfidence: ['Resale confidence', 'choice'],
  replacementConfidence: ['Replacement confidence', 'choice'],
  tier: ['Price tier', 'choice'],
  newAround: ['New around', 'day'],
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
  colour: [
    'Colour',
    'choice',
    'color, colours, colors, main colour, main color, primary colour, primary color',
  ],
  pattern: ['Pattern', 'choice', 'print'],
  season: ['Season', 'choice', 'seasons'],
  formality: ['Formality', 'choice', 'dress code, occasion, style'],
  sleeves: ['Sleeves', 'choice', 'sleeve, sleeve length'],
  length: ['Length', 'choice'],
  fit: ['Fit', 'choice'],
  fabric: ['Fabric', 'choice', 'material, materials, composition'],
  warmth: ['Warmth', 'choice'],
  department: ['Department', 'choice'],
  occasions: ['Occasions', 'choice'],
  inLaundry: ['In the laundry', 'flag'],
  skipSuggestions: ['Never suggested', 'flag'],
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
  id: ['Almirah ID', 'choice'],
  note: ['Keep in the notes', 'text'],
};

export const SHEET_FIELDS = Object.keys(FIELDS) as SheetField[];

/** Whether a field can come from several columns at once. */
export function takesSeveral(field: SheetField): boolean {
  return ['note', 'story', 'place', 'barcode'].includes(field);
}

export function sheetLabel(field: SheetField): string {
  return FIELDS[field][0];
}

export function formOf(field: SheetField): Form {
  return FIELDS[field][1];
}

/** Our own heading first. */
export function headingsOf(field: SheetField): string[] {
  const [label, , others] = FIELDS[field];
  return [label, ...(others?.split(', ') ?? [])];
}
