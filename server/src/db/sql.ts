import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

import type { Queries } from './database';

/** Ids as one parameter. A statement takes at most 65,535 of them singly. */
export function idArray(ids: Iterable<string>): SQL {
  return sql`${sql.param([...ids])}::uuid[]`;
}

export function among(column: SQLWrapper, ids: Iterable<string>): SQL {
  return sql`${column} = any(${idArray(ids)})`;
}

/** Deadlines use the database's clock, which all servers share. */
export function inSeconds(seconds: number): SQL {
  return sql`(now() + make_interval(secs => ${seconds}))`;
}

export const DAY_SECONDS = 86_400;

export function daysAgo(days: number): SQL {
  return inSeconds(-days * DAY_SECONDS);
}

const upserts = new Map<PgTable, [before: SQL, after: SQL]>();

function upsertAround(table: PgTable): [before: SQL, after: SQL] {
  const { name, primaryKeys } = getTableConfig(table);
  const columns = Object.entries(getTableColumns(table));
  const quoted = (key: string): string => `"${toSnakeCase(key)}"`;

  const names = columns.map(([key]) => quoted(key));
  const types = columns.map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  const key = primaryKeys[0]?.columns.map(column => quoted(column.name)) ?? [];
  const sets = names
    .filter(column => !key.includes(column))
    .map(column => `${column} = excluded.${column}`);
  return [
    sql.raw(
      `insert into "${name}" (${names}) select * from json_to_recordset(`,
    ),
    sql.raw(`) as given (${types}) on conflict (${key}) do update set ${sets}`),
  ];
}

/** Inserts or replaces any number of whole rows, sent as one JSON parameter. */
export async function upsert(
  queries: Queries,
  table: PgTable,
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const [before, after] = upserts.get(table) ?? upsertAround(table);
  upserts.set(table, [before, after]);
  await queries.execute(sql`${before}${JSON.stringify(rows)}${after}`);
}
