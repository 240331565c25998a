import { ramp } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { type Bitmap, packed } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { mixed, shaded } from '../../raster/colour';
import { createField, type Field, readRow } from '../../raster/field';

import type { Canvas } from './canvas';

/** The shadow that all that was painted throws on the backdrop, in pixels. */
export interface CastShadow {
  offset: Point;
  softness: number;
  depth: number;
  /** The rows between which it fades out, where a wall becomes the floor. */
  fades?: readonly [from: number, to: number];
}

/** It is so soft that this many rows can share one reading. */
const SHADOW_ROWS = 3;
/** It fades out within so many times its softness. */
const SHADOW_REACH = 3;

function silhouetteOf({ pixels, size }: Canvas, shadow: CastShadow): Field {
  const cell = shadow.softness;
  const field = createField(
    { width: size.width, height: size.height, left: 0, top: 0 },
    cell,
  );
  const [dx, dy] = shadow.offset;
  for (let at = 0; at < field.data.length; at++) {
    const x = (((at % field.width) + 0.5) * cell - dx) | 0;
    const y = ((((at / field.width) | 0) + 0.5) * cell - dy) | 0;
    if (x >= 0 && x < size.width && y >= 0 && y < size.height)
      field.data[at] = pixels[y * size.width + x]! >>> 24;
  }
  field.data = blur(field, 1).data;
  return field;
}

function setOn(scene: Int32Array, canvas: Canvas, shadow: CastShadow): void {
  const { width, height } = canvas.size;
  const silhouette = silhouetteOf(canvas, shadow);
  const line = new Float32Array(width);
  const reach = SHADOW_REACH * shadow.softness;
  const from = Math.max(0, canvas.painted.left - reach);
  const to = Math.min(width, canvas.painted.right + shadow.offset[0] + reach);
  const stretch = line.subarray(from, to);
  for (let y = 0; y < height; y++) {
    const fade = shadow.fades ? 1 - ramp(y, ...shadow.fades) : 1;
    if (y % SHADOW_ROWS === 0) readRow(silhouette, y, from, to, line);
    setRow(
      scene,
      canvas.pixels,
      y * width + from,
      stretch,
      shadow.depth * fade,
    );
  }
}

function setRow(
  scene: Int32Array,
  pixels: Int32Array,
  start: number,
  shadow: Float32Array,
  strength: number,
): void {
  for (let x = 0, at = start; x < shadow.length; x++, at++) {
    const painted = pixels[at]!;
    const alpha = painted >>> 24;
    if (alpha === 255) {
      scene[at] = painted;
    } else if (alpha > 0 || shadow[x]! > 1) {
      const behind = shaded(scene[at]!, (shadow[x]! * strength) | 0);
      scene[at] = (painted + mixed(behind, 0, alpha && alpha + 1)) | 0;
    }
  }
}

/** Sets what was painted in front of a backdrop of the same size. */
export function photograph(
  canvas: Canvas,
  backdrop: Bitmap,
  shadow: CastShadow,
): Bitmap {
  const picture = { ...canvas.size, data: backdrop.data.slice() };
  setOn(packed(picture), canvas, shadow);
  return picture;
}
