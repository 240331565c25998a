import type { Day } from '../basics/dates';

import type { TouchUp } from './cutout';
import type { Entity, Row } from './entities';
import type { Clothing } from './garment';
import type { Settings } from './home';
import type { ListEntry, TripLook } from './list';
import type { Paper } from './paper';

type Managed =
  'id' | 'ownerId' | 'updatedAt' | 'lastUsedAt' | 'useCount' | 'lotId';

export type EntryFields = Pick<ListEntry, 'itemId'> & Partial<ListEntry>;

/** The fields that a change may carry. `clothing` merges key by key. */
export type Fields<E extends Entity> = {
  [K in Exclude<keyof Row<E>, Managed>]?: K extends 'clothing'
    ? Partial<Clothing> | null
    : K extends 'entries'
      ? EntryFields[]
      : Row<E>[K];
};

interface Write<E extends Entity> {
  entity: E;
  id: string;
  /** Those left out take their defaults in a create, and stay in an update. */
  fields: Fields<E>;
  /** The currency that the amounts in `fields` were entered in. */
  amountsIn?: string;
  /**
   * The quantity of each record that the phone knew to be split off the item.
   * Its amounts are shared with any other that has been.
   */
  apartFrom?: Record<string, number>;
}

export interface Create<E extends Entity> extends Write<E> {
  op: 'create';
  /** Leaves alone a row that has this id, rather than merging into it. */
  ifMissing?: boolean;
  /** The lot of an item that a phone's copy brings back. */
  lotId?: string;
}

export interface Update<E extends Entity> extends Write<E> {
  op: 'update';
  /** An item's photos change singly, so that two phones' photos both survive. */
  photos?: { add?: string[]; remove?: string[]; order?: string[] };
  /**
   * So do a list's entries: `put` adds one or changes the keys it names. One that
   * this brings back, after another phone removed it, returns as it was `seen`.
   */
  entries?: { put?: EntryFields[]; seen?: EntryFields[]; remove?: string[] };
  /** And a trip's looks. */
  looks?: {
    put?: (Pick<TripLook, 'id'> & Partial<TripLook>)[];
    remove?: string[];
  };
  /** And an item's touch-ups, by photo. */
  touchUps?: { put: (Pick<TouchUp, 'photo'> & Partial<TouchUp>)[] };
  /** And its papers, by key. */
  papers?: { put?: (Pick<Paper, 'key'> & Partial<Paper>)[]; remove?: string[] };
  /** The change is to so many of an item's things, which become the item `id`. */
  some?: { id: string; quantity: number };
  /** An item that was split off this one, and now rejoins it. */
  takesBack?: string;
  /** Filled in by AI: it yields to whatever the owner changed since creation. */
  suggested?: boolean;
}

export interface Delete {
  op: 'delete';
  entity: Entity;
  id: string;
  /** Where a deleted category's items go. The default is "Other". */
  moveTo?: string;
  /** The item of a use or value point, since phones keep those by item. */
  itemId?: string;
}

export type Change =
  | { [E in Entity]: Create<E> | Update<E> }[Entity]
  | Delete
  | { op: 'settings'; fields: Partial<Settings> }
  /** Writes the month's depreciation point for every owned item. */
  | { op: 'recordMonth' };

/** One thing that the owner did. Its changes apply together or not at all. */
export interface Edit {
  id: string;
  /** The version of sync that it is written in. Left out, it is 1. */
  version?: number;
  updatedAt: string;
  /** The owner's local day when the edit was made. */
  today: Day;
  /** How many minutes the owner's time was then ahead of UTC. */
  zone?: number;
  changes: Change[];
  /** The server's time at the last pull: the edit was made after it. */
  notBefore?: string;
  /** Held back while the phone's later edits were sent, so older than they. */
  overtaken?: boolean;
  /** From a phone's journal, after a restore. Its times are the server's own. */
  replayed?: boolean;
  /** A phone's copy of a row, after a restore that its journal does not reach. */
  recovered?: boolean;
  /** Set by the server: when it first had the edit. */
  arrivedAt?: string;
  /** Set by the server, on an edit that a REST route made. */
  direct?: boolean;
  /** Set by the server, on an edit that came back after a restore: its reverse. */
  undo?: Change[];
}
