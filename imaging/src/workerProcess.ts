import { type ChildProcess, fork } from 'node:child_process';

import { asyncNoop, debounce, noop } from 'es-toolkit/function';

import { Turns } from '@almirah/core/basics/turns';

import { ImagingError } from './error';
import type { Answer, Request, Tasks } from './workerMain';

const IDLE_MS = 5 * 60_000;

type Role = 'worker' | 'decoder';

interface WorkerProcess {
  /** Owners take turns, a task each. */
  run<Name extends keyof Tasks>(
    ownerId: string,
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Starts it early, for a task that is on its way. */
  wake(): void;
  close(): Promise<void>;
}

function start(workerFile: URL, role: Role): ChildProcess {
  const worker = fork(workerFile, [role], {
    serialization: 'advanced',
    execArgv: [],
    // ONNX Runtime reports its use to Microsoft unless told not to.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  // Unheard, an error between tasks would end the server.
  return worker.on('error', error => process.emitWarning(error));
}

function ask<Result>(worker: ChildProcess, request: Request): Promise<Result> {
  return new Promise((resolve, reject) => {
    const died = (): void => reject(new Error('An image worker died.'));
    worker.on('disconnect', died).on('error', reject);
    worker.once('message', ([error, result, refusal]: Answer) => {
      worker.off('disconnect', died).off('error', reject);
      if (error)
        reject(refusal ? new ImagingError(refusal, error.message) : error);
      else resolve(result as Result);
    });
    worker.send(request);
  });
}

/**
 * One worker, which starts when it is needed and stops when idle. It is a
 * process because the allocator keeps most of what an ended thread has freed.
 */
export function createWorker(
  workerFile: URL,
  role: Role = 'worker',
  idleMs = IDLE_MS,
): WorkerProcess {
  let worker: ChildProcess | undefined;
  const stopWhenIdle = debounce(stop, idleMs);
  const turns = new Turns(1, 1);

  function stop(): void {
    stopWhenIdle.cancel();
    if (worker?.connected) worker.disconnect();
  }

  function withWorker<Result>(
    line: string,
    task: (running: ChildProcess) => Promise<Result>,
  ): Promise<Result> {
    return turns.take(line, async () => {
      stopWhenIdle.cancel();
      if (!worker?.connected) worker = start(workerFile, role);
      try {
        return await task(worker);
      } finally {
        stopWhenIdle();
      }
    });
  }

  return {
    run: (ownerId, name, input) =>
      withWorker(ownerId, running => ask(running, { name, input })),
    // If it cannot start, that task will say so.
    wake: () => void withWorker('wake', asyncNoop).catch(noop),
    close: () => turns.take('close', stop),
  };
}
