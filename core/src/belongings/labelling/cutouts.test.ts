import { expect, it } from 'vitest';

import { memoryAccount } from '../../../test/memoryAccount';
import { newId, update } from '../../records';

import { needsCutout, saveTouchUp, shownCutout, touchUpOf } from '.';

const [front, back, automatic] = [newId(), newId(), newId()];
const made = () => ({ key: newId(), width: 1, height: 2, turn: 0 });
const mend = { photo: front, edits: { turn: 90 }, useOriginal: false };
const NONE = { cutoutKey: null, cutoutAspect: null, cutoutSource: null };

/** A coat as 1.0.0 stored it: with a cut-out, and no word of its source. */
function coat() {
  const home = memoryAccount();
  const id = home.add('items', {
    name: 'Coat',
    photoKeys: [front, back],
    clothing: { cutoutKey: automatic, cutoutAspect: 1 },
  });
  const item = () => home.item(id);
  item().clothing.cutoutSource = null;
  const save = changes => (home.save(...changes), item());
  return { item, save, set: fields => save([update('items', id, fields)]) };
}

it('goes with its own photo, wherever that was moved, and with no other', () => {
  const { set } = coat();
  expect(needsCutout(set({ photoKeys: [back, front] }))).toBe(true);
  expect(set({ photoKeys: [newId(), front] }).clothing).toMatchObject({
    cutoutKey: automatic,
    cutoutSource: front,
  });
  expect(set({ photoKeys: [back] }).clothing).toMatchObject(NONE);
  expect(coat().set({ photoKeys: [back] }).clothing).toMatchObject(NONE);
});

it('stays when it is sent again with new photos', () => {
  const { clothing } = coat().set({
    photoKeys: [back],
    clothing: { cutoutKey: automatic },
  });
  expect(clothing).toMatchObject({ cutoutKey: automatic, cutoutSource: back });
});

it('is not taken once the owner has chosen the original, until the photo is replaced', () => {
  const { item, save, set } = coat();
  save(saveTouchUp(item(), { ...mend, useOriginal: true }).changes);
  expect(needsCutout(set({ purchasePriceMinor: 100 }))).toBe(false);
  expect(set({ clothing: shownCutout(front, made()) }).clothing).toMatchObject(
    NONE,
  );
  expect(needsCutout(set({ photoKeys: [back] }))).toBe(true);
  expect(item().touchUps).toEqual([]);
});

it.each([
  ['a mend', mend, made()],
  ['the original', { ...mend, useOriginal: true }, undefined],
])('comes back, strokes and all, when %s is undone', (_, touchUp, cutout) => {
  const { item, save } = coat();
  const { changes, undo } = saveTouchUp(item(), touchUp, cutout);
  expect(save(changes)).toMatchObject({
    touchUps: [touchUp],
    clothing: { cutoutKey: cutout?.key ?? null },
  });
  expect(save(undo).clothing).toMatchObject({
    cutoutKey: automatic,
    cutoutAspect: 1,
    cutoutSource: front,
  });
  expect(touchUpOf(item(), front)).toEqual({
    photo: front,
    edits: {},
    useOriginal: false,
  });
});
