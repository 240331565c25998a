import sharp from 'sharp';

import { TRY_ON_BACKDROP } from '@almirah/core/wardrobe/fitting';

import { radians } from '../maths/numbers';
import { moved, turned } from '../maths/points';
import { CLEAR, createBitmap, fromBitmap, toBitmap } from '../raster/bitmap';
import type { Picture, PieceToDress } from '../types';

import { pictureOf } from './cloth/cloth';
import { boxPatch, laidFlat, outlineOf, type Patch } from './geometry/patch';
import { Canvas } from './paint/canvas';
import { UNSHADED } from './paint/panel';
import { PICTURE } from './paint/stage';

const SIDE = PICTURE.width;

/** The pieces lying where the phone's collage has them, as a picture to share. */
export async function layFlat(pieces: PieceToDress[]): Promise<Picture> {
  const canvas = new Canvas();
  for (const piece of pieces) {
    if (!piece.placement) continue;
    const { x, y, size, turn } = piece.placement;
    const longest = Math.round(size * SIDE);
    const texture = await toBitmap(
      sharp(pictureOf(piece)).resize(longest, longest, {
        fit: 'contain',
        background: CLEAR,
      }),
    );
    const place: Patch = (across, down) =>
      moved(
        [x * SIDE, y * SIDE],
        turned([across - 0.5, down - 0.5], radians(turn)),
        longest,
      );
    const pins = laidFlat(
      place,
      boxPatch({ left: 0, top: 0, width: longest, height: longest }),
    );
    const outlines = [outlineOf(place)];
    canvas.paint([{ ...UNSHADED, texture, pins, outlines }], point => point);
  }
  const size = { width: SIDE, height: SIDE };
  const bytes = await fromBitmap(createBitmap(size))
    .flatten({ background: TRY_ON_BACKDROP })
    .composite([
      {
        input: Buffer.from(canvas.pixels.buffer, 0, SIDE * SIDE * 4),
        raw: { ...size, channels: 4, premultiplied: true },
      },
    ])
    .jpeg({ quality: 92 })
    .toBuffer();
  return { bytes, ...size };
}
