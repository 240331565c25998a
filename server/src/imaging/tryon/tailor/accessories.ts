import type { GarmentType } from '@almirah/core/schemas';

import { clamp, lerp } from '../../raster/numbers';
import { cutFrom, pressed } from '../cloth/cloth';
import { traced } from '../cloth/mask';
import { LEVEL } from '../figure/builds';
import type { Limb } from '../figure/figure';
import {
  boxPatch,
  laidFlat,
  outlineOf,
  type Patch,
  patch,
  sagging,
  straight,
} from '../geometry/patch';
import {
  type Box,
  flowing,
  mirrored,
  moved,
  type Outline,
  within,
} from '../geometry/points';
import { findSkirt } from '../landmarks/lower';
import type { Panel } from '../paint/panel';

import type { Clothes } from './clothes';
import { CLOTH_FINISH, type Piece } from './fitting';

interface Wearer extends Clothes {
  arm: Limb;
}

/** Null means that the photo does not show the piece in a way that can be worn. */
type Wear = (piece: Piece, wearer: Wearer) => Panel[] | null;

export function aspectOf({ cloth }: Piece): number {
  return (cloth.mask.box.width + 1) / (cloth.mask.box.height + 1);
}

/** The cut-out with its own outline, stretched over a box. */
export function asItIs({ cloth }: Piece, box: Box, holes?: Outline[]): Panel {
  const place = boxPatch(box);
  const frame = outlineOf((across, down) =>
    place(across * 1.1 - 0.05, down * 1.1 - 0.05),
  );
  return {
    ...cutFrom(cloth, laidFlat(place, boxPatch(cloth.mask.box))),
    outlines: [frame],
    holes,
    roundness: 0,
    shadow: 0,
  };
}

function centred(x: number, top: number, width: number, height: number): Box {
  return { left: x - width / 2, top, width, height };
}

const hat: Wear = piece => {
  const { mask } = piece.cloth;
  const level = mask.level(0.45);
  const [left, right] = [-mask.reachAt(-1, level), mask.reachAt(1, level)];
  const width =
    clamp((18.4 * mask.box.width) / Math.max(1, right - left), 20.5, 40) *
    piece.scale;
  // A cap photographed from above is far longer than it looks from the front.
  const height = clamp(
    width / aspectOf(piece),
    14.5 * piece.scale,
    16.5 * piece.scale,
  );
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
  const { points, box } = piece.cloth.mask;
  if (points.length > 0.3 * box.width * box.height || aspectOf(piece) > 1.2)
    return null;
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

/** The middle of the watch, turned so that its strap runs round the wrist. */
const watch: Wear = (piece, { arm }) => {
  const { box } = piece.cloth.mask;
  const level = LEVEL.wrist + 1.6 - piece.lift;
  const [width, height] = [2 * arm.radius(level) + 0.9, 3.6 * piece.scale];
  const place = boxPatch(
    centred(-arm.centre(level), level - height / 2, width, height),
  );
  const upright = aspectOf(piece) < 1;
  const shown = Math.min(
    1,
    (width / height) * (upright ? aspectOf(piece) : 1 / aspectOf(piece)),
  );
  const face: Patch = (across, down) => {
    const along = 0.5 + (across - 0.5) * shown;
    return within(box, upright ? [1 - down, along] : [along, down]);
  };
  return [
    {
      ...cutFrom(piece.cloth, laidFlat(place, face)),
      outlines: [outlineOf(place)],
      roundness: 0,
      shadow: 0,
    },
  ];
};

/** The strap of a belt laid straight, or the near side of one buckled in a loop. */
const belt: Wear = (piece, { belted, waistband }) => {
  if (aspectOf(piece) < 2) return null;
  const { mask } = piece.cloth;
  const x = (across: number): number =>
    within(mask.box, [lerp(0.04, 0.96, across), 0])[0];
  const lower = traced(across => mask.bottomAt(x(across)));
  let breadth = 1;
  while (mask.has(x(0.3), mask.bottomAt(x(0.3)) - breadth)) breadth++;
  const strap: Patch = (across, down) => [
    x(across),
    lower(across) + breadth * lerp(-1.1, 0.1, down),
  ];

  const [top, bottom] = [
    waistband - piece.lift,
    waistband - piece.lift + 3.8 * piece.scale,
  ];
  const place: Patch = (across, down) => {
    const y = lerp(top, bottom, down);
    return sagging(
      [-belted.girth[-1](y) - 0.2, y],
      [belted.girth[1](y) + 0.2, y],
      1.2,
    )(across);
  };
  return [
    {
      ...cutFrom(piece.cloth, laidFlat(place, strap, 7)),
      outlines: [outlineOf(place)],
      roundness: 0,
      shadow: 0.2,
    },
  ];
};

/** However it was folded, a scarf is looped once with both ends hanging. */
const scarf: Wear = (piece, { dressed: { build } }) => {
  const cloth = pressed(piece.cloth);
  const flat = findSkirt(cloth.mask);
  const part =
    (box: Box): Patch =>
    (across, down) =>
      flat(...within(box, [across, down]));
  const ends = [1, -1].map((side): Panel => {
    const hem =
      LEVEL.shoulder + Math.max(12, (39 - 3 * side) * piece.scale - piece.lift);
    const [inner, outer] = [
      straight([-side, LEVEL.shoulder], [side * 0.2, hem]),
      straight([side * 6.4, LEVEL.shoulder], [side * 9.4, hem - 0.6]),
    ];
    const place = patch(inner, outer);
    return {
      ...CLOTH_FINISH,
      ...cutFrom(
        cloth,
        laidFlat(
          place,
          part({
            left: 0.5 + side * 0.04,
            top: 0.36,
            width: side * 0.44,
            height: 0.62,
          }),
          3,
        ),
      ),
      outlines: [outlineOf(place)],
    };
  });
  const out = build.neck + 5.4;
  const loop = mirrored(
    flowing([
      [0, 2],
      [build.neck - 1.5, 0.8],
      [build.neck + 0.8, -2],
      [out - 1, 0.4],
      [out, 5],
      [out - 3.5, 10.6],
      [0, 13],
    ]),
  ).map(point => moved(point, [0, LEVEL.neck - 2.5]));
  const around = boxPatch(centred(0, LEVEL.neck - 5, 2 * out, 16));
  return [
    ...ends,
    {
      ...CLOTH_FINISH,
      ...cutFrom(
        cloth,
        laidFlat(
          around,
          part({ left: 0.05, top: 0.08, width: 0.9, height: 0.24 }),
        ),
      ),
      outlines: [loop],
    },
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
