import { PICTURE_SIDES, type PictureSize } from '@almirah/core/schemas';

export const PICTURE_SIZES = Object.keys(PICTURE_SIDES) as PictureSize[];

export type Format = 'jpeg' | 'png' | 'webp';

/** A sticker is shared as PNG. Grids take the far smaller WebP. */
export function formatOf(transparent: boolean, size: PictureSize): Format {
  if (!transparent) return 'jpeg';
  return size === 'full' ? 'png' : 'webp';
}
