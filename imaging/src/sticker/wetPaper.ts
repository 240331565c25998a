import { once } from 'es-toolkit/function';

import { ramp } from '../maths/numbers';

import { noise } from './noise';
import { STICKER_SIDE } from './subject';

/** What water does to any paint at each pixel, in rows of `STICKER_SIDE`. */
interface WetPaper {
  /** In pixels: how far the paper's tooth pushes a wet edge about. */
  driftX: Float32Array;
  driftY: Float32Array;
  /** How much water crept back in, around 0. */
  flood: Float32Array;
  /** How thickly the pigment settles, around 1. */
  settling: Float32Array;
}

// How much each effect thickens the pigment.
const UNEVEN_FLOW = 0.17;
const BLOOM = 0.26;
const GRAIN = 0.055;

/** It owes nothing to the photo, so every sticker is painted on the same sheet. */
export const wetPaper = once((): WetPaper => {
  const size = { width: STICKER_SIDE, height: STICKER_SIDE };
  const driftX = noise(size, 3, 1);
  const driftY = noise(size, 3, 2);
  const pools = noise(size, 36, 3);
  const flood = noise(size, 24, 4);
  const grain = noise(size, 1.3, 5);
  const settling = new Float32Array(grain.length);
  for (let at = 0; at < settling.length; at++) {
    // Where water crept back in, it pushed the pigment out to a ragged rim.
    const rim = flood[at]! + 0.08 * driftX[at]! + 0.04 * grain[at]!;
    const bloom = 0.7 * ramp(rim, 0.4, 0.9) - 1.7 * ramp(rim, 0.9, 1.15);
    settling[at] =
      0.95 +
      UNEVEN_FLOW * pools[at]! +
      BLOOM * bloom * ramp(pools[at]!, 1, -1) +
      GRAIN * grain[at]!;
  }
  return { driftX, driftY, flood, settling };
});
