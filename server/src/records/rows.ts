import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Entity, Row, User } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import * as schema from '../db/schema';

/** Fails to compile when a row has a field that its table lacks. */
const TABLES: { [E in Entity]: PgTable & Record<keyof Row<E>, PgColumn> } =
  schema;

export function tableOf(entity: Entity): PgTable & Record<keyof Row, PgColumn> {
  return TABLES[entity];
}

export function columnOf(entity: Entity, field: string): PgColumn | undefined {
  return getTableColumns(tableOf(entity))[field];
}

/** With a `limit`, the first rows in the order of their ids. */
export async function selectRows<E extends Entity>(
  queries: Queries,
  ownerId: string,
  entity: E,
  where?: SQL,
  limit?: number,
): Promise<Row<E>[]> {
  const table = tableOf(entity);
  const query = queries
    .select()
    .from(table as PgTable)
    .where(and(eq(table.ownerId, ownerId), where));
  const rows = await (limit ? query.orderBy(table.id).limit(limit) : query);
  return rows as Row<E>[];
}

export type Owner = typeof schema.users.$inferSelect;

export function userOf(owner: Owner): User {
  const { id, email, currency, idleDays, createdAt, updatedAt } = owner;
  return { id, email, currency, idleDays, createdAt, updatedAt };
}
