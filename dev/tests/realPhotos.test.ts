import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { hasWeights, PHOTOS_DIR } from '../../imaging/test/realInputs';
import { startImaging } from '../../imaging/test/startImaging';
import { isForTuning, labelsIn } from '../eval/labels';
import { drawAtRandom } from '../eval/photos';

const imaging = startImaging();
afterAll(() => imaging.close());

async function draw(folder, count, isWanted = () => true) {
  const labels = new Map(await labelsIn(join(PHOTOS_DIR, folder)));
  const paths = drawAtRandom(
    [...labels.keys()].filter(isWanted),
    count,
    'test',
  );
  return Promise.all(
    paths.map(async path => ({
      ...labels.get(path),
      photo: await readFile(path),
    })),
  );
}

async function countRight(photos) {
  const seen = await Promise.all(
    photos.map(({ photo }) => imaging.recognise(photo)),
  );
  const ranks = seen.map((it, at) => it?.kinds.findIndex(photos[at].fits));
  return {
    first: ranks.filter(rank => rank === 0).length,
    inFive: ranks.filter(rank => rank >= 0).length,
  };
}

describe.skipIf(!PHOTOS_DIR)('on real photos', () => {
  test.skipIf(!hasWeights)('things get their kind', async () => {
    const right = await countRight(await draw('things', 24, isForTuning));
    // Several of these are near ties for first place, which rounding decides.
    expect(right.first).toBeGreaterThanOrEqual(17);
    expect(right.inFive).toBeGreaterThanOrEqual(21);
  });

  test.skipIf(!hasWeights)('garments get their type', async () => {
    const right = await countRight(await draw('garments/valid', 24));
    expect(right.first).toBeGreaterThanOrEqual(21);
  });

  test('cut-outs keep a garment’s middle, and lose the photo’s corners', async () => {
    const photos = await draw('garments/valid', 24);
    const tops = photos.filter(({ label }) => /shirt|sleeve|dress/.test(label));
    expect(tops.length).toBeGreaterThan(5);
    for (const { photo } of tops) {
      const { bytes } = await imaging.cutOut(photo, { inPlace: true });
      const cells = await sharp(bytes)
        .resize(15, 15, { fit: 'fill' })
        .extractChannel('alpha')
        .raw()
        .toBuffer();
      const isKept = (x, y) => cells[y * 15 + x] > 127;
      expect(isKept(7, 7)).toBe(true);
      expect([
        isKept(0, 0),
        isKept(14, 0),
        isKept(0, 14),
        isKept(14, 14),
      ]).not.toContain(true);
    }
  });
});
