type Numbers = Float32Array | Int32Array | Uint16Array | Uint8Array;

const ROOM_TO_GROW = 1.25;

/**
 * Working memory that is used again, for steps that never wait. Fresh megabytes
 * bring on V8's full collection, which also throws away the code that it had
 * optimised for closures, so that the next picture compiles it all again.
 */
export class Scratch<Kind extends Numbers> {
  private store: Kind;
  private taken = 0;

  constructor(private readonly Kind: new (length: number) => Kind) {
    this.store = new Kind(0);
  }

  /** So many zeros, which are the caller's until `reclaim`. */
  take(length: number): Kind {
    const from = this.taken;
    this.taken += length;
    if (this.taken > this.store.length) return new this.Kind(length);
    return this.store.subarray(from, this.taken).fill(0) as Kind;
  }

  /** Takes back all that was lent, and grows to hold as much another time. */
  reclaim(): void {
    if (this.taken > this.store.length)
      this.store = new this.Kind(Math.ceil(this.taken * ROOM_TO_GROW));
    this.taken = 0;
  }
}
