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
import type { Valuation } from './history';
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

/** A value stands from its day, even if it is the same figure as the last. */
export function setValue(
  { id: itemId, currency }: Pick<Item, 'id' | 'currency'>,
  valueMinor: number,
  {
    confidence = null,
    at,
    id,
  }: { confidence?: Item['estConfidence']; at?: Day; id?: string } = {},
): [Update<'items'>, Create<'valuePoints'>] {
  const source = confidence ? 'ai' : 'manual';
  const copy = { estValueMinor: valueMinor, estConfidence: confidence };
  const point = {
    itemId,
    valueMinor,
    source,
    confidence,
    ...(at && { at }),
  } as const;
  return [
    update('items', itemId, copy, { amountsIn: currency }),
    { ...create('valuePoints', point, id), amountsIn: currency },
  ];
}

export function removeValues(
  { id: itemId, currency }: Pick<Item, 'id' | 'currency'>,
  valuations: readonly Valuation[],
): Undoable {
  return {
    changes: valuations.map(({ id }) => remove('valuePoints', id, { itemId })),
    undo: valuations.map(({ id, updatedAt: createdAt, ...mark }) => ({
      ...create('valuePoints', { ...mark, itemId, createdAt }),
      amountsIn: currency,
    })),
  };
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
