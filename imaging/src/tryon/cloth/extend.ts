import { type Bitmap, LEAST_ALPHA, packed } from '../../raster/bitmap';
import { OPAQUE } from '../../raster/colour';
import { spreadNearest, UNREACHED } from '../../raster/nearest';

/** A cut-out's outermost pixels still hold some of the floor it lay on. */
const FRINGE = 3;

/**
 * The cloth carried on past its edges and over its holes, by reflection so that
 * prints continue. A pin that lands a little outside then does no harm.
 */
export function extended(texture: Bitmap): Bitmap {
  const whole = { ...texture, data: texture.data.slice() };
  const pixels = packed(whole);
  const origins = new Int32Array(pixels.length);
  const away = new Uint16Array(pixels.length).fill(UNREACHED);
  const down = FRINGE * texture.width;
  const isOpaque = (at: number): boolean =>
    pixels[at]! >>> 24 >= LEAST_ALPHA.opaque;
  function markSound(): void {
    for (let at = down; at < pixels.length - down; at++) {
      origins[at] = at;
      const across =
        isOpaque(at) && isOpaque(at - FRINGE) && isOpaque(at + FRINGE);
      if (across && isOpaque(at - down) && isOpaque(at + down)) away[at] = 0;
    }
  }
  function reflect(): void {
    for (let at = 0; at < pixels.length; at++) {
      let from = away[at] === UNREACHED ? at : 2 * origins[at]! - at;
      if (from !== at && (from < 0 || from >= away.length || away[from] !== 0))
        from = origins[at]!;
      pixels[at] = pixels[from]! | OPAQUE;
    }
  }
  markSound();
  spreadNearest(origins, away, texture.width);
  reflect();
  return whole;
}
