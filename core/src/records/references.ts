import type { Entity } from '../schemas';

/** A field that names other records or pictures. */
export interface Reference<R> {
  field: keyof R & string;
  to: Target;
  idsOf(row: Partial<R>): readonly string[];
  /** The row once `id` is gone, or null when the row goes with it. */
  without(row: R, id: string, fallback: () => string): R | null;
}

export type Target = Entity | 'media';

export function listOf(id: string | null | undefined): string[] {
  return id ? [id] : [];
}

/** The row cannot outlive what the field names. */
export function partOf<R>(field: keyof R & string, to: Target): Reference<R> {
  return {
    field,
    to,
    idsOf: row => listOf(row[field] as string | null | undefined),
    without: () => null,
  };
}

export function optional<R>(field: keyof R & string, to: Target): Reference<R> {
  return { ...partOf(field, to), without: row => ({ ...row, [field]: null }) };
}

/** The row goes when fewer than `fewest` of its ids are left. */
export function several<R>(
  field: keyof R & string,
  to: Target,
  fewest = 0,
): Reference<R> {
  const idsOf = (row: Partial<R>): string[] => (row[field] ?? []) as string[];
  return {
    field,
    to,
    idsOf,
    without(row, id) {
      const left = idsOf(row).filter(other => other !== id);
      return left.length < fewest ? null : { ...row, [field]: left };
    },
  };
}
