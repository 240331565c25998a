import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import { EMPTY_HISTORY, valuationOf } from '@almirah/core/records';
import type {
  Confidence,
  ItemHistory,
  ValueSource,
} from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { usageEvents as uses, valuePoints as points } from '../db/schema';
import { among } from '../db/sql';
import { type Bounds, LargeWork } from '../fairness/largeWork';

/** So many value points take as long to read as an item. */
const POINTS_PER_ROW = 8;
/** Of a use or a monthly point. */
const PACKED_BYTES = 20;

/**
 * Histories by item id, packed by the database. Without `itemIds` it gives
 * every item's, but not the monthly points or times of use, which only phones need.
 */
export async function readHistories(
  queries: Queries,
  ownerId: string,
  { rows, bytes }: Bounds,
  itemIds?: string[],
): Promise<Record<string, ItemHistory>> {
  const histories: Record<string, ItemHistory> = {};
  const historyOf = (itemId: string): ItemHistory =>
    (histories[itemId] ??= { ...EMPTY_HISTORY, estimates: [] });
  const wanted = (table: typeof uses | typeof points): SQL | undefined =>
    and(eq(table.ownerId, ownerId), itemIds && among(table.itemId, itemIds));

  const unlessTooMany = <T>(packed: SQL): SQL<T> =>
    sql`case when sum(count(*)) over () <= ${bytes / PACKED_BYTES} then ${packed} end`;

  itemIds?.forEach(historyOf);

  const usedAt = unlessTooMany<number[]>(sql`json_agg(
    (date_part('epoch', ${uses.at}) * 1000)::bigint order by ${uses.day})`);
  const used = await queries
    .select({
      itemId: uses.itemId,
      uses: unlessTooMany<string[]>(
        sql`json_agg(${uses.day} order by ${uses.day})`,
      ),
      ...(itemIds && { usedAt }),
    })
    .from(uses)
    .where(wanted(uses))
    .groupBy(uses.itemId);

  const monthly = queries
    .select({
      itemId: points.itemId,
      monthly: unlessTooMany<string>(sql`string_agg(
        ${points.at} || '=' || ${points.valueMinor}, ',' order by ${points.at})`),
    })
    .from(points)
    .where(and(wanted(points), eq(points.source, 'depreciation')))
    .groupBy(points.itemId);

  const estimates = await queries
    .select({
      itemId: points.itemId,
      id: points.id,
      at: points.at,
      valueMinor: points.valueMinor,
      source: sql<ValueSource>`${points.source}`,
      confidence: sql<Confidence | null>`${points.confidence}`,
      updatedAt: points.updatedAt,
    })
    .from(points)
    .where(and(wanted(points), ne(points.source, 'depreciation')))
    .orderBy(points.at, points.updatedAt, points.id)
    .limit(rows * POINTS_PER_ROW + 1);
  if (estimates.length > rows * POINTS_PER_ROW) throw new LargeWork();

  const months = itemIds ? await monthly : [];
  for (const { itemId, ...packed } of [...used, ...months]) {
    if (Object.values(packed).some(part => !part)) throw new LargeWork();
    Object.assign(historyOf(itemId), packed);
  }
  for (const point of estimates)
    historyOf(point.itemId).estimates.push(valuationOf(point));
  return histories;
}
