import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';
import { MAX_PHOTOS } from '@almirah/core/schemas';

import { sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const HOUR_MS = 60 * 60_000;
const CLOCK_ERRORS_MS = [0, 365 * 24 * HOUR_MS, -3 * HOUR_MS];
const DAY = '2026-06-01';
const server = sharedServer();
afterEach(() => void vi.useRealTimers());

const step = fc.record({
  phone: fc.nat(2),
  item: fc.nat(20),
  action: fc.constantFrom(
    ...['sync', 'sync', 'sync', 'restart', 'add', 'delete', 'photo', 'list'],
    ...['name', 'name', 'brand', 'use', 'use', 'use'],
  ),
  /** What happens to each request of a sync, in turn. Any further ones are lost. */
  faults: fc.array(
    fc.constantFrom(
      undefined,
      undefined,
      'repeat',
      'lose-request',
      'lose-answer',
    ),
    {
      minLength: 2,
      maxLength: 7,
    },
  ),
});

/** An item as it must end up: what the edits say, read in the order of real time. */
const expectedItem = name => ({
  name,
  brand: null,
  photos: [],
  used: false,
  listed: false,
});

async function edit(phone, { action, item }, word, listId, expected) {
  const known = [...expected.keys()].filter(id => phone.items[id]);
  const id = known[item % known.length];
  if (!id || action === 'add')
    return expected.set(await phone.addItem(word), expectedItem(word));

  const { save } = phone.account;
  // Another phone may have deleted it, and that wins whatever is done here.
  const wanted = expected.get(id) ?? expectedItem('');
  if (action === 'delete') {
    expected.set(id, null);
    await save([remove('items', id)]);
  } else if (action === 'photo') {
    if (
      Math.max(wanted.photos.length, phone.items[id].photoKeys.length) ===
      MAX_PHOTOS
    )
      return;
    wanted.photos.push(await phone.takePhoto());
    await save([
      update('items', id, {}, { photos: { add: wanted.photos.slice(-1) } }),
    ]);
  } else if (action === 'list') {
    wanted.listed = true;
    await save([
      update('lists', listId, {}, { entries: { put: [{ itemId: id }] } }),
    ]);
  } else if (action === 'use') {
    wanted.used = phone.items[id].useCount === 0;
    await save([
      wanted.used
        ? recordUse(id, DAY, `${DAY}T12:00:00.000Z`)
        : forgetUse(id, DAY),
    ]);
  } else {
    wanted[action] = word;
    await save([update('items', id, { [action]: word })]);
  }
}

async function play(steps) {
  vi.useFakeTimers({ toFake: ['Date'] });
  const owner = await server.signIn();
  const list = create('lists', { type: 'moving', title: 'Move' });
  const shared = ['Lamp', 'Rug'].map(name => create('items', { name }));
  await owner.send([list, ...shared]);
  const expected = new Map(
    shared.map(({ id, fields }) => [id, expectedItem(fields.name)]),
  );

  const phones = [];
  for (const clockError of CLOCK_ERRORS_MS) {
    phones.push(
      await TestPhone.of(await server.signIn(owner.user.email), clockError),
    );
    phones.at(-1).goOffline();
  }

  for (const [index, each] of steps.entries()) {
    vi.setSystemTime(Date.now() + 10_000);
    const phone = phones[each.phone];
    if (each.action === 'sync') {
      const faults = [...each.faults];
      phone.link.fault = () =>
        faults.length ? faults.shift() : 'lose-request';
      await phone.sync();
      phone.goOffline();
      await phone.account.syncNow();
    } else if (each.action === 'restart') await phone.launch();
    else await edit(phone, each, `Word ${index}`, list.id, expected);
  }

  vi.setSystemTime(Date.now() + 10_000);
  for (const phone of [...phones, ...phones]) {
    phone.link.fault = () => undefined;
    await phone.sync();
  }

  const stored = await owner.pull();
  for (const phone of phones) {
    phone.goOffline();
    await phone.launch();
    expect(phone.state.records.queue).toEqual([]);
    expect(phone.account.records()).toEqual(stored);
    await phone.close();
  }

  const { entries } = stored.tables.lists[list.id];
  const actual = Object.values(stored.tables.items).map(
    ({ id, name, brand, photoKeys, useCount }) => [
      id,
      {
        name,
        brand,
        photos: [...photoKeys].sort(),
        used: useCount === 1,
        listed: entries.some(entry => entry.itemId === id),
      },
    ],
  );
  expected.forEach(item => item?.photos.sort());
  expect(new Map(actual)).toEqual(
    new Map([...expected].filter(([, item]) => item)),
  );
  vi.useRealTimers();
}

it('three phones that edit offline and sync through faults agree, and lose no edit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), play),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 5),
      unbiased: true,
      endOnFailure: true,
    },
  );
}, 600_000);
