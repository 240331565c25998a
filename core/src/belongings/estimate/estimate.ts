import type { Day } from '../../basics/dates';
import type {
  Category,
  Condition,
  Estimate,
  Item,
  ValueResponse,
} from '../../schemas';
import { INFLATION_PCT, priceToday, roughly } from '../value';

import { filedUnder, kindOfSubject, type Particulars } from './particulars';
import { marketFor, saleShareOf, thriftRange } from './secondHand';
import { wearOf } from './wear';

type Estimates = Omit<ValueResponse, 'source'>;

/** Beyond this age, the price paid says little about today's shop price. */
const RECENT_YEARS = 5;
/** The published lives assume ordinary wear. These two discounts are guesses. */
const CONDITION_SHARES: Record<Condition, number> = {
  new: 1,
  good: 1,
  fair: 0.75,
  poor: 0.4,
};
const PLACE_IN_RANGE: Record<Condition, number> = {
  new: 1,
  good: 0.5,
  fair: 0.25,
  poor: 0,
};

/** Tables of averages never earn high confidence. */
function estimate(
  amountMinor: number,
  basis: string,
  reliable: boolean,
): Estimate {
  return { amountMinor, basis, confidence: reliable ? 'med' : 'low' };
}

function fromPrice(subject: Particulars, priceMinor: number): Estimates {
  const { condition, currency } = subject;
  const kind = kindOfSubject(subject);
  const wear = wearOf(subject, kind);
  const category = filedUnder(subject, kind);
  const newPrice = priceToday(subject, category, subject.today);
  const replacement = estimate(
    newPrice,
    newPrice > priceMinor
      ? `The price that you paid, plus ${INFLATION_PCT}% a year.`
      : 'The price that you paid.',
    subject.purchaseDate !== null && wear.years <= RECENT_YEARS,
  );
  const market = marketFor(subject, kind, wear.years);
  const forCondition = (minor: number): number => {
    const left = minor * CONDITION_SHARES[condition];
    return left >= priceMinor
      ? priceMinor
      : Math.min(priceMinor, roughly(left, currency));
  };

  const worn = forCondition(Math.min(priceMinor, newPrice * wear.kept));
  const saleShare = saleShareOf(category);
  const resale = market
    ? estimate(
        forCondition(priceMinor * market.share),
        market.basis,
        market.reliable && subject.purchaseDate !== null,
      )
    : estimate(
        Math.min(worn, roughly(worn * saleShare, currency)),
        `A private buyer may pay about ${saleShare * 100}% of its value.`,
        false,
      );
  const discount =
    CONDITION_SHARES[condition] < 1 ? ` Less for ${condition} condition.` : '';

  return {
    // Nothing is worth less than it sells for.
    value:
      resale.amountMinor > worn
        ? resale
        : estimate(worn, wear.basis + discount, wear.reliable),
    resale,
    replacement,
  };
}

/** The guide is in dollars, and nothing converts currencies. */
function fromThriftGuide(subject: Particulars): Estimates | null {
  const kind = kindOfSubject(subject);
  const range = thriftRange(kind);
  const precious = [subject.category?.kind, kind?.category].includes('luxury');
  if (!range || precious || subject.currency !== 'USD') return null;
  const [low, high] = range;
  const dollars = low + (high - low) * PLACE_IN_RANGE[subject.condition];
  const value = estimate(
    Math.round(dollars) * 100,
    `US charity shops ask $${low} to $${high} for things like this.`,
    false,
  );
  return { value, resale: value, replacement: null };
}

/** Null when there is nothing to go on. A gift's price of 0 is no guide. */
export function estimateValue(subject: Particulars): Estimates | null {
  return subject.purchasePriceMinor
    ? fromPrice(subject, subject.purchasePriceMinor)
    : fromThriftGuide(subject);
}

export function estimateItem(
  item: Item,
  category: Category | undefined,
  today: Day,
): Estimates | null {
  return estimateValue({
    name: item.name,
    kindId: item.kindId,
    brand: item.brand,
    model: item.model,
    condition: item.condition,
    purchaseDate: item.purchaseDate,
    purchasePriceMinor: item.purchasePriceMinor,
    currency: item.currency,
    lifeYears: item.lifeYears,
    garmentType: item.clothing?.type ?? null,
    category: category ?? null,
    today,
  });
}
