import sharp from 'sharp';

import { type Stroke, strokeShape } from '@almirah/core/schemas';

import type { Size } from '../maths/points';
import { ALPHA, type Bitmap, toBitmap } from '../raster/bitmap';

/** White where the owner keeps, black where they erase, clear elsewhere. */
function paint(strokes: Stroke[], { width, height }: Size): Promise<Bitmap> {
  const paths = strokes.map(stroke => {
    const shape = strokeShape(stroke, { width, height });
    const colour = stroke.brush === 'keep' ? 'white' : 'black';
    return `<path d="${shape.path}" stroke="${colour}" stroke-width="${shape.width}"/>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return toBitmap(sharp(Buffer.from(drawing)));
}

/** Brings the photo back under the keep brush and clears it under the eraser. */
export async function applyStrokes(
  cutout: Bitmap,
  photo: Bitmap,
  strokes: Stroke[],
): Promise<void> {
  const { data } = await paint(strokes, photo);
  for (let at = 0; at < data.length; at += 4) {
    const cover = data[at + ALPHA]! / 255;
    if (cover === 0) continue;
    const wanted = (data[at]! / 255) * photo.data[at + ALPHA]!;
    const alpha = cutout.data[at + ALPHA]! * (1 - cover) + wanted * cover;
    // What is erased must not stay in the file, hidden under a zero alpha.
    for (let byte = at; byte < at + ALPHA; byte++) {
      cutout.data[byte] = alpha > 0 ? photo.data[byte]! : 0;
    }
    cutout.data[at + ALPHA] = alpha;
  }
}
