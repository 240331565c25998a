import { zip } from 'es-toolkit/array';

import type { Colour } from '@almirah/core/schemas';

import { clamp, lerp, ramp } from '../../maths/numbers';
import { between, type Box, type Point } from '../../maths/points';
import { polyline } from '../../maths/profile';
import {
  ALPHA,
  type Bitmap,
  channelOf,
  LEAST_ALPHA,
  packed,
} from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import {
  brightnessOf,
  mixed,
  OPAQUE,
  type Packed,
  WHITE,
} from '../../raster/colour';
import { spreadNearest, UNREACHED } from '../../raster/nearest';
import { createPlane, mapPlane, type Plane } from '../../raster/plane';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { unlikeness } from '../cloth/colours';
import { perCloth } from '../cloth/perCloth';
import { boxPatch, outlineOf } from '../geometry/patch';
import type { Pin } from '../geometry/warp';
import { type Last, TACKS } from '../kinds/lasts';
import {
  ARCH,
  type ShoeMaterial,
  type ShoeUpper,
  upperOf,
} from '../kinds/shoeUppers';
import { findShoe, findThroat, type Shoe } from '../landmarks/shoe';
import { findColours, isBackless, uncut } from '../landmarks/shoeColours';
import { findSole, findStiletto } from '../landmarks/shoeSoles';
import { cutStraps } from '../landmarks/shoeStraps';
import { Canvas } from '../paint/canvas';
import { type Panel, UNSHADED } from '../paint/panel';
import { madeOf } from '../sketch/sketch';

interface ShoeMaterials {
  /** One shoe of the photo as the figure's foot turns it, and the centimetres from the ankle that it covers. */
  hide: Bitmap;
  box: Box;
  /** Whether it is clear but for a sandal's straps. */
  isCut: boolean;
  /** The kind's own, unless a sandal has no strap round its heel or a boot has a thin one. */
  shape: ShoeUpper;
  /** The sole's in centimetres, or 0 if the photo does not show it. */
  thickness: number;
  colours: Record<ShoeMaterial, Packed>;
}

/** Pixels to a centimetre of a hide, and the centimetres that it covers of a foot. */
const SCALE = 7;
const FOOT: Box = { left: -6, top: -3, width: 16, height: 20 };
/** Centimetres left unpainted, since a warp slips if it starts on a canvas's edge. */
const MARGIN = 1.4;
/** A boot's leg at the ankle, which widens by 1 in `taper`. */
const LEG = { radius: 3.8, taper: 14 };
/** The 256ths of the upper's colour for each pixel past the photo's edge. */
const FADE = 20;
const NO_QUARTER = [FOOT.left, 0, 0, 0] as const;
/** The furthest on its side that a sandal's straps still lie over its footbed. */
const STRAPS_SHOW = 0.7;
/** A colour is the lining's between these ratios of its unlikeness to that and to the upper. Any other fades this deep in a quarter. */
const LINING = { from: 1, to: 0.55, flat: 2.5, flattest: 4.5 };
/** Shade on a pale upper looks like dirt: the brightnesses at which it loses this share, of what is this unlike it. */
const PALE = { from: 330, to: 560, loses: 0.55, most: 3.2, least: 2 };
/** Black laces on black show only if detail within this many pixels is multiplied, by up to so many levels. */
const DETAIL = { radius: 2, gain: 0.4, most: 16 };

function pinsOf(shoe: Shoe, shape: ShoeUpper, height: number): Pin[] {
  const { stance, throat } = upperOf(shape);
  const [drawn, usual, first = usual, last = usual] = throat;
  const found = findThroat(shoe, usual, [first, last]);
  const backAt = polyline(zip([0, drawn, 1], [0, found, 1]));
  const foot = TACKS.map(([x, y, heelX, heelY, ...on]): Pin => {
    const [back, round] = between([on[0], on[1]], [on[2], on[3]], shoe.sideOn);
    const place: Point = stance === 'raised' ? [heelX, heelY] : [x, y];
    return { place, cloth: shoe.at(backAt(back), round) };
  });
  const cuff = (height > 0 ? [-1, 0, 1] : []).map((across): Pin => ({
    place: [across * (LEG.radius + height / LEG.taper), -height],
    cloth: shoe.onCuff(across),
  }));
  return [...foot, ...cuff];
}

function sharpen(hide: Bitmap): void {
  const pixels = packed(hide);
  const light = mapPlane(createPlane(hide), (_, at) =>
    brightnessOf(pixels[at]!),
  );
  const around = blur(light, DETAIL.radius).data;
  for (let at = 0; at < pixels.length; at++) {
    const detail = DETAIL.gain * (light.data[at]! - around[at]!);
    const by = clamp(detail | 0, -DETAIL.most, DETAIL.most);
    if (by * by <= 1) continue;
    hide.data[4 * at]! += by;
    hide.data[4 * at + 1]! += by;
    hide.data[4 * at + 2]! += by;
  }
}

