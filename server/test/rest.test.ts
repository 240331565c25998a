import { expect, onTestFinished, test } from 'vitest';

import { DEFINITIONS, newId } from '@almirah/core/records';
import { ENTITIES, ROW_SCHEMAS } from '@almirah/core/schemas';

import { request } from './support/client';
import {
  filesOf,
  furnish,
  sharedServer,
  uploadPhoto,
} from './support/fixtures';
import { startTestServer } from './support/testServer';

const server = sharedServer();

const CHANGES = {
  categories: { name: 'Stage' },
  rooms: { name: 'Loft' },
  items: { purchaseDate: '2025-03-10', purchasePriceMinor: 400_000_000_000 },
  usageEvents: { createdAt: '2020-01-01T00:00:00.000Z' },
  valuePoints: { valueMinor: 700 },
  maintenanceEntries: { note: 'Relined', amountMinor: 3000 },
  reminders: { state: 'done' },
  outfits: { occasion: 'party' },
  calendarEntries: { date: '2030-01-02' },
  dismissedLooks: {},
  stickers: { style: 'outline' },
  lists: { title: 'Big move' },
  chatMessages: { text: 'Sell it' },
};

test('every entity can be created, listed, got, changed and deleted', async () => {
  const owner = await server.signIn();
  const { rows } = await furnish(owner);

  for (const entity of ENTITIES.toReversed()) {
    const { route } = DEFINITIONS[entity];
    const row = rows[entity];
    const path = `${route}/${row.id}`;
    expect(ROW_SCHEMAS[entity].parse(row)).toEqual(row);
    expect(await owner.rows(route)).toContainEqual({
      ...row,
      updatedAt: expect.any(String),
    });

    const changed = (await owner.patch(path, CHANGES[entity])).body;
    expect(changed).toEqual({
      ...row,
      ...CHANGES[entity],
      updatedAt: expect.any(String),
    });
    expect((await owner.get(path)).body).toEqual(changed);

    expect((await owner.delete(path)).status).toBe(204);
    expect((await owner.get(path)).status).toBe(404);
    expect((await owner.patch(path, {})).status).toBe(404);
  }
});

test('an item needs only a name, and a fetched row can be sent back', async () => {
  const owner = await server.signIn();
  await owner.patch('/me', { currency: 'EUR' });
  const lamp = await owner.add('/items', { name: ' Lamp ', sentimental: true });
  const category = (await owner.get(`/categories/${lamp.categoryId}`)).body;

  expect(category.name).toBe('Household');
  expect(lamp).toMatchObject({ name: 'Lamp', currency: 'EUR', lifeYears: 10 });
  const { body } = await owner.patch(`/items/${lamp.id}`, {
    ...lamp,
    name: 'Light',
  });
  expect(body).toMatchObject({ name: 'Light', sentimental: true });
});

test('a name fills in a garment, and a kind is stored only if it exists', async () => {
  const owner = await server.signIn();
  const { body: made } = await owner.post('/items', {
    name: 'Charcoal wool trousers',
  });
  expect(made.clothing).toMatchObject({
    type: 'trousers',
    colour: 'grey',
    fabric: 'wool',
  });

  expect((await owner.get('/kinds?q=khakis')).body.data).toMatchObject([
    { id: 'chinos', broaderId: 'trousers', garmentType: 'trousers' },
  ]);
  await owner.patch(`/items/${made.id}`, { kindId: 'chinos' });
  const refusal = await owner.patch(`/items/${made.id}`, { kindId: 'chino' });
  expect(refusal.body.error.fields).toHaveProperty('kindId');
  expect((await owner.get(`/items/${made.id}`)).body.kindId).toBe('chinos');
});

test('pages hold every row once', async () => {
  const owner = await server.signIn();
  const ids = [];
  let query = '';
  do {
    const { body } = await owner.get(`/categories?limit=5${query}`);
    ids.push(...body.data.map(row => row.id));
    query = body.next && `&after=${body.next}`;
  } while (query);
  expect(ids).toHaveLength(13);
  expect(new Set(ids).size).toBe(13);
});

