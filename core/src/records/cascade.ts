import { ENTITIES, type Entity, type Row } from '../schemas';

import { DEFINITIONS } from './definitions';
import { EditError } from './editError';
import type { Target } from './references';
import { RULES } from './rules';
import { starterCategory } from './rules/categories';
import { dropRow, saveRow, type Step } from './step';

/** Another owner's record is reported exactly as one that does not exist. */
export function notFound(target: Target, field?: string): EditError {
  const noun = target === 'media' ? 'picture' : DEFINITIONS[target].noun;
  const message = `That ${noun} could not be found`;
  const fields = field ? { [field]: message } : undefined;
  return new EditError('not_found', message, fields);
}

/** Refuses the edit, unless its mode lets it go on without this record. */
export function overlookMissing(
  { draft, mode, replayed }: Step,
  target: Target,
  id: string,
  field?: string,
): void {
  if (replayed) return;
  const deleted =
    target === 'media'
      ? draft.picture(id) === 'deleted'
      : draft.deletedAt(target, id) !== null;
  if (mode === 'direct' || (mode === 'queued' && !deleted)) {
    throw notFound(target, field);
  }
}

/** Whether a field names a record that is gone and can be overlooked. */
export function isGone(
  step: Step,
  target: Target,
  id: string,
  field: string,
): boolean {
  // A picture that a restore lost keeps its place until some phone sends it.
  if (target === 'media' && (step.replayed || step.mode === 'recovered'))
    return false;
  const present =
    target === 'media'
      ? ['present', 'pdf'].includes(step.draft.picture(id))
      : step.draft.get(target, id) !== undefined;
  if (!present) overlookMissing(step, target, id, field);
  return !present;
}

/**
 * Checks what a row newly refers to. What was deleted meanwhile is let go as
 * its cascade would have, so null means that the row itself is gone too.
 */
export function withLiveReferences<E extends Entity>(
  step: Step,
  entity: E,
  row: Row<E>,
  before: Row<E> | undefined,
): Row<E> | null {
  const other = (): string => starterCategory(step, 'other').id;
  let live: Row<E> | null = row;

  for (const { field, to, idsOf, without } of DEFINITIONS[entity].references) {
    if (row[field] === before?.[field]) continue;
    const known = new Set(before && idsOf(before));
    for (const id of idsOf(row)) {
      if (!known.has(id) && isGone(step, to, id, field)) {
        live = live && without(live, id, other);
      }
    }
  }
  return live;
}

function release<E extends Entity>(
  step: Step,
  entity: E,
  target: Entity,
  id: string,
  fallback: () => string,
): void {
  const { references } = DEFINITIONS[entity];
  const reference = references.find(({ to }) => to === target);
  if (!reference) return;

  for (const row of step.draft.referring(entity, target, id)) {
    const left = reference.without(row, id, fallback);
    const settled = left && RULES[entity]?.settle?.(step, left, row, {});
    if (left) saveRow(step, entity, settled ?? left);
    else removeRow(step, entity, row);
  }
}

/** Removes a row, and mends or removes everything that refers to it. */
export function removeRow<E extends Entity>(
  step: Step,
  entity: E,
  row: Row<E>,
  moveTo?: string,
): void {
  dropRow(step, entity, row);
  const fallback = (): string => moveTo ?? starterCategory(step, 'other').id;
  for (const referrer of ENTITIES) {
    release(step, referrer, entity, row.id, fallback);
  }
  RULES[entity]?.changed?.(step, row, false);
}
