import { type Day, dayNumber365 } from '../../basics/dates';
import { toMajor, toMinor } from '../../basics/money';
import { type FrozenItem, MAX_AMOUNT_MINOR } from '../../schemas';

const YEARLY_RISE = 1.02;

/**
 * Release 1.0.0 froze no estimate in a finished report, only what it worked one
 * out from. This is its formula, so that such a report never changes.
 */
export function firstReleaseReplacement(
  facts: FrozenItem,
  on: Day,
): number | null {
  const { purchaseDate, currency, categoryKind } = facts;
  const paid = facts.purchasePriceMinor ?? 0;
  const years = (dayNumber365(on) - dayNumber365(purchaseDate ?? on)) / 365;
  const risen =
    years < 1 || categoryKind === 'electronics'
      ? 0
      : Math.round(toMajor(paid * YEARLY_RISE ** years, currency));
  const risenMinor = Math.min(MAX_AMOUNT_MINOR, toMinor(risen, currency));
  return Math.max(paid, risenMinor, facts.valueMinor ?? 0) || null;
}
