import { clamp, mean, quantile, ramp } from '../../maths/numbers';
import { ALPHA, type Bitmap, LEAST_ALPHA } from '../../raster/bitmap';

/** The most that a photo's light, the balance of its channels and its gamma are multiplied by. */
export interface Daylight {
  gain?: number;
  tint?: number;
  /** In place of `tint`, for the orange cast of a dim lamp, which is not pink. */
  lamp?: number;
  gamma?: number;
  /** On plain cloth, the share by which shade is lightened. */
  soften?: number;
}

/** In good light, this share of white or black cloth is at or below this level. */
const WHITE = { share: 0.85, level: 236 };
const BLACK = { share: 0.25, level: 26 };
/** Above this level the light was good, and warm cloth is cream. */
const DIM = 205;
/** One pixel in so many is read. A prime, so that no column is favoured. */
const STRIDE = 97;

/** In shares of the lit cloth's level: where shade begins and is full, and where it gives way to what is dark. */
const SHADE = { from: 0.97, full: 0.8, dim: 0.55, dark: 0.3 };
/** A pixel this many levels from the lit cloth's hue has a cast, and one this far has a dye. */
const CAST = { most: 48, dyed: 72 };

/** Shade on white takes the room's colour and would be worn as a stain, so it is given the hue of `lit`. */
function clearShade(data: Bitmap['data'], lit: number[], soften: number): void {
  const [red = 0, green = 0, blue = 0] = lit;
  for (let at = 0; at < data.length; at += 4) {
    const level =
      (data[at]! + data[at + 1]! + data[at + 2]!) / (red + green + blue);
    if (data[at + ALPHA] === 0 || level > SHADE.from) continue;
    const r = data[at]! - level * red;
    const g = data[at + 1]! - level * green;
    const b = data[at + 2]! - level * blue;
    const share =
      ramp(level, SHADE.from, SHADE.full) *
      ramp(Math.max(r, g, b) - Math.min(r, g, b), CAST.dyed, CAST.most) *
      ramp(level, SHADE.dark / 2, SHADE.dark);
    const lift = soften * (1 - level) * ramp(level, SHADE.dark, SHADE.dim);
    data[at]! += share * (lift * red - r);
    data[at + 1]! += share * (lift * green - g);
    data[at + 2]! += share * (lift * blue - b);
  }
}

/** Indoor photos show both white and glossy black as grey. This gives them daylight, in place. */
export function relight(
  { data }: Bitmap,
  most: Daylight,
  isPlain: boolean,
): void {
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
  const white = highlights.map((highlight, channel) => {
    const tint = clamp(mean(highlights) / highlight, 1 / mostTint, mostTint);
    const lit = new Uint8ClampedArray(256).map(
      (_, level) => 255 * (level / 255) ** gamma * gain * tint,
    );
    for (let at = channel; at < data.length; at += 4)
      data[at] = lit[data[at]!]!;
    return lit[Math.round(highlight)]!;
  });
  if (isPlain && most.soften) clearShade(data, white, most.soften);
}
