import type { Channels } from './raster/bitmap';
import type { Plane } from './raster/plane';
import { loadNetwork } from './runtime';

/** The networks see every photo squeezed into a square of one of these sides. */
export const SIDES = { glance: 256, fine: 384 };

const garments = loadNetwork('garments.onnx');
const outlines = loadNetwork('outlines.onnx');
const colours = loadNetwork('colours.onnx');

/** Chances that each add up to 1, in the vocabulary's order. */
export interface Scores {
  types: Float32Array;
  colours: Float32Array;
  patterns: Float32Array;
  /** That 0, 1, 2 or 3 quarter turns clockwise set the garment upright. */
  turns: Float32Array;
}

/** A first look, whose mask and colours the two small networks then better. */
export interface Glance {
  mask: Plane;
  scores: Scores;
  /** What the network understood of each patch of the photo. */
  tokens: Float32Array;
}

export async function glanceAt(photo: Channels): Promise<Glance> {
  const output = await garments(photo);
  return {
    mask: { ...photo[0], data: output('mask') },
    scores: {
      types: output('types'),
      colours: output('colours'),
      patterns: output('patterns'),
      turns: output('turns'),
    },
    tokens: output('tokens'),
  };
}

/** The chances that each pixel is the subject's, and that a hanger hides it. */
export async function outline(
  photo: Channels,
  { mask, tokens }: Glance,
): Promise<{ mask: Plane; hanger: Plane }> {
  const output = await outlines(photo, { rough: mask.data, tokens });
  return {
    mask: { ...photo[0], data: output('mask') },
    hanger: { ...photo[0], data: output('hanger') },
  };
}

/** Read within the mask alone. The rest of the photo only tells of the light. */
export async function scoreColours(
  photo: Channels,
  mask: Plane,
  { scores, tokens }: Glance,
): Promise<Float32Array> {
  const others = { mask: mask.data, tokens, guess: scores.colours };
  return (await colours(photo, others))('colours');
}
