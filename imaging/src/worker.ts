// What the pool's workers can be asked to do.

import type {
  CutoutBox,
  StickerStyle,
  TryOnOptions,
} from '@almirah/core/schemas';

import { cutOut } from './cutout/cutOut';
import { decode, encode } from './raster/bitmap';
import { type Reading, readPhoto } from './reading';
import { lookAt, type Sighting } from './recognition/sighting';
import { makeSticker } from './sticker/makeSticker';
import { dress } from './tryon';
import type { Cutout, Picture, PieceToDress, TouchUps } from './types';

export { isCutOut } from './raster/bitmap';

export interface ToCut {
  picture: Uint8Array;
  reading: Reading | null;
  options: TouchUps;
}

export async function read(input: {
  picture: Uint8Array;
  box?: CutoutBox;
}): Promise<Reading> {
  return readPhoto(await decode(input.picture), input.box);
}

export function look(input: {
  picture: Uint8Array;
  weightsFolder: string;
}): Promise<Sighting> {
  return lookAt(input.picture, input.weightsFolder);
}

export async function cut(input: ToCut): Promise<Cutout | null> {
  const photo = await decode(input.picture);
  const cutout = await cutOut(photo, input.reading, input.options);
  return cutout && { ...(await encode(cutout.bitmap)), turn: cutout.turn };
}

export async function sticker(
  input: ToCut & { style: StickerStyle | null },
): Promise<Picture | null> {
  const photo = await decode(input.picture);
  const options = { ...input.options, inPlace: false };
  const cutout = await cutOut(photo, input.reading, options);
  return cutout && encode(await makeSticker(cutout.bitmap, input.style));
}

export function tryOn(input: {
  pieces: PieceToDress[];
  options: TryOnOptions;
}): Promise<Picture> {
  return dress(input.pieces, input.options);
}
