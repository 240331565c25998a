import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { newReplica } from '../../test/newReplica';
import {
  BLANK_CLOTHING,
  clothingSchema,
  ENTITIES,
  field,
  ROW_SCHEMAS,
  settingsSchema,
  withDefaults,
} from '../schemas';

import { DEFINITIONS } from '.';
import { replicaSource } from './replica/replicaSource';
import { RULES } from './rules';

/** The paths, such as `clothing.cutoutKey`, at which a schema has a match. */
function pathsIn(schema, matches, path = []) {
  if (schema instanceof z.ZodObject) {
    return Object.entries(schema.shape).flatMap(([key, inner]) =>
      pathsIn(inner, matches, [...path, key]),
    );
  }
  if (matches(schema, path.at(-1))) return [path.join('.')];
  const inner = schema.unwrap?.() ?? schema.def.options ?? schema.def.valueType;
  return [inner ?? []].flat().flatMap(one => pathsIn(one, matches, path));
}

const isPicture = (schema, key) =>
  schema === field.mediaKey || /Keys?$/.test(key);
const isAmount = (schema, key) =>
  schema === field.amountMinor || /Minor$/.test(key);
const hasZodDefault = schema => schema instanceof z.ZodDefault;

/** Copies of what an item once showed, which no change of currency touches. */
const SNAPSHOT = /^(entries\.frozen|itemNotes)\./;

describe.each(ENTITIES)('the definition of %s', entity => {
  const schema = ROW_SCHEMAS[entity];
  const { required, references, money = [], merges = [] } = DEFINITIONS[entity];

  it('names every picture, or its files would be deleted', () => {
    const declared = references
      .filter(({ to }) => to === 'media')
      .map(({ field, within }) => [field, ...within].join('.'));
    expect(declared.sort()).toEqual(pathsIn(schema, isPicture).sort());
  });

  it('names every amount, or a change of currency would miss it', () => {
    const live = pathsIn(schema, isAmount).filter(path => !SNAPSHOT.test(path));
    expect([...money].sort()).toEqual(live.sort());
  });

  it('has one reference at most to each kind of record, as cascades assume', () => {
    const targets = references.map(({ to }) => to).filter(to => to !== 'media');
    expect(targets).toEqual([...new Set(targets)]);
  });

  it('has a valid default for each field that a create may leave out', () => {
    const now = '2027-01-07T12:00:00.000Z';
    const draft = replicaSource(newReplica(now));
    const step = { draft, today: '2027-01-07', instant: now };
    const row = withDefaults(schema, RULES[entity]?.defaults?.(step, {}) ?? {});
    const invalid = schema
      .safeParse(row)
      .error.issues.map(({ path }) => path[0]);
    const given = [...Object.keys(field.recordFields), ...required];
    expect(invalid.filter(key => !given.includes(key))).toEqual([]);
  });

  it('merges fields that exist', () => {
    for (const { field } of merges) expect(schema.shape).toHaveProperty(field);
  });

  it('uses startingAs(), since default() would reset a field at each update', () => {
    expect(pathsIn(schema, hasZodDefault)).toEqual([]);
  });
});

it('every garment label has a valid default', () => {
  expect(clothingSchema.parse(BLANK_CLOTHING)).toEqual(BLANK_CLOTHING);
});

it('settings hold no picture, amount or default()', () => {
  for (const matches of [isPicture, isAmount, hasZodDefault]) {
    expect(pathsIn(settingsSchema, matches)).toEqual([]);
  }
});
