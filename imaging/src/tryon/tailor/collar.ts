import { lerp } from '../../maths/numbers';
import {
  between,
  flowing,
  type Outline,
  type Point,
  type Side,
} from '../../maths/points';
import { type Build, LEVEL } from '../figure/builds';
import { shoulderLine } from '../figure/figure';
import type { Pin } from '../geometry/warp';

import type { Landmarks } from './body';

/** The right half of a collar, or of a hood worn down. */
interface Collar {
  /** Where it closes on the neck, and where it meets the shoulder. */
  throat: Point;
  base: Point;
  edge: Outline;
  /** Its base and its crest, each with its place on that side of the cloth. */
  pins(side: Side): [base: Pin, crest: Pin];
}

/**
 * How each stands on the figure, in centimetres up from the base of the neck and
 * out from its side; and where it lies in a photo, in chests from the middle.
 */
const STANDS = {
  collar: {
    rise: 3.4,
    crest: 1.1,
    base: 4.2,
    bulge: 0.5,
    flat: { crest: 0.35, base: 0.52, hidden: 0.03 },
  },
  hood: {
    rise: 7,
    crest: 3.4,
    base: 7.4,
    bulge: 0.9,
    flat: { crest: 0.42, base: 0.68, hidden: 0.3 },
  },
};

export function tailorCollar(
  { mask, bodice, neck }: Landmarks,
  build: Build,
  padding: number,
): Collar | null {
  if (neck.style === 'plain') return null;
  const stand = STANDS[neck.style];
  const crest: Point = [
    build.neck + stand.crest + padding / 2,
    LEVEL.neck - stand.rise,
  ];
  const base: Point = [
    build.neck + stand.base,
    shoulderLine(build)(build.neck + stand.base) - padding,
  ];
  const bulge: Point = [
    lerp(crest[0], base[0], stand.bulge),
    lerp(crest[1], base[1], 0.55),
  ];
  const [middle, level] = between(neck.ends[-1], neck.ends[1], 0.5);

  return {
    throat: [build.neck - 0.1, LEVEL.neck - 1.4],
    base,
    edge: flowing([[build.neck - 1, crest[1] - 0.7], crest, bulge, base]),
    pins(side) {
      const out = (chests: number): number =>
        middle + side * chests * bodice.chest;
      const foot = Math.max(
        level,
        Math.min(mask.topAt(out(stand.flat.base)), bodice.shoulder[side][1]),
      );
      return [
        { place: base, cloth: [out(stand.flat.base), foot] },
        {
          place: crest,
          cloth: [
            out(stand.flat.crest),
            lerp(neck.top, foot, stand.flat.hidden),
          ],
        },
      ];
    },
  };
}
