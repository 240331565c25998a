import { eq } from 'drizzle-orm';

import { notFound } from '@almirah/core/records';
import type { Entity, ItemHistory, Row, User } from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { users } from '../db/schema';
import { type Bounds, LargeWork, SHARED_THREAD } from '../fairness/largeWork';
import { signedOut } from '../http/errors';

import { readHistories } from './histories';
import {
  type Owner,
  type Page,
  selectFirstRows,
  selectRows,
  userOf,
} from './rows';

/** Reads an owner's records. Nothing here can reach another owner's. */
export class RecordReader {
  private readonly queries: Queries;
  private readonly bounds: Bounds;

  constructor(queries: Queries, bounds: Bounds) {
    this.bounds = bounds;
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

  /** Stops at once where reading all the items would. */
  async checkItemsFit(ownerId: string): Promise<void> {
    const { rowCounts } = await this.owner(ownerId);
    if ((rowCounts.items ?? 0) > this.bounds.rows) throw new LargeWork();
  }

  async one<E extends Entity>(
    ownerId: string,
    entity: E,
    id: string,
  ): Promise<Row<E>> {
    const [row] = await this.some(ownerId, entity, [id]);
    if (!row) throw notFound(entity);
    return row;
  }

  some<E extends Entity>(
    ownerId: string,
    entity: E,
    ids: string[],
  ): Promise<Row<E>[]> {
    const selection = { by: 'id', ids } as const;
    return selectRows(this.queries, ownerId, entity, selection, this.bounds);
  }

  all<E extends Entity>(ownerId: string, entity: E): Promise<Row<E>[]> {
    return selectRows(
      this.queries,
      ownerId,
      entity,
      { by: 'owner' },
      this.bounds,
    );
  }

  /** Long rows make a page shorter than its limit, down to a single row. */
  async page<E extends Entity>(
    ownerId: string,
    entity: E,
    { limit, after, itemId }: Page & { limit: number },
  ): Promise<{ data: Row<E>[]; next: string | null }> {
    for (const bounds of [
      { rows: limit, bytes: SHARED_THREAD.bytes },
      { rows: 1, bytes: this.bounds.bytes },
    ]) {
      const { read, more } = await selectFirstRows(
        this.queries,
        ownerId,
        entity,
        { by: 'page', after, itemId },
        bounds,
      );
      const data = read();
      const next = more ? data.at(-1)?.id : null;
      if (next !== undefined) return { data, next };
    }
    throw new LargeWork();
  }

  histories(ownerId: string): Promise<Record<string, ItemHistory>> {
    return readHistories(this.queries, ownerId, this.bounds);
  }
}
