import { readFile } from 'node:fs/promises';

import type { InferenceSession } from 'onnxruntime-web';

import type { Channels } from './raster/bitmap';
import type { Plane } from './raster/plane';

/** The network sees every photo squeezed into a square of this side. */
export const NETWORK_SIDE = 256;

// This file and the built worker both lie two folders below the server's.
const WEIGHTS = new URL('../../models/garments.onnx', import.meta.url);

/** Chances that each add up to 1, in the vocabulary's order. */
export interface Scores {
  types: Float32Array;
  colours: Float32Array;
  patterns: Float32Array;
  /** That 0, 1, 2 or 3 quarter turns clockwise set the garment upright. */
  turns: Float32Array;
}

let session: Promise<InferenceSession> | undefined;

export async function runNetwork(
  colours: Channels,
): Promise<{ mask: Plane; scores: Scores }> {
  // Loaded on first use, so that the worker that only paints never pays for it.
  const onnx = await import('onnxruntime-web');
  // The other cores are for the painting worker and for requests.
  onnx.env.wasm.numThreads = 1;
  session ??= readFile(WEIGHTS).then(bytes =>
    onnx.InferenceSession.create(bytes),
  );

  const side = NETWORK_SIDE;
  const pixels = new Float32Array(3 * side * side);
  colours.forEach(({ data }, channel) =>
    pixels.set(data, channel * data.length),
  );
  const photo = new onnx.Tensor(pixels, [1, 3, side, side]);
  const outputs = await (await session).run({ photo });
  const output = (name: string): Float32Array =>
    outputs[name]!.data as Float32Array;
  return {
    mask: { data: output('mask'), width: side, height: side },
    scores: {
      types: output('types'),
      colours: output('colours'),
      patterns: output('patterns'),
      turns: output('turns'),
    },
  };
}
