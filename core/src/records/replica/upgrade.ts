import { mapValues } from 'es-toolkit/object';

import { ROW_SCHEMAS, withDefaults } from '../../schemas';

import { catchUpPlans } from './catchUpPlans';
import { keepConfidences } from './keepConfidences';
import { keepWhatWasShown } from './keepWhatWasShown';
import type { Replica, Tables } from './replica';

/**
 * What a release does to a phone's stored records beyond adding fields: the
 * twin of a database migration that moves data. Only ever add to the end.
 */
const MIGRATIONS: ((replica: Replica) => Replica)[] = [
  catchUpPlans,
  keepWhatWasShown,
  keepConfidences,
];

export const REPLICA_VERSION = MIGRATIONS.length + 1;

/** A replica that was stored at `version`, in today's shape. */
export function upgradeReplica(stored: Replica, version: number): Replica {
  const tables = mapValues(
    stored.tables,
    (rows: Record<string, object>, entity) =>
      mapValues(rows, row => withDefaults(ROW_SCHEMAS[entity], row)),
  ) as Tables;
  let replica = { ...stored, tables };
  for (const migrate of MIGRATIONS.slice(version - 1))
    replica = migrate(replica);
  return replica;
}
