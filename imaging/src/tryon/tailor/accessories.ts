import type { GarmentType } from '@almirah/core/schemas';

import { clamp } from '../../maths/numbers';
import { centred, mirrored } from '../../maths/points';
import { LEVEL } from '../figure/builds';

import { asItIs, aspectOf } from './asItIs';
import type { Wear } from './clothes';
import { belt, scarf, watch } from './wraps';

/** Width over height. Squarer glasses were photographed from the side or in their case. */
const GLASSES_FROM_FRONT = 1.6;
/** A necklace hangs no wider than this for its length, and is mostly the space inside it. */
const NECKLACE = { aspect: 1.2, fill: 0.3 };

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
  if (aspectOf(piece) < GLASSES_FROM_FRONT) return null;
  const width = 15 * piece.scale;
  const height = width / aspectOf(piece);
  const top = LEVEL.eyes + 0.6 - height / 2 - piece.lift;
  return [asItIs(piece, centred(0, top, width, height))];
};

const bag: Wear = (piece, { arm }) => {
  const aspect = aspectOf(piece);
  const height =
    Math.min(36, 28 / Math.sqrt(aspect), 34 / aspect) * piece.scale;
  const [x, top] = [arm.centre(LEVEL.wrist), LEVEL.wrist + 9 - piece.lift];
  return [asItIs(piece, centred(x, top, height * aspect, height))];
};

/** Only a necklace has a place on the figure. */
const jewellery: Wear = (piece, { dressed: { build } }) => {
  const { size, box } = piece.cloth.mask;
  const fill = size / (box.width * box.height);
  if (fill > NECKLACE.fill || aspectOf(piece) > NECKLACE.aspect) return null;
  const width = (2 * build.neck + 3) * piece.scale;
  const top = LEVEL.neck - 3.5 - piece.lift;
  const behindNeck = mirrored([
    [20, 0],
    [20, LEVEL.neck - 0.4],
  ]);
  const height = Math.min(30, (1.1 * width) / aspectOf(piece));
  return [asItIs(piece, centred(0, top, width, height), [behindNeck])];
};

/** When in the painting an accessory's turn comes. */
export type Depth =
  'underLayers' | 'inHand' | 'onWrist' | 'onNeck' | 'onFace' | 'onHead';

export const ACCESSORIES: Partial<
  Record<GarmentType, { wear: Wear; depth: Depth }>
> = {
  belt: { wear: belt, depth: 'underLayers' },
  jewellery: { wear: jewellery, depth: 'underLayers' },
  bag: { wear: bag, depth: 'inHand' },
  watch: { wear: watch, depth: 'onWrist' },
  scarf: { wear: scarf, depth: 'onNeck' },
  sunglasses: { wear: sunglasses, depth: 'onFace' },
  hat: { wear: hat, depth: 'onHead' },
};
