import { clamp, lerp, mean, quantile } from '../maths/numbers';
import type { Size } from '../maths/points';
import type { Bitmap, Channels } from '../raster/bitmap';
import { type Packed, rgb } from '../raster/colour';
import type { Plane } from '../raster/plane';

import { paintByMajority } from './majority';
import { samplesOf } from './measure';
import { sampleHalf } from './scale';
import type { Surfaces } from './surfaces';

type Rgb = Record<'red' | 'green' | 'blue', number>;

/** A few paints, and which of them each pixel is nearest to. */
export interface Patches {
  paints: Rgb[];
  average: Rgb;
  choices: Uint8Array;
}

interface PaintStyle {
  saturation: number;
  contrast: number;
  darkest: number;
}

const PAINTS = { least: 3, most: 9 };
/** Colours this close, as `difference` measures them, need no separate paints. */
const CLOSE_ENOUGH = 0.016;
const ROUNDS = 4;
/** Not the very worst served, which is a stray pixel. */
const WORST = 0.99;

/** Hue counts for more than shade, so that a small print keeps its colours. */
function difference(
  paint: Rgb,
  red: number,
  green: number,
  blue: number,
): number {
  const redder = red - paint.red;
  const greener = green - paint.green;
  const bluer = blue - paint.blue;
  const lighter = (redder + 2 * greener + bluer) / 4;
  const warmer = redder - greener;
  const cooler = bluer - greener;
  return lighter * lighter + 2 * (warmer * warmer + cooler * cooler);
}

function nearest(
  paints: Rgb[],
  red: number,
  green: number,
  blue: number,
): number {
  let best = 0;
  let least = Infinity;
  for (let index = 0; index < paints.length; index++) {
    const gap = difference(paints[index]!, red, green, blue);
    if (gap < least) {
      best = index;
      least = gap;
    }
  }
  return best;
}

function mix(colours: Rgb[]): Rgb {
  const paint = { red: 0, green: 0, blue: 0 };
  for (const { red, green, blue } of colours) {
    paint.red += red / colours.length;
    paint.green += green / colours.length;
    paint.blue += blue / colours.length;
  }
  return paint;
}

/** k-means, adding a paint for the worst-served colours until few are left. */
function choosePaints(samples: Rgb[]): Rgb[] {
  const paints = [mix(samples)];
  while (paints.length < PAINTS.most) {
    const gaps = samples.map(({ red, green, blue }) =>
      difference(paints[nearest(paints, red, green, blue)]!, red, green, blue),
    );
    const gap = quantile(gaps, WORST);
    if (gap < CLOSE_ENOUGH && paints.length >= PAINTS.least) break;
    paints.push(samples[gaps.indexOf(gap)]!);
    for (let round = 0; round < ROUNDS; round++) {
      const groups = paints.map((paint): Rgb[] => [paint]);
      for (const one of samples)
        groups[nearest(paints, one.red, one.green, one.blue)]!.push(one);
      groups.forEach((group, index) => (paints[index] = mix(group)));
    }
  }
  return paints;
}

/** A paint made more vivid, further from the average shade, and never black. */
function enliven(
  paint: Rgb,
  average: Rgb,
  { saturation, contrast, darkest }: PaintStyle,
): Packed {
  const grey = mean(Object.values(paint));
  const shade = lerp(mean(Object.values(average)), grey, contrast);
  const channel = (value: number): number =>
    255 * lerp(darkest, 1, clamp(shade + (value - grey) * saturation, 0, 1));
  return rgb(channel(paint.red), channel(paint.green), channel(paint.blue));
}

function nearestPaints(
  [{ data: red }, { data: green }, { data: blue }]: Channels,
  paints: Rgb[],
): Uint8Array {
  const choices = new Uint8Array(red.length);
  for (let at = 0; at < choices.length; at++)
    choices[at] = nearest(paints, red[at]!, green[at]!, blue[at]!);
  return choices;
}

function nearestAt(
  flat: Channels,
  paints: Rgb[],
  x: number,
  y: number,
): number {
  return nearest(
    paints,
    sampleHalf(flat[0], x, y),
    sampleHalf(flat[1], x, y),
    sampleHalf(flat[2], x, y),
  );
}

/** Pixels between four that chose one paint would choose it too, so only borders are looked at again. */
function choicesAtFullSize(
  flat: Channels,
  paints: Rgb[],
  { width, height }: Size,
): Uint8Array {
  const coarse = nearestPaints(flat, paints);
  const choices = new Uint8Array(width * height);
  const step = flat[0].width;
  for (let y = 1; y < height - 2; y++) {
    const row = y * width;
    for (let x = 1, at = ((y - 1) >> 1) * step; x < width - 2; x += 2, at++) {
      const own = coarse[at]!;
      const isAgreed =
        own === coarse[at + 1] &&
        own === coarse[at + step] &&
        own === coarse[at + step + 1];
      for (let column = x; column < x + 2; column++)
        choices[row + column] = isAgreed
          ? own
          : nearestAt(flat, paints, column, y);
    }
  }
  return choices;
}

export function findPatches({ flat, shape }: Surfaces): Patches {
  // The middle pixel is there for a subject too thin to have any other.
  const of = (plane: Plane): number[] => [
    sampleHalf(plane, shape.width / 2, shape.height / 2),
    ...samplesOf(plane, shape),
  ];
  const [greens, blues] = [of(flat[1]), of(flat[2])];
  const samples = of(flat[0]).map((red, at) => ({
    red,
    green: greens[at]!,
    blue: blues[at]!,
  }));
  const paints = choosePaints(samples);
  const choices = choicesAtFullSize(flat, paints, shape);
  return { paints, average: mix(samples), choices };
}

/** Repaints the subject at full size, as a few patches with calm borders. */
export function paintPatches(
  subject: Surfaces & { patches(): Patches },
  style: PaintStyle,
): Bitmap {
  const { paints, average, choices } = subject.patches();
  return paintByMajority(
    choices,
    Int32Array.from(paints, paint => enliven(paint, average, style)),
    subject.shape,
  );
}
