import { sumBy } from 'es-toolkit/math';

/** A process, as the budget sees it. */
export interface Holder {
  /** What it holds, or may come to hold in the work that it has been let do. */
  readonly megabytes: number;
  readonly isBusy: boolean;
  /** Its work can take minutes, so those who wait for its end hold up no one. */
  readonly isSlow: boolean;
  stop(): void;
}

interface Claim {
  holder: Holder;
  megabytes: number;
  /** Sooner than wait for slow work, it runs alone beside it. */
  isUrgent?: boolean;
  begin(): void;
}

/**
 * The memory that several processes share. Work begins, in order, once there
 * is room for it, and idle processes are stopped to make that room.
 */
export class MemoryBudget {
  private readonly total: () => number;
  /** The one that has rested longest comes first. */
  private readonly holders = new Set<Holder>();
  private readonly claims = new Set<Claim>();

  constructor(megabytes = (): number => Infinity) {
    this.total = megabytes;
  }

  /** Call it when the budget may have shrunk. */
  shed(): void {
    const all = [...this.holders];
    const total = this.total();
    for (const one of all)
      if (!one.isBusy && sumBy(all, each => each.megabytes) > total) one.stop();
  }

  /** Whether it could start now, with no other stopping for it. */
  hasRoomFor(holder: Holder, megabytes: number): boolean {
    const others = [...this.holders].filter(one => one !== holder);
    return this.fits({ holder, megabytes }, others);
  }

  claim(claim: Claim): void {
    this.claims.add(claim);
    this.settle();
  }

  /** Call it when a holder's work has ended. */
  settle(): void {
    for (const claim of this.claims) {
      const others = [...this.holders].filter(one => one !== claim.holder);
      const busy = others.filter(one => one.isBusy);
      const slow = busy.filter(one => one.isSlow);
      if (!this.fits(claim, slow) && !claim.isUrgent) continue;
      if (!this.fits(claim, busy) && busy.length > slow.length) return;

      for (const one of others)
        if (!one.isBusy && !this.fits(claim, others)) one.stop();
      this.claims.delete(claim);
      this.holders.delete(claim.holder);
      this.holders.add(claim.holder);
      claim.begin();
    }
  }

  /** What is larger than the whole budget runs alone. */
  private fits(
    { holder, megabytes }: Omit<Claim, 'begin'>,
    beside: Holder[],
  ): boolean {
    const held = sumBy(beside, one => one.megabytes);
    const wanted = Math.max(megabytes, holder.megabytes);
    return held === 0 || held + wanted <= this.total();
  }
}
