import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

import type { Queries } from './database';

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

/** Inserts or replaces any number of whole rows, sent as one JSON parameter. */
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
