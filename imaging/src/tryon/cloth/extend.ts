import {
  type Bitmap,
  createBitmap,
  LEAST_ALPHA,
  packed,
} from '../../raster/bitmap';
import { OPAQUE } from '../../raster/colour';
import { spreadNearest, UNREACHED } from '../../raster/nearest';

/** A cut-out's outermost pixels still hold some of the floor it lay on. */
const FRINGE = 3;

/** Squares of four pixels, which are a quarter of the work. */
interface Blocks {
  across: number;
  down: number;
  /** The row and column, in 16 bits each, of the nearest that is sound cloth. */
  origins: Int32Array;
  away: Uint16Array;
}

function isOpaque(pixel: number): boolean {
  return pixel >>> 24 >= LEAST_ALPHA.opaque;
}

function markSound(pixels: Int32Array, width: number, blocks: Blocks): void {
  const { across, down, origins, away } = blocks;
  const above = FRINGE * width;
  for (let row = 2; row < down - 2; row++) {
    for (let column = 2; column < across - 2; column++) {
      const at = 2 * (row * width + column);
      const isSound =
        isOpaque(pixels[at]!) &&
        isOpaque(pixels[at - FRINGE]!) &&
        isOpaque(pixels[at + FRINGE]!) &&
        isOpaque(pixels[at - above]!) &&
        isOpaque(pixels[at + above]!);
      if (!isSound) continue;
      origins[row * across + column] = (row << 16) | column;
      away[row * across + column] = 0;
    }
  }
}

function reflect(
  from: Int32Array,
  to: Int32Array,
  width: number,
  { across, down, origins, away }: Blocks,
): void {
  for (let row = 0, block = 0; row < down; row++) {
    for (let column = 0; column < across; column++, block++) {
      // An odd side's last block overlaps the one before it.
      const at =
        Math.min(2 * row * width, to.length - 2 * width) +
        Math.min(2 * column, width - 2);
      let source = at;
      let onward = 1;
      if (away[block] !== 0 && away[block] !== UNREACHED) {
        const edgeX = origins[block]! & 0xffff;
        const edgeY = origins[block]! >> 16;
        const x = 2 * edgeX - column;
        const y = 2 * edgeY - row;
        const isOnCloth =
          x >= 0 &&
          y >= 0 &&
          x < across &&
          y < down &&
          away[y * across + x] === 0;
        onward = isOnCloth ? -1 : 0;
        source = isOnCloth
          ? 2 * (y * width + x) + width + 1
          : 2 * (edgeY * width + edgeX);
      }
      const below = source + onward * width;
      to[at] = from[source]! | OPAQUE;
      to[at + 1] = from[source + onward]! | OPAQUE;
      to[at + width] = from[below]! | OPAQUE;
      to[at + width + 1] = from[below + onward]! | OPAQUE;
    }
  }
}

/**
 * The cloth carried on past its edges and over its holes, by reflection so that
 * prints continue. A pin that lands a little outside then does no harm.
 */
export function extended(texture: Bitmap): Bitmap {
  const { width, height } = texture;
  const [across, down] = [(width + 1) >> 1, (height + 1) >> 1];
  const origins = new Int32Array(across * down);
  const away = new Uint16Array(across * down).fill(UNREACHED);
  const blocks = { across, down, origins, away };
  const whole = createBitmap(texture);
  markSound(packed(texture), width, blocks);
  spreadNearest(origins, away, across);
  reflect(packed(texture), packed(whole), width, blocks);
  return whole;
}
