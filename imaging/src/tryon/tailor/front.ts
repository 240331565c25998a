import { clamp, lerp, spaced } from '../../maths/numbers';
import { between, moved, type Point, type Side } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import { unwrapped } from '../geometry/patch';
import type { Pin } from '../geometry/warp';
import { border } from '../landmarks/edges';
import { onNeckline } from '../landmarks/neckline';

import type { Body, Landmarks } from './body';
import type { Yoke } from './yoke';

/** The front of a garment: as it was found in the photo, and as it is cut for the figure. */
export interface Front extends Landmarks {
  body: Body;
  yoke: Yoke;
  /** Half the gap down the middle, by level, when it is worn open. */
  gap: Profile | null;
}

/** From the middle to the side seam, closer where the cloth turns away. */
const COLUMNS = [0, 0.5, 0.85, 1];
const ROW_CM = 10;
/** Shares of the way down the neckline. */
const NECK_PINS = [0, 0.6, 1];
/** Cells left off below the neckline, where a label or a hanger may show, and inside the hem's corner. */
const NECK_ALLOWANCE = 1.5;
const CORNER_ALLOWANCE = 1.5;
/** In chests. A hem that rises further in the middle has a bite out of it. */
const HIGHEST_HEM = 0.3;
/**
 * The middle of a hem dips at most so many times as far as it does this share of
 * the way out, and so many chests more. Whatever hangs lower is a tie or a cord.
 */
const LOWEST_HEM = { times: 1.6, out: 0.6, more: 0.06 };

/** In chests. An open front leaves out at least this much of the neck, where the inside of the back may show. */
const OPEN_NECK = 1.1;

/** Where the photo's front edge is at a level: down the lapel if open, then down the middle. */
function frontEdge(
  { mask, bodice, neck, gap }: Front,
  side: Side,
  level: number,
): Point {
  const [middle, top] = between(neck.ends[-1], neck.ends[1], 0.5);
  const below = Math.max(0, level - top);
  const depth = Math.max(neck.depth, OPEN_NECK * bodice.chest);
  if (gap && below < depth)
    return [onNeckline(neck, side, below / depth)[0], level];
  return [middle * (1 - below / (mask.box.height || 1)), level];
}

/** Rows of pins from the armpit to the hem. */
function bodyPins(front: Front, side: Side): Pin[] {
  const { mask, bodice, body, gap } = front;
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
      const [flatX] = between(
        frontEdge(front, side, level),
        seam,
        unwrapped(share),
      );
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

/** Pins one half of the front to the figure. */
export function frontPins(front: Front, side: Side): Pin[] {
  const { bodice, neck, body, yoke, gap } = front;
  const { neckline } = yoke;
  if (!neckline) return bodyPins(front, side);
  const onNeck = (down: number): Pin => ({
    place: onNeckline(neckline, side, down),
    cloth: moved(onNeckline(neck, side, down), [0, NECK_ALLOWANCE], down),
  });
  if (!gap) {
    // A deep neckline would fight the pins in the middle of the armpit row.
    return [
      ...yoke.pins(side),
      ...NECK_PINS.map(onNeck),
      ...bodyPins(front, side).slice(2),
    ];
  }
  const collar = onNeck(0);
  const y = (collar.place[1] + body.armpit) / 2;
  const lapel: Pin = {
    place: [side * gap(y), y],
    cloth: frontEdge(front, side, (collar.cloth[1] + bodice.armpit) / 2),
  };
  return [...yoke.pins(side), collar, lapel, ...bodyPins(front, side)];
}
