import type { CutoutBox } from '@almirah/core/schemas';

import { clamp } from '../maths/numbers';
import type { Box, Size } from '../maths/points';
import type { Bitmap } from '../raster/bitmap';
import { areaWhere, isSolid, type Plane } from '../raster/plane';

export const WHOLE_PHOTO: CutoutBox = { x: 0, y: 0, width: 1, height: 1 };

/** A box in pixels, grown on each side by a share of its size. Never empty. */
export function areaOf(box: CutoutBox, photo: Size, margin = 0): Box {
  const span = (from: number, size: number, side: number): [number, number] => {
    const start = clamp(Math.floor((from - size * margin) * side), 0, side - 1);
    const end = Math.ceil((from + size * (1 + margin)) * side);
    return [start, clamp(end, start + 1, side) - start];
  };
  const [left, width] = span(box.x, box.width, photo.width);
  const [top, height] = span(box.y, box.height, photo.height);
  return { left, top, width, height };
}

export function boxOfMask({ data, width, height }: Plane): CutoutBox | null {
  const area = areaWhere({ width, height }, at => isSolid(data[at]!));
  return (
    area && {
      x: area.left / width,
      y: area.top / height,
      width: area.width / width,
      height: area.height / height,
    }
  );
}

/** The shape of most photos that the network learnt from. */
const PORTRAIT = 3 / 4;

/** Widens or heightens a box around its middle, perhaps past the photo's edge. */
export function asPortrait(box: CutoutBox, photo: Size): CutoutBox {
  const aspect = (PORTRAIT * photo.height) / photo.width;
  const width = Math.max(box.width, box.height * aspect);
  const height = width / aspect;
  return {
    x: box.x - (width - box.width) / 2,
    y: box.y - (height - box.height) / 2,
    width,
    height,
  };
}

export function clearOutside(bitmap: Bitmap, box: CutoutBox): void {
  const { left, top, width, height } = areaOf(box, bitmap);
  let keptUntil = 0;
  for (let y = top; y < top + height; y++) {
    const start = (y * bitmap.width + left) * 4;
    bitmap.data.fill(0, keptUntil, start);
    keptUntil = start + width * 4;
  }
  bitmap.data.fill(0, keptUntil);
}
