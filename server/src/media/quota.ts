import { count, eq, sql } from 'drizzle-orm';

import { formatCount } from '@almirah/core/basics/text';
import { HEADROOM } from '@almirah/core/records';

import { Allowances } from '../db/allowances';
import type { Queries } from '../db/database';
import { media } from '../db/schema';
import { DAY_SECONDS, given, statement } from '../db/sql';
import { HttpError, tooManyRequests } from '../http/errors';
import { GIGABYTE, type Limits } from '../limits';

export const STORED_BYTES = sql`coalesce(sum(${media.byteCount})
  filter (where ${media.state} = 'stored' and ${media.standInSide} is distinct from 0), 0)`.mapWith(
  Number,
);

const selectUse = statement(queries =>
  queries
    .select({ bytes: STORED_BYTES, pictures: count() })
    .from(media)
    .where(eq(media.ownerId, given('ownerId'))),
);

function full(message: string): HttpError {
  return new HttpError(422, 'storage_full', message);
}

/** How much each owner may upload in a day, and keep in all. */
export class Quota {
  private readonly queries: Queries;
  private readonly limits: Limits;

  constructor(queries: Queries, limits: Limits) {
    this.queries = queries;
    this.limits = limits;
  }

  /** Counts one of the day's pictures, unless `storing` it fails. */
  async spend<T>(ownerId: string, storing: () => Promise<T>): Promise<T> {
    const allowances = new Allowances(this.queries);
    const [name, { picturesPerDay }] = [`pictures:${ownerId}`, this.limits];
    if (!(await allowances.take(name, picturesPerDay, DAY_SECONDS))) {
      throw tooManyRequests('Too many pictures today. The rest go tomorrow.');
    }
    return storing().catch(async error => {
      await allowances.giveBack(name);
      throw error;
    });
  }

  async checkRoom(
    ownerId: string,
    byteCount: number,
    picture: 'new' | 'lost',
  ): Promise<void> {
    const { storageBytes, pictures } = this.limits;
    const [use] = await selectUse(this.queries, { ownerId });
    const room = picture === 'lost' ? storageBytes * HEADROOM : storageBytes;
    if (use!.bytes + byteCount > room) {
      throw full(
        `Your pictures fill the ${storageBytes / GIGABYTE} GB that this server allows. Delete some, or ask whoever runs it for more.`,
      );
    }
    if (picture === 'new' && use!.pictures >= pictures)
      throw full(`An account holds up to ${formatCount(pictures)} pictures`);
  }
}
