// Usage: npm run eval:try-on -- FOLDER... [--seed N]
// Dresses 24 outfits from photos taken at random, with no correction by hand.

import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import {
  type GarmentType,
  type Slot,
  SLOT_OF_TYPE,
} from '@almirah/core/schemas';

import { startImaging } from '../../imaging/test/startImaging';

import { type Tile, writeContactSheet } from './contactSheet';
import {
  drawAtRandom,
  photosIn,
  readArguments,
  unlessNothingFound,
} from './photos';

const OUTFITS = 24;
const SHEET = '.local/eval/try-on.jpg';
const BATCH = 10;
const THUMBNAIL = 200;

interface Garment {
  type: GarmentType;
  photo: Buffer;
  picture: Uint8Array;
}

const { folders, seed } = readArguments('eval:try-on');
const imaging = startImaging();
let unseen = (await Promise.all(folders.map(photosIn))).flat();
const recognised: Omit<Garment, 'picture'>[] = [];

async function recogniseMore(): Promise<void> {
  const drawn = drawAtRandom(unseen, BATCH, seed);
  unseen = unseen.filter(path => !drawn.includes(path));
  for (const path of drawn) {
    const photo = await readFile(path);
    const type = (await imaging.recognise(photo))?.kinds[0]?.garment?.type;
    if (type) recognised.push({ type, photo });
  }
}

/** The next photo that the network puts in this slot, however it turns out. */
async function next(slot: Slot): Promise<Garment[]> {
  const index = recognised.findIndex(({ type }) => SLOT_OF_TYPE[type] === slot);
  if (index < 0) {
    if (unseen.length === 0) return [];
    await recogniseMore();
    return next(slot);
  }
  const garment = recognised.splice(index, 1)[0]!;
  const cutout = await unlessNothingFound(imaging.cutOut(garment.photo, {}));
  return cutout ? [{ ...garment, picture: cutout.bytes }] : next(slot);
}

/** A third are layered, a fifth are dresses, half have shoes and a few an accessory. */
function slotsOf(outfit: number): Slot[] {
  const slots: Slot[] = outfit % 5 === 4 ? ['one-piece'] : ['top', 'bottom'];
  if (outfit % 3 === 2) slots.push('layer');
  if (outfit % 2 === 0 || slots.length === 1) slots.push('shoes');
  if (outfit % 8 === 1) slots.push('accessory');
  return slots;
}

/** The figure beside its photos, so that a changed garment can be seen to be changed. */
async function besidePhotos(
  figure: Uint8Array,
  garments: Garment[],
): Promise<Buffer> {
  const photos = await Promise.all(
    garments.map(async ({ photo }, row) => ({
      input: await sharp(photo)
        .autoOrient()
        .resize(THUMBNAIL, THUMBNAIL * 1.3, { fit: 'inside' })
        .toBuffer(),
      left: 20,
      top: 40 + row * THUMBNAIL * 1.4,
    })),
  );
  return sharp(figure).composite(photos).toBuffer();
}

const tiles: Tile[] = [];
for (let outfit = 0; outfit < OUTFITS; outfit++) {
  const garments: Garment[] = [];
  for (const slot of slotsOf(outfit)) garments.push(...(await next(slot)));
  if (garments.length < 2) break;
  const types = garments.map(({ type }) => type);
  const masculine =
    outfit % 2 === 1 &&
    !types.some(type => type === 'dress' || type === 'skirt');
  const { bytes } = await imaging.dress(
    garments.map(({ type, picture }) => ({ type, picture })),
    { build: masculine ? 'masculine' : 'feminine', tuck: outfit % 4 === 2 },
  );
  tiles.push({
    picture: await besidePhotos(bytes, garments),
    caption: `${outfit + 1}. ${types.join(', ')}`,
  });
}
await imaging.close();

await writeContactSheet(SHEET, tiles, {
  columns: 8,
  tileWidth: 400,
  tileHeight: 600,
});
console.log(`Seed ${seed}. Look at the ${tiles.length} outfits in ${SHEET}`);