test('bad input is refused with the field that is wrong', async () => {
  const owner = await server.signIn();
  for (const [field, value] of [
    ['name', ''],
    ['name', undefined],
    ['name', 'a\0b'],
    ['story', '\ud83d'],
    ['purchaseDate', '2025-02-30'],
    ['purchasePriceMinor', 19.99],
    ['purchasePriceMinor', -1],
    ['currency', 'ABC'],
    ['createdAt', '9999-12-31T23:59:59-10:00'],
  ]) {
    const { status, body } = await owner.post('/items', {
      name: 'Lamp',
      [field]: value,
    });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  }
  const typo = await owner.post('/items', { name: 'Lamp', prise: 4 });
  expect(typo.body.error.message).toContain('prise');
  expect(await owner.rows('/items')).toEqual([]);
});

test('a repeated create changes nothing, and a clashing one is refused', async () => {
  const owner = await server.signIn();
  const lamp = { id: newId(), name: 'Lamp' };
  const first = await owner.add('/items', lamp);
  expect(await owner.add('/items', lamp)).toEqual(first);
  expect((await owner.post('/items', { ...lamp, name: 'Rug' })).status).toBe(
    409,
  );

  await owner.delete(`/items/${lamp.id}`);
  expect((await owner.post('/items', lamp)).status).toBe(409);
});

test('the newest updatedAt wins, and none lies in the future', async () => {
  const owner = await server.signIn();
  const path = `/items/${(await owner.add('/items', { name: 'Lamp' })).id}`;
  const rename = async (name, updatedAt?) =>
    (await owner.patch(path, { name, updatedAt })).body.name;

  expect(await rename('Stale', '2001-01-01T00:00:00Z')).toBe('Lamp');
  expect(await rename('Fast', '2999-01-01T00:00:00Z')).toBe('Fast');
  expect(await rename('Later', new Date().toISOString())).toBe('Later');
});

test('a fetched row sent back is a new edit of only what differs', async () => {
  const owner = await server.signIn();
  const sendBack = async (route, row, fields) =>
    (await owner.patch(`${route}/${row.id}`, { ...row, ...fields })).body;

  const watch = await owner.add('/items', {
    name: 'Watch',
    estValueMinor: 900,
  });
  const revalued = await sendBack('/items', watch, { estValueMinor: 500 });
  expect(revalued.updatedAt > watch.updatedAt).toBe(true);
  const { estimates } = (await owner.pull()).history[watch.id];
  expect(estimates.at(-1)).toMatchObject({ valueMinor: 500, source: 'manual' });

  const use = await owner.add('/usage-events', { itemId: watch.id });
  const moved = await sendBack('/usage-events', use, {
    at: '2026-05-02T09:00:00Z',
  });
  expect(moved.day).toBe('2026-05-02');
  const again = await sendBack('/usage-events', moved, { day: '2026-06-01' });
  expect(again.at).toContain('2026-06-01');
});

test('a value edit writes a point, and a use takes its local day', async () => {
  const owner = await server.signIn();
  const { id } = await owner.add('/items', { name: 'Watch' });
  await owner.patch(`/items/${id}?today=2026-05-01`, { estValueMinor: 900 });
  await owner.add('/usage-events', {
    itemId: id,
    at: '2026-05-02T00:30:00+02:00',
  });
  await owner.add('/usage-events', {
    itemId: id,
    at: '2026-05-02T09:00:00+02:00',
  });

  expect(await owner.rows(`/value-points?itemId=${id}`)).toMatchObject([
    { at: '2026-05-01', valueMinor: 900, source: 'manual' },
  ]);
  expect(await owner.rows('/usage-events')).toMatchObject([
    { day: '2026-05-02' },
  ]);
  expect(await owner.rows('/items')).toMatchObject([
    { useCount: 1, lastUsedAt: '2026-05-02T07:00:00.000Z' },
  ]);
});

test("days and times do not depend on the database's time zone", async () => {
  const address = new URL(server.databaseUrl);
  address.searchParams.set('options', '-c timezone=Pacific/Honolulu');
  const faraway = await startTestServer({ databaseUrl: address.href });
  onTestFinished(() => faraway.close());

  const owner = await faraway.signIn();
  const dates = {
    purchaseDate: '2025-03-10',
    createdAt: '2025-03-10T00:00:00.120Z',
  };
  await owner.add('/items', { name: 'Lamp', ...dates });
  expect(await owner.rows('/items')).toMatchObject([dates]);
});

