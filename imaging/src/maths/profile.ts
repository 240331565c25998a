import { clamp, lerp, mean, median, ramp, spaced } from './numbers';

/** A quantity that varies along one axis, such as a width down the body. */
export type Profile = (at: number) => number;

export type Knots = readonly (readonly [at: number, value: number])[];

/** Calls `blend` with the knot before a place and the share of the way to the next. */
function through(
  knots: Knots,
  blend: (knot: number, share: number, span: number) => number,
): Profile {
  const places = new Float64Array(knots.map(knot => knot[0]));
  return at => {
    let knot = 0;
    while (knot < places.length - 2 && at > places[knot + 1]!) knot++;
    const span = places[knot + 1]! - places[knot]!;
    return blend(knot, clamp((at - places[knot]!) / (span || 1), 0, 1), span);
  };
}

/** Straight lines through the knots, level beyond the ends. */
export function polyline(knots: Knots): Profile {
  return through(knots, (knot, share) =>
    lerp(knots[knot]![1], knots[knot + 1]![1], share),
  );
}

/** A smooth (cubic Hermite) curve through the knots, level beyond the ends. */
export function curve(knots: Knots): Profile {
  const values = new Float64Array(knots.map(knot => knot[1]));
  const slopes = Float64Array.from(knots, (knot, index) => {
    const [before, after] = [
      knots[index - 1] ?? knot,
      knots[index + 1] ?? knot,
    ];
    return (after[1] - before[1]) / (after[0] - before[0] || 1);
  });
  return through(knots, (knot, share, span) => {
    const bend = slopes[knot]! * (1 - share) - slopes[knot + 1]! * share;
    return (
      lerp(values[knot]!, values[knot + 1]!, ramp(share, 0, 1)) +
      span * share * (1 - share) * bend
    );
  });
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

/** Each value as the median of those within `reach`, which drops nicks and keeps steps. */
export function despeckled(values: number[], reach: number): number[] {
  return values.map((_, at) =>
    median(values.slice(Math.max(0, at - reach), at + reach + 1)),
  );
}
