import { beforeEach, expect, it } from 'vitest';

import { newReplica } from '../../../test/newReplica';
import { addDays, localDay } from '../../basics/dates';
import { applyEdit, create, makeEdit, newId, recordUse } from '../../records';

import { planLook, removeEntry, wearLook } from '.';

const NOW = new Date(2030, 3, 15, 0, 30);
const now = NOW.toISOString();
const today = localDay(NOW);
const [tee, jeans, shirt] = [newId(), newId(), newId()];
const look = { itemIds: [tee, jeans] };
let replica;

function apply(changes) {
  replica = applyEdit(replica, makeEdit(replica, changes, { now, today }));
}

function perform({ changes, undo }) {
  apply(changes);
  return () => apply(undo);
}

const entries = () => Object.values(replica.tables.calendarEntries);
const wears = () =>
  [tee, jeans, shirt].map(id => replica.tables.items[id].useCount);
const log = () => ({
  entries: entries(),
  useDays: Object.fromEntries(
    Object.entries(replica.history).map(([id, { uses }]) => [id, uses]),
  ),
});

beforeEach(() => {
  replica = newReplica(now);
  apply(
    [tee, jeans, shirt].map(id =>
      create('items', { name: 'Garment', clothing: {} }, id),
    ),
  );
});

it('logs every piece once, and can be undone and worn again', () => {
  const undo = perform(wearLook(look, today, log(), NOW));
  expect(wears()).toEqual([1, 1, 0]);
  expect(
    wearLook({ itemIds: [jeans, tee] }, today, log(), NOW).changes,
  ).toEqual([]);
  undo();
  expect([wears(), entries()]).toEqual([[0, 0, 0], []]);
  perform(wearLook(look, today, log(), NOW));
  expect(wears()).toEqual([1, 1, 0]);
  expect(entries()).toMatchObject([{ date: today, state: 'worn' }]);
});

it('shares its events with "Used today", which undo leaves alone', () => {
  apply([recordUse(tee, today, now)]);
  const undo = perform(wearLook(look, today, log(), NOW));
  expect(wears()).toEqual([1, 1, 0]);
  undo();
  expect(wears()).toEqual([1, 0, 0]);
});

it('dates the uses of a past day on that day', () => {
  const day = addDays(today, -3);
  perform(wearLook(look, day, log(), NOW));
  expect(localDay(replica.tables.items[tee].lastUsedAt)).toBe(day);
});

it('turns a plan into a wear, and back', () => {
  perform(planLook(look, today, log()));
  expect(wears()).toEqual([0, 0, 0]);
  expect(planLook(look, today, log()).changes).toEqual([]);
  const undo = perform(wearLook(look, today, log(), NOW));
  expect(entries()).toMatchObject([{ state: 'worn' }]);
  undo();
  expect(entries()).toMatchObject([{ state: 'planned' }]);
});

it('removes a look but keeps the uses of that day’s other look', () => {
  perform(wearLook(look, today, log(), NOW));
  const [first] = entries();
  perform(wearLook({ itemIds: [shirt, jeans] }, today, log(), NOW));
  const undo = perform(removeEntry(first, log(), NOW));
  expect(wears()).toEqual([0, 1, 1]);
  undo();
  expect(wears()).toEqual([1, 1, 1]);
  expect(entries()).toHaveLength(2);
});
