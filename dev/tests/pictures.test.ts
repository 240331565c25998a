import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { create, remove, update } from '@almirah/core/records';

import {
  filesOf,
  plainPicture,
  sharedServer,
  uploadPhoto,
} from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/testServer';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

it('downloads a picture once, and shows it offline after a restart', async () => {
  const owner = await server.signIn();
  const key = await uploadPhoto(owner);
  const phone = await TestPhone.of(owner);
  await Promise.all(
    [1, 2, 3].map(() => phone.account.pictures.pathOf(key, 'tile')),
  );

  phone.goOffline();
  await phone.launch();
  const { pictures } = phone.account;
  await pictures.pathOf(key, 'thumb');
  await expect(pictures.pathOf(key, 'full')).rejects.toMatchObject({
    kind: 'offline',
  });

  expect(pictures.peek(key, 'thumb').sharp).toBe(true);
  expect(pictures.peek(key, 'full')).toEqual({
    uri: expect.stringContaining('.tile.'),
    sharp: false,
  });
  expect(phone.link.calls.filter(call => call.includes('/media'))).toHaveLength(
    1,
  );
});

it('shows a new photo at once, and can wait for its upload', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  phone.goOffline();
  const key = await phone.takePhoto();
  const { pictures } = phone.account;
  expect(pictures.peek(key, 'tile').sharp).toBe(true);
  await expect(pictures.uploaded([key])).rejects.toMatchObject({
    kind: 'offline',
  });

  phone.device.setReachable(true);
  await expect(
    pictures.uploaded([key], AbortSignal.abort()),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  await pictures.uploaded([key]);
  expect((await owner.get(`/media/${key}`)).status).toBe(200);
  expect(phone.link.calls.filter(call => call === 'POST /media')).toHaveLength(
    1,
  );
});

it('holds an item back for a refused photo until the photo is discarded', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  const [good, broken] = [
    await phone.takePhoto(),
    await phone.takePhoto(Buffer.from('not a picture')),
  ];
  const lamp = await phone.addItem('Lamp', { photoKeys: [good, broken] });
  await phone.addItem('Rug');
  await phone.sync();

  expect(phone.state.photos).toEqual({
    [broken]: expect.stringMatching(/JPEG/),
  });
  expect(await owner.rows('/items')).toMatchObject([{ name: 'Rug' }]);

  await phone.account.discardPhoto(broken);
  await phone.sync();
  expect((await owner.get(`/items/${lamp}`)).body.photoKeys).toEqual([good]);
});

it('frees the files of a deleted item, and keeps a photo that still waits', async () => {
  const phone = await TestPhone.of(await server.signIn());
  const [kept, dropped] = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.addItem('Lamp', { photoKeys: [kept] });
  await phone.account.save([
    remove('items', await phone.addItem('Rug', { photoKeys: [dropped] })),
  ]);
  await phone.sync();
  phone.goOffline();
  const waiting = await phone.takePhoto();

  await phone.launch();
  await phone.account.prunePictures();
  expect([...phone.device.contents.keys()]).toEqual([
    expect.stringContaining(kept),
    expect.stringContaining(waiting),
  ]);
});

it('sends a picture again that a starting server finds it has lost', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  const key = await phone.takePhoto();
  await phone.addItem('Lamp', { photoKeys: [key] });
  await phone.visit();

  const { databaseUrl, mediaDir } = server;
  await rm(join(mediaDir, owner.user.id), { recursive: true });
  onTestFinished((await startTestServer({ databaseUrl, mediaDir })).close);
  await expect
    .poll(async () => (await owner.pages())[0].lacking, { timeout: 20_000 })
    .not.toBeNull();

  await phone.visit();
  expect(await filesOf(mediaDir, key)).toHaveLength(3);
  expect((await owner.pages())[0].lacking).toBeNull();
});

