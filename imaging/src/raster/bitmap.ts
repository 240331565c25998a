import sharp, { type Color, type Sharp } from 'sharp';

import type { Box, Size } from '../maths/points';

import { areaWhere, createPlane, type Plane, sized } from './plane';

/** Red, green, blue and straight alpha, a byte each. */
export interface Bitmap extends Size {
  data: Uint8ClampedArray;
}

export type Channels = [Plane, Plane, Plane];

export const ALPHA = 3;
export const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

/** Alphas from which a pixel shows at all, is part of the shape, and has a colour to trust. */
export const LEAST_ALPHA = { visible: 8, solid: 128, opaque: 200 };

// No picture is worked on twice, so libvips's cache would only hold memory.
sharp.cache(false);

export function createBitmap(size: Size): Bitmap {
  return sized(new Uint8ClampedArray(size.width * size.height * 4), size);
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sized(
    new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    info,
  );
}

export function fromBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Scaled down, if need be, to fit a square. */
export function shrunk(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

export function padded(
  image: Sharp,
  by: number,
  background: Color = CLEAR,
): Sharp {
  return image.extend({ top: by, right: by, bottom: by, left: by, background });
}

/** The same pixels as one number each, with red in its lowest byte. */
export function packed({ data }: Bitmap): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, data.length / 4);
}

/** A little more than the phone sends; a larger photo is scaled down to it. */
const LONGEST_SIDE = 1600;

export function decode(picture: Uint8Array): Promise<Bitmap> {
  return toBitmap(shrunk(sharp(picture, { autoOrient: true }), LONGEST_SIDE));
}

/** One channel, from 0 to 1. */
export function channelOf(bitmap: Bitmap, channel: number): Plane {
  const plane = createPlane(bitmap);
  for (let index = 0; index < plane.data.length; index++) {
    plane.data[index] = bitmap.data[index * 4 + channel]! / 255;
  }
  return plane;
}

export function channels(make: (channel: number) => Plane): Channels {
  return [make(0), make(1), make(2)];
}

export function coloursOf(bitmap: Bitmap): Channels {
  return channels(channel => channelOf(bitmap, channel));
}

export function mapChannels(
  colours: Channels,
  change: (plane: Plane, channel: number) => Plane,
): Channels {
  return channels(channel => change(colours[channel]!, channel));
}

/** A screenshot's rounded corners do not make it a cut-out. */
const LEAST_CLEAR_SHARE = 0.01;
/** One pixel in so many is read. A prime, so that no column is favoured. */
const CLEAR_STRIDE = 31;

/** A border that was added to the picture is not counted. */
export function isCutOut({ data, width, height }: Bitmap, border = 0): boolean {
  const [across, down] = [width - 2 * border, height - 2 * border];
  let clear = 0;
  for (let at = 0; at < across * down; at += CLEAR_STRIDE) {
    const x = border + (at % across);
    const y = border + Math.floor(at / across);
    if (data[(y * width + x) * 4 + ALPHA]! < LEAST_ALPHA.solid) clear++;
  }
  return clear * CLEAR_STRIDE > across * down * LEAST_CLEAR_SHARE;
}

/** The rectangle around all that shows, or null when nothing does. */
export function visibleArea(bitmap: Bitmap): Box | null {
  const { data } = bitmap;
  return areaWhere(bitmap, at => data[at * 4 + ALPHA]! >= LEAST_ALPHA.visible);
}
