import type { Bitmap } from '../../raster/bitmap';
import { clamp } from '../../raster/numbers';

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

  /** The colour as one number, with red in its lowest byte and alpha in its highest. */
  at(atX: number, atY: number): number {
    const { pixels, width } = this;
    const x = (clamp(atX - 0.5, 0, width - 1) * 256) | 0;
    const y = (clamp(atY - 0.5, 0, this.height - 1) * 256) | 0;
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
