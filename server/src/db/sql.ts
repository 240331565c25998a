import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Queries } from './database';

type Values = Record<string, unknown>;

interface Preparable<T> {
  prepare(name: string): { execute(values: Values): Promise<T> };
}

export type Statement<T> = (queries: Queries, values: Values) => Promise<T>;

/**
 * A query that is built once for each connection, since building one costs
 * more than running it. Without a name, PostgreSQL still plans each run for
 * its values: a plan that suits a small home would crawl in a large one.
 */
export function statement<T>(
  build: (queries: Queries) => Preparable<T>,
  name = '',
): Statement<T> {
  const built = new WeakMap<Queries, ReturnType<Preparable<T>['prepare']>>();
  return (queries, values) => {
    const query = built.get(queries) ?? build(queries).prepare(name);
    built.set(queries, query);
    return query.execute(values);
  };
}

/** Stands in a `statement` for the value of this name. */
export function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/**
 * Not told the limit, the planner takes the index that gives the order. Told,
 * it sorts all of an owner's rows whenever its statistics say they are few.
 */
export function unplannedLimit(name: string): SQL {
  return sql`limit (select ${given(name)}::bigint)`;
}

/** The ids go as one parameter. Left out, they are the value named `ids`. */
export function among(column: SQLWrapper, ids?: string[]): SQL {
  return sql`${column} = any(${ids ? sql.param(ids) : given('ids')}::uuid[])`;
}

/** Deadlines use the database's clock, which all servers share. */
export function inSeconds(seconds: number): SQL {
  return sql`(now() + make_interval(secs => ${seconds}))`;
}

export const DAY_SECONDS = 86_400;

export function daysAgo(days: number): SQL {
  return inSeconds(-days * DAY_SECONDS);
}

/** Makes transactions that give the same name take turns, on all servers. */
export async function lockName(queries: Queries, name: string): Promise<void> {
  await queries.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}
