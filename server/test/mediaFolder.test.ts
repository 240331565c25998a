import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { newId } from '@almirah/core/records';

import { request } from './support/client';
import { filesOf, plainPicture, sharedServer } from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = sharedServer({ limits: { picturesPerDay: 1, freeBytes: 1 } });

async function health({ url }, query = '') {
  const { status, body } = await request(`${url}/health${query}`, 'GET');
  return `${status} ${body.status ?? body.error.message}`;
}

test('health fails while no picture can be stored, but not for phones', async () => {
  const { databaseUrl, mediaDir } = server;
  await rename(mediaDir, `${mediaDir}-away`);
  const whileAway = await health(server);
  await rename(`${mediaDir}-away`, mediaDir);
  expect(whileAway).toBe('503 The media folder cannot be written to');
  expect(await health(server)).toBe('200 ok');

  const full = await startTestServer({
    databaseUrl,
    limits: { freeBytes: Infinity },
  });
  onTestFinished(() => full.close());
  expect(await health(full)).toBe('503 The media folder is full');
  expect(await health(full, '?media=false')).toBe('200 ok');
});

test('a failed upload leaves no partial file and uses no allowance', async () => {
  const owner = await server.signIn();
  const [key, photo] = [newId(), await plainPicture().jpeg().toBuffer()];
  // A folder stands where a file must go.
  const blocked = join(owner.user.id, key, 'thumb');
  await mkdir(join(server.mediaDir, blocked), { recursive: true });

  expect((await owner.upload(photo, key)).status).toBe(500);
  expect(await filesOf(server.mediaDir, key)).toEqual([blocked]);
  expect((await owner.upload(Buffer.from('text'))).status).toBe(415);
  expect((await owner.upload(photo)).status).toBe(201);
  expect((await owner.upload(photo)).status).toBe(429);
});
