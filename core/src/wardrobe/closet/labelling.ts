import { pickBy } from 'es-toolkit/object';

import { isUnnamed } from '../../belongings/labelling';
import {
  automaticName,
  hasAutomaticName,
  kindOf,
  type Named,
} from '../../catalogue';
import { type Undoable, update } from '../../records';
import type { Clothing, Garment } from '../../schemas';

function described(item: Named): string | undefined {
  const kind = item.clothing?.type && kindOf(item);
  return kind ? automaticName(kind, item.clothing) : undefined;
}

/**
 * Sets the same labels on each garment. A name that only repeated the old
 * labels follows the new ones; a name that the owner gave stays.
 */
export function relabel(
  garments: readonly Garment[],
  labels: Partial<Clothing>,
): Undoable {
  const edit: Undoable = { changes: [], undo: [] };
  for (const garment of garments) {
    const { id, name, kindId, clothing } = garment;
    const changed = pickBy(labels, (label, key) => label !== clothing[key]);
    if (Object.keys(changed).length === 0) continue;

    // Another type is another kind of thing, whatever it was taken for.
    const losesKind = changed.type && kindId;
    const relabelled = {
      ...(changed.type ? { name: '' } : garment),
      clothing: { ...clothing, ...changed },
    };
    const follows = isUnnamed(garment) || hasAutomaticName(garment);
    const newName = (follows && described(relabelled)) || name;
    const renamed = newName !== name;
    edit.changes.push(
      update('items', id, {
        clothing: changed,
        ...(renamed && { name: newName }),
      }),
    );
    edit.undo.push(
      update('items', id, {
        clothing: pickBy(clothing, (_, key) => key in changed),
        ...(renamed && { name }),
        ...(losesKind && { kindId }),
      }),
    );
  }
  return edit;
}
