import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { DEFINITIONS } from '@almirah/core/records';
import { ENTITIES, type Entity } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { media } from '../db/schema';
import { among } from '../db/sql';
import { columnOf, tableOf } from '../records/rows';

/** One row for each key in a column. A JSON path steps through lists. */
function keysIn(entity: Entity, field: string, within: string[]): SQL {
  const column = columnOf(entity, field);
  if (column?.dataType === 'array') return sql`unnest(${column})`;
  if (column?.dataType !== 'json') return sql`${column}`;
  const path = `${['$', ...within].join('.')}[*]`;
  return sql`jsonb_array_elements_text(jsonb_path_query_array(${column}, ${path}))::uuid`;
}

/** A query for each field in which the owner's records name pictures. */
function usedKeys(ownerId: string): SQL[] {
  return ENTITIES.flatMap(entity =>
    DEFINITIONS[entity].references
      .filter(({ to }) => to === 'media')
      .map(
        ({ field, within }) => sql`select ${keysIn(entity, field, within)}
          from ${tableOf(entity)} where ${tableOf(entity).ownerId} = ${ownerId}`,
      ),
  );
}

/**
 * Marks for removal the matching pictures that no record uses, and says if any
 * were. The caller holds the owner's lock, so no edit takes one up meanwhile.
 */
export async function condemnUnused(
  queries: Queries,
  ownerId: string,
  matching: SQL,
): Promise<boolean> {
  const own = eq(media.ownerId, ownerId);
  const onDisk = and(
    own,
    matching,
    inArray(media.state, ['writing', 'stored']),
  );
  const candidates = sql`select ${media.key} from ${media} where ${onDisk}`;
  const unused = sql.join([candidates, ...usedKeys(ownerId)], sql` except `);
  const { rowCount } = await queries
    .update(media)
    .set({ state: 'deleting' })
    .where(and(own, sql`${media.key} = any(array(${unused}))`));
  return Boolean(rowCount);
}

/** Starts again the time for which a picture is kept without being used. */
export async function startGrace(
  queries: Queries,
  ownerId: string,
  keys: string[],
): Promise<void> {
  await queries
    .update(media)
    .set({ releasedAt: sql`now()` })
    .where(and(eq(media.ownerId, ownerId), among(media.key, keys)));
}
