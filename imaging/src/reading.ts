import type { CutoutBox } from '@almirah/core/schemas';

import { areaOf, asPortrait, boxOfMask, WHOLE_PHOTO } from './cutout/box';
import { findHanger } from './cutout/hanger';
import { hangs } from './cutout/hangs';
import { settled } from './cutout/settle';
import { solidShape, tidyMask } from './cutout/tidyMask';
import type { Box } from './maths/points';
import {
  type Glance,
  glanceAt,
  outline,
  scoreColours,
  type Scores,
  SIDES,
} from './network';
import {
  type Bitmap,
  type Channels,
  coloursOf,
  fromBitmap,
  toBitmap,
} from './raster/bitmap';
import type { Plane } from './raster/plane';

/** What the networks made of a photo. It is slow to get and small to keep. */
export interface Reading {
  /** The part of the photo that the mask is stretched over. */
  area: Box;
  mask: Plane;
  /** The pixels of the mask where a hanger lies in front of the cloth. */
  hanger: number[];
  scores: Scores;
}

/** The network needs to see some background around a thing. */
const BOX_MARGIN = 0.12;
/** Unlike white or black, few garments vanish against it. */
const BEHIND_CUT_OUTS = '#cfc8bd';
/** A second look doubles the work, so it is taken only when this much closer. */
const WORTH_A_CLOSE_UP = 0.66;

async function squeezed(
  photo: Bitmap,
  area: Box,
  side: number,
): Promise<Channels> {
  const square = fromBitmap(photo)
    .extract(area)
    .flatten({ background: BEHIND_CUT_OUTS })
    .resize(side, side, { fit: 'fill', kernel: 'mitchell' });
  return coloursOf(await toBitmap(square));
}

/** Looks at the owner's box, or else the whole photo and then a small thing in it. */
async function findSubject(
  photo: Bitmap,
  box?: CutoutBox,
): Promise<[Box, Glance]> {
  const look = async (area: Box): Promise<[Box, Glance]> => [
    area,
    await glanceAt(await squeezed(photo, area, SIDES.glance)),
  ];
  if (box) return look(areaOf(box, photo, BOX_MARGIN));

  const [whole, glance] = await look(areaOf(WHOLE_PHOTO, photo));
  const found = boxOfMask(solidShape(glance.mask)) ?? WHOLE_PHOTO;
  const closeUp = areaOf(asPortrait(found, photo), photo, BOX_MARGIN);
  const share = (closeUp.width * closeUp.height) / (photo.width * photo.height);
  return share < WORTH_A_CLOSE_UP ? look(closeUp) : [whole, glance];
}

export async function readPhoto(
  photo: Bitmap,
  box?: CutoutBox,
): Promise<Reading> {
  const [area, glance] = await findSubject(photo, box);
  const fine = await squeezed(photo, area, SIDES.fine);
  const chances = await outline(fine, glance);
  const mask = tidyMask(settled(chances.mask, glance));
  const colours = await scoreColours(fine, mask, glance);
  return {
    area,
    ...(hangs(glance.scores)
      ? findHanger(chances.hanger, mask)
      : { mask, hanger: [] }),
    scores: { ...glance.scores, colours },
  };
}
