import type { Day } from '../basics/dates';
import type {
  Change,
  Create,
  Delete,
  Entity,
  Fields,
  Row,
  Update,
} from '../schemas';

import { DEFINITIONS } from './definitions';
import { newId, usageEventId } from './ids';

/** No changes means that there was nothing left to do. */
export interface Undoable {
  changes: Change[];
  undo: Change[];
}

export function create<E extends Entity>(
  entity: E,
  fields: Fields<E>,
  id?: string,
): Create<E> {
  const derived = DEFINITIONS[entity].derivedId?.(fields as Partial<Row<E>>);
  return { op: 'create', entity, id: derived ?? id ?? newId(), fields };
}

export function update<E extends Entity>(
  entity: E,
  id: string,
  fields: Fields<E>,
  more?: Pick<Update<E>, 'photos' | 'entries' | 'suggested' | 'amountsIn'>,
): Update<E> {
  return { op: 'update', entity, id, fields, ...more };
}

export function remove(
  entity: Entity,
  id: string,
  more?: Pick<Delete, 'moveTo' | 'itemId'>,
): Delete {
  return { op: 'delete', entity, id, ...more };
}

export function recordUse(
  itemId: string,
  day: Day,
  at: string,
): Create<'usageEvents'> {
  return create('usageEvents', { itemId, day, at });
}

export function forgetUse(itemId: string, day: Day): Delete {
  return remove('usageEvents', usageEventId(itemId, day), { itemId });
}
