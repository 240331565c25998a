import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { InferenceSession } from 'onnxruntime-node';

import type { Channels } from './raster/bitmap';

/** Takes a picture and any other inputs by name, and gives its outputs by name. */
export type Network = (
  colours: Channels,
  others?: Record<string, Float32Array>,
) => Promise<(name: string) => Float32Array>;

const OPTIONS = {
  // The other cores are for the other workers and for requests.
  intraOpNumThreads: 1,
  // With these, each network would keep working memory of its own for good.
  enableCpuMemArena: false,
  enableMemPattern: false,
};

async function open(
  file: string,
  weightsFolder?: string,
): Promise<InferenceSession> {
  const { InferenceSession } = await import('onnxruntime-node');
  // By the package's name, which finds it from the server's bundle too.
  const { resolve } = createRequire(import.meta.url);
  const path = resolve(`@almirah/imaging/models/${file}`);
  if (!weightsFolder) return InferenceSession.create(path, OPTIONS);

  // Only a graph that is given as bytes can have its weights elsewhere.
  const session = {
    model_external_initializers_file_folder_path: weightsFolder,
  };
  const options = { ...OPTIONS, extra: { session } };
  return InferenceSession.create(await readFile(path), options);
}

/** A network in models/, loaded on first use by the worker that runs it. */
export function loadNetwork(file: string, weightsFolder?: string): Network {
  let session: Promise<InferenceSession> | undefined;

  return async (colours, others = {}) => {
    const { Tensor } = await import('onnxruntime-node');
    const loaded = await (session ??= open(file, weightsFolder));

    const { width, height } = colours[0];
    const pixels = new Float32Array(3 * width * height);
    colours.forEach(({ data }, at) => pixels.set(data, at * data.length));
    const inputs =
      loaded.inputMetadata as InferenceSession.TensorValueMetadata[];
    const outputs = await loaded.run(
      Object.fromEntries(
        inputs.map(({ name, shape }) => [
          name,
          new Tensor(others[name] ?? pixels, shape as number[]),
        ]),
      ),
    );
    return name => outputs[name]!.data as Float32Array;
  };
}
