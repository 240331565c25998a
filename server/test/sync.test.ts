import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, onTestFinished, test } from 'vitest';

import {
  applyPages,
  create,
  emptyReplica,
  forgetUse,
  newId,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { Client, editOf } from './support/client';
import { sharedServer, uploadPhoto } from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = sharedServer();

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const fromNow = ms => new Date(Date.now() + ms).toISOString();
/** An edit made at a minute of the last hour. */
const atMinute = (minute, ...changes) =>
  editOf(changes, { updatedAt: fromNow((minute - 60) * MINUTE) });

async function twoPhones() {
  const a = await server.signIn();
  const b = await server.signIn(a.user.email);
  const add = (path, fields) =>
    a.add(path, { ...fields, updatedAt: fromNow(-YEAR / 2) });
  const { id } = await add('/items', {
    name: 'Lamp',
    purchasePriceMinor: 4800,
  });
  const lamp = async () => (await a.get(`/items/${id}`)).body;
  return { a, b, add, id, lamp };
}

describe.each(['in order', 'in reverse'])('two phones syncing %s', order => {
  async function sync(...pushes) {
    if (order === 'in reverse') pushes.reverse();
    for (const [phone, ...edits] of pushes) {
      for (const result of await phone.push(edits)) {
        expect(result).toMatchObject({ status: 'applied' });
      }
    }
  }

  test('different fields, photos and entries all survive; the newer of two wins', async () => {
    const { a, b, add, id, lamp } = await twoPhones();
    const [room] = await a.rows('/rooms');
    const rug = await add('/items', { name: 'Rug' });
    const list = await add('/lists', { type: 'moving', title: 'Move' });
    const photos = [await uploadPhoto(a), await uploadPhoto(b)];
    const edit = (minute, fields, photo, itemId) =>
      atMinute(
        minute,
        update('items', id, fields, { photos: { add: [photo] } }),
        update('lists', list.id, {}, { entries: { put: [{ itemId }] } }),
      );

    const ofA = { name: 'Light', brand: 'A', clothing: { colour: 'red' } };
    const ofB = { roomId: room.id, brand: 'B', clothing: { type: 'hat' } };
    await sync(
      [a, edit(0, ofA, photos[0], id)],
      [b, edit(5, ofB, photos[1], rug.id)],
    );

    expect(await lamp()).toMatchObject({
      name: 'Light',
      roomId: room.id,
      brand: 'B',
      clothing: { colour: 'red', type: 'hat' },
      photoKeys: expect.arrayContaining(photos),
    });
    expect((await a.get(`/lists/${list.id}`)).body.entries).toHaveLength(2);
  });

  test('an amount keeps its number across a change of currency', async () => {
    const { a, b, id, lamp } = await twoPhones();
    const valued = update(
      'items',
      id,
      { estValueMinor: 3000 },
      { amountsIn: 'USD' },
    );
    await sync(
      [a, atMinute(0, update('items', id, { currency: 'JPY' }))],
      [b, atMinute(5, valued)],
    );
    expect(await lamp()).toMatchObject({
      purchasePriceMinor: 48,
      estValueMinor: 30,
    });
    expect(await a.rows('/value-points')).toMatchObject([{ valueMinor: 30 }]);
  });

  test('a deletion beats later edits of the record and references to it', async () => {
    const { a, b, add, id } = await twoPhones();
    const [room] = await a.rows('/rooms');
    const rug = await add('/items', { name: 'Rug' });
    await sync(
      [a, atMinute(0, remove('items', id), remove('rooms', room.id))],
      [
        b,
        atMinute(5, update('items', id, { name: 'Light' })),
        atMinute(6, recordUse(id, '2026-05-01', fromNow(0))),
        atMinute(7, create('outfits', { name: 'Pair', itemIds: [id, rug.id] })),
        atMinute(8, update('items', rug.id, { name: 'Mat', roomId: room.id })),
      ],
    );
    const { tables, history } = await a.pull();
    expect(Object.values(tables.items)).toMatchObject([
      { name: 'Mat', roomId: null },
    ]);
    expect([tables.outfits, history]).toEqual([{}, {}]);
  });

  test('the same use, month and warranty make one row each', async () => {
    const { a, b, id, lamp } = await twoPhones();
    const changes = [
      recordUse(id, '2026-05-01', fromNow(0)),
      { op: 'recordMonth' },
      update('items', id, { warrantyEnd: '2999-01-01' }),
    ];
    await sync([a, atMinute(0, ...changes)], [b, atMinute(5, ...changes)]);
    for (const path of ['/usage-events', '/value-points', '/reminders']) {
      expect(await a.rows(path)).toHaveLength(1);
    }
    expect((await lamp()).useCount).toBe(1);
  });

  test('wear, undo and wear again leaves the use', async () => {
    const { a, b, id, lamp } = await twoPhones();
    const wear = recordUse(id, '2026-05-01', fromNow(0));
    await sync(
      [a, atMinute(0, wear), atMinute(1, forgetUse(id, '2026-05-01'))],
      [b, atMinute(5, wear)],
    );
    expect((await lamp()).useCount).toBe(1);
  });

  test('a later suggestion yields to what the owner typed or cleared', async () => {
    const { a, b, id, lamp } = await twoPhones();
    const guess = { name: 'Vase', brand: 'Acme', model: 'V1' };
    await sync(
      [a, atMinute(0, update('items', id, { name: 'Light', brand: null }))],
      [b, atMinute(5, update('items', id, guess, { suggested: true }))],
    );
    expect(await lamp()).toMatchObject({
      name: 'Light',
      brand: null,
      model: 'V1',
    });
  });
});

test('a change of settings alone moves the cursor, so other phones take it', async () => {
  const owner = await server.signIn();
  const { cursor } = (await owner.get('/sync')).body;
  await owner.patch('/me', { idleDays: 30 });
  const { body } = await owner.get(`/sync?since=${cursor}`);
  expect(body).toMatchObject({ user: { idleDays: 30 }, reset: false });
  expect(body.cursor).not.toBe(cursor);
});

test('a wrong clock neither beats later edits nor loses its own', async () => {
  const { a, b, id, lamp } = await twoPhones();
  const rename = (name, offset, more = {}) =>
    editOf([update('items', id, { name })], {
      updatedAt: fromNow(offset),
      ...more,
    });

  await b.push([rename('Right', -5 * MINUTE)]);
  await a.push([rename('Fast', YEAR - 10 * MINUTE)], fromNow(YEAR));
  expect((await lamp()).name).toBe('Right');

  await a.push([rename('Slow', -YEAR - MINUTE)], fromNow(-YEAR));
  expect((await lamp()).name).toBe('Slow');

  await a.push([rename('Clock set back', -YEAR)]);
  expect((await lamp()).name).toBe('Clock set back');

  const [{ serverTime }] = await b.pages();
  await b.push([rename('Put right since', -YEAR, { notBefore: serverTime })]);
  expect((await lamp()).name).toBe('Put right since');
});

test('a failed edit that is retried does not undo the edits after it', async () => {
  const { a, id, lamp } = await twoPhones();
  const failed = atMinute(0, update('items', id, { name: 'Old', brand: 'A' }));
  await a.push([atMinute(5, update('items', id, { name: 'New' }))]);
  await a.push([{ ...failed, overtaken: true }]);
  expect(await lamp()).toMatchObject({ name: 'New', brand: 'A' });
});

test('an edit sent again changes nothing, even at the same moment', async () => {
  const { a, b, id, lamp } = await twoPhones();
  const edit = editOf([
    update('items', id, { name: 'Light', estValueMinor: 5 }),
  ]);
  await Promise.all([a.push([edit, edit]), a.push([edit])]);
  await b.send([update('items', id, { name: 'Lantern' })]);
  const [{ cursor }] = await a.pages();

  expect(await a.push([edit])).toEqual([{ id: edit.id, status: 'applied' }]);
  expect(await a.pages(cursor)).toMatchObject([{ cursor }]);
  expect((await lamp()).name).toBe('Lantern');
  expect(await a.rows('/value-points')).toHaveLength(1);
});

test('a rejected edit leaves nothing, its dependants wait, and the rest go on', async () => {
  const owner = await server.signIn();
  const bad = create('items', { name: '' });
  const outfit = create('outfits', {
    name: 'Pair',
    itemIds: [bad.id, newId()],
  });

  const results = await owner.push([
    editOf([bad]),
    editOf([outfit]),
    editOf([update('outfits', outfit.id, { name: 'Duo' })]),
    editOf([create('items', { name: 'Half' }), update('items', newId(), {})]),
    { id: newId(), changes: 'nonsense' },
    editOf(Array(25).fill({ op: 'recordMonth' })),
    editOf([create('items', { name: 'Rug' })]),
  ]);

  expect(results.map(({ status }) => status).join(' ')).toBe(
    'rejected waiting waiting rejected rejected rejected applied',
  );
  expect(results[0].error.fields).toEqual({ name: 'Enter a name' });
  expect(await owner.rows('/items')).toMatchObject([{ name: 'Rug' }]);
});

test('a large pull comes in pages that count down', async () => {
  const owner = await server.signIn();
  await owner.send(
    Array.from({ length: 1100 }, (_, n) =>
      create('rooms', { name: `Room ${n}` }),
    ),
  );
  const pages = await owner.pages();
  expect(pages.map(page => page.remaining)).toEqual([120, 0]);
  const { rooms } = applyPages(emptyReplica(owner.user), pages).tables;
  expect(Object.keys(rooms)).toHaveLength(1107);
});

test('a phone that pulls while eight writers use two servers misses nothing', async () => {
  const { databaseUrl, mediaDir } = server;
  const second = await startTestServer({ databaseUrl, mediaDir });
  onTestFinished(() => second.close());
  const owner = await server.signIn();
  const clients = [owner, new Client(second.url, owner)];
  const shared = await owner.add('/items', { name: 'Kettle' });

  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let n = 10; n < 20; n++) {
        await clients[writer % 2].send([
          create('items', { name: `Thing ${writer}.${n}` }),
          recordUse(shared.id, `2026-0${writer + 1}-${n}`, fromNow(0)),
        ]);
      }
    }),
  ).finally(() => (writing = false));

  const pages = await owner.pages();
  while (writing) {
    pages.push(...(await owner.pages(pages.at(-1).cursor)));
    await sleep(2);
  }
  await writers;
  pages.push(...(await clients[1].pages(pages.at(-1).cursor)));

  const replica = applyPages(emptyReplica(owner.user), pages);
  expect(Object.keys(replica.tables.items)).toHaveLength(81);
  expect(replica.tables.items[shared.id].useCount).toBe(80);
  expect(replica).toEqual(await owner.pull());
  expect(
    (await clients[1].get(`/media/${await uploadPhoto(owner)}`)).status,
  ).toBe(200);
});
