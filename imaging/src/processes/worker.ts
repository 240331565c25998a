import { fork } from 'node:child_process';

import { asyncNoop, noop } from 'es-toolkit/function';

import { Turns } from '@almirah/core/basics/turns';

import { ImagingError } from '../error';
import type { Answer, Request, Role, Tasks } from '../workers/main';

import { Child, newsFrom } from './child';
import type { MemoryBudget } from './memoryBudget';

const IDLE_MS = 5 * 60_000;

/** What each usually comes to hold. One that holds more counts for more. */
const MEGABYTES: Record<Role, number> = {
  decoder: 70,
  reader: 150,
  recogniser: 140,
  painter: 160,
};

interface Worker {
  /** Owners take turns, a task each. */
  run<Name extends keyof Tasks>(
    ownerId: string,
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    /** For a task so large that its process is not kept. */
    megabytes?: number,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Starts it early, for a task that is on its way. */
  wake(): void;
  close(): Promise<void>;
}

export function createWorker(
  workerFile: URL,
  role: Role,
  budget: MemoryBudget,
): Worker {
  const turns = new Turns(1, 1);
  const child = new Child({
    budget,
    idleMs: IDLE_MS,
    fork: () =>
      fork(workerFile, [role], {
        serialization: 'advanced',
        execArgv: [],
        // ONNX Runtime reports its use to Microsoft unless told not to.
        env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      }),
  });
  const usual = (): number => Math.max(MEGABYTES[role], child.lastHeld);
  let isClosed = false;

  async function ask<Result>(
    request: Request,
    megabytes?: number,
  ): Promise<Result> {
    const [error, result, refusal] = await child.use(
      megabytes ?? usual(),
      running => {
        running.send(request);
        return newsFrom<Answer>(running);
      },
      { isUrgent: !megabytes },
    );
    if (megabytes || isClosed) child.stop();
    if (error) throw refusal ? new ImagingError(refusal, error.message) : error;
    return result as Result;
  }

  return {
    run: (ownerId, name, input, megabytes) =>
      turns.take(ownerId, () => ask({ name, input }, megabytes)),
    // If it cannot start, that task will say so.
    wake() {
      // It might otherwise stop the worker that the task needs first.
      if (isClosed || !budget.hasRoomFor(child, usual())) return;
      turns.take('wake', () => child.use(usual(), asyncNoop)).catch(noop);
    },
    // It follows every waking. A task that comes later stops the process itself.
    close() {
      isClosed = true;
      return turns.take('wake', () => child.stop());
    },
  };
}
