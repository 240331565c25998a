import { best, clamp, lerp, ramp, spaced } from '../../maths/numbers';
import { meanOfSides, type Sided, sided } from '../../maths/points';
import { polyline, type Profile, smoothed } from '../../maths/profile';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import { type Patch, unwrapped } from '../geometry/patch';
import type { UpperCut } from '../kinds/cuts';
import { ROOM } from '../kinds/labels';
import { findHem } from '../landmarks/hem';

import { type Fitting, FULLEST, type Piece } from './fitting';
import { hanging, STIFFNESS } from './hanging';
import { withOwnHem } from './hem';
import { flatLengthOf, hemOf } from './length';
import type { Landmarks, Setting } from './setting';

/** The length and width of a garment's body on the figure. */
export interface Body {
  armpit: number;
  /** The hem's level at the side seams. */
  hem: number;
  /** How much lower it is from the middle (0) to a seam (1), and its trim lower still. */
  dip: Profile;
  trim: Sided<Profile>;
  /** Its level in the photo. */
  flatHem: Sided<Profile>;
  /** Centimetres down the figure for each cell down the photo. */
  scale: number;
  hasPicture: boolean;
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
/** Centimetres that the middle of a hem dips: at least, and at most. A skirt fans out when flat, but hangs level. */
const DIP = { least: 1.2, top: 7.5, skirt: 3.6 };
/** Scallops and frills stray so many centimetres from a hem, but less towards its corners, which lie crumpled. */
const TRIM = { most: 1.3, fades: [0.95, 0.7] } as const;
/** In shares of the side seam: where a waist and the hips lie. It is this many chests inside the line to them. */
const WAIST = { lies: [0.14, 0.38], hips: 0.6, nipped: 0.04 } as const;
/** How far up and down the cloth's armpit may slip, in shares of the side seam. */
const ARMPIT_SLIPS = [-0.15, 0.25] as const;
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

/** Where a dress is nipped in between armpit and hem (0 to 1). A shift or a swing dress is not. */
function waistOf(flatWidth: Profile): number | null {
  const nip = (share: number): number =>
    lerp(1, flatWidth(WAIST.hips), share / WAIST.hips) - flatWidth(share);
  const waist = best(spaced(...WAIST.lies, 13), nip);
  return nip(waist) > WAIST.nipped ? waist : null;
}

/** The photo's own hem, with its two sides made alike except for their trim. */
function edgeOf(
  { mask, bodice }: Landmarks,
  cut: UpperCut,
  scale: number,
): Pick<Body, 'flatHem' | 'dip' | 'trim'> {
  const flat = sided(side => findHem(mask, bodice, side));
  const seen = (out: number): number =>
    Math.max(0, scale * meanOfSides(side => flat[side](out) - flat[side](1)));
  const depth = Math.max(...spaced(0, 1, 7).map(seen));
  const shown = Math.min(1, DIP[cut.skirted ? 'skirt' : 'top'] / depth);
  const sag = Math.max(0, DIP.least - seen(0));
  // A strip one centimetre high, of which only the lower edge is wanted.
  const strip: Patch = (across, down) => {
    const [side, out] = [
      across < 0.5 ? -1 : 1,
      Math.abs(2 * across - 1),
    ] as const;
    const x = side * out * bodice.width[side](bodice.hem[side]);
    return [x, flat[side](out) + (down - 1) / scale];
  };
  const own = withOwnHem((_, down) => [0, down - 1], strip, mask, TRIM.most);
  return {
    flatHem: flat,
    dip: share => shown * seen(unwrapped(share)) + sag * (1 - share ** 2),
    trim: sided(
      side => share =>
        ramp(share, ...TRIM.fades) * own((1 + side * share) / 2, 1)[1],
    ),
  };
}

export function tailorBody(
  found: Landmarks,
  piece: Piece,
  cut: UpperCut,
  { build, girth }: Fitting,
  setting: Setting,
): Body {
  const { bodice } = found;
  const flatHem = meanOfSides(side => bodice.hem[side]);
  const hem = hemOf(found, piece, cut, build, setting);
  const armpit = LEVEL.armpit + cut.ease;
  const length = flatLengthOf(found);
  const below = Math.max(1, flatHem - bodice.armpit);
  // Under a sleeve the armpit need not meet the figure's, so the cloth keeps one scale from neck to hem.
  const evenly =
    1 - (length * bodice.chest * (hem - armpit)) / ((hem - LEVEL.neck) * below);
  const start =
    bodice.sleeves === 'none' || cut.skirted
      ? 0
      : clamp(evenly, ...ARMPIT_SLIPS);
  const scale = (hem - armpit) / (below * (1 - start));

  const flatWidth = smoothed(share => {
    const level = lerp(bodice.armpit, flatHem, clamp(share, 0, 1));
    return meanOfSides(side => bodice.width[side](level)) / bodice.chest;
  }, WRINKLE);
  const waist = cut.skirted && hem > LEVEL.hip ? waistOf(flatWidth) : null;
  const progress = polyline([
    [armpit, start],
    ...(waist === null ? [] : [[LEVEL.waist, waist] as const]),
    [hem, 1],
  ]);

  const room = ROOM[piece.fit ?? 'seen'];
  const shaping = waist && piece.fit !== 'wide' ? 1 : room.shaping;
  const stiffness = STIFFNESS[shaping < 1 ? 'loose' : 'fitted'];
  const ease = Math.max(
    EASE.least,
    cut.ease + (piece.scale - 1) * EASE.perScale,
  );
  const looseAt = (y: number): number =>
    Math.max(
      EASE.least,
      ease + room.chest * ramp(y, LEVEL.shoulder, LEVEL.waist),
    );
  const isLong = cut.skirted || hem > LEVEL.seat;
  const flaredAt = (y: number): number => {
    const chest = build.trunk(Math.min(y, LEVEL.bust)) + looseAt(y);
    return Math.min(
      chest * (1 + (flatWidth(progress(y)) - 1) * (isLong ? 1 : TOP_FLARE)),
      chest +
        FLARE.bodice * (y - armpit) +
        FLARE.skirt * Math.max(0, y - LEVEL.waist),
    );
  };
  const hips = Math.max(flaredAt(LEVEL.hip), build.hip + ease);
  const flatHips = flatWidth(progress(LEVEL.hip));
  const own = (y: number): number => {
    const loose = looseAt(y);
    const chest = build.trunk(Math.min(y, LEVEL.bust)) + loose;
    // A skirt flares from the hips as it does in the photo, however full they are.
    const gain = hips * (flatWidth(progress(y)) / flatHips - 1);
    const skirt =
      isLong && y > LEVEL.hip
        ? hips + Math.min(gain, FLARE.skirt * (y - LEVEL.hip))
        : 0;
    const straight = Math.min(
      Math.max(skirt, flaredAt(y)),
      build.hip + FULLEST,
    );
    const fitted = Math.min(straight, build.trunk(y) + loose);
    const isFree = piece.fit === 'close' ? 0 : ramp(y, LEVEL.waist, LEVEL.hip);
    // A top that is not shaped hangs in one line from the bust to the hips.
    const bridge = cut.skirted
      ? 0
      : lerp(
          chest,
          build.belly + loose,
          clamp((y - LEVEL.bust) / (LEVEL.belly - LEVEL.bust), 0, 1),
        );
    return lerp(Math.max(straight, bridge), fitted, shaping * (1 - isFree));
  };
  const band =
    setting.tucked && hem > setting.waistband! ? setting.waistband : null;
  const width = sided((side): Profile => {
    const loose = hanging(own, girth[side], armpit, hem, stiffness);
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
    ...edgeOf(found, cut, scale),
    end: band === null ? hem : band + 2,
    scale,
    hasPicture: piece.pattern === 'graphic',
    width,
    progress,
  };
}
