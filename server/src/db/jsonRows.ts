import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { given, type Statement, statement, unplannedLimit } from './sql';

/** Texts, lists and JSON. */
const OF_ANY_LENGTH = /text|json|\[/;

function asInRow(column: PgColumn): SQL {
  return column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;
}

/** It costs nothing to learn, and bounds what is written out. All but texts count as compressed. */
function storedSize(column: PgColumn): SQL {
  return column.getSQLType() === 'text'
    ? sql`octet_length(${column})`
    : sql`pg_column_size(${column})`;
}

const fitsSoFar = (length: SQL): SQL =>
  sql`sum(${length}) over (rows unbounded preceding) <= ${given('bytes')}::bigint`;

export interface JsonRows {
  /** Up to `limit` rows. Those past the first so many `bytes` come as null. */
  select: Statement<{ json: string | null }[]>;
  parse(json: string): object;
}

/**
 * Rows that PostgreSQL writes as JSON, which is read several times faster than
 * columns. Each is a list of values: with the names it takes a third longer.
 */
export function jsonRows(table: PgTable, clauses: SQL, name: string): JsonRows {
  const keys = Object.keys(getTableColumns(table));
  const columns = Object.values(getTableColumns(table));
  const blank = Object.fromEntries(keys.map(key => [key, null]));
  const namesLength = sql.raw(`${JSON.stringify(keys).length - 1}`);
  const storedSizes = columns
    .filter(column => OF_ANY_LENGTH.test(column.getSQLType()))
    .map(column => sql`+ coalesce(${storedSize(column)}, 0)`);

  const chosen = sql`select * from ${table} ${clauses} ${unplannedLimit('limit')}`;
  const written = sql`select
    case when ${fitsSoFar(sql`0 ${sql.join(storedSizes)}`)} then
      json_build_array(${sql.join(columns.map(asInRow), sql`,`)})::text
    end as text
    from (${chosen}) as ${table}`;
  const fits = fitsSoFar(sql`octet_length(text) + ${namesLength}`);

  return {
    select: statement(
      queries =>
        queries
          .select({ json: sql<string | null>`case when ${fits} then text end` })
          .from(sql`(${written}) as written`)
          .limit(sql.placeholder('limit')),
      name,
    ),
    parse(json) {
      const values: unknown[] = JSON.parse(json);
      const row: Record<string, unknown> = { ...blank };
      keys.forEach((key, at) => (row[key] = values[at]));
      return row;
    },
  };
}
