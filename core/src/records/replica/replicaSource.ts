import { type Entity, isTableEntity, type Row } from '../../schemas';
import { ReferenceIndex } from '../referenceIndex';
import type { RecordSource } from '../source';

import { estimateRows, pointRows, usageRows } from './historyRows';
import type { Replica } from './replica';

const NO_CLOCKS = { created: -Infinity };

/**
 * A phone keeps no clocks and no record of deletions. So its own edits win
 * until the server has answered, and what it lacks counts as deleted.
 */
export function replicaSource(replica: Replica): RecordSource {
  const { user, tables } = replica;
  const index = new ReferenceIndex();
  const indexed = new Set<Entity>();
  const counts: Partial<Record<Entity, number>> = {};

  function historyRows(entity: Entity, itemId: string): Row[] {
    return (entity === 'usageEvents' ? usageRows : pointRows)(replica, itemId);
  }

  function get(entity: Entity, id: string, itemId?: string): Row | undefined {
    if (isTableEntity(entity)) return tables[entity][id];
    if (!itemId) return undefined;
    return historyRows(entity, itemId).find(row => row.id === id);
  }

  function referring(entity: Entity, target: Entity, id: string): Row[] {
    if (!isTableEntity(entity)) return historyRows(entity, id);
    const table: Record<string, Row> = tables[entity];
    if (!indexed.has(entity)) {
      for (const row of Object.values(table)) index.add(entity, row);
      indexed.add(entity);
    }
    return index.find(entity, target, id).flatMap(rowId => table[rowId] ?? []);
  }

  return {
    user,
    settingsClocks: NO_CLOCKS,
    count: entity =>
      isTableEntity(entity)
        ? (counts[entity] ??= Object.keys(tables[entity]).length)
        : 0,
    get: get as RecordSource['get'],
    referring: referring as RecordSource['referring'],
    all: entity => Object.values(tables[entity]),
    estimates: itemId => estimateRows(replica, itemId),
    clocks: () => NO_CLOCKS,
    deletedAt: () => -Infinity,
    mergedInto: () => undefined,
    picture: () => 'present',
  };
}
