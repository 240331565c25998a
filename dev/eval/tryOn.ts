// Usage: npm run eval:try-on -- FOLDER... [--seed N] [--size xs,xxl]
// Dresses 24 outfits from photos taken at random, with no correction by hand.

import { readFile } from 'node:fs/promises';

import { chunk } from 'es-toolkit/array';
import sharp from 'sharp';

import {
  type Figure,
  FIGURE_TONES,
  figureSchema,
  type HairStyle,
  type Slot,
  SLOT_OF_TYPE,
  type TryOnPiece,
} from '@almirah/core/schemas';
import { TRY_ON_BACKDROP, tryOnPiece } from '@almirah/core/wardrobe/fitting';

import { startImaging } from '../../imaging/test/startImaging';

import { type Tile, writeContactSheet } from './contactSheet';
import {
  drawAtRandom,
  photosIn,
  readArguments,
  unlessNothingFound,
} from './photos';

const OUTFITS = 24;
/** Each pair is worn twice, since few photos are of shoes. */
const PAIRS_OF_SHOES = 12;
const TO_A_SHEET = 4;
const BATCH = 10;
/** In pixels: the part of a try-on that holds the figure, and each photo beside it. */
const FIGURE = { left: 140, top: 0, width: 620, height: 1350 };
const PHOTO = { width: 250, height: 270 };
const HAIR: Record<Figure['build'], HairStyle[]> = {
  feminine: ['bob', 'bun', 'wavy', 'afro', 'long', 'headscarf', 'braids'],
  masculine: ['short', 'coils', 'shaved'],
};

interface Garment {
  piece: TryOnPiece;
  photo: Buffer;
  picture: Uint8Array;
}

const { folders, seed, size } = readArguments('eval:try-on', { size: 's' });
const sizes = size.split(',').map(one => figureSchema.shape.size.parse(one));
const imaging = startImaging();
let unseen = photosIn(folders);
const recognised: Omit<Garment, 'picture'>[] = [];

/** Where the recogniser is unsure, its first choice is taken. */
async function recogniseMore(): Promise<void> {
  const drawn = drawAtRandom(unseen, BATCH, seed);
  unseen = unseen.filter(path => !drawn.includes(path));
  for (const path of drawn) {
    const photo = await readFile(path);
    const seen = await imaging.recognise(photo);
    const piece =
      seen &&
      tryOnPiece({
        name: '',
        kindId: seen.kinds[0]?.id,
        clothing: seen.labels,
      });
    if (piece) recognised.push({ piece, photo });
  }
}

/** The next photo that is recognised for this slot, however it turns out. */
async function next(slot: Slot): Promise<Garment[]> {
  const index = recognised.findIndex(
    ({ piece }) => SLOT_OF_TYPE[piece.type] === slot,
  );
  if (index < 0) {
    if (unseen.length === 0) return [];
    await recogniseMore();
    return next(slot);
  }
  const garment = recognised.splice(index, 1)[0]!;
  const cutout = await unlessNothingFound(imaging.cutOut(garment.photo, {}));
  return cutout ? [{ ...garment, picture: cutout.bytes }] : next(slot);
}

/** A third are layered, a fifth are dresses and a few have an accessory. */
function slotsOf(outfit: number): Slot[] {
  const slots: Slot[] = outfit % 5 === 4 ? ['one-piece'] : ['top', 'bottom'];
  if (outfit % 3 === 2) slots.push('layer');
  if (outfit % 8 === 1) slots.push('accessory');
  return slots;
}

function figureFor(garments: Garment[], outfit: number): Partial<Figure> {
  const isWomenswear = garments.some(({ piece }) =>
    ['dress', 'skirt', 'heels'].includes(piece.type),
  );
  const build = outfit % 2 === 1 && !isWomenswear ? 'masculine' : 'feminine';
  return {
    build,
    tone: FIGURE_TONES[(3 * outfit) % FIGURE_TONES.length],
    hair: HAIR[build][outfit % HAIR[build].length],
  };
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
        .resize({ ...PHOTO, fit: 'inside' })
        .toBuffer(),
      left: 0,
      top: row * PHOTO.height,
    })),
  );
  return sharp(figure)
    .extract(FIGURE)
    .extend({ left: PHOTO.width, background: TRY_ON_BACKDROP })
    .composite(photos)
    .toBuffer();
}

const shoes: Garment[] = [];
for (let pair = 0; pair < PAIRS_OF_SHOES; pair++)
  shoes.push(...(await next('shoes')));
const outfits: Garment[][] = [];
for (let outfit = 0; outfit < OUTFITS; outfit++) {
  const garments: Garment[] = [];
  for (const slot of slotsOf(outfit)) garments.push(...(await next(slot)));
  if (garments.length === 0) break;
  outfits.push(garments.concat(shoes[outfit % shoes.length] ?? []));
}

for (const size of sizes) {
  const tiles: Tile[] = [];
  for (const [outfit, garments] of outfits.entries()) {
    const { bytes } = await imaging.dress(
      garments.map(({ piece, picture }) => ({ ...piece, picture })),
      { ...figureFor(garments, outfit), size, tuck: outfit % 4 === 2 },
    );
    const kinds = garments.map(({ piece }) => piece.kindId);
    tiles.push({
      picture: await besidePhotos(bytes, garments),
      caption: `${outfit + 1}. ${kinds.join(', ')}`,
    });
  }
  for (const [sheet, some] of chunk(tiles, TO_A_SHEET).entries()) {
    await writeContactSheet(
      `.local/eval/try-on-${size}-${sheet + 1}.png`,
      some,
      {
        columns: TO_A_SHEET,
        tileWidth: 522,
        tileHeight: 810,
      },
    );
  }
}
await imaging.close();
console.log(
  `Seed ${seed}. Look at the ${outfits.length} outfits in .local/eval/try-on-SIZE-*.png`,
);
