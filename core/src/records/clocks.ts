import { pickBy } from 'es-toolkit/object';

/**
 * When each field of a row was last set, in milliseconds, by its path. A field
 * that is not listed is as it was when the row was `created`. The server adds
 * when it first `received` the row, and a row that came back from a phone's
 * copy has the time up to which it was `copied`, and of its last `copiedEdit`.
 */
export interface Clocks {
  created: number;
  [path: string]: number;
}

/** Before a path, when its value reached the server. Stored clocks hold it. */
export const ARRIVED = 'followed.';

/** Decides, field by field, whether one change is the newest. */
export class Contest {
  readonly clocks: Clocks;
  private readonly at: number;
  private readonly suggested: boolean;
  private readonly seenAt: number;

  constructor(
    clocks: Clocks,
    at: number,
    suggested = false,
    seenAt = Infinity,
  ) {
    this.clocks = { ...clocks };
    this.at = at;
    this.suggested = suggested;
    this.seenAt = seenAt;
  }

  /**
   * A tie goes to the change that arrives later. A suggestion fills only
   * untouched fields and leaves no time, so any edit of the owner's beats it.
   */
  wins(path: string): boolean {
    const last = this.clocks[path];
    if (this.suggested) return last === undefined;
    if (this.at < (last ?? this.clocks.created)) return false;
    if (this.seenAt < (this.clocks[ARRIVED + path] ?? 0)) return false;
    this.clocks[path] = this.at;
    return true;
  }

  /** The given fields that win, each under the path `prefix + key`. */
  winners<T extends object>(fields: T, prefix = ''): Partial<T> {
    return pickBy(
      fields,
      (value, key) => value !== undefined && this.wins(prefix + String(key)),
    );
  }
}
