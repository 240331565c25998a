import type { Entity, Row } from '../schemas';

import { DEFINITIONS } from './definitions';
import type { Target } from './references';

/** The records of `target`, or the pictures, that a row refers to. */
export function referredIds<E extends Entity>(
  entity: E,
  row: Partial<Row<E>>,
  target: Target,
): string[] {
  const { references } = DEFINITIONS[entity];
  return references.flatMap(one => (one.to === target ? one.idsOf(row) : []));
}

/** Finds the rows that referred to a record when they were added. */
export class ReferenceIndex {
  private readonly ids = new Map<string, Set<string>>();
  /** Most edits never ask, so rows are read only once one does. */
  private readonly unread: { [E in Entity]?: Row[] } = {};

  add(entity: Entity, row: Row): void {
    (this.unread[entity] ??= []).push(row);
  }

  find(entity: Entity, target: Entity, id: string): string[] {
    for (const row of this.unread[entity]?.splice(0) ?? [])
      this.read<Entity>(entity, row);
    const found = this.ids.get(entity + target + id);
    return found ? Array.from(found) : [];
  }

  private read<E extends Entity>(entity: E, row: Row<E>): void {
    for (const reference of DEFINITIONS[entity].references) {
      if (reference.to === 'media') continue;
      for (const id of reference.idsOf(row)) {
        const key = entity + reference.to + id;
        this.ids.set(key, (this.ids.get(key) ?? new Set<string>()).add(row.id));
      }
    }
  }
}
