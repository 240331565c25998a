import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { create, remove, update } from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const YEAR_MS = 365 * 24 * 60 * 60_000;
const server = sharedServer();

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());
const fiveMinutesPass = () => vi.setSystemTime(Date.now() + 5 * 60_000);

/** Two phones of one owner, both offline, that hold the same few records. */
async function twoPhones(firstClockErrorMs = 0) {
  const owner = await server.signIn();
  const lamp = create('items', {
    name: 'Lamp',
    purchasePriceMinor: 4000,
    purchaseDate: '2020-01-01',
  });
  const rug = create('items', { name: 'Rug' });
  const attic = create('rooms', { name: 'Attic' });
  const list = create('lists', { type: 'moving', title: 'Move' });
  await owner.send([lamp, rug, attic, list]);

  const a = await TestPhone.of(
    await server.signIn(owner.user.email),
    firstClockErrorMs,
  );
  const b = await TestPhone.of(owner);
  a.goOffline();
  b.goOffline();
  fiveMinutesPass();
  return {
    owner,
    a,
    b,
    lamp: lamp.id,
    rug: rug.id,
    attic: attic.id,
    list: list.id,
  };
}

describe.each(['A then B', 'B then A'])('two phones that sync %s', order => {
  async function meet(a: TestPhone, b: TestPhone) {
    fiveMinutesPass();
    for (const phone of order === 'A then B' ? [a, b, a] : [b, a, b])
      await phone.sync();
    expect(a.account.records()).toEqual(b.account.records());
  }

  it('keep a rename, a change of room, both photos and both list entries', async () => {
    const { a, b, lamp, rug, attic, list } = await twoPhones();
    const [first, second] = [await a.takePhoto(), await b.takePhoto()];
    await a.account.save([
      update(
        'items',
        lamp,
        { name: 'Desk lamp' },
        { photos: { add: [first] } },
      ),
      update('lists', list, {}, { entries: { put: [{ itemId: lamp }] } }),
    ]);
    fiveMinutesPass();
    await b.account.save([
      update('items', lamp, { roomId: attic }, { photos: { add: [second] } }),
      update('lists', list, {}, { entries: { put: [{ itemId: rug }] } }),
    ]);
    await meet(a, b);

    expect(a.items[lamp]).toMatchObject({ name: 'Desk lamp', roomId: attic });
    expect(new Set(a.items[lamp].photoKeys)).toEqual(new Set([first, second]));
    expect(a.account.records().tables.lists[list].entries).toHaveLength(2);
  });

  it('let a later edit beat one from a clock that is a year fast', async () => {
    const { a, b, lamp } = await twoPhones(YEAR_MS);
    await a.account.save([update('items', lamp, { name: 'Earlier' })]);
    fiveMinutesPass();
    await b.account.save([update('items', lamp, { name: 'Later' })]);
    await meet(a, b);
    expect(a.items[lamp].name).toBe('Later');
  });

  it('keep the later edit of a clock that is a year slow', async () => {
    const { a, b, lamp } = await twoPhones(-YEAR_MS);
    await b.account.save([update('items', lamp, { name: 'Earlier' })]);
    fiveMinutesPass();
    await a.account.save([update('items', lamp, { name: 'Later' })]);
    await meet(a, b);
    expect(b.items[lamp].name).toBe('Later');
  });

  it('let a delete beat a later edit, without a failure', async () => {
    const { a, b, lamp } = await twoPhones();
    await a.account.save([remove('items', lamp)]);
    fiveMinutesPass();
    await b.account.save([update('items', lamp, { name: 'Too late' })]);
    await meet(a, b);
    expect(b.items[lamp]).toBeUndefined();
    expect(b.state.records.queue).toEqual([]);
  });

  it('make one monthly point between them', async () => {
    const { owner, a, b } = await twoPhones();
    await a.account.save([{ op: 'recordMonth' }]);
    await b.account.save([{ op: 'recordMonth' }]);
    expect(a.state.records.queue).toHaveLength(1);
    await meet(a, b);
    expect(await owner.rows('/value-points')).toMatchObject([
      { source: 'depreciation' },
    ]);
  });
});
