import type { Fields, Item, ValuePoint } from '../../schemas';
import { firstEstimateId, monthlyPointId, valueEditPointId } from '../ids';
import {
  addRow,
  dropRow,
  idsInEdit,
  recordFields,
  saveRow,
  type Step,
} from '../step';
import { bookValue, clearedWithValue } from '../value';

import type { Rules } from './types';
import { monthlyValue } from './valuePoints';

// An item's valuations are its manual and AI value points. Its `estValueMinor`
// only repeats the latest, and setting that is a way to add or clear them.

const valued = idsInEdit(
  change =>
    change.op === 'create' &&
    change.entity === 'valuePoints' &&
    change.fields.source !== 'depreciation' &&
    change.fields.itemId,
);

/** An estimate that names no confidence has the least. */
function withLatestValue({ draft }: Step, item: Item): Item {
  const latest = draft.estimates(item.id).at(-1);
  const estValueMinor = latest?.valueMinor ?? null;
  const estConfidence =
    latest?.source === 'ai' ? (latest.confidence ?? 'low') : null;
  return estValueMinor === item.estValueMinor &&
    estConfidence === item.estConfidence
    ? item
    : { ...item, estValueMinor, estConfidence };
}

/** With no book value, the month's point may repeat a value that was taken back. */
function correctMonth(step: Step, item: Item, gone: ValuePoint[]): void {
  const { draft, today } = step;
  if (bookValue(item, today) !== null) return;
  const id = monthlyPointId(item.id, today);
  const point = draft.get('valuePoints', id, item.id);
  if (!point || !gone.some(each => each.valueMinor === point.valueMinor))
    return;
  const valueMinor = monthlyValue(item, () => draft.estimates(item.id), today);
  if (valueMinor === null) dropRow(step, 'valuePoints', point);
  else saveRow(step, 'valuePoints', { ...point, valueMinor });
}

/** An estimate for want of a value goes once it turns out that the owner had given one. */
function dropUncalledFor(step: Step, item: Item): void {
  const points = step.draft.estimates(item.id);
  if (points.length < 2) return;
  const id = firstEstimateId(item.id);
  const estimate = points.find(point => point.id === id);
  if (!estimate) return;
  const wasValued = points.some(
    point => point.source === 'manual' && point.updatedAt < estimate.updatedAt,
  );
  if (!wasValued) return;
  dropRow(step, 'valuePoints', estimate);
  correctMonth(step, item, [estimate]);
}

function withValueCleared(step: Step, item: Item): Item {
  // Whoever cleared it cannot have meant a value that was given afterwards.
  const known = step.draft
    .estimates(item.id)
    .filter(point => point.updatedAt <= step.instant);
  const gone = clearedWithValue(item, known, step.today);
  for (const point of gone) dropRow(step, 'valuePoints', point);
  const cleared = withLatestValue(step, item);
  correctMonth(step, cleared, gone);
  return cleared;
}

/** Turns a change of `estValueMinor` into one of the item's valuations. */
export function withValueEdit(
  step: Step,
  edited: Item,
  isNew: boolean,
  given: Fields<'items'>,
): Item {
  const item = { ...edited, estConfidence: given.estConfidence ?? null };
  if (valued(step).has(item.id)) return item;
  if (item.estValueMinor === null) return withValueCleared(step, item);
  addRow(step, 'valuePoints', {
    ...recordFields(step, valueEditPointId(item.id, step.editId)),
    itemId: item.id,
    at: step.today,
    valueMinor: item.estValueMinor,
    source: item.estConfidence ? 'ai' : 'manual',
    confidence: item.estConfidence,
  });
  if (isNew) return item;
  dropUncalledFor(step, item);
  return withLatestValue(step, item);
}

export const valuePointRules: Rules<'valuePoints'> = {
  // An estimate may come just after the item's copy, which says how sure it is.
  defaults({ draft, today }, { itemId = '', source, valueMinor }) {
    const item = source === 'ai' ? draft.get('items', itemId) : undefined;
    const isCopied = item && item.estValueMinor === valueMinor;
    return { at: today, confidence: isCopied ? item.estConfidence : null };
  },

  changed(step, point, isNew) {
    // A recovered item brings its own copy of the latest value.
    if (step.mode === 'recovered' || point.source === 'depreciation') return;
    const held = step.draft.get('items', point.itemId);
    if (!held) return;

    // One that is put back takes its old place among the values of its day.
    if (isNew && point.createdAt < point.updatedAt) {
      const instant = point.createdAt;
      const restored = { ...point, updatedAt: instant };
      saveRow({ ...step, instant }, 'valuePoints', restored);
    }
    if (isNew) dropUncalledFor(step, held);
    const item = withLatestValue(step, held);
    if (item !== held) saveRow(step, 'items', item);
    if (!isNew) correctMonth(step, item, [point]);
  },
};
