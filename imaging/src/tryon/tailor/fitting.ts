import type { Kind } from '@almirah/core/catalogue';
import type { Fit, Length, Sleeves, TryOnPiece } from '@almirah/core/schemas';

import { type Sided, sided } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import type { Cloth } from '../cloth/cloth';
import type { Build } from '../figure/builds';
import { LEVEL } from '../figure/measurements';
import type { NeckSighting } from '../landmarks/sighting';
import type { Ply } from '../paint/panel';

export interface Piece extends Pick<
  TryOnPiece,
  'type' | 'kindId' | 'colour' | 'pattern' | 'open'
> {
  kind: Kind;
  cloth: Cloth;
  /** Its neck, if it is a top, a layer or a one-piece. */
  sighting: NeckSighting | null;
  /** Whether that is the drawing of its kind, for want of a photo. */
  isDrawn: boolean;
  /** Null leaves each to the outline. */
  sleeves: Sleeves | null;
  length: Length | null;
  fit: Fit | null;
  /** The owner's nudges: a size factor, and centimetres upwards. */
  scale: number;
  lift: number;
}

/** The figure as the next garment finds it. */
export interface Fitting {
  build: Build;
  /** Half the width of the body and all that it wears so far, by level. */
  girth: Sided<Profile>;
}

export interface Tailored {
  panels: Ply;
  girth: Sided<Profile>;
}

/** Cloth brings its own folds, so it is lit more gently than the figure. */
export const CLOTH_FINISH = { roundness: 0.5, shadow: 0.38 };

/** In centimetres: how far beyond the hips the widest hem stands. */
export const FULLEST = 15;
/** Above this level a waistband or a cropped hem would reach the bust. */
export const HIGHEST_WAIST = LEVEL.ribs + 1;

/** The girth once a garment of this width covers the levels from `top` to `hem`. */
export function covered(
  girth: Sided<Profile>,
  width: Sided<Profile>,
  top: number,
  hem: number,
): Sided<Profile> {
  return sided(
    side => y =>
      Math.max(girth[side](y), y >= top && y <= hem ? width[side](y) : 0),
  );
}
