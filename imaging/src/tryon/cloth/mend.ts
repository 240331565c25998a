import { mean, ramp, spaced } from '../../maths/numbers';
import { moved, type Point, reachAlong, type Side } from '../../maths/points';
import { packed } from '../../raster/bitmap';
import { brightnessOf, mixed, OPAQUE, type Packed } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';

import type { Cloth } from './cloth';
import { commonest, dabberOf, unlikeness } from './colours';
import { perCloth } from './perCloth';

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
function repainted(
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

function mend(cloth: Cloth, { side, from, top, bottom }: Flaw): Cloth {
  const pixels = pixelsOf(cloth.texture);
  return repainted(cloth, (colour, x, y) => {
    const out = side * x;
    const cover =
      ramp(out - from, 0, FEATHER.across) *
      ramp(Math.min(y - top, bottom - y), 0, FEATHER.down);
    if (cover === 0) return colour;
    // What crosses the middle is mirrored in a line that is clear of it.
    const [u, v] = cloth.toTexture([-side * Math.max(out, -2 * from - out), y]);
    const patch = colourAt(pixels, (u * 256) | 0, (v * 256) | 0) | OPAQUE;
    return mixed(colour, patch, (256 * cover) | 0);
  });
}

/** Patches one side with the mirror image of the other. */
export const mended = perCloth(mend);

/** Cloth at least this bright, and this much of one dye above its hem, is pale and plain. */
const PALE = { brightness: 430, share: 0.8 };
/** In shares of the height: how far up a sheer hem reaches, and where the cloth is lined. */
const SHEER = [0.01, 0.24] as const;
const LINED = [0.3, 0.55] as const;
/** A trim is this unlike the cloth, right across it. */
const TRIM = { unlike: 2.4, share: 0.9 };
/** How unlike the cloth a stain may stay. */
const FAINT = 0.24;

function line(cloth: Cloth): Cloth {
  const { mask } = cloth;
  const { left, width, height } = mask.box;
  const dab = dabberOf(cloth, 1);
  const along = (up: number): Packed[] =>
    spaced(left, left + width, 24)
      .map((x): Point => [x, mask.bottomAt(x) - up * height])
      .filter(point => point[1] > mask.level(LINED[0]) && mask.has(...point))
      .map(dab);
  const { colour, share } = commonest(spaced(...LINED, 6).flatMap(along));
  const isTrim = (row: Packed[]): boolean =>
    mean(row.map(one => Number(unlikeness(one, colour) > TRIM.unlike))) >
    TRIM.share;
  const isPale = brightnessOf(colour) > PALE.brightness && share > PALE.share;
  const hem = spaced(...SHEER, 12);
  if (!isPale || hem.map(along).some(isTrim)) return cloth;
  return repainted(cloth, (pixel, _, y) => {
    const cover = ramp((mask.bottom - y) / height, LINED[1], SHEER[1]);
    if (cover === 0) return pixel;
    const kept = FAINT / Math.sqrt(FAINT ** 2 + unlikeness(pixel, colour) ** 2);
    return mixed(pixel, colour, (256 * cover * (1 - kept)) | 0);
  });
}

/** Without the floor that shows through a pale skirt's lace or sheer hem. */
export const lined = perCloth(line);
