import type { StickerStyle } from '@almirah/core/schemas';

import { lerp } from '../maths/numbers';
import {
  ALPHA,
  type Bitmap,
  type Channels,
  coloursOf,
  createBitmap,
} from '../raster/bitmap';
import type { Plane } from '../raster/plane';

import { dieCut } from './dieCut';
import { cartoon, outline } from './inkedStyles';
import { prepareSubject, type Subject } from './subject';
import { watercolour } from './watercolour';

const STYLES: Record<
  StickerStyle,
  (subject: Subject) => Channels | Promise<Channels>
> = { cartoon, outline, watercolour };

function print(art: Channels, shape: Plane, { data: paper }: Plane): Bitmap {
  const [{ data: red }, { data: green }, { data: blue }] = art;
  const sticker = createBitmap(shape);
  const data = sticker.data.fill(255);
  for (let at = 0; at < paper.length; at++) {
    if (paper[at]! < 1) data[at * 4 + ALPHA] = paper[at]! * 255;
    const cover = shape.data[at]!;
    if (cover === 0) continue;
    data[at * 4] = lerp(1, red[at]!, cover) * 255;
    data[at * 4 + 1] = lerp(1, green[at]!, cover) * 255;
    data[at * 4 + 2] = lerp(1, blue[at]!, cover) * 255;
  }
  return sticker;
}

/** Draws a cut-out in a style, or as it is, on white die-cut paper. */
export async function makeSticker(
  cutout: Bitmap,
  style: StickerStyle | null,
): Promise<Bitmap> {
  const subject = await prepareSubject(cutout);
  const art = style ? await STYLES[style](subject) : coloursOf(subject.photo);
  return print(art, subject.shape, dieCut(subject.shape));
}
