import { parseArgs } from 'node:util';

import { groupBy } from 'es-toolkit/array';
import { meanBy, medianBy } from 'es-toolkit/math';

import {
  type Estimates,
  estimateValue,
} from '@almirah/core/belongings/estimate';

import { type Listing, readListings } from '../../training/valuation/listings';

type Trial = [estimate: Estimates['value'] | undefined, trueMinor: number];

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { rows: { type: 'string', default: 'held-out' } },
});
const [path] = positionals;
if (!path || !['held-out', 'fitted', 'all'].includes(values.rows)) {
  throw new Error(
    'Usage: npm run eval:estimates -- FILE [--rows held-out|fitted|all]',
  );
}

function unpriced({ particulars }: Listing): Estimates | null {
  return estimateValue({ ...particulars, purchasePriceMinor: null });
}

const TRIALS: Record<string, (listing: Listing) => Trial> = {
  'Resale, given the price new': listing => [
    estimateValue(listing.particulars)?.resale,
    listing.askingMinor,
  ],
  'Resale, with no price': listing => [
    unpriced(listing)?.resale,
    listing.askingMinor,
  ],
  'Replacement, with no price': listing => [
    unpriced(listing)?.replacement,
    listing.newMinor,
  ],
};

/** A thing with no estimate counts as the worst miss. */
function errorOf([estimate, trueMinor]: Trial): number {
  const ratio = (estimate?.amountMinor ?? 0) / trueMinor;
  return Math.max(ratio, 1 / ratio);
}

function isInRange([estimate, trueMinor]: Trial): boolean {
  return (
    !!estimate &&
    estimate.lowMinor <= trueMinor &&
    trueMinor <= estimate.highMinor
  );
}

function score(trials: Trial[]): Record<string, number> {
  return {
    rows: trials.length,
    'no estimate': trials.filter(([estimate]) => !estimate).length,
    'median error': Number(medianBy(trials, errorOf).toFixed(3)),
    '% in range': Math.round(
      meanBy(trials, trial => Number(isInRange(trial))) * 100,
    ),
  };
}

const listings = readListings(path).filter(
  ({ isHeldOut }) =>
    values.rows === 'all' || isHeldOut === (values.rows === 'held-out'),
);
const sources = Object.entries(groupBy(listings, ({ source }) => source));
for (const [title, trial] of Object.entries(TRIALS)) {
  console.log(title);
  console.table(
    Object.fromEntries(
      sources.map(([source, rows]) => [source, score(rows.map(trial))]),
    ),
  );
}
