import type { Bitmap } from '../../raster/bitmap';

const OPAQUE = 200;
/** A cut-out's outermost pixels still hold some of the floor it lay on. */
const FRINGE = 3;

/** For each pixel, itself if it is safely inside the cloth, and otherwise -1. */
function soundPixels({ data, width, height }: Bitmap): Int32Array {
  const sound = new Int32Array(width * height).fill(-1);
  const opaque = (at: number): boolean => data[at * 4 + 3]! > OPAQUE;
  for (let y = FRINGE; y < height - FRINGE; y++) {
    for (let x = FRINGE, at = y * width + x; x < width - FRINGE; x++, at++) {
      if (
        opaque(at) &&
        opaque(at - FRINGE) &&
        opaque(at + FRINGE) &&
        opaque(at - FRINGE * width) &&
        opaque(at + FRINGE * width)
      ) {
        sound[at] = at;
      }
    }
  }
  return sound;
}

/** One sweep that hands each pixel the nearest sound pixel that its neighbours know. */
function sweep(
  nearest: Int32Array,
  gaps: Int32Array,
  width: number,
  step: -1 | 1,
): void {
  const offer = (at: number, source: number): void => {
    if (source < 0) return;
    const dx = (source % width) - (at % width);
    const dy = ((source / width) | 0) - ((at / width) | 0);
    const gap = dx * dx + dy * dy;
    if (nearest[at]! >= 0 && gap >= gaps[at]!) return;
    nearest[at] = source;
    gaps[at] = gap;
  };
  for (let done = 1; done < nearest.length; done++) {
    const at = step === 1 ? done : nearest.length - 1 - done;
    if (nearest[at] === at) continue;
    offer(at, nearest[at - step]!);
    if (done >= width) offer(at, nearest[at - step * width]!);
  }
}

/**
 * The cloth carried on past its edges and over its holes, by reflection so that
 * prints continue. A pin that lands a little outside then does no harm.
 */
export function extended(texture: Bitmap): Bitmap {
  const { width, height } = texture;
  const nearest = soundPixels(texture);
  const gaps = new Int32Array(nearest.length);
  sweep(nearest, gaps, width, 1);
  sweep(nearest, gaps, width, -1);

  const data = texture.data.slice();
  const pixels = new Uint32Array(data.buffer);
  for (let at = 0; at < nearest.length; at++) {
    const edge = nearest[at]!;
    if (edge >= 0 && edge !== at) {
      const reflected = 2 * edge - at;
      const inside =
        reflected >= 0 &&
        reflected < nearest.length &&
        nearest[reflected] === reflected;
      pixels[at] = pixels[inside ? reflected : edge]!;
    }
    data[at * 4 + 3] = 255;
  }
  return { data, width, height };
}
