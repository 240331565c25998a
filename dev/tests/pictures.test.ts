import { expect, it } from 'vitest';

import { remove } from '@almirah/core/records';

import { sharedServer, uploadPhoto } from '../../server/test/support/fixtures';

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
