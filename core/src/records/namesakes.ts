import { fold } from '../basics/text';
import type { Change, Entity, Row } from '../schemas';

import { DEFINITIONS } from './definitions';
import type { Values } from './merges';
import { isUnseen, type Step } from './step';

// Two phones may each add a room or a category of one name before they meet.
// The second to arrive merges into the first, and its id then stands for that.

type Place = 'rooms' | 'categories';

/** Whether things are filed under records of this kind, which go by name. */
export function isPlace(entity: string): entity is Place {
  return entity === 'rooms' || entity === 'categories';
}

/** Gathered once an edit, since an import may add thousands of rooms. */
const idsByName = new WeakMap<Step, Map<string, string>>();

function namesIn(step: Step): Map<string, string> {
  let ids = idsByName.get(step);
  if (ids) return ids;
  ids = new Map();
  for (const entity of ['rooms', 'categories'] as const) {
    for (const { id, name } of step.draft.all(entity))
      ids.set(entity + fold(name), id);
  }
  idsByName.set(step, ids);
  return ids;
}

/** The row that already has a new row's name, which the new one then joins. */
export function joinNamesake<E extends Entity>(
  step: Step,
  entity: E,
  row: Row<E>,
): Row<E> | undefined {
  if (!isPlace(entity) || step.mode === 'direct') return undefined;
  const { draft, at } = step;
  const ids = namesIn(step);
  const name = entity + fold((row as Row<Place>).name);
  const id = ids.get(name);
  const namesake = id ? draft.get<Place>(entity, id) : undefined;
  if (!namesake || entity + fold(namesake.name) !== name) {
    ids.set(name, row.id);
    return undefined;
  }
  // A copy's phone held both of those that it had seen, or had deleted the other.
  if (step.mode === 'recovered' && !isUnseen(step, entity, namesake.id))
    return undefined;
  const clocks = { created: at };
  draft.write<E>({ entity, row, removed: true, mergedInto: id, clocks, at });
  return namesake as Row<E>;
}

/** The change with each id of a merged row replaced by that row's namesake. */
export function withMergedIds({ draft }: Step, change: Change): Change {
  const standing = (entity: Entity, id: string): string =>
    (isPlace(entity) &&
      !draft.get(entity, id) &&
      draft.mergedInto(entity, id)) ||
    id;

  // Taking back a room that merged must not take the other phone's with it.
  if (change.op === 'delete' && change.moveTo)
    return { ...change, moveTo: standing(change.entity, change.moveTo) };
  if (change.op !== 'create' && change.op !== 'update') return change;
  if (change.op === 'update' && isPlace(change.entity))
    return { ...change, id: standing(change.entity, change.id) };

  let fields: Values = change.fields;
  for (const { field, to } of DEFINITIONS[change.entity].references) {
    const given = fields[field];
    if (!isPlace(to) || typeof given !== 'string') continue;
    const id = standing(to, given);
    if (id !== given) fields = { ...fields, [field]: id };
  }
  return fields === change.fields ? change : ({ ...change, fields } as Change);
}
