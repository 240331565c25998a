import { best, clamp, lerp, median, ramp, spaced } from '../../maths/numbers';
import { meanOfSides, type Sided, sided } from '../../maths/points';
import { polyline, type Profile, smoothed } from '../../maths/profile';
import type { Mask } from '../cloth/mask';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import type { UpperCut } from '../kinds/cuts';
import { HEMS, ROOM } from '../kinds/labels';
import type { Bodice } from '../landmarks/bodice';
import type { Neck } from '../landmarks/neck';

import { type Fitting, FULLEST, HIGHEST_WAIST, type Piece } from './fitting';
import { hanging } from './hanging';

export interface Landmarks {
  mask: Mask;
  bodice: Bodice;
  neck: Neck;
}

/** How the rest of the outfit bears on a top. */
export interface Setting {
  /** The level of the waistband that it meets, if there is one. */
  waistband: number | null;
  tucked: boolean;
  open: boolean;
  /** Whether a shirt's collar is done up, for a tie or under a jumper. */
  buttoned: boolean;
  /** How many pieces are worn under it, and how many of those are open. */
  over: number;
  overOpen: number;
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
}

/** Half the chest of a top that fits, laid flat: so many centimetres more than half the figure's. */
const FLAT_CHEST = 10;
/** How much of a flat top's flare shows when it is worn. Most is the camera's perspective. */
const TOP_FLARE = 0.4;
/** Centimetres that a side seam may widen by, for each that it falls: above the waist, below it, and more if open. */
const FLARE = { bodice: 0.06, skirt: 0.17, open: 0.04 };
/** Centimetres by which the hips that a dress is cut for are wider than its bust. */
const USUAL_HIPS = 3;
/** The share of its flat length that shows when worn. On a hanger cloth narrows, and so seems longer. */
const WORN_LENGTH = { flat: 0.92, hung: 0.8 };
/** The share of a hem's curve that shows, and its limits in centimetres. */
const DIP = { shown: 0.6, range: [1.2, 3.6] } as const;
/** A top overlaps the waistband by at least this many centimetres. */
const OVERLAP = 5;
/** A waist is narrower than the chest, with a skirt that flares from it. A shift has neither. */
const WAIST = {
  lies: [0.1, 0.42],
  pullDown: 0.25,
  ofChest: 0.97,
  flare: 1.2,
  skirt: 0.9,
} as const;
/** Wrinkles in a side seam shorter than this share of it are ignored. */
const WRINKLE = 0.08;
/** In centimetres: the least ease, and what doubling the size adds. */
const EASE = { least: 0.3, perScale: 6 };
/** A tucked top keeps this share of its fullness until so many centimetres above the band. */
const BLOUSE = { share: 0.55, height: 4.5 };

/** It gives photos their scale. */
export function flatChestOf({ chest }: Build): number {
  return chest + FLAT_CHEST;
}

/** Where a dress is narrowest between armpit and hem (0 to 1), if it has a waist. */
function waistOf(flatWidth: Profile): number | null {
  const waist = best(
    spaced(...WAIST.lies, 17),
    share => WAIST.pullDown * share - flatWidth(share),
  );
  const flares = flatWidth(WAIST.skirt) > WAIST.flare * flatWidth(waist);
  return flares && flatWidth(waist) < WAIST.ofChest ? waist : null;
}

function hemOf(
  measured: number,
  piece: Piece,
  cut: UpperCut,
  build: Build,
  { waistband, tucked, over }: Setting,
): number {
  const seen = clamp(LEVEL.neck + measured, ...cut.hem);
  const usual =
    (piece.length ? clamp(seen, ...HEMS[piece.length]) : seen) +
    build.extraLength;
  const nudged = LEVEL.neck + (usual - LEVEL.neck) * piece.scale - piece.lift;
  // Bare skin above the waistband is never left to the outline.
  const cropped =
    !tucked &&
    (over > 0 || piece.length === 'waist' || piece.scale < 1 || piece.lift > 0);
  return clamp(
    nudged,
    waistband === null || cropped ? HIGHEST_WAIST : waistband + OVERLAP,
    LEVEL.ankle,
  );
}

export function tailorBody(
  { mask, bodice, neck }: Landmarks,
  piece: Piece,
  cut: UpperCut,
  { build, girth }: Fitting,
  setting: Setting,
): Body {
  const flatHem = meanOfSides(side => bodice.hem[side]);
  const flatTop = meanOfSides(side => neck.ends[side][1]);
  const centimetres = flatChestOf(build) / bodice.chest;
  const flatDip =
    median(spaced(-0.5, 0.5, 9).map(x => mask.bottomAt(x * bodice.chest))) -
    flatHem;
  const worn = WORN_LENGTH[bodice.sleeves === 'alongside' ? 'hung' : 'flat'];
  const hem = hemOf(
    (flatHem - flatTop) * centimetres * worn,
    piece,
    cut,
    build,
    setting,
  );
  const armpit = LEVEL.armpit + cut.ease;

  const flatWidth = smoothed(share => {
    const level = lerp(bodice.armpit, flatHem, clamp(share, 0, 1));
    return meanOfSides(side => bodice.width[side](level)) / bodice.chest;
  }, WRINKLE);
  const waist = cut.skirted && hem > LEVEL.hip ? waistOf(flatWidth) : null;
  const progress = polyline([
    [armpit, 0],
    ...(waist === null ? [] : [[LEVEL.waist, waist] as const]),
    [hem, 1],
  ]);

  const room = ROOM[piece.fit ?? 'seen'];
  const ease = Math.max(
    EASE.least,
    cut.ease + (piece.scale - 1) * EASE.perScale,
  );
  const own = (y: number): number => {
    const loose = Math.max(
      EASE.least,
      ease + room.chest * ramp(y, LEVEL.shoulder, LEVEL.waist),
    );
    const chest = build.trunk(Math.min(y, LEVEL.bust)) + loose;
    const flare = flatWidth(progress(y)) - 1;
    const flared = Math.min(
      chest * (1 + flare * (cut.skirted ? 1 : TOP_FLARE)),
      chest +
        FLARE.bodice * (y - armpit) +
        FLARE.skirt * Math.max(0, y - LEVEL.waist),
    );
    // A skirt stands as far off full hips as it does off slim ones.
    const fuller = cut.skirted
      ? Math.max(0, build.hip - build.bust - USUAL_HIPS) *
        clamp((y - LEVEL.waist) / (LEVEL.thigh - LEVEL.waist), 0, 1)
      : 0;
    const straight = Math.min(flared + fuller, build.hip + FULLEST);
    const fitted = Math.min(straight, build.trunk(y) + loose);
    const isFree = piece.fit === 'close' ? 0 : ramp(y, LEVEL.waist, LEVEL.hip);
    const shaping = cut.skirted ? Math.sqrt(room.shaping) : room.shaping;
    return lerp(straight, fitted, shaping * (1 - isFree));
  };
  const band = setting.tucked ? setting.waistband : null;
  const width = sided((side): Profile => {
    const loose = hanging(own, girth[side], armpit, hem);
    if (setting.open)
      return y => loose(y) + FLARE.open * Math.max(0, y - LEVEL.waist);
    if (band === null) return loose;
    const gathered = (y: number): number =>
      lerp(
        ramp(y, armpit, band),
        ramp(y, band - BLOUSE.height, band + 1),
        BLOUSE.share,
      );
    return y => lerp(loose(y), build.trunk(y), gathered(y));
  });
  return {
    armpit,
    hem,
    dip: clamp(flatDip * centimetres * DIP.shown, ...DIP.range),
    end: band === null ? hem : band + 2,
    width,
    progress,
  };
}
