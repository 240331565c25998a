import { clamp, lerp, spaced } from '../../maths/numbers';
import { distance, moved, sided } from '../../maths/points';
import { curve } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { LEVEL } from '../figure/measurements';
import {
  type Edge,
  outlineOf,
  patch,
  sagging,
  wrapped,
} from '../geometry/patch';
import { LOWER_CUTS } from '../kinds/cuts';
import { HEMS, hemsOf, ROOM } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { findSkirt } from '../landmarks/lower';

import { flutesOf } from './drape';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  FULLEST,
  type Piece,
  type Tailored,
} from './fitting';
import { hanging } from './hanging';

/** A waistband laid flat, in centimetres. It gives the photo its scale. */
const FLAT_WAIST = 36;
/** A gathered waist is narrower than it is worn, so the hips, this far down, have this much say. */
const HIPS = { down: 0.3, say: 0.3 };
/** The share of its flat width that a skirt keeps once it falls in folds, on hips of this half-width. */
const FALL = { share: 0.7, hip: 17 };
/** Centimetres that it stands out by, at most, for each that it falls from the waist. */
const STEEPEST = 0.42;
/** The hem's dip, as a share of its half-width. */
const HEM_DIP = 0.12;
/** Enough for its flutes to be round. */
const HEM_POINTS = 48;

export function tailorSkirt(
  piece: Piece,
  cloth: Cloth,
  { build, girth }: Fitting,
  waistband: number,
): Tailored {
  const flat = findSkirt(cloth.mask);
  const across = (down: number): number =>
    Math.max(1, distance(flat(0, down), flat(1, down)));
  const centimetres = FLAT_WAIST / lerp(across(0), across(HIPS.down), HIPS.say);
  const length = distance(flat(0.5, 0), flat(0.5, 1)) * centimetres;
  const hems = hemsOf(piece.length, lookUp(LOWER_CUTS, piece.kind).hem);
  const usualHem = clamp(build.waistband + length, ...hems);
  const hem = clamp(
    waistband + (usualHem - build.waistband) * piece.scale,
    HEMS.thigh[0],
    LEVEL.ankle,
  );

  const { flare } = ROOM[piece.fit ?? 'seen'];
  const own = curve(
    spaced(0, 1, 4).map(down => {
      const y = lerp(waistband, hem, down);
      const fallen =
        (across(down) / 2) * centimetres * FALL.share * piece.scale;
      const drop = Math.max(0, y - LEVEL.belly);
      const beyondHips = clamp(
        fallen - FALL.hip,
        flare[0] * drop,
        Math.min(FULLEST, flare[1] * drop),
      );
      return [
        y,
        Math.min(
          build.hip + beyondHips,
          build.trunk(waistband) + STEEPEST * (y - waistband),
        ),
      ];
    }),
  );
  const width = sided(side => hanging(own, girth[side], waistband, hem));
  const edge = sided((side): Edge => down => {
    const y = lerp(waistband, hem, down);
    return [side * width[side](y), y];
  });
  const place = patch(edge[-1], edge[1], {
    top: sagging(edge[-1](0), edge[1](0), 1),
    bottom: sagging(edge[-1](1), edge[1](1), width[1](hem) * HEM_DIP),
  });
  const { dip, marks } = flutesOf(width, hem);
  const fluted = outlineOf(
    (share, down) => moved(place(share, down), [0, dip(2 * share - 1)], down),
    HEM_POINTS,
  );
  return {
    panels: [
      {
        ...CLOTH_FINISH,
        ...cutFrom(cloth, wrapped(place, flat, 7)),
        outlines: [fluted],
        marks,
      },
    ],
    girth: covered(girth, width, waistband, hem),
  };
}
