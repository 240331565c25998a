import { writeFileSync } from 'node:fs';

import { groupBy, partition, uniq } from 'es-toolkit/array';
import { median, range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import {
  askingShare,
  type Market,
  marketOf,
} from '../../core/src/records/estimate/resale';
import { subjectOf } from '../../core/src/records/estimate/subject';

import { type Example, fitCurve } from './fit';
import { readListings } from './listings';
import { RULES_OF_THUMB } from './rulesOfThumb';

const OUTPUT = 'core/src/records/estimate/resale.weights.json';
const FOLDS = 10;
const SHARE_IN_RANGE = 0.8;
const LEAST_ROWS = 5;
const LEAST_ROWS_FOR_A_SPREAD = 20;

const [path] = process.argv.slice(2);
if (!path) throw new Error('Usage: npm run train:resale -- ASKING_PRICES.csv');

/** The factor by which each listing is missed when its product is left out, ascending. */
function crossValidate(market: Market, examples: Example[]): number[] {
  const products = uniq(examples.map(({ product }) => product));
  return range(FOLDS)
    .flatMap(fold => {
      const [left, kept] = partition(
        examples,
        ({ product }) => products.indexOf(product) % FOLDS === fold,
      );
      const curve = fitCurve(market, kept);
      return left.map(({ subject, newMinor, askingMinor }) => {
        const ratio =
          (askingShare(curve, subject, newMinor) * newMinor) / askingMinor;
        return Math.max(ratio, 1 / ratio);
      });
    })
    .sort((a, b) => a - b);
}

const byMarket = groupBy(
  readListings(path)
    .filter(({ isHeldOut }) => !isHeldOut)
    .map(listing => {
      const { particulars } = listing;
      return {
        ...listing,
        subject: subjectOf(particulars, null, particulars.today),
      };
    }),
  ({ subject }) => marketOf(subject),
);

const curves = mapValues(RULES_OF_THUMB, (_, market) => {
  const examples = byMarket[market] ?? [];
  if (examples.length < LEAST_ROWS) return fitCurve(market, []);
  const curve = fitCurve(market, examples);
  if (examples.length < LEAST_ROWS_FOR_A_SPREAD) return curve;
  const errors = crossValidate(market, examples);
  const spread = errors[Math.floor(errors.length * SHARE_IN_RANGE)]!.toFixed(2);
  console.log(
    `${market}: ${examples.length} rows of ${curve.products} products, cross-validated median ${median(errors).toFixed(3)}, spread ${spread}`,
  );
  return { ...curve, spread: Number(spread) };
});
writeFileSync(OUTPUT, `${JSON.stringify(curves, null, 2)}\n`);
