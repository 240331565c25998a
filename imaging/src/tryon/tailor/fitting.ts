import type { GarmentType } from '@almirah/core/schemas';

import { type Sided, sided } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import type { Cloth } from '../cloth/cloth';
import { type Build, LEVEL } from '../figure/builds';
import type { Panel } from '../paint/panel';

export interface Piece {
  type: GarmentType;
  cloth: Cloth;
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
  panels: Panel[];
  girth: Sided<Profile>;
}

/** Cloth brings its own folds, so it is lit more gently than the figure. */
export const CLOTH_FINISH = { roundness: 0.46, shadow: 0.34 };

/** The radius of a sleeve or leg when worn, for each centimetre of its flat width. */
export const TUBE_RADIUS = 1 / Math.PI;

/** In centimetres: half the widest hem that the arms still clear. */
export const WIDEST = 33;
/** Above this level a waistband or a cropped hem would reach the bust. */
export const HIGHEST_WAIST = LEVEL.waist - 7;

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
