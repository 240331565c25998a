// Usage: npm run train:neck-views, with GARMENT_PHOTOS and GARMENT_WORK set.
// Writes what the neck finder sees of each labelled photo, for train_necks.py.

import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { fromBitmap } from '../../imaging/src/raster/bitmap';
import { pressed, readCloth } from '../../imaging/src/tryon/cloth/cloth';
import { viewOfNeck } from '../../imaging/src/tryon/landmarks/sighting';
import { startImaging } from '../../imaging/test/startImaging';

const LABELS = 'training/garments/labels/necks.jsonl';
/** Larger than the network's, so that training can zoom in. */
const SIDE = 288;

const { GARMENT_PHOTOS: photos, GARMENT_WORK: work } = process.env;
if (!photos || !work) {
  console.error('Set GARMENT_PHOTOS and GARMENT_WORK.');
  process.exit(1);
}
await mkdir(join(work, 'necks'), { recursive: true });
const imaging = startImaging();
for (const line of (await readFile(LABELS, 'utf8')).trim().split('\n')) {
  const [name] = JSON.parse(line) as [string];
  const photo = await readFile(join(photos, `${name}.jpg`));
  const { bytes } = await imaging.cutOut(photo, {});
  const cloth = pressed(await readCloth({ type: 't-shirt', picture: bytes }));
  await fromBitmap(viewOfNeck(cloth, SIDE).picture).toFile(
    join(work, 'necks', `${name}.png`),
  );
}
await imaging.close();
