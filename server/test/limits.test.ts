import { expect, onTestFinished, test } from 'vitest';

import { create, DEFINITIONS, newId } from '@almirah/core/records';
import { ENTITIES } from '@almirah/core/schemas';

import { editOf } from './support/client';
import {
  furnish,
  plainPicture,
  sharedServer,
  uploadPhoto,
} from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = sharedServer();

async function signInWith(limits, email) {
  const { databaseUrl, mediaDir } = server;
  const other = await startTestServer({ databaseUrl, mediaDir, limits });
  onTestFinished(() => other.close());
  return other.signIn(email);
}

/** Makes every table of an account count as holding so many rows. */
function fill(owner, countFor) {
  const counts = ENTITIES.map(one => [one, countFor(DEFINITIONS[one].most)]);
  return server.sql('update users set row_counts = $1 where id = $2', [
    Object.fromEntries(counts),
    owner.user.id,
  ]);
}

const ownRows = (owner, table) =>
  server.sql(`select * from ${table} where owner_id = $1`, [owner.user.id]);

const replay = async (owner, change) =>
  (await owner.push([editOf([change], { replayed: true })]))[0].status;

test('an account holds up to 20,000 items', async () => {
  const owner = await server.signIn();
  await fill(owner, most => most - 1);
  const last = await owner.add('/items', { name: 'Last' });
  const { status, body } = await owner.post('/items', { name: 'One more' });
  expect([status, body.error.message]).toEqual([
    422,
    'An account holds up to 20,000 items',
  ]);
  await owner.delete(`/items/${last.id}`);
  expect((await owner.post('/items', { name: 'One more' })).status).toBe(201);
});

test.each([1, 3])(
  'an account at %i times every limit adds nothing, but opens, edits and deletes',
  async times => {
    const owner = await server.signIn();
    const { rows, hat } = await furnish(owner);
    await fill(owner, most => most * times);

    for (const entity of ENTITIES) {
      const another = { ...rows[entity], id: newId(), updatedAt: undefined };
      if ('itemId' in another) another.itemId = hat.id;
      if (entity === 'calendarEntries') another.date = '2030-01-02';
      const { body } = await owner.post(DEFINITIONS[entity].route, another);
      expect(body.error?.message, entity).toMatch(/^An account holds up to/);
    }

    await owner.patch(`/items/${hat.id}`, {
      estValueMinor: 900,
      warrantyEnd: '2999-01-01',
    });
    const { tables, history } = await owner.pull();
    expect(history[hat.id].estimates).toMatchObject([{ valueMinor: 900 }]);
    expect(Object.keys(tables.reminders)).toHaveLength(2);
    expect((await owner.delete(`/items/${hat.id}`)).status).toBe(204);
  },
);

test('counts start from the rows that an account has, and follow them', async () => {
  const owner = await server.signIn();
  const { rows } = await furnish(owner);
  await server.sql(`update users set row_counts = '{}'`);
  await furnish(owner);
  await owner.delete(`/items/${rows.items.id}`);

  const [{ row_counts: counts }] = await server.sql(
    'select row_counts from users where id = $1',
    [owner.user.id],
  );
  for (const entity of ENTITIES) {
    const held = await owner.rows(DEFINITIONS[entity].route);
    expect(counts[entity], entity).toBe(held.length);
  }
});

test('what comes back after a restore may pass a limit, but not without end', async () => {
  const owner = await server.signIn();
  await fill(owner, most => 2 * most - 1);
  expect(await replay(owner, create('items', { name: 'A' }))).toBe('applied');
  expect(await replay(owner, create('items', { name: 'B' }))).toBe('rejected');
});

test('the journal, lost pictures and deleted records are bounded', async () => {
  const limits = { receipts: 4, journalBytes: 1000, pictures: 3 };
  const owner = await signInWith({ ...limits, deletedRecords: 1 });
  for (let n = 0; n < 6; n++)
    await replay(owner, create('items', { name: 'A', photoKeys: [newId()] }));

  expect(await ownRows(owner, 'media')).toHaveLength(3);
  const receipts = await ownRows(owner, 'applied_edits');
  receipts.sort((a, b) => a.revision - b.revision);
  expect(receipts.map(({ edit }) => !!edit)).toEqual([
    false,
    false,
    true,
    true,
  ]);

  const [{ cursor, rows }] = await owner.pages();
  for (const { id } of rows.items) await owner.delete(`/items/${id}`);
  expect((await owner.pages(cursor))[0].removed.items).toHaveLength(6);
  expect((await owner.post('/items', { name: 'B' })).status).toBe(422);
  await expect(
    replay(owner, { op: 'delete', entity: 'items', id: newId() }),
  ).rejects.toThrow('too many records');
});

test('storage is limited for each account, and older pictures count too', async () => {
  const first = await server.signIn();
  const key = await uploadPhoto(first);
  const lamp = await first.add('/items', { name: 'Lamp', photoKeys: [key] });
  const size = async () => (await ownRows(first, 'media'))[0].byte_count;
  const storageBytes = await size();
  await server.sql('update media set byte_count = null');

  const owner = await signInWith({ storageBytes }, first.user.email);
  await expect.poll(size, { timeout: 30_000 }).toBe(storageBytes);
  const photo = await plainPicture().jpeg().toBuffer();
  const { status, body } = await owner.upload(photo);
  expect([status, body.error.code]).toEqual([422, 'storage_full']);
  expect((await owner.upload(photo, key)).status).toBe(201);

  await owner.delete(`/items/${lamp.id}`);
  expect((await owner.upload(photo)).status).toBe(201);
});
