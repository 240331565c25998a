import { exponentOf } from '../../basics/money';
import {
  type Confidence,
  type Estimate,
  MAX_AMOUNT_MINOR,
} from '../../schemas';

import type { Subject } from './subject';

/** An estimate before it is rounded. */
export interface Figure {
  minor: number;
  /** The factor by which it may be out, either way. */
  spread: number;
  basis: string;
}

export type RangedEstimate = Required<Estimate>;

const WIDEST_FOR_HIGH = 1.15;
const WIDEST_FOR_MEDIUM = 1.6;

/** The spread of a product whose two factors err independently. */
export function together(a: number, b: number): number {
  return Math.exp(Math.hypot(Math.log(a), Math.log(b)));
}

function confidenceOf(spread: number): Confidence {
  if (spread <= WIDEST_FOR_HIGH) return 'high';
  return spread <= WIDEST_FOR_MEDIUM ? 'med' : 'low';
}

/** Few digits and whole units, since an estimate to the cent would claim too much. */
export function roughly(minor: number, currency: string, digits = 2): number {
  const unit = 10 ** exponentOf(currency);
  const step = minor < unit ? 1 : unit;
  return Math.round(Number(minor.toPrecision(digits)) / step) * step;
}

export function stated(
  { minor, spread, basis }: Figure,
  { thing: { currency, purchasePriceMinor }, quantity }: Subject,
): RangedEstimate {
  function rounded(exact: number, digits?: number): number {
    const each = roughly(exact / quantity, currency, digits);
    return Math.min(MAX_AMOUNT_MINOR, each * quantity);
  }
  const amountMinor =
    minor === purchasePriceMinor
      ? minor
      : rounded(minor, purchasePriceMinor ? 3 : 2);
  return {
    amountMinor,
    lowMinor: Math.min(amountMinor, rounded(minor / spread)),
    highMinor: Math.max(amountMinor, rounded(minor * spread)),
    confidence: confidenceOf(spread),
    basis,
  };
}

export function noMoreThan(
  limit: RangedEstimate,
  estimate: RangedEstimate,
): RangedEstimate {
  return {
    ...estimate,
    amountMinor: Math.min(estimate.amountMinor, limit.amountMinor),
    lowMinor: Math.min(estimate.lowMinor, limit.lowMinor),
    highMinor: Math.min(estimate.highMinor, limit.highMinor),
  };
}
