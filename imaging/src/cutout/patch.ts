import { range, sumBy } from 'es-toolkit/math';

import { clamp, lerp, median, ramp } from '../maths/numbers';
import type { Box, Point } from '../maths/points';
import {
  ALPHA,
  type Bitmap,
  fromBitmap,
  LEAST_ALPHA,
  packed,
  toBitmap,
} from '../raster/bitmap';
import { blur } from '../raster/blur';
import {
  areaWhere,
  createPlane,
  type Plane,
  rampPlane,
  sample,
} from '../raster/plane';

/** In pixels of the mask: between patches, and how far cloth is fetched for one. */
const SPACING = 8;
const REACH = 36;
/** How much likeness to the usual colour counts beside matching the cloth that shows. */
const HIDDEN_WEIGHT = 0.35;
/** In levels of colour: the cost of no cloth beside the damage and over it, and of each pixel of distance. */
const COST = { bareRim: 300, bareHole: 5000, distance: 6 };

function square(reach: number, step: number): Point[] {
  const steps = range(-reach, reach + 1, step);
  return steps.flatMap(y => steps.map((x): Point => [x, y]));
}

/** Staggered, or a stripe could be a pixel out and pass. */
const SPOTS = square(SPACING, 2).map(([x, y]): Point => [
  x - ((y / 2) % 2),
  y - ((x / 2) % 2),
]);
const SHIFTS = square(REACH, 3).sort(
  (one, other) => Math.hypot(...one) - Math.hypot(...other),
);

const levelOf = (colour: number, channel: number): number =>
  (colour >> (8 * channel)) & 255;

function difference(one: number, other: number): number {
  return (
    Math.abs(levelOf(one, 0) - levelOf(other, 0)) +
    Math.abs(levelOf(one, 1) - levelOf(other, 1)) +
    Math.abs(levelOf(one, 2) - levelOf(other, 2))
  );
}

/** Packed colours at the size of the mask: all that shows, and what of that may be copied. */
interface Damage {
  shown: Int32Array;
  cloth: Int32Array;
  width: number;
}

/** A median, so that a label beside the damage does not tint it. */
function colourAround(
  { shown, cloth, width }: Damage,
  pixels: number[],
): number {
  const around = [-1, 1, -width, width, 2 * width]
    .flatMap(way => pixels.map(at => cloth[at + way * SPACING] ?? 0))
    .filter(Boolean);
  const colours = around.length ? around : pixels.map(at => shown[at]!);
  return sumBy(
    range(ALPHA),
    channel =>
      median(colours.map(colour => levelOf(colour, channel))) << (8 * channel),
  );
}

/** The way from a pixel to the cloth that would best continue what lies around it. */
function bestShift(
  { shown, cloth, width }: Damage,
  usual: number,
  middle: number,
): Point {
  const spots = SPOTS.map(([x, y]) => middle + y * width + x).filter(
    at => shown[at],
  );
  let [best, least] = [SHIFTS[0]!, Infinity];
  for (const shift of SHIFTS) {
    const way = shift[1] * width + shift[0];
    let cost = COST.distance * (Math.abs(shift[0]) + Math.abs(shift[1]));
    for (let spot = 0; spot < spots.length && cost < least; spot++) {
      const wanted = cloth[spots[spot]!]!;
      const offered = cloth[clamp(spots[spot]! + way, 0, cloth.length - 1)]!;
      if (!offered) cost += wanted ? COST.bareRim : COST.bareHole;
      else if (wanted) cost += difference(offered, wanted);
      else cost += HIDDEN_WEIGHT * difference(offered, usual);
    }
    if (cost < least) [best, least] = [shift, cost];
  }
  return best;
}

/** Covers some pixels of the mask with overlapping patches of the cloth near them, print and all. */
export async function patchOver(
  cutout: Bitmap,
  { area, mask }: { area: Box; mask: Plane },
  pixels: number[],
): Promise<void> {
  if (pixels.length === 0) return;
  const marked = createPlane(mask);
  for (const at of pixels) marked.data[at] = 1;
  // About two pixels wider, to take a blurred rim and a shadow too.
  const cover = rampPlane(blur(marked, 2), 0.02, 0.14);
  const small = await toBitmap(
    fromBitmap(cutout)
      .extract(area)
      .resize(mask.width, mask.height, { fit: 'fill', kernel: 'nearest' }),
  );
  const shown = packed(small);
  const cloth = shown.slice();
  for (let at = 0; at < cloth.length; at++) {
    if (cover.data[at]! > 0 || levelOf(cloth[at]!, ALPHA) < 255) cloth[at] = 0;
  }
  const damage = { shown, cloth, width: mask.width };
  const usual = colourAround(damage, pixels);

  const [scaleX, scaleY] = [area.width / mask.width, area.height / mask.height];
  const shifts: Record<number, number> = {};
  /** In bytes of the cut-out, for the patch at a crossing of the grid. */
  function shiftAt(middle: number): number {
    const [across, down] = bestShift(damage, usual, middle);
    return (
      4 *
      (Math.round(down * scaleY) * cutout.width + Math.round(across * scaleX))
    );
  }

  const { data } = cutout;
  const blend = new Float32Array(ALPHA);
  function patch(at: number, x: number, y: number, share: number): void {
    blend.fill(0);
    for (let corner = 0; corner < 4; corner++) {
      const column = (Math.floor(x / SPACING) + (corner % 2)) * SPACING;
      const row = (Math.floor(y / SPACING) + (corner >> 1)) * SPACING;
      const middle = row * mask.width + column;
      const from = at + (shifts[middle] ??= shiftAt(middle));
      const weight =
        ramp(Math.abs(x - column), SPACING, 0) *
        ramp(Math.abs(y - row), SPACING, 0);
      const isBare = !(data[from + ALPHA]! >= LEAST_ALPHA.opaque);
      for (let channel = 0; channel < ALPHA; channel++) {
        blend[channel]! +=
          weight * (isBare ? levelOf(usual, channel) : data[from + channel]!);
      }
    }
    blend.forEach((level, channel) => {
      data[at + channel] = lerp(data[at + channel]!, level, share);
    });
  }

  const { left, top, width, height } = areaWhere(
    cover,
    at => cover.data[at]! > 0,
  )!;
  const right = Math.min((left + width) * scaleX, area.width);
  const bottom = Math.min((top + height) * scaleY, area.height);
  for (let row = Math.floor(top * scaleY); row < bottom; row++) {
    const y = Math.max((row + 0.5) / scaleY - 0.5, 0);
    for (let column = Math.floor(left * scaleX); column < right; column++) {
      const at = ((area.top + row) * cutout.width + area.left + column) * 4;
      const x = Math.max((column + 0.5) / scaleX - 0.5, 0);
      const share = data[at + ALPHA] ? sample(cover, x, y) : 0;
      if (share > 0) patch(at, x, y, share);
    }
  }
}
