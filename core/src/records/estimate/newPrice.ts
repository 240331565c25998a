import { formatDay } from '../../basics/dates';
import type { Kind } from '../../catalogue';
import { type Tier, TIERS } from '../../schemas';

import {
  fromDollars,
  goldRise,
  hasPriceIndex,
  priceRise,
  RATES_ON,
} from './economy';
import { type Figure, together } from './figure';
import type { Subject } from './subject';

/** What a new one costs today. */
export interface NewPrice extends Figure {
  /** The price that resale is a share of: what this one cost, at the dollar's worth then. */
  originalMinor: number;
  originalSpread: number;
  /** What the gold in it is worth. */
  goldMinor: number;
}

const TIER_WORDS: Record<Tier, string> = {
  budget: 'budget',
  middle: 'mid-range',
  premium: 'premium',
};

/** A designer's shirt or ring, against a premium one. */
const DESIGNER_MULTIPLE = 3;
/** Knowing the tier leaves this power of a kind's spread, and at least the next. */
const SPREAD_LEFT_IN_TIER = 0.75;
const LEAST_TYPICAL_SPREAD = 1.7;
/** Shops in other countries charge more, or less, than the rate says. */
const ABROAD_SPREAD = 1.4;
/** A price paid guides less as it ages, and with no date or no index. */
const PAID_SPREAD = { fresh: 1.1, yearly: 0.04, undated: 1.4, noIndex: 0.2 };
/** Below this share of a budget one's price, a costly thing was not bought new. */
const SECOND_HAND = { share: 0.2, leastDollars: 100 };
/** The share of a gold jewel's price that paid for its metal. */
const GOLD_IN_JEWELLERY = 0.5;

const NOT_SOLID = [
  'plated',
  'tone',
  'filled',
  'coloured',
  'colored',
  'vermeil',
];
const FLAGSHIPS = ['pro', 'ultra'];

function goldShare({ kind, words }: Subject): number {
  if (kind?.id === 'bullion') return words.includes('silver') ? 0 : 1;
  const isSolid =
    words.includes('gold') && !NOT_SOLID.some(word => words.includes(word));
  return isSolid && kind?.resale === 'jewellery' && kind.life === 0
    ? GOLD_IN_JEWELLERY
    : 0;
}

/** The dollar prices of electronics stay level while others rise. */
function dollarRise({ kind, age, today }: Subject): number {
  if (kind?.category === 'electronics') return 1;
  return priceRise('USD', age ?? 0, today);
}

function paidBasis(subject: Subject, rise: number): string {
  const { currency } = subject.thing;
  if (rise === 1) return 'The price that you paid.';
  const change = `${rise > 1 ? 'plus' : 'less'} ${Math.round(Math.abs(rise - 1) * 100)}%`;
  const paid = `The price that you paid, ${change}`;
  if (goldShare(subject) > 0) return `${paid} for the price of gold since.`;
  return hasPriceIndex(currency)
    ? `${paid} for inflation since.`
    : `${paid} for US inflation, as Almirah has no price index for ${currency}.`;
}

function fromPricePaid(subject: Subject, paidMinor: number): NewPrice {
  const { age, today, thing } = subject;
  const years = age ?? 0;
  // A currency is taken to have fallen against the dollar by its extra inflation.
  const fall =
    priceRise(thing.currency, years, today) / priceRise('USD', years, today);
  const originalMinor = paidMinor * Math.max(1, fall);
  const gold = goldShare(subject);
  const goldMinor = gold && originalMinor * gold * goldRise(years, today);
  const restRise = Math.max(1, dollarRise(subject) * fall);
  const exactRise = goldMinor / paidMinor + (1 - gold) * restRise;
  const rise = Math.round(exactRise * 100) / 100;
  const { fresh, yearly, undated, noIndex } = PAID_SPREAD;
  const drift = hasPriceIndex(thing.currency) ? yearly : noIndex;
  const spread = age === null ? undated : fresh + drift * years;
  return {
    minor: paidMinor * rise,
    spread,
    originalSpread: hasPriceIndex(thing.currency) ? 1 : spread,
    basis: paidBasis(subject, rise),
    originalMinor: gold === 1 ? goldMinor : originalMinor,
    goldMinor,
  };
}

function typicalDollars(
  { thing, brand, words }: Subject,
  { usd, plural, resale }: Kind,
): [dollars: number, of: string] {
  const isFlagship =
    resale === 'phone' && FLAGSHIPS.some(word => words.includes(word));
  const tier = thing.tier ?? (isFlagship ? 'premium' : brand?.tier) ?? 'middle';
  const make = thing.tier ? null : brand?.name;
  if (tier !== 'designer')
    return [usd[TIERS.indexOf(tier)]!, `${make ?? TIER_WORDS[tier]} ${plural}`];
  return resale === 'designer-bag'
    ? [usd[1], `${make} bags`]
    : [usd[2] * DESIGNER_MULTIPLE, `${make} ${plural}`];
}

function fromTypicalPrice(subject: Subject): NewPrice | null {
  const { kind, brand, thing, quantity } = subject;
  if (!kind) return null;
  const [dollars, of] = typicalDollars(subject, kind);
  const minor = fromDollars(dollars * quantity, thing.currency);
  if (minor === null) return null;

  const [budget, , premium] = kind.usd;
  const left = (thing.tier ?? brand) ? SPREAD_LEFT_IN_TIER : 1;
  const atHome = Math.max(
    LEAST_TYPICAL_SPREAD,
    Math.sqrt(premium / budget) ** left,
  );
  const isAbroad = thing.currency !== 'USD';
  const spread = isAbroad ? together(atHome, ABROAD_SPREAD) : atHome;
  return {
    minor,
    spread,
    originalSpread: spread,
    basis: isAbroad
      ? `What ${of} typically cost new in the US, at the exchange rate of ${formatDay(RATES_ON)}.`
      : `What ${of} typically cost new.`,
    originalMinor: minor / dollarRise(subject),
    goldMinor: 0,
  };
}

/** Null when there is nothing to go on. A gift's price of 0 is no guide. */
export function newPriceOf(subject: Subject): NewPrice | null {
  const { thing, kind, quantity } = subject;
  if (!thing.purchasePriceMinor) return fromTypicalPrice(subject);

  const paid = fromPricePaid(subject, thing.purchasePriceMinor);
  const budget = kind?.usd[0] ?? 0;
  const leastNew = budget * quantity * SECOND_HAND.share;
  const wasUsed =
    budget >= SECOND_HAND.leastDollars &&
    paid.minor < (fromDollars(leastNew, thing.currency) ?? 0);
  if (!wasUsed) return paid;

  const tier = thing.tier ?? 'budget';
  const typical = fromTypicalPrice({ ...subject, thing: { ...thing, tier } })!;
  // With no index, it may only be that the money has lost its worth.
  if (!hasPriceIndex(thing.currency)) return typical;
  const basis = `${typical.basis} You paid far less.`;
  return { ...typical, basis, originalMinor: paid.originalMinor };
}
