import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import { moved, sided } from '../../maths/points';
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
import { HEMS, ROOM } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { extraFor, LOWER_CUTS, lowerHemsOf } from '../kinds/lowerCuts';
import { findSkirt, lengthOf, widthOf } from '../landmarks/lower';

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
import { HEM_POINTS, withOwnHem } from './hem';

/** A waistband laid flat, in centimetres. It gives the photo its scale. */
const FLAT_WAIST = 36;
/** A gathered waist is narrower than it is worn, so the hips, this far down, have this much say. */
const HIPS = { down: 0.3, say: 0.38 };
/** A flat skirt widens by so many centimetres a side to clear the hips. Falling in folds, it keeps this share of any more. */
const FALL = { hips: 5, share: 0.68 };
/** Centimetres that it stands out by, at most, for each that it falls from the waist. */
const STEEPEST = 0.46;
/** The hem's dip, as a share of its half-width. */
const HEM_DIP = 0.15;
/** A hem begins to flute, and is fully fluted, when it lies this many waists wide. */
const FLUTED = [1.8, 2.5] as const;
/** The share of its length by which the hem may follow its photo's. */
const RAGGED = 0.12;

export function tailorSkirt(
  piece: Piece,
  cloth: Cloth,
  { build, girth }: Fitting,
  waistband: number,
): Tailored {
  const flat = findSkirt(cloth.mask, lookUp(LOWER_CUTS, piece.kind).frontDip);
  const across = (down: number): number => widthOf(flat, down);
  const centimetres = FLAT_WAIST / lerp(across(0), across(HIPS.down), HIPS.say);
  const length = lengthOf(flat) * centimetres;
  const hems = lowerHemsOf(piece.kind, piece.length);
  const usualHem = clamp(build.waistband + length, ...hems) + extraFor(build);
  const hem = clamp(
    waistband + (usualHem - build.waistband) * piece.scale,
    HEMS.thigh[0],
    LEVEL.ankle,
  );

  const { flare } = ROOM[piece.fit ?? 'seen'];
  const fallen = (down: number): number =>
    FALL.share *
    (((across(down) - across(0)) / 2) * centimetres * piece.scale - FALL.hips);
  // Too full a skirt is narrowed all the way down, or it would be a bell.
  const narrowed = FULLEST / Math.max(FULLEST, fallen(1));
  const own = curve(
    spaced(0, 1, 6).map(down => {
      const y = lerp(waistband, hem, down);
      const drop = Math.max(0, y - LEVEL.belly);
      const beyondHips = clamp(
        fallen(down) * narrowed,
        flare[0] * drop,
        flare[1] * drop,
      );
      return [
        y,
        Math.min(
          build.hip + Math.min(FULLEST, beyondHips),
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
  const spare = ramp(across(1) / across(0), ...FLUTED);
  const hemmed = withOwnHem(
    place,
    flat,
    cloth.mask,
    RAGGED * (hem - waistband),
  );
  const fluted = outlineOf(
    (share, down) =>
      moved(hemmed(share, down), [0, spare * dip(2 * share - 1)], down),
    HEM_POINTS,
  );
  return {
    panels: [
      {
        ...CLOTH_FINISH,
        ...cutFrom(cloth, wrapped(place, flat, 7)),
        outlines: [fluted],
        marks: marks.map(mark => ({ ...mark, opacity: spare * mark.opacity })),
      },
    ],
    girth: covered(girth, width, waistband, hem),
  };
}
