import { best, spaced } from '../../maths/numbers';
import { centreOf, moved, type Point, symmetryOf } from '../../maths/points';

import type { Mask } from './mask';

interface Axis {
  through: Point;
  /** Radians clockwise from upright. */
  lean: number;
  /** The share of the shape that its mirror image covers. */
  match: number;
}

/** Cut-outs arrive roughly upright, and a wider search finds false diagonals. */
const MOST_LEAN = 0.35;
/** A shape that matches less well than this is tried round a steeper lean, which must reach that match and gain this much. */
const ASKEW = { match: 0.94, lean: 0.5, gain: 0.03 };
/** How far from the middle the line may lie, as a share of the width. */
const MOST_SHIFT = 0.05;
/** The match that a lean of one radian must gain, so that a blob stays as it is. */
const LEAN_COST = 0.08;
/** Every fifth point each way is plenty, unless the shape has fewer than `THIN` in all. */
const SPACING = 5;
const THIN = 1500;

/** The line that a shape is most nearly symmetrical about. */
export function axisOf(mask: Mask): Axis {
  const points = mask.pointsWhere(() => true, mask.size > THIN ? SPACING : 1);
  const cover = (x: number, y: number): number => Number(mask.has(x, y));
  const tried = (through: Point, lean: number): Axis => ({
    through,
    lean,
    match: symmetryOf(points, cover, through, lean),
  });
  const around = ({ through, lean }: Axis, shift: number, turn: number): Axis =>
    best(
      spaced(-shift, shift, 7).flatMap(dx =>
        spaced(lean - turn, lean + turn, 11).map(angle =>
          tried(moved(through, [dx, 0]), angle),
        ),
      ),
      axis => axis.match - LEAN_COST * Math.abs(axis.lean),
    );

  const shift = mask.box.width * MOST_SHIFT;
  const from = (lean: number): Axis =>
    around(
      around(tried(centreOf(points), lean), shift, MOST_LEAN),
      shift / 4,
      MOST_LEAN / 6,
    );
  const upright = from(0);
  if (upright.match > ASKEW.match) return upright;
  const askew = best([from(-ASKEW.lean), from(ASKEW.lean)], axis => axis.match);
  const isBetter =
    askew.match > Math.max(ASKEW.match, upright.match + ASKEW.gain);
  return isBetter ? askew : upright;
}
