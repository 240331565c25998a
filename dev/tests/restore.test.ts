import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { editOf } from '../../server/test/support/client';
import {
  furnish,
  plainPicture,
  sharedServer,
} from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/testServer';

import { backUp } from './support/backUp';
import { TestPhone } from './support/testPhone';

const server = sharedServer();

async function twoPhones() {
  const owner = await server.signIn();
  const { id: lamp } = await owner.add('/items', {
    name: 'Lamp',
    purchasePriceMinor: 4000,
  });
  const [a, b] = [
    await TestPhone.away(server, owner),
    await TestPhone.away(server, owner),
  ];
  return { owner, a, b, lamp };
}

/** The server's records, once the phones have come back in turn and agree. */
async function meet(owner, ...phones) {
  for (const phone of [...phones, ...phones]) await phone.visit();
  const stored = await owner.pull();
  for (const phone of phones) {
    expect(phone.state.records.queue).toEqual([]);
    expect(phone.account.records()).toEqual(stored);
  }
  return stored;
}

const untimed = value =>
  JSON.parse(
    JSON.stringify(value, (key, inner) => (key === 'updatedAt' ? 0 : inner)),
  );

const ORDERS = [
  ['A then B', (a, b) => [a, b]],
  ['B then A', (a, b) => [b, a]],
];

