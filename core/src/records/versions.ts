import { omit } from 'es-toolkit/object';

import type { Change, Edit } from '../schemas';

/** How many minutes this machine's time zone is ahead of UTC at an instant. */
export function zoneAt(instant: string): number {
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

/** In 1.0.0 a null blanked the item's copy of its value, and removed no value point. */
function sparingValues(change: Change): Change {
  if (change.op !== 'update' || change.entity !== 'items') return change;
  if (change.fields.estValueMinor !== null) return change;
  const fields = omit(change.fields, ['estValueMinor', 'estConfidence']);
  return { ...change, fields };
}

/**
 * Each takes an edit to the next version, before its fields are checked. A
 * release adds one if its app may send what the last server would refuse,
 * or if an edit comes to mean something else.
 */
const UPGRADES: ((edit: Edit) => Edit)[] = [
  edit => ({
    zone: zoneAt(edit.updatedAt),
    ...edit,
    changes: edit.changes.map(sparingValues),
  }),
];

/** What this release speaks. Release 1.0.0 names no version, and speaks 1. */
export const SYNC_VERSION = UPGRADES.length + 1;

/** An edit that any earlier release made, in today's shape. */
export function upgradeEdit(edit: Edit): Edit {
  const { version = 1 } = edit;
  const upgrade = UPGRADES[version - 1];
  return upgrade
    ? upgradeEdit({ ...upgrade(edit), version: version + 1 })
    : edit;
}
