// Prints what the Python scripts need of the catalogue, for their standard input.

import { allKinds } from '../../core/src/catalogue';
import { LENGTH_READINGS } from '../../imaging/src/recognition/lengths';

import { allPrompts } from './prompts';

const types = Object.fromEntries(
  allKinds()
    .filter(({ isGroup }) => !isGroup)
    .map(({ id, garment }) => [id, garment?.type]),
);

console.log(
  JSON.stringify({ prompts: allPrompts(), types, lengths: LENGTH_READINGS }),
);
