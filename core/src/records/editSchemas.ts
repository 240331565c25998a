import { z } from 'zod';

import {
  clothingSchema,
  ENTITIES,
  type Entity,
  field,
  listEntrySchema,
  MAX_ITEMS,
  MAX_PHOTOS,
  ROW_SCHEMAS,
  settingsSchema,
} from '../schemas';

import { DEFINITIONS } from './definitions';

/** Room for an import of a full account, with its new rooms and categories. */
const MAX_CHANGES = MAX_ITEMS + 5000;

/** Set by the rules. A change may carry them, as a fetched row does, in vain. */
const MANAGED = ['id', 'ownerId', 'updatedAt', 'lastUsedAt', 'useCount'];

export function isManaged(entity: Entity, key: string): boolean {
  return MANAGED.includes(key) || (entity === 'categories' && key === 'kind');
}

const entries = z
  .array(listEntrySchema.partial().required({ itemId: true }).strict())
  .max(MAX_ITEMS);
const photoKeys = z.array(field.mediaKey).max(MAX_PHOTOS * 2);

/** Parts of a row that a change gives only some keys of. */
const PARTIAL: Record<string, z.ZodType> = {
  clothing: clothingSchema.partial().strict().nullable(),
  entries,
};

const SINGLE_CHANGES: { [E in Entity]?: z.ZodRawShape } = {
  items: {
    photos: z
      .object({ add: photoKeys, remove: photoKeys, order: photoKeys })
      .partial()
      .optional(),
  },
  lists: {
    entries: z
      .object({ put: entries, remove: z.array(field.id).max(MAX_ITEMS) })
      .partial()
      .optional(),
  },
};

/** The fields that a create or an update of an entity may set. */
export function fieldsSchema(
  entity: Entity,
  op: 'create' | 'update',
): z.ZodObject {
  const required: string[] =
    op === 'create' ? DEFINITIONS[entity].required : [];
  const shape = Object.entries<z.ZodType>(ROW_SCHEMAS[entity].shape)
    .filter(([key]) => !isManaged(entity, key))
    .map(([key, whole]) => {
      const schema = PARTIAL[key] ?? whole;
      return [key, required.includes(key) ? schema : schema.optional()];
    });
  return z.strictObject(Object.fromEntries(shape));
}

const writeSchemas = new Map<string, z.ZodType>();

/** Built on first use, which keeps 26 schemas out of the app's start. */
export function writeSchema(
  entity: Entity,
  op: 'create' | 'update',
): z.ZodType {
  let schema = writeSchemas.get(op + entity);
  if (!schema) {
    schema = z.object({
      op: z.literal(op),
      entity: z.literal(entity),
      id: field.id,
      fields: fieldsSchema(entity, op),
      amountsIn: field.currency.optional(),
      ...(op === 'create'
        ? { ifMissing: z.boolean().optional() }
        : { suggested: z.boolean().optional(), ...SINGLE_CHANGES[entity] }),
    });
    writeSchemas.set(op + entity, schema);
  }
  return schema;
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
  changes: z.array(changeSchema).max(MAX_CHANGES),
  notBefore: field.instant.optional(),
  overtaken: z.boolean().optional(),
  recovered: z.boolean().optional(),
});
