import { beforeEach, describe, expect, it } from 'vitest';

import { memoryAccount, TODAY } from '../../../test/memoryAccount';
import { addDays } from '../../basics/dates';
import {
  create,
  forgetUse,
  newId,
  plansWith,
  recordUse,
  remove,
  update,
} from '../../records';
import { missingSlots } from '../pieces';

import {
  calendarMonth,
  changePlan,
  daysLogged,
  logUses,
  planLook,
  removeEntry,
  removeUse,
  wearLook,
  wornEntry,
} from '.';

const [YESTERDAY, TOMORROW] = [addDays(TODAY, -1), addDays(TODAY, 1)];
const [tee, jeans, shirt, boots] = [newId(), newId(), newId(), newId()];
const look = { itemIds: [tee, jeans] };
let home;

function perform({ changes, undo }) {
  home.save(...changes);
  return () => home.save(...undo);
}

const wear = (worn = look, day = TODAY) =>
  perform(wearLook(worn, day, home.replica));
const plan = (day, planned = look) =>
  perform(planLook(planned, day, home.replica));
const sell = id => home.save(update('items', id, { status: 'sold' }));
const saveOutfit = () => home.add('outfits', { name: 'Saturday', ...look });
const swapTop = id =>
  home.save(update('outfits', id, { itemIds: [shirt, jeans] }));
const entries = () => home.rows('calendarEntries');
const wears = () => [tee, jeans, shirt].map(id => home.item(id).useCount);

beforeEach(() => {
  home = memoryAccount();
  const types = {
    [tee]: 't-shirt',
    [jeans]: 'jeans',
    [shirt]: 'shirt',
    [boots]: 'boots',
  };
  for (const [id, type] of Object.entries(types))
    home.save(create('items', { name: type, clothing: { type } }, id));
});

