import type { StickerStyle } from '@almirah/core/schemas';

import {
  ALPHA,
  type Bitmap,
  type Channels,
  createBitmap,
} from '../raster/bitmap';
import { lerp } from '../raster/numbers';

import { dieCut } from './dieCut';
import { cartoon, outline } from './inkedStyles';
import { prepareSubject, type Subject } from './subject';
import { watercolour } from './watercolour';

const STYLES: Record<
  StickerStyle,
  (subject: Subject) => Channels | Promise<Channels>
> = { cartoon, outline, watercolour };

/** Draws a cut-out in a style, or as it is, on white die-cut paper. */
export async function makeSticker(
  cutout: Bitmap,
  style: StickerStyle | null,
): Promise<Bitmap> {
  const subject = await prepareSubject(cutout);
  const art = style ? await STYLES[style](subject) : subject.colours;
  const { shape } = subject;
  const paper = dieCut(shape).data;

  const sticker = createBitmap(shape);
  for (let at = 0; at < paper.length; at++) {
    for (let channel = 0; channel < 3; channel++) {
      const colour = lerp(1, art[channel]!.data[at]!, shape.data[at]!);
      sticker.data[at * 4 + channel] = colour * 255;
    }
    sticker.data[at * 4 + ALPHA] = paper[at]! * 255;
  }
  return sticker;
}
