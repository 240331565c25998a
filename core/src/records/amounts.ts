import { exponentOf, MAX_AMOUNT_MINOR, rescale } from '../basics/money';
import { type Entity, ROW_SCHEMAS } from '../schemas';

import { DEFINITIONS } from './definitions';
import { fieldError } from './editError';

export function hasCurrency(entity: Entity): boolean {
  return 'currency' in ROW_SCHEMAS[entity].shape;
}

export function currencyOf(fields: object): string | undefined {
  return (fields as { currency?: string }).currency;
}

export function amountsOf(entity: Entity, fields: object): [string, number][] {
  const money: string[] = DEFINITIONS[entity].money ?? [];
  return Object.entries(fields).filter(
    ([key, value]) => value != null && money.includes(key),
  );
}

/** The same numbers shown in another currency. Nothing is converted. */
export function shownIn<T extends object>(
  entity: Entity,
  fields: T,
  from: string,
  to: string,
): T {
  if (exponentOf(from) === exponentOf(to)) return fields;
  const rescaled = amountsOf(entity, fields).map(([key, amount]) => [
    key,
    rescale(amount, from, to),
  ]);
  return { ...fields, ...Object.fromEntries(rescaled) };
}

/** `shownIn` for amounts that will be stored, and so must still fit. */
export function storedIn<T extends object>(
  entity: Entity,
  fields: T,
  from: string,
  to: string,
): T {
  const rescaled = shownIn(entity, fields, from, to);
  if (rescaled === fields) return fields;
  if (
    amountsOf(entity, rescaled).some(([, amount]) => amount > MAX_AMOUNT_MINOR)
  ) {
    throw fieldError('currency', `An amount is too large to hold in ${to}`);
  }
  return rescaled;
}
