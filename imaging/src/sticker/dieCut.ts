import type { Range } from '../maths/numbers';
import { blur } from '../raster/blur';
import { distanceTo } from '../raster/distance';
import { fillPart, findParts } from '../raster/parts';
import { type Plane, rampPlane } from '../raster/plane';

import { enlarge, halve } from './scale';

/** In pixels at half size, which is enough for so smooth a curve. */
const BORDER = 8.25;
/** A die cannot turn a sharp corner; this is the radius that it rounds by. */
const ROUNDING = 3;
/** The blurred paper is cut between these covers, about a pixel apart. */
const CUT: Range = [0.43, 0.55];

const isGap = (cover: number): boolean => cover < 1;

/** The paper that a shape is printed on: a little larger, and without holes. */
export function dieCut(shape: Plane): Plane {
  const distance = distanceTo(halve(shape));
  const paper = rampPlane(distance, BORDER + 1, BORDER - 1);
  for (const gap of findParts(paper, isGap)) {
    if (!gap.touchesEdge) fillPart(paper, gap, 1);
  }
  return rampPlane(enlarge(blur(paper, ROUNDING), shape), ...CUT);
}
