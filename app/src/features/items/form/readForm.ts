import { parseDecimal } from '@almirah/core/basics/money';
import {
  DEFAULT_RESIDUAL_PCT,
  type Fields,
  itemSchema,
} from '@almirah/core/schemas';

import { readAmount } from './readAmount';
import {
  AMOUNT_FIELDS,
  AMOUNT_NAMES,
  categoryOf,
  CONFIDENCE_FIELDS,
  ESTIMATE_NAMES,
  type FormContext,
  type InputName,
  isForWardrobe,
  type ItemValues,
  TEXT_FIELDS,
} from './values';

interface FormReading {
  /** Holds only what could be read. */
  fields: Fields<'items'>;
  errors: Partial<Record<InputName, string>>;
}

/** The item that the form describes, checked by the schema the server uses. */
export function readForm(
  values: ItemValues,
  context: FormContext,
): FormReading {
  const { type, colour, pattern, season, formality, currency } = values;
  const category = categoryOf(values, context);
  const errors: FormReading['errors'] = {};
  const fields: Fields<'items'> = {
    categoryId: category?.id,
    roomId: values.roomId,
    status: values.status,
    condition: values.condition ?? 'good',
    currency,
    purchaseDate: values.purchaseDate,
    warrantyEnd: values.warrantyEnd,
    sentimental: values.sentimental,
    photoKeys: values.photoKeys,
    lifeYears: category?.defaultLifeYears,
    residualPct: DEFAULT_RESIDUAL_PCT,
    clothing: isForWardrobe(values, context)
      ? { type, colour, pattern, season, formality }
      : null,
  };

  function check(
    name: InputName & keyof Fields<'items'>,
    value: unknown,
  ): void {
    const { data, error } = itemSchema.shape[name].safeParse(value);
    if (error) errors[name] = error.issues[0]?.message;
    else Object.assign(fields, { [name]: data });
  }

  for (const name of TEXT_FIELDS) {
    check(name, values[name].trim() || (name === 'name' ? '' : null));
  }
  for (const name of ['lifeYears', 'residualPct'] as const) {
    if (values[name].trim() === '') continue;
    const number = parseDecimal(values[name], context.locale);
    if (number === null) errors[name] = 'Enter a number';
    else check(name, number);
  }
  for (const name of AMOUNT_NAMES) {
    if (name === 'soldPrice' && values.status !== 'sold') continue;
    const amount = readAmount(values[name], currency, context.locale);
    if (amount.error) errors[name] = amount.error;
    else fields[AMOUNT_FIELDS[name]] = amount.amountMinor;
  }
  for (const name of ESTIMATE_NAMES) {
    const estimate = values.suggested.includes(name) && values.estimates[name];
    fields[CONFIDENCE_FIELDS[name]] = estimate ? estimate.confidence : null;
  }
  return { fields, errors };
}
