import { meanBy } from 'es-toolkit/math';

import { clamp, lerp, mean } from '../maths/numbers';
import { type Channels, mapChannels } from '../raster/bitmap';
import type { Plane } from '../raster/plane';

import { paintByMajority, type Rgb } from './majority';
import { enlarge } from './scale';
import { pixelsOf, type Subject } from './subject';

interface PaintStyle {
  saturation: number;
  contrast: number;
  darkest: number;
}

const PAINTS = { least: 3, most: 9 };
/** Colours this close, as `difference` measures them, need no separate paints. */
const CLOSE_ENOUGH = 0.016;
const ROUNDS = 4;
/** A pixel of less depth is too far from the subject to have a vote in it. */
const FAR_OUTSIDE = 0.001;

/** Hue counts for more than shade, so that a small print keeps its colours. */
function difference(
  paint: Rgb,
  red: number,
  green: number,
  blue: number,
): number {
  const redder = red - paint[0];
  const greener = green - paint[1];
  const bluer = blue - paint[2];
  const lighter = (redder + 2 * greener + bluer) / 4;
  return lighter ** 2 + 2 * ((redder - greener) ** 2 + (bluer - greener) ** 2);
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
  const of = (channel: 0 | 1 | 2): number =>
    meanBy(colours, one => one[channel]);
  return [of(0), of(1), of(2)];
}

/** k-means, adding a paint for the worst-served colours until few are left. */
function choosePaints(samples: Rgb[]): Rgb[] {
  let paints = [mix(samples)];
  while (paints.length < PAINTS.most) {
    const misfits = samples
      .map(colour => ({
        colour,
        gap: difference(paints[nearest(paints, ...colour)]!, ...colour),
      }))
      .sort((one, other) => other.gap - one.gap);
    // Not the very worst, which is a stray pixel.
    const { colour, gap } = misfits[Math.floor(misfits.length / 100)]!;
    if (gap < CLOSE_ENOUGH && paints.length >= PAINTS.least) break;
    paints.push(colour);
    for (let round = 0; round < ROUNDS; round++) {
      const groups = paints.map((paint): Rgb[] => [paint]);
      for (const one of samples) groups[nearest(paints, ...one)]!.push(one);
      paints = groups.map(mix);
    }
  }
  return paints;
}

/** A paint made more vivid, further from the average shade, and never black. */
function enliven(
  paint: Rgb,
  average: Rgb,
  { saturation, contrast, darkest }: PaintStyle,
): Rgb {
  const grey = mean(paint);
  const shade = lerp(mean(average), grey, contrast);
  const channel = (value: number): number =>
    lerp(darkest, 1, clamp(shade + (value - grey) * saturation, 0, 1));
  return [channel(paint[0]), channel(paint[1]), channel(paint[2])];
}

function nearestPaints(
  [{ data: red }, { data: green }, { data: blue }]: Channels,
  paints: Rgb[],
  { data: depth }: Plane,
): Uint8Array {
  const choices = new Uint8Array(depth.length);
  for (let at = 0; at < choices.length; at++) {
    if (depth[at]! < FAR_OUTSIDE) continue;
    choices[at] = nearest(paints, red[at]!, green[at]!, blue[at]!);
  }
  return choices;
}

/** Repaints `flatten`'s colours at full size, as a few patches with calm borders. */
export function paintPatches(
  flat: Channels,
  { shape, depth }: Subject,
  style: PaintStyle,
): Channels {
  const colours = mapChannels(flat, plane => enlarge(plane, shape));
  const [red, green, blue] = colours;
  const colourAt = (at: number): Rgb => [
    red.data[at]!,
    green.data[at]!,
    blue.data[at]!,
  ];
  // The middle pixel is there for a subject too thin to have any other.
  const samples = [shape.data.length >> 1, ...pixelsOf(shape)].map(colourAt);
  const paints = choosePaints(samples);
  const average = mix(samples);
  return paintByMajority(
    nearestPaints(colours, paints, depth),
    paints.map(paint => enliven(paint, average, style)),
    shape,
  );
}
