import { clamp, lerp, quantile, ramp } from '../../raster/numbers';

export type Range = readonly [least: number, most: number];

/** A quantity that varies along one axis, such as a width down the body. */
export type Profile = (at: number) => number;

export type Knots = readonly (readonly [at: number, value: number])[];

/** `count` evenly spaced numbers, both ends included. */
export function spaced(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, step) =>
    lerp(from, to, step / Math.max(1, count - 1)),
  );
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** The candidate with the highest score. There must be at least one. */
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

function span(knots: Knots, at: number): { index: number; share: number } {
  let index = 0;
  while (index < knots.length - 2 && at > knots[index + 1]![0]) index++;
  const [from, to] = [knots[index]![0], knots[index + 1]![0]];
  return { index, share: clamp((at - from) / (to - from || 1), 0, 1) };
}

/** Straight lines through the knots, level beyond the ends. */
export function polyline(knots: Knots): Profile {
  return at => {
    const { index, share } = span(knots, at);
    return lerp(knots[index]![1], knots[index + 1]![1], share);
  };
}

/** A smooth (cubic Hermite) curve through the knots, level beyond the ends. */
export function curve(knots: Knots): Profile {
  const slopes = knots.map((knot, index) => {
    const [before, after] = [
      knots[index - 1] ?? knot,
      knots[index + 1] ?? knot,
    ];
    return (after[1] - before[1]) / (after[0] - before[0] || 1);
  });
  return at => {
    const { index, share } = span(knots, at);
    const [[from, start], [to, end]] = [knots[index]!, knots[index + 1]!];
    const bend =
      (to - from) *
      share *
      (1 - share) *
      (slopes[index]! * (1 - share) - slopes[index + 1]! * share);
    return lerp(start, end, ramp(share, 0, 1)) + bend;
  };
}

/** Reads a table by its nearest row. */
export function tabled(values: readonly number[]): Profile {
  return at => values[clamp(Math.round(at), 0, values.length - 1)]!;
}

/** The profile with its wrinkles ironed out over `reach` either way. */
export function smoothed(profile: Profile, reach: number): Profile {
  const offsets = spaced(-reach, reach, 7);
  return at => mean(offsets.map(offset => profile(at + offset)));
}
