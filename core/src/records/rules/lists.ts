import { omit } from 'es-toolkit/object';

import type { EntryFields, ListEntry, Update } from '../../schemas';
import { idsInEdit, type Step } from '../step';

import { completedEntries } from './completion';
import { settleTrip } from './trips';
import type { Rules } from './types';

function unfrozen(entries: EntryFields[] = []): EntryFields[] {
  return entries.map(entry => omit(entry, ['frozen']));
}

const deletedItems = idsInEdit(
  change => change.op === 'delete' && change.entity === 'items' && change.id,
);

/** An open list shows its items as they are, so it cannot keep a deleted one. */
function openEntries(step: Step, entries: ListEntry[]): ListEntry[] {
  // All at once, or a long list is written again for each deleted item.
  const deleted = deletedItems(step);
  return entries
    .filter(({ itemId }) => !deleted.has(itemId))
    .filter(({ itemId, frozen }) => !frozen || step.draft.get('items', itemId))
    .map(entry => (entry.frozen ? { ...entry, frozen: null } : entry));
}

export const listRules: Rules<'lists'> = {
  // Frozen entries come only from a phone that completes or recovers a list.
  prepare({ mode }, change) {
    if (mode === 'recovered') return change;
    const { fields, entries } = change as Update<'lists'>;
    return {
      ...change,
      fields: fields.entries
        ? { ...fields, entries: unfrozen(fields.entries) }
        : fields,
      entries: entries && {
        ...entries,
        put: fields.completedAt ? entries.put : unfrozen(entries.put),
        seen: unfrozen(entries.seen),
      },
    };
  },

  // Frozen entries have no clocks, so those of a newer list stand.
  recoverable: (held, restored) =>
    restored.updatedAt > held.updatedAt
      ? { ...held, entries: unfrozen(held.entries) }
      : held,

  settle(step, merged, before) {
    const list = settleTrip(step, merged, before);
    const entries = list.completedAt
      ? completedEntries(step, list, before)
      : openEntries(step, list.entries);
    return { ...list, entries };
  },
};
