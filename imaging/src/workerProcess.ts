import { type ChildProcess, fork } from 'node:child_process';

import { asyncNoop, debounce, noop } from 'es-toolkit/function';
import pLimit from 'p-limit';

import type { Answer, Request, Tasks } from './workerMain';

const IDLE_MS = 5 * 60_000;

interface WorkerProcess {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Starts it early, for a task that is on its way. */
  wake(): void;
  close(): Promise<void>;
}

function start(workerFile: URL): ChildProcess {
  const worker = fork(workerFile, {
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
    worker.once('message', ([error, result]: Answer) => {
      worker.off('disconnect', died).off('error', reject);
      if (error) reject(error);
      else resolve(result as Result);
    });
    worker.send(request);
  });
}

/**
 * One worker, which starts when it is needed and stops when idle. It is a
 * process because the allocator keeps most of what an ended thread has freed.
 */
export function createWorker(workerFile: URL): WorkerProcess {
  let worker: ChildProcess | undefined;
  const stopWhenIdle = debounce(stop, IDLE_MS);
  const inTurn = pLimit(1);

  function stop(): void {
    stopWhenIdle.cancel();
    if (worker?.connected) worker.disconnect();
  }

  function withWorker<Result>(
    task: (running: ChildProcess) => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      stopWhenIdle.cancel();
      if (!worker?.connected) worker = start(workerFile);
      try {
        return await task(worker);
      } finally {
        stopWhenIdle();
      }
    });
  }

  return {
    run: (name, input) => withWorker(running => ask(running, { name, input })),
    // If it cannot start, that task will say so.
    wake: () => void withWorker(asyncNoop).catch(noop),
    close: () => inTurn(stop),
  };
}
