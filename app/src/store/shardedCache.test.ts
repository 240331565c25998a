import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import {
  applyEdit,
  create,
  emptyReplica,
  newId,
  remove,
  update,
} from '@almirah/core/records';

import { newReplica } from '../../../core/test/newReplica';
import { MemoryDevice } from '../../../dev/tests/support/memoryDevice';

import { createShelf, openStore, pulled } from '.';

const NOW = '2027-01-07T12:00:00.000Z';
const { user } = newReplica(NOW);

const open = storage => openStore(createShelf(storage, 'cache/'), user);

async function pull(store, changes) {
  const before = store.getState().records.cache?.replica ?? emptyReplica(user);
  const replica = applyEdit(before, {
    id: newId(),
    updatedAt: NOW,
    today: '2027-01-07',
    changes,
  });
  store.dispatch(
    pulled({ cache: { replica, cursor: newId(), pulledAt: NOW }, queue: [] }),
  );
  await store.flushCache();
}

async function cachedHome(count) {
  const device = new MemoryDevice();
  const items = Array.from({ length: count }, (_, n) =>
    create('items', { name: `Item ${n}` }),
  );
  await pull(await open(device.storage), [
    create('categories', { name: 'Other', kind: 'other' }),
    ...items,
  ]);
  return { ...device, ids: items.map(({ id }) => id) };
}

it('holds more than one 2 MB value could, and writes only what changed', async () => {
  const { storage, values, ids } = await cachedHome(3000);
  expect([...values.values()].join('').length).toBeGreaterThan(2 * 1024 * 1024);

  const [renamed, removed] = ['a', 'b'].map(digit =>
    ids.find(id => id.endsWith(digit)),
  );
  const setMany = vi.spyOn(storage, 'setMany');
  const store = await open(storage);
  await pull(store, [update('items', renamed, { name: 'Renamed' })]);
  await pull(store, [remove('items', removed)]);
  await pull(store, [remove('items', renamed)]);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['cache/items/a+', 'cache/head'],
    ['cache/items/b', 'cache/head'],
    ['cache/items/a', 'cache/items/a+', 'cache/head'],
  ]);
  expect((await open(storage)).getState().records.cache).toEqual(
    store.getState().records.cache,
  );
});

it('reads back what it holds after any run of changes and launches', async () => {
  const { storage, ids } = await cachedHome(200);
  const steps = fc.sample(fc.tuple(fc.nat(), fc.nat(9)), {
    seed: 1,
    numRuns: 150,
  });
  let store = await open(storage);
  for (const [n, [pick, roll]] of steps.entries()) {
    const at = pick % ids.length;
    await pull(store, [
      roll
        ? update('items', ids[at], { name: `Name ${n}` })
        : remove('items', ids.splice(at, 1)[0]),
    ]);
    if (roll > 2) continue;
    const { cache } = store.getState().records;
    store = await open(storage);
    expect(store.getState().records.cache).toEqual(cache);
  }
});

it('writes nothing over a cache that it failed to read', async () => {
  const { storage, values } = await cachedHome(3);
  const before = new Map(values);
  vi.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Busy'));

  const store = await open(storage);
  await store.flushCache();
  expect(store.getState().records.cache).toBeNull();
  expect(values).toEqual(before);
});

it('fills and rewrites the rows of a cache that was stored with other fields', async () => {
  const { storage, values, ids } = await cachedHome(1);
  const whole = new Map(values);
  const name = `items/${ids[0].at(-1)}`;
  const older = values.get(`cache/${name}`).replace('"papers":[],', '');
  const head = JSON.parse(values.get('cache/head'));
  head.fields = head.fields.replace('papers,', '');
  head.lengths[name] = older.length;
  values.set(`cache/${name}`, older).set('cache/head', JSON.stringify(head));

  const store = await open(storage);
  await store.flushCache();
  expect(JSON.parse(values.get(`cache/${name}`))[ids[0]].papers).toEqual([]);
  expect(JSON.parse(values.get('cache/head'))).toEqual(
    JSON.parse(whole.get('cache/head')),
  );
});
