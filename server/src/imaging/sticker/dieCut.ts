import { blur } from '../raster/blur';
import { distanceTo } from '../raster/distance';
import { fillPart, findParts } from '../raster/parts';
import { type Plane, rampPlane } from '../raster/plane';

/** In pixels. */
const BORDER = 16;
/** A die cannot turn a sharp corner; this is the radius that it rounds by. */
const ROUNDING = 5;

/** The paper that a shape is printed on: a little larger, and without holes. */
export function dieCut(shape: Plane): Plane {
  const distance = distanceTo(shape, cover => cover > 0.5);
  const paper = rampPlane(distance, BORDER + 1, BORDER - 1);
  for (const gap of findParts(paper, cover => cover < 1)) {
    if (!gap.touchesEdge) fillPart(paper, gap, 1);
  }
  return rampPlane(blur(paper, ROUNDING), 0.42, 0.56);
}
