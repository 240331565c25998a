import {
  between,
  moved,
  type Point,
  type Side,
  type Sided,
} from '../../maths/points';

/** Each shape's width, from 1 at the shoulders (0) to nothing at its lowest (1). */
const SHAPES = {
  round: (down: number): number => Math.sqrt(1 - down ** 2),
  square: (down: number): number => (1 - down ** 4) ** 0.3,
  v: (down: number): number => 1 - down ** 1.3,
  unbuttoned: (down: number): number => 1 - down ** 2,
};

/** The front edge of the neck opening. */
export interface Neckline {
  /** Where it leaves each shoulder. */
  ends: Sided<Point>;
  /** From midway between those to its lowest point: downwards, and to the right. */
  depth: number;
  askew: number;
  shape: keyof typeof SHAPES;
}

/** The point of a neckline that is `down` (0 to 1) of the way to its lowest. */
export function onNeckline(
  { ends, depth, askew, shape }: Neckline,
  side: Side,
  down: number,
): Point {
  const middle = between(ends[-1], ends[1], 0.5);
  const edge = between(middle, ends[side], SHAPES[shape](down));
  return moved(edge, [askew, depth], down);
}
