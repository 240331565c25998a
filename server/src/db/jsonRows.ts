import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { given, type Statement, statement } from './sql';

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

/**
 * Up to `limit` rows, which PostgreSQL writes as JSON: that is read several
 * times faster than columns. Those past the first so many `bytes` come as null.
 */
export function jsonRows(
  table: PgTable,
  clauses: SQL,
): Statement<{ json: string | null }[]> {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(
    ([key, column]) => sql`${asInRow(column)} as ${sql.identifier(key)}`,
  );
  const storedSizes = columns
    .filter(([, column]) => OF_ANY_LENGTH.test(column.getSQLType()))
    .map(([, column]) => sql`+ coalesce(${storedSize(column)}, 0)`);

  // Not told the limit, the planner takes the index that gives the order. Told,
  // it sorts all of an owner's rows whenever its statistics say they are few.
  const chosen = sql`select * from ${table} ${clauses}
    limit (select ${given('limit')}::bigint)`;
  const written = sql`select
    case when ${fitsSoFar(sql`0 ${sql.join(storedSizes)}`)} then
      (select row_to_json(fields)::text from (select ${sql.join(fields, sql`,`)}) as fields)
    end as text
    from (${chosen}) as ${table}`;

  return statement(queries =>
    queries
      .select({
        json: sql<
          string | null
        >`case when ${fitsSoFar(sql`octet_length(text)`)} then text end`,
      })
      .from(sql`(${written}) as written`)
      .limit(sql.placeholder('limit')),
  );
}
