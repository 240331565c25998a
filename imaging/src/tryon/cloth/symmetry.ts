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
  const rough = around(tried(centreOf(points), 0), shift, MOST_LEAN);
  return around(rough, shift / 4, MOST_LEAN / 6);
}
