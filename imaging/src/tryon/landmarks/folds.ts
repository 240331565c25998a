import { best, spaced } from '../../maths/numbers';
import { type Side, SIDES } from '../../maths/points';
import type { Mask } from '../cloth/mask';

import type { Bodice } from './bodice';

/** In chests: how far above and below the armpit an elbow lies, and how near the middle. */
const ELBOW = { above: 0.3, below: 0.55, out: 1.62 };
/** In chests: how far the outline comes back in below it, and the most in two rows. More is a cuff. */
const FOREARM = { comesIn: 0.27, step: 0.3 };
/** In chests: the outline is followed to this far below the armpit, and above the hem. */
const FOLLOWED = { belowArmpit: 2.2, aboveHem: 0.15 };

/**
 * The side whose long sleeve was folded over the front, if any. There the outline has
 * an elbow, and then slopes back into the body without ending in a cuff.
 */
export function findFold(
  mask: Mask,
  { chest, armpit, hem }: Bodice,
): Side | undefined {
  return SIDES.find(side => {
    const reach = (y: number): number => mask.reachAt(side, y) / chest;
    const rows = (from: number, to: number): number[] =>
      spaced(from, to, Math.max(1, Math.round(to - from) + 1));
    const lowest = Math.min(
      hem[side] - FOLLOWED.aboveHem * chest,
      armpit + FOLLOWED.belowArmpit * chest,
    );
    const elbow = best(rows(armpit - ELBOW.above * chest, lowest), reach);
    const end = best(rows(elbow, lowest), y => -reach(y));
    return (
      elbow < armpit + ELBOW.below * chest &&
      reach(elbow) < ELBOW.out &&
      reach(elbow) - reach(end) > FOREARM.comesIn &&
      rows(elbow, end - 1).every(y => reach(y) - reach(y + 2) < FOREARM.step)
    );
  });
}
