import type { CutoutBox } from '@almirah/core/schemas';

import { decode } from '../raster/bitmap';
import { type Reading, readPhoto } from '../reading';
import { keepingRecent } from '../recent';
import { bytesOf } from '../source';
import type { Source } from '../types';

/** A pile of photos, at 0.6 MB each. */
const READINGS_KEPT = 16;

// Naming a photo, cutting it out and touching it up run the networks once.
const recall = keepingRecent(
  READINGS_KEPT,
  async (picture: Source, box?: CutoutBox) =>
    readPhoto(await decode(await bytesOf(picture)), box),
);

export function read(input: {
  picture: Source;
  box?: CutoutBox;
}): Promise<Reading> {
  return recall(input.picture, input.box);
}

export async function score(picture: Source): Promise<Reading['scores']> {
  return (await recall(picture)).scores;
}
