import { describe, expect, it, vi } from 'vitest';

import { create, update } from '@almirah/core/records';

import { filesOf, sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

/** A phone that is offline with one synced item, and one queued with its photo. */
async function phoneWithWork() {
  const owner = await server.signIn();
  const rug = (await owner.add('/items', { name: 'Rug' })).id;
  const phone = await TestPhone.of(owner);
  phone.goOffline();
  const photo = await phone.takePhoto();
  const lamp = await phone.addItem('Lamp', {
    photoKeys: [photo],
    estValueMinor: 500,
  });

  async function expectNothingLostOrDoubled() {
    const stored = await owner.pull();
    expect(Object.keys(stored.tables.items).sort()).toEqual([lamp, rug].sort());
    expect(stored.tables.items[lamp].photoKeys).toEqual([photo]);
    expect(stored.history[lamp].estimates).toHaveLength(1);
    expect((await owner.get(`/media/${photo}`)).status).toBe(200);
    expect(await filesOf(server.mediaDir, owner.user.id)).toEqual(
      await filesOf(server.mediaDir, photo),
    );

    expect(phone.account.records()).toEqual(stored);
    expect(
      [...phone.device.values.keys()].filter(
        key => !/\/(cache|journal)\//.test(key),
      ),
    ).toEqual([]);
  }
  return { owner, phone, rug, lamp, photo, expectNothingLostOrDoubled };
}

it('sends what was saved just before the app was closed', async () => {
  const { phone, lamp, expectNothingLostOrDoubled } = await phoneWithWork();
  await phone.launch();
  expect(phone.items[lamp].name).toBe('Lamp');
  await phone.sync();
  await expectNothingLostOrDoubled();
});

it.each([
  ['POST /media', 'lose-request'],
  ['POST /media', 'lose-answer'],
  ['POST /sync', 'lose-request'],
  ['POST /sync', 'lose-answer'],
  ['GET /sync', 'lose-answer'],
] as const)(
  'survives the server going away during %s (%s)',
  async (during, fault) => {
    const { phone, expectNothingLostOrDoubled } = await phoneWithWork();
    phone.link.fault = call => call === during && fault;
    await phone.sync();
    const { recordsProblem, photosProblem } = phone.state.status;
    expect((recordsProblem ?? photosProblem).message).toMatch(
      /Can’t reach the server/,
    );

    await phone.launch();
    phone.link.fault = () => undefined;
    await phone.sync();
    await expectNothingLostOrDoubled();
  },
);

it('shows no half of a first sync that was cut off', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  await owner.send(
    Array.from({ length: 1200 }, (_, n) =>
      create('items', { name: `Item ${n}` }),
    ),
  );
  phone.goOffline();
  phone.device.values.clear();
  await phone.launch();

  phone.link.fault = () =>
    phone.state.status.pullProgress > 0.5 && 'lose-answer';
  await phone.sync();
  expect(phone.state.records.cache).toBeNull();

  phone.link.fault = () => undefined;
  await phone.sync();
  expect(Object.keys(phone.items)).toHaveLength(1200);
});

it('fetches pages together, and misses nothing that changes meanwhile', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.away(server, owner);
  const reminders = Array.from({ length: 3100 }, () =>
    create('reminders', { dueDate: '2030-01-01' }),
  );
  await owner.send(reminders);

  const pulls = () => phone.link.calls.filter(call => call === 'GET /sync');
  phone.link.calls.length = 0;
  phone.link.fault = async call => {
    if (call !== 'GET /sync' || pulls().length !== 2) return;
    await vi.waitUntil(() => pulls().length === 4, 20_000);
    await owner.patch(`/reminders/${reminders[1500].id}`, { note: 'Moved' });
  };
  await phone.sync();
  expect(phone.account.records()).toEqual(await owner.pull());
  expect(
    phone.account.records().tables.reminders[reminders[1500].id].note,
  ).toBe('Moved');
});

describe('a damaged cache causes a fresh pull and spares the queue', () => {
  it.each([
    ['/cache/head', 'cut short', text => text.slice(0, -9)],
    ['/cache/items/', 'overwritten', text => '?'.repeat(text.length)],
    ['/cache/items/', 'of another shape', () => '{"a":[]}'],
  ])('%s %s', async (part, _how, damage) => {
    const { phone, expectNothingLostOrDoubled } = await phoneWithWork();
    const [key, text] = [...phone.device.values].find(([name]) =>
      name.includes(part),
    );
    phone.device.values.set(key, damage(text));

    await phone.launch();
    expect(phone.state.records).toMatchObject({
      cache: null,
      queue: [{ failure: null }],
    });
    await phone.sync();
    await expectNothingLostOrDoubled();
  });
});

describe('full storage', () => {
  it('refuses an edit or a photo with a reason, and takes the edit off the screen', async () => {
    const { phone, rug, expectNothingLostOrDoubled } = await phoneWithWork();
    phone.device.full = true;

    const saving = phone.account.save([
      update('items', rug, { name: 'Carpet' }),
    ]);
    expect(phone.items[rug].name).toBe('Carpet');
    await expect(saving).rejects.toThrow(/Free some space/);
    await expect(phone.takePhoto()).rejects.toThrow(/Free some space/);

    phone.device.full = false;
    await phone.sync();
    expect(phone.items[rug].name).toBe('Rug');
    await expectNothingLostOrDoubled();
  });

  it('still sends what was queued, and writes the cache once there is room', async () => {
    // redux-persist logs each failed write.
    vi.spyOn(console, 'error').mockReturnValue();
    const { phone, lamp, expectNothingLostOrDoubled } = await phoneWithWork();
    phone.device.full = true;
    await phone.sync();
    expect(phone.state.status.storageFull).toBe(true);
    await expectNothingLostOrDoubled();

    phone.device.full = false;
    await phone.sync();
    expect(phone.state.status.storageFull).toBe(false);
    phone.goOffline();
    await phone.launch();
    expect(phone.items[lamp].name).toBe('Lamp');
  });
});

it('keeps a full queue through an expired session', async () => {
  const { owner, phone, rug, expectNothingLostOrDoubled } =
    await phoneWithWork();
  for (let n = 1; n <= 200; n++)
    await phone.account.save([update('items', rug, { name: `Rug ${n}` })]);
  phone.owner = await server.signIn(owner.user.email);
  await phone.owner.post('/auth/sign-out');
  await phone.launch();
  await phone.sync();
  expect(phone.state.status.sessionExpired).toBe(true);
  expect(phone.account.isOnline()).toBe(false);
  expect(phone.state.records.queue).toHaveLength(201);

  await phone.account.resume((await server.signIn(owner.user.email)).token);
  expect(phone.items[rug].name).toBe('Rug 200');
  await expectNothingLostOrDoubled();
});
