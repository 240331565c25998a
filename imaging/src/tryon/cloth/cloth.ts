import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { type Slot, SLOT_OF_TYPE } from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { type Bitmap, CLEAR, toBitmap } from '../../raster/bitmap';
import type { PieceToDress } from '../../types';
import { moved, type Point, turned } from '../geometry/points';
import type { Pin } from '../geometry/warp';

import { extended } from './extend';
import { Mask } from './mask';
import { axisOf } from './symmetry';

/** A garment's pixels, with the shape that its landmarks are found on. */
export interface Cloth {
  texture: Bitmap;
  mask: Mask;
  /** From the mask's grid to the texture's pixels. */
  toTexture(point: Point): Point;
}

/** The longer side in pixels: about what is painted, so that fine checks do not shimmer. */
const SIZES: Record<Slot, number> = {
  top: 480,
  layer: 540,
  bottom: 600,
  'one-piece': 700,
  shoes: 260,
  accessory: 300,
};
const MASK_SIDE = 160;
/** Fewer points of the mask than this are a speck, not a garment. */
const FEWEST_POINTS = 150;

function maskOf(
  { data, width, height }: Bitmap,
  toTexture: Cloth['toTexture'],
  half: number,
): Mask {
  const [origin, right, below] = [
    toTexture([0, 0]),
    toTexture([1, 0]),
    toTexture([0, 1]),
  ];
  const [across, down] = [moved(right, origin, -1), moved(below, origin, -1)];
  return new Mask(
    { left: -half, top: -half, width: 2 * half, height: 2 * half },
    (column, row) => {
      const x = Math.floor(origin[0] + column * across[0] + row * down[0]);
      const y = Math.floor(origin[1] + column * across[1] + row * down[1]);
      return (
        x >= 0 &&
        y >= 0 &&
        x < width &&
        y < height &&
        data[(y * width + x) * 4 + 3]! > 127
      );
    },
  );
}

async function decode(picture: Uint8Array, size: number): Promise<Cloth> {
  // The clear border keeps a cut-out that touches its edge from streaking past it.
  const texture = await toBitmap(
    sharp(picture)
      .resize(size - 2, size - 2, { fit: 'inside' })
      .extend({ top: 1, bottom: 1, left: 1, right: 1, background: CLEAR }),
  );
  const toTexture = (point: Point): Point =>
    moved([texture.width / 2, texture.height / 2], point, size / MASK_SIDE);
  return {
    texture,
    toTexture,
    mask: maskOf(texture, toTexture, MASK_SIDE / 2),
  };
}

export function pictureOf(piece: PieceToDress): Uint8Array {
  return piece.picture ?? Buffer.from(drawGarment(piece));
}

/** A swap or a nudge changes one piece, so the last two looks' cloth is kept. */
const CLOTHS_KEPT = 10;
const recent = new Map<string, Cloth>();
const pressings = new WeakMap<Cloth, Cloth>();

async function recall(picture: Uint8Array, size: number): Promise<Cloth> {
  const key = `${size} ${createHash('sha256').update(picture).digest('base64')}`;
  const cloth = recent.get(key) ?? (await decode(picture, size));
  recent.delete(key);
  recent.set(key, cloth);
  if (recent.size > CLOTHS_KEPT) recent.delete(recent.keys().next().value!);
  return cloth;
}

/** The piece's cut-out, or its drawing if it has none or an empty one. */
export async function readCloth(piece: PieceToDress): Promise<Cloth> {
  const size = SIZES[SLOT_OF_TYPE[piece.type]];
  const cloth = await recall(pictureOf(piece), size);
  return cloth.mask.size >= FEWEST_POINTS
    ? cloth
    : recall(pictureOf({ ...piece, picture: null }), size);
}

/** Ready to cut: upright, with its line of symmetry at x = 0, and opaque all over. */
export function pressed(cloth: Cloth): Cloth {
  const done = pressings.get(cloth) ?? press(cloth);
  pressings.set(cloth, done);
  return done;
}

function press(cloth: Cloth): Cloth {
  const tidy = cloth.mask.withoutScraps();
  const { through, lean } = axisOf(tidy);
  const toTexture = (point: Point): Point =>
    cloth.toTexture(moved(through, turned(point, lean)));
  const mask = maskOf(cloth.texture, toTexture, MASK_SIDE * 0.75);
  return {
    texture: extended(cloth.texture),
    toTexture,
    mask: tidy.size < cloth.mask.size ? mask.withoutScraps() : mask,
  };
}

/** The part of a panel that says what it is made of, from pins on the mask. */
export function cutFrom(
  cloth: Cloth,
  pins: readonly Pin[],
): { texture: Bitmap; pins: Pin[] } {
  return {
    texture: cloth.texture,
    pins: pins.map(pin => ({ ...pin, cloth: cloth.toTexture(pin.cloth) })),
  };
}
