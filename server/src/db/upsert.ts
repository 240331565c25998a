import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit/array';

import type { Queries } from './database';
import { together } from './together';

const ROWS_A_STATEMENT = 2000;
const STATEMENTS_AT_ONCE = 4;

const statements = new Map<PgTable, string>();

function statementFor(table: PgTable): string {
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

  return `insert into "${name}" (${names})
    select * from json_to_recordset($1) as given (${types})
    on conflict (${key}) do update set ${sets}`;
}

/** Inserts or replaces whole rows, sent as one JSON parameter. */
export async function upsert(
  queries: Queries,
  table: PgTable,
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const text = statements.get(table) ?? statementFor(table);
  statements.set(table, text);
  const name = `upsert_${getTableName(table)}`;
  await queries.$client.query({ name, text, values: [JSON.stringify(rows)] });
}

/** Upserts any number of rows in the order given, with few of them held as JSON at a time. */
export async function upsertAll(
  queries: Queries,
  writes: (readonly [PgTable, object[]])[],
): Promise<void> {
  const parts = writes.flatMap(([table, all]) =>
    chunk(all, ROWS_A_STATEMENT).map(rows => ({ table, rows })),
  );
  for (const some of chunk(parts, STATEMENTS_AT_ONCE))
    await together(some.map(({ table, rows }) => upsert(queries, table, rows)));
}