it('stops asking for a picture whose files have come back', async () => {
  const owner = await server.signIn();
  const key = await uploadPhoto(owner);
  const { databaseUrl, mediaDir } = server;
  const folder = join(mediaDir, owner.user.id);
  const lacking = async () => (await owner.get('/sync/lacking')).body;
  await rename(folder, `${folder}.away`);
  await owner.get(`/media/${key}`);
  expect(await lacking()).toEqual({ [key]: 0 });

  await rename(`${folder}.away`, folder);
  onTestFinished((await startTestServer({ databaseUrl, mediaDir })).close);
  await expect.poll(lacking, { timeout: 20_000 }).toEqual({});
});

it('keeps a room that was deleted and added again while a photo waited', async () => {
  const owner = await server.signIn();
  const old = await owner.add('/rooms', { name: 'Attic' });
  const phone = await TestPhone.away(server, owner);
  await phone.addItem('Lamp', { photoKeys: [await phone.takePhoto()] });
  await phone.account.save([remove('rooms', old.id)]);
  const attic = create('rooms', { name: 'Attic' });
  await phone.account.save([attic]);
  for (const fails of [true, false]) {
    phone.link.fault = call =>
      fails && call === 'POST /media' && { status: 500 };
    await phone.visit();
  }
  expect((await owner.get(`/rooms/${attic.id}`)).status).toBe(200);
});

it('never lets a smaller copy replace an original that lost only its thumbnail', async () => {
  const owner = await server.signIn();
  const jpeg = side => plainPicture(side, side).jpeg().toBuffer();
  const { key } = (await owner.upload(await jpeg(600))).body;
  const original = (await owner.get(`/media/${key}`)).body;
  await rm(join(server.mediaDir, owner.user.id, key, 'thumb'));
  expect((await owner.get(`/media/${key}?size=thumb`)).status).toBe(404);

  await owner.upload(await jpeg(128), key);
  expect((await owner.get(`/media/${key}?size=thumb`)).status).toBe(200);
  expect((await owner.get(`/media/${key}`)).body).toEqual(original);
});

it('lets other edits and photos pass a stuck photo, but none that concern its item', async () => {
  const owner = await server.signIn();
  const { id } = await owner.add('/items', { name: 'Lamp' });
  const list = await owner.add('/lists', {
    type: 'moving',
    title: 'Move',
    entries: [{ itemId: id }],
  });
  const phone = await TestPhone.of(owner);
  const bytes = await plainPicture(90, 90, 'red').jpeg().toBuffer();
  let release;
  const stuck = new Promise<undefined>(resolve => (release = resolve));
  phone.link.fault = (_call, body) => body.includes(bytes) && stuck;

  const photos = { add: [await phone.takePhoto(bytes)] };
  await phone.account.save([
    update('items', id, { name: 'Desk lamp' }, { photos }),
  ]);
  await phone.account.save([
    update('lists', list.id, { completedAt: new Date().toISOString() }),
  ]);
  await phone.addItem('Rug', { photoKeys: [await phone.takePhoto()] });
  const names = async () =>
    (await owner.rows('/items')).map(({ name }) => name).sort();
  await expect.poll(names, { timeout: 20_000 }).toEqual(['Lamp', 'Rug']);

  release();
  await phone.visit();
  expect(await owner.rows('/lists')).toMatchObject([
    { entries: [{ frozen: { name: 'Desk lamp' } }] },
  ]);
});

it('tries the other photos when the first ones keep failing', async () => {
  const phone = await TestPhone.away(server, await server.signIn());
  const bytes = await plainPicture(90, 90, 'red').jpeg().toBuffer();
  phone.link.fault = (_call, body) => body.includes(bytes) && { status: 500 };
  const failing = [await phone.takePhoto(bytes), await phone.takePhoto(bytes)];
  await phone.takePhoto();
  await phone.visit();
  expect(Object.keys(phone.state.photos)).toEqual(failing);
});
