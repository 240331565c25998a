import { ramp } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { type Bitmap, fromBitmap, packed } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import type { Picture } from '../../types';

import type { Canvas } from './canvas';
import { mixed, shaded } from './colour';
import { createField, type Field, readRow } from './field';

/** The shadow that all that was painted throws on the backdrop, in pixels. */
export interface CastShadow {
  offset: Point;
  softness: number;
  depth: number;
  /** The rows between which it fades out, where a wall becomes the floor. */
  fades?: readonly [from: number, to: number];
}

function silhouetteOf({ pixels, size }: Canvas, shadow: CastShadow): Field {
  const cell = shadow.softness;
  const field = createField({ ...size, left: 0, top: 0 }, cell);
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

/** Sets what was painted in front of a backdrop of the same size, as a JPEG. */
export async function photograph(
  canvas: Canvas,
  backdrop: Bitmap,
  shadow: CastShadow,
): Promise<Picture> {
  const { pixels, size } = canvas;
  const { width, height } = size;
  const picture = { ...size, data: backdrop.data.slice() };
  const scene = packed(picture);
  const silhouette = silhouetteOf(canvas, shadow);
  const line = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    const strength =
      shadow.depth * (shadow.fades ? 1 - ramp(y, ...shadow.fades) : 1);
    readRow(silhouette, y, 0, width, line);
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const painted = pixels[at]!;
      const depth = (line[x]! * strength) | 0;
      if (painted === 0 && depth === 0) continue;
      const behind = shaded(scene[at]!, depth);
      scene[at] = painted + mixed(behind, 0, (painted >>> 24) + 1);
    }
  }
  // The media store encodes it again, so nothing is spent on making it small.
  const bytes = await fromBitmap(picture)
    .removeAlpha()
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return { bytes, ...size };
}
