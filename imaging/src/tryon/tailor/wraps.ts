import { lerp } from '../../maths/numbers';
import {
  type Box,
  centred,
  flowing,
  mirrored,
  moved,
  within,
} from '../../maths/points';
import { type Cloth, cutFrom, pressed } from '../cloth/cloth';
import { traced } from '../cloth/mask';
import { LEVEL } from '../figure/builds';
import {
  boxPatch,
  laidFlat,
  outlineOf,
  type Patch,
  patch,
  sagging,
  straight,
} from '../geometry/patch';
import { findSkirt } from '../landmarks/lower';
import { type Panel, UNSHADED } from '../paint/panel';

import { aspectOf } from './asItIs';
import type { Wear } from './clothes';
import { CLOTH_FINISH } from './fitting';

/** Width over height. A rounder belt is coiled, and shows no length of strap. */
const UNCOILED = 2;

/** A patch of the cloth, laid evenly on a patch of the figure. */
function strip(cloth: Cloth, from: Patch, place: Patch, pins?: number): Panel {
  const cut = cutFrom(cloth, laidFlat(place, from, pins));
  return { ...CLOTH_FINISH, ...cut, outlines: [outlineOf(place)] };
}

/** The middle of the watch, turned so that its strap runs round the wrist. */
export const watch: Wear = (piece, { arm }) => {
  const { box } = piece.cloth.mask;
  const level = LEVEL.wrist + 1.6 - Math.max(-2, piece.lift);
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
  return [{ ...strip(piece.cloth, face, place), ...UNSHADED }];
};

/** The strap of a belt laid straight, or the near side of one buckled in a loop. */
export const belt: Wear = (piece, { belted, waistband }) => {
  if (aspectOf(piece) < UNCOILED) return null;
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

  const top = waistband - piece.lift;
  const bottom = top + 3.8 * piece.scale;
  const place: Patch = (across, down) => {
    const y = lerp(top, bottom, down);
    return sagging(
      [-belted.girth[-1](y) - 0.2, y],
      [belted.girth[1](y) + 0.2, y],
      1.2,
    )(across);
  };
  return [
    { ...strip(piece.cloth, strap, place, 7), roundness: 0, shadow: 0.2 },
  ];
};

/** However it was folded, a scarf is looped once with both ends hanging. */
export const scarf: Wear = (piece, { dressed: { build } }) => {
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
    const [left, width] = [0.5 + side * 0.04, side * 0.44];
    const end = part({ left, top: 0.36, width, height: 0.62 });
    return strip(cloth, end, patch(inner, outer), 3);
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
  const band = part({ left: 0.05, top: 0.08, width: 0.9, height: 0.24 });
  return [...ends, { ...strip(cloth, band, around), outlines: [loop] }];
};
