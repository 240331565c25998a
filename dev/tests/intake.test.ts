import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { saveTouchUp, UNNAMED } from '@almirah/core/belongings/labelling';

import { intakeJobs, jobsToReview } from '../../app/src/features/intake/jobs';
import { addPicked } from '../../app/src/features/intake/picked';
import { startIntake } from '../../app/src/features/intake/work';
import { adoptLocalTouchUps } from '../../app/src/features/touch-up/localTouchUps';
import { localValue } from '../../app/src/sync';
import { plainPicture, sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

async function storeAsReleased(phone, name, value) {
  await phone.account.local.set(localValue(name, z.any(), []), value);
  await phone.launch();
}

it('all of 20 picked photos are saved after a restart in the middle of the third', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  phone.goOffline();
  const { contents, files } = phone.device;
  const photo = await plainPicture().jpeg().toBuffer();
  const uris = Array.from({ length: 20 }, (_, n) => `picker/${n}.jpg`);
  for (const uri of uris) contents.set(uri, photo);

  const { keep } = files;
  const killed = new Promise<void>(kill => {
    files.keep = async (uri, path) => {
      await keep(uri, path);
      contents.delete(uri);
      if (uri === uris[2]) await new Promise(() => kill());
    };
  });
  startIntake(phone.account);
  await addPicked(phone.account, uris, 'belongings', null);
  await killed;
  await phone.launch();

  const stop = startIntake(phone.account);
  await vi.waitFor(
    () => expect(Object.keys(phone.items)).toHaveLength(20),
    10_000,
  );
  stop();
  await phone.sync();
  await vi.waitFor(
    async () => expect(await owner.rows('/items')).toHaveLength(20),
    20_000,
  );
});

it('the review that 1.0.0 left opens, joined by the items that it left unnamed', async () => {
  const phone = await TestPhone.of(await server.signIn());
  const photoKey = await phone.takePhoto();
  const add = () =>
    phone.addItem(UNNAMED.garments, { photoKeys: [photoKey], clothing: {} });
  const job = {
    itemId: await add(),
    photoKey,
    kind: 'garments',
    state: 'done',
    choices: { types: ['skirt'], colours: ['red'] },
  };
  const forgotten = await add();
  await storeAsReleased(phone, 'intake.jobs', [
    { ...job, began: { categoryId: photoKey, condition: 'good' } },
  ]);

  expect(
    jobsToReview(phone.account.local.get(intakeJobs), phone.items, 'garments'),
  ).toMatchObject([job, { itemId: forgotten, state: 'paused' }]);
});

it('touch-ups that 1.0.0 kept on one phone reach the other, and replace none made since', async () => {
  const owner = await server.signIn();
  const old = await TestPhone.of(owner);
  const photoKeys = [await old.takePhoto(), await old.takePhoto()];
  const id = await old.addItem('Coat', { photoKeys });
  await old.sync();
  old.goOffline();
  const other = await TestPhone.of(await server.signIn(owner.user.email));
  const newer = {
    photo: photoKeys[0],
    edits: { turn: 180 },
    useOriginal: true,
  };
  await other.account.save(saveTouchUp(other.items[id], newer).changes);
  await other.sync();

  await storeAsReleased(
    old,
    'touchUps',
    photoKeys.map(photoKey => ({ photoKey, touchUps: { turn: 90 } })),
  );
  await adoptLocalTouchUps(old.account);
  await old.sync();
  await other.sync();
  expect(other.items[id].touchUps).toEqual([
    newer,
    { photo: photoKeys[1], edits: { turn: 90 }, useOriginal: false },
  ]);
});
