import type { CutoutBox } from '@almirah/core/schemas';

import { decode } from '../raster/bitmap';
import { type Reading, readPhoto } from '../reading';
import { bytesOf } from '../source';
import type { Source } from '../types';

export async function read(input: {
  picture: Source;
  box?: CutoutBox;
}): Promise<Reading> {
  return readPhoto(await decode(await bytesOf(input.picture)), input.box);
}
