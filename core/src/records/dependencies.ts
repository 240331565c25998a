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
import { loanReminderId, warrantyReminderId } from './ids';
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

interface Reach {
  ids: string[];
  everyItem: boolean;
}

function reachOfChange(change: Change, { tables }: Replica): string[] {
  if (change.op === 'recordMonth') return [];
  if (change.op === 'settings') return [change.op];
  const { op, entity, id } = change;
  // Places merge by name, so each may bear on any other.
  if (isPlace(entity)) return [entity];

  const row = isTableEntity(entity) && tables[entity][id];
  return [
    (op === 'delete' && change.itemId) || id,
    ...(op === 'update' ? [change.some?.id ?? change.takesBack ?? id] : []),
    ...THINGS.flatMap(target => needs(change, target)),
    // Even the items of frozen entries, which this change may have frozen.
    ...DEFINITIONS[entity].references.flatMap(({ field, within, to }) =>
      isPlace(to) ? [] : idsAt(row, [field, ...within]),
    ),
  ];
}

const reaches = new WeakMap<Edit, Reach>();

/**
 * The records that an edit may read or write. Edits that share none have the
 * same outcome in either order.
 */
export function reachOf(edit: Edit, replica: Replica): Reach {
  const reach = reaches.get(edit) ?? {
    ids: edit.changes.flatMap(change => reachOfChange(change, replica)),
    everyItem: edit.changes.some(
      change =>
        change.op === 'recordMonth' ||
        (change.op === 'delete' && isPlace(change.entity)),
    ),
  };
  reaches.set(edit, reach);
  return reach;
}

/** As much as can be read of an edit that may have been refused as invalid. */
const outlineSchema = z.object({
  changes: z.array(
    z
      .object({ op: z.string(), entity: z.string(), id: field.id })
      .extend({ fields: z.looseObject({}) })
      .extend({ some: z.object({ id: field.id }).optional() })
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
    if (change?.some) ids.add(change.some.id);
    if (change?.fields.lentUntil) ids.add(loanReminderId(change.id));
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
