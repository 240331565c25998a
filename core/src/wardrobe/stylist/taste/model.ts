import { ROLES } from './features';

export const DIMENSIONS = 32;
export const ROLE_PAIRS = (ROLES.length * (ROLES.length + 1)) / 2;

/** Weights are stored as whole numbers of this step. */
export const WEIGHT_STEP = 1 / 200;

/** A shared word says less about a long name than about one of usual length. */
const USUAL_FEATURES = 5;
const BREVITY_POWER = 0.3;

export interface Weights {
  /** `DIMENSIONS` numbers for each feature. */
  vectors: Float32Array;
  /** For each feature, what two garments earn by sharing it. */
  echoes: Float32Array;
  /** For each pair of roles, how much each dimension counts. */
  gates: Float32Array;
  /** For each pair of roles, how much shared features count. */
  echoGates: Float32Array;
}

/** A garment, as the model sees it. */
export interface Style {
  role: number;
  /** Indexes into the vocabulary, ascending. */
  features: readonly number[];
  vector: Float32Array;
  brevity: number;
}

export function indexesOf(
  features: ReadonlySet<string>,
  vocabulary: ReadonlyMap<string, number>,
): number[] {
  const indexes: number[] = [];
  for (const feature of features) {
    const index = vocabulary.get(feature);
    if (index !== undefined) indexes.push(index);
  }
  return indexes.sort((one, other) => one - other);
}

export function encode(
  { vectors }: Weights,
  role: number,
  features: readonly number[],
): Style {
  const count = Math.max(1, features.length);
  const root = Math.sqrt(count);
  const vector = new Float32Array(DIMENSIONS);
  for (let at = 0; at < DIMENSIONS; at++) {
    let total = 0;
    for (let next = 0; next < features.length; next++) {
      total += vectors[features[next]! * DIMENSIONS + at]!;
    }
    vector[at] = total / root;
  }
  const brevity = (USUAL_FEATURES / count) ** BREVITY_POWER;
  return { role, features, vector, brevity };
}

/** The same index for two roles in either order. */
export function rolePair({ role: one }: Style, { role: other }: Style): number {
  return one > other
    ? (one * (one + 1)) / 2 + other
    : (other * (other + 1)) / 2 + one;
}

export function sharedFeatures(one: Style, other: Style): number[] {
  const shared: number[] = [];
  const first = one.features;
  const second = other.features;
  for (let i = 0, j = 0; i < first.length && j < second.length;) {
    const difference = first[i]! - second[j]!;
    if (difference === 0) shared.push(first[i]!);
    if (difference <= 0) i++;
    if (difference >= 0) j++;
  }
  return shared;
}

/** About the log of how much likelier than chance two garments are paired. */
export function scorePair(weights: Weights, one: Style, other: Style): number {
  const { gates, echoes, echoGates } = weights;
  const pair = rolePair(one, other);
  const first = one.vector;
  const second = other.vector;
  let score = 0;
  for (let at = 0, gate = pair * DIMENSIONS; at < DIMENSIONS; at++, gate++) {
    score += first[at]! * second[at]! * gates[gate]!;
  }
  const loudness = echoGates[pair]! * one.brevity * other.brevity;
  for (const feature of sharedFeatures(one, other)) {
    score += echoes[feature]! * loudness;
  }
  return score;
}

/** Scaled so that looks of different sizes can be compared. */
export function scoreLook(weights: Weights, styles: readonly Style[]): number {
  const scores = styles.flatMap((style, index) =>
    styles.slice(0, index).map(other => scorePair(weights, style, other)),
  );
  const total = scores.reduce((sum, score) => sum + score, 0);
  return total / Math.sqrt(Math.max(1, scores.length));
}
