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

function dim(channel: number, depth: number): number {
  const lost = (depth * (320 - (channel >> 1))) >> 8;
  return lost < 256 ? (channel * (256 - lost)) >> 8 : 0;
}

/**
 * In shade, whose depth is in whole 256ths. The strongest channel loses least,
 * so that skin and dye grow richer there instead of greyer.
 */
export function shaded(colour: Packed, depth: number): Packed {
  return (
    dim(colour & 255, depth) |
    (dim((colour >> 8) & 255, depth) << 8) |
    (dim((colour >> 16) & 255, depth) << 16) |
    (colour & OPAQUE)
  );
}

/** A texture of one colour. */
export function plain(colour: Packed): Bitmap {
  const data = new Uint8ClampedArray(Int32Array.of(colour).buffer);
  return { data, width: 1, height: 1 };
}
