import { clamp, quantile } from '../../raster/numbers';
import type { Cloth } from '../cloth/cloth';
import type { Mask } from '../cloth/mask';
import { best, mean, spaced } from '../geometry/numbers';
import {
  between,
  distance,
  moved,
  type Point,
  type Side,
  type Sided,
  sided,
  SIDES,
} from '../geometry/points';
import { Sampler } from '../paint/sampler';
import type { UpperCut } from '../tailor/cuts';

import type { Bodice } from './bodice';

/** The front edge of the neck opening. */
export interface Neckline {
  /** Where it leaves each shoulder. */
  ends: Sided<Point>;
  depth: number;
  shape: 'round' | 'v';
}

export interface Neck extends Neckline {
  style: 'plain' | 'collar' | 'hood';
  /** The highest level of the collar or hood. */
  top: number;
}

/** In chests: half a crew neck's width, and how far collars and hoods stand above the shoulder tips. */
const NECK_WIDTH = 0.38;
const COLLAR_RISE = 0.5;
const HOOD_RISE = 0.85;
/** Added to every brightness, so that the grain of a dark photo is no edge. */
const NOISE = 110;

/** The point of a neckline that is `down` (0 to 1) of the way to its lowest. */
export function onNeckline(
  { ends, depth, shape }: Neckline,
  side: Side,
  down: number,
): Point {
  const width = shape === 'v' ? 1 - down ** 1.35 : Math.sqrt(1 - down ** 2.1);
  return moved(
    between(between(ends[-1], ends[1], 0.5), ends[side], width),
    [0, depth],
    down,
  );
}

function styleOf(
  mask: Mask,
  { chest, shoulder, sleeves }: Bodice,
  cut: UpperCut,
): Neck['style'] {
  const lowerOf = (x: number): number =>
    Math.max(mask.topAt(-x * chest), mask.topAt(x * chest));
  const crown = quantile(
    spaced(-0.45, 0.45, 13).map(x => mask.topAt(x * chest)),
    0.35,
  );
  const rise = (mean(SIDES.map(side => shoulder[side][1])) - crown) / chest;
  if (
    cut.collar === 'hood'
      ? rise > COLLAR_RISE
      : cut.sleeves === 'long' && rise > HOOD_RISE
  )
    return 'hood';
  const steep = (lowerOf(0.55) - lowerOf(0.22)) / chest > 0.26;
  return cut.collar !== 'plain' ||
    (sleeves !== 'none' && rise > COLLAR_RISE && steep)
    ? 'collar'
    : 'plain';
}

function endsOf(
  mask: Mask,
  { chest, shoulder }: Bodice,
  style: Neck['style'],
): Sided<Point> {
  if (style === 'plain') {
    // The back of the neck dips, so each shoulder is highest where it begins.
    return sided(side => {
      const widths = spaced(
        0.32 * chest,
        Math.max(0.33 * chest, side * shoulder[side][0] - 1),
        30,
      );
      const tops = widths.map((x): Point => [side * x, mask.topAt(side * x)]);
      return best(
        tops,
        ([x, y]) => -y - 0.16 * Math.abs(side * x - NECK_WIDTH * chest),
      );
    });
  }
  const shoulders = mean(SIDES.map(side => shoulder[side][1]));
  const level = Math.max(mask.top + 0.1 * chest, shoulders - 0.42 * chest);
  const centre = clamp(
    (mask.reachAt(1, level) - mask.reachAt(-1, level)) / 2,
    -0.2 * chest,
    0.2 * chest,
  );
  return sided(side => [centre + side * 0.26 * chest, level]);
}

/** How sharply the cloth darkens across a neckline, from 0 to about 1. */
function edgeStrength(cloth: Cloth, line: Neckline): number {
  const texture = new Sampler(cloth.texture);
  const brightness = (point: Point): number => {
    const colour = texture.at(...cloth.toTexture(point));
    return Math.log(
      NOISE + (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255),
    );
  };
  const steps = SIDES.flatMap(side =>
    spaced(0.25, 0.97, 12).map(share => {
      const down = line.shape === 'v' ? share : Math.sin((share * Math.PI) / 2);
      const [before, point] = [
        onNeckline(line, side, down - 0.01),
        onNeckline(line, side, down),
      ];
      const normal: Point = [
        side * (point[1] - before[1]),
        side * (before[0] - point[0]),
      ];
      const [outside, inside] = [1, -1].map(way =>
        moved(point, normal, way / distance(before, point)),
      ) as [Point, Point];
      if (!cloth.mask.has(...outside)) return -0.3;
      if (!cloth.mask.has(...inside)) return 0.6;
      // Capped, so that a whole faint edge beats a few crossings of a bold print.
      return clamp((brightness(outside) - brightness(inside)) * 9, -1, 1);
    }),
  );
  return mean(steps);
}

/**
 * The outline shows only the back of the neck. The front is the curve along
 * which the cloth drops into shadow, among those that are likely for the type.
 */
export function findNeck(cloth: Cloth, bodice: Bodice, cut: UpperCut): Neck {
  const { mask } = cloth;
  const { chest } = bodice;
  const style = styleOf(mask, bodice, cut);
  const ends = endsOf(mask, bodice, style);
  const [centre, level] = between(ends[-1], ends[1], 0.5);
  const back = clamp((mask.topAt(centre) - level) / chest, 0, 1.1);
  const usual = Math.max(cut.neckDepth, back);
  const lines = spaced(Math.max(back, usual * 0.72), usual * 2.2, 40).flatMap(
    depth =>
      (cut.collar === 'plain' && !cut.opens
        ? (['round', 'v'] as const)
        : (['v'] as const)
      ).map((shape): Neckline => ({ ends, shape, depth: depth * chest })),
  );
  const line = best(lines, candidate => {
    const expected =
      candidate.shape === 'v' && cut.collar === 'plain' ? usual * 1.3 : usual;
    const surprise = Math.log(candidate.depth / chest / expected) ** 2;
    return (
      edgeStrength(cloth, candidate) -
      0.55 * surprise -
      (candidate.shape === 'v' ? 0.15 : 0)
    );
  });
  return {
    ...line,
    style,
    top: Math.min(
      level - 1,
      mean(SIDES.map(side => mask.topAt(ends[side][0]))),
    ),
  };
}
