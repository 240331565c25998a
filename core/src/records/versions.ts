import type { Edit } from '../schemas';

/** How many minutes this machine's time zone is ahead of UTC at an instant. */
export function zoneAt(instant: string): number {
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

/**
 * Each takes an edit to the next version, before its fields are checked. A
 * release adds one if its app may send what the last server would refuse.
 */
const UPGRADES: ((edit: Edit) => Edit)[] = [
  edit => ({ zone: zoneAt(edit.updatedAt), ...edit }),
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
