import { createImaging, MemoryBudget, openWeights } from '@almirah/imaging';

import { type AiParts, createAiProvider, readAiSettings } from './ai';
import { readSettings, type Settings } from './settings';

interface HostedOptions extends Settings {
  ai: AiParts;
  weights: ReturnType<typeof openWeights>;
  budget: MemoryBudget;
}

/** For all the processes. The rest of 800 is for tasks that pass their estimates. */
const MEGABYTES = 770;

/** What the built programs run on. Nothing is started or fetched yet. */
export function hostedOptions(): HostedOptions {
  const settings = readSettings(process.env);
  const { allowances, ...models } = readAiSettings(process.env);
  const workerFile = new URL('./worker.js', import.meta.url);
  const weights = openWeights(settings.modelsDir);
  const budget = new MemoryBudget(
    () => MEGABYTES - process.memoryUsage.rss() / 2 ** 20,
  );
  const imaging = createImaging({ workerFile, weights, budget });
  const provider = createAiProvider(imaging, models);
  return {
    ...settings,
    weights,
    budget,
    ai: { provider, imaging, allowances },
  };
}
