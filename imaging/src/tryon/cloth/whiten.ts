import { clamp, quantile } from '../../maths/numbers';
import { ALPHA, type Bitmap, LEAST_ALPHA } from '../../raster/bitmap';

/** White cloth in good light has this share of its pixels at or below this level. */
const WELL_LIT = { share: 0.85, level: 240 };
/** Any more would bleach a piece that was wrongly called white. */
const MOST_GAIN = 1.3;
/** One pixel in so many is read. A prime, so that no column is favoured. */
const STRIDE = 97;

/** Indoor photos show white as grey or yellow. This gives it daylight, in place. */
export function whiten({ data }: Bitmap): void {
  for (let channel = 0; channel < ALPHA; channel++) {
    const levels: number[] = [];
    for (let at = 0; at < data.length; at += 4 * STRIDE) {
      if (data[at + ALPHA]! >= LEAST_ALPHA.opaque)
        levels.push(data[at + channel]!);
    }
    const gain = clamp(
      WELL_LIT.level / quantile(levels, WELL_LIT.share),
      1,
      MOST_GAIN,
    );
    const lit = Uint8ClampedArray.from(
      { length: 256 },
      (_, level) => level * gain,
    );
    for (let at = channel; at < data.length; at += 4)
      data[at] = lit[data[at]!]!;
  }
}
