import { countBy, uniq, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  type Curve,
  dearness,
  type Market,
} from '../../core/src/records/estimate/resale';
import {
  likelyAge,
  type Subject,
} from '../../core/src/records/estimate/subject';

import type { Listing } from './listings';
import { RULES_OF_THUMB } from './rulesOfThumb';

export type Example = Listing & { subject: Subject };

const LEAST_PRODUCTS_FOR_A_WORD = 3;
/** How firmly each term is held to its rule of thumb. */
const PULL = { start: 3, yearly: 100, price: 1, word: 1 };
/** Errors beyond this count by their size and not its square, as for a median. */
const HUBER = 0.1;
const ROUNDS = 100;

function commonWords(examples: Example[]): string[] {
  const words = uniqBy(examples, ({ product }) => product).flatMap(
    ({ subject }) => uniq(subject.words),
  );
  return Object.entries(countBy(words, word => word))
    .filter(
      ([word, count]) => count >= LEAST_PRODUCTS_FOR_A_WORD && /\D/.test(word),
    )
    .map(([word]) => word)
    .sort();
}

/** A robust ridge regression of the asking share's logarithm, one term at a time. */
export function fitCurve(market: Market, examples: Example[]): Curve {
  const [start, yearly, levelsOffAt, spread] = RULES_OF_THUMB[market];
  // A bag's material and line decide much of its price. Other names say little.
  const isBag = market === 'designer-bag';
  const words = isBag ? commonWords(examples) : [];
  const inputs: [
    usual: number,
    pull: number,
    of: (example: Example) => number,
  ][] = [
    [start, PULL.start, () => 1],
    [
      yearly,
      PULL.yearly,
      ({ subject }) => Math.min(likelyAge(subject), levelsOffAt),
    ],
    [
      1,
      PULL.price,
      ({ subject, newMinor }) =>
        isBag ? Math.log(dearness(subject, newMinor)) : 0,
    ],
  ];
  for (const word of words)
    inputs.push([
      1,
      PULL.word,
      ({ subject }) => Number(subject.words.includes(word)),
    ]);
  const terms = inputs.map(([usual, pull, of]) => ({
    usual,
    pull,
    shift: 0,
    xs: examples.map(of),
  }));
  const errors = examples.map(
    ({ askingMinor, newMinor }, at) =>
      Math.log(askingMinor / newMinor) -
      sumBy(terms, ({ usual, xs }) => Math.log(usual) * xs[at]!),
  );

  for (let round = 0; round < ROUNDS; round++) {
    for (const term of terms) {
      let slope = -term.pull * term.shift;
      let curvature = term.pull;
      term.xs.forEach((x, at) => {
        const weight = Math.min(1, HUBER / Math.abs(errors[at]!));
        slope += weight * x * errors[at]!;
        curvature += weight * x * x;
      });
      const step = slope / curvature;
      term.shift += step;
      term.xs.forEach((x, at) => (errors[at]! -= step * x));
    }
  }

  const [fittedStart, fittedYearly, forPrice, ...factors] = terms.map(
    ({ usual, shift }) => Number((usual * Math.exp(shift)).toFixed(3)),
  );
  return {
    start: fittedStart!,
    yearly: fittedYearly!,
    levelsOffAt,
    spread,
    products: uniqBy(examples, ({ product }) => product).length,
    ...(isBag && {
      pricePower: Number(Math.log(forPrice!).toFixed(3)),
      words: Object.fromEntries(words.map((word, at) => [word, factors[at]!])),
    }),
  };
}
