// What some tests need, and the repository does not hold.

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { openWeights } from '../src/recognition/weights';

export const weights = openWeights(process.env.MODELS_DIR);
export const hasWeights = weights.state().is === 'ready';

/** Holds garments/valid and things, as training/recognition/README.md describes. */
export const PHOTOS_DIR = process.env.PHOTOS_DIR ?? '';

export function realPhoto(path: string): Promise<Buffer> {
  return readFile(join(PHOTOS_DIR, path));
}
