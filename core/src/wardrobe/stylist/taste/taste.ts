import type { Named } from '../../../catalogue';

import { featuresOf } from './features';
import {
  encode,
  indexesOf,
  scoreLook,
  scorePair,
  type Style,
  WEIGHT_STEP,
  type Weights,
} from './model';
import stored from './taste.weights.json' with { type: 'json' };

type Model = Weights & { vocabulary: ReadonlyMap<string, number> };

let decoded: Model | undefined;

function decode(steps: string): Float32Array {
  const weights = new Float32Array(JSON.parse(steps) as number[]);
  for (let at = 0; at < weights.length; at++) weights[at]! *= WEIGHT_STEP;
  return weights;
}

/** The weights ship as text, so that they cost nothing until the first look. */
function model(): Model {
  return (decoded ??= {
    vocabulary: new Map(
      stored.vocabulary.split(' ').map((feature, index) => [feature, index]),
    ),
    vectors: decode(stored.vectors),
    echoes: decode(stored.echoes),
    gates: decode(stored.gates),
    echoGates: decode(stored.echoGates),
  });
}

export function styleOf(garment: Named): Style {
  const { role, features } = featuresOf(garment);
  return encode(model(), role, indexesOf(features, model().vocabulary));
}

export function pairTaste(one: Style, other: Style): number {
  return scorePair(model(), one, other);
}

/** How well garments go together, from their names. Higher is better. */
export function tasteOfNames(names: readonly string[]): number {
  return scoreLook(
    model(),
    names.map(name => styleOf({ name, clothing: {} })),
  );
}
