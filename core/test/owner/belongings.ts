import { pick as only } from 'es-toolkit/object';
import { expect } from 'vitest';

import {
  correct,
  DESCRIBING,
  saveTouchUp,
  shownCutout,
  touchUpOf,
} from '../../src/belongings/labelling';
import {
  create,
  diff,
  newId,
  removeValues,
  setValue,
  update,
} from '../../src/records';
import {
  clearedWithValue,
  currentAmount,
  withStandingValue,
} from '../../src/records/value';
import { showsOriginal } from '../../src/schemas';

import type { Area, Screen } from './area';

const SERIAL = 'valued';
/** The photo that each cut-out was really made from. */
const madeFrom = new Map<string, string>();

const itemsOf = ({ tables }) =>
  Object.values(tables.items).filter(item => item.serial === SERIAL);
const valuationsOf = ({ history }, { id }) => history[id]?.estimates ?? [];

function cutOut(photo) {
  const key = newId();
  madeFrom.set(key, photo);
  return { key, width: 1, height: 2, turn: 0 };
}

/** An action on one of this area's items, which other areas may have deleted. */
const onItem = act => (screen: Screen) => {
  const item = screen.pick(itemsOf(screen.records));
  return item && act(item, screen, valuationsOf(screen.records, item));
};

const setPhotos = arrange =>
  onItem(item => {
    const change = diff('items', item, { photoKeys: arrange(item.photoKeys) });
    return change ? { changes: [change] } : undefined;
  });

export const belongings: Area = {
  furnish: home =>
    home.save(
      ...[{ name: 'Lamp', purchaseDate: home.today }, { name: 'Red coat' }].map(
        fields =>
          create('items', {
            ...fields,
            serial: SERIAL,
            purchasePriceMinor: 40,
            photoKeys: [newId(), newId()],
          }),
      ),
    ),

  actions: {
    setValue: onItem((item, { pick }) => ({
      changes: setValue(item, pick([333, 900, 5000]), {
        confidence: pick([null, 'med']),
      }),
    })),
    patchValue: onItem(({ id }, { pick }) => ({
      changes: [update('items', id, { estValueMinor: pick([null, 70]) })],
    })),
    clearValue: onItem((item, { today }, valuations) =>
      removeValues(item, clearedWithValue(item, valuations, today)),
    ),
    removeValue: onItem(
      (item, { pick }, valuations) =>
        valuations[0] && removeValues(item, [pick(valuations)]),
    ),
    addPhoto: setPhotos(keys => [...keys.slice(-2), newId()]),
    removeCover: setPhotos(keys => keys.slice(1)),
    reorderPhotos: setPhotos(keys => [...keys].reverse()),
    cutOut: onItem(({ id, photoKeys: [cover], clothing }) =>
      cover && clothing
        ? {
            changes: [
              update('items', id, {
                clothing: shownCutout(cover, cutOut(cover)),
              }),
            ],
          }
        : undefined,
    ),
    touchUp: onItem((item, { pick }) => {
      const [photo] = item.photoKeys;
      const useOriginal = pick([false, false, true]);
      const edits = { turn: pick([90, 180]) };
      return (
        photo &&
        saveTouchUp(
          item,
          { photo, edits, useOriginal },
          useOriginal ? undefined : cutOut(photo),
        )
      );
    }),
    correct: onItem((item, { pick, records }) => {
      const said = item.clothing
        ? [
            { kindId: 'parka' },
            { clothing: { type: 'shorts' } },
            { clothing: { colour: 'navy' } },
          ]
        : [{ kindId: 'toaster' }, { name: 'Old sofa' }];
      return correct(
        [item],
        pick(said),
        Object.values(records.tables.categories),
      );
    }),
  },

  check({ replica, today }) {
    for (const item of itemsOf(replica)) {
      const valuations = valuationsOf(replica, item);
      const inForm = withStandingValue(item, valuations, today).estValueMinor;
      const unvalued = currentAmount(
        { ...item, estValueMinor: null },
        [],
        today,
      );
      expect(inForm ?? unvalued).toBe(currentAmount(item, valuations, today));
      expect(item.estValueMinor).toBe(valuations.at(-1)?.valueMinor ?? null);

      const { cutoutKey = null, cutoutSource = null } = item.clothing ?? {};
      expect(cutoutSource).toBe(madeFrom.get(cutoutKey) ?? null);
      if (showsOriginal(item)) expect(cutoutKey).toBeNull();
      for (const photo of [
        cutoutSource ?? [],
        item.touchUps.map(each => each.photo),
      ].flat())
        expect(item.photoKeys).toContain(photo);
    }
  },

  shown: records =>
    itemsOf(records).map(item => ({
      ...only(item, [...DESCRIBING, 'estValueMinor', 'estConfidence']),
      values: valuationsOf(records, item).map(mark =>
        only(mark, ['at', 'source', 'valueMinor']),
      ),
      touchUps: item.photoKeys.map(photo => touchUpOf(item, photo)),
    })),
};
