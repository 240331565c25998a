import { clamp, mean, quantile } from '../../maths/numbers';
import { ALPHA, type Bitmap, LEAST_ALPHA } from '../../raster/bitmap';

/** White cloth in good light has this share of its pixels at or below this level. */
const WELL_LIT = { share: 0.85, level: 236 };
/** Any greater change of tint would bleach a pastel that was called white. */
const MOST_TINT = 1.025;
/** One pixel in so many is read. A prime, so that no column is favoured. */
const STRIDE = 97;

/** Indoor photos show white as grey. This gives it daylight, in place. */
export function whiten({ data }: Bitmap, mostGain: number): void {
  const highlights = [0, 1, 2].map(channel => {
    const levels = [WELL_LIT.level];
    for (let at = 0; at < data.length; at += 4 * STRIDE) {
      if (data[at + ALPHA]! >= LEAST_ALPHA.opaque)
        levels.push(data[at + channel]!);
    }
    return Math.max(1, quantile(levels, WELL_LIT.share));
  });
  const gain = clamp(WELL_LIT.level / mean(highlights), 1, mostGain);
  highlights.forEach((highlight, channel) => {
    const tint = clamp(mean(highlights) / highlight, 1 / MOST_TINT, MOST_TINT);
    const lit = new Uint8ClampedArray(256).map(
      (_, level) => level * gain * tint,
    );
    for (let at = channel; at < data.length; at += 4)
      data[at] = lit[data[at]!]!;
  });
}
