import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { items, media, outfits, stickers } from '../db/schema';
import { among } from '../db/sql';

/** Matches the owner's pictures that have files, but no record that uses them. */
function unusedBy(ownerId: string): SQL | undefined {
  const used = sql`
    select unnest(${items.photoKeys} || (${items.clothing} ->> 'cutoutKey')::uuid)
      from ${items} where ${items.ownerId} = ${ownerId}
    union all
    select ${outfits.tryOnKey} from ${outfits} where ${outfits.ownerId} = ${ownerId}
    union all
    select ${stickers.imageKey} from ${stickers} where ${stickers.ownerId} = ${ownerId}`;
  return and(
    eq(media.ownerId, ownerId),
    inArray(media.state, ['writing', 'stored']),
    sql`${media.key} not in
      (select used.id from (${used}) as used (id) where used.id is not null)`,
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
  const { rowCount } = await queries
    .update(media)
    .set({ state: 'deleting' })
    .where(and(matching, unusedBy(ownerId)));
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
