import type { BuildColumns } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  type AnyPgColumn,
  foreignKey,
  index,
  type PgColumnBuilderBase,
  type PgTable,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { DEFINITIONS } from '@almirah/core/records';
import type { Entity } from '@almirah/core/schemas';

import { owned } from './accounts';
import { instant } from './columns';

const recordColumns = {
  id: uuid().notNull(),
  ...owned,
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};

type Columns = Record<'id' | 'ownerId', AnyPgColumn>;

const tables = new Map<string, Columns>();

/** The references that the database itself keeps within one owner's records. */
function linksOf(entity: Entity, own: Columns): PgTableExtraConfigValue[] {
  return DEFINITIONS[entity].references.flatMap(({ field, to }) => {
    const [column, target] = [own[field as keyof Columns], tables.get(to)];
    if (!target || column.columnType !== 'PgUUID') return [];
    const name = toSnakeCase(`${entity} ${field.replace(/Id$/, '')}`);
    return [
      // Led by the owner, it would tempt a planner without statistics to use it
      // for look-ups by id, and scan all of that owner's rows each time.
      index(`${name}_index`).on(column, own.ownerId),
      foreignKey({
        name: `${name}_fk`,
        columns: [own.ownerId, column],
        foreignColumns: [target.ownerId, target.id],
      }),
    ];
  });
}

/** Ids are unique by owner, so choosing one tells nothing of other owners. */
export function recordTable<C extends Record<string, PgColumnBuilderBase>>(
  entity: Entity,
  columns: C,
): PgTable & BuildColumns<string, typeof recordColumns & C, 'pg'> {
  const all: typeof recordColumns = { ...recordColumns, ...columns };
  const table = pgTable(toSnakeCase(entity), all, own => [
    primaryKey({ columns: [own.ownerId, own.id] }),
    ...linksOf(entity, own),
  ]);
  tables.set(entity, table);
  return table as never;
}
