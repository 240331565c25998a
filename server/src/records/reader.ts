import { and, eq, gt } from 'drizzle-orm';

import { notFound } from '@almirah/core/records';
import type { Entity, ItemHistory, Row, User } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { signedOut } from '../http/errors';

import { readHistories } from './histories';
import { columnOf, selectRows, tableOf, userOf } from './rows';

interface PageRequest {
  limit: number;
  after?: string;
  itemId?: string;
}

/** Reads an owner's records. Nothing here can reach another owner's. */
export class RecordReader {
  private readonly queries: Queries;

  constructor(queries: Queries) {
    this.queries = queries;
  }

  async user(ownerId: string): Promise<User> {
    const [owner] = await this.queries
      .select()
      .from(users)
      .where(eq(users.id, ownerId));
    if (!owner) throw signedOut();
    return userOf(owner);
  }

  async one<E extends Entity>(
    ownerId: string,
    entity: E,
    id: string,
  ): Promise<Row<E>> {
    const where = eq(tableOf(entity).id, id);
    const [row] = await selectRows(this.queries, ownerId, entity, where);
    if (!row) throw notFound(entity);
    return row;
  }

  all<E extends Entity>(ownerId: string, entity: E): Promise<Row<E>[]> {
    return selectRows(this.queries, ownerId, entity);
  }

  async page<E extends Entity>(
    ownerId: string,
    entity: E,
    { limit, after, itemId }: PageRequest,
  ): Promise<{ data: Row<E>[]; next: string | null }> {
    const itemColumn = columnOf(entity, 'itemId');
    const where = and(
      after ? gt(tableOf(entity).id, after) : undefined,
      itemId && itemColumn ? eq(itemColumn, itemId) : undefined,
    );
    const rows = await selectRows(
      this.queries,
      ownerId,
      entity,
      where,
      limit + 1,
    );
    const data = rows.slice(0, limit);
    return { data, next: (rows.length > limit && data.at(-1)?.id) || null };
  }

  histories(ownerId: string): Promise<Record<string, ItemHistory>> {
    return readHistories(this.queries, ownerId);
  }
}
