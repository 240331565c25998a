import type { Mask } from '../cloth/mask';
import type { Bodice } from '../landmarks/bodice';
import type { Neck } from '../landmarks/neck';

/** What was found in a top's photo. */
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
  /** The level of the lowest hem of those, or 0. */
  beneath: number;
}
