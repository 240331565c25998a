import { ramp } from '../../maths/numbers';
import { moved, type Point, reachAlong, type Side } from '../../maths/points';
import { packed } from '../../raster/bitmap';
import { mixed } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';

import type { Cloth } from './cloth';
import { perCloth } from './perCloth';

/** In cells of the mask: a sound strip on one side of the middle, and the level below which it is used. */
interface Strip {
  side: Side;
  from: number;
  to: number;
  top: number;
}

/** Cells over which the patch fades in. */
const FEATHER = 5;

function mend(cloth: Cloth, { side, from, to, top }: Strip): Cloth {
  const { pixelsPerCell, toTexture } = cloth;
  const texture = { ...cloth.texture, data: cloth.texture.data.slice() };
  const [source, pixels] = [pixelsOf(cloth.texture), packed(texture)];
  const origin = toTexture([side * from, top]);
  const way = (x: number, y: number): Point =>
    moved(
      [0, 0],
      moved(toTexture([side * (from + x), top + y]), origin, -1),
      pixelsPerCell ** -2,
    );
  const [inward, down] = [way(-1, 0), way(0, 1)];
  const width = to - from;
  for (let at = 0; at < pixels.length; at++) {
    const pixel: Point = [at % texture.width, Math.floor(at / texture.width)];
    const past = reachAlong(origin, inward, pixel);
    const below = reachAlong(origin, down, pixel);
    if (past <= 0 || below <= 0) continue;
    const out = to - Math.abs((past % (2 * width)) - width);
    const [x, y] = toTexture([side * out, top + below]);
    const colour = colourAt(source, (x * 256) | 0, (y * 256) | 0);
    pixels[at] = mixed(
      pixels[at]!,
      colour,
      (256 * ramp(below, 0, FEATHER)) | 0,
    );
  }
  return { ...cloth, texture };
}

/** Covers the rest of the front with the strip, mirrored to and fro. */
export const mended = perCloth(mend);
