import { expect, it } from 'vitest';

import { SYNC_VERSION, update } from '@almirah/core/records';

import { editOf } from '../../server/test/support/client';
import { sharedServer } from '../../server/test/support/fixtures';

import { backUp } from './support/backUp';
import { aMinutePasses } from './support/clock';
import { meet, twoPhones } from './support/twoPhones';

// What an app of release 1.0.0 meets after a restore, and leaves to its update.

const server = sharedServer();

/** Marks the queue as that app did, when it sent to a server that had been restored. */
async function markRefused(phone, version) {
  const { values } = phone.device;
  const failure = { code: 'not_found', message: 'That could not be found' };
  for (const [key, text] of values) {
    if (!key.includes('/edits/')) continue;
    const { edit, position } = JSON.parse(text);
    values.set(
      key,
      JSON.stringify({ edit: { ...edit, version }, position, failure }),
    );
  }
  await phone.dropJournal();
}

it('it is told to update, and so keeps the records that the backup lacks', async () => {
  const owner = await server.signIn();
  const restore = await backUp(server, owner);
  const cursorNow = async () => (await owner.get('/sync')).body.cursor;
  const behind = await cursorNow();
  await owner.add('/items', { name: 'Lamp' });
  const ahead = await cursorNow();

  await restore();
  async function asApp(query) {
    const response = await fetch(`${server.url}/sync?${query}`, {
      headers: {
        authorization: `Bearer ${owner.token}`,
        accept: 'application/json, text/plain, */*',
      },
    });
    return { status: response.status, data: await response.json() };
  }
  expect((await asApp(`since=${behind}`)).status).toBe(200);
  expect(await asApp(`since=${ahead}`)).toMatchObject({
    status: 426,
    data: { error: { message: expect.stringContaining('Update the app') } },
  });
  const updated = await asApp(`since=${ahead}&version=${SYNC_VERSION}`);
  expect(updated.data.reset).toBe(true);
  const script = await owner.get(`/sync?since=${ahead}`);
  expect(script.body.reset).toBe(true);
});

it('a copy that it had queued is taken, but for what it never saw', async () => {
  const { owner, b, lamp } = await twoPhones(server);
  await b.account.save([update('items', lamp, { name: 'Desk lamp' })]);
  aMinutePasses();
  const copy = editOf(
    [update('items', lamp, { name: 'Lamp', brand: 'Norr' })],
    { recovered: true },
  );
  aMinutePasses();
  await b.visit();
  await owner.push([copy]);
  expect(await owner.rows('/items')).toMatchObject([
    { name: 'Desk lamp', brand: 'Norr' },
  ]);
});

it('an edit that was refused for a photo that the backup lacked goes through after the update', async () => {
  const { owner, a } = await twoPhones(server);
  const restore = await backUp(server, owner);
  const photoKeys = [await a.takePhoto()];
  await a.visit();
  const coat = await a.addItem('Coat', { photoKeys });

  await restore();
  await markRefused(a, undefined);
  expect((await meet(owner, a)).tables.items[coat]).toMatchObject({
    photoKeys,
  });
});

it('an edit that was refused for an item that the backup lacked follows that item back', async () => {
  const { owner, a } = await twoPhones(server);
  const restore = await backUp(server, owner);
  const rug = await a.addItem('Rug');
  await a.visit();
  await a.account.save([update('items', rug, { brand: 'Norr' })]);

  await restore();
  await markRefused(a, SYNC_VERSION);
  expect((await meet(owner, a)).tables.items[rug].brand).toBe('Norr');
});

it('it carries on from a cursor whose receipt has only expired', async () => {
  const owner = await server.signIn();
  const [{ cursor }] = await owner.pages();
  await server.sql('delete from applied_edits where owner_id = $1', [
    owner.user.id,
  ]);
  await owner.add('/items', { name: 'Lamp' });
  expect(await owner.pages(cursor)).toMatchObject([
    { reset: false, rows: { items: [{ name: 'Lamp' }] } },
  ]);
});
