import { isA } from '@almirah/core/catalogue';
import type { GarmentType } from '@almirah/core/schemas';

import { centred, mirrored, within } from '../../maths/points';
import { cutFrom } from '../cloth/cloth';
import { swatchOf } from '../cloth/swatch';
import type { Build, Limb } from '../figure/builds';
import type { Stance } from '../figure/extremities';
import { hands, legs } from '../figure/mannequin';
import { LEVEL } from '../figure/measurements';
import { boxPatch, laidFlat, outlineOf, type Patch } from '../geometry/patch';
import { type Ply, UNSHADED } from '../paint/panel';

import { asItIs, aspectOf } from './asItIs';
import type { Piece } from './fitting';
import { tailorScarf } from './scarf';

/** Puts on an accessory. Null means that its photo does not show it in a way that can be worn. */
type Wear = (
  piece: Piece,
  wearer: { build: Build; arm: Limb; stance: Stance },
) => Ply[] | null;

// Sizes are in centimetres. An aspect is a photo's width over its height.

/** Squarer glasses were photographed from the side or in their case. */
const GLASSES = { width: 15, leastAspect: 1.6 };
/** A necklace hangs no wider than this for its length, and is mostly the space inside it. */
const NECKLACE = {
  aspect: 1.2,
  fill: 0.3,
  pastNeck: 3,
  behindNeck: 3.5,
  longest: 30,
};
/** The side of a square bag, the most either way, and the drop from wrist to handle. */
const BAG = { side: 28, largest: 35, drop: 9 };
const WATCH = { height: 3.6, pastWrist: 0.9, drop: 1.6 };
/** What a photo of gloves or socks spans, and how far up the wrist a glove goes. */
const PAIR = 30;
const GAUNTLET = 4;

const sunglasses: Wear = piece => {
  if (aspectOf(piece) < GLASSES.leastAspect) return null;
  const width = GLASSES.width * piece.scale;
  const height = width / aspectOf(piece);
  const top = LEVEL.eyes - height / 2 - piece.lift;
  return [[asItIs(piece, centred(0, top, width, height))]];
};

const bag: Wear = (piece, { arm }) => {
  const aspect = aspectOf(piece);
  const height =
    Math.min(BAG.side / Math.sqrt(aspect), BAG.largest / Math.max(1, aspect)) *
    piece.scale;
  const top = LEVEL.wrist + BAG.drop - piece.lift;
  return [
    [
      asItIs(
        piece,
        centred(arm.centre(LEVEL.wrist), top, height * aspect, height),
      ),
    ],
  ];
};

/** Only a necklace has a place on the figure. */
const jewellery: Wear = (piece, { build }) => {
  const { size, box } = piece.cloth.mask;
  const fill = size / (box.width * box.height);
  if (fill > NECKLACE.fill || aspectOf(piece) > NECKLACE.aspect) return null;
  const width = (2 * build.neck + NECKLACE.pastNeck) * piece.scale;
  const top = LEVEL.neck - NECKLACE.behindNeck - piece.lift;
  const behindNeck = mirrored([
    [width, 0],
    [width, LEVEL.neck],
  ]);
  const height = Math.min(NECKLACE.longest, width / aspectOf(piece));
  return [[asItIs(piece, centred(0, top, width, height), [behindNeck])]];
};

/** The middle of the watch, turned so that its strap runs round the wrist. */
const watch: Wear = (piece, { arm }) => {
  const { box } = piece.cloth.mask;
  const level = LEVEL.wrist + WATCH.drop - Math.max(-WATCH.drop, piece.lift);
  const width = 2 * arm.radius(level) + WATCH.pastWrist;
  const height = WATCH.height * piece.scale;
  const place = boxPatch(
    centred(-arm.centre(level), level - height / 2, width, height),
  );
  const aspect = aspectOf(piece);
  const shown = Math.min(1, (width / height) * Math.min(aspect, 1 / aspect));
  const face: Patch = (across, down) => {
    const along = 0.5 + (across - 0.5) * shown;
    return within(box, aspect < 1 ? [1 - down, along] : [along, down]);
  };
  const cut = cutFrom(piece.cloth, laidFlat(place, face));
  return [[{ ...UNSHADED, ...cut, outlines: [outlineOf(place)] }]];
};

const socks: Wear = (piece, { build, stance }) => {
  const top = isA(piece.kind, 'tights')
    ? LEVEL.hip
    : LEVEL.shin - Math.max(0, piece.lift);
  return [[legs(build, swatchOf(piece, PAIR), stance, top)]];
};

const gloves: Wear = (piece, { arm }) => [
  hands(arm, swatchOf(piece, PAIR), LEVEL.wrist - GAUNTLET),
];

/** When in the painting an accessory's turn comes. */
export type Depth =
  'onLegs' | 'underLayers' | 'inHand' | 'onWrist' | 'onNeck' | 'onFace';

export const ACCESSORIES: Partial<
  Record<GarmentType, { wear: Wear; depth: Depth }>
> = {
  socks: { wear: socks, depth: 'onLegs' },
  jewellery: { wear: jewellery, depth: 'underLayers' },
  bag: { wear: bag, depth: 'inHand' },
  watch: { wear: watch, depth: 'onWrist' },
  gloves: { wear: gloves, depth: 'onWrist' },
  scarf: {
    wear: (piece, { build }) => tailorScarf(piece, build),
    depth: 'onNeck',
  },
  sunglasses: { wear: sunglasses, depth: 'onFace' },
};