function boxFor(shaft: number): Box {
  const [out, up] = [Math.ceil(shaft / LEG.taper), Math.ceil(shaft)];
  const [left, top] = [FOOT.left - out, FOOT.top - up];
  return { left, top, width: FOOT.width + out, height: FOOT.height + up };
}

/** A panel painted over a box of centimetres. */
function painted(box: Box, panel: Omit<Panel, keyof typeof UNSHADED>): Bitmap {
  const size = { width: box.width * SCALE, height: box.height * SCALE };
  const canvas = new Canvas(size);
  canvas.paint([[{ ...UNSHADED, ...panel }]], ([x, y]) => [
    (x - box.left) * SCALE,
    (y - box.top) * SCALE,
  ]);
  return { ...size, data: new Uint8ClampedArray(canvas.pixels.buffer) };
}

/** In place: carries the photo's edge on a little way, and then the upper's colour. */
function fillIn(hide: Bitmap, upper: Packed): void {
  const pixels = packed(hide);
  const away = new Uint16Array(pixels.length);
  for (let at = 0; at < pixels.length; at++)
    if (pixels[at]! >>> 24 < LEAST_ALPHA.opaque) away[at] = UNREACHED;
    else pixels[at]! |= OPAQUE;
  spreadNearest(pixels, away, hide.width);
  for (let at = 0; at < pixels.length; at++)
    if (away[at])
      pixels[at] = mixed(pixels[at]!, upper, Math.min(256, away[at]! * FADE));
}

/** In place: the upper takes the place of shade, and of the inside that a foot would hide. */
function tidy(
  hide: Bitmap,
  { upper, inside }: { upper: Packed; inside: Packed | null },
  [right, bottom]: Point,
  plain: number,
): void {
  const pixels = packed(hide);
  const evened = PALE.loses * ramp(brightnessOf(upper), PALE.from, PALE.to);
  if (evened === 0 && right <= FOOT.left) return;
  for (let at = 0; at < pixels.length; at++) {
    const colour = pixels[at]!;
    const x = FOOT.left + (at % hide.width) / SCALE;
    const y = FOOT.top + at / hide.width / SCALE;
    const into = Math.min(right - x, bottom - y);
    if (colour === upper || (into <= 0 && evened === 0)) continue;
    const apart = unlikeness(colour, upper);
    const ratio =
      inside === null ? Infinity : unlikeness(colour, inside) / apart;
    const stray = Math.max(
      evened * ramp(apart, PALE.most, PALE.least),
      ramp(ratio, LINING.from, LINING.to) * ramp(into, 0, 1),
      plain * ramp(into, LINING.flat, LINING.flattest),
    );
    pixels[at] = mixed(colour, upper, (256 * stray) | 0);
  }
}

function cutOut(
  cloth: Cloth,
  lasts: readonly Last[],
  usual: ShoeUpper,
  height: number,
  named?: Colour | null,
  isPrinted = false,
): ShoeMaterials {
  const shoe = findShoe(cloth, lasts, named);
  const { shows = 'opening', stance, quarter } = upperOf(usual);
  const found = findColours(shoe, shows, named);
  const box = boxFor(height);
  const photo = cutFrom(cloth, pinsOf(shoe, usual, height));
  const frame = boxPatch({ ...box, left: box.left + MARGIN });
  const hide = painted(box, { ...photo, outlines: [outlineOf(frame)] });
  const arch = (): Plane => channelOf(painted(box, madeOf(WHITE, ARCH)), ALPHA);
  fillIn(hide, found.upper);
  const whole = shows === 'footbed' ? uncut(found) : found;
  // Only flip-flops are named for their footbed. In others a mistaken one would cut the straps away.
  const bed = (named ? whole : found).inside;
  const isCut =
    stance === 'flat' &&
    bed !== null &&
    shoe.sideOn < STRAPS_SHOW &&
    cutStraps(hide, arch(), found.upper, bed);
  const worn = isCut ? found : whole;
  const [x, y, ...flat] = (height === 0 && quarter) || NO_QUARTER;
  const plain = isPrinted ? 0 : lerp(...flat, shoe.sideOn);
  if (!isCut) tidy(hide, worn, [x, y], plain);
  sharpen(hide);
  const { upper, inside } = worn;
  const { sole, thickness } = findSole(cloth, shoe, upper);
  const stem = stance === 'raised' ? findStiletto(cloth, shoe) : null;
  const isSlide = usual === 'straps' && inside && isBackless(shoe, inside);
  const isThin = usual === 'heeled-boot' && stem !== null;
  const shape = isSlide ? 'band' : isThin ? 'stiletto-boot' : usual;
  const [footbed, heel] = [inside ?? upper, stem ?? upper];
  const colours = { upper, sole, footbed, heel };
  return { hide, box, isCut, colours, shape, thickness };
}

export const materialsOf = perCloth(cutOut);
