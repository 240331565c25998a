import { z } from 'zod';

import {
  ENTITIES,
  type Entity,
  field,
  itemSchema,
  MAX_ITEMS,
  ROW_SCHEMAS,
  settingsSchema,
} from '../schemas';

import { DEFINITIONS } from './definitions';
import { SYNC_VERSION } from './versions';

/** Room for an import of a full account, with its new rooms and categories. */
export const MAX_CHANGES = MAX_ITEMS + 5000;

const MINUTES_A_DAY = 1440;

const ALWAYS_MANAGED = ['id', 'ownerId', 'updatedAt'];

export function isManaged(entity: Entity, key: string): boolean {
  const managed: string[] = DEFINITIONS[entity].managed ?? [];
  return ALWAYS_MANAGED.includes(key) || managed.includes(key);
}

function listPatches(entity: Entity): z.ZodRawShape {
  const lists = DEFINITIONS[entity].merges?.flatMap(({ list }) => list ?? []);
  return Object.fromEntries(
    lists?.map(({ key, patch }) => [key, patch.optional()]) ?? [],
  );
}

/** The fields that a create or an update of an entity may set. */
export function fieldsSchema(
  entity: Entity,
  op: 'create' | 'update',
): z.ZodObject {
  const { merges } = DEFINITIONS[entity];
  const required: string[] =
    op === 'create' ? DEFINITIONS[entity].required : [];
  const shape = Object.entries<z.ZodType>(ROW_SCHEMAS[entity].shape)
    .filter(([key]) => !isManaged(entity, key))
    .map(([key, whole]) => {
      const schema = merges?.find(merge => merge.field === key)?.given ?? whole;
      return [key, required.includes(key) ? schema : schema.optional()];
    });
  return z.strictObject(Object.fromEntries(shape));
}

const RECOUNT = {
  some: itemSchema.pick({ id: true, quantity: true }).optional(),
  takesBack: field.id.optional(),
};

const writeSchemas: Record<string, z.ZodType> = {};

/** Built on first use, which keeps 26 schemas out of the app's start. */
export function writeSchema(
  entity: Entity,
  op: 'create' | 'update',
): z.ZodType {
  return (writeSchemas[op + entity] ??= z.object({
    op: z.literal(op),
    entity: z.literal(entity),
    id: field.id,
    fields: fieldsSchema(entity, op),
    amountsIn: field.currency.optional(),
    apartFrom: z.record(field.id, itemSchema.shape.quantity).optional(),
    ...(op === 'create'
      ? { ifMissing: z.boolean().optional(), lotId: field.id.optional() }
      : { suggested: z.boolean().optional(), ...listPatches(entity) }),
    ...(op === 'update' && entity === 'items' && RECOUNT),
  }));
}

const changeSchema = z.discriminatedUnion('op', [
  z.looseObject({
    op: z.enum(['create', 'update']),
    entity: z.enum(ENTITIES),
    fields: z.record(z.string(), z.unknown()),
  }),
  z.object({
    op: z.literal('delete'),
    entity: z.enum(ENTITIES),
    id: field.id,
    moveTo: field.id.optional(),
    itemId: field.id.optional(),
  }),
  z.object({
    op: z.literal('settings'),
    fields: settingsSchema.partial().strict(),
  }),
  z.object({ op: z.literal('recordMonth') }),
]);

/** An edit, but for the fields of its writes, which `writeSchema` checks. */
export const editSchema = z.object({
  id: field.id,
  updatedAt: field.instant,
  today: field.day,
  zone: z.int().min(-MINUTES_A_DAY).max(MINUTES_A_DAY).optional(),
  version: z.int().min(1).max(SYNC_VERSION).optional(),
  changes: z.array(changeSchema).max(MAX_CHANGES),
  notBefore: field.instant.optional(),
  overtaken: z.boolean().optional(),
  recovered: z.boolean().optional(),
  replayed: z.boolean().optional(),
  arrivedAt: field.instant.optional(),
  direct: z.boolean().optional(),
});
