import { zip } from 'es-toolkit/array';

import type { Colour } from '@almirah/core/schemas';

import { lerp, ramp, type Range, spaced } from '../../maths/numbers';
import { between } from '../../maths/points';
import { polyline } from '../../maths/profile';
import { type Bitmap, createBitmap, packed } from '../../raster/bitmap';
import { brightnessOf, mixed, OPAQUE, type Packed } from '../../raster/colour';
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
import { type Area, findShoe, findThroat } from '../landmarks/shoe';
import {
  findBand,
  findColours,
  findUpper,
  LACING,
} from '../landmarks/shoeColours';
import { wipeStrays } from '../landmarks/shoeMarks';

interface ShoeMaterials {
  /** One shoe of the photo, squared up: across from its sole, and down from its toe. */
  hide: Bitmap;
  sideOn: number;
  colours: Record<ShoeMaterial, Packed>;
  /** The kind's own, unless the photo shows other straps. */
  shape: ShoeUpper;
}

/** In pixels: about what a worn shoe covers. */
const HIDE = { width: 56, height: 80 };
/** A pixel is taken for the inside between these unlikenesses to it, and these ratios of that to its unlikeness to the upper. */
const LIKE_INSIDE = { within: [2.6, 1.6], ratio: [1.6, 0.8] } as const;
/** An open shoe has no throat to find, and this share of its length is used. */
const OPEN_LENGTH = 0.88;
/** The shares of the way back between which a slide's band is drawn. */
const DRAWN_BAND = [0.19, 0.5];

/** Those whose photos show a strap, a tongue or a lining close to the toe. */
const WIPED: ShoeUpper[] = ['lace-up', 'slip-on', 'flat', 'pump'];

/** The middle of a closed shoe, where a photo shows its lining. */
const OPENING: Area = { front: [0.2, 0.8], side: [0.55, 1], along: [0.3, 1] };
/** Where the heel and the platform of a heeled boot lie. */
const UNDER_BOOT: Area = { front: [0, 1], side: [0, 1], along: [0, 0.45] };
/** An area fades out over this share of the shoe. */
const FEATHER = 0.07;
/** The share of the photo's light and shade that is kept, up to all of what is this unlike the upper; and on straps. */
const KEPT = { least: 0.6, unlike: [1.5, 3.5], onStraps: 0.25 } as const;
/** Between these brightnesses an upper comes to keep no more than straps do, as shade on it looks like dirt. */
const PALE = [400, 600] as const;

/** From 0 to 1: how surely a colour is the inside's, by how unlike that and the upper it is. */
function likeness(fromInside: number, fromUpper: number): number {
  return (
    ramp(fromInside, ...LIKE_INSIDE.within) *
    ramp(fromInside / (fromUpper || 1), ...LIKE_INSIDE.ratio)
  );
}

function inRange(share: number, { 0: from, 1: to }: Range): number {
  return ramp(share, from - FEATHER, from) * ramp(share, to + FEATHER, to);
}

function cutOut(
  cloth: Cloth,
  last: Last,
  usual: ShoeUpper,
  named: Colour | null | undefined,
  isPrinted = false,
): ShoeMaterials {
  const shoe = findShoe(cloth, last);
  const { shows, heel } = upperOf(usual);
  const { inside, ...found } = findColours(shoe, shows, named);
  const { upper } = found;
  const shape = findUpper(shoe, usual, upper, inside);
  const { throat } = LASTS[last];
  const used = shows ? OPEN_LENGTH : findThroat(shoe, throat) / throat[1];
  const band = shape === 'band' && inside !== null && findBand(shoe, inside);
  const backAt = polyline(zip(band ? DRAWN_BAND : [0, 1], band || [0, used]));
  const { solid = 0, isStrappy } = upperOf(shape);
  const onHeel = heel && last === 'boot';
  const paleness = ramp(brightnessOf(upper), ...PALE);
  const shading = lerp(KEPT.least, KEPT.onStraps, paleness);

  const within = (area: Area, across: number, back: number): number =>
    inRange(across, between(area.front, area.side, shoe.sideOn)) *
    inRange(back, area.along);

  /** How much of a colour in the photo belongs on the worn shoe. */
  function keptOf(colour: Packed, across: number, back: number): number {
    const apart = unlikeness(colour, upper);
    const inner = shows ? Number(back >= solid) : within(OPENING, across, back);
    const stray = Math.max(
      inside === null || inner === 0
        ? 0
        : inner * likeness(unlikeness(colour, inside), apart),
      shape === 'lace-up' ? within(LACING, across, back) : 0,
      onHeel ? within(UNDER_BOOT, across, back) * ramp(apart, 1, 2) : 0,
    );
    const kept = isStrappy
      ? KEPT.onStraps
      : lerp(shading, 1, ramp(apart, KEPT.unlike[0], KEPT.unlike[1]));
    return kept * (1 - stray);
  }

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
        const { 0: x, 1: y } = cloth.toTexture(point);
        const colour = colourAt(texture, (x * 256) | 0, (y * 256) | 0) | OPAQUE;
        return mixed(upper, colour, (256 * keptOf(colour, across, back)) | 0);
      });
      packed(hide).set(colours, row * HIDE.width);
    });
  if (!isPrinted && WIPED.includes(shape))
    wipeStrays(hide, upper, paleness, shoe.sideOn);
  const colours = { ...found, footbed: inside ?? upper };
  return { hide, sideOn: shoe.sideOn, colours, shape };
}

/** The foot hides a lining or a footbed, so the upper's colour takes their place. */
export const materialsOf = perCloth(cutOut);
