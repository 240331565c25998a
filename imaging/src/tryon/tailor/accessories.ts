import type { GarmentType } from '@almirah/core/schemas';

import { clamp } from '../../raster/numbers';
import { LEVEL } from '../figure/builds';
import { centred, mirrored } from '../geometry/points';

import { asItIs, aspectOf } from './asItIs';
import type { Wear } from './clothes';
import { belt, scarf, watch } from './wraps';

const hat: Wear = piece => {
  const { mask } = piece.cloth;
  const level = mask.level(0.45);
  const [left, right] = [-mask.reachAt(-1, level), mask.reachAt(1, level)];
  const width =
    clamp((18.4 * mask.box.width) / Math.max(1, right - left), 20.5, 40) *
    piece.scale;
  // A cap photographed from above is far longer than it looks from the front.
  const height =
    (aspectOf(piece) < 1
      ? 14
      : clamp(width / piece.scale / aspectOf(piece), 14.5, 16.5)) * piece.scale;
  return [
    asItIs(piece, centred(0, LEVEL.eyes - height - piece.lift, width, height)),
  ];
};

const sunglasses: Wear = piece => {
  const width = 15 * piece.scale;
  const height = width / aspectOf(piece);
  return aspectOf(piece) < 1.6
    ? null
    : [
        asItIs(
          piece,
          centred(0, LEVEL.eyes + 0.6 - height / 2 - piece.lift, width, height),
        ),
      ];
};

const bag: Wear = (piece, { arm }) => {
  const height =
    Math.min(36, 28 / Math.sqrt(aspectOf(piece)), 34 / aspectOf(piece)) *
    piece.scale;
  return [
    asItIs(
      piece,
      centred(
        arm.centre(LEVEL.wrist),
        LEVEL.wrist + 9 - piece.lift,
        height * aspectOf(piece),
        height,
      ),
    ),
  ];
};

/** Only a necklace, which is mostly the space inside it, has a place on the figure. */
const jewellery: Wear = (piece, { dressed: { build } }) => {
  const { size, box } = piece.cloth.mask;
  if (size > 0.3 * box.width * box.height || aspectOf(piece) > 1.2) return null;
  const width = (2 * build.neck + 3) * piece.scale;
  const top = LEVEL.neck - 3.5 - piece.lift;
  const behindNeck = mirrored([
    [20, 0],
    [20, LEVEL.neck - 0.4],
  ]);
  return [
    asItIs(
      piece,
      centred(0, top, width, Math.min(30, (1.1 * width) / aspectOf(piece))),
      [behindNeck],
    ),
  ];
};

/** Each accessory's way of being worn, and when in the painting its turn comes. */
export const ACCESSORIES: Partial<
  Record<
    GarmentType,
    {
      wear: Wear;
      depth:
        'underLayers' | 'inHand' | 'onWrist' | 'onNeck' | 'onFace' | 'onHead';
    }
  >
> = {
  belt: { wear: belt, depth: 'underLayers' },
  jewellery: { wear: jewellery, depth: 'underLayers' },
  bag: { wear: bag, depth: 'inHand' },
  watch: { wear: watch, depth: 'onWrist' },
  scarf: { wear: scarf, depth: 'onNeck' },
  sunglasses: { wear: sunglasses, depth: 'onFace' },
  hat: { wear: hat, depth: 'onHead' },
};
