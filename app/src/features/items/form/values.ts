import { pick } from 'es-toolkit/object';

import type { Day } from '@almirah/core/basics/dates';
import { amountText, decimalText } from '@almirah/core/basics/money';
import {
  type Described,
  DESCRIBING,
  isUnnamed,
  namedKindOf,
} from '@almirah/core/belongings/labelling';
import { withStandingValue } from '@almirah/core/belongings/value';
import { usualWear } from '@almirah/core/catalogue';
import {
  type AiSource,
  BLANK_CLOTHING,
  type Category,
  type Clothing,
  type Estimate,
  type IdentifyResponse,
  type Item,
  type ItemHistory,
  itemSchema,
  withDefaults,
} from '@almirah/core/schemas';

export const TEXT_FIELDS = [
  'name',
  'place',
  'brand',
  'model',
  'serial',
  'barcode',
  'insuranceNote',
  'maintenanceNote',
  'resaleNote',
  'story',
] as const;
export type TextName = (typeof TEXT_FIELDS)[number];

export const NUMBER_FIELDS = ['quantity', 'lifeYears', 'residualPct'] as const;

/** The form holds each amount as typed, and the item holds it in minor units. */
export const AMOUNT_FIELDS = {
  price: 'purchasePriceMinor',
  soldPrice: 'soldPriceMinor',
  value: 'estValueMinor',
  resale: 'resaleValueMinor',
  replacement: 'replacementCostMinor',
} as const;
export type AmountName = keyof typeof AMOUNT_FIELDS;
export const AMOUNT_NAMES = Object.keys(AMOUNT_FIELDS) as AmountName[];

export const CONFIDENCE_FIELDS = {
  value: 'estConfidence',
  resale: 'resaleConfidence',
  replacement: 'replacementConfidence',
} as const;
export type EstimateName = keyof typeof CONFIDENCE_FIELDS;
export const ESTIMATE_NAMES = Object.keys(CONFIDENCE_FIELDS) as EstimateName[];

export const ESTIMATE_LABELS: Record<EstimateName, string> = {
  value: 'Estimated value',
  resale: 'Resale value',
  replacement: 'Replacement cost',
};

export const LABEL_NAMES = [
  'type',
  'colour',
  'pattern',
  'fabric',
  'sleeves',
  'length',
  'warmth',
  'season',
  'formality',
  'department',
] as const;

/** The form holds these just as the item does. */
export const PLAIN_FIELDS = [
  'roomId',
  'status',
  'condition',
  'currency',
  'tier',
  'newAround',
  'purchaseDate',
  'warrantyEnd',
  'sentimental',
  'photoKeys',
] as const;

export interface Inputs
  extends
    Record<TextName | AmountName | (typeof NUMBER_FIELDS)[number], string>,
    Pick<Clothing, (typeof LABEL_NAMES)[number]>,
    Pick<Item, (typeof PLAIN_FIELDS)[number]> {
  /** The kind that is shown, which may only be read from the name. */
  kindId: string | null;
  categoryId: string | null;
  /** Keeps a watch or a bag in the wardrobe whatever its category. */
  inWardrobe: boolean;
  /** Whether `price` is that of one thing. The item holds the price of all. */
  priceIsEach: boolean;
}
export type InputName = keyof Inputs;

/** What was recognised, and in which photo if not from a code. */
export type Seen = IdentifyResponse & { key?: string };

export interface ItemValues extends Inputs {
  /** How many times the owner has changed each input. */
  changes: Partial<Record<InputName, number>>;
  began: Described;
  /** The day that it was sold or donated, which no purchase can follow. */
  disposedOn: Day | null;
  seen: Seen | null;
  /** Whether that replaces what an earlier photo gave, or only fills blanks. */
  isSeenAfresh: boolean;
  /** Amounts that hold an estimate, untouched since. */
  estimated: EstimateName[];
  estimates: Partial<Record<EstimateName, Estimate>>;
  /** The phone makes them again when what they came from changes. */
  estimatedBy: AiSource | 'phone' | null;
  /** Whether the value was typed, cleared or estimated since the form opened. */
  revalued: boolean;
}

export interface FormContext {
  locale: string;
  today: Day;
  categories: Readonly<Record<string, Category>>;
}

/** The item that the form was filled from, as it was then. */
export interface Origin {
  item: Item;
  history: ItemHistory;
  /** False when the form makes a copy of it. */
  editing: boolean;
}

/** An item with no category chosen goes in "Other". */
export function categoryOf(
  { categoryId }: Partial<Pick<Inputs, 'categoryId'>>,
  { categories }: FormContext,
): Category | undefined {
  return (
    categories[categoryId ?? ''] ??
    Object.values(categories).find(({ kind }) => kind === 'other')
  );
}

/** The inputs that follow a name, a kind or a photo. */
export function describingInputs(
  item: Described,
  context: FormContext,
): Partial<Inputs> {
  return {
    ...pick(item.clothing ?? BLANK_CLOTHING, LABEL_NAMES),
    name: isUnnamed(item) ? '' : item.name,
    kindId: namedKindOf(item, categoryOf(item, context))?.id ?? null,
    categoryId: item.categoryId || null,
    brand: item.brand ?? '',
    model: item.model ?? '',
    condition: item.condition,
    lifeYears: decimalText(item.lifeYears, context.locale),
    residualPct: decimalText(item.residualPct, context.locale),
    inWardrobe: item.clothing !== null,
  };
}

function filledFrom(item: Item, context: FormContext): ItemValues {
  const { currency } = item;
  const texts = TEXT_FIELDS.map(name => [name, item[name] ?? '']);
  const amounts = AMOUNT_NAMES.map(name => {
    const minor = item[AMOUNT_FIELDS[name]];
    return [
      name,
      minor === null ? '' : amountText(minor, currency, context.locale),
    ];
  });
  const values: ItemValues = {
    ...Object.fromEntries([...texts, ...amounts]),
    ...pick(item, PLAIN_FIELDS),
    ...describingInputs(item, context),
    quantity: String(item.quantity),
    priceIsEach: false,
    changes: {},
    began: pick(item, DESCRIBING),
    disposedOn: item.disposedOn,
    seen: null,
    isSeenAfresh: false,
    estimated: [],
    estimates: {},
    estimatedBy: null,
    revalued: false,
  };
  for (const name of ESTIMATE_NAMES) {
    const amountMinor = item[AMOUNT_FIELDS[name]];
    const confidence = item[CONFIDENCE_FIELDS[name]];
    if (amountMinor === null || confidence === null) continue;
    values.estimated.push(name);
    values.estimates[name] = { amountMinor, confidence, basis: '' };
  }
  return values;
}

export function blankValues(
  given: Partial<Item> & Pick<Item, 'currency'>,
  context: FormContext,
): ItemValues {
  const category = categoryOf(given, context);
  const wear = category && usualWear(null, category);
  const blank = { name: '', categoryId: '', ...wear, ...given };
  return filledFrom(withDefaults(itemSchema, blank), context);
}

/** A second one of the same thing shares all but what was unique to the first. */
const NOT_COPIED: Partial<Item> = {
  serial: null,
  story: null,
  soldPriceMinor: null,
  status: 'active',
  sentimental: false,
};

export function valuesOf(
  { item, history, editing }: Origin,
  context: FormContext,
): ItemValues {
  const shown = withStandingValue(item, history.estimates, context.today);
  return filledFrom({ ...shown, ...(!editing && NOT_COPIED) }, context);
}
