import {
  DIMENSIONS,
  encode,
  rolePair,
  scorePair,
  sharedFeatures,
  type Style,
  type Weights,
} from '../../core/src/wardrobe/stylist/taste/model';

import { bySlot } from './outfits';

export interface Example {
  slot: string;
  role: number;
  features: number[];
}

/** `slope` gathers the gradient of the loss with respect to `vector`. */
type Encoded = Style & { slot: string; slope: Float32Array };

/** Pairs within an outfit say much the same, so more of them count for less. */
function damping(partners: number): number {
  return (3 / partners) ** 0.3;
}

/** Adds the gradient of `scorePair`, times `error`. */
function addPairGradient(
  weights: Weights,
  gradients: Weights,
  one: Encoded,
  other: Encoded,
  error: number,
): void {
  const pair = rolePair(one, other);
  for (let at = 0, gate = pair * DIMENSIONS; at < DIMENSIONS; at++, gate++) {
    const gated = error * weights.gates[gate]!;
    one.slope[at]! += gated * other.vector[at]!;
    other.slope[at]! += gated * one.vector[at]!;
    gradients.gates[gate]! += error * one.vector[at]! * other.vector[at]!;
  }
  const echoError = error * one.brevity * other.brevity;
  for (const feature of sharedFeatures(one, other)) {
    gradients.echoes[feature]! += echoError * weights.echoGates[pair]!;
    gradients.echoGates[pair]! += echoError * weights.echoes[feature]!;
  }
}

/**
 * Each garment must win its place in its outfit, by softmax, from every garment
 * of its slot in the batch. Adds to `gradients` and gives the summed loss.
 */
export function addBatchGradient(
  weights: Weights,
  gradients: Weights,
  batch: Example[][],
): number {
  const outfits = batch.map(outfit =>
    outfit.map(({ slot, role, features }): Encoded =>
      Object.assign(encode(weights, role, features), {
        slot,
        slope: new Float32Array(DIMENSIONS),
      }),
    ),
  );
  const slots = bySlot(outfits);
  let loss = 0;

  for (const outfit of outfits) {
    for (const answer of outfit) {
      const partners = outfit.filter(garment => garment !== answer);
      const scale = damping(partners.length);
      const rivals = slots.get(answer.slot)!;
      const odds = rivals.map(rival => {
        let score = 0;
        for (const it of partners) score += scorePair(weights, rival, it);
        return Math.exp(scale * score);
      });
      const total = odds.reduce((sum, value) => sum + value);
      rivals.forEach((rival, index) => {
        const share = odds[index]! / total;
        if (rival === answer) loss -= Math.log(share);
        const error = scale * (rival === answer ? share - 1 : share);
        for (const partner of partners) {
          addPairGradient(weights, gradients, rival, partner, error);
        }
      });
    }
  }

  for (const { features, slope } of outfits.flat()) {
    const root = Math.sqrt(features.length);
    for (const feature of features) {
      for (let at = 0; at < DIMENSIONS; at++) {
        gradients.vectors[feature * DIMENSIONS + at]! += slope[at]! / root;
      }
    }
  }
  return loss;
}
