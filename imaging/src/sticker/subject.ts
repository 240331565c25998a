import { once } from 'es-toolkit/function';

import { clamp, quantile, type Range } from '../maths/numbers';
import type { Point } from '../maths/points';
import {
  ALPHA,
  type Bitmap,
  channelOf,
  coloursOf,
  fromBitmap,
  LEAST_ALPHA,
  packed,
  padded,
  toBitmap,
} from '../raster/bitmap';
import { blur } from '../raster/blur';
import { spreadNearest } from '../raster/nearest';
import { rampPlane } from '../raster/plane';

import { dieCut } from './dieCut';
import { flatten } from './flatten';
import { findLines } from './ink';
import { findPatches, type Patches } from './patches';
import { enlarge, halveBitmap } from './scale';
import type { Surfaces } from './surfaces';

/** Every cut-out is drawn at one size, so that line widths match across a set. */
const SIDE = 584;
/** Room for the border. */
const MARGIN = 28;
export const STICKER_SIDE = SIDE + 2 * MARGIN;
/** Indoor photos are dim. Highlights are lifted towards this, within a limit, judged from every so many pixels. */
const EXPOSURE = { highlight: 225, mostGain: 1.25, every: 23 };
/** The depths that the shape fades in between, about a pixel apart. */
const OUTLINE: Range = [0.38, 0.58];

export interface Subject extends Surfaces {
  /** Two styles need each, so they are found once. */
  lines(): Point[][];
  patches(): Patches;
}

function brighten({ data }: Bitmap): void {
  const brightest = [];
  for (let at = 0; at < data.length; at += 4 * EXPOSURE.every) {
    if (data[at + ALPHA]! >= LEAST_ALPHA.solid)
      brightest.push(Math.max(data[at]!, data[at + 1]!, data[at + 2]!));
  }
  const gain = clamp(
    EXPOSURE.highlight / quantile(brightest, 0.9),
    1,
    EXPOSURE.mostGain,
  );
  const lifted = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => level * gain,
  );
  for (let at = 0; at < data.length; at += 4) {
    data[at] = lifted[data[at]!]!;
    data[at + 1] = lifted[data[at + 1]!]!;
    data[at + 2] = lifted[data[at + 2]!]!;
  }
}

/** Gives each clear pixel the colour of the nearest solid one. */
function bleed(bitmap: Bitmap): void {
  const { data, width } = bitmap;
  const away = new Uint16Array(data.length / 4);
  for (let at = 0; at < away.length; at++) {
    if (data[at * 4 + ALPHA]! < LEAST_ALPHA.opaque) away[at] = MARGIN;
  }
  spreadNearest(packed(bitmap), away, width);
}

/** In place. */
export function retouched(photo: Bitmap): Bitmap {
  brighten(photo);
  bleed(photo);
  return photo;
}

export async function prepareSubject(cutout: Bitmap): Promise<Subject> {
  const fitted = fromBitmap(cutout).resize(SIDE, SIDE, {
    fit: 'inside',
    kernel: 'mitchell',
  });
  const bitmap = await toBitmap(padded(fitted, MARGIN));
  const half = halveBitmap(bitmap);
  const depth = enlarge(blur(channelOf(half, ALPHA), 1), bitmap);
  const shape = rampPlane(depth, ...OUTLINE);
  const colours = coloursOf(retouched(half));
  const [flat, paper] = [flatten(colours), dieCut(shape)];
  const subject: Subject = {
    photo: bitmap,
    colours,
    flat,
    shape,
    depth,
    paper,
    lines: once(() => findLines(subject)),
    patches: once(() => findPatches(subject)),
  };
  return subject;
}
