import { z } from 'zod';

import {
  type Change,
  type Edit,
  ENTITIES,
  type Entity,
  field,
  isTableEntity,
  type Row,
} from '../schemas';

import { DEFINITIONS } from './definitions';
import { warrantyReminderId } from './ids';
import { isPlace } from './namesakes';
import { referredIds } from './referenceIndex';
import { idsAt, type Target } from './references';
import type { Replica } from './replica/replica';

/** The records of `target`, or the pictures, that a change needs to exist. */
function needs(change: Change, target: Target): string[] {
  if (change.op === 'settings' || change.op === 'recordMonth') return [];
  const own = change.entity === target && change.op !== 'create';

  if (change.op === 'delete') {
    return own ? [change.id, change.moveTo ?? change.id] : [];
  }
  const parts: object[] = [change.fields];
  for (const { field, list } of DEFINITIONS[change.entity].merges ?? []) {
    const patch = list && change[list.key as keyof object];
    if (patch) parts.push({ [field]: patch[list.adds] });
  }
  const ids = parts.flatMap(part => referredIds(change.entity, part, target));
  return own ? [change.id, ...ids] : ids;
}

/** The pictures that the server must have before it gets this edit. */
export function mediaKeysOf(edit: Edit): string[] {
  return [...new Set(edit.changes.flatMap(change => needs(change, 'media')))];
}

export function mediaKeysOfRow<E extends Entity>(
  entity: E,
  row: Row<E>,
): string[] {
  return referredIds(entity, row, 'media');
}

const THINGS = ENTITIES.filter(entity => !isPlace(entity));

/**
 * The records that an edit may read or write. Edits that share none have the
 * same outcome in either order. Null for one that may reach every item.
 */
export function reachOf(edit: Edit, { tables }: Replica): string[] | null {
  const reach: string[][] = [];
  for (const change of edit.changes) {
    if (change.op === 'recordMonth') return null;
    if (change.op === 'settings') {
      reach.push([change.op]);
      continue;
    }
    const { op, entity, id } = change;
    if (op === 'delete' && isPlace(entity)) return null;
    reach.push(op === 'delete' && change.itemId ? [change.itemId] : [id]);
    for (const target of THINGS) reach.push(needs(change, target));
    // Even the items of frozen entries, which this edit may have frozen.
    const row = isTableEntity(entity) && tables[entity][id];
    for (const { field, within, to } of DEFINITIONS[entity].references)
      if (!isPlace(to)) reach.push(idsAt(row, [field, ...within]));
  }
  return reach.flat();
}

/** As much as can be read of an edit that may have been refused as invalid. */
const outlineSchema = z.object({
  changes: z.array(
    z
      .object({ op: z.string(), entity: z.string(), id: field.id })
      .extend({ fields: z.object({ warrantyEnd: z.unknown().optional() }) })
      .nullable()
      .catch(null),
  ),
});

const madeIds = new WeakMap<object, Set<string>>();

function idsMadeBy(edit: object): Set<string> {
  let ids = madeIds.get(edit);
  if (ids) return ids;

  ids = new Set();
  for (const change of outlineSchema.safeParse(edit).data?.changes ?? []) {
    if (change?.op === 'create') ids.add(change.id);
    if (change?.fields.warrantyEnd) ids.add(warrantyReminderId(change.id));
  }
  madeIds.set(edit, ids);
  return ids;
}

/** Whether an edit needs a record that one of the blocked edits would make. */
export function dependsOn(edit: Edit, blocked: readonly object[]): boolean {
  if (blocked.length === 0) return false;
  const needed = edit.changes.flatMap(change =>
    ENTITIES.flatMap(entity => needs(change, entity)),
  );
  return blocked.map(idsMadeBy).some(made => needed.some(id => made.has(id)));
}
