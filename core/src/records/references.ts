import type { Entity } from '../schemas';

/** A field that names other records or pictures. */
export interface Reference<R> {
  field: keyof R & string;
  /** The keys that lead from the field to the ids, through any lists. */
  within: string[];
  to: Target;
  idsOf(row: Partial<R>): readonly string[];
  /** The row once `id` is gone, or null when the row goes with it. */
  without(row: R, id: string, fallback: () => string): R | null;
}

export type Target = Entity | 'media';

/** A field, or a key inside one such as `clothing.cutoutKey`. */
type Path<R> = (keyof R & string) | `${keyof R & string}.${string}`;

export function idsAt(value: unknown, keys: string[], depth = 0): string[] {
  if (!value) return [];
  const key = keys[depth] as keyof object | undefined;
  if (!key) return Array.isArray(value) ? value : [value as string];
  return Array.isArray(value)
    ? value.flatMap(entry => idsAt(entry, keys, depth))
    : idsAt((value as object)[key], keys, depth + 1);
}

function dropAt(
  value: unknown,
  keys: string[],
  goes: (one: unknown) => boolean,
): unknown {
  const [key, ...inner] = keys;
  if (Array.isArray(value)) {
    return key
      ? value.map(one => dropAt(one, keys, goes))
      : value.filter(one => !goes(one));
  }
  if (!key || !value) return goes(value) ? null : value;
  return { ...value, [key]: dropAt(value[key as keyof object], inner, goes) };
}

/** An id that is gone leaves its list, or becomes null. */
export function optional<R>(path: Path<R>, to: Target): Reference<R> {
  const keys = path.split('.');
  return {
    field: keys[0] as keyof R & string,
    within: keys.slice(1),
    to,
    idsOf: row => idsAt(row, keys),
    without: (row, id) => dropAt(row, keys, one => one === id) as R,
  };
}

/** For a list of objects, each of which goes with the id that it holds. */
export function listed<R>(path: Path<R>, to: Target): Reference<R> {
  const keys = path.split('.');
  const [list, idKey] = [keys.slice(0, -1), keys.slice(-1)];
  return {
    ...optional(path, to),
    without: (row, id) =>
      dropAt(row, list, one => idsAt(one, idKey).includes(id)) as R,
  };
}

/** The row cannot outlive anything that the field names. */
export function partOf<R>(path: Path<R>, to: Target): Reference<R> {
  return { ...optional(path, to), without: () => null };
}

/** The row goes when fewer than `fewest` of its ids are left. */
export function several<R>(
  path: Path<R>,
  to: Target,
  fewest: (row: R) => number,
): Reference<R> {
  const list = optional(path, to);
  return {
    ...list,
    without: (row, ...gone) =>
      list.idsOf(row).length > fewest(row) ? list.without(row, ...gone) : null,
  };
}
