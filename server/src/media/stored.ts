import { and, eq, gt } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { media } from '../db/schema';
import { SHARED_THREAD } from '../fairness/largeWork';

type Stored = Pick<
  typeof media.$inferSelect,
  'key' | 'standInSide' | 'byteCount'
>;

/** An owner's pictures, read a page at a time. */
export async function* storedPictures(
  queries: Queries,
  ownerId: string,
): AsyncGenerator<Stored> {
  const { key, standInSide, byteCount } = media;
  const stored = and(eq(media.ownerId, ownerId), eq(media.state, 'stored'));
  let last: Stored | undefined;
  do {
    const page = await queries
      .select({ key, standInSide, byteCount })
      .from(media)
      .where(and(stored, last && gt(key, last.key)))
      .orderBy(key)
      .limit(SHARED_THREAD.rows);
    yield* page;
    last = page[SHARED_THREAD.rows - 1];
  } while (last);
}
