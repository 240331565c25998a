import { describe, expect, it } from 'vitest';

import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { furnish, sharedServer } from '../../server/test/support/fixtures';

import { backUp } from './support/backUp';
import { TestPhone } from './support/testPhone';
import { JOURNALS, meet, ORDERS, twoPhones } from './support/twoPhones';

const server = sharedServer();

const untimed = value =>
  JSON.parse(
    JSON.stringify(value, (key, inner) => (key === 'updatedAt' ? 0 : inner)),
  );

describe.each(JOURNALS)('%s', (_name, prepare) => {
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
    const { owner, a, lamp } = await twoPhones(server);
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
      const { owner, a, b, lamp } = await twoPhones(server);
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
  });
});

describe.each(ORDERS)('from their journals, %s', (_order, inOrder) => {
  it('leave deleted a monthly point, and an item that was made after the backup', async () => {
    const { owner, a, b, lamp } = await twoPhones(server);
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
    const { owner, a, b, lamp } = await twoPhones(server);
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
  const { owner, a, b, lamp } = await twoPhones(server);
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
