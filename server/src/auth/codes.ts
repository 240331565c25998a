import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import { Allowances } from '../db/allowances';
import type { Database, Queries } from '../db/database';
import { signInCodes } from '../db/schema';
import { DAY_SECONDS, inSeconds, lockName } from '../db/sql';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = { here: 10, anywhere: 99 };

interface Asker {
  email: string;
  network: string;
}

type Scopes = [here: string, anywhere: string];

export function newCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Sign-in codes. The database holds neither a code nor its address. */
export class Codes {
  private readonly database: Database;
  private readonly secret: string;

  constructor(database: Database, secret: string) {
    this.database = database;
    this.secret = secret;
  }

  /** Keyed, since a plain hash of six digits is undone by trying them all. */
  hash(...parts: string[]): string {
    return createHmac('sha256', this.secret)
      .update(parts.join('\n'))
      .digest('hex');
  }

  /** What an address's codes and counts are kept under: by network, and in all. */
  scopesOf({ email, network }: Asker): Scopes {
    const address = this.hash(email);
    return [`${address}:${this.hash(network)}`, address];
  }

  /** Replaces the code that this network last asked for. */
  remember(asker: Asker, code: string): Promise<void> {
    const fresh = {
      codeHash: this.hash(asker.email, code),
      tries: 0,
      expiresAt: inSeconds(CODE_MINUTES * 60),
    };
    return this.inTurn(asker, async (queries, scopes) => {
      await queries
        .insert(signInCodes)
        .values(scopes.map(addressHash => ({ addressHash, ...fresh })))
        .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
    });
  }

  /**
   * A guess is at the code that its own network asked for, which no other can
   * replace or use up. A phone that has changed networks tries the newest.
   */
  redeem(asker: Asker, code: string): Promise<'accepted' | 'wrong' | 'locked'> {
    const { addressHash, codeHash, expiresAt } = signInCodes;

    return this.inTurn(asker, async (queries, [here, anywhere]) => {
      const [live] = await queries
        .select()
        .from(signInCodes)
        .where(
          and(
            inArray(addressHash, [here, anywhere]),
            gt(expiresAt, sql`now()`),
          ),
        )
        .orderBy(desc(eq(addressHash, here)));
      if (!live || live.tries >= TRIES_PER_CODE) return 'wrong';

      const allowances = new Allowances(queries);
      const failures = {
        [`failures:${here}`]: FAILURES_PER_DAY.here,
        [`failures:${anywhere}`]: FAILURES_PER_DAY.anywhere,
      };
      if (!(await allowances.takeAll(failures, DAY_SECONDS))) return 'locked';

      const given = Buffer.from(this.hash(asker.email, code));
      if (!timingSafeEqual(given, Buffer.from(live.codeHash))) {
        await queries
          .update(signInCodes)
          .set({ tries: live.tries + 1 })
          .where(eq(addressHash, live.addressHash));
        return 'wrong';
      }
      await allowances.giveBack(...Object.keys(failures));
      await queries.delete(signInCodes).where(eq(codeHash, live.codeHash));
      return 'accepted';
    });
  }

  private inTurn<T>(
    asker: Asker,
    work: (queries: Queries, scopes: Scopes) => Promise<T>,
  ): Promise<T> {
    return this.database.transaction(async queries => {
      await lockName(queries, this.hash(asker.email));
      return work(queries, this.scopesOf(asker));
    });
  }
}
