import { existsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import envPaths from 'env-paths';
import { sumBy } from 'es-toolkit/math';

import PUBLISHED from '../../models/recogniser.json' with { type: 'json' };

import { fetchWeights, type Manifest } from './fetchWeights';
import { publishedBytes, storedBytes } from './tensors';

export type WeightsState =
  { is: 'ready' | 'missing' } | { is: 'fetching'; percent: number };

export interface Log {
  info(message: string): void;
  error(message: string): void;
}

/** The recogniser's weights, which are too large to keep with the source. */
export interface Weights {
  folder: string;
  state(): WeightsState;
  /** Fetches them unless they are there. A failure is logged, not thrown. */
  fetch(log: Log): Promise<void>;
  stop(): void;
}

export function openWeights(
  modelsDir?: string,
  manifest: Manifest = PUBLISHED,
): Weights {
  const folder = resolve(
    modelsDir || envPaths('almirah', { suffix: '' }).cache,
  );
  const file = join(folder, manifest.file);
  const { host } = new URL(manifest.url);
  const stopper = new AbortController();
  let percent: number | null = null;

  function state(): WeightsState {
    // A file that is still being copied in, or was cut short, does not count.
    const size = sumBy(manifest.tensors, storedBytes);
    if (existsSync(file) && statSync(file).size === size)
      return { is: 'ready' };
    return percent === null ? { is: 'missing' } : { is: 'fetching', percent };
  }

  async function fetch(log: Log): Promise<void> {
    if (state().is !== 'missing') return;
    const megabytes = Math.round(sumBy(manifest.tensors, publishedBytes) / 1e6);
    log.info(
      `Fetching the recogniser (${megabytes} MB, once) from ${host} into ${folder}`,
    );
    percent = 0;
    try {
      await fetchWeights(manifest, folder, {
        signal: stopper.signal,
        onProgress(share) {
          percent = Math.floor(100 * share);
          log.info(`Fetching the recogniser: ${percent}%`);
        },
      });
      log.info('The recogniser is ready');
    } catch (error) {
      if (stopper.signal.aborted) return;
      const { message, cause } = error as Error;
      const why = (cause instanceof Error && cause.message) || message;
      log.error(
        `Could not fetch the recogniser from ${host} into ${folder}: ${why}. ` +
          'Until it is there, only clothes are named from photos. To try again, restart. ' +
          'Or run "npm run models" on another machine and copy its folder here, ' +
          'or set MODELS_DIR to another folder.',
      );
    } finally {
      percent = null;
    }
  }

  return { folder, state, fetch, stop: () => stopper.abort() };
}
