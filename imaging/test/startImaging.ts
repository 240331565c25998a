import { createImaging, type ImagingOptions } from '../src/pool';
import type { Imaging } from '../src/types';

import { weights } from './realInputs';

/** The real pool, with its workers run from source instead of from a build. */
export function startImaging(options: Partial<ImagingOptions> = {}): Imaging {
  const workerFile = new URL('./sourceWorker.mjs', import.meta.url);
  return createImaging({ workerFile, weights, ...options });
}
