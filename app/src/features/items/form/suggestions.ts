import { omit, omitBy } from 'es-toolkit/object';

import { hasAutomaticName, kindById } from '@almirah/core/catalogue';

import { describedBy } from './description';
import { followEstimates } from './estimates';
import {
  categoryOf,
  describingInputs,
  type FormContext,
  type InputName,
  type Inputs,
  type ItemValues,
  type Seen,
} from './values';

/** Brings every input that the owner has left alone into line with the rest. */
function follow(
  before: ItemValues,
  values: ItemValues,
  context: FormContext,
): ItemValues {
  const inputs = describingInputs(describedBy(values, context), context);
  const untouched = omitBy(inputs, (_, name) => Boolean(values.changes[name]));
  return followEstimates(before, { ...values, ...untouched }, context);
}

/** The owner's earlier inputs that a new one takes back. */
function overruled(
  values: ItemValues,
  name: InputName,
  context: FormContext,
): InputName[] {
  if (name === 'type') return ['kindId'];
  if (name !== 'kindId') {
    return values.changes.type && !describedBy(values, context).clothing
      ? ['type']
      : [];
  }
  const names: InputName[] = ['type'];
  if (values.name.trim() === '') names.push('name');
  if (kindById(values.kindId)?.garment) return names;
  if (categoryOf(values, context)?.isClothing) names.push('categoryId');
  return [...names, 'inWardrobe'];
}

/** From here on the input is the owner's, whoever filled it before. */
export function withInput<K extends InputName>(
  values: ItemValues,
  name: K,
  value: Inputs[K],
  context: FormContext,
): ItemValues {
  const next: ItemValues = {
    ...values,
    [name]: value,
    changes: { ...values.changes, [name]: (values.changes[name] ?? 0) + 1 },
    estimated: values.estimated.filter(other => other !== name),
    revalued: values.revalued || name === 'value',
  };
  // A price keeps its number in another currency, and so do estimates made from it.
  if (name === 'currency' && values.price) return next;
  next.changes = omit(next.changes, overruled(next, name, context));
  if (next.seen?.key && !next.photoKeys.includes(next.seen.key))
    next.seen = null;
  return follow(values, next, context);
}

/** `asked` is the form as it was when the call began. */
export function withSeen(
  values: ItemValues,
  asked: ItemValues,
  seen: Seen,
  context: FormContext,
): ItemValues {
  const { began, changes } = values;
  // A name that was cleared before asking is there to be filled.
  const isCleared =
    Boolean(changes.name) &&
    changes.name === asked.changes.name &&
    values.name.trim() === '';
  const isNamedByOldPhoto =
    Boolean(changes.photoKeys) && !changes.name && hasAutomaticName(began);
  const next = {
    ...values,
    seen,
    isSeenAfresh: isCleared || isNamedByOldPhoto,
    changes: isCleared ? omit(changes, ['name']) : changes,
  };
  return follow(values, next, context);
}
