import {
  type Change,
  type Edit,
  ENTITIES,
  type Entity,
  type Row,
} from '../schemas';

import { warrantyReminderId } from './ids';
import { referredIds } from './referenceIndex';

/** The records of `target`, or the pictures, that a change needs to exist. */
function needs(change: Change, target: Entity | 'media'): string[] {
  if (change.op === 'settings' || change.op === 'recordMonth') return [];
  const own = change.entity === target && change.op !== 'create';

  if (change.op === 'delete') {
    return own ? [change.id, change.moveTo ?? change.id] : [];
  }
  const parts: object[] = [change.fields];
  if (change.op === 'update') {
    parts.push({ photoKeys: change.photos?.add, entries: change.entries?.put });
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

function makes(change: Change): string[] {
  if (change.op !== 'create' && change.op !== 'update') return [];
  const ids = change.op === 'create' ? [change.id] : [];
  if (change.entity === 'items' && change.fields.warrantyEnd) {
    ids.push(warrantyReminderId(change.id));
  }
  return ids;
}

/** Whether an edit needs a record that one of the blocked edits would make. */
export function dependsOn(
  edit: Pick<Edit, 'changes'>,
  blocked: readonly Pick<Edit, 'changes'>[],
): boolean {
  const unmade = new Set(
    blocked.flatMap(({ changes }) => changes.flatMap(makes)),
  );
  if (unmade.size === 0) return false;
  return edit.changes.some(change =>
    ENTITIES.some(entity => needs(change, entity).some(id => unmade.has(id))),
  );
}
