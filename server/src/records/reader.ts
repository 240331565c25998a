import { eq } from 'drizzle-orm';

import { notFound } from '@almirah/core/records';
import type { Entity, ItemHistory, Row, User } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { signedOut } from '../http/errors';

import { readHistories } from './histories';
import { type Page, selectRows, userOf } from './rows';

/** Reads an owner's records. Nothing here can reach another owner's. */
export class RecordReader {
  private readonly queries: Queries;
  private readonly mostRows: number;

  constructor(queries: Queries, mostRows: number) {
    this.mostRows = mostRows;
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
    const [row] = await selectRows(this.queries, ownerId, entity, {
      by: 'id',
      ids: [id],
    });
    if (!row) throw notFound(entity);
    return row;
  }

  all<E extends Entity>(ownerId: string, entity: E): Promise<Row<E>[]> {
    return selectRows(
      this.queries,
      ownerId,
      entity,
      { by: 'owner' },
      this.mostRows,
    );
  }

  async page<E extends Entity>(
    ownerId: string,
    entity: E,
    { limit, after, itemId }: Page,
  ): Promise<{ data: Row<E>[]; next: string | null }> {
    const page = { by: 'page', limit: limit + 1, after, itemId } as const;
    const rows = await selectRows(this.queries, ownerId, entity, page);
    const data = rows.slice(0, limit);
    return { data, next: (rows.length > limit && data.at(-1)?.id) || null };
  }

  histories(ownerId: string): Promise<Record<string, ItemHistory>> {
    return readHistories(this.queries, ownerId, this.mostRows);
  }
}
