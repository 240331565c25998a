import {
  type Bitmap,
  CLEAR,
  fromBitmap,
  toBitmap,
  visibleArea,
} from '../raster/bitmap';
import type { Reading } from '../reading';
import type { TouchUps } from '../types';

import { clearOutside } from './box';
import { matte } from './matte';
import { patchOver } from './patch';
import { applyStrokes } from './strokes';
import { uprightTurn } from './upright';

async function trimAndTurn(
  bitmap: Bitmap,
  turn: number,
): Promise<Bitmap | null> {
  const area = visibleArea(bitmap);
  if (!area) return null;
  const isTight = area.width === bitmap.width && area.height === bitmap.height;
  if (isTight && turn === 0) return bitmap;
  const trimmed = fromBitmap(bitmap).extract(area);
  const turned = await toBitmap(trimmed.rotate(turn, { background: CLEAR }));
  return turn % 90 === 0 ? turned : trimAndTurn(turned, 0);
}

/**
 * Null when nothing is left. Without a reading the picture is a cut-out
 * already, and only the owner's touch-ups apply.
 */
export async function cutOut(
  photo: Bitmap,
  reading: Reading | null,
  { box, strokes, turn, inPlace }: TouchUps,
): Promise<{ bitmap: Bitmap; turn: number } | null> {
  const cutout = reading
    ? await matte(photo, reading.mask, reading.area)
    : { ...photo, data: box || strokes ? photo.data.slice() : photo.data };
  // Cutting a hanger out would leave a slit.
  if (reading) await patchOver(cutout, reading, reading.hanger);
  if (box) clearOutside(cutout, box);
  if (strokes?.length) applyStrokes(cutout, photo, strokes);

  turn ??= reading ? uprightTurn(reading) : 0;
  const bitmap = inPlace ? cutout : await trimAndTurn(cutout, turn);
  return bitmap && { bitmap, turn };
}
