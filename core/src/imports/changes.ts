import { pick } from 'es-toolkit/object';

import { relabellerOf } from '../belongings/currency';
import {
  create,
  diff,
  remove,
  type Replica,
  setValue,
  type Undoable,
  update,
} from '../records';
import type { Change, Clothing, ImportedItem, Item, Update } from '../schemas';

import { finderOf } from './existing';

/** The fields that the rules change along with another. */
const FOLLOWERS: Partial<Record<keyof Item, (keyof Item)[]>> = {
  status: ['disposedOn', 'soldPriceMinor', 'lentTo', 'lentUntil'],
  clothing: ['kindId'],
};

function reversed({ fields }: Update<'items'>, item: Item): Change {
  const keys = (Object.keys(fields) as (keyof Item)[]).flatMap(key => [
    key,
    ...(FOLLOWERS[key] ?? []),
  ]);
  const labels = Object.keys(fields.clothing ?? {}) as (keyof Clothing)[];
  const before = {
    ...pick(item, keys),
    ...(fields.clothing &&
      item.clothing && { clothing: pick(item.clothing, labels) }),
  };
  return update('items', item.id, before, { amountsIn: item.currency });
}

/** A new value gets a point that Undo can name: giving the old one again would renew it. */
function undoable(change: Update<'items'>, item: Item): Undoable {
  const { estValueMinor, ...fields } = change.fields;
  if (estValueMinor == null)
    return { changes: [change], undo: [reversed(change, item)] };

  const { estConfidence = null } = fields;
  const currency = change.amountsIn ?? item.currency;
  const rest = { ...change, fields: { ...fields, estConfidence } };
  const [copy, point] = setValue({ id: item.id, currency }, estValueMinor, {
    confidence: estConfidence,
  });
  return {
    // In this order they make one point, even when an import divides them between edits.
    changes: [rest, point, copy],
    undo: [
      remove('valuePoints', point.id, { itemId: item.id }),
      reversed(rest, item),
    ],
  };
}

/** The changes that carry out a preview, each after what it refers to. */
export function importChanges(
  imported: readonly ImportedItem[],
  replica: Replica,
): Undoable {
  const changes: Change[] = [];
  const undo: Change[] = [];
  const { tables } = replica;
  const relabelled = relabellerOf(replica);

  function idsOf(entity: 'categories' | 'rooms'): (name: string) => string {
    const own = finderOf<{ id: string; name: string }>(
      Object.values(tables[entity]),
    );
    const made = new Map<string, string>();
    return name => {
      const known = own(name)?.id ?? made.get(name);
      if (known) return known;
      const change = create(entity, { name });
      made.set(name, change.id);
      changes.push(change as Change);
      undo.push(remove(entity, change.id));
      return change.id;
    };
  }
  const [categoryIdOf, roomIdOf] = [idsOf('categories'), idsOf('rooms')];

  for (const { action, id, changed, category, room, ...rest } of imported) {
    const fields = {
      ...rest,
      ...(category && { categoryId: categoryIdOf(category) }),
      ...(room && { roomId: roomIdOf(room) }),
    };
    if (action === 'add') {
      const change = create('items', fields);
      changes.push(change);
      undo.push(remove('items', change.id));
      continue;
    }
    const held = tables.items[id ?? ''];
    if (!held) continue;
    const { item, ...first } = relabelled(
      held,
      fields.currency ?? held.currency,
    );
    const change = diff('items', item, fields);
    for (const edit of change ? [first, undoable(change, item)] : [first]) {
      changes.push(...edit.changes);
      undo.push(...edit.undo.reverse());
    }
  }
  return { changes, undo: undo.reverse() };
}
