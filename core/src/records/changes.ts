import type { Day } from '../basics/dates';
import type {
  Change,
  Create,
  Delete,
  Entity,
  Fields,
  Item,
  Row,
  Update,
} from '../schemas';

import { DEFINITIONS } from './definitions';
import { diff } from './diff';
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
  more?: Omit<Update<E>, 'op' | 'entity' | 'id' | 'fields'>,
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

/** A value that is `confirmed` stands afresh, even if it is the same figure. */
export function editItem(
  item: Item,
  wanted: Fields<'items'>,
  confirmed: boolean,
): Change[] {
  const change = diff('items', item, wanted);
  const changes: Change[] = change ? [change] : [];
  const { estValueMinor: valueMinor, estConfidence } = wanted;
  if (confirmed && valueMinor != null && change?.fields.estValueMinor == null) {
    const source = estConfidence ? 'ai' : 'manual';
    changes.push(
      create('valuePoints', { itemId: item.id, valueMinor, source }),
    );
  }
  return changes;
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
