import { zip } from 'es-toolkit/array';

import type { Colour } from '@almirah/core/schemas';

import { ramp, spaced } from '../../maths/numbers';
import { between } from '../../maths/points';
import { polyline } from '../../maths/profile';
import { type Bitmap, createBitmap, packed } from '../../raster/bitmap';
import { mixed, OPAQUE, type Packed } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';
import type { Cloth } from '../cloth/cloth';
import { unlikeness } from '../cloth/colours';
import { perCloth } from '../cloth/perCloth';
import { type Last, LASTS } from '../kinds/lasts';
import {
  type ShoeMaterial,
  type ShoeUpper,
  upperOf,
} from '../kinds/shoeUppers';
import { findShoe, findThroat } from '../landmarks/shoe';
import { findBand, findColours, findStraps } from '../landmarks/shoeColours';

interface ShoeMaterials {
  /** One shoe of the photo, squared up: across from its sole, and down from its toe. */
  hide: Bitmap;
  sideOn: number;
  colours: Record<ShoeMaterial, Packed>;
  /** The kind's own, unless the photo shows other straps. */
  shape: ShoeUpper;
}

/** In pixels: about what a worn shoe covers. */
const HIDE = { width: 72, height: 110 };
/** A pixel is taken for the inside between these unlikenesses to it, and these ratios of that to its unlikeness to the upper. */
const LIKE_INSIDE = { within: [2.6, 1.6], ratio: [1.6, 0.8] } as const;
/** An open shoe has no throat to find, and this share of its length is used. */
const OPEN_LENGTH = 0.88;
/** The shares of the way back between which a slide's band is drawn. */
const DRAWN_BAND = [0.19, 0.5];

function withoutInside(colour: Packed, inside: Packed, upper: Packed): Packed {
  const apart = unlikeness(colour, inside);
  const hidden =
    ramp(apart, ...LIKE_INSIDE.within) *
    ramp(apart / (unlikeness(colour, upper) || 1), ...LIKE_INSIDE.ratio);
  return mixed(colour, upper, Math.round(256 * hidden));
}

function cutOut(
  cloth: Cloth,
  last: Last,
  usual: ShoeUpper,
  named: Colour | null | undefined,
): ShoeMaterials {
  const shoe = findShoe(cloth, last);
  const { shows } = upperOf(usual);
  const { upper, sole, inside } = findColours(shoe, shows, named);
  const shape = usual === 'straps' ? findStraps(shoe, inside) : usual;
  const { throat } = LASTS[last];
  const used = shows ? OPEN_LENGTH : findThroat(shoe, throat) / throat[1];
  const band = shape === 'band' && inside !== null && findBand(shoe, inside);
  const backAt = polyline(
    band
      ? zip(DRAWN_BAND, band)
      : [
          [0, 0],
          [1, used],
        ],
  );
  const { solid = 0 } = upperOf(shape);

  const texture = pixelsOf(cloth.texture);
  const columns = spaced(0, 1, HIDE.width);
  const hide = createBitmap(HIDE);
  spaced(0, 1, HIDE.height)
    .map(backAt)
    .forEach((back, row) => {
      const [near, far] = [shoe.flat(0, back), shoe.flat(1, back)];
      const colours = columns.map(across => {
        const point = between(near, far, across);
        if (!cloth.mask.has(point[0], point[1])) return upper;
        const [x, y] = cloth.toTexture(point);
        const colour = colourAt(texture, (x * 256) | 0, (y * 256) | 0) | OPAQUE;
        return inside === null || back < solid
          ? colour
          : withoutInside(colour, inside, upper);
      });
      packed(hide).set(colours, row * HIDE.width);
    });
  const colours = { upper, sole, footbed: inside ?? upper };
  return { hide, sideOn: shoe.sideOn, colours, shape };
}

/** The foot hides a lining or a footbed, so the upper's colour takes their place. */
export const materialsOf = perCloth(cutOut);
