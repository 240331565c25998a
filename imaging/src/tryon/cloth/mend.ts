import { mean, ramp, spaced } from '../../maths/numbers';
import {
  boxOf,
  moved,
  type Outline,
  type Point,
  type Side,
} from '../../maths/points';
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

/** In pixels. */
const MARGIN = 6;

/** A copy whose pixels are changed, given their places on the mask: those round some outlines, or else all. */
function repainted(
  cloth: Cloth,
  paint: (colour: Packed, x: number, y: number) => Packed,
  parts: Outline[] = [cloth.mask.rim(0, 1)],
): Cloth {
  const { pixelsPerCell, toTexture } = cloth;
  const texture = { ...cloth.texture, data: cloth.texture.data.slice() };
  const [before, pixels] = [packed(cloth.texture), packed(texture)];
  const [x0, y0] = toTexture([0, 0]);
  const way = moved(toTexture([1, 0]), [x0, y0], -1);
  const [cos, sin] = moved([0, 0], way, pixelsPerCell ** -2);
  for (const part of parts) {
    const { left, top, width, height } = boxOf(part.map(toTexture));
    const right = Math.min(texture.width, left + width + MARGIN);
    const bottom = Math.min(texture.height, top + height + MARGIN);
    for (let v = Math.max(0, top - MARGIN) | 0; v < bottom; v++) {
      for (let u = Math.max(0, left - MARGIN) | 0; u < right; u++) {
        const at = v * texture.width + u;
        const x = (u - x0) * cos + (v - y0) * sin;
        pixels[at] = paint(before[at]!, x, (v - y0) * cos - (u - x0) * sin);
      }
    }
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

/** A trim is at least so unlike its cloth, and a crease at most so. Of that, this many 256ths are ironed out. */
const CREASE = { unlike: [3.2, 1.3], ironed: 110 } as const;
/** The share of the cloth beside a sleeve that is darker than its true colour. */
const SHADED = 0.6;

/** With some parts evened to the colour that it has at some points. */
function iron(cloth: Cloth, parts: Outline[], beside: Outline): Cloth {
  const dabs = beside.map(dabberOf(cloth, 1));
  dabs.sort((one, other) => brightnessOf(one) - brightnessOf(other));
  const colour = dabs[Math.floor(dabs.length * SHADED)]!;
  const even = (pixel: Packed): Packed => {
    const share = ramp(unlikeness(pixel, colour), ...CREASE.unlike);
    return mixed(pixel, colour, (CREASE.ironed * share) | 0);
  };
  return repainted(cloth, even, parts);
}

export const ironed = perCloth(iron);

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
