import { clamp, lerp, spaced } from '../../maths/numbers';
import { distance, sided } from '../../maths/points';
import { curve } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { LEVEL } from '../figure/builds';
import {
  type Edge,
  outlineOf,
  patch,
  sagging,
  wrapped,
} from '../geometry/patch';
import { findSkirt } from '../landmarks/lower';

import { LOWER_HEMS } from './cuts';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
  WIDEST,
} from './fitting';
import { hanging } from './hanging';

/** The share of its flat width that a skirt keeps once it falls in folds. */
const FALL = 0.68;

export function tailorSkirt(
  piece: Piece,
  cloth: Cloth,
  { build, girth }: Fitting,
  waistband: number,
): Tailored {
  const flat = findSkirt(cloth.mask);
  const across = (down: number): number =>
    Math.max(1, distance(flat(0, down), flat(1, down)));
  // A gathered waist is narrower than it is worn, so the hips have a say too.
  const centimetres =
    (2 * build.flatWaist) / lerp(across(0.02), across(0.3), 0.3);
  const length = distance(flat(0.5, 0), flat(0.5, 1)) * centimetres;
  const usualHem = clamp(build.waistband + length, ...LOWER_HEMS.skirt);
  const hem = clamp(
    waistband + (usualHem - build.waistband) * piece.scale,
    LEVEL.crotch + 6,
    LEVEL.ankle,
  );

  const own = curve(
    spaced(0, 1, 4).map(down => {
      const y = lerp(waistband, hem, down);
      const flare = build.trunk(waistband) + 0.42 * (y - waistband);
      const fallen = (across(down) / 2) * centimetres * FALL * piece.scale;
      return [y, Math.min(fallen, flare, WIDEST)];
    }),
  );
  const width = sided(side => hanging(own, girth[side], waistband, hem));
  const edge = sided((side): Edge => down => {
    const y = lerp(waistband, hem, down);
    return [side * width[side](y), y];
  });
  const place = patch(edge[-1], edge[1], {
    top: sagging(edge[-1](0), edge[1](0), 1),
    bottom: sagging(edge[-1](1), edge[1](1), width[1](hem) * 0.12),
  });
  return {
    panels: [
      {
        ...CLOTH_FINISH,
        ...cutFrom(cloth, wrapped(place, flat, 7)),
        outlines: [outlineOf(place)],
      },
    ],
    girth: covered(girth, width, waistband, hem),
  };
}
