import { exponentOf } from './currencies';

/**
 * `amount × numerator ÷ denominator`, rounded half up. The amount is divided
 * first so that no product leaves the safe integers.
 */
export function shareOf(
  amountMinor: number,
  numerator: number,
  denominator: number,
): number {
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
