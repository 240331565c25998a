import {
  type AnyPgColumn,
  foreignKey,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { owned } from './accounts';
import { instant } from './columns';

export const recordColumns = {
  id: uuid().notNull(),
  ...owned,
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};

interface Keyed {
  ownerId: AnyPgColumn;
  id: AnyPgColumn;
}

/** Ids are unique by owner, so choosing one tells nothing of other owners. */
export function keyOf({ ownerId, id }: Keyed): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [ownerId, id] })];
}

/** A reference that the database itself keeps within one owner's records. */
export function link(
  name: string,
  { ownerId }: Keyed,
  column: AnyPgColumn,
  target: Keyed,
): PgTableExtraConfigValue[] {
  return [
    // Led by the owner, it would tempt a planner without statistics to use it
    // for look-ups by id, and scan all of that owner's rows each time.
    index(`${name}_index`).on(column, ownerId),
    foreignKey({
      name: `${name}_fk`,
      columns: [ownerId, column],
      foreignColumns: [target.ownerId, target.id],
    }),
  ];
}
