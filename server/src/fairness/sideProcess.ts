import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Turns } from '@almirah/core/basics/turns';
import { Child, type MemoryBudget, newsFrom } from '@almirah/imaging';

import { LargeWork } from './largeWork';

const OWNERS_AT_ONCE = 2;
/** Beside a heap lie young objects and buffers. This leaves room for cutting out. */
const USUAL = { heap: 200, megabytes: 300, idleMs: 60_000 };
/** For an edit of some 150,000 rows or more. This leaves room for one picture worker at a time. */
const ROOMY = { heap: 340, megabytes: 440, idleMs: 0 };
/** A connection breaks just before the end of its process is known. */
const EXIT_MS = 1000;

type Work = (port: number) => Promise<void>;

/** A second copy of the owners' routes, where large work holds up no one else. */
export interface SideServer {
  inTurn(ownerId: string, work: Work): Promise<void>;
  close(): void;
}

interface Running {
  port: Promise<number>;
  /** Once it has ended: whether a single request used up its memory. */
  exhausted: Promise<boolean>;
}

function createProcess(
  file: URL,
  budget: MemoryBudget,
  { heap, megabytes, idleMs }: typeof USUAL,
): { manages(work: Work): Promise<boolean>; stop(): void } {
  const child = new Child({ fork: start, budget, idleMs, isSlow: true });
  let running: Running;
  let requests = 0;

  function start(): ChildProcess {
    const started = fork(file, { execArgv: [`--max-old-space-size=${heap}`] });
    const exhausted = once(started, 'exit').then(
      ([, signal]) => signal === 'SIGABRT' && requests === 1,
      () => false,
    );
    running = { port: newsFrom<number>(started), exhausted };
    return started;
  }

  async function run(work: Work): Promise<boolean> {
    const { port, exhausted } = running;
    requests++;
    try {
      await work(await port);
      return true;
    } catch (error) {
      if (await Promise.race([exhausted, sleep(EXIT_MS)])) return false;
      throw error;
    } finally {
      requests--;
    }
  }

  return {
    manages: work => child.use(megabytes, () => run(work)),
    stop: () => child.stop(),
  };
}

export function createSideProcess(file: URL, budget: MemoryBudget): SideServer {
  const usual = createProcess(file, budget, USUAL);
  const roomy = createProcess(file, budget, ROOMY);
  const turns = new Turns(1, OWNERS_AT_ONCE);
  const alone = new Turns(1, 1);
  /** A phone may give up before the second try, and then asks again. */
  const needingRoom = new Set<string>();

  return {
    close: () => [usual, roomy].forEach(one => one.stop()),
    inTurn: (ownerId, work) =>
      turns.take(ownerId, async () => {
        if (!needingRoom.has(ownerId) && (await usual.manages(work))) return;
        needingRoom.add(ownerId);
        const managed = await alone.take(ownerId, () => roomy.manages(work));
        needingRoom.delete(ownerId);
        if (!managed) throw new LargeWork();
      }),
  };
}
