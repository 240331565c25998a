import { describe, expect, it, onTestFinished } from 'vitest';

import { partWith } from '@almirah/core/belongings/status';
import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { editOf } from '../../server/test/support/client';
import { sharedServer } from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/testServer';

import { backUp } from './support/backUp';
import { aMinutePasses } from './support/clock';
import { TestPhone } from './support/testPhone';
import { meet, ORDERS, twoPhones } from './support/twoPhones';

// Restores of a backup that is older than the phones' journals.

const server = sharedServer();

async function offline(phone, ...changes) {
  aMinutePasses();
  await phone.account.save(changes);
}

async function online(phone, ...changes) {
  await offline(phone, ...changes);
  aMinutePasses();
  await phone.visit();
  aMinutePasses();
}

const dropJournals = (...phones) =>
  Promise.all(phones.map(phone => phone.dropJournal()));

function place(id, name) {
  const room = create('rooms', { name });
  return [room, update('items', id, { roomId: room.id })];
}

describe.each(ORDERS)('when %s come back', (_order, inOrder) => {
  it('an edit that reached the server late stands, on old items and new', async () => {
    const { owner, a, b, lamp } = await twoPhones(server);
    const restore = await backUp(server, owner);
    const rug = await a.addItem('Rug');
    await meet(owner, a, b);
    const both = fields => [lamp, rug].map(id => update('items', id, fields));
    await offline(a, ...both({ name: 'Renamed' }));
    await online(b, ...both({ brand: 'Norr' }));
    await online(a);

    await restore();
    await dropJournals(a, b);
    const { items } = (await meet(owner, ...inOrder(a, b))).tables;
    for (const id of [lamp, rug])
      expect(items[id]).toMatchObject({ name: 'Renamed', brand: 'Norr' });
  });

  it('a phone that synced between two restores undoes nothing that the first had lost', async () => {
    const { owner, a, b, lamp } = await twoPhones(server);
    const [rug, vase] = [await a.addItem('Rug'), await a.addItem('Vase')];
    await meet(owner, a, b);
    const restore = await backUp(server, owner);
    await online(a, ...place(lamp, 'Attic'), remove('items', vase));
    await restore();
    await online(
      b,
      ...place(rug, 'Attic'),
      ...[lamp, vase].map(id => update('items', id, { brand: 'Norr' })),
    );

    await restore();
    await dropJournals(a, b);
    const { items, rooms } = (await meet(owner, ...inOrder(a, b))).tables;
    const { roomId } = items[rug];
    expect(rooms[roomId].name).toBe('Attic');
    expect(items[lamp]).toMatchObject({ roomId, brand: 'Norr' });
    expect(items[vase]).toBeUndefined();
  });

  it('the edits in a short journal keep their own times', async () => {
    const { owner, a, b, lamp } = await twoPhones(server);
    const restore = await backUp(server, owner);
    const rug = await a.addItem('Rug');
    await meet(owner, a, b);
    await dropJournals(a, b);
    const both = fields => [lamp, rug].map(id => update('items', id, fields));
    await online(a, ...both({ name: 'Earlier' }));
    await offline(b, ...both({ name: 'Later' }));
    await online(a, ...both({ brand: 'Norr' }));

    await restore();
    const { items } = (await meet(owner, ...inOrder(a, b))).tables;
    for (const id of [lamp, rug])
      expect(items[id]).toMatchObject({ name: 'Later', brand: 'Norr' });
  });

  it('a deletion in a short journal beats an older copy', async () => {
    const { owner, a, b, lamp } = await twoPhones(server);
    const restore = await backUp(server, owner);
    const rug = await a.addItem('Rug');
    await meet(owner, a, b);
    await dropJournals(a, b);
    await online(a, remove('items', rug));

    await restore();
    const { items } = (await meet(owner, ...inOrder(a, b))).tables;
    expect(Object.keys(items)).toEqual([lamp]);
  });
});

it('a later copy takes back what an earlier one brought back', async () => {
  const { owner, a, b, lamp } = await twoPhones(server);
  const restore = await backUp(server, owner);
  await online(a, update('items', lamp, { status: 'stored', brand: 'Norr' }));
  await online(b, update('items', lamp, { status: 'active' }));

  await restore();
  await dropJournals(a, b);
  const { items } = (await meet(owner, a, b)).tables;
  expect(items[lamp]).toMatchObject({ status: 'active', brand: 'Norr' });
});

