import { randomBytes } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { create, newId } from '@almirah/core/records';

import {
  filesOf,
  furnish,
  plainPicture,
  sharedServer,
  uploadPhoto,
} from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = sharedServer();

const noise = () =>
  sharp(randomBytes(200 * 200 * 3), {
    raw: { width: 200, height: 200, channels: 3 },
  });
const halfOf = bytes => bytes.subarray(0, bytes.length / 2);

/** A small PNG whose header claims this many pixels a side. */
async function claimingToBe(
  side,
  picture = plainPicture().png(),
  height = side,
) {
  const png = await picture.toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is turned upright, stripped of metadata and served in three sizes', async () => {
  const owner = await server.signIn();
  const photo = await plainPicture(6000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const { key } = (await owner.upload(photo)).body;

  for (const [query, side] of [
    ['', 1440],
    ['?size=tile', 512],
    ['?size=thumb', 128],
  ]) {
    const { body, headers } = await owner.get(`/media/${key}${query}`);
    const { width, height, exif } = await sharp(body).metadata();
    expect([width, height, exif]).toEqual([side / 2, side, undefined]);
    expect(headers.get('content-type')).toBe('image/jpeg');
  }
});

test('transparency is kept, and unusual colour spaces keep their colour', async () => {
  const owner = await server.signIn();
  const white = () => plainPicture(8, 8, 'white');
  for (const [picture, expected] of [
    [white().ensureAlpha(0.5).png(), [255, 255, 255, 127]],
    [white().ensureAlpha(0.5).toColourspace('b-w').png(), [255, 255, 255, 127]],
    [white().ensureAlpha(1).png(), [255, 255, 255]],
    [white().toColourspace('rgb16').png(), [255, 255, 255]],
    [white().toColourspace('cmyk').jpeg(), [255, 255, 255]],
    [white().webp(), [255, 255, 255]],
  ]) {
    const { key } = (await owner.upload(await picture.toBuffer())).body;
    const pixels = await sharp((await owner.get(`/media/${key}`)).body)
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, pixels.length / 64)]).toEqual(
      expected.map(level => expect.closeTo(level, -1)),
    );
  }
});

test('a broken, huge or mislabelled picture is refused with its cause', async () => {
  const owner = await server.signIn();
  const interlaced = plainPicture()
    .toColourspace('rgb16')
    .png({ progressive: true });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, status, cause] of [
    [Buffer.alloc(0), 415, 'empty'],
    [Buffer.from('<html>Hello</html>'), 415, 'not a picture'],
    [Buffer.from(svg), 415, 'SVG'],
    [await plainPicture().gif().toBuffer(), 415, 'GIF'],
    [await plainPicture().avif({ effort: 0 }).toBuffer(), 415, 'HEIC or AVIF'],
    [halfOf(await noise().jpeg().toBuffer()), 422, 'cut short'],
    [halfOf(await noise().png().toBuffer()), 422, 'cut short'],
    [await claimingToBe(7100), 413, '50 megapixels'],
    [await claimingToBe(100_000), 413, '50 megapixels'],
    [await claimingToBe(5100, interlaced), 413, 'without interlacing'],
    [await claimingToBe(1e6, undefined, 49), 413, 'longer than 65535'],
    [Buffer.alloc(21 * 1024 * 1024), 413, '20 MB'],
  ]) {
    const { status: given, body } = await owner.upload(bytes);
    expect([given, body.error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
  expect((await owner.post('/media', { file: 'x' })).status).toBe(400);
  expect(await filesOf(server.mediaDir, owner.user.id)).toEqual([]);
});

test('a key keeps its first content however often it is uploaded', async () => {
  const owner = await server.signIn();
  const key = newId();
  const first = await plainPicture(10, 10).jpeg().toBuffer();
  await Promise.all([owner.upload(first, key), owner.upload(first, key)]);
  const again = await owner.upload(await plainPicture().jpeg().toBuffer(), key);

  expect(again.body).toEqual({ key, width: 10, height: 10 });
  expect(await filesOf(server.mediaDir, key)).toHaveLength(3);
  expect((await owner.upload(first, '..%2Fother')).status).toBe(400);
});

test('a shared photo goes with the last item that shows it', async () => {
  const owner = await server.signIn();
  const key = await uploadPhoto(owner);
  const chair = { name: 'Chair', photoKeys: [key] };
  const chairs = [
    await owner.add('/items', chair),
    await owner.add('/items', chair),
  ];

  await owner.delete(`/items/${chairs[0].id}`);
  expect((await owner.get(`/media/${key}`)).status).toBe(200);
  await owner.delete(`/items/${chairs[1].id}`);
  expect(await filesOf(server.mediaDir, key)).toEqual([]);

  // A duplicate that was queued meanwhile still arrives, without the photo.
  await owner.send([create('items', chair)]);
  expect(await owner.rows('/items')).toMatchObject([{ photoKeys: [] }]);
});

test('housekeeping removes pictures that were unused for 30 days, and no others', async () => {
  const owner = await server.signIn();
  const [attached, replaced, young, old, interrupted] = await Promise.all(
    Array.from({ length: 5 }, () => uploadPhoto(owner)),
  );
  const { keys } = await furnish(owner);
  const kept = [attached, replaced, young, ...Object.values(keys)];
  const { id } = await owner.add('/items', {
    name: 'Rug',
    photoKeys: [attached, replaced],
  });
  await server.sql(
    `update media set
       released_at = now() - interval '1 day' * (case key when $1 then 29 else 31 end),
       state = case key when $2 then 'deleting' else state end
     where owner_id = $3`,
    [young, interrupted, owner.user.id],
  );
  await owner.patch(`/items/${id}`, { photoKeys: [attached] });

  const { databaseUrl, mediaDir } = server;
  const crashed = join(mediaDir, owner.user.id, 'upload.partial');
  await writeFile(crashed, 'half');
  await utimes(crashed, 0, 0);
  const restarted = await startTestServer({ databaseUrl, mediaDir });
  onTestFinished(() => restarted.close());

  await expect
    .poll(() => filesOf(mediaDir, owner.user.id), { timeout: 20_000 })
    .toHaveLength(kept.length * 3);
  expect((await owner.get(`/media/${old}`)).status).toBe(404);
  for (const key of kept) {
    expect((await owner.get(`/media/${key}`)).status).toBe(200);
  }
});

test('housekeeping finds every lost picture, however many there are', async () => {
  const owner = await server.signIn();
  await uploadPhoto(owner);
  await server.sql(
    `insert into media (owner_id, key, state, width, height, transparent)
     select $1, gen_random_uuid(), 'stored', 9, 9, false from generate_series(1, 4500)`,
    [owner.user.id],
  );
  const { databaseUrl, mediaDir } = server;
  const restarted = await startTestServer({ databaseUrl, mediaDir });
  onTestFinished(() => restarted.close());

  const lacking = async () =>
    Object.keys((await owner.get('/sync/lacking')).body).length;
  await expect.poll(lacking, { timeout: 20_000 }).toBe(4500);
});
