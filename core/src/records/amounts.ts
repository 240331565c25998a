import { exponentOf, rescale } from '../basics/money';
import { MAX_AMOUNT_MINOR } from '../schemas';

import { fieldError } from './editError';

/** Every amount is a field whose name ends in `Minor`. */
export function amountsOf(fields: object): [string, number][] {
  return Object.entries(fields).filter(
    ([key, value]) => key.endsWith('Minor') && typeof value === 'number',
  );
}

/** The same numbers shown in another currency. Nothing is converted. */
export function shownIn<T extends object>(
  fields: T,
  from: string,
  to: string,
): T {
  if (exponentOf(from) === exponentOf(to)) return fields;
  const rescaled = amountsOf(fields).map(([key, amount]) => [
    key,
    rescale(amount, from, to),
  ]);
  return { ...fields, ...Object.fromEntries(rescaled) };
}

/** `shownIn` for amounts that will be stored, and so must still fit. */
export function storedIn<T extends object>(
  fields: T,
  from: string,
  to: string,
): T {
  const rescaled = shownIn(fields, from, to);
  if (rescaled === fields) return fields;
  if (amountsOf(rescaled).some(([, amount]) => amount > MAX_AMOUNT_MINOR)) {
    throw fieldError('currency', `An amount is too large to hold in ${to}`);
  }
  return rescaled;
}
