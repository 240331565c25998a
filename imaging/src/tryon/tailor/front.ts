import { between, moved, type Point, type Side } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import type { Cloth } from '../cloth/cloth';
import type { Pin } from '../geometry/warp';
import { findLining } from '../landmarks/lining';
import { onNeckline } from '../landmarks/neckline';

import type { Body } from './body';
import { bodyPins } from './bodyPins';
import type { Landmarks } from './setting';
import type { Yoke } from './yokeShape';

/** The front of a garment: as it was found in the photo, and as it is cut for the figure. */
export interface Front extends Landmarks {
  cloth: Cloth;
  body: Body;
  yoke: Yoke;
  /** Half the gap down the middle, by level, when it is worn open. */
  gap: Profile | null;
}

/** Shares of the way down the neckline. */
const NECK_PINS = [0, 0.6, 1];
/** Cells left off below the neckline, where a label or a hanger may show. */
const NECK_ALLOWANCE = 1.5;
/** In chests: the cloth below the neckline that no other pin holds. */
const BELOW_NECK = 0.6;

/** In chests. An open front leaves out at least this much of the neck, where the inside of the back may show. */
const OPEN_NECK = 1.1;

/** Where the photo's front edge is at a level: down the lapel if open, then down the middle or beside any lining. */
function frontEdge(
  { cloth, mask, bodice, neck, gap }: Front,
  side: Side,
  level: number,
): Point {
  const [middle, top] = between(neck.ends[-1], neck.ends[1], 0.5);
  const below = Math.max(0, level - top);
  const depth = Math.max(neck.depth, OPEN_NECK * bodice.chest);
  const [x] =
    gap && below < depth
      ? onNeckline(neck, side, below / depth)
      : [(middle + neck.askew) * (1 - below / (mask.box.height || 1))];
  const lining = gap && findLining(cloth, bodice, side)(level);
  return [lining ? side * Math.max(side * x, lining) : x, level];
}

/** Pins one half of the front to the figure. */
export function frontPins(front: Front, side: Side): Pin[] {
  const { bodice, neck, body, yoke, gap } = front;
  const { neckline } = yoke;
  const rows = bodyPins(front, side, level => frontEdge(front, side, level));
  if (!neckline) return [...yoke.pins(side), ...rows];
  const onNeck = (down: number): Pin => ({
    place: onNeckline(neckline, side, down),
    cloth: moved(onNeckline(neck, side, down), [0, NECK_ALLOWANCE], down),
  });
  if (!gap) {
    // A deep neckline would fight the pins in the middle of the upper rows.
    const clear = onNeck(1).cloth[1] + BELOW_NECK * bodice.chest;
    const beside = neckline.ends[1][0];
    const others = rows
      .slice(2)
      .filter(pin => pin.cloth[1] > clear || side * pin.place[0] > beside);
    return [...yoke.pins(side), ...NECK_PINS.map(onNeck), ...others];
  }
  const collar = onNeck(0);
  const y = (collar.place[1] + body.armpit) / 2;
  const lapel: Pin = {
    place: [side * gap(y), y],
    cloth: frontEdge(front, side, (collar.cloth[1] + bodice.armpit) / 2),
  };
  return [...yoke.pins(side), collar, lapel, ...rows];
}
