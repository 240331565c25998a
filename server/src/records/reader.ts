import { eq } from 'drizzle-orm';

import { notFound } from '@almirah/core/records';
import type { Entity, ItemHistory, Row, User } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { LargeWork } from '../fairness/largeWork';
import { signedOut } from '../http/errors';

import { readHistories } from './histories';
import { type Owner, type Page, selectRows, userOf } from './rows';

/** Reads an owner's records. Nothing here can reach another owner's. */
export class RecordReader {
  private readonly queries: Queries;
  private readonly mostRows: number;

  constructor(queries: Queries, mostRows: number) {
    this.mostRows = mostRows;
    this.queries = queries;
  }

  private async owner(ownerId: string): Promise<Owner> {
    const [owner] = await this.queries
      .select()
      .from(users)
      .where(eq(users.id, ownerId));
    if (!owner) throw signedOut();
    return owner;
  }

  async user(ownerId: string): Promise<User> {
    return userOf(await this.owner(ownerId));
  }

  /**
   * Text that changes with every edit, to ask for before reading a whole home.
   * It stops at once where reading the items would.
   */
  async version(ownerId: string): Promise<string> {
    const { rowCounts, revision, clock } = await this.owner(ownerId);
    if ((rowCounts.items ?? 0) > this.mostRows) throw new LargeWork();
    return [ownerId, revision, clock].join();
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