test('deleting an item takes all that depends on it, files included', async () => {
  const owner = await server.signIn();
  const { rows, keys, hat } = await furnish(owner);
  const shoes = await owner.add('/items', { name: 'Shoes' });
  const trio = await owner.add('/outfits', {
    name: 'Trio',
    itemIds: [rows.items.id, hat.id, shoes.id],
    tryOnKey: await uploadPhoto(owner),
  });
  await owner.add('/calendar-entries', {
    date: '2026-05-01',
    state: 'worn',
    itemIds: rows.outfits.itemIds,
    outfitId: rows.outfits.id,
  });
  const report = await owner.add('/lists', {
    type: 'report',
    title: 'Claim',
    entries: [{ itemId: rows.items.id }],
    completedAt: new Date().toISOString(),
  });

  await owner.delete(`/items/${rows.items.id}`);

  const { tables, history } = await owner.pull();
  const { maintenanceEntries, reminders, stickers, dismissedLooks } = tables;
  expect(Object.keys(history)).toEqual([hat.id]);
  expect([maintenanceEntries, reminders, stickers, dismissedLooks]).toEqual(
    Array(4).fill({}),
  );
  expect(Object.values(tables.outfits)).toMatchObject([
    { id: trio.id, itemIds: [hat.id, shoes.id], tryOnKey: null },
  ]);
  expect(Object.values(tables.calendarEntries)).toMatchObject([
    { state: 'worn', itemIds: [hat.id], outfitId: null },
  ]);
  expect(tables.lists[rows.lists.id].entries).toEqual([]);
  expect(tables.lists[report.id].entries[0].frozen.name).toBe('Velvet coat');
  expect((await owner.get(`/media/${keys.cutout}`)).status).toBe(404);

  // The report was keeping the photo that it printed.
  await owner.delete(`/lists/${report.id}`);
  expect((await owner.get(`/media/${keys.photo}`)).status).toBe(404);
  expect(await filesOf(server.mediaDir, owner.user.id)).toEqual([]);
});

test('deleting an account erases its rows, files and sessions, and no others', async () => {
  const [owner, neighbour] = [await server.signIn(), await server.signIn()];
  await Promise.all([furnish(owner), furnish(neighbour)]);
  await owner.send([{ op: 'recordMonth' }]);
  const before = await neighbour.pull();

  expect((await owner.delete('/me')).status).toBe(204);

  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const everything = tables.map(
    ({ tablename }) => `select t::text as line from ${tablename} t`,
  );
  const dump = JSON.stringify(await server.sql(everything.join(' union all ')));
  expect(dump).toContain(neighbour.user.email);
  expect(dump).not.toContain(owner.user.id);
  expect(dump).not.toContain(owner.user.email);
  expect(await filesOf(server.mediaDir, owner.user.id)).toEqual([]);
  expect((await owner.get('/me')).status).toBe(401);
  expect(await neighbour.pull()).toEqual(before);
  expect(await filesOf(server.mediaDir, neighbour.user.id)).toHaveLength(15);
});

test('OpenAPI describes the routes from their schemas', async () => {
  const { body } = await request(`${server.url}/openapi.json`, 'GET');
  const { content } = body.paths['/items'].post.requestBody;
  expect(content['application/json'].schema.required).toEqual(['name']);
  expect(body.paths['/media'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ]);
});

test('snoozing moves a reminder on by a week, unless a date comes with it', async () => {
  const owner = await server.signIn();
  const { id } = await owner.add('/reminders', { dueDate: '2026-04-01' });
  const snooze = async (more = {}) => {
    const path = `/reminders/${id}?today=2026-05-01`;
    return (await owner.patch(path, { state: 'snoozed', ...more })).body
      .dueDate;
  };
  expect(await snooze()).toBe('2026-05-08');
  expect(await snooze()).toBe('2026-05-15');
  expect(await snooze({ dueDate: '2026-05-02' })).toBe('2026-05-02');
});
