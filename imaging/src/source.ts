import { readFile } from 'node:fs/promises';

import { ImagingError } from './error';
import type { Source } from './types';

export async function bytesOf(source: Source): Promise<Uint8Array> {
  if (source instanceof Uint8Array) return source;
  return readFile(source.path).catch(error => {
    if (error.code !== 'ENOENT') throw error;
    throw new ImagingError('not_found', 'This picture was deleted');
  });
}
