import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { ALPHA, decode, visibleArea } from '../src/raster/bitmap';

import { drawnPhoto } from './drawnPhoto';
import { startImaging } from './startImaging';

const imaging = startImaging({ mostWaiting: 7 });
afterAll(() => imaging.close());

const jeans = await drawnPhoto({ type: 'jeans', colour: 'blue' });
const bareFloor = await sharp(jeans.photo)
  .extract({ left: 0, top: 0, width: 450, height: 40 })
  .toBuffer();

describe('a photo', () => {
  test('loses its floor, between the legs too, and keeps the garment', async () => {
    const found = await decode(
      (await imaging.cutOut(jeans.photo, { inPlace: true })).bytes,
    );
    const truth = await decode(jeans.alone);
    let [both, either] = [0, 0];
    for (let at = ALPHA; at < truth.data.length; at += 4) {
      both += Math.min(found.data[at]!, truth.data[at]!);
      either += Math.max(found.data[at]!, truth.data[at]!);
    }
    expect(both / either).toBeGreaterThan(0.95);
  });

  test('that was shot askew comes out straight and trimmed', async () => {
    const { photo } = await drawnPhoto(
      { type: 'dress', colour: 'blue' },
      { turn: -12 },
    );
    const { bytes, width, height, turn } = await imaging.cutOut(photo, {});
    expect(Math.abs(turn - 12)).toBeLessThan(3);
    expect(visibleArea(await decode(bytes))).toEqual({
      left: 0,
      top: 0,
      width,
      height,
    });
  });

  test('is named, with other choices to offer', async () => {
    const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'red' });
    const seen = await imaging.recognise(photo);
    expect(seen).toMatchObject({
      kind: { id: 't-shirt' },
      labels: { colour: 'red' },
    });
    expect(seen?.kinds).toHaveLength(5);
  });

  test('of a bare floor is no belonging and has nothing to cut out', async () => {
    expect(await imaging.recognise(bareFloor)).toBeNull();
    await expect(imaging.cutOut(bareFloor, {})).rejects.toMatchObject({
      code: 'nothing_to_cut_out',
    });
  });

  test('of one grey pixel, with a box past its edge, is handled', async () => {
    const speck = await sharp(jeans.photo)
      .resize(1, 1)
      .toColourspace('b-w')
      .png()
      .toBuffer();
    const box = { x: 0.9, y: 0.9, width: 1, height: 1 };
    expect(await imaging.cutOut(speck, { box, inPlace: true })).toMatchObject({
      width: 1,
      height: 1,
    });
  });

  test('is cut out before it becomes a sticker', async () => {
    const { width, height } = await imaging.makeSticker(jeans.photo, {
      style: null,
    });
    expect(width / height).toBeLessThan(0.6);
  });
});

test('a picture with transparency is only trimmed', async () => {
  const { width, height } = visibleArea(await decode(jeans.alone))!;
  expect(await imaging.cutOut(jeans.alone, {})).toMatchObject({
    width,
    height,
    turn: 0,
  });
});

describe('the queue', () => {
  test('refuses at once when it is full, and finishes what it took', async () => {
    const jobs = Array.from({ length: 12 }, () =>
      imaging.cutOut(jeans.alone, {}),
    );
    const outcomes = await Promise.allSettled(jobs);
    expect(outcomes[0]).toMatchObject({ status: 'fulfilled' });
    expect(outcomes.at(-1)).toMatchObject({ reason: { code: 'busy' } });
    await expect(imaging.cutOut(jeans.alone, {})).resolves.toBeDefined();
  });

  test('lets an owner pass the jobs that another has waiting', async () => {
    const finished = [];
    await Promise.all(
      [...Array(6).fill('busy'), 'other'].map(async ownerId => {
        await imaging.render(jeans.photo, { ownerId });
        finished.push(ownerId);
      }),
    );
    expect(finished.indexOf('other')).toBe(1);
  });

  test('fails its jobs, and not the server, when a worker cannot start', async () => {
    const broken = startImaging({
      workerFile: new URL('./missing.mjs', import.meta.url),
    });
    const jobs = [1, 2, 3].map(() => broken.cutOut(jeans.alone, {}));
    const outcomes = await Promise.allSettled(jobs);
    expect(outcomes.map(({ status }) => status)).toEqual(
      Array(3).fill('rejected'),
    );
    await broken.close();
  });

  test('fails a job that its worker cannot do, and does the next', async () => {
    await expect(imaging.recognise(Buffer.from('text'))).rejects.toThrow(
      /unsupported image/,
    );
    await expect(imaging.recognise(jeans.photo)).resolves.not.toBeNull();
  });

  test('skips a job whose caller has gone', async () => {
    const caller = new AbortController();
    const job = imaging.recognise(jeans.photo, caller);
    caller.abort();
    await expect(job).rejects.toMatchObject({ name: 'AbortError' });
  });
});
