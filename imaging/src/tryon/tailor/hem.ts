import { lerp, ramp, spaced } from '../../maths/numbers';
import { distance, moved } from '../../maths/points';
import { curve, despeckled, smoothed, tabled } from '../../maths/profile';
import type { Mask } from '../cloth/mask';
import { type Patch, unwrapped } from '../geometry/patch';

/** Enough across a hem for its scallops to be round. */
export const HEM_POINTS = 48;
/** The shares across between which a hem is read, clear of the side seams. */
const READ = [0.05, 0.95] as const;
/** The share across over which it eases into each corner. */
const CORNER = 0.14;
/** Readings to each cell of the mask. */
const PER_CELL = 2;

/**
 * `place` with the hem that the cut-out has, scalloped, frayed or uneven, where
 * that strays from the bottom of `flat` by no more than `most` centimetres.
 */
export function withOwnHem(
  place: Patch,
  flat: Patch,
  mask: Mask,
  most: number,
): Patch {
  const reach = most / distance(place(0.5, 0), place(0.5, 1));
  const strays = spaced(0, 1, HEM_POINTS).map(share => {
    const across = lerp(...READ, (unwrapped(2 * share - 1) + 1) / 2);
    const [from, hem] = [flat(across, 1 - reach), flat(across, 1)];
    const way = moved(hem, from, -1);
    const steps = 2 * Math.ceil(PER_CELL * distance(from, hem)) + 3;
    const end = spaced(-1, 1, steps).findLast(step =>
      mask.has(...moved(hem, way, step)),
    );
    return most * (end ?? -1) * ramp(Math.min(share, 1 - share), 0, CORNER);
  });
  const even = smoothed(tabled(despeckled(strays, 1)), 1);
  const stray = curve(strays.map((_, at) => [at / (HEM_POINTS - 1), even(at)]));
  return (across, down) => moved(place(across, down), [0, stray(across)], down);
}
