import { amountText, decimalText } from '@almirah/core/basics/money';
import {
  type Category,
  type Clothing,
  type Condition,
  DEFAULT_RESIDUAL_PCT,
  type Estimate,
  type Item,
} from '@almirah/core/schemas';

export const TEXT_FIELDS = [
  'name',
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

export interface Inputs
  extends
    Record<TextName | AmountName | 'lifeYears' | 'residualPct', string>,
    Pick<Clothing, 'type' | 'colour' | 'pattern' | 'season' | 'formality'>,
    Pick<
      Item,
      | 'roomId'
      | 'status'
      | 'currency'
      | 'purchaseDate'
      | 'warrantyEnd'
      | 'sentimental'
      | 'photoKeys'
    > {
  categoryId: string | null;
  condition: Condition | null;
  /** Keeps a watch or a bag in the wardrobe whatever its category. */
  inWardrobe: boolean;
}
export type InputName = keyof Inputs;

export interface ItemValues extends Inputs {
  /** How many times the owner has changed each input. */
  changes: Partial<Record<InputName, number>>;
  /** Inputs that hold what AI gave, untouched since. */
  suggested: InputName[];
  estimates: Partial<Record<EstimateName, Estimate>>;
}

export interface FormContext {
  locale: string;
  categories: Readonly<Record<string, Category>>;
}

function sameForAll<K extends string, V>(
  keys: readonly K[],
  value: V,
): Record<K, V> {
  return Object.fromEntries(keys.map(key => [key, value])) as Record<K, V>;
}

export function blankValues(currency: string): ItemValues {
  return {
    ...sameForAll([...TEXT_FIELDS, ...AMOUNT_NAMES], ''),
    ...sameForAll(['type', 'colour', 'pattern', 'season', 'formality'], null),
    ...sameForAll(['categoryId', 'roomId', 'condition'], null),
    ...sameForAll(['purchaseDate', 'warrantyEnd'], null),
    lifeYears: '',
    residualPct: String(DEFAULT_RESIDUAL_PCT),
    status: 'active',
    currency,
    sentimental: false,
    inWardrobe: false,
    photoKeys: [],
    changes: {},
    suggested: [],
    estimates: {},
  };
}

export function valuesOf(
  item: Item,
  { locale, categories }: FormContext,
): ItemValues {
  const { clothing, currency } = item;
  const usualLife = categories[item.categoryId]?.defaultLifeYears;
  const values: ItemValues = {
    ...blankValues(currency),
    categoryId: item.categoryId,
    roomId: item.roomId,
    status: item.status,
    condition: item.condition,
    purchaseDate: item.purchaseDate,
    warrantyEnd: item.warrantyEnd,
    sentimental: item.sentimental,
    photoKeys: item.photoKeys,
    // Left blank, the life follows the category when that changes.
    lifeYears:
      item.lifeYears === usualLife ? '' : decimalText(item.lifeYears, locale),
    residualPct: decimalText(item.residualPct, locale),
    inWardrobe: clothing !== null,
    type: clothing?.type ?? null,
    colour: clothing?.colour ?? null,
    pattern: clothing?.pattern ?? null,
    season: clothing?.season ?? null,
    formality: clothing?.formality ?? null,
  };
  for (const name of TEXT_FIELDS) values[name] = item[name] ?? '';
  for (const name of AMOUNT_NAMES) {
    const amount = item[AMOUNT_FIELDS[name]];
    if (amount !== null) values[name] = amountText(amount, currency, locale);
  }
  for (const name of ESTIMATE_NAMES) {
    const amountMinor = item[AMOUNT_FIELDS[name]];
    const confidence = item[CONFIDENCE_FIELDS[name]];
    if (amountMinor === null || confidence === null) continue;
    values.suggested.push(name);
    values.estimates[name] = { amountMinor, confidence, basis: '' };
  }
  return values;
}

/** A second one of the same thing shares all but what was unique to the first. */
export function copyOf(item: Item, context: FormContext): ItemValues {
  const unique = { serial: null, story: null, soldPriceMinor: null };
  return valuesOf(
    { ...item, ...unique, status: 'active', sentimental: false },
    context,
  );
}

/** From here on the input is the owner's, whoever filled it before. */
export function withInput<K extends InputName>(
  values: ItemValues,
  name: K,
  value: Inputs[K],
): ItemValues {
  return {
    ...values,
    [name]: value,
    changes: { ...values.changes, [name]: (values.changes[name] ?? 0) + 1 },
    suggested: values.suggested.filter(other => other !== name),
  };
}

/** Whether the value was typed or estimated since the form opened. */
export function confirmsValue(values: ItemValues): boolean {
  const estimated = values.suggested.includes('value');
  return !!(estimated ? values.estimates.value?.basis : values.changes.value);
}

/** An item with no category chosen goes in "Other". */
export function categoryOf(
  { categoryId }: Inputs,
  { categories }: FormContext,
): Category | undefined {
  return (
    categories[categoryId ?? ''] ??
    Object.values(categories).find(({ kind }) => kind === 'other')
  );
}

export function isForWardrobe(values: Inputs, context: FormContext): boolean {
  return values.inWardrobe || categoryOf(values, context)?.isClothing === true;
}
