import { z } from 'zod';

type Fill = (value: unknown) => unknown;

const starts = new WeakMap<z.core.$ZodType, unknown>();
const fills = new WeakMap<z.ZodObject, Fill>();

/**
 * A field with a default. Zod's own `default()` would also fill an update that
 * leaves the field out, and so reset it.
 */
export function startingAs<S extends z.ZodType>(
  value: z.output<S>,
  schema: S,
): S {
  const own = schema.clone();
  starts.set(own, value);
  return own;
}

function defaultOf(schema: z.core.$ZodType): unknown {
  if (starts.has(schema)) return starts.get(schema);
  if (schema instanceof z.ZodArray) return [];
  if (schema instanceof z.ZodObject) return {};
  return schema instanceof z.ZodBoolean ? false : null;
}

/** Undefined for a schema that holds no objects, and so nothing to fill. */
function fillOf(schema: z.core.$ZodType): Fill | undefined {
  if (schema instanceof z.ZodObject) return objectFill(schema);
  if (schema instanceof z.ZodNullable) return fillOf(schema.unwrap());
  const each = schema instanceof z.ZodArray && fillOf(schema.element);
  return each ? list => (list as unknown[]).map(each) : undefined;
}

function objectFill({ shape }: z.ZodObject): Fill {
  const fields = Object.entries(shape);
  const blank = Object.fromEntries(
    fields
      .filter(([, schema]) => !(schema instanceof z.ZodOptional))
      .map(([key, schema]) => [key, defaultOf(schema)]),
  );
  const parts = fields.flatMap(([key, schema]) => {
    const fill = fillOf(schema);
    return fill ? { key, fill } : [];
  });
  const keys = Object.keys(blank);

  // Every stored row comes through here, so a whole one is not copied.
  return value => {
    let whole = value as Record<string, unknown>;
    for (const key of keys) if (!(key in whole)) whole = { ...blank, ...whole };
    for (const { key, fill } of parts) {
      const part = whole[key] && fill(whole[key]);
      if (part !== whole[key]) whole = { ...whole, [key]: part };
    }
    return whole;
  };
}

/**
 * Gives a new row, or one stored by an earlier release, the fields that it
 * lacks at any depth: what they are `startingAs`, or else null, false or empty.
 */
export function withDefaults<S extends z.ZodObject>(
  schema: S,
  value: object,
): z.output<S> {
  let fill = fills.get(schema);
  if (!fill) fills.set(schema, (fill = objectFill(schema)));
  return fill(value) as z.output<S>;
}

/** The names of a schema's fields, at any depth. */
export function fieldNames(schema: z.core.$ZodType): string[] {
  if (schema instanceof z.ZodNullable) return fieldNames(schema.unwrap());
  if (schema instanceof z.ZodArray) return fieldNames(schema.element);
  if (!(schema instanceof z.ZodObject)) return [];
  return Object.entries(schema.shape).flatMap(([name, field]) => [
    name,
    ...fieldNames(field).map(part => `${name}.${part}`),
  ]);
}
