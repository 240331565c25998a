import type { StickerStyle, TryOnOptions } from '@almirah/core/schemas';

import { cutOut } from '../cutout/cutOut';
import { decode, fromBitmap, isCutOut } from '../raster/bitmap';
import type { Reading } from '../reading';
import { keepingRecent } from '../recent';
import { encodeSizes, QUICK } from '../render';
import { bytesOf } from '../source';
import { makeSticker } from '../sticker/makeSticker';
import { prepareSubject } from '../sticker/subject';
import { dress, makeReady } from '../tryon';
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

/** A sticker's picture is wanted again just after it is found to be a cut-out. */
const decoded = keepingRecent(1, async (picture: Source) =>
  decode(await bytesOf(picture)),
);

export async function isCut(picture: Source): Promise<boolean> {
  return isCutOut(await decoded(picture));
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

/** The studio asks for every style of one picture at once. */
const subjectOf = keepingRecent(
  1,
  async (picture: Source, options: TouchUps, reading: Reading | null) => {
    const photo = await decoded(picture);
    const cutout = await cutOut(photo, reading, { ...options, inPlace: false });
    return cutout && prepareSubject(cutout.bitmap);
  },
);

export async function sticker(
  input: ToCut & { style: StickerStyle | null },
): Promise<Renditions | null> {
  const subject = await subjectOf(input.picture, input.options, input.reading);
  const made = subject && makeSticker(subject, input.style);
  return made && encodeSizes(fromBitmap(made), QUICK);
}

async function opened(piece: PieceToDress<Source>): Promise<PieceToDress> {
  return { ...piece, picture: piece.picture && (await bytesOf(piece.picture)) };
}

export function areCut(pieces: PieceToDress<Source>[]): Promise<boolean[]> {
  return Promise.all(pieces.map(piece => opened(piece).then(makeReady)));
}

export async function tryOn(input: {
  pieces: PieceToDress<Source>[];
  options: TryOnOptions;
}): Promise<Renditions> {
  const pieces = await Promise.all(input.pieces.map(opened));
  const look = await dress(pieces, input.options);
  return encodeSizes(fromBitmap(look).removeAlpha(), QUICK);
}
