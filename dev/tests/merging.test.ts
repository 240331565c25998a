import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { localDay } from '@almirah/core/basics/dates';
import { currentValue } from '@almirah/core/belongings/value';
import {
  create,
  forgetUse,
  recordUse,
  remove,
  update,
} from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';

import { TestPhone } from './support/testPhone';

const YEAR_MS = 365 * 24 * 60 * 60_000;
const server = sharedServer();

beforeEach(
  () =>
    void vi.useFakeTimers({ toFake: ['Date'], now: new Date().setHours(12) }),
);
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

  describe.each([
    ['is', false],
    ['was', true],
  ])('of which one %s a year out', (_tense, putRight) => {
    const value = (phone, id, estValueMinor) =>
      phone.account.save([update('items', id, { estValueMinor })]);
    function shownOn(phone, id) {
      const { estimates } = phone.account.records().history[id];
      return currentValue(phone.items[id], estimates, localDay()).amountMinor;
    }

    it('date a value and a use from the fast clock today', async () => {
      const { a, b, lamp } = await twoPhones(YEAR_MS);
      const shown = new Date(Date.now() + YEAR_MS);
      await value(a, lamp, 100);
      await a.account.save([
        recordUse(lamp, localDay(shown), shown.toISOString()),
      ]);
      if (putRight) a.clockErrorMs = 0;
      await meet(a, b);
      await value(b, lamp, 200);
      await meet(a, b);

      expect(a.account.records().history[lamp]).toMatchObject({
        uses: [localDay()],
        estimates: [100, 200].map(valueMinor => ({
          at: localDay(),
          valueMinor,
        })),
      });
      expect(localDay(a.items[lamp].lastUsedAt)).toBe(localDay());
    });

    it('show a new value from the slow clock', async () => {
      const { a, b, lamp } = await twoPhones(-YEAR_MS);
      await value(b, lamp, 100);
      await meet(a, b);
      await value(a, lamp, 200);
      if (putRight) a.clockErrorMs = 0;
      await meet(a, b);
      expect(shownOn(b, lamp)).toBe(200);
    });

    it('keep the order of edits that wait for a photo', async () => {
      const { a, b, lamp, rug } = await twoPhones(YEAR_MS);
      await a.account.save([update('items', lamp, { name: 'First' })]);
      if (putRight) a.clockErrorMs = 0;
      const photos = { add: [await a.takePhoto()] };
      await a.account.save([
        update('items', lamp, { name: 'Second' }, { photos }),
      ]);
      await a.account.save([update('items', rug, { name: 'Mat' })]);
      await meet(a, b);
      expect(b.items[lamp].name).toBe('Second');
    });
  });

  it('make one room and one category of a name that both added', async () => {
    const { owner, a, b, lamp, rug } = await twoPhones();
    for (const [phone, id, name] of [
      [a, lamp, 'Cellar'],
      [b, rug, 'cellar'],
    ]) {
      const [room, category] = [
        create('rooms', { name }),
        create('categories', { name }),
      ];
      await phone.account.save([room, category]);
      const photos = { add: [await phone.takePhoto()] };
      await phone.account.save([
        update(
          'items',
          id,
          { roomId: room.id, categoryId: category.id },
          { photos },
        ),
      ]);
    }
    await meet(a, b);

    for (const [path, field] of [
      ['/rooms', 'roomId'],
      ['/categories', 'categoryId'],
    ]) {
      const cellars = (await owner.rows(path)).filter(({ name }) =>
        /cellar/i.test(name),
      );
      expect(cellars).toMatchObject([{ id: a.items[lamp][field] }]);
      expect(a.items[rug][field]).toBe(cellars[0].id);
    }
  });

  it('share a change of the idle days alone', async () => {
    const { a, b } = await twoPhones();
    await a.account.save([{ op: 'settings', fields: { idleDays: 30 } }]);
    await meet(a, b);
    b.goOffline();
    await b.launch();
    expect(b.account.records().user.idleDays).toBe(30);
  });

  it('keep a use away that was taken back last', async () => {
    const { a, b, lamp } = await twoPhones();
    const use = recordUse(lamp, localDay(), new Date().toISOString());
    const undo = forgetUse(lamp, localDay());
    await a.account.save([use]);
    await meet(a, b);
    b.goOffline();
    await a.account.save([undo]);
    await a.visit();
    fiveMinutesPass();
    await a.account.save([use]);
    fiveMinutesPass();
    await b.account.save([undo]);
    await meet(a, b);
    expect(a.items[lamp].useCount).toBe(0);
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
