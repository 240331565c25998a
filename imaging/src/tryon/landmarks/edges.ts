import { best, lerp } from '../../maths/numbers';
import type { Outline, Point } from '../../maths/points';
import { type Mask, traced } from '../cloth/mask';
import type { Edge } from '../geometry/patch';

/** The point that lies furthest in a direction: a corner of the shape. */
export function corner(points: Outline, [dx, dy]: Point): Point {
  return best(points, point => point[0] * dx + point[1] * dy);
}

/** The mask's upper or lower border between two corners. */
export function border(
  mask: Mask,
  which: 'topAt' | 'bottomAt',
  from: Point,
  to: Point,
): Edge {
  const x = (share: number): number => lerp(from[0], to[0], share);
  const y = traced(share => mask[which](x(share)));
  return share => [x(share), y(share)];
}

/** An upright edge between two levels, from a measurement of its x at each. */
export function seam(
  xAt: (y: number) => number,
  from: number,
  to: number,
): Edge {
  const x = traced(share => xAt(lerp(from, to, share)));
  return share => [x(share), lerp(from, to, share)];
}
