// Usage: npm run eval:stickers -- FOLDER...
// Draws twelve photos, taken at random from the folders, in every style.

import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { STICKER_STYLES } from '@almirah/core/schemas';

import { startImaging } from '../../imaging/test/startImaging';

import { type Tile, writeContactSheet } from './contactSheet';
import {
  drawAtRandom,
  photosIn,
  readArguments,
  unlessNothingFound,
} from './photos';

const PHOTOS = 12;
const SHEET = '.local/eval/stickers.png';

const { folders, seed } = readArguments('eval:stickers');
const photos = photosIn(folders);
const imaging = startImaging();

const tiles: Tile[] = [];
for (const path of drawAtRandom(photos, PHOTOS, seed)) {
  const picture = await readFile(path);
  tiles.push({ picture, caption: basename(path) });
  for (const style of STICKER_STYLES) {
    const sticker = await unlessNothingFound(
      imaging.makeSticker(picture, { style }),
    );
    tiles.push(
      sticker
        ? { picture: sticker.bytes, caption: style }
        : { picture, caption: 'nothing found' },
    );
  }
}
await imaging.close();

await writeContactSheet(SHEET, tiles, { columns: 8, background: '#dcdcf4' });
console.log(`Seed ${seed}. Look at ${SHEET}`);
