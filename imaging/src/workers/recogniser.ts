import { lookAt, type Sighting } from '../recognition/sighting';
import { bytesOf } from '../source';
import type { Source } from '../types';

export async function look(input: {
  picture: Source;
  weightsFolder: string;
}): Promise<Sighting> {
  return lookAt(await bytesOf(input.picture), input.weightsFolder);
}
