import sharp from 'sharp';

import { kindById } from '@almirah/core/catalogue';
import {
  type Colour,
  PICTURE_SIDES,
  type Slot,
  SLOT_OF_TYPE,
} from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { moved, type Point, turned } from '../../maths/points';
import {
  ALPHA,
  type Bitmap,
  isCutOut,
  LEAST_ALPHA,
  padded,
  toBitmap,
} from '../../raster/bitmap';
import { keepingRecent } from '../../recent';
import type { PieceToDress } from '../../types';
import type { Pin } from '../geometry/warp';
import { isPlain } from '../kinds/labels';

import { extended } from './extend';
import { Mask } from './mask';
import { perCloth } from './perCloth';
import { type Daylight, relight } from './relight';
import { axisOf } from './symmetry';

/** A garment's pixels, with the shape that its landmarks are found on. */
export interface Cloth {
  texture: Bitmap;
  mask: Mask;
  /** From the mask's grid to the texture's pixels. */
  toTexture(point: Point): Point;
  pixelsPerCell: number;
}

interface PressedCloth extends Cloth {
  /** The share of its shape that its mirror image covers. */
  symmetry: number;
}

/** The longer side in pixels: about what is painted, so that fine checks do not shimmer. */
const SIZES: Record<Slot, number> = {
  top: PICTURE_SIDES.tile,
  layer: PICTURE_SIDES.tile,
  bottom: PICTURE_SIDES.tile,
  'one-piece': 700,
  shoes: 260,
  accessory: 300,
};
/**
 * By a piece's named colour; any other keeps its photo's light. More would bleach
 * a pastel that was called white, but much of a shoe lies in its own shade.
 */
const DAYLIGHT: Record<'cloth' | 'shoes', Partial<Record<Colour, Daylight>>> = {
  cloth: {
    white: { gain: 1.33, tint: 1.025, lamp: 1.1, soften: 0.35 },
    grey: { lamp: 1.06 },
  },
  shoes: {
    white: { gain: 1.7, tint: 1.04, lamp: 1.14 },
    grey: { gain: 1.2, lamp: 1.1 },
    black: { gamma: 1.35 },
  },
};
/** Clear pixels, which keep a cut-out that touches its edge from streaking past it. */
const BORDER = 1;
const MASK_SIDE = 160;
/** Cells from its middle that a shape may reach once it is set upright. */
const UPRIGHT_REACH = 112;
/** Fewer points of the mask than this are a speck, not a garment. */
const FEWEST_POINTS = 150;

function maskOf(
  { data, width, height }: Bitmap,
  toTexture: Cloth['toTexture'],
  half: number,
): Mask {
  const origin = toTexture([0, 0]);
  const across = moved(toTexture([1, 0]), origin, -1);
  const down = moved(toTexture([0, 1]), origin, -1);
  const side = 2 * half;
  const area = { left: -half, top: -half, width: side, height: side };
  const cells = new Uint8Array(side * side);
  const [stepX, stepY] = across;
  for (let row = 0; row < side; row++) {
    const startX = origin[0] + (row - half) * down[0];
    const startY = origin[1] + (row - half) * down[1];
    for (let column = 0; column < side; column++) {
      const x = startX + (column - half) * stepX;
      const y = startY + (column - half) * stepY;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      if (data[((y | 0) * width + (x | 0)) * 4 + ALPHA]! >= LEAST_ALPHA.solid)
        cells[row * side + column] = 1;
    }
  }
  return new Mask(area, cells);
}

interface Unfolding {
  size: number;
  daylight: Daylight | undefined;
  /** A shadow on it cannot be part of a print. */
  isPlainCloth: boolean;
}

async function unfold(
  picture: Uint8Array,
  { size, daylight, isPlainCloth }: Unfolding,
): Promise<Cloth> {
  const fitted = sharp(picture).resize(size, size, { fit: 'inside' });
  const texture = await toBitmap(padded(fitted, BORDER));
  if (daylight) relight(texture, daylight, isPlainCloth);
  const pixelsPerCell = (size + 2 * BORDER) / MASK_SIDE;
  const toTexture = (point: Point): Point =>
    moved([texture.width / 2, texture.height / 2], point, pixelsPerCell);
  const mask = maskOf(texture, toTexture, MASK_SIDE / 2);
  return { texture, toTexture, mask, pixelsPerCell };
}

export function pictureOf(piece: PieceToDress): Uint8Array {
  return (
    piece.picture ??
    Buffer.from(drawGarment({ ...piece, kind: kindById(piece.kindId) }))
  );
}

/**
 * Unfolding and pressing are about half of a try-on, and a swap or a nudge
 * changes one piece at most, so the last two looks' cloth is kept.
 */
const CLOTHS_KEPT = 10;
const recall = keepingRecent(CLOTHS_KEPT, unfold);

function unfolded(piece: PieceToDress): Promise<Cloth> {
  const slot = SLOT_OF_TYPE[piece.type];
  const byColour = DAYLIGHT[slot === 'shoes' ? 'shoes' : 'cloth'];
  return recall(pictureOf(piece), {
    size: SIZES[slot],
    daylight: piece.colour ? byColour[piece.colour] : undefined,
    isPlainCloth:
      slot !== 'accessory' && Boolean(piece.picture) && isPlain(piece),
  });
}

/** What it decodes is kept for `readCloth`. */
export async function isCutCloth(piece: PieceToDress): Promise<boolean> {
  return isCutOut((await unfolded(piece)).texture, BORDER);
}

/** The piece's cut-out, or its drawing if it has none or an empty one. */
export async function readCloth(piece: PieceToDress): Promise<Cloth> {
  const cloth = await unfolded(piece);
  return cloth.mask.size >= FEWEST_POINTS
    ? cloth
    : unfolded({ ...piece, picture: null });
}

function press(cloth: Cloth): PressedCloth {
  const tidy = cloth.mask.withoutScraps();
  const { through, lean, match } = axisOf(tidy);
  const toTexture = (point: Point): Point =>
    cloth.toTexture(moved(through, turned(point, lean)));
  const mask = maskOf(cloth.texture, toTexture, UPRIGHT_REACH);
  return {
    ...cloth,
    symmetry: match,
    texture: extended(cloth.texture),
    toTexture,
    mask: tidy.size < cloth.mask.size ? mask.withoutScraps() : mask,
  };
}

/** Ready to cut: upright, with its line of symmetry at x = 0, and opaque all over. */
export const pressed = perCloth(press);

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
