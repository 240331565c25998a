import type { Entity, Row, User, ValuePoint } from '../schemas';

import type { Clocks } from './clocks';

/**
 * One owner's records, as the rules read them. The phone answers from memory,
 * and the server from rows that it has loaded.
 */
export interface RecordSource {
  readonly user: User;
  readonly settingsClocks: Clocks;
  /** Only the server counts uses and value points. */
  count(entity: Entity): number;
  /** A phone finds a use or value point only through its `itemId`. */
  get<E extends Entity>(
    entity: E,
    id: string,
    itemId?: string,
  ): Row<E> | undefined;
  /** The rows of `entity` that refer to the record `id` of `target`. */
  referring<E extends Entity>(entity: E, target: Entity, id: string): Row<E>[];
  all<E extends 'categories' | 'rooms' | 'items'>(entity: E): Row<E>[];
  /** An item's AI and manual points, without its many monthly ones. */
  estimates(itemId: string): ValuePoint[];
  clocks(entity: Entity, id: string): Clocks | undefined;
  /** When an absent record was deleted, or null if the owner never had it. */
  deletedAt(entity: Entity, id: string): number | null;
  /** The room or category that an absent one of the same name has joined. */
  mergedInto(entity: Entity, id: string): string | undefined;
  picture(key: string): Presence;
}

/** Only the server can tell that a file that is present is a `pdf`. */
export type Presence = 'present' | 'pdf' | 'deleted' | 'unknown';
