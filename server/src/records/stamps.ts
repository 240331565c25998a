import { retimed } from '@almirah/core/records';
import type { Edit } from '@almirah/core/schemas';

const instantOf = (time: number): string => new Date(time).toISOString();

/** Gives each edit its time by the server's clock, which merges then compare. */
export class Stamper {
  /** The time of the last edit from the phone that is sending. */
  lastEditAt: number;
  /** The time of the owner's newest edit. */
  private clock: number;
  /** The time of the edit before this one in the request. */
  private previous = 0;
  private readonly now: number;

  constructor(now: number, clock: number, lastEditAt = 0) {
    this.now = now;
    this.clock = clock;
    this.lastEditAt = lastEditAt;
  }

  /** Without `updatedAt`, a REST write is newer than every other edit. */
  direct(edit: Edit, updatedAt?: string): Edit {
    const arrivedAt = instantOf(this.latest());
    const at = this.claim(Date.parse(updatedAt ?? arrivedAt));
    return { ...edit, updatedAt: instantOf(at), arrivedAt, direct: true };
  }

  /**
   * A queued edit's time is corrected by how far the phone's clock is `behind`.
   * That clock may have been changed since, so the edit also comes after all
   * that the phone had pulled, and after the phone's own earlier edits.
   */
  queued(edit: Edit, behind: number): Edit {
    if (edit.replayed || edit.recovered) return this.resent(edit);

    const arrivedAt = instantOf(this.latest());
    const pulled = edit.notBefore ? Date.parse(edit.notBefore) : 0;
    const earlier = edit.overtaken ? this.previous : this.lastEditAt;
    const corrected = Date.parse(edit.updatedAt) + behind;
    const at = this.claim(Math.max(corrected, pulled + 1, earlier + 1));
    this.lastEditAt = Math.max(this.lastEditAt, at);
    return { ...retimed(edit, at), arrivedAt, direct: undefined };
  }

  /** The request's next edits come after one that was made at this time. */
  follow(at: number): void {
    this.previous = Math.max(this.previous, at);
  }

  /** What comes back after a restore has the server's own times already. */
  private resent(edit: Edit): Edit {
    const { updatedAt, arrivedAt = updatedAt } = edit;
    return {
      ...edit,
      arrivedAt: instantOf(Math.min(Date.parse(arrivedAt), this.latest())),
      updatedAt: instantOf(this.claim(Date.parse(updatedAt))),
    };
  }

  /** Any later time would beat edits that are yet to be made. */
  private latest(): number {
    return Math.max(this.now, this.clock + 1);
  }

  private claim(at: number): number {
    const stamp = Math.min(at, this.latest());
    this.clock = Math.max(this.clock, stamp);
    return stamp;
  }
}
