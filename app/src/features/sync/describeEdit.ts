import { formatCount } from '@almirah/core/basics/text';
import { DEFINITIONS, type Replica } from '@almirah/core/records';
import { type Change, type Edit, isTableEntity } from '@almirah/core/schemas';

const VERBS = { create: 'Add', update: 'Edit', delete: 'Delete' };

interface Nameable {
  name?: string;
  title?: string;
  itemId?: string | null;
}

/** A change in the owner's words, such as "Edit item “Desk lamp”". */
export function describeChange(change: Change, { tables }: Replica): string {
  if (change.op === 'settings') return 'Change settings';
  if (change.op === 'recordMonth') return 'Record this month’s values';

  const { op, entity, id } = change;
  const row = isTableEntity(entity) ? tables[entity][id] : undefined;
  const given = op === 'delete' ? change : change.fields;
  const { title, name = title, itemId } = { ...row, ...given } as Nameable;
  const itemName = itemId && tables.items[itemId]?.name;

  const action = `${VERBS[op]} ${DEFINITIONS[entity].noun}`;
  if (name) return `${action} “${name}”`;
  return itemName ? `${action} for “${itemName}”` : action;
}

export function describeEdit({ changes }: Edit, records: Replica): string {
  const [first] = changes;
  const words = first ? describeChange(first, records) : 'Change';
  return changes.length > 1
    ? `${words} and ${formatCount(changes.length - 1)} more`
    : words;
}
