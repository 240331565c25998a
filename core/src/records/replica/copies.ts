import type { Day } from '../../basics/dates';
import {
  type Change,
  type Edit,
  type Entity,
  type Row,
  settingsSchema,
  TABLE_ENTITIES,
  type TableEntity,
} from '../../schemas';
import { create, remove } from '../changes';
import { diff } from '../diff';
import { newId } from '../ids';
import { changedKeys } from '../merges';
import { RULES } from '../rules';
import type { Rules } from '../rules/types';
import { parseEdit } from '../validate';
import { SYNC_VERSION } from '../versions';

import { pointRows, usageRows } from './historyRows';
import type { Replica } from './replica';

/** A change, and when by the server's clock it was first made. */
type Lost = { change: Change; at: string };

const earlier = (a: string, b: string): string => (a < b ? a : b);

function lostChanges(
  entity: Entity,
  rowsOf: (replica: Replica) => Row[],
  { old, fresh, seenAt }: { old: Replica; fresh: Replica; seenAt: string },
): Lost[] {
  const restored = new Map(rowsOf(fresh).map(row => [row.id, row]));
  const rules = RULES[entity] as Rules<Entity> | undefined;
  const lost: Lost[] = [];

  for (const row of rowsOf(old)) {
    const theirs = restored.get(row.id);
    restored.delete(row.id);
    // Even if theirs is newer: only the server knows which of its fields are.
    const change = theirs
      ? diff(entity, theirs, rules?.recoverable?.(row, theirs) ?? row)
      : create(entity, row, row.id);
    if (!change) continue;
    const itemId = ('itemId' in row && row.itemId) || '';
    const amountsIn = old.tables.items[itemId]?.currency;
    const lotId = ('lotId' in row && row.lotId) || undefined;
    lost.push({
      change: { amountsIn, lotId, ...change } as Change,
      at: theirs ? earlier(row.updatedAt, seenAt) : row.updatedAt,
    });
  }
  // What is left was deleted, or else reached the server unseen.
  // The server can tell which for all but monthly points, which stay.
  for (const row of restored.values()) {
    const { id, createdAt, itemId, source } = row as Row<'valuePoints'>;
    if (createdAt > seenAt || source === 'depreciation') continue;
    const change = remove(entity, id, itemId ? { itemId } : {});
    lost.push({ change, at: seenAt });
  }
  return lost;
}

/**
 * The edits that turn a restored server's `fresh` records into a phone's `old`
 * ones. They yield to whatever reached the server after `seenAt`.
 */
export function copyEdits(
  old: Replica,
  fresh: Replica,
  { seenAt, today }: { seenAt: string; today: Day },
): Edit[] {
  const compare = (entity: Entity, rowsOf: (of: Replica) => Row[]): Lost[] =>
    lostChanges(entity, rowsOf, { old, fresh, seenAt });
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

  const lost: Lost[] = [
    ...TABLE_ENTITIES.flatMap(inTable),
    ...Object.keys(old.tables.items).flatMap(inHistory),
  ];
  const fields = changedKeys(fresh.user, settingsSchema.parse(old.user));
  if (Object.keys(fields).length > 0) {
    const at = earlier(old.user.updatedAt, seenAt);
    lost.push({ change: { op: 'settings', fields }, at });
  }

  // Deletions go last, when no recovered row still refers to what they take.
  const isDeletion = ({ change }: Lost): boolean => change.op === 'delete';
  return [
    ...lost.filter(one => !isDeletion(one)),
    ...lost.filter(isDeletion),
  ].map(({ change, at }) =>
    parseEdit({
      id: newId(),
      version: SYNC_VERSION,
      updatedAt: at,
      today,
      changes: [change],
      notBefore: seenAt,
      arrivedAt: seenAt,
      recovered: true,
    }),
  );
}
