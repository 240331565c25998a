import type { Day } from '../../basics/dates';
import { toMajor, toMinor } from '../../basics/money';

import economy from './economy.weights.json' with { type: 'json' };
import { yearsBetween } from './subject';

/** A level for each year, from the first. */
export interface Series {
  firstYear: number;
  levels: number[];
  /** What a year outside the series is taken to multiply the level by. */
  usualRise: number;
}

export interface Economy {
  ratesOn: Day;
  perDollar: Record<string, number>;
  prices: Record<string, Series>;
  gold: Series;
}

const { ratesOn, perDollar, prices, gold }: Economy = economy;

export const RATES_ON = ratesOn;

/** Null for a currency with no rate. Only typical prices are ever converted. */
export function fromDollars(dollars: number, currency: string): number | null {
  const rate = perDollar[currency];
  return rate ? toMinor(dollars * rate, currency) : null;
}

export function exchanged(
  minor: number,
  from: string,
  to: string,
): number | null {
  const rate = perDollar[from];
  return rate ? fromDollars(toMajor(minor, from) / rate, to) : null;
}

/** A year's level is its average, so it holds at midsummer. */
function levelAt(
  { firstYear, levels, usualRise }: Series,
  year: number,
): number {
  const at = year - firstYear - 0.5;
  const last = levels.length - 1;
  if (at <= 0) return levels[0]! * usualRise ** at;
  if (at >= last) return levels[last]! * usualRise ** (at - last);
  const before = levels[Math.floor(at)]!;
  return before * (levels[Math.floor(at) + 1]! / before) ** (at % 1);
}

function riseOf(series: Series, years: number, today: Day): number {
  const now = 1900 + yearsBetween('1900-01-01', today);
  return levelAt(series, now) / levelAt(series, now - years);
}

export function hasPriceIndex(currency: string): boolean {
  return currency in prices;
}

/** What the last `years` multiplied shop prices by. The dollar's index stands in. */
export function priceRise(currency: string, years: number, today: Day): number {
  return riseOf(prices[currency] ?? prices.USD!, years, today);
}

/** The same for the price of gold, in dollars. */
export function goldRise(years: number, today: Day): number {
  return riseOf(gold, years, today);
}