describe.each([
  ['after a restart', phone => phone.launch()],
  ['with no journal', phone => phone.dropJournal()],
])('%s', (_name, prepare) => {
  it('a phone that was ahead of the backup puts it right', async () => {
    const owner = await server.signIn();
    const phone = await TestPhone.of(await server.signIn(owner.user.email));
    const [lamp, rug] = [
      await phone.addItem('Lamp'),
      await phone.addItem('Rug'),
    ];
    await phone.sync();
    const restore = await backUp(server, owner);

    const photo = await phone.takePhoto();
    const coat = await phone.addItem('Coat', { photoKeys: [photo] });
    await phone.account.save([
      update('items', lamp, { name: 'Desk lamp' }),
      recordUse(lamp, '2026-06-01', '2026-06-01T12:00:00.000Z'),
      remove('items', rug),
    ]);
    await phone.sync();
    phone.goOffline();
    await phone.account.save([
      create('reminders', { itemId: coat, dueDate: '2030-01-01' }),
    ]);

    await restore();
    await prepare(phone);
    await owner.add('/items', { name: 'Vase, added since' });
    await phone.sync();
    await phone.sync();

    const stored = await owner.pull();
    expect(
      Object.values(stored.tables.items)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Coat', 'Desk lamp', 'Vase, added since']);
    expect(stored.tables.items[lamp].useCount).toBe(1);
    expect(stored.tables.items[coat].photoKeys).toEqual([photo]);
    expect(Object.values(stored.tables.reminders)).toMatchObject([
      { itemId: coat },
    ]);
    expect((await owner.get(`/media/${photo}`)).status).toBe(200);
    expect(phone.state.records.queue).toEqual([]);
    expect(phone.account.records()).toEqual(stored);
  });

  it('one phone brings back every kind of record that others made', async () => {
    const { owner, a, lamp } = await twoPhones();
    const restore = await backUp(server, owner);
    const { rows, hat } = await furnish(owner);
    await owner.patch(`/items/${lamp}`, {
      estValueMinor: 900,
      warrantyEnd: '2999-01-01',
    });
    await owner.patch(`/items/${lamp}`, { currency: 'JPY' });
    await owner.add('/calendar-entries', {
      date: rows.usageEvents.day,
      itemIds: rows.outfits.itemIds,
      state: 'worn',
    });
    await owner.delete(`/rooms/${(await owner.rows('/rooms'))[0].id}`);
    await owner.patch('/me', { idleDays: 30 });
    await owner.add('/lists', {
      type: 'donation',
      title: 'Shelter',
      entries: [{ itemId: hat.id }],
      completedAt: new Date().toISOString(),
    });
    const before = await meet(owner, a);

    await restore();
    await prepare(a);
    expect(untimed(await meet(owner, a))).toEqual(untimed(before));
  });

  it('recovery replays deleted history, and merges into a row that was edited since', async () => {
    const owner = await server.signIn();
    const phone = await TestPhone.of(await server.signIn(owner.user.email));
    const lamp = await phone.addItem('Lamp', { estValueMinor: 900 });
    await phone.account.save([
      recordUse(lamp, '2026-06-01', '2026-06-01T12:00:00.000Z'),
    ]);
    await phone.sync();
    const restore = await backUp(server, owner);

    const [point] = phone.account.records().history[lamp].estimates;
    await phone.account.save([
      update('items', lamp, { name: 'Desk lamp', brand: 'Anglepoise' }),
      forgetUse(lamp, '2026-06-01'),
      remove('valuePoints', point.id, { itemId: lamp }),
    ]);
    await phone.sync();
    phone.goOffline();

    await restore();
    await prepare(phone);
    await owner.patch(`/items/${lamp}`, { name: 'Reading lamp', model: '75' });
    // Made offline long ago, so it looks like one that the phone deleted.
    const long = '2026-05-01T12:00:00.000Z';
    await owner.add('/usage-events', {
      itemId: lamp,
      at: long,
      updatedAt: long,
    });
    await phone.sync();
    await phone.sync();

    const stored = await owner.pull();
    expect(stored.tables.items[lamp]).toMatchObject({
      name: 'Reading lamp',
      model: '75',
      brand: 'Anglepoise',
      useCount: 1,
    });
    expect(stored.history[lamp]).toMatchObject({
      uses: ['2026-05-01'],
      estimates: [],
    });
    expect(phone.account.records()).toEqual(stored);
  });

  it('a phone that was behind the backup undoes nothing that followed from later edits', async () => {
    const owner = await server.signIn();
    const phone = await TestPhone.of(await server.signIn(owner.user.email));
    const [props, stage] = [
      await owner.add('/categories', { name: 'Props' }),
      await owner.add('/categories', { name: 'Stage' }),
    ];
    const cape = await phone.addItem('Cape', { categoryId: props.id });
    const hat = await phone.addItem('Hat', { clothing: {} });
    await phone.sync();
    const list = { type: 'donation', title: 'Fair', date: '2026-06-01' };
    const [open, done] = [
      await owner.add('/lists', { ...list, entries: [{ itemId: cape }] }),
      await owner.add('/lists', {
        ...list,
        entries: [{ itemId: hat }],
        completedAt: '2026-06-01T12:00:00.000Z',
      }),
    ];
    await phone.sync();
    phone.goOffline();

    const clothing = { colour: 'red' } as const;
    await owner.send([
      remove('categories', props.id, { moveTo: stage.id }),
      update('items', cape, { brand: 'Lock', clothing }, { suggested: true }),
      update('items', hat, { clothing }, { suggested: true }),
      update('lists', open.id, { completedAt: done.completedAt }),
      update('lists', done.id, { completedAt: null }),
    ]);
    await owner.patch(`/items/${cape}`, { name: 'Opera cape' });
    const latest = await owner.pull();
    const restore = await backUp(server, owner);

    await restore();
    await prepare(phone);
    await phone.sync();
    await phone.sync();
    expect(await owner.pull()).toEqual(latest);
    expect(phone.account.records()).toEqual(latest);
  });

  describe.each(ORDERS)('when %s come back', (_order, inOrder) => {
    it('offline edits and synced ones all stand, on old items and new', async () => {
      const { owner, a, b, lamp } = await twoPhones();
      const restore = await backUp(server, owner);
      const rug = await a.addItem('Rug');
      await meet(owner, a, b);
      const add = [await b.takePhoto()];
      const written = { name: 'Renamed', story: 'From Lisbon' };
      for (const id of [lamp, rug])
        await b.account.save([
          update('items', id, written, { photos: { add } }),
        ]);
      await b.account.save([{ op: 'settings', fields: { idleDays: 30 } }]);
      await a.visit();
      for (const id of [lamp, rug])
        await a.account.save([update('items', id, { brand: 'Norr' })]);
      await a.account.save([{ op: 'settings', fields: { currency: 'EUR' } }]);
      await a.visit();

      await restore();
      await Promise.all([a, b].map(prepare));
      const { tables, user } = await meet(owner, ...inOrder(a, b));
      for (const id of [lamp, rug])
        expect(tables.items[id]).toMatchObject({
          ...written,
          brand: 'Norr',
          photoKeys: add,
        });
      expect(user).toMatchObject({ idleDays: 30, currency: 'EUR' });
    });

    it('a thumbnail stands in for a photo only until the original comes', async () => {
      const { owner, a, b } = await twoPhones();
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

describe.each(ORDERS)('from their journals, %s', (_order, inOrder) => {
  it('leave deleted a monthly point, and an item that was made after the backup', async () => {
    const { owner, a, b, lamp } = await twoPhones();
    await owner.send([{ op: 'recordMonth' }]);
    const restore = await backUp(server, owner);
    const rug = await a.addItem('Rug');
    await meet(owner, a, b);
    const [point] = await owner.rows('/value-points');
    await owner.delete(`/value-points/${point.id}`);
    await a.account.save([remove('items', rug)]);
    await a.visit();

    await restore();
    const { tables, history } = await meet(owner, ...inOrder(a, b));
    expect([Object.keys(tables.items), history]).toEqual([[lamp], {}]);
  });

  it('notice a restore after the server has counted past their cursors', async () => {
    const { owner, a, b, lamp } = await twoPhones();
    const restore = await backUp(server, owner);
    await a.account.save([update('items', lamp, { brand: 'Norr' })]);
    await a.visit();

    await restore();
    for (const name of ['Rug', 'Vase', 'Hat']) await b.addItem(name);
    await b.visit();
    const { tables } = await meet(owner, ...inOrder(a, b));
    expect(Object.keys(tables.items)).toHaveLength(4);
    expect(tables.items[lamp].brand).toBe('Norr');
  });
});

it('one phone brings back exactly what the API and a lost phone did, however often it is restored', async () => {
  const { owner, a, b, lamp } = await twoPhones();
  const restoreOlder = await backUp(server, owner);
  const { rows } = await furnish(owner);
  await owner.patch(`/reminders/${rows.reminders.id}`, { state: 'snoozed' });
  const restoreNewer = await backUp(server, owner);
  await a.account.save([
    update('items', lamp, { estValueMinor: 900, warrantyEnd: '2999-01-01' }),
  ]);
  await a.account.save([update('items', lamp, { currency: 'JPY' })]);
  await owner.patch(`/lists/${rows.lists.id}`, {
    completedAt: new Date().toISOString(),
  });
  const before = await meet(owner, a, b);
  await a.account.erase();

  for (const restore of [restoreOlder, restoreOlder, restoreNewer]) {
    await restore();
    expect(await meet(owner, b)).toEqual(before);
  }
});

it('the copy from an app of release 1.0.0 is taken, but for what it never saw', async () => {
  const { owner, b, lamp } = await twoPhones();
  await b.account.save([update('items', lamp, { name: 'Desk lamp' })]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  const copy = editOf(
    [update('items', lamp, { name: 'Lamp', brand: 'Norr' })],
    { recovered: true },
  );
  vi.setSystemTime(Date.now() + 60_000);
  await b.visit();
  await owner.push([copy]);
  expect(await owner.rows('/items')).toMatchObject([
    { name: 'Desk lamp', brand: 'Norr' },
  ]);
});

it('a phone that missed edits which the server no longer keeps brings them back from its copy', async () => {
  const { owner, a, lamp } = await twoPhones();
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

it('a picture is sent again when a second restore takes back its upload', async () => {
  const { owner, a, b } = await twoPhones();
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
  const { owner, a } = await twoPhones();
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
