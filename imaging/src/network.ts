import type { Channels } from './raster/bitmap';
import type { Plane } from './raster/plane';
import { loadNetwork } from './runtime';

/** The network sees every photo squeezed into a square of this side. */
export const NETWORK_SIDE = 256;

const garments = loadNetwork('garments.onnx');

/** Chances that each add up to 1, in the vocabulary's order. */
export interface Scores {
  types: Float32Array;
  colours: Float32Array;
  patterns: Float32Array;
  /** That 0, 1, 2 or 3 quarter turns clockwise set the garment upright. */
  turns: Float32Array;
}

export async function runNetwork(
  colours: Channels,
): Promise<{ mask: Plane; scores: Scores }> {
  const output = await garments(colours);
  return {
    mask: { ...colours[0], data: output('mask') },
    scores: {
      types: output('types'),
      colours: output('colours'),
      patterns: output('patterns'),
      turns: output('turns'),
    },
  };
}
