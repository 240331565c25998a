import type { Bitmap } from './bitmap';

/** A pixel as one number, with red in its lowest byte and alpha in its highest. */
export type Packed = number;

export const OPAQUE = 0xff << 24;
const ALTERNATE_BYTES = 0x00ff00ff;

export function rgb(red: number, green: number, blue: number): Packed {
  return red | (green << 8) | (blue << 16) | OPAQUE;
}

export function hex(colour: string): Packed {
  return Buffer.from(`${colour.slice(1)}ff`, 'hex').readInt32LE();
}

export const WHITE = hex('#ffffff');

/** The sum of red, green and blue. */
export function brightnessOf(colour: Packed): number {
  return (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255);
}

/** The share is in whole 256ths. Each multiplication does two channels. */
export function mixed(one: Packed, other: Packed, share: number): Packed {
  const even =
    Math.imul(one & ALTERNATE_BYTES, 256 - share) +
    Math.imul(other & ALTERNATE_BYTES, share);
  const odd =
    Math.imul((one >> 8) & ALTERNATE_BYTES, 256 - share) +
    Math.imul((other >> 8) & ALTERNATE_BYTES, share);
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

/** How much of a lamp's light is added as white, or black cloth would show no form. */
const SHEEN = 0.7;
/** In 256ths: the deepest shade that has any effect, and the most light. */
const [DEEPEST, BRIGHTEST] = [340, 256];

/** In shade the strongest channel loses least, so that skin and dye grow richer there instead of greyer. */
function channelIn(light: number, level: number): number {
  if (light >= 0) return mixed(level, 255, (light * SHEEN) | 0);
  const lost = (-light * (320 - (level >> 1))) >> 8;
  return lost < 256 ? (level * (256 - lost)) >> 8 : 0;
}

/** Each level of a channel in each light, since this is asked for every pixel. */
const LEVELS = new Uint8Array(256 * (DEEPEST + BRIGHTEST + 1));
for (let at = 0; at < LEVELS.length; at++)
  LEVELS[at] = channelIn((at >> 8) - DEEPEST, at & 255);

/** In more light or less, which is in whole 256ths. */
export function lit(colour: Packed, light: number): Packed {
  const row = (Math.min(Math.max(light, -DEEPEST), BRIGHTEST) + DEEPEST) << 8;
  return (
    LEVELS[row | (colour & 255)]! |
    (LEVELS[row | ((colour >> 8) & 255)]! << 8) |
    (LEVELS[row | ((colour >> 16) & 255)]! << 16) |
    (colour & OPAQUE)
  );
}

/** In shade, whose depth is in whole 256ths. */
export function shaded(colour: Packed, depth: number): Packed {
  return lit(colour, (0 - depth) | 0);
}

/** A texture of one colour. */
export function plain(colour: Packed): Bitmap {
  const data = new Uint8ClampedArray(Int32Array.of(colour).buffer);
  return { data, width: 1, height: 1 };
}
