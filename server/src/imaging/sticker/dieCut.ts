import { blur } from '../raster/blur';
import { distanceTo } from '../raster/distance';
import { ramp } from '../raster/numbers';
import { fillPart, findParts } from '../raster/parts';
import { mapPlane, type Plane } from '../raster/plane';

/** In pixels. */
const BORDER = 16;
/** A die cannot turn a sharp corner; this is the radius that it rounds by. */
const ROUNDING = 5;

/** The paper that a shape is printed on: a little larger, and without holes. */
export function dieCut(shape: Plane): Plane {
  const distance = distanceTo(shape, cover => cover > 0.5);
  const paper = mapPlane(distance, away => ramp(away, BORDER + 1, BORDER - 1));
  for (const gap of findParts(paper, cover => cover < 1)) {
    if (!gap.touchesEdge) fillPart(paper, gap, 1);
  }
  return mapPlane(blur(paper, ROUNDING), cover => ramp(cover, 0.42, 0.56));
}
