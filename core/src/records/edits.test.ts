import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { memoryAccount, TODAY } from '../../test/memoryAccount';
import { addDays } from '../basics/dates';
import { BLANK_CLOTHING, field } from '../schemas';

import {
  create,
  diff,
  Draft,
  mediaKeysOf,
  newId,
  recordUse,
  remove,
  replayEdits,
  update,
  warrantyReminderId,
} from '.';
import { Contest } from './clocks';
import { mergeChange } from './diff';
import { monthlyPointId, usageEventId } from './ids';

test('derived ids are UUIDs, and differ even for items with neighbouring ids', () => {
  const ids = [];
  for (let n = 10; n < 30; n++) {
    const itemId = `00000000-0000-4000-8000-0000000000${n}`;
    ids.push(warrantyReminderId(itemId), monthlyPointId(itemId, TODAY));
    for (let day = 0; day < 100; day++)
      ids.push(usageEventId(itemId, addDays(TODAY, -day)));
  }
  expect(new Set(field.id.array().parse(ids)).size).toBe(20 * 102);
});

test('a derived id never changes, since stored rows have it', () => {
  expect(
    usageEventId('54783dd2-0fc7-4275-be22-f2a66b858301', '2027-01-07'),
  ).toBe('cab2725b-95ce-882a-871d-12934cea2156');
});

test.each(['items', 'lists'])(
  'changes to %s merge alike in any order',
  entity => {
    const some = model => fc.record(model, { requiredKeys: [] });
    const keys = fc.subarray(['a', 'b', 'c']);
    const change = fc.record({
      fields: some({
        name: fc.constantFrom('Lamp', 'Rug'),
        clothing: fc.option(
          some({
            colour: fc.constantFrom('red', 'blue'),
            inLaundry: fc.boolean(),
          }),
        ),
      }),
      photos: some({ add: keys, remove: keys }),
      entries: some({
        put: fc.array(
          fc.record(
            { itemId: fc.constantFrom('a', 'b'), packed: fc.boolean() },
            { requiredKeys: ['itemId'] },
          ),
        ),
        remove: keys,
      }),
    });

    function merged(timed) {
      let clocks = { created: 0 };
      let row = {
        clothing: { ...BLANK_CLOTHING, type: 'hat' },
        photoKeys: ['a'],
        entries: [],
      };
      for (const [at, one] of timed) {
        const contest = new Contest(clocks, at + 1);
        row = mergeChange(contest, row, { ...one, entity });
        clocks = contest.clocks;
      }
      return {
        ...row,
        photoKeys: new Set(row.photoKeys),
        entries: new Set(row.entries),
      };
    }

    fc.assert(
      fc.property(
        fc.array(change, { maxLength: 6 }),
        fc.gen(),
        (changes, draw) => {
          const timed = [...changes.entries()];
          const shuffled = draw(fc.shuffledSubarray, timed, {
            minLength: timed.length,
          });
          expect(merged(shuffled)).toEqual(merged(timed));
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  },
);

test('a diff holds only what changed', () => {
  const home = memoryAccount();
  const [kept, dropped, added] = [newId(), newId(), newId()];
  const item = home.item(
    home.add('items', {
      name: 'Coat',
      purchasePriceMinor: 4800,
      photoKeys: [kept, dropped],
      clothing: { type: 'coat' },
    }),
  );
  expect(diff('items', item, JSON.parse(JSON.stringify(item)))).toBeNull();

  const change = diff('items', item, {
    ...item,
    currency: 'JPY',
    purchasePriceMinor: 48,
    photoKeys: [added, kept],
    clothing: { ...item.clothing, colour: 'red' },
  });
  expect(change.fields).toEqual({
    currency: 'JPY',
    clothing: { colour: 'red' },
  });
  home.save(change);
  expect(home.item(item.id)).toMatchObject({
    purchasePriceMinor: 48,
    photoKeys: [added, kept],
  });
  expect(mediaKeysOf(home.edits.at(-1))).toEqual([added]);
});

test('an edit applies whole or not at all', () => {
  const home = memoryAccount();
  const id = home.add('items', {
    name: 'Album',
    photoKeys: Array.from({ length: 8 }, newId),
  });
  const ninth = update('items', id, {}, { photos: { add: [newId()] } });
  expect(() => home.save(create('items', { name: 'Rug' }), ninth)).toThrow(
    'up to 8 photos',
  );
  expect(home.rows('items')).toHaveLength(1);
});

test('replaying a queue gives what editing gave, and shares what is untouched', () => {
  const home = memoryAccount();
  const start = home.replica;
  const ids = ['Top', 'Skirt', 'Hat'].map(name =>
    home.add('items', { name, estValueMinor: 500, warrantyEnd: '2030-01-01' }),
  );
  home.add('outfits', { name: 'Look', itemIds: ids });
  home.save(...ids.map(id => recordUse(id, TODAY, '2027-01-07T09:00:00Z')), {
    op: 'recordMonth',
  });
  home.save(update('items', ids[0], { currency: 'JPY' }));
  home.save(remove('items', ids[2]));

  const replayed = replayEdits(start, home.edits);
  expect(replayed).toEqual(home.replica);
  expect(Object.keys(replayed.history)).toEqual(ids.slice(0, 2));
  expect(replayed.tables.rooms).toBe(start.tables.rooms);
});

test('deleting many items writes their list once', () => {
  const home = memoryAccount();
  const [kept, ...going] = ['Lamp', 'Rug', 'Fan', 'Mug'].map(name => ({
    itemId: home.add('items', { name }),
  }));
  home.add('lists', {
    type: 'moving',
    title: 'Move',
    entries: [kept, ...going],
  });
  const { replica } = home;
  home.save(...going.map(({ itemId }) => remove('items', itemId)));
  expect(home.rows('lists')).toMatchObject([{ entries: [kept] }]);

  const write = vi.spyOn(Draft.prototype, 'write');
  replayEdits(replica, home.edits.slice(-1));
  const lists = write.mock.calls.flat().filter(one => one.entity === 'lists');
  write.mockRestore();
  expect(new Set(lists).size).toBe(1);
});
