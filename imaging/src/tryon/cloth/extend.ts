import {
  ALPHA,
  type Bitmap,
  createBitmap,
  LEAST_ALPHA,
  packed,
} from '../../raster/bitmap';
import { OPAQUE } from '../../raster/colour';

/** A cut-out's outermost pixels still hold some of the floor it lay on. */
const FRINGE = 3;
/** Every bit is set, so it survives being or-ed with anything. */
const UNKNOWN = -1;

/** For each pixel, itself if it is safely inside the cloth. */
function soundPixels({ data, width, height }: Bitmap): Int32Array {
  const sound = new Int32Array(width * height).fill(UNKNOWN);
  const across = FRINGE * 4;
  const down = across * width;
  for (let y = FRINGE; y < height - FRINGE; y++) {
    for (let at = y * width + FRINGE; at < (y + 1) * width - FRINGE; at++) {
      const alpha = at * 4 + ALPHA;
      if (data[alpha]! < LEAST_ALPHA.opaque) continue;
      const faintest = Math.min(
        data[alpha]!,
        data[alpha - across]!,
        data[alpha + across]!,
        data[alpha - down]!,
        data[alpha + down]!,
      );
      if (faintest >= LEAST_ALPHA.opaque) sound[at] = at;
    }
  }
  return sound;
}

/** Queues the sound pixels that have an unknown neighbour, and counts them. */
function queueEdge(
  queue: Int32Array,
  origins: Int32Array,
  width: number,
): number {
  let end = 0;
  for (let at = 0; at < origins.length; at++) {
    if (origins[at] !== at) continue;
    const neighbours =
      origins[at - 1]! |
      origins[at + 1]! |
      origins[at - width]! |
      origins[at + width]!;
    if (neighbours === UNKNOWN) queue[end++] = at;
  }
  return end;
}

/** Spreads outwards ring by ring, telling each pixel which sound one it was reached from. */
function spread(origins: Int32Array, width: number): Int32Array {
  const queue = new Int32Array(origins.length);
  let end = queueEdge(queue, origins, width);
  const steps = Int32Array.of(-1, 1, -width, width);
  for (let next = 0; next < end; next++) {
    const from = queue[next]!;
    for (let step = 0; step < steps.length; step++) {
      const at = from + steps[step]!;
      if (at < 0 || at >= origins.length || origins[at] !== UNKNOWN) continue;
      origins[at] = origins[from]!;
      queue[end++] = at;
    }
  }
  return origins;
}

function reflect(pixels: Int32Array, origins: Int32Array): void {
  for (let at = 0; at < origins.length; at++) {
    const edge = origins[at]!;
    if (edge !== UNKNOWN && edge !== at) {
      const reflected = 2 * edge - at;
      const sound =
        reflected >= 0 &&
        reflected < origins.length &&
        origins[reflected] === reflected;
      pixels[at] = pixels[sound ? reflected : edge]!;
    }
    pixels[at]! |= OPAQUE;
  }
}

/**
 * The cloth carried on past its edges and over its holes, by reflection so that
 * prints continue. A pin that lands a little outside then does no harm.
 */
export function extended(texture: Bitmap): Bitmap {
  const whole = createBitmap(texture);
  whole.data.set(texture.data);
  reflect(packed(whole), spread(soundPixels(texture), texture.width));
  return whole;
}
