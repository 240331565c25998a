import { clamp, mean, quantile } from '../../maths/numbers';
import { ALPHA, type Bitmap, LEAST_ALPHA } from '../../raster/bitmap';

/** The most that a photo's light, the balance of its channels and its gamma are multiplied by. */
export interface Daylight {
  gain?: number;
  tint?: number;
  /** In place of `tint`, for the orange cast of a dim lamp, which is not pink. */
  lamp?: number;
  gamma?: number;
}

/** In good light, this share of white or black cloth is at or below this level. */
const WHITE = { share: 0.85, level: 236 };
const BLACK = { share: 0.25, level: 26 };
/** Above this level the light was good, and warm cloth is cream. */
const DIM = 205;
/** One pixel in so many is read. A prime, so that no column is favoured. */
const STRIDE = 97;

/** Indoor photos show both white and glossy black as grey. This gives them daylight, in place. */
export function relight({ data }: Bitmap, most: Daylight): void {
  const channels = [0, 1, 2].map(channel => {
    const levels = [WHITE.level];
    for (let at = 0; at < data.length; at += 4 * STRIDE) {
      if (data[at + ALPHA]! >= LEAST_ALPHA.opaque)
        levels.push(clamp(data[at + channel]!, 1, 254));
    }
    return levels;
  });
  const highlights = channels.map(levels => quantile(levels, WHITE.share));
  const shadow = mean(channels.map(levels => quantile(levels, BLACK.share)));
  const gain = clamp(WHITE.level / mean(highlights), 1, most.gain ?? 1);
  const gamma = clamp(
    Math.log(BLACK.level / 255) / Math.log(shadow / 255),
    1,
    most.gamma ?? 1,
  );
  const [red = 0, green = 0, blue = 0] = highlights;
  const isLamplit =
    red >= green && red - green < 2 * (green - blue) && green < DIM;
  const mostTint = (isLamplit ? most.lamp : most.tint) ?? 1;
  highlights.forEach((highlight, channel) => {
    const tint = clamp(mean(highlights) / highlight, 1 / mostTint, mostTint);
    const lit = new Uint8ClampedArray(256).map(
      (_, level) => 255 * (level / 255) ** gamma * gain * tint,
    );
    for (let at = channel; at < data.length; at += 4)
      data[at] = lit[data[at]!]!;
  });
}
