import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { Allowances } from '../db/allowances';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema';
import { DAY_SECONDS, inSeconds } from '../db/sql';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 10;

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

  /** Replaces the address's earlier code. */
  async remember(email: string, code: string): Promise<void> {
    const fresh = {
      codeHash: this.hash(email, code),
      tries: 0,
      expiresAt: inSeconds(CODE_MINUTES * 60),
    };
    await this.database.queries
      .insert(signInCodes)
      .values({ addressHash: this.hash(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  }

  /** The code's row lock makes simultaneous guesses take turns. */
  redeem(
    email: string,
    code: string,
  ): Promise<'accepted' | 'wrong' | 'locked'> {
    const addressHash = this.hash(email);
    const ofAddress = eq(signInCodes.addressHash, addressHash);
    const failures = `failures:${addressHash}`;

    return this.database.transaction(async queries => {
      const [live] = await queries
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(
          and(
            ofAddress,
            lt(signInCodes.tries, TRIES_PER_CODE),
            gt(signInCodes.expiresAt, sql`now()`),
          ),
        )
        .returning();
      if (!live) return 'wrong';

      const allowances = new Allowances(queries);
      if (!(await allowances.take(failures, FAILURES_PER_DAY, DAY_SECONDS))) {
        return 'locked';
      }
      const given = Buffer.from(this.hash(email, code));
      if (!timingSafeEqual(given, Buffer.from(live.codeHash))) return 'wrong';

      await allowances.giveBack(failures);
      await queries.delete(signInCodes).where(ofAddress);
      return 'accepted';
    });
  }
}
