import { uniq } from 'es-toolkit/array';
import { omit, pickBy } from 'es-toolkit/object';
import { isEmptyObject, isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { field as common, withDefaults } from '../schemas';

import type { Contest } from './clocks';

export type Values = Record<string, unknown>;

/**
 * How a field merges that two phones may each change some of. Queued edits hold
 * its patches, and the server its clocks' paths, so neither may be renamed.
 */
export interface Merge<Value = unknown, Patch = unknown> {
  field: string;
  /** What an edit's `fields` may give, if less than the whole value. */
  given?: z.ZodType;
  /** For a list, whose patch travels beside `fields`, under `key`. */
  list?: {
    key: string;
    patch: z.ZodType;
    /** The key of a patch that brings new members. */
    adds: string;
    distinct(given: Value): Value;
  };
  /** Undefined when `held` is as wanted. */
  diff(held: Value, wanted: Value): Patch | undefined;
  apply(contest: Contest, held: Value, patch: Patch): Value;
}

export function changedKeys(held: Values, wanted: Values): Values {
  return pickBy(
    wanted,
    (value, key) => value !== undefined && !isEqual(value, held[key]),
  );
}

/** Keys that are undefined go, as they would on the way to the server. */
function strictKeys(schema: z.ZodObject): z.ZodType {
  return schema.strict().overwrite(given => changedKeys({}, given));
}

/**
 * Taking a part away also blanks its keys, so that the outcome is the same in
 * whichever order changes arrive.
 */
function mergePart(
  contest: Contest,
  path: string,
  blank: Values,
  held: Values | null,
  patch: Values | null,
): Values | null {
  const present = (contest.wins(path) ? patch : held) !== null;
  const winners = contest.winners(patch ?? blank, `${path}.`);
  return present ? { ...(held ?? blank), ...winners } : null;
}

/** An object that can be absent, and merges key by key. */
export function part(
  field: string,
  schema: z.ZodObject,
): Merge<Values | null, Values | null> {
  const blank = withDefaults(schema, {});
  return {
    field,
    given: strictKeys(schema.partial()).nullable(),
    diff(held, wanted) {
      if (!held || !wanted) return held === wanted ? undefined : wanted;
      const changed = changedKeys(held, wanted);
      return isEmptyObject(changed) ? undefined : changed;
    },
    apply: (contest, held, patch) =>
      mergePart(contest, field, blank, held, patch),
  };
}

/** Ordered ids, each a `noun`, that are added and removed singly. */
export function set(
  field: string,
  noun: string,
  most: number,
): Merge<string[], { add?: string[]; remove?: string[]; order?: string[] }> {
  const ids = z.array(common.id).max(most * 2);
  const patch = z.object({ add: ids, remove: ids, order: ids }).partial();
  return {
    field,
    list: { key: `${noun}s`, patch, adds: 'add', distinct: uniq },
    diff(held, wanted) {
      if (isEqual(held, wanted)) return undefined;
      const add = wanted.filter(id => !held.includes(id));
      const remove = held.filter(id => !wanted.includes(id));
      const kept = held.filter(id => wanted.includes(id));
      const reordered = !isEqual([...kept, ...add], wanted);
      return { add, remove, ...(reordered && { order: wanted }) };
    },
    apply(contest, held, { add = [], remove = [], order }) {
      const left = new Set(held);
      for (const id of remove)
        if (contest.wins(`${noun}.${id}`)) left.delete(id);
      for (const id of add) if (contest.wins(`${noun}.${id}`)) left.add(id);

      // Those that the order does not know, added on another phone, come last.
      const first = order && contest.wins(`${noun}Order`) ? order : [];
      return uniq([...first.filter(id => left.has(id)), ...left]);
    },
  };
}

/** A list of parts, each known by the id that it holds under `key`. */
export function entries(
  field: string,
  schema: z.ZodObject,
  key: string,
  most: number,
): Merge<Values[], { put?: Values[]; seen?: Values[]; remove?: string[] }> {
  const blank = omit(withDefaults(schema, {}), [key]);
  const entry = strictKeys(schema.partial().extend({ [key]: common.id }));
  const given = z.array(entry).max(most);
  const ids = z.array(common.id).max(most);
  const patch = z.object({ put: given, seen: given, remove: ids }).partial();
  const idOf = (one: Values): string => one[key] as string;
  const byId = (list: Values[]): Map<string, Values> =>
    new Map(list.map(one => [idOf(one), one]));

  return {
    field,
    given,
    list: {
      key: field,
      patch,
      adds: 'put',
      distinct: all => [...byId(all).values()],
    },
    diff(held, wanted) {
      const left = byId(held);
      const put = wanted.flatMap<Values>(one => {
        const changed = changedKeys(left.get(idOf(one)) ?? {}, one);
        left.delete(idOf(one));
        return isEmptyObject(changed) ? [] : { ...changed, [key]: idOf(one) };
      });
      const remove = [...left.keys()];
      return put.length + remove.length > 0 ? { put, remove } : undefined;
    },
    apply(contest, held, { put = [], seen = [], remove = [] }) {
      const [left, starts] = [byId(held), byId(seen)];
      function merge(id: string, keys: Values | null): void {
        const start = { ...blank, ...starts.get(id) };
        const one = mergePart(contest, id, start, left.get(id) ?? null, keys);
        if (one) left.set(id, { [key]: id, ...one });
        else left.delete(id);
      }
      // A removal that a later change has overruled takes nothing from it.
      for (const id of remove) if (contest.wins(id)) merge(id, null);
      for (const one of put) merge(idOf(one), omit(one, [key]));
      return [...left.values()];
    },
  };
}
