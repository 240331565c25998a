import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { debounce } from 'es-toolkit/function';

import { Turns } from '@almirah/core/basics/turns';

import { HttpError } from '../http/errors';

const OWNERS_AT_ONCE = 2;
const IDLE_MS = 60_000;
const HEAP_MEGABYTES = 400;
/** A connection breaks just before the end of its process is known. */
const EXIT_MS = 1000;

/** A second copy of the owners' routes, where large work holds up no one else. */
export interface SideServer {
  inTurn(ownerId: string, work: (port: number) => Promise<void>): Promise<void>;
  close(): void;
}

interface Running {
  child: ChildProcess;
  port: Promise<number>;
  /** Once it has ended: whether a single request used up its memory. */
  exhausted: Promise<boolean>;
}

/** Starts `file` when it is needed. It ends when idle, which frees its memory. */
export function createSideProcess(file: URL): SideServer {
  const turns = new Turns(1, OWNERS_AT_ONCE);
  const closeWhenIdle = debounce(close, IDLE_MS);
  let running: Running | undefined;
  let requests = 0;

  function start(): Running {
    const child = fork(file, {
      execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    });
    const exhausted = once(child, 'exit').then(
      ([, signal]) => signal === 'SIGABRT' && requests === 1,
      () => false,
    );
    const port = new Promise<number>((resolve, reject) => {
      child.once('message', resolve);
      void exhausted.then(() =>
        reject(new Error('The side server did not start.')),
      );
    });
    return { child, port, exhausted };
  }

  function close(): void {
    closeWhenIdle.cancel();
    if (running?.child.connected) running.child.disconnect();
  }

  return {
    close,
    inTurn: (ownerId, work) =>
      turns.take(ownerId, async () => {
        closeWhenIdle.cancel();
        if (!running?.child.connected) running = start();
        const { port, exhausted } = running;
        requests++;
        try {
          await work(await port);
        } catch (error) {
          if (!(await Promise.race([exhausted, sleep(EXIT_MS)]))) throw error;
          const message = 'This is too much at once. Do it in smaller parts.';
          throw new HttpError(422, 'limit', message);
        } finally {
          if (--requests === 0) closeWhenIdle();
        }
      }),
  };
}
