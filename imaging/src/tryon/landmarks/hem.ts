import { clamp } from '../../maths/numbers';
import type { Side } from '../../maths/points';
import { type Profile, smoothed } from '../../maths/profile';
import type { Mask } from '../cloth/mask';

import type { Bodice } from './bodice';
import { border } from './edges';

/** Cells left off inside the corner. */
const CORNER_ALLOWANCE = 1.5;
/** In chests. A hem that rises further in the middle has a bite out of it. */
const HIGHEST = 0.3;
/** The middle of a hem dips at most so many times as far as it does this share of the way out, and so many chests more. */
const LOWEST = { times: 1.6, out: 0.6, more: 0.06 };
/** Waves shorter than this share of half a hem are its trim. */
const TRIM = 0.12;

/** In cells, from the middle (0) to the seam (1): the level of half a hem, without any tie that hangs below it. */
export function findHem(
  mask: Mask,
  { chest, hem, width }: Bodice,
  side: Side,
): Profile {
  const corner = hem[side];
  const across = side * (width[side](corner) - CORNER_ALLOWANCE);
  const edge = border(mask, 'bottomAt', [0, corner], [across, corner]);
  const dip: Profile = out => edge(out)[1] - 0.5 - corner;
  const lowest =
    LOWEST.times * Math.max(0, dip(LOWEST.out)) + LOWEST.more * chest;
  return smoothed(
    out => corner + clamp(dip(out), -HIGHEST * chest, lowest),
    TRIM,
  );
}
