import {
  DIMENSIONS,
  ROLE_PAIRS,
  type Weights,
} from '../../core/src/wardrobe/stylist/taste/model';
import { seededRandom } from '../../dev/demo/random';

import { addBatchGradient, type Example } from './gradients';

// Chosen on the last 2,500 training outfits, held out.
const EPOCHS = 14;
const LEARNING_RATE = 0.02;
/** Outfits whose garments compete. The cost grows with its square. */
const BATCH = 24;
const BATCHES_PER_STEP = 4;
/** The batches seen under short names, as owners' garments are named. */
const SHORT_SHARE = 0.2;
/** In the rest, this share of features is hidden at random. */
const DROPOUT = 0.1;
const FIRST_SPREAD = 0.05;
/** Each kind of weight is pulled towards a resting value, this strongly. */
const PRIORS: Record<keyof Weights, { rest: number; pull: number }> = {
  vectors: { rest: 0, pull: 0.3 },
  echoes: { rest: 0.3, pull: 0.03 },
  gates: { rest: 1, pull: 0.03 },
  echoGates: { rest: 1, pull: 0.03 },
};
const ADAM = { momentum: 0.9, memory: 0.999, epsilon: 1e-3 };

const KINDS = Object.keys(PRIORS) as (keyof Weights)[];

function zeroWeights(featureCount: number): Weights {
  return {
    vectors: new Float32Array(featureCount * DIMENSIONS),
    echoes: new Float32Array(featureCount),
    gates: new Float32Array(ROLE_PAIRS * DIMENSIONS),
    echoGates: new Float32Array(ROLE_PAIRS),
  };
}

/** Gives a function that takes one step of Adam down the gradients. */
function createOptimiser(
  weights: Weights,
): (gradients: Weights, rate: number) => void {
  const means = zeroWeights(weights.echoes.length);
  const squares = zeroWeights(weights.echoes.length);
  let steps = 0;
  return (gradients, rate) => {
    steps++;
    const meanBias = 1 - ADAM.momentum ** steps;
    const squareBias = 1 - ADAM.memory ** steps;
    for (const kind of KINDS) {
      const { rest, pull } = PRIORS[kind];
      const [values, mean, square] = [
        weights[kind],
        means[kind],
        squares[kind],
      ];
      gradients[kind].forEach((fromData, at) => {
        const slope = fromData + pull * (values[at]! - rest);
        mean[at]! += (1 - ADAM.momentum) * (slope - mean[at]!);
        square[at]! += (1 - ADAM.memory) * (slope * slope - square[at]!);
        const spread = Math.sqrt(square[at]! / squareBias) + ADAM.epsilon;
        values[at]! -= (rate * mean[at]!) / meanBias / spread;
      });
    }
  };
}

/** Seeded: the same outfits always give the same weights. */
export function fit(
  outfits: { full: Example[]; short: Example[] }[],
  featureCount: number,
  onEpoch: (epoch: number, meanLoss: number) => void,
): Weights {
  const random = seededRandom(1);
  const chance = (): number => random.below(2 ** 30) / 2 ** 30;
  const weights = zeroWeights(featureCount);
  for (const kind of KINDS) weights[kind].fill(PRIORS[kind].rest);
  weights.vectors = weights.vectors.map(
    () => (2 * chance() - 1) * FIRST_SPREAD,
  );
  const takeStep = createOptimiser(weights);
  const garmentCount = outfits.flatMap(({ full }) => full).length;
  const thinned = (garment: Example): Example => ({
    ...garment,
    features: garment.features.filter(() => chance() >= DROPOUT),
  });

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const waiting = outfits
      .map(outfit => ({ ...outfit, place: chance() }))
      .sort((one, other) => one.place - other.place);
    let loss = 0;
    while (waiting.length > 0) {
      const left =
        (EPOCHS - epoch - 1 + waiting.length / outfits.length) / EPOCHS;
      const gradients = zeroWeights(featureCount);
      for (let batch = 0; batch < BATCHES_PER_STEP; batch++) {
        // In a mixed batch, a name's length would give its outfit away.
        const isShort = chance() < SHORT_SHARE;
        const examples = waiting
          .splice(-BATCH)
          .map(({ full, short }) => (isShort ? short : full.map(thinned)));
        loss += addBatchGradient(weights, gradients, examples);
      }
      takeStep(gradients, LEARNING_RATE * left);
    }
    onEpoch(epoch + 1, loss / garmentCount);
  }
  return weights;
}
