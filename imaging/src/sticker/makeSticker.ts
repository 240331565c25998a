import type { StickerStyle } from '@almirah/core/schemas';

import { ALPHA, type Bitmap, packed } from '../raster/bitmap';
import { mixed, WHITE } from '../raster/colour';

import { cartoon, outline } from './inkedStyles';
import { retouched, type Subject } from './subject';
import { watercolour } from './watercolour';

const STYLES: Record<
  StickerStyle,
  (subject: Subject) => Bitmap | Promise<Bitmap>
> = { cartoon, outline, watercolour };

function putOnPaper(art: Bitmap, { shape, paper }: Subject): void {
  const pixels = packed(art);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = mixed(WHITE, pixels[at]!, (shape.data[at]! * 256) | 0);
    art.data[at * 4 + ALPHA] = (paper.data[at]! * 255) | 0;
  }
}

/** Draws a cut-out in a style, or as it is, on white die-cut paper. */
export async function makeSticker(
  subject: Subject,
  style: StickerStyle | null,
): Promise<Bitmap> {
  const art = style
    ? await STYLES[style](subject)
    : retouched(structuredClone(subject.photo));
  putOnPaper(art, subject);
  return art;
}
