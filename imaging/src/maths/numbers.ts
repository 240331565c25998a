import { sum } from 'es-toolkit/math';

export type Range = readonly [least: number, most: number];

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(value: number, from: number, to: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

export function quantile(values: readonly number[], share: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.round((values.length - 1) * share)] ?? 0;
}

/** `count` evenly spaced numbers, both ends included. */
export function spaced(from: number, to: number, count: number): number[] {
  const values = [];
  for (let step = 0; step < count; step++)
    values.push(lerp(from, to, step / Math.max(1, count - 1)));
  return values;
}

export function mean(values: readonly number[]): number {
  return sum(values) / (values.length || 1);
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** The highest scoring of one or more. Unlike in `maxBy`, a NaN beats nothing. */
export function best<Candidate>(
  candidates: readonly Candidate[],
  score: (candidate: Candidate) => number,
): Candidate {
  const scores = candidates.map(score);
  const top = scores.reduce(
    (leader, value, index) => (value > scores[leader]! ? index : leader),
    0,
  );
  return candidates[top]!;
}

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