describe('wearing a look', () => {
  it('logs every piece once, and can be undone and worn again', () => {
    const undo = wear();
    expect(wears()).toEqual([1, 1, 0]);
    expect(
      wearLook({ itemIds: [jeans, tee] }, TODAY, home.replica).changes,
    ).toEqual([]);
    undo();
    expect([wears(), entries()]).toEqual([[0, 0, 0], []]);
    wear();
    expect(wears()).toEqual([1, 1, 0]);
    expect(entries()).toMatchObject([{ date: TODAY, state: 'worn' }]);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'dates the uses of a past day on that day in %s',
    timeZone => {
      wear(look, YESTERDAY);
      const at = new Date(home.item(tee).lastUsedAt);
      expect(at.toLocaleDateString('sv', { timeZone })).toBe(YESTERDAY);
    },
  );

  it('turns a plan into a wear, and back', () => {
    plan(TODAY);
    expect(wears()).toEqual([0, 0, 0]);
    expect(planLook(look, TODAY, home.replica).changes).toEqual([]);
    const undo = wear();
    expect(entries()).toMatchObject([{ state: 'worn' }]);
    undo();
    expect(wears()).toEqual([0, 0, 0]);
    expect(entries()).toMatchObject([{ state: 'planned' }]);
  });

  it('leaves out what was sold by then', () => {
    sell(tee);
    wear(look, YESTERDAY);
    wear(entries()[0]);
    expect(wears()).toEqual([1, 2, 0]);
    expect(wornEntry(look, TODAY, home.replica).itemIds).toEqual([jeans]);
    sell(jeans);
    expect(wearLook(look, TOMORROW, home.replica).changes).toEqual([]);
  });

  it('makes one entry when two phones log or plan it', () => {
    const unaware = home.replica;
    wear();
    perform(wearLook({ itemIds: [jeans, tee] }, TODAY, unaware));
    const undoPlan = perform(planLook(look, TODAY, unaware));
    undoPlan();
    expect(wears()).toEqual([1, 1, 0]);
    expect(entries()).toMatchObject([{ state: 'worn' }]);
  });

  it('takes an edit queued by release 1.0.0, which lists the uses too', () => {
    const entry = create('calendarEntries', {
      ...look,
      date: TODAY,
      state: 'worn',
    });
    home.save(
      entry,
      ...look.itemIds.map(id => recordUse(id, TODAY, `${TODAY}T09:00:00Z`)),
    );
    expect(wears()).toEqual([1, 1, 0]);
    home.save(remove('calendarEntries', entry.id), forgetUse(tee, TODAY));
    expect(wears()).toEqual([0, 0, 0]);
  });
});

describe('taking a look back', () => {
  it('keeps the uses of that day’s other look', () => {
    wear();
    wear({ itemIds: [shirt, jeans] });
    const undo = perform(removeEntry(entries()[0]));
    expect(wears()).toEqual([0, 1, 1]);
    undo();
    expect(wears()).toEqual([1, 1, 1]);
    expect(entries()).toHaveLength(2);
  });

  it('keeps a piece’s own use, from before or from another phone', () => {
    const unaware = home.replica;
    perform(logUses([tee], TODAY, home.replica));
    wear();
    wear({ itemIds: [tee, shirt] });
    perform(logUses([shirt], TODAY, unaware));
    for (const entry of entries()) perform(removeEntry(entry));
    expect(wears()).toEqual([1, 0, 1]);
  });
});

describe('unticking a piece', () => {
  it('takes it out of the day’s look, and the look with its last piece', () => {
    wear();
    const undo = perform(removeUse(tee, TODAY, home.replica));
    expect(entries()).toMatchObject([{ itemIds: [jeans] }]);
    undo();
    expect([wears(), entries()]).toMatchObject([[1, 1, 0], [look]]);
    for (const id of look.itemIds) perform(removeUse(id, TODAY, home.replica));
    expect(entries()).toEqual([]);
  });

  it('and wearing its outfit again makes no second entry', () => {
    saveOutfit();
    wear();
    perform(removeUse(tee, TODAY, home.replica));
    wear();
    expect(entries()).toMatchObject([look]);
  });
});

describe('an outfit', () => {
  it('is followed by its plans, while past days stay as they were', () => {
    const id = saveOutfit();
    wear(look, YESTERDAY);
    plan(TODAY);
    const unaware = home.replica;
    sell(tee);
    swapTop(id);
    perform(planLook(look, TOMORROW, unaware));
    expect(entries().map(({ itemIds: [top] }) => top)).toEqual([
      tee,
      shirt,
      shirt,
    ]);
    wear(entries()[1]);
    expect(wears()).toEqual([1, 2, 1]);
  });

  it('is not followed by a plan that was changed for its day', () => {
    const id = saveOutfit();
    plan(TODAY);
    home.save(changePlan(entries()[0], [tee, boots], home.replica));
    swapTop(id);
    expect(entries()).toMatchObject([
      { itemIds: [tee, boots], outfitId: null },
    ]);
  });

  it('keeps its wears through a swap, those from before it was saved too', () => {
    wear(look, YESTERDAY);
    const id = saveOutfit();
    wear();
    plan(TOMORROW);
    swapTop(id);
    expect(daysLogged(id, entries())).toEqual([YESTERDAY, TODAY]);
  });
});

it('removes a plan that a deletion leaves with one piece, and says what others lack', () => {
  wear(look, YESTERDAY);
  plan(TODAY);
  plan(TOMORROW, { itemIds: [tee, jeans, boots] });
  expect(plansWith([tee], entries(), TODAY)).toMatchObject([
    { date: TODAY },
    { date: TOMORROW },
  ]);
  expect(missingSlots(look.itemIds.map(home.item))).toEqual([]);
  home.save(remove('items', tee));
  expect(entries()).toMatchObject([
    { date: YESTERDAY, itemIds: [jeans] },
    { date: TOMORROW, itemIds: [jeans, boots] },
  ]);
  expect(missingSlots([jeans, boots].map(home.item))).toEqual(['top']);
});

it('shows in the month a garment that was used outside any look', () => {
  wear();
  const useDays = { [tee]: [YESTERDAY, TODAY], [shirt]: ['2026-12-06', TODAY] };
  const { weeks, worn } = calendarMonth(TODAY, entries(), useDays);
  expect(worn).toBe(2);
  expect(weeks.flat().filter(day => day?.state)).toMatchObject([
    { day: YESTERDAY, state: 'worn', alsoWorn: [tee] },
    { day: TODAY, state: 'worn', alsoWorn: [shirt] },
  ]);
});
