import { LargeWork } from '../fairness/largeWork';

type Load = (keys: string[]) => Promise<void>;

/** A run with so few reads is slow only once, while the catalogue's indexes are built. */
const FEW_READS = 100;

/**
 * Lets pure code read from the database without knowing it. Each read of what
 * is not loaded yet is noted; the notes are loaded, one query for each kind of
 * read; and the code runs again, until a run has missed nothing.
 */
export class Loader {
  private readonly loaded = new Map<string, Set<string>>();
  private readonly missed = new Map<
    string,
    { keys: Set<string>; load: Load }
  >();
  private readonly mostMilliseconds: number;
  private deadline = Infinity;
  private reads = 0;

  constructor(mostMilliseconds: number) {
    this.mostMilliseconds = mostMilliseconds;
  }

  /** Whether `key` is loaded for this kind of read. If not, it will be. */
  has(kind: string, key: string, load: Load): boolean {
    if (++this.reads > FEW_READS && performance.now() > this.deadline)
      throw new LargeWork();
    if (this.loaded.get(kind)?.has(key)) return true;
    const missed = this.missed.get(kind) ?? { keys: new Set<string>(), load };
    missed.keys.add(key);
    this.missed.set(kind, missed);
    return false;
  }

  markLoaded(kind: string, keys: Iterable<string>): void {
    const loaded = this.loaded.get(kind) ?? new Set<string>();
    for (const key of keys) loaded.add(key);
    this.loaded.set(kind, loaded);
  }

  /** Only a run that missed nothing counts, for its result or its error. */
  async run<T>(work: () => T): Promise<T> {
    for (;;) {
      await this.loadMissed();
      this.deadline = performance.now() + this.mostMilliseconds;
      try {
        const result = work();
        if (this.missed.size === 0) return result;
      } catch (error) {
        if (this.missed.size === 0 || error instanceof LargeWork) throw error;
      } finally {
        this.deadline = Infinity;
      }
    }
  }

  private async loadMissed(): Promise<void> {
    for (const [kind, { keys, load }] of this.missed) {
      this.missed.delete(kind);
      await load([...keys]);
      this.markLoaded(kind, keys);
    }
  }
}
