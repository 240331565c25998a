import { expect, it } from 'vitest';

import { partWith } from '@almirah/core/belongings/status';
import { remove, setValue, update } from '@almirah/core/records';

import { sharedServer } from '../../server/test/support/fixtures';

import { backUp } from './support/backUp';
import { aMinutePasses } from './support/clock';
import { TestPhone } from './support/testPhone';
import { JOURNALS } from './support/twoPhones';

const server = sharedServer();

/** Six chairs, known to two phones that are offline. */
async function sixChairs() {
  const owner = await server.signIn();
  const { id } = await owner.add('/items', {
    name: 'Dining chair',
    quantity: 6,
    purchasePriceMinor: 60_000,
    estValueMinor: 30_000,
  });
  const a = await TestPhone.away(server, owner);
  const b = await TestPhone.away(server, owner);

  async function part(phone, quantity, status) {
    const parting = partWith(phone.items[id], quantity, { status });
    await phone.account.save(parting.changes);
    return parting;
  }
  async function meet() {
    for (const phone of [a, b, a]) await phone.visit();
    expect([a.state.records.queue, b.state.records.queue]).toEqual([[], []]);
    expect(a.account.records()).toEqual(b.account.records());
    const { history } = a.account.records();
    return Object.values(a.items)
      .map(item => [
        item.status,
        item.quantity,
        item.purchasePriceMinor,
        ...history[item.id].estimates.map(mark => mark.valueMinor),
      ])
      .sort();
  }
  return { owner, id, a, b, part, meet };
}

it('two phones that each part with some leave six chairs in all', async () => {
  const { a, b, part, meet } = await sixChairs();
  const { undo } = await part(b, 1, 'donated');
  await part(a, 2, 'sold');
  expect(await meet()).toEqual([
    ['active', 3, 30_000, 15_000],
    ['donated', 1, 10_000, 5000],
    ['sold', 2, 20_000, 10_000],
  ]);

  await b.account.save(undo);
  expect(await meet()).toEqual([
    ['active', 4, 40_000, 20_000],
    ['sold', 2, 20_000, 10_000],
  ]);
});

it('a phone parts with no more than another has left', async () => {
  const { a, b, part, meet } = await sixChairs();
  await part(a, 5, 'sold');
  const { changes } = await part(b, 2, 'donated');
  await b.account.save([
    update('items', changes[0].some.id, { condition: 'fair' }),
  ]);
  expect(await meet()).toEqual([
    ['donated', 1, 10_000, 5000],
    ['sold', 5, 50_000, 25_000],
  ]);
});

it.each(['before', 'after'])(
  'amounts typed %s a sale that the phone has not heard of are shared with it',
  async when => {
    const { id, a, b, part, meet } = await sixChairs();
    if (when === 'after') await part(a, 2, 'sold');
    await part(b, 1, 'donated');
    await b.account.save([
      update('items', id, { purchasePriceMinor: 1001 }),
      ...setValue(b.items[id], 500),
    ]);
    if (when === 'before') {
      aMinutePasses();
      await part(a, 2, 'sold');
    }
    expect(await meet()).toEqual([
      ['active', 3, 601, 15_000, 300],
      ['donated', 1, 10_000, 5000],
      ['sold', 2, 400, 10_000, 200],
    ]);
  },
);

it('an amount typed for four is raised to the six that another phone has made of them', async () => {
  const { id, a, b, part, meet } = await sixChairs();
  const { undo } = await part(a, 2, 'sold');
  await meet();
  await a.account.save(undo);
  await a.visit();
  await b.account.save([update('items', id, { purchasePriceMinor: 400 })]);
  expect(await meet()).toEqual([['active', 6, 600, 30_000]]);
});

it.each([
  ['before', 8, 6],
  ['after', 4, 4],
])(
  'a count typed %s a sale means the same, though they arrive the other way round',
  async (when, quantity, left) => {
    const { id, a, b, part, meet } = await sixChairs();
    const count = phone =>
      phone.account.save([update('items', id, { quantity })]);
    await (when === 'before' ? count(b) : part(b, 2, 'sold'));
    aMinutePasses();
    await (when === 'before' ? part(a, 2, 'sold') : count(a));
    expect(await meet()).toEqual([
      ['active', left, 40_000, 20_000],
      ['sold', 2, 20_000, 10_000],
    ]);
  },
);

it('nothing is split off an item that another phone deleted', async () => {
  const { id, a, b, part, meet } = await sixChairs();
  await a.account.save([remove('items', id)]);
  await part(b, 2, 'sold');
  expect(await meet()).toEqual([]);
});

it('the API splits off some, and refuses all, more or half of one', async () => {
  const owner = await server.signIn();
  const { id } = await owner.add('/items', {
    name: 'Mug',
    quantity: 3,
    purchasePriceMinor: 1000,
  });
  const path = `/items/${id}/split`;
  for (const quantity of [3, 4, 0, 1.5, undefined]) {
    const { body } = await owner.post(path, { quantity });
    expect(Object.keys(body.error.fields)).toEqual(['quantity']);
  }
  expect(await owner.add(path, { quantity: 1, status: 'sold' })).toMatchObject({
    lotId: id,
    quantity: 1,
    status: 'sold',
    purchasePriceMinor: 333,
  });
  expect((await owner.get(`/items/${id}`)).body).toMatchObject({
    quantity: 2,
    status: 'active',
    purchasePriceMinor: 667,
  });
});

it.each(JOURNALS)(
  'a sale of some that a restore lost is made again, once, %s',
  async (_name, prepare) => {
    const { owner, id, a, b, part, meet } = await sixChairs();
    const restore = await backUp(server, owner);
    await part(a, 2, 'sold');
    const sold = await meet();
    await restore();
    await Promise.all([a, b].map(prepare));
    expect(await meet()).toEqual(sold);
    const lots = (await owner.rows('/items')).map(({ lotId }) => lotId);
    expect(new Set(lots)).toEqual(new Set([null, id]));
  },
);

it('refuses an edit that would be shared out into too many changes', async () => {
  const owner = await server.signIn();
  const item = await owner.add('/items', { name: 'Nail', quantity: 900 });
  const sale = () => partWith(item, 1, { status: 'sold' }).changes[0];
  await owner.send(Array.from({ length: 200 }, sale));
  const pricing = update(
    'items',
    item.id,
    { purchasePriceMinor: 900 },
    { apartFrom: {} },
  );
  await expect(owner.send(Array(200).fill(pricing))).rejects.toThrow(
    'too many records',
  );
});
