import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

/** Copies every table but the epoch, as the manual's backup does. */
async function backUp() {
  const tables = await server.sql(
    `select relname from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace`,
  );
  const names = tables.map(({ relname }) => relname);
  const kept = names.filter(name => name !== 'sync_epoch');
  await server.sql(
    [
      'drop schema if exists backup cascade',
      'create schema backup',
      ...kept.map(name => `create table backup.${name} as table ${name}`),
    ].join(';'),
  );
  // One statement, so that references are checked only once every row is back.
  const inserts = kept.map(
    name => `restored_${name} as (insert into ${name} table backup.${name})`,
  );
  return () =>
    server.sql(`truncate ${names.join()}; with ${inserts.join()} select 1`);
}

it.each([
  ['after a restart', true],
  ['while it stayed open', false],
])(
  'a phone that was ahead of a restored backup puts it right, %s',
  async (_name, restarts) => {
    const owner = await server.signIn();
    const phone = await TestPhone.of(await server.signIn(owner.user.email));
    const [lamp, rug] = [
      await phone.addItem('Lamp'),
      await phone.addItem('Rug'),
    ];
    await phone.sync();
    const restore = await backUp();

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
    await rm(join(server.mediaDir, owner.user.id), { recursive: true });
    await owner.add('/items', { name: 'Vase, added since' });
    if (restarts) await phone.launch();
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
  },
);

it('recovery replays deleted history, and merges into a row that was edited since', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(await server.signIn(owner.user.email));
  const lamp = await phone.addItem('Lamp', { estValueMinor: 900 });
  await phone.account.save([
    recordUse(lamp, '2026-06-01', '2026-06-01T12:00:00.000Z'),
  ]);
  await phone.sync();
  const restore = await backUp();

  const [point] = phone.account.records().history[lamp].estimates;
  await phone.account.save([
    update('items', lamp, { name: 'Desk lamp', brand: 'Anglepoise' }),
    forgetUse(lamp, '2026-06-01'),
    remove('valuePoints', point.id, { itemId: lamp }),
  ]);
  await phone.sync();
  phone.goOffline();

  await restore();
  await owner.patch(`/items/${lamp}`, { name: 'Reading lamp', model: '75' });
  // Made offline long ago, so it looks like one that the phone deleted.
  const long = '2026-05-01T12:00:00.000Z';
  await owner.add('/usage-events', { itemId: lamp, at: long, updatedAt: long });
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
  const restore = await backUp();

  await restore();
  await phone.sync();
  await phone.sync();
  expect(await owner.pull()).toEqual(latest);
  expect(phone.account.records()).toEqual(latest);
});
