import { plainWords } from '../../basics/text';
import type { Kind, KindId } from '../../catalogue';
import type { CategoryKind } from '../../schemas';

import type { Particulars } from './particulars';

interface Market {
  /** The share of the price paid that it fetches. */
  share: number;
  basis: string;
  /** False where the source is a single second-hand report. */
  reliable: boolean;
}

/** Shares kept after one and two years: musicMagpie's 2023 trade-in prices. */
const PHONES: [make: RegExp, afterOne: number, afterTwo: number][] = [
  [/\b(apple|iphone)/, 0.54, 0.36],
  [/\b(google|pixel)/, 0.32, 0.18],
  [/\bhuawei\b/, 0.32, 0.12],
  // Only Samsung's first year is published, so it stands for the other makes.
  [/^/, 0.32, 0.23],
];

/**
 * WatchCharts and Brand Vision. They put all but Cartier above the shop price,
 * which is too uncertain to promise, so those stop at the price paid.
 */
const LUXURIES: [make: RegExp, of: string, share: number][] = [
  [/\brolex\b/, 'Rolex watches', 1],
  [/\bpatek\b/, 'Patek Philippe watches', 1],
  [/\bcartier\b/, 'Cartier watches', 0.69],
  [/\bbirkin\b/, 'Birkin bags', 1],
  [/\bneverfull\b/, 'Neverfull bags', 1],
];

/** Published resale prices, for the few things that have them. */
export function marketFor(
  { name, brand, model }: Particulars,
  kind: Kind | null,
  years: number,
): Market | null {
  const words = plainWords([brand, name, model].join(' '));
  const type = kind?.garment?.type;
  const luxury = LUXURIES.find(([pattern]) => pattern.test(words));
  if (luxury && (type === 'watch' || type === 'bag')) {
    const [, of, share] = luxury;
    const basis = `Reported resale prices of ${of}.`;
    return { share, basis, reliable: false };
  }
  const phone = PHONES.find(([pattern]) => pattern.test(words));
  if (!phone || kind?.resale !== 'phone') return null;
  const [, afterOne, afterTwo] = phone;
  return {
    share:
      years <= 1
        ? afterOne ** years
        : afterOne * (afterTwo / afterOne) ** (years - 1),
    basis: 'Published trade-in prices for phones of its age.',
    reliable: true,
  };
}

/**
 * What a private buyer pays, as a share of the value. No source gives these:
 * they are cautious guesses, lowest where second-hand supply is greatest.
 */
const SALE_SHARES: Partial<Record<CategoryKind, number>> = {
  clothing: 0.4,
  books: 0.3,
  household: 0.4,
  furniture: 0.5,
  electronics: 0.8,
  luxury: 0.7,
  collectibles: 0.8,
};
const USUAL_SALE_SHARE = 0.6;

export function saleShareOf(kind: CategoryKind | null): number {
  return (kind && SALE_SHARES[kind]) ?? USUAL_SALE_SHARE;
}

/** In US dollars, from the Salvation Army's guide to the value of donations. */
type DollarRange = readonly [low: number, high: number];

const THRIFT_RANGES: Partial<Record<KindId, DollarRange>> = {
  top: [3, 12],
  sweater: [3, 16],
  jacket: [4, 26],
  blazer: [4, 26],
  coat: [10, 62],
  trousers: [4, 12],
  shorts: [4, 10],
  skirt: [3, 8],
  dress: [4, 20],
  shoes: [2, 26],
  bag: [2, 21],
  hat: [1, 8],
  sofa: [36, 207],
  bicycle: [5, 83],
  television: [78, 233],
  'floor-lamp': [6, 52],
  blanket: [3, 16],
};

export function thriftRange(kind: Kind | null): DollarRange | null {
  return kind && (THRIFT_RANGES[kind.id] ?? thriftRange(kind.broader));
}
