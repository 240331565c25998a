import type { StickerStyle } from '@almirah/core/schemas';

import { type Bitmap, packed } from '../raster/bitmap';
import { mixed, OPAQUE, WHITE } from '../raster/colour';

import { cartoon, outline } from './inkedStyles';
import { retouched, type Subject } from './subject';
import { watercolour } from './watercolour';

const STYLES: Record<StickerStyle, (subject: Subject) => Bitmap> = {
  cartoon,
  outline,
  watercolour,
};

function putOnPaper(art: Bitmap, { shape, paper }: Subject): void {
  const pixels = packed(art);
  for (let at = 0; at < pixels.length; at++) {
    const cover = shape.data[at]!;
    const colour =
      cover === 0 ? WHITE : mixed(WHITE, pixels[at]!, (cover * 256) | 0);
    pixels[at] = (colour & ~OPAQUE) | ((paper.data[at]! * 255) << 24);
  }
}

/** Draws a cut-out in a style, or as it is, on white die-cut paper. */
export function makeSticker(
  subject: Subject,
  style: StickerStyle | null,
): Bitmap {
  const art = style
    ? STYLES[style](subject)
    : retouched(structuredClone(subject.photo));
  putOnPaper(art, subject);
  return art;
}
