import { Semaphore } from 'es-toolkit/promise';

/** Work in lines that take turns, so that a long line holds up no other. */
export class Turns {
  private readonly lines = new Map<
    string,
    { front: Semaphore; length: number }
  >();
  private readonly each: number;
  private readonly running: Semaphore;

  /** How many may run at once from each line, and from all. */
  constructor(each: number, inAll = Infinity) {
    this.each = each;
    this.running = new Semaphore(inAll);
  }

  /** How many are running or waiting. */
  lengthOf(name: string): number {
    return this.lines.get(name)?.length ?? 0;
  }

  async take<T>(name: string, work: () => T | Promise<T>): Promise<T> {
    const line = this.lines.get(name) ?? {
      front: new Semaphore(this.each),
      length: 0,
    };
    this.lines.set(name, line);
    line.length++;
    await line.front.acquire();
    await this.running.acquire();
    try {
      return await work();
    } finally {
      this.running.release();
      line.front.release();
      if (--line.length === 0) this.lines.delete(name);
    }
  }
}
