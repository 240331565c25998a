import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import { type LackingPictures, PICTURE_SIDES } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { media } from '../db/schema';
import { among, given } from '../db/sql';
import { type Bounds, LargeWork } from '../fairness/largeWork';

// The server asks phones for the pictures that it has lost. A phone may hold
// only a small size, which stands in until another sends a larger.

const SMALL_SIDES: number[] = [PICTURE_SIDES.thumb, PICTURE_SIDES.tile];

/** Null if a copy of this longer side can only be the whole picture. */
export function standInSideOf(side: number): number | null {
  return SMALL_SIDES.includes(side) ? side : null;
}

function lackedBy(ownerId: string | SQL): SQL | undefined {
  return and(
    eq(media.ownerId, ownerId),
    eq(media.state, 'stored'),
    isNotNull(media.standInSide),
  );
}

export const LACKING_DIGEST = sql<string | null>`(
  select md5(string_agg(concat(key, stand_in_side), '' order by key))
  from ${media} where ${lackedBy(given('ownerId'))})`;

export async function lackingPictures(
  queries: Queries,
  ownerId: string,
  bounds: Bounds,
): Promise<LackingPictures> {
  const rows = await queries
    .select({ key: media.key, standInSide: media.standInSide })
    .from(media)
    .where(lackedBy(ownerId))
    .limit(bounds.rows + 1);
  if (rows.length > bounds.rows) throw new LargeWork();
  return Object.fromEntries(rows.map(row => [row.key, row.standInSide ?? 0]));
}

/** For stored pictures whose files are not there. */
export async function noteLost(
  queries: Queries,
  ownerId: string,
  keys: string[],
): Promise<void> {
  const stored = and(eq(media.ownerId, ownerId), eq(media.state, 'stored'));
  await queries
    .update(media)
    .set({ standInSide: 0 })
    .where(and(stored, among(media.key, keys)));
}

/** For pictures that records name again after a restore, here or not. */
export async function expectPictures(
  queries: Queries,
  ownerId: string,
  keys: string[],
  most: number,
): Promise<void> {
  const held = queries.$count(media, eq(media.ownerId, ownerId));
  const side = sql`greatest(media.width, media.height)`;
  await queries.execute(sql`
    insert into ${media}
      (owner_id, key, state, width, height, transparent, stand_in_side)
    select distinct ${ownerId}::uuid, key, 'stored', 0, 0, false, 0
    from unnest(${sql.param(keys)}::uuid[]) as key
    limit greatest(${most} - ${held}, 0)
    on conflict (owner_id, key) do update set
      state = 'stored',
      stand_in_side = case when media.state <> 'stored' then 0
        else coalesce(media.stand_in_side, ${side}) end
    where media.state <> 'stored' or ${side} in ${SMALL_SIDES}`);
}
