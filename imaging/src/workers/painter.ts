import sharp from 'sharp';

import type { StickerStyle, TryOnOptions } from '@almirah/core/schemas';

import { cutOut } from '../cutout/cutOut';
import { decode, fromBitmap, isCutOut } from '../raster/bitmap';
import type { Reading } from '../reading';
import { encodeSizes } from '../render';
import { bytesOf } from '../source';
import { makeSticker } from '../sticker/makeSticker';
import { dress } from '../tryon';
import type {
  Cutout,
  PieceToDress,
  Renditions,
  Source,
  TouchUps,
} from '../types';

export interface ToCut {
  picture: Source;
  reading: Reading | null;
  options: TouchUps;
}

export async function isCut(picture: Source): Promise<boolean> {
  return isCutOut(await bytesOf(picture));
}

export async function cut(input: ToCut): Promise<Cutout | null> {
  const photo = await decode(await bytesOf(input.picture));
  const cutout = await cutOut(photo, input.reading, input.options);
  return (
    cutout && {
      ...(await encodeSizes(fromBitmap(cutout.bitmap))),
      turn: cutout.turn,
    }
  );
}

export async function sticker(
  input: ToCut & { style: StickerStyle | null },
): Promise<Renditions | null> {
  const photo = await decode(await bytesOf(input.picture));
  const options = { ...input.options, inPlace: false };
  const cutout = await cutOut(photo, input.reading, options);
  const made = cutout && (await makeSticker(cutout.bitmap, input.style));
  return made && encodeSizes(fromBitmap(made));
}

export async function tryOn(input: {
  pieces: PieceToDress<Source>[];
  options: TryOnOptions;
}): Promise<Renditions> {
  const pieces = input.pieces.map(async piece => ({
    ...piece,
    picture: piece.picture && (await bytesOf(piece.picture)),
  }));
  const { bytes } = await dress(await Promise.all(pieces), input.options);
  return encodeSizes(sharp(bytes));
}
