import { ramp } from '../../maths/numbers';
import { moved, type Point, reachAlong, type Side } from '../../maths/points';
import { packed } from '../../raster/bitmap';
import { mixed, type Packed } from '../../raster/colour';

import type { Cloth } from './cloth';
import { perCloth } from './perCloth';
import { type Labels, mirroredTo, swatchOf } from './swatch';

/** In cells of the mask: all of one side that is further out than `from`, between two levels. */
interface Flaw {
  side: Side;
  from: number;
  top: number;
  bottom: number;
}

/** Cells over which a patch fades in from above and below, and from the middle. */
const FEATHER = { down: 9, across: 3 };

/** A copy whose every pixel is changed, given its place on the mask. */
export function repainted(
  cloth: Cloth,
  paint: (colour: Packed, x: number, y: number) => Packed,
): Cloth {
  const { pixelsPerCell, toTexture } = cloth;
  const texture = { ...cloth.texture, data: cloth.texture.data.slice() };
  const pixels = packed(texture);
  const origin = toTexture([0, 0]);
  const way = (point: Point): Point =>
    moved([0, 0], moved(toTexture(point), origin, -1), pixelsPerCell ** -2);
  const [across, down] = [way([1, 0]), way([0, 1])];
  for (let at = 0; at < pixels.length; at++) {
    const pixel: Point = [at % texture.width, (at / texture.width) | 0];
    const x = reachAlong(origin, across, pixel);
    pixels[at] = paint(pixels[at]!, x, reachAlong(origin, down, pixel));
  }
  return { ...cloth, texture };
}

function mend(cloth: Cloth, labels: Labels, flaws: Flaw[]): Cloth {
  const { square } = swatchOf({ ...labels, cloth }, 1);
  const material = packed(square);
  const inSquare = (cells: number): number =>
    mirroredTo(square.width, Math.abs(cells * cloth.pixelsPerCell) | 0);
  return repainted(cloth, (colour, across, y) => {
    for (const { side, from, top, bottom } of flaws) {
      const x = side * across - from;
      const cover =
        ramp(x, 0, FEATHER.across) *
        ramp(Math.min(y - top, bottom - y), 0, FEATHER.down);
      if (cover === 0) continue;
      const patch = material[inSquare(y - top) * square.width + inSquare(x)]!;
      colour = mixed(colour, patch, (256 * cover) | 0);
    }
    return colour;
  });
}

/** Patches the cloth with its own swatch. */
export const mended = perCloth(mend);
