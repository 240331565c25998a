import type { Bitmap } from '../../raster/bitmap';

const ALTERNATE_BYTES = 0x00ff00ff;

/** Mixes two packed colours, two channels to each multiplication. */
function mixed(one: number, other: number, share: number): number {
  const even =
    Math.imul(one & ALTERNATE_BYTES, 256 - share) +
    Math.imul(other & ALTERNATE_BYTES, share);
  const odd =
    Math.imul((one >> 8) & ALTERNATE_BYTES, 256 - share) +
    Math.imul((other >> 8) & ALTERNATE_BYTES, share);
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

/** Reads a bitmap between its pixels. Past an edge, the edge goes on. */
export class Sampler {
  private readonly pixels: DataView;
  private readonly width: number;
  private readonly height: number;

  constructor({ data, width, height }: Bitmap) {
    this.pixels = new DataView(data.buffer, data.byteOffset, data.length);
    this.width = width;
    this.height = height;
  }

  /**
   * The colour at a place given in whole 256ths of a pixel, as one number with
   * red in its lowest byte and alpha in its highest.
   */
  at(atX: number, atY: number): number {
    const { pixels, width } = this;
    const x = Math.max(0, Math.min(atX - 128, (width - 1) << 8));
    const y = Math.max(0, Math.min(atY - 128, (this.height - 1) << 8));
    const above = ((y >> 8) * width + (x >> 8)) * 4;
    const below = y & 255 ? above + width * 4 : above;
    const next = x & 255 ? 4 : 0;
    return mixed(
      mixed(
        pixels.getInt32(above, true),
        pixels.getInt32(above + next, true),
        x & 255,
      ),
      mixed(
        pixels.getInt32(below, true),
        pixels.getInt32(below + next, true),
        x & 255,
      ),
      y & 255,
    );
  }
}
