import { spaced } from '../../maths/numbers';
import { curve, type Profile } from '../../maths/profile';
import { LEVEL } from '../figure/measurements';

/** Centimetres between a garment and what it covers. */
export const CLEARANCE = 0.55;
/** Below the hips cloth falls almost straight: it closes in by this much a centimetre. */
const TAPER = 0.05;
const STEP = 3;
/** How stiffly cloth bridges hollows, if it is cut to the figure and if not. */
export const STIFFNESS = { fitted: 1, loose: 3 };

/**
 * The half-width at which cloth hangs: its own, but clear of what is beneath,
 * and bridging hollows as far as it is stiff.
 */
export function hanging(
  own: Profile,
  beneath: Profile,
  top: number,
  hem: number,
  stiffness: number = STIFFNESS.loose,
): Profile {
  const levels = spaced(top, hem, Math.max(3, Math.round((hem - top) / STEP)));
  const widths = levels.map(y => Math.max(own(y), beneath(y) + CLEARANCE));
  levels.forEach((y, row) => {
    if (row > 0 && y > LEVEL.hip)
      widths[row] = Math.max(widths[row]!, widths[row - 1]! - TAPER * STEP);
  });
  for (let pass = 0; pass < stiffness; pass++) {
    for (let row = 1; row < widths.length - 1; row++) {
      widths[row] = Math.max(
        widths[row]!,
        (widths[row - 1]! + widths[row + 1]!) / 2,
      );
    }
  }
  return curve(levels.map((y, row) => [y, widths[row]!]));
}
