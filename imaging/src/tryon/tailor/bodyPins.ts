import { clamp, lerp, spaced } from '../../maths/numbers';
import { between, type Point, type Side } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import { unwrapped } from '../geometry/patch';
import type { Pin } from '../geometry/warp';

import type { Body } from './body';
import type { Landmarks } from './setting';

/** From the middle to the side seam, closer where the cloth turns away. */
const COLUMNS = [0, 0.5, 0.85, 1];
const ROW_CM = 10;
/** The most that the cloth at the sides gives to a picture in the middle, and takes from it, in shares of the width. */
const GIVE = [-0.16, 0.42] as const;

/** Rows of pins from the armpit to the hem, each out from the photo's front edge at its level. */
export function bodyPins(
  { bodice, body, gap }: Landmarks & { body: Body; gap: Profile | null },
  side: Side,
  edgeAt: (level: number) => Point,
): Pin[] {
  const corner = bodice.hem[side];
  const rows = Math.max(4, Math.ceil((body.hem - body.armpit) / ROW_CM) + 1);

  return spaced(body.armpit, body.hem, rows).flatMap(y => {
    const down = body.progress(y);
    const level = lerp(bodice.armpit, corner, down);
    const seam: Point = [side * (bodice.width[side](level) - 0.5), level];
    // A picture is as wide for its height as in the photo, on any size of figure.
    const widened = body.width[side](y) / (side * seam[0] * body.scale);
    const give =
      body.hasPicture && !gap
        ? clamp(widened - 2 * unwrapped(0.5), ...GIVE)
        : 0;
    return COLUMNS.map((share): Pin => {
      const x = lerp(gap?.(y) ?? 0, body.width[side](y), share);
      const out = unwrapped(share) + give * share * (1 - share ** 2);
      const [flatX] = between(edgeAt(level), seam, out);
      return {
        place: [side * x, y + down * body.dip(share)],
        cloth: [flatX, lerp(bodice.armpit, body.flatHem[side](out), down)],
      };
    });
  });
}
