import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Turns } from '@almirah/core/basics/turns';
import { Child, type MemoryBudget, newsFrom } from '@almirah/imaging';

import { HttpError } from '../http/errors';

const OWNERS_AT_ONCE = 2;
const IDLE_MS = 60_000;
const HEAP_MEGABYTES = 220;
/** With young objects and buffers, which lie outside that heap. */
const MEGABYTES = HEAP_MEGABYTES + 80;
/** A connection breaks just before the end of its process is known. */
const EXIT_MS = 1000;

/** A second copy of the owners' routes, where large work holds up no one else. */
export interface SideServer {
  inTurn(ownerId: string, work: (port: number) => Promise<void>): Promise<void>;
  close(): void;
}

interface Running {
  port: Promise<number>;
  /** Once it has ended: whether a single request used up its memory. */
  exhausted: Promise<boolean>;
}

export function createSideProcess(file: URL, budget: MemoryBudget): SideServer {
  const turns = new Turns(1, OWNERS_AT_ONCE);
  const child = new Child({
    fork: start,
    budget,
    idleMs: IDLE_MS,
    isSlow: true,
  });
  let running: Running;
  let requests = 0;

  function start(): ChildProcess {
    const started = fork(file, {
      execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    });
    const exhausted = once(started, 'exit').then(
      ([, signal]) => signal === 'SIGABRT' && requests === 1,
      () => false,
    );
    running = { port: newsFrom<number>(started), exhausted };
    return started;
  }

  async function run(work: (port: number) => Promise<void>): Promise<void> {
    const { port, exhausted } = running;
    requests++;
    try {
      await work(await port);
    } catch (error) {
      if (!(await Promise.race([exhausted, sleep(EXIT_MS)]))) throw error;
      const message = 'This is too much at once. Do it in smaller parts.';
      throw new HttpError(422, 'limit', message);
    } finally {
      requests--;
    }
  }

  return {
    close: () => child.stop(),
    inTurn: (ownerId, work) =>
      turns.take(ownerId, () => child.use(MEGABYTES, () => run(work))),
  };
}
