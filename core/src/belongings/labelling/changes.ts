import { pick } from 'es-toolkit/object';

import { diff, type Undoable } from '../../records';
import type { Category, Item } from '../../schemas';

import { corrected } from './corrected';
import { type Correction, DESCRIBING, isUnnamed, UNNAMED } from './described';

/** Says the same of each item. See `corrected`. */
export function correct(
  items: readonly Item[],
  said: Correction,
  categories: readonly Category[],
): Undoable {
  const edit: Undoable = { changes: [], undo: [] };
  for (const item of items) {
    const before = pick(item, DESCRIBING);
    const after = corrected(before, said, categories);
    after.name ||= isUnnamed(item) ? item.name : UNNAMED.belongings;
    const change = diff('items', item, after);
    const undo = diff('items', { ...item, ...after }, before);
    if (!change || !undo) continue;
    edit.changes.push(change);
    edit.undo.push(undo);
  }
  return edit;
}
