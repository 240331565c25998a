import type { Day } from '../../basics/dates';
import {
  type Change,
  type Edit,
  type Entity,
  type Fields,
  type Row,
  TABLE_ENTITIES,
  type TableEntity,
} from '../../schemas';
import { create, remove } from '../changes';
import { diff } from '../diff';
import { newId } from '../ids';
import { parseEdit } from '../validate';

import { pointRows, usageRows } from './historyRows';
import type { Replica } from './replica';

/** A change, and when by the server's clock it was first made. */
type Lost = { change: Change; at: string };

interface Versions {
  entity: Entity;
  held: Row[];
  restored: Row[];
  pulledAt: string;
  /** The currency that a held row's amounts are in. */
  currencyOf(row: Row): string | undefined;
}

/** A list's frozen entries have no clocks, so those of a newer list stand. */
function claimsOf(row: Row, theirs: Row): Fields<Entity> {
  if (!('entries' in row) || theirs.updatedAt <= row.updatedAt) return row;
  const entries = row.entries.map(({ frozen, ...entry }) => entry);
  return { ...row, entries } as Fields<'lists'>;
}

function lostChanges(versions: Versions): Lost[] {
  const { entity, held, pulledAt } = versions;
  const restored = new Map(versions.restored.map(row => [row.id, row]));
  const lost: Lost[] = [];

  for (const row of held) {
    const theirs = restored.get(row.id);
    restored.delete(row.id);
    // Even if theirs is newer: only the server knows which of its fields are.
    const change = theirs
      ? diff(entity, theirs, claimsOf(row, theirs))
      : create(entity, row, row.id);
    if (!change) continue;
    const amountsIn = versions.currencyOf(row);
    lost.push({
      change: { amountsIn, ...change } as Change,
      at: row.updatedAt,
    });
  }
  // What is left was deleted, or else reached the server after the last pull.
  // The server can tell which for all but monthly points, which stay.
  for (const row of restored.values()) {
    const { id, updatedAt, itemId, source } = row as Row<'valuePoints'>;
    if (updatedAt > pulledAt || source === 'depreciation') continue;
    const change = remove(entity, id, itemId ? { itemId } : {});
    lost.push({ change, at: pulledAt });
  }
  return lost;
}

/**
 * The edits that bring a server, restored from a backup, up to the copy that
 * a phone last pulled at `pulledAt`. Each keeps its first time, so whatever
 * another phone did later still wins.
 */
export function recoveryEdits(
  old: Replica,
  fresh: Replica,
  { pulledAt, today }: { pulledAt: string; today: Day },
): Edit[] {
  const currencyOf = (row: Row): string | undefined =>
    'itemId' in row ? old.tables.items[row.itemId ?? '']?.currency : undefined;
  const compare = (entity: Entity, rowsOf: (of: Replica) => Row[]): Lost[] =>
    lostChanges({
      entity,
      held: rowsOf(old),
      restored: rowsOf(fresh),
      pulledAt,
      currencyOf,
    });

  const inTable = (entity: TableEntity): Lost[] =>
    compare(entity, ({ tables }) => Object.values<Row>(tables[entity]));
  const inHistory = (itemId: string): Lost[] =>
    JSON.stringify(old.history[itemId]) ===
    JSON.stringify(fresh.history[itemId])
      ? []
      : [
          ...compare('usageEvents', replica => usageRows(replica, itemId)),
          ...compare('valuePoints', replica => pointRows(replica, itemId)),
        ];

  const { currency, idleDays, updatedAt } = old.user;
  const lost: Lost[] = [
    ...TABLE_ENTITIES.flatMap(inTable),
    ...Object.keys(old.tables.items).flatMap(inHistory),
  ];
  if (currency !== fresh.user.currency || idleDays !== fresh.user.idleDays) {
    const fields = { currency, idleDays };
    lost.push({ change: { op: 'settings', fields }, at: updatedAt });
  }

  // Deletions go last, when no recovered row still refers to what they take.
  const isDeletion = ({ change }: Lost): boolean => change.op === 'delete';
  return [
    ...lost.filter(one => !isDeletion(one)),
    ...lost.filter(isDeletion),
  ].map(({ change, at }) =>
    parseEdit({
      id: newId(),
      updatedAt: at,
      today,
      changes: [change],
      recovered: true,
    }),
  );
}
