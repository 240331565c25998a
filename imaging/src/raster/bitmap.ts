import sharp, { type Sharp } from 'sharp';

import type { Picture } from '../types';

import {
  type Area,
  areaWhere,
  createPlane,
  type Plane,
  type Size,
} from './plane';

/** Red, green, blue and straight alpha, a byte each. */
export interface Bitmap extends Size {
  data: Uint8ClampedArray;
}

export type Channels = [Plane, Plane, Plane];

export const ALPHA = 3;
export const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

export function createBitmap({ width, height }: Size): Bitmap {
  return { data: new Uint8ClampedArray(width * height * 4), width, height };
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

export function fromBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Scaled down, if need be, to fit a square. */
export function within(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

/** A little more than the phone sends; a larger photo is scaled down to it. */
const LONGEST_SIDE = 1600;

export function decode(picture: Uint8Array): Promise<Bitmap> {
  return toBitmap(within(sharp(picture, { autoOrient: true }), LONGEST_SIDE));
}

/** Barely compressed, since the media store encodes whatever it keeps. */
export async function encode(bitmap: Bitmap): Promise<Picture> {
  const png = fromBitmap(bitmap).png({ compressionLevel: 1 });
  const { width, height } = bitmap;
  return { bytes: await png.toBuffer(), width, height };
}

/** One channel, from 0 to 1. */
export function channelOf(bitmap: Bitmap, channel: number): Plane {
  const plane = createPlane(bitmap);
  for (let index = 0; index < plane.data.length; index++) {
    plane.data[index] = bitmap.data[index * 4 + channel]! / 255;
  }
  return plane;
}

export function coloursOf(bitmap: Bitmap): Channels {
  return [channelOf(bitmap, 0), channelOf(bitmap, 1), channelOf(bitmap, 2)];
}

export function mapChannels(
  [first, second, third]: Channels,
  change: (plane: Plane, channel: number) => Plane,
): Channels {
  return [change(first, 0), change(second, 1), change(third, 2)];
}

/** A screenshot's rounded corners do not make it a cut-out. */
const LEAST_CLEAR_SHARE = 0.01;

export async function isCutOut(picture: Uint8Array): Promise<boolean> {
  const image = sharp(picture);
  if (!(await image.metadata()).hasAlpha) return false;
  const small = image.resize(64, 64, { fit: 'fill', kernel: 'nearest' });
  const alpha = await small.extractChannel('alpha').raw().toBuffer();
  const clear = alpha.filter(value => value < 128);
  return clear.length > alpha.length * LEAST_CLEAR_SHARE;
}

const FAINTEST_VISIBLE = 8;

/** The rectangle around all that shows, or null when nothing does. */
export function visibleArea(bitmap: Bitmap): Area | null {
  const { data } = bitmap;
  return areaWhere(bitmap, at => data[at * 4 + ALPHA]! >= FAINTEST_VISIBLE);
}
