import { pickBy } from 'es-toolkit/object';

/**
 * When each field of a row was last set, in milliseconds, by its path. A field
 * that is not listed is as it was when the row was `created`. The server adds
 * when it first `received` the row.
 */
export interface Clocks {
  created: number;
  [path: string]: number;
}

/** Decides, field by field, whether one change is the newest. */
export class Contest {
  readonly clocks: Clocks;
  private readonly at: number;
  private readonly suggested: boolean;

  constructor(clocks: Clocks, at: number, suggested = false) {
    this.clocks = { ...clocks };
    this.at = at;
    this.suggested = suggested;
  }

  /**
   * A tie goes to the change that arrives later. A suggestion fills only
   * untouched fields and leaves no time, so any edit of the owner's beats it.
   */
  wins(path: string): boolean {
    const last = this.clocks[path];
    if (this.suggested) return last === undefined;
    if (this.at < (last ?? this.clocks.created)) return false;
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
