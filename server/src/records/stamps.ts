import type { Edit } from '@almirah/core/schemas';

/** Gives each edit its time by the server's clock, which merges then compare. */
export class Stamper {
  /** The time of the owner's newest edit. */
  clock: number;
  /** The time of the last edit from the phone that is sending. */
  lastEditAt: number;
  private readonly now: number;

  constructor(now: number, clock: number, lastEditAt = 0) {
    this.now = now;
    this.clock = clock;
    this.lastEditAt = lastEditAt;
  }

  /** A claimed time, but never one that would beat edits yet to be made. */
  claim(at = Infinity): number {
    const stamp = Math.min(at, Math.max(this.now, this.clock + 1));
    this.clock = Math.max(this.clock, stamp);
    return stamp;
  }

  /**
   * A queued edit's time, corrected by how far the phone's clock is `behind`.
   * That clock may have been changed since, so the edit also comes after all
   * that the phone had pulled, and after the phone's own earlier edits.
   */
  stamp(edit: Edit, behind: number): number {
    const claimed = Date.parse(edit.updatedAt);
    if (edit.recovered) return this.claim(claimed);

    const pulled = edit.notBefore ? Date.parse(edit.notBefore) : 0;
    const earliest = Math.max(pulled, edit.overtaken ? 0 : this.lastEditAt) + 1;
    const at = this.claim(Math.max(claimed + behind, earliest));
    this.lastEditAt = Math.max(this.lastEditAt, at);
    return at;
  }
}
