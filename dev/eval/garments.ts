// Usage: npm run eval:garments -- FOLDER... [--seed N]
// Writes contact sheets from which cut-outs and colours are judged by eye.

import { readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { chunk } from 'es-toolkit/array';

import { startImaging } from '../../imaging/test/startImaging';

import { type Tile, writeContactSheet } from './contactSheet';
import {
  drawAtRandom,
  photosIn,
  readArguments,
  unlessNothingFound,
} from './photos';

const SHEETS = '.local/eval/garments';
const DRAWN = 60;
const PER_SHEET = 6;
/** Any patch of floor, bed or wall that is left shows against this blue. */
const LAYOUT = {
  columns: 4,
  tileWidth: 270,
  tileHeight: 330,
  background: '#bfe3f0',
};

const { folders, seed } = readArguments('eval:garments');
const paths = photosIn(folders);
const imaging = startImaging();

const pairs: Tile[][] = [];
for (const path of drawAtRandom(paths, DRAWN, seed)) {
  const picture = await readFile(path);
  const seen = await imaging.recognise(picture);
  const cutout = await unlessNothingFound(imaging.cutOut(picture, {}));
  pairs.push([
    { picture, caption: basename(path) },
    cutout
      ? { picture: cutout.bytes, caption: seen?.labels.colour ?? 'unsure' }
      : { picture, caption: 'nothing found' },
  ]);
}
await imaging.close();

await rm(SHEETS, { recursive: true, force: true });
for (const [index, some] of chunk(pairs, PER_SHEET).entries()) {
  const file = join(SHEETS, `cut-outs-${index + 1}.png`);
  await writeContactSheet(file, some.flat(), LAYOUT);
}
console.log(`Sheets of ${pairs.length} photos (seed ${seed}) are in ${SHEETS}`);
