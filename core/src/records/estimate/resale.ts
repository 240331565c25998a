import { clamp } from 'es-toolkit/math';

import { spanText } from '../../basics/dates';
import type { Kind } from '../../catalogue';

import { fromDollars } from './economy';
import { type Figure, together } from './figure';
import type { NewPrice } from './newPrice';
import weights from './resale.weights.json' with { type: 'json' };
import { likelyAge, type Subject } from './subject';

export type Market =
  Kind['resale'] | 'iphone' | 'birkin' | 'sealed-set' | 'other';

/** The share of its price new that sellers ask for a thing in good condition. */
export interface Curve {
  start: number;
  /** What each year multiplies the share by, until it levels off. */
  yearly: number;
  levelsOffAt: number;
  /** Four asking prices in five lie within this factor. */
  spread: number;
  /** How many products it was fitted to. With none, it is a rule of thumb. */
  products: number;
  /** The share goes by this power of the price, against a usual bag's. */
  pricePower?: number;
  /** What a word in the name multiplies the share by. */
  words?: Record<string, number>;
}

const CURVES: Record<Market, Curve> = weights;

/** A buyer of scrap gold keeps the rest. */
const MELT_SHARE = 0.9;
/** An age that is not known may be out by about this many years. */
const AGE_DOUBT = 2;
const USUAL_BAG_DOLLARS = 3000;

export function marketOf({ kind, brand, condition, words }: Subject): Market {
  if (!kind) return 'other';
  if (kind.resale === 'phone' && brand?.name === 'Apple') return 'iphone';
  if (kind.resale === 'designer-bag' && words.includes('birkin'))
    return 'birkin';
  if (kind.id === 'wallet' && brand?.tier === 'designer') return 'designer-bag';
  const isSealed = condition === 'new' || words.includes('sealed');
  return kind.resale === 'building-set' && isSealed
    ? 'sealed-set'
    : kind.resale;
}

/** Its price over a usual designer bag's, within the span that was fitted. */
export function dearness({ thing }: Subject, priceMinor: number): number {
  const usualMinor = fromDollars(USUAL_BAG_DOLLARS, thing.currency);
  return usualMinor ? clamp(priceMinor / usualMinor, 1 / 4, 4) : 1;
}

export function askingShare(
  curve: Curve,
  subject: Subject,
  priceMinor: number,
): number {
  const forPrice = dearness(subject, priceMinor) ** (curve.pricePower ?? 0);
  const years = Math.min(likelyAge(subject), curve.levelsOffAt);
  return Object.entries(curve.words ?? {}).reduce(
    (share, [word, factor]) =>
      subject.words.includes(word) ? share * factor : share,
    curve.start * curve.yearly ** years * forPrice,
  );
}

function atItsAge(subject: Subject): string {
  if (subject.age !== null) return 'at this age';
  return `at ${spanText(Math.round(likelyAge(subject) * 365))} old`;
}

/** What a private seller could ask, were it in good condition. */
export function resaleOf(subject: Subject, price: NewPrice): Figure {
  const market = marketOf(subject);
  const curve = CURVES[market];
  const share = askingShare(curve, subject, price.originalMinor);
  const minor = price.originalMinor * share;
  const doubt = subject.age === null ? curve.yearly ** AGE_DOUBT : 1;
  const spread = together(together(curve.spread, doubt), price.originalSpread);
  if (price.goldMinor >= minor) {
    const basis = 'What its gold is worth, less a buyer’s margin.';
    const melted = price.goldMinor * MELT_SHARE;
    return { minor: Math.max(minor, melted), spread, basis };
  }

  const sellers =
    curve.products === 0 ? 'As a rule of thumb, sellers' : 'Sellers';
  const one = market === 'sealed-set' ? 'a sealed set' : 'such a thing';
  const percent = Math.round(share * 20) * 5;
  const basis = `${sellers} ask about ${percent}% of the price new for ${one} ${atItsAge(subject)}.`;
  return { minor, spread, basis };
}
