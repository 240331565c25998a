import { pickBy } from 'es-toolkit/object';

interface Standing<T> {
  /** It holds a placeholder or an earlier suggestion, not the owner's word. */
  isProvisional?(field: keyof T): boolean;
  /** The owner changed it after AI was asked, if only to clear it. */
  wasEdited?(field: keyof T): boolean;
}

function isBlank(value: unknown): boolean {
  return value == null || value === '';
}

/** What may be taken of a suggestion: AI never overwrites the owner. */
export function acceptable<T extends object>(
  offered: T,
  held: { [K in keyof T]?: unknown },
  { isProvisional, wasEdited }: Standing<T> = {},
): Partial<T> {
  return pickBy(offered, (value, key) => {
    const field = key as keyof T;
    if (isBlank(value) || value === held[field]) return false;
    if (wasEdited?.(field)) return false;
    return isBlank(held[field]) || Boolean(isProvisional?.(field));
  });
}
