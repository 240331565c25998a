import type { Day } from '../../basics/dates';
import type { Condition } from '../../schemas';

import { type Figure, noMoreThan, type RangedEstimate, stated } from './figure';
import { newPriceOf } from './newPrice';
import { resaleOf } from './resale';
import {
  type Filing,
  type Particulars,
  type Subject,
  subjectOf,
  type Thing,
} from './subject';
import { lessWear } from './wear';

export type Estimates = Record<
  'value' | 'resale' | 'replacement',
  RangedEstimate
>;

/** Lives and asking prices assume ordinary wear. These two discounts are guesses. */
const CONDITION_SHARES: Partial<Record<Condition, number>> = {
  fair: 0.75,
  poor: 0.4,
};

function inCondition(figure: Figure, { condition, kind }: Subject): Figure {
  const share = CONDITION_SHARES[condition];
  if (!share || kind?.resale === 'precious-metal') return figure;
  const basis = `${figure.basis} Less for ${condition} condition.`;
  return { ...figure, minor: figure.minor * share, basis };
}

/** Each amount is for the whole quantity. Null with neither a kind nor a price. */
export function estimateItem(
  thing: Thing,
  category: Filing | null | undefined,
  today: Day,
): Estimates | null {
  const subject = subjectOf(thing, category ?? null, today);
  const price = newPriceOf(subject);
  if (!price) return null;

  const asked = inCondition(resaleOf(subject, price), subject);
  const worn = inCondition(lessWear(subject, price), subject);
  // Nothing is worth less than it sells for, or can be replaced for less.
  const atLeastAsked = (figure: Figure): RangedEstimate =>
    stated(asked.minor > figure.minor ? asked : figure, subject);
  const replacement = atLeastAsked(price);
  const value = noMoreThan(replacement, atLeastAsked(worn));
  const resale = noMoreThan(replacement, stated(asked, subject));
  resale.amountMinor = Math.min(resale.amountMinor, value.amountMinor);
  return { value, resale, replacement };
}

export function estimateValue(particulars: Particulars): Estimates | null {
  return estimateItem(particulars, particulars.category, particulars.today);
}
