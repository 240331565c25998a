import type { GarmentType } from '@almirah/core/schemas';

import type { Cloth } from '../cloth/cloth';
import type { Build } from '../figure/builds';
import type { Profile } from '../geometry/numbers';
import type { Sided } from '../geometry/points';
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

/** The girth once a garment of this width covers the levels from `top` to `hem`. */
export function covered(
  girth: Profile,
  width: Profile,
  top: number,
  hem: number,
): Profile {
  return y => (y >= top && y <= hem ? Math.max(girth(y), width(y)) : girth(y));
}