it('taking back a lost use does not fail when its item has been deleted', async () => {
  const { owner, a, b, lamp } = await twoPhones(server);
  const restore = await backUp(server, owner);
  await online(a, recordUse(lamp, '2026-06-01', '2026-06-01T12:00:00.000Z'));
  await offline(a, forgetUse(lamp, '2026-06-01'));
  await online(b, remove('items', lamp));

  await restore();
  await dropJournals(a, b);
  expect((await meet(owner, b, a)).tables.items).toEqual({});
});

it('a sale in a short journal divides a copied price once', async () => {
  const { owner, a, lamp } = await twoPhones(server);
  await online(a, update('items', lamp, { quantity: 6 }));
  const restore = await backUp(server, owner);
  await online(
    a,
    update('items', lamp, { purchasePriceMinor: 600, estValueMinor: 60 }),
  );
  await dropJournals(a);
  await online(a, ...partWith(a.items[lamp], 2, { status: 'sold' }).changes);
  const before = await meet(owner, a);

  await restore();
  expect(await meet(owner, a)).toEqual(before);
});

it('a second restore, before the copies for the first are sent, leaves a deletion standing', async () => {
  const { owner, a, lamp } = await twoPhones(server);
  const restoreOlder = await backUp(server, owner);
  const rug = create('items', { name: 'Rug' });
  await online(a, rug);
  const restoreNewer = await backUp(server, owner);
  await online(a, remove('items', rug.id));

  await restoreNewer();
  await dropJournals(a);
  a.link.fault = call => call === 'POST /sync' && 'lose-request';
  await online(a);
  await restoreOlder();
  // One edit a request, as the ends of a long recovery would be.
  a.link.fault = (call, body) =>
    call === 'POST /sync' &&
    JSON.parse(body).edits.length > 1 && { status: 413 };
  expect(Object.keys((await meet(owner, a)).tables.items)).toEqual([lamp]);
});

it('phones that synced with too old a backup take nothing from the right one', async () => {
  const { owner, a, lamp } = await twoPhones(server);
  const restoreWrong = await backUp(server, owner);
  await online(a, update('items', lamp, { model: '75' }));
  const rug = await owner.add('/items', { name: 'Rug' });
  await owner.patch(`/items/${lamp}`, { name: 'Desk lamp' });
  const restoreRight = await backUp(server, owner);

  await restoreWrong();
  aMinutePasses();
  const newcomer = await TestPhone.of(owner);
  await online(newcomer, update('items', lamp, { brand: 'Norr' }));
  await dropJournals(a);
  await online(a);

  await restoreRight();
  expect((await meet(owner, newcomer, a)).tables.items).toMatchObject({
    [lamp]: { name: 'Desk lamp', brand: 'Norr', model: '75' },
    [rug.id]: { name: 'Rug' },
  });
});

it('a phone that missed edits which the server no longer keeps brings them back from its copy', async () => {
  const { owner, a, lamp } = await twoPhones(server);
  const restore = await backUp(server, owner);
  await owner.patch(`/items/${lamp}`, { story: 'From Lisbon' });
  await server.sql(
    `update applied_edits set applied_at = now() - interval '31 days'`,
  );
  const { databaseUrl, mediaDir } = server;
  onTestFinished((await startTestServer({ databaseUrl, mediaDir })).close);
  const kept = () =>
    server.sql('select from applied_edits where edit is not null');
  await expect.poll(kept, { timeout: 20_000 }).toEqual([]);
  await owner.patch(`/items/${lamp}`, { brand: 'Norr' });
  const before = await meet(owner, a);

  await restore();
  expect(await meet(owner, a)).toEqual(before);
});

it('a phone that is older than all the server’s receipts replays nothing', async () => {
  const { owner, a, lamp } = await twoPhones(server);
  const rug = create('items', { name: 'Unnamed' });
  await online(a, rug);
  await owner.send([
    update('items', rug.id, { name: 'Rug' }, { suggested: true }),
  ]);
  await server.sql('delete from applied_edits where owner_id = $1', [
    owner.user.id,
  ]);
  await owner.patch(`/items/${lamp}`, { brand: 'Norr' });

  const before = await owner.pull();
  expect(await meet(owner, a)).toEqual(before);
});

it('a replayed copy spares an item that it never saw, though one push brings both', async () => {
  const owner = await server.signIn();
  const rug = create('items', { name: 'Rug' });
  const made = editOf([rug], { replayed: true });
  aMinutePasses();
  const notBefore = new Date().toISOString();
  const copy = editOf([remove('items', rug.id)], {
    replayed: true,
    recovered: true,
    notBefore,
  });
  aMinutePasses();
  await owner.push([{ ...made, arrivedAt: new Date().toISOString() }, copy]);
  expect(await owner.rows('/items')).toMatchObject([{ name: 'Rug' }]);
});
