import { and, eq, getTableColumns, gt, ne, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { compact } from 'es-toolkit/array';

import { DEFINITIONS } from '@almirah/core/records';
import {
  type Entity,
  type Row,
  ROW_SCHEMAS,
  storedUserSchema,
  type User,
  withDefaults,
} from '@almirah/core/schemas';

import type { Queries } from '../db/database';
import { type JsonRows, jsonRows } from '../db/jsonRows';
import * as schema from '../db/schema';
import { among, given } from '../db/sql';
import { type Bounds, LargeWork } from '../fairness/largeWork';

/** Fails to compile when a row has a field that its table lacks. */
const TABLES: { [E in Entity]: PgTable & Record<keyof Row<E>, PgColumn> } =
  schema;

export function tableOf(entity: Entity): PgTable & Record<keyof Row, PgColumn> {
  return TABLES[entity];
}

export function columnOf(entity: Entity, field = ''): PgColumn | undefined {
  return getTableColumns(tableOf(entity))[field];
}

export interface Page {
  after?: string;
  itemId?: string;
}

/** Which of an owner's rows to read. By an entity: those that refer to it. */
export type Selection =
  | { by: 'owner' }
  | { by: 'id' | 'estimates' | Entity; ids: string[] }
  | ({ by: 'page' } & Page);

function pageFilter(entity: Entity, { after, itemId }: Page): SQL | undefined {
  const itemColumn = itemId && columnOf(entity, 'itemId');
  return and(
    after ? gt(tableOf(entity).id, given('after')) : undefined,
    itemColumn ? eq(itemColumn, given('itemId')) : undefined,
  );
}

/** References inside JSON are not searched: every row is read instead. */
function referenceFilter(entity: Entity, target: Entity): SQL | undefined {
  const { references } = DEFINITIONS[entity];
  const column = columnOf(
    entity,
    references.find(({ to }) => to === target)?.field,
  );
  if (!column || column.dataType === 'json') return undefined;
  return column.dataType === 'array'
    ? sql`${column} && ${given('ids')}::uuid[]`
    : among(column);
}

function filterOf(entity: Entity, selection: Selection): SQL | undefined {
  const { itemId, source } = schema.valuePoints;
  switch (selection.by) {
    case 'owner':
      return undefined;
    case 'id':
      return among(tableOf(entity).id);
    case 'estimates':
      return and(among(itemId), ne(source, 'depreciation'));
    case 'page':
      return pageFilter(entity, selection);
    default:
      return referenceFilter(entity, selection.by);
  }
}

const selects = new Map<string, JsonRows>();

function selectOf(entity: Entity, selection: Selection): JsonRows {
  const { by, after, itemId }: Page & Pick<Selection, 'by'> = selection;
  const key = [entity, by, after && 'after', itemId && 'item'].join('_');
  let select = selects.get(key);
  if (select) return select;

  const table = tableOf(entity);
  const own = eq(table.ownerId, given('ownerId'));
  const wanted = and(own, filterOf(entity, selection));
  const order = sql`order by ${table.id}`.if(by === 'page');
  // A walk through an owner's rows has one plan, whatever their number.
  const name = 'ids' in selection || itemId ? '' : key;
  select = jsonRows(table, sql`where ${wanted} ${order}`, name);
  selects.set(key, select);
  return select;
}

type Asked<E extends Entity> = [
  queries: Queries,
  ownerId: string,
  entity: E,
  selection: Selection,
  bounds: Pick<Bounds, 'rows' | 'bytes'>,
];

/**
 * The one way that records are read as rows, and always for one owner. It has
 * as many as are within the bounds, and says if there are more.
 */
export async function selectFirstRows<E extends Entity>(
  ...[queries, ownerId, entity, selection, { rows: most, bytes }]: Asked<E>
): Promise<{ read(): Row<E>[]; more: boolean }> {
  const query = selectOf(entity, selection);
  const found = await query.select(queries, {
    ...selection,
    ownerId,
    limit: most + 1,
    bytes,
  });
  const texts = compact(found.slice(0, most).map(({ json }) => json));
  // What an earlier release stored as JSON may lack the newer keys.
  const rowOf = (json: string): Row<E> =>
    withDefaults(ROW_SCHEMAS[entity], query.parse(json)) as Row<E>;
  return { read: () => texts.map(rowOf), more: texts.length < found.length };
}

/** All the rows that are selected, or else `LargeWork`. */
export async function selectRows<E extends Entity>(
  ...asked: Asked<E>
): Promise<Row<E>[]> {
  const { read, more } = await selectFirstRows(...asked);
  if (more) throw new LargeWork();
  return read();
}

export type Owner = typeof schema.users.$inferSelect;

/** Fails to compile when a setting has no column. */
export function userOf(owner: Pick<Owner, keyof User>): User {
  return storedUserSchema.parse(owner);
}
