import {
  ALPHA,
  type Bitmap,
  type Channels,
  CLEAR,
  fromBitmap,
  toBitmap,
} from '../raster/bitmap';
import { clamp, quantile } from '../raster/numbers';
import { createPlane, type Plane, rampPlane } from '../raster/plane';

import { enlarge, halveChannel } from './scale';
import { soften } from './soften';

/** Every cut-out is drawn at one size, so that line widths match across a set. */
const SIDE = 584;
/** Room for the border. */
const MARGIN = 28;
export const STICKER_SIDE = SIDE + 2 * MARGIN;
/** Indoor photos are dim. Highlights are lifted towards this, within a limit. */
const EXPOSURE = { highlight: 225, mostGain: 1.25 };
/** A prime, so that the samples never fall in step with a pattern. */
const SAMPLE_EVERY = 97;

/** A cut-out made ready for drawing. */
export interface Subject {
  /** Its colours run on past the outline, so no filter sees an edge there. */
  photo: Bitmap;
  /** At half size, which is enough to find lines and patches in. */
  colours: Channels;
  /** A calmer outline than the photo's. */
  shape: Plane;
  /** Rises from 0.5 on the outline to 1 about five pixels inside it. */
  depth: Plane;
}

/** Enough pixels, spread over the subject, to take its statistics from. */
export function pixelsOf({ data }: Plane): number[] {
  const pixels = [];
  for (let at = 0; at < data.length; at += SAMPLE_EVERY) {
    if (data[at]! > 0.5) pixels.push(at);
  }
  return pixels;
}

export function lightnessOf([red, green, blue]: Channels): Plane {
  const lightness = createPlane(red);
  for (let at = 0; at < lightness.data.length; at++) {
    lightness.data[at] =
      0.3 * red.data[at]! + 0.59 * green.data[at]! + 0.11 * blue.data[at]!;
  }
  return lightness;
}

function brighten({ data }: Bitmap): void {
  const brightest = [];
  for (let at = 0; at < data.length; at += 4 * SAMPLE_EVERY) {
    if (data[at + ALPHA]! > 127)
      brightest.push(Math.max(...data.subarray(at, at + ALPHA)));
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
function bleed({ data, width }: Bitmap): void {
  const pixels = new Uint32Array(data.buffer, data.byteOffset, data.length / 4);
  const away = new Uint8Array(pixels.length);
  for (let at = 0; at < away.length; at++) {
    if (data[at * 4 + ALPHA]! < 200) away[at] = MARGIN;
  }
  for (const step of [1, -1, width, -width]) {
    const first = step > 0 ? step : away.length - 1 + step;
    const onward = step > 0 ? 1 : -1;
    for (let at = first; at >= 0 && at < away.length; at += onward) {
      if (away[at - step]! + 1 >= away[at]!) continue;
      away[at] = away[at - step]! + 1;
      pixels[at] = pixels[at - step]!;
    }
  }
}

export async function prepareSubject(cutout: Bitmap): Promise<Subject> {
  const bitmap = await toBitmap(
    fromBitmap(cutout)
      .resize(SIDE, SIDE, { fit: 'inside', kernel: 'mitchell' })
      .extend({
        top: MARGIN,
        right: MARGIN,
        bottom: MARGIN,
        left: MARGIN,
        background: CLEAR,
      }),
  );
  const depth = enlarge(soften(halveChannel(bitmap, ALPHA)), bitmap);
  const shape = rampPlane(depth, 0.38, 0.58);
  brighten(bitmap);
  bleed(bitmap);
  const colours: Channels = [
    halveChannel(bitmap, 0),
    halveChannel(bitmap, 1),
    halveChannel(bitmap, 2),
  ];
  return { photo: bitmap, colours, shape, depth };
}
