import { expect, test } from 'vitest';

import { addDays, localDay } from '@almirah/core/basics/dates';
import {
  logUses,
  removeEntry,
  wearLook,
} from '@almirah/core/wardrobe/calendar';

import { sharedServer } from './support/fixtures';

const server = sharedServer();
const today = localDay();
const yesterday = addDays(today, -1);

async function openCloset() {
  const owner = await server.signIn();
  const ids = [];
  for (const name of ['Tee', 'Jeans', 'Shirt'])
    ids.push((await owner.add('/items', { name, clothing: {} })).id);
  const days = async () => {
    const { history } = await owner.pull();
    return ids.map(id => history[id]?.uses ?? []);
  };
  return { owner, ids, days };
}

test('two phones that log one look make one entry, which spares a piece’s own use', async () => {
  const { owner, ids, days } = await openCloset();
  const unaware = await owner.pull();
  for (const itemIds of [ids, ids.toReversed()])
    await owner.send(wearLook({ itemIds }, today, unaware).changes);
  await owner.send(logUses([ids[0]], today, unaware).changes);

  const entries = await owner.rows('/calendar-entries');
  expect(entries).toHaveLength(1);
  const { changes, undo } = removeEntry(entries[0]);
  await owner.send(changes);
  expect(await days()).toEqual([[today], [], []]);
  await owner.send(undo);
  expect(await days()).toEqual([[today], [today], [today]]);
});

test('the calendar and the uses follow each other over REST', async () => {
  const { owner, ids, days } = await openCloset();
  const { id } = await owner.add('/calendar-entries', {
    date: today,
    itemIds: ids,
  });
  const path = `/calendar-entries/${id}`;
  await owner.patch(`/items/${ids[2]}`, { status: 'sold' });
  await owner.patch(path, { state: 'worn' });
  expect(await days()).toEqual([[today], [today], []]);
  await owner.patch(path, { date: yesterday });
  expect(await days()).toEqual([[yesterday], [yesterday], []]);

  const [use] = await owner.rows(`/usage-events?itemId=${ids[0]}`);
  await owner.patch(`/usage-events/${use.id}`, { day: today });
  expect((await owner.get(path)).body.itemIds).toEqual([ids[1]]);
  await owner.delete(path);
  expect(await days()).toEqual([[today], [], []]);
});

test('a plan follows its outfit until it is given pieces of its own', async () => {
  const { owner, ids } = await openCloset();
  const [tee, jeans, shirt] = ids;
  const itemIds = [tee, jeans];
  const outfit = await owner.add('/outfits', { name: 'Saturday', itemIds });
  const { id } = await owner.add('/calendar-entries', {
    date: addDays(today, 1),
    itemIds,
    outfitId: outfit.id,
  });
  const path = `/calendar-entries/${id}`;

  await owner.patch(`/outfits/${outfit.id}`, { itemIds: [shirt, jeans] });
  expect((await owner.get(path)).body.itemIds).toEqual([shirt, jeans]);
  expect((await owner.patch(path, { itemIds })).body).toMatchObject({
    itemIds,
    outfitId: null,
  });
});
