import { partition } from 'es-toolkit/array';

import { best, mean, spaced } from '../../maths/numbers';
import {
  moved,
  type Outline,
  type Point,
  reachAlong,
  turned,
} from '../../maths/points';
import type { Mask } from '../cloth/mask';

/** Some of a mask's points, and the ellipse that has their moments. */
interface Blob {
  points: Outline;
  centre: Point;
  axis: Point;
  length: number;
  width: number;
  /** The share of the ellipse's area that the points cover. */
  fill: number;
}

/** Cells of the mask between the points that are read. */
export const SPACING = 4;
/** The lines that are tried: their angles, and their cells from the middle. */
const ANGLES = spaced(0, Math.PI, 19).slice(1);
const SHIFTS = spaced(-4 * SPACING, 4 * SPACING, 9);
/** The far shoe is at least this share of a pair. */
const LEAST_SHARE = 0.25;
/** Length over width: a shoe's usual one, and a boot's least. */
const ASPECT = { shoe: 2.6, boot: 2.2 };
/** What each of these costs a way of parting the pair, beside an odd aspect's 1. */
const COSTS = {
  hollow: 2.6,
  leaningBoot: 0.3,
  joined: 0.5,
  crosswise: 0.6,
  uneven: 0.1,
  single: 0.36,
};
/** A shoe that lies this many cells lower is as good as one `e` times the size. */
const NEARER = 80;

function blobOf(points: Outline): Blob {
  let [across, down, xx, yy, xy] = [0, 0, 0, 0, 0];
  const share = 1 / points.length;
  for (const { 0: x, 1: y } of points) {
    across += share * x;
    down += share * y;
    xx += share * x * x;
    yy += share * y * y;
    xy += share * x * y;
  }
  xx -= across * across;
  yy -= down * down;
  xy -= across * down;
  const stretch = Math.hypot(xx - yy, 2 * xy);
  const length = Math.sqrt(8 * (xx + yy + stretch) + SPACING ** 2);
  const width = Math.sqrt(8 * (xx + yy - stretch) + SPACING ** 2);
  return {
    points,
    centre: [across, down],
    axis: turned([1, 0], Math.atan2(2 * xy, xx - yy) / 2),
    length,
    width,
    fill: (4 * points.length * SPACING ** 2) / (Math.PI * length * width),
  };
}

/**
 * The shoe that shows best in a photo of one or two. A pair is parted by the
 * line that leaves two shapes most like shoes, and cuts through least.
 */
export function nearerShoe(
  mask: Mask,
  isBoot: boolean,
): Blob & { isAlone: boolean } {
  const whole = blobOf(mask.pointsWhere(() => true, SPACING));
  const oddness = ({ length, width, fill, axis }: Blob): number =>
    COSTS.hollow * (1 - fill) +
    (isBoot
      ? Math.min(0, Math.log(length / width / ASPECT.boot)) ** 2 +
        COSTS.leaningBoot * axis[0] ** 2
      : Math.log(length / width / ASPECT.shoe) ** 2);

  const partings = [{ shoes: [whole], cost: oddness(whole) + COSTS.single }];
  for (const way of ANGLES.map(angle => turned([1, 0], angle))) {
    for (const shift of SHIFTS) {
      const through = moved(whole.centre, way, shift);
      const past = (point: Point): number => reachAlong(through, way, point);
      const [one, other] = partition(whole.points, point => past(point) > 0);
      const fewest = Math.min(one.length, other.length);
      if (fewest <= LEAST_SHARE * whole.points.length) continue;
      const shoes = [blobOf(one), blobOf(other)];
      const cut = SPACING * one.filter(point => past(point) <= SPACING).length;
      const costs = shoes.map(
        shoe =>
          oddness(shoe) +
          (COSTS.joined * cut) / shoe.length +
          COSTS.crosswise * reachAlong([0, 0], way, shoe.axis) ** 2,
      );
      const uneven = Math.log(one.length / other.length) ** 2;
      partings.push({ shoes, cost: mean(costs) + COSTS.uneven * uneven });
    }
  }
  const { shoes } = best(partings, ({ cost }) => -cost);
  const nearer = best(
    shoes,
    shoe =>
      Math.log(shoe.points.length) + shoe.centre[1] / NEARER - oddness(shoe),
  );
  return { ...nearer, isAlone: shoes.length === 1 };
}
