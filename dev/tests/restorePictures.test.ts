import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { plainPicture, sharedServer } from '../../server/test/support/fixtures';

import { backUp } from './support/backUp';
import { JOURNALS, meet, ORDERS, twoPhones } from './support/twoPhones';

const server = sharedServer();

describe.each(JOURNALS)('%s', (_name, prepare) => {
  describe.each(ORDERS)('when %s come back', (_order, inOrder) => {
    it('a thumbnail stands in for a photo only until the original comes', async () => {
      const { owner, a, b } = await twoPhones(server);
      const restore = await backUp(server, owner);
      const key = await a.takePhoto(
        await plainPicture(900, 600).jpeg().toBuffer(),
      );
      await a.addItem('Coat', { photoKeys: [key] });
      await a.visit();
      await b.sync();
      await b.account.pictures.pathOf(key, 'thumb');
      b.goOffline();

      await restore();
      await Promise.all([a, b].map(prepare));
      const widthOf = async bytes => (await sharp(bytes).metadata()).width;
      const served = [];
      for (const phone of inOrder(a, b)) {
        await phone.visit();
        await phone.sync();
        await phone.account.pictures.pathOf(key, 'full');
        served.push(await widthOf((await owner.get(`/media/${key}`)).body));
      }
      expect(served).toEqual([inOrder(900, 128)[0], 900]);

      await b.sync();
      const path = await b.account.pictures.pathOf(key, 'full');
      expect(await widthOf(b.device.contents.get(path))).toBe(900);
      expect((await owner.get('/sync/lacking')).body).toEqual({});
    });
  });
});

it('a picture is sent again when a second restore takes back its upload', async () => {
  const { owner, a, b } = await twoPhones(server);
  const restoreFirst = await backUp(server, owner);
  const key = await a.takePhoto();
  await a.addItem('Coat', { photoKeys: [key] });
  await meet(owner, a, b);
  await restoreFirst();
  await b.visit();
  const restoreAgain = await backUp(server, owner);

  const status = async () => (await owner.get(`/media/${key}`)).status;
  a.link.calls.length = 0;
  a.link.fault = call =>
    call === 'GET /sync' &&
    a.link.calls.includes('GET /sync/lacking') &&
    'lose-request';
  await a.visit();
  expect(await status()).toBe(200);

  await restoreAgain();
  a.link.fault = () => undefined;
  await a.visit();
  expect(await status()).toBe(200);
});

it('an edit that a restore loses between its push and the pull is sent again, with its photo', async () => {
  const { owner, a } = await twoPhones(server);
  const restore = await backUp(server, owner);
  const key = await a.takePhoto();
  const coat = await a.addItem('Coat', { photoKeys: [key] });
  a.link.fault = async call => {
    if (call !== 'GET /sync' || !a.link.calls.includes('POST /sync')) return;
    a.link.fault = () => undefined;
    await restore();
  };

  expect((await meet(owner, a)).tables.items[coat].photoKeys).toEqual([key]);
  expect((await owner.get(`/media/${key}`)).status).toBe(200);
  expect(a.link.calls.filter(call => call === 'POST /media')).toHaveLength(2);
});
