import type { CutoutBox } from '@almirah/core/schemas';

import { areaOf, asPortrait, boxOfMask, WHOLE_PHOTO } from './cutout/box';
import { tidyMask } from './cutout/tidyMask';
import type { Box } from './maths/points';
import { NETWORK_SIDE, runNetwork, type Scores } from './network';
import { type Bitmap, coloursOf, fromBitmap, toBitmap } from './raster/bitmap';
import type { Plane } from './raster/plane';

/** What the network made of a photo. It is slow to get and small to keep. */
export interface Reading {
  /** The part of the photo that the mask is stretched over. */
  area: Box;
  mask: Plane;
  scores: Scores;
}

/** The network needs to see some background around a thing. */
const BOX_MARGIN = 0.12;
/** Unlike white or black, few garments vanish against it. */
const BEHIND_CUT_OUTS = '#cfc8bd';
/** A second look doubles the work, so it is taken only when this much closer. */
const WORTH_A_CLOSE_UP = 0.66;

async function readArea(photo: Bitmap, area: Box): Promise<Reading> {
  const square = await toBitmap(
    fromBitmap(photo)
      .extract(area)
      .flatten({ background: BEHIND_CUT_OUTS })
      .resize(NETWORK_SIDE, NETWORK_SIDE, { fit: 'fill', kernel: 'mitchell' }),
  );
  const { mask, scores } = await runNetwork(coloursOf(square));
  return { area, mask: tidyMask(mask), scores };
}

/** Reads the owner's box, or else the whole photo and then a small thing in it. */
export async function readPhoto(
  photo: Bitmap,
  box?: CutoutBox,
): Promise<Reading> {
  if (box) return readArea(photo, areaOf(box, photo, BOX_MARGIN));

  const whole = await readArea(photo, areaOf(WHOLE_PHOTO, photo));
  const found = boxOfMask(whole.mask) ?? WHOLE_PHOTO;
  const closeUp = areaOf(asPortrait(found, photo), photo, BOX_MARGIN);
  const share = (closeUp.width * closeUp.height) / (photo.width * photo.height);
  return share < WORTH_A_CLOSE_UP ? readArea(photo, closeUp) : whole;
}
