import { pick } from 'es-toolkit/object';

import { formatDay } from '@almirah/core/basics/dates';
import { parseDecimal } from '@almirah/core/basics/money';
import { readAmount } from '@almirah/core/belongings/currency';
import { isUnnamed } from '@almirah/core/belongings/labelling';
import { type Fields, itemSchema } from '@almirah/core/schemas';

import { describedBy } from './description';
import {
  AMOUNT_FIELDS,
  AMOUNT_NAMES,
  categoryOf,
  CONFIDENCE_FIELDS,
  ESTIMATE_NAMES,
  type FormContext,
  type InputName,
  type ItemValues,
  LABEL_NAMES,
  NUMBER_FIELDS,
  PLAIN_FIELDS,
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
  const { currency, began } = values;
  const described = describedBy(values, context);
  const errors: FormReading['errors'] = {};
  const fields: Fields<'items'> = {
    ...pick(values, PLAIN_FIELDS),
    ...pick(described, ['kindId', 'lifeYears', 'residualPct', 'setByOwner']),
    categoryId: categoryOf(values, context)?.id,
    clothing: described.clothing && pick(described.clothing, LABEL_NAMES),
  };

  function check(
    name: InputName & keyof Fields<'items'>,
    value: unknown,
  ): void {
    const { data, error } = itemSchema.shape[name].safeParse(value);
    if (error) errors[name] = error.issues[0]?.message;
    else Object.assign(fields, { [name]: data });
  }

  // A photo that waits to be recognised may go on waiting.
  const noName = isUnnamed(began) ? began.name : '';
  for (const name of TEXT_FIELDS) {
    check(name, values[name].trim() || (name === 'name' ? noName : null));
  }
  for (const name of NUMBER_FIELDS) {
    if (values[name].trim() === '') continue;
    const number = parseDecimal(values[name], context.locale);
    if (number === null) errors[name] = 'Enter a number';
    else check(name, number);
  }
  for (const name of AMOUNT_NAMES) {
    if (name === 'soldPrice' && values.status !== 'sold') continue;
    const times = name === 'price' && values.priceIsEach ? fields.quantity : 1;
    const amount = readAmount(values[name], currency, context.locale, times);
    if (amount.error) errors[name] = amount.error;
    else fields[AMOUNT_FIELDS[name]] = amount.amountMinor;
  }
  for (const name of ESTIMATE_NAMES) {
    const estimate = values.estimated.includes(name) && values.estimates[name];
    fields[CONFIDENCE_FIELDS[name]] = estimate ? estimate.confidence : null;
  }
  const { status, purchaseDate, disposedOn, changes } = values;
  const isGone = status === 'sold' || status === 'donated';
  if (
    isGone &&
    changes.purchaseDate &&
    disposedOn &&
    (purchaseDate ?? '') > disposedOn
  )
    errors.purchaseDate = `It was ${status} earlier, on ${formatDay(disposedOn)}`;
  return { fields, errors };
}
