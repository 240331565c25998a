import { best, clamp, lerp, median, ramp, spaced } from '../../maths/numbers';
import { meanOfSides, type Sided, sided } from '../../maths/points';
import { polyline, type Profile, smoothed } from '../../maths/profile';
import type { Mask } from '../cloth/mask';
import { LEVEL } from '../figure/builds';
import type { Bodice } from '../landmarks/bodice';
import type { Neck } from '../landmarks/neck';

import type { UpperCut } from './cuts';
import { type Fitting, HIGHEST_WAIST, type Piece, WIDEST } from './fitting';
import { hanging } from './hanging';

export interface Landmarks {
  mask: Mask;
  bodice: Bodice;
  neck: Neck;
}

/** How the rest of the outfit bears on a top. */
export interface Styling {
  /** The level of the waistband that it meets, if there is one. */
  waistband: number | null;
  tucked: boolean;
  open: boolean;
  /** How many pieces are worn under it. */
  over: number;
}

/** The length and width of a garment's body on the figure. */
export interface Body {
  armpit: number;
  /** The hem's level at the side seams, and how much lower it is in the middle. */
  hem: number;
  dip: number;
  /** The level at which it goes out of sight: the hem, or the waistband if tucked in. */
  end: number;
  width: Sided<Profile>;
  /** How far from armpit to hem (0 to 1) on the cloth is what shows at a level. */
  progress: Profile;
  /** Centimetres down the figure for each row of the mask. */
  stretch: number;
}

/** How much of a flat top's flare shows when it is worn. Most is the camera's perspective. */
const TOP_FLARE = 0.45;
/** The share of its flat length that shows when worn. On a hanger cloth narrows, and so seems longer. */
const WORN_LENGTH = 0.92;
const HUNG_LENGTH = 0.8;
/** A top overlaps the waistband by at least this many centimetres. */
const OVERLAP = 5;
/** A waist is narrower than the chest, with a skirt that flares from it. A shift has neither. */
const WAIST = { ofChest: 0.97, flare: 1.2 };

/** Where a dress is narrowest between armpit and hem (0 to 1), if it has a waist. */
function waistOf(flatWidth: Profile): number | null {
  const waist = best(
    spaced(0.1, 0.42, 17),
    share => 0.25 * share - flatWidth(share),
  );
  const flares = flatWidth(0.9) > WAIST.flare * flatWidth(waist);
  return flares && flatWidth(waist) < WAIST.ofChest ? waist : null;
}

export function tailorBody(
  { mask, bodice, neck }: Landmarks,
  piece: Piece,
  cut: UpperCut,
  { build, girth }: Fitting,
  { waistband, tucked }: Styling,
): Body {
  const flatHem = meanOfSides(side => bodice.hem[side]);
  const flatTop = meanOfSides(side => neck.ends[side][1]);
  const centimetres = build.flatChest / bodice.chest;
  const flatDip =
    median(spaced(-0.5, 0.5, 9).map(x => mask.bottomAt(x * bodice.chest))) -
    flatHem;
  const dip = clamp(flatDip * centimetres * 0.7, 1.2, 4.5);

  const worn = bodice.sleeves === 'alongside' ? HUNG_LENGTH : WORN_LENGTH;
  const usualHem =
    clamp(LEVEL.neck + (flatHem - flatTop) * centimetres * worn, ...cut.hem) +
    (piece.type === 'jumpsuit' ? 0 : build.extraLength);
  const nudgedHem =
    LEVEL.neck + (usualHem - LEVEL.neck) * piece.scale - piece.lift;
  // A gap above the waistband is only ever the owner's choice.
  const cropped = !tucked && (piece.scale < 1 || piece.lift > 0);
  const hem = clamp(
    nudgedHem,
    waistband === null || cropped ? HIGHEST_WAIST : waistband + OVERLAP,
    LEVEL.ankle,
  );
  const armpit = LEVEL.armpit + 1 + cut.ease;

  const flatWidth = smoothed(share => {
    const level = lerp(bodice.armpit, flatHem, clamp(share, 0, 1));
    return meanOfSides(side => bodice.width[side](level)) / bodice.chest;
  }, 0.08);
  const waist = cut.skirted && hem > LEVEL.hip ? waistOf(flatWidth) : null;
  const progress = polyline([
    [armpit, 0],
    ...(waist === null ? [] : [[LEVEL.waist, waist] as const]),
    [hem, 1],
  ]);

  const chest =
    build.trunk(armpit) + Math.max(0.3, cut.ease + (piece.scale - 1) * 6);
  const own = (y: number): number => {
    const flare = flatWidth(progress(y)) - 1;
    const shown = flare < 0 || cut.skirted ? flare : flare * TOP_FLARE;
    return Math.min(
      chest * (1 + shown),
      chest + 0.08 * (y - armpit) + 0.26 * Math.max(0, y - LEVEL.waist),
      WIDEST,
    );
  };
  const width = sided((side): Profile => {
    const loose = hanging(own, girth[side], armpit, hem);
    if (!tucked || waistband === null) return loose;
    // It narrows towards the waist, and blouses just above the band.
    const gathered = (y: number): number =>
      0.45 * ramp(y, armpit, waistband) +
      0.55 * ramp(y, waistband - 4.5, waistband + 1);
    return y => lerp(loose(y), build.trunk(y) + 0.2, gathered(y));
  });
  return {
    armpit,
    hem,
    dip,
    end: tucked && waistband !== null ? waistband + 2 : hem,
    width,
    progress,
    stretch: clamp(
      (hem - LEVEL.neck) / Math.max(1, flatHem - flatTop),
      centimetres * 0.7,
      centimetres,
    ),
  };
}
