import { uniq } from 'es-toolkit/array';
import { expect } from 'vitest';

import { addDays } from '../../src/basics/dates';
import { create, remove, update } from '../../src/records';
import { isGarment, isOwned } from '../../src/schemas';
import {
  changePlan,
  logUses,
  planLook,
  removeEntry,
  removeUse,
  wearLook,
} from '../../src/wardrobe/calendar';
import { idsOf, lookKey } from '../../src/wardrobe/pieces';

import type { Area, Screen } from './area';

// A small closet and few days, so that looks often meet.

const addGarment = () => create('items', { name: 'Garment', clothing: {} });
const closetOf = ({ tables }) =>
  idsOf(Object.values(tables.items).filter(isGarment));
const entriesOf = ({ tables }) => Object.values(tables.calendarEntries);
const dayAndLook = ({ date, itemIds }) => `${date} ${lookKey(itemIds)}`;
const usesOf = ({ history }) =>
  Object.entries(history)
    .flatMap(([id, { uses }]) => uses.map(day => `${day} ${id}`))
    .sort();

const garment = ({ records, pick }: Screen) => pick(closetOf(records));
const outfit = ({ records, pick }: Screen) =>
  pick(Object.values(records.tables.outfits));
const entry = ({ records, pick }: Screen) => pick(entriesOf(records));
const pastDay = ({ today, pick }: Screen) => addDays(today, pick([0, 0, -1]));

function pieces({ records, pick }: Screen) {
  const itemIds = [];
  for (let left = pick([2, 2, 3]); left > 0; left--)
    itemIds.push(pick(closetOf(records).filter(id => !itemIds.includes(id))));
  return itemIds;
}

function look(screen: Screen) {
  const saved = outfit(screen);
  const known = [
    saved && { ...saved, outfitId: saved.id },
    entry(screen),
    null,
  ];
  return screen.pick(known) ?? { itemIds: pieces(screen) };
}

/** The uses that the owner logged one by one, and has not removed since. */
function ticked({ edits, replica }) {
  const uses = new Map();
  const changes = edits.flatMap(edit => edit.changes);
  for (const { op, entity, id, fields } of changes) {
    if (entity !== 'usageEvents') continue;
    if (op === 'delete') uses.delete(id);
    else if (replica.tables.items[fields.itemId])
      uses.set(id, `${fields.day} ${fields.itemId}`);
  }
  return [...uses.values()];
}

export const wears: Area = {
  furnish: home => home.save(...Array.from({ length: 4 }, addGarment)),

  actions: {
    wear: screen => wearLook(look(screen), pastDay(screen), screen.records),
    wearToday(screen) {
      const { records, today } = screen;
      const result = wearLook(look(screen), today, records);
      const logged = result.changes
        .flatMap(({ fields }) => fields.itemIds)
        .filter(id => !records.history[id]?.uses.includes(today));
      expect(logged.filter(id => !isOwned(records.tables.items[id]))).toEqual(
        [],
      );
      return result;
    },
    plan: screen =>
      planLook(
        look(screen),
        addDays(screen.today, screen.pick([0, 1])),
        screen.records,
      ),
    changePlan(screen) {
      const plan = entry(screen);
      if (plan?.state !== 'planned') return undefined;
      return { changes: [changePlan(plan, pieces(screen), screen.records)] };
    },
    removeEntry(screen) {
      const chosen = entry(screen);
      return chosen && removeEntry(chosen);
    },
    tick: screen =>
      logUses(pieces(screen).slice(1), pastDay(screen), screen.records),
    untick: screen =>
      removeUse(garment(screen), pastDay(screen), screen.records),
    saveOutfit: screen => ({
      changes: [create('outfits', { name: 'Outfit', itemIds: pieces(screen) })],
    }),
    changeOutfit(screen) {
      const id = outfit(screen)?.id;
      return (
        id && { changes: [update('outfits', id, { itemIds: pieces(screen) })] }
      );
    },
    deleteOutfit(screen) {
      const id = outfit(screen)?.id;
      return id && { changes: [remove('outfits', id)] };
    },
    sellOrRestore(screen) {
      const { id, status, disposedOn } =
        screen.records.tables.items[garment(screen)];
      return {
        changes: [
          update('items', id, { status: disposedOn ? 'active' : 'sold' }),
        ],
        undo: [update('items', id, { status, disposedOn })],
      };
    },
    replaceGarment: screen => ({
      changes: [remove('items', garment(screen)), addGarment()],
    }),
  },

  check(home) {
    const { tables, history } = home.replica;
    const entries = entriesOf(home.replica);
    const worn = entries
      .filter(({ state }) => state === 'worn')
      .flatMap(({ date, itemIds }) => itemIds.map(id => `${date} ${id}`));
    expect(usesOf(home.replica)).toEqual(
      uniq([...worn, ...ticked(home)]).sort(),
    );
    expect(entries.map(dayAndLook)).toEqual(uniq(entries.map(dayAndLook)));

    for (const { id, useCount } of home.rows('items'))
      expect(useCount).toBe(history[id]?.uses.length ?? 0);
    for (const { state, date, itemIds, outfitId } of entries) {
      if (state === 'worn') continue;
      expect(itemIds.filter(id => !tables.items[id])).toEqual([]);
      if (outfitId && date >= home.today)
        expect(lookKey(itemIds)).toBe(
          lookKey(tables.outfits[outfitId].itemIds),
        );
    }
  },

  shown: records => ({
    uses: usesOf(records),
    looks: entriesOf(records)
      .map(it =>
        [dayAndLook(it), it.state, it.outfitId, lookKey(it.usedAlone)].join(),
      )
      .sort(),
  }),
};
