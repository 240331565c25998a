import { createImaging, openWeights } from '@almirah/imaging';

import { type AiParts, createAiProvider, readAiSettings } from './ai';
import { readSettings, type Settings } from './settings';

interface HostedOptions extends Settings {
  ai: AiParts;
  weights: ReturnType<typeof openWeights>;
}

/** What the built programs run on. Nothing is started or fetched yet. */
export function hostedOptions(): HostedOptions {
  const settings = readSettings(process.env);
  const { allowances, ...models } = readAiSettings(process.env);
  const workerFile = new URL('./worker.js', import.meta.url);
  const weights = openWeights(settings.modelsDir);
  const imaging = createImaging({ workerFile, weights });
  const provider = createAiProvider(imaging, models);
  return { ...settings, weights, ai: { provider, imaging, allowances } };
}
