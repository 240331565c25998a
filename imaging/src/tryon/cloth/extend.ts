import {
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
function soundPixels(pixels: Int32Array, width: number): Int32Array {
  const sound = new Int32Array(pixels.length).fill(UNKNOWN);
  const down = FRINGE * width;
  const least = LEAST_ALPHA.opaque;
  for (let at = down; at < pixels.length - down; at++) {
    if (
      pixels[at]! >>> 24 >= least &&
      pixels[at - FRINGE]! >>> 24 >= least &&
      pixels[at + FRINGE]! >>> 24 >= least &&
      pixels[at - down]! >>> 24 >= least &&
      pixels[at + down]! >>> 24 >= least
    )
      sound[at] = at;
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
  reflect(
    packed(whole),
    spread(soundPixels(packed(texture), texture.width), texture.width),
  );
  return whole;
}
