import { create, diff } from '../records';
import type { Change, ImportedItem } from '../schemas';

import { byName, type ExistingRecords, nameKey } from './existing';

/** The changes that carry out a preview, each after what it refers to. */
export function importChanges(
  imported: readonly ImportedItem[],
  existing: ExistingRecords,
): Change[] {
  const changes: Change[] = [];
  const items = new Map(existing.items.map(item => [item.id, item]));
  const places: Record<'categories' | 'rooms', Map<string, { id: string }>> = {
    categories: byName(existing.categories),
    rooms: byName(existing.rooms),
  };

  function idOf(entity: 'categories' | 'rooms', name: string): string {
    const known = places[entity].get(nameKey(name));
    if (known) return known.id;
    const made = create(entity, { name });
    places[entity].set(nameKey(name), made);
    changes.push(made as Change);
    return made.id;
  }

  for (const { action, id, changed, category, room, ...rest } of imported) {
    const fields = {
      ...rest,
      ...(category && { categoryId: idOf('categories', category) }),
      ...(room && { roomId: idOf('rooms', room) }),
    };
    const item = items.get(id ?? '');
    const change =
      action === 'add'
        ? create('items', fields)
        : item && diff('items', item, fields);
    if (change) changes.push(change);
  }
  return changes;
}
