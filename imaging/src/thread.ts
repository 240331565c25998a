import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import type * as tasks from './worker';

/** An idle worker stops and gives its memory back, with its networks. */
const IDLE_MS = 5 * 60_000;

// ONNX Runtime reports its use to Microsoft unless told not to. This is set
// here because native code cannot see a worker's own copy of the environment.
process.env.ORT_DISABLE_TELEMETRY = '1';

type Tasks = typeof tasks;

interface Thread {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** One worker that starts when it is needed, and again after it has died. */
export function createThread(workerFile: URL): Thread {
  let current: Piscina | undefined;
  // A task waiting inside Piscina would never start if the worker died first.
  const inTurn = pLimit(1);

  function start(): Piscina {
    const pool = new Piscina({
      filename: workerFile.href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
    });
    // Sent when a worker dies without a task. Unheard, it would end the server.
    return pool.on('error', (error: Error) => {
      process.emitWarning(error);
      current = undefined;
      void pool.destroy();
    });
  }

  return {
    run: (name, input) =>
      inTurn(() => (current ??= start()).run(input, { name })),
    close: () => inTurn(() => current?.close()),
  };
}
