import { inArray, like, sql } from 'drizzle-orm';

import type { Queries } from './database';
import { allowances } from './schema';
import { inSeconds } from './sql';

/** Named counts that start again when their window ends. Servers share them. */
export class Allowances {
  private readonly queries: Queries;

  constructor(queries: Queries) {
    this.queries = queries;
  }

  /** Counts one use, or gives false and counts nothing when none is left. */
  async take(
    name: string,
    limit: number,
    windowSeconds: number,
  ): Promise<boolean> {
    if (limit < 1) return false;
    const { used, resetsAt } = allowances;
    const ended = sql`${resetsAt} <= now()`;
    const taken = await this.queries
      .insert(allowances)
      .values({ name, used: 1, resetsAt: inSeconds(windowSeconds) })
      .onConflictDoUpdate({
        target: allowances.name,
        set: {
          used: sql`case when ${ended} then 1 else ${used} + 1 end`,
          resetsAt: sql`case when ${ended} then excluded.resets_at else ${resetsAt} end`,
        },
        setWhere: sql`${ended} or ${used} < ${limit}`,
      });
    return taken.rowCount === 1;
  }

  /** Counts one use of each of these limits, by name, or of none. */
  async takeAll(
    limits: Record<string, number>,
    windowSeconds: number,
  ): Promise<boolean> {
    const taken: string[] = [];
    for (const [name, limit] of Object.entries(limits)) {
      if (!(await this.take(name, limit, windowSeconds))) {
        await this.giveBack(...taken);
        return false;
      }
      taken.push(name);
    }
    return true;
  }

  /** Ends every count that names an owner's id or an address's hash. */
  async forget(subject: string): Promise<void> {
    await this.queries
      .delete(allowances)
      .where(like(allowances.name, `%${subject}%`));
  }

  async giveBack(...names: string[]): Promise<void> {
    await this.queries
      .update(allowances)
      .set({ used: sql`greatest(${allowances.used} - 1, 0)` })
      .where(inArray(allowances.name, names));
  }
}
