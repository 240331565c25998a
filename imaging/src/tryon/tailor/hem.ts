import { clamp, lerp, mean, ramp, spaced } from '../../maths/numbers';
import { distance, moved } from '../../maths/points';
import { curve, despeckled, smoothed, tabled } from '../../maths/profile';
import type { Mask } from '../cloth/mask';
import { type Patch, unwrappedAcross } from '../geometry/patch';

/** Enough across a hem for its scallops to be round. */
export const HEM_POINTS = 48;
/** The shares across between which a hem is read, clear of the side seams. */
const READ = [0.05, 0.95] as const;
/** The share across over which it eases into each corner. */
const CORNER = 0.14;
/** A swell over so many readings either way is a rumple, up to this many centimetres. */
const RUMPLE = { reach: 5, depth: 1.5 };
/** A hem that strays by these many cells on average begins to show, and shows in full. Less is the mask's own steps. */
const ROUGH = [0.25, 0.45] as const;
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
    const across = lerp(...READ, unwrappedAcross(share));
    const [from, hem] = [flat(across, 1 - reach), flat(across, 1)];
    const way = moved(hem, from, -1);
    const steps = 2 * Math.ceil(PER_CELL * distance(from, hem)) + 3;
    const end = spaced(-1, 1, steps).findLast(step =>
      mask.has(...moved(hem, way, step)),
    );
    return most * (end ?? -1) * ramp(Math.min(share, 1 - share), 0, CORNER);
  });
  const even = smoothed(tabled(despeckled(strays, 1)), 1);
  const broad = smoothed(even, RUMPLE.reach);
  const trims = strays.map(
    (_, at) => even(at) - clamp(broad(at), -RUMPLE.depth, RUMPLE.depth),
  );
  const cells = distance(flat(0.5, 1 - reach), flat(0.5, 1)) / most;
  const shown = ramp(cells * mean(trims.map(Math.abs)), ...ROUGH);
  const stray = curve(
    trims.map((trim, at) => [at / (HEM_POINTS - 1), shown * trim]),
  );
  return (across, down) => moved(place(across, down), [0, stray(across)], down);
}
