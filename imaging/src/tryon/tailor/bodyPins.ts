import { clamp, lerp, spaced } from '../../maths/numbers';
import { between, type Point, type Side } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import { unwrapped } from '../geometry/patch';
import type { Pin } from '../geometry/warp';
import { border } from '../landmarks/edges';

import type { Body, Landmarks } from './body';

/** From the middle to the side seam, closer where the cloth turns away. */
const COLUMNS = [0, 0.5, 0.85, 1];
const ROW_CM = 10;
/** Cells left off inside the hem's corner. */
const CORNER_ALLOWANCE = 1.5;
/** In chests. A hem that rises further in the middle has a bite out of it. */
const HIGHEST_HEM = 0.3;
/**
 * The middle of a hem dips at most so many times as far as it does this share of
 * the way out, and so many chests more. Whatever hangs lower is a tie or a cord.
 */
const LOWEST_HEM = { times: 1.6, out: 0.6, more: 0.06 };

/** Rows of pins from the armpit to the hem, each out from the photo's front edge at its level. */
export function bodyPins(
  { mask, bodice, body, gap }: Landmarks & { body: Body; gap: Profile | null },
  side: Side,
  edgeAt: (level: number) => Point,
): Pin[] {
  const corner = bodice.hem[side];
  const flatHem = border(
    mask,
    'bottomAt',
    [0, corner],
    [side * (bodice.width[side](corner) - CORNER_ALLOWANCE), corner],
  );
  const dipAt = (out: number): number => flatHem(out)[1] - 0.5 - corner;
  const deepest =
    LOWEST_HEM.times * Math.max(0, dipAt(LOWEST_HEM.out)) +
    LOWEST_HEM.more * bodice.chest;
  const rows = Math.max(4, Math.ceil((body.hem - body.armpit) / ROW_CM) + 1);

  return spaced(body.armpit, body.hem, rows).flatMap(y => {
    const down = body.progress(y);
    const level = lerp(bodice.armpit, corner, down);
    const seam: Point = [side * (bodice.width[side](level) - 0.5), level];
    return COLUMNS.map((share): Pin => {
      const x = lerp(gap?.(y) ?? 0, body.width[side](y), share);
      const [flatX] = between(edgeAt(level), seam, unwrapped(share));
      const flatDip = clamp(
        dipAt(unwrapped(share)),
        -bodice.chest * HIGHEST_HEM,
        deepest,
      );
      return {
        place: [side * x, y + down * body.dip * (1 - share ** 2)],
        cloth: [flatX, level + down * flatDip],
      };
    });
  });
}
