import { type Bitmap, createBitmap } from '../raster/bitmap';

import { drawInk } from './ink';
import { paintPatches } from './patches';
import type { Subject } from './subject';

/** The darkest paint stays lighter than the ink, so lines show on black cloth. */
const CARTOON_PAINT = { saturation: 1.25, contrast: 1.1, darkest: 0.1 };
/** In pixels. */
const LINES = { cartoon: 2.4, outline: 2.6 };

/** Flat colour and ink lines. */
export function cartoon(subject: Subject): Bitmap {
  const page = paintPatches(subject, CARTOON_PAINT);
  return drawInk(page, subject, LINES.cartoon);
}

/** Ink lines on white. */
export function outline(subject: Subject): Bitmap {
  const page = createBitmap(subject.shape);
  page.data.fill(255);
  return drawInk(page, subject, LINES.outline);
}
