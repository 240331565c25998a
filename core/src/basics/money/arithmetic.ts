import { exponentOf } from './currencies';

/** The largest amount accepted: 20,000 of them still sum to a safe integer. */
export const MAX_AMOUNT_MINOR = 400_000_000_000;

/** Up to here, a division's error is too small to cross a half. */
const EXACT_PRODUCT = 2 ** 50;

/**
 * `amount × numerator ÷ denominator`, rounded half up. A very large amount is
 * divided first, so that no product leaves the safe integers.
 */
export function shareOf(
  amountMinor: number,
  numerator: number,
  denominator: number,
): number {
  const product = amountMinor * numerator;
  if (product > 0 && product < EXACT_PRODUCT)
    return Math.round(product / denominator);
  const rest = amountMinor % denominator;
  const whole = (amountMinor - rest) / denominator;
  return (
    whole * numerator +
    Math.floor((2 * rest * numerator + denominator) / (2 * denominator))
  );
}

/** Keeps the number shown when the currency changes: $48.00 becomes ¥48. */
export function rescale(amountMinor: number, from: string, to: string): number {
  return shareOf(amountMinor, 10 ** exponentOf(to), 10 ** exponentOf(from));
}

export function toMajor(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** exponentOf(currency);
}

export function toMinor(amount: number, currency: string): number {
  return Math.round(amount * 10 ** exponentOf(currency));
}

export interface Total {
  totalMinor: number;
  unvalued: number;
  otherCurrencies: number;
}

/** Nothing is converted: things in other currencies are only counted. */
export function totalIn<T extends { currency: string }>(
  currency: string,
  things: readonly T[],
  amountOf: (thing: T) => number | null | undefined,
): Total {
  let [totalMinor, unvalued, otherCurrencies] = [0, 0, 0];
  for (let at = 0; at < things.length; at++) {
    const thing = things[at]!;
    const amountMinor = amountOf(thing);
    if (amountMinor == null) unvalued++;
    if (thing.currency === currency) totalMinor += amountMinor ?? 0;
    else otherCurrencies++;
  }
  return { totalMinor, unvalued, otherCurrencies };
}
