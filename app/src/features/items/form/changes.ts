import { pick } from 'es-toolkit/object';

import { relabel } from '@almirah/core/belongings/currency';
import { clearedWithValue, standingMark } from '@almirah/core/belongings/value';
import {
  create,
  diff,
  removeValues,
  setValue,
  type Undoable,
  update,
} from '@almirah/core/records';
import { CUTOUT_FIELDS, cutoutSourceOf } from '@almirah/core/schemas';

import { readForm } from './readForm';
import type { FormContext, ItemValues, Origin } from './values';

/** An estimate that went with its grounds takes none of the owner's values along. */
function clearing(
  { item, valuations }: ReturnType<typeof relabel>,
  { estimated }: ItemValues,
  { today }: FormContext,
): Undoable {
  if (valuations.length === 0) {
    const changes = [update('items', item.id, { estValueMinor: null })];
    return { changes, undo: [] };
  }
  const cleared = clearedWithValue(item, valuations, today).filter(
    ({ source }) => source === 'ai' || !estimated.includes('value'),
  );
  return removeValues(item, cleared);
}

/** What Save stores. `undo` brings back any values that it removes. */
export function changesOf(
  values: ItemValues,
  context: FormContext,
  origin?: Origin,
): Undoable & { id: string } {
  const { currency, revalued } = values;
  const {
    estValueMinor: valueMinor = null,
    estConfidence: confidence,
    ...fields
  } = readForm(values, context).fields;

  if (origin?.editing) {
    const { id } = origin.item;
    const sureness = pick(fields, [
      'resaleConfidence',
      'replacementConfidence',
    ]);
    const relabelled = relabel(
      { ...origin.item, ...sureness },
      currency,
      origin.history,
    );
    const edit = diff('items', origin.item, fields);
    let value: Undoable = { changes: [], undo: [] };
    if (revalued && valueMinor === null)
      value = clearing(relabelled, values, context);
    if (revalued && valueMinor !== null)
      value.changes = setValue({ id, currency }, valueMinor, { confidence });
    return {
      id,
      ...value,
      changes: [
        ...relabelled.changes,
        ...(edit ? [edit] : []),
        ...value.changes,
      ],
    };
  }

  const from = origin?.item;
  const cutout = from?.clothing && {
    ...pick(from.clothing, CUTOUT_FIELDS),
    cutoutSource: cutoutSourceOf(from),
  };
  const creation = create('items', {
    ...fields,
    touchUps: from?.touchUps ?? [],
    clothing: fields.clothing && { ...fields.clothing, ...cutout },
  });
  const { id } = creation;
  // A copied value is as old as the one that it was copied from.
  const at =
    origin && !revalued
      ? standingMark(origin.item, origin.history.estimates, context.today)?.at
      : undefined;
  const value =
    valueMinor === null
      ? []
      : setValue({ id, currency }, valueMinor, { confidence, at });
  return { id, changes: [creation, ...value], undo: [] };
}
