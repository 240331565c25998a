import { isEmptyObject } from 'es-toolkit/predicate';

import type { Entity, Fields, Row, Update } from '../schemas';

import { currencyOf, shownIn } from './amounts';
import type { Contest } from './clocks';
import { DEFINITIONS } from './definitions';
import { changedKeys, type Values } from './merges';

/**
 * The smallest update that gives `row` the `wanted` fields, or null if it has
 * them. Pass the row as it was when editing began, so that what another phone
 * changed meanwhile is left alone.
 */
export function diff<E extends Entity>(
  entity: E,
  row: Row<E>,
  wanted: Fields<E>,
): Update<E> | null {
  const { merges = [], sentWith = [] } = DEFINITIONS[entity];
  const heldIn = currencyOf(row);
  const amountsIn = currencyOf(wanted) ?? heldIn;
  const held: Values =
    heldIn && amountsIn ? shownIn(entity, row, heldIn, amountsIn) : row;

  const fields = changedKeys(held, wanted);
  for (const [field, companion] of sentWith) {
    const value = (wanted as Values)[companion];
    if (fields[field] != null && value) fields[companion] = value;
  }
  const lists: Values = {};
  for (const { field, list, diff: patchOf } of merges) {
    if (!(field in fields)) continue;
    const patch = patchOf(held[field], fields[field]);
    delete fields[field];
    if (patch !== undefined)
      (list ? lists : fields)[list?.key ?? field] = patch;
  }
  if (isEmptyObject({ ...fields, ...lists })) return null;

  const change = { op: 'update', entity, id: row.id, fields, ...lists };
  return { ...change, ...(amountsIn && { amountsIn }) } as Update<E>;
}

/** The row with each field of the change that is newer than the row's own. */
export function mergeChange<E extends Entity>(
  contest: Contest,
  row: Row<E>,
  change: Update<E>,
): Row<E> {
  const plain: Values = { ...change.fields };
  const merged: Values = { ...row };
  for (const merge of DEFINITIONS[change.entity].merges ?? []) {
    const { field, list } = merge;
    const [held, given] = [merged[field], plain[field]];
    delete plain[field];
    const patch = list
      ? ((given && merge.diff(held, given)) ?? change[list.key as keyof object])
      : given;
    if (patch !== undefined) merged[field] = merge.apply(contest, held, patch);
  }
  return Object.assign(merged, contest.winners(plain)) as Row<E>;
}
