import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { create } from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';
import { PDF } from '../../server/test/support/pdf';

import { backUp } from './support/backUp';
import { edit, EDITS, newItem, outcomeOf, QUANTITY } from './support/household';
import { TestPhone } from './support/testPhone';

const HOUR_MS = 60 * 60_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_ERRORS_MS = [0, YEAR_MS, -3 * HOUR_MS, -YEAR_MS, 15 * HOUR_MS];
const SEEDS = Array.from(
  { length: Number(process.env.RUNS ?? 5) },
  (_, n) => Number(process.env.SEED ?? 1) + n,
);

const server = sharedServer();
afterEach(() => void vi.useRealTimers());

const fault = fc.constantFrom(
  undefined,
  undefined,
  undefined,
  'repeat',
  'lose-request',
  'lose-answer',
);
const step = fc.record({
  phone: fc.nat(2),
  pick: fc.nat(59),
  action: fc.constantFrom(
    ...EDITS,
    ...Array(6).fill('sync'),
    ...['falter', 'falter', 'falter', 'restart', 'clock', 'api'],
    ...['backUp', 'restore', 'restore'],
  ),
  /** What happens to each request of a faltering sync. Any further ones are lost. */
  faults: fc.array(fault, { minLength: 1, maxLength: 10 }),
});

const EVENTS = {
  sync: ({ phone }) => phone.visit(),
  async falter({ phone, faults }) {
    phone.link.fault = () => (faults.length ? faults.shift() : 'lose-request');
    await phone.sync();
    phone.goOffline();
    await phone.account.syncNow();
    phone.link.fault = () => undefined;
  },
  restart: ({ phone }) => phone.launch(),
  // Nobody can tell when an edit was made if the clock changes before it is sent.
  clock({ phone, pick }) {
    if (phone.state.records.queue.length) return;
    phone.clockErrorMs = CLOCK_ERRORS_MS[pick % CLOCK_ERRORS_MS.length];
  },
  // What no phone has seen is lost in a restore, so one of them looks at once.
  async api({ phone, owner, pick, expected }) {
    const ids = Object.keys(expected.items);
    const [id, brand] = [ids[pick % ids.length], `API ${pick}`];
    const { status } = await owner.patch(`/items/${id}`, { brand });
    if (status === 200) Object.assign(expected.items[id] ?? {}, { brand });
    await phone.visit();
  },
  backUp: async ({ owner, backups }) =>
    backups.push(await backUp(server, owner)),
  restore: ({ backups, pick }) => backups[pick % backups.length](),
};

it.each(SEEDS)(
  'three phones agree and lose no edit, through faults, restores and wrong clocks (seed %i)',
  async seed => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date().setHours(12) });
    const owner = await server.signIn();
    const shared = ['Lamp', 'Rug'].map(name =>
      create('items', { name, quantity: QUANTITY }),
    );
    await owner.send([
      create('lists', { type: 'moving', title: 'Move' }),
      ...shared,
    ]);
    const items = Object.fromEntries(
      shared.map(({ id, fields }) => [id, newItem(fields.name)]),
    );
    const expected = { idleDays: 90, currency: 'USD', items };

    const phones = [];
    for (const error of CLOCK_ERRORS_MS.slice(0, 3))
      phones.push(await TestPhone.away(server, owner, error));
    const backups = [await backUp(server, owner)];

    const steps = fc.sample(step, { seed, numRuns: 55, unbiased: true });
    for (const [index, each] of steps.entries()) {
      vi.setSystemTime(Date.now() + 10_000);
      const phone = phones[each.phone];
      const event = EVENTS[each.action];
      if (event) await event({ ...each, phone, owner, backups, expected });
      else await edit(phone, each, index + 1, expected);
    }

    vi.setSystemTime(Date.now() + 10_000);
    for (const phone of [...phones, ...phones]) await phone.visit();
    const stored = await owner.pull();
    for (const phone of phones) {
      await phone.launch();
      expect(phone.state.records.queue).toEqual([]);
      expect(phone.account.records()).toEqual(stored);
    }
    expect(outcomeOf(stored)).toEqual(expected);

    const rooms = Object.values(stored.tables.rooms).map(({ name }) => name);
    expect(rooms).toEqual([...new Set(rooms)]);
    for (const key of Object.values(items).flatMap(item => item?.photos ?? []))
      expect((await owner.get(`/media/${key}`)).status).toBe(200);
    for (const key of Object.values(items).flatMap(
      item => item?.receipts ?? [],
    ))
      expect((await owner.get(`/media/${key}`)).body).toEqual(PDF);
  },
);
