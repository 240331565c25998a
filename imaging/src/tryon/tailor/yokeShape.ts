import type { Outline, Point, Side } from '../../maths/points';
import type { Pin } from '../geometry/warp';
import type { DrawnCollar } from '../kinds/collars';
import type { Neckline } from '../landmarks/neckline';

/** The part of a garment above the armpits, as it sits on the figure. */
export interface Yoke {
  /** Its right half, from the neck over the shoulder and down the armhole. */
  edge: Outline;
  /** Where the sleeve or the armhole begins. */
  tip: Point;
  /** Null when the shoulders are bare, or have only straps. */
  neckline: Neckline | null;
  drawn: DrawnCollar | null;
  straps?: Outline[];
  pins(side: Side): Pin[];
}
