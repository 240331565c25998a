import type { ChildProcess } from 'node:child_process';

import { debounce } from 'es-toolkit/function';

import type { Holder, MemoryBudget } from './memoryBudget';
import type { Report } from './serveParent';

interface ChildOptions {
  fork(): ChildProcess;
  budget: MemoryBudget;
  idleMs: number;
  isSlow?: boolean;
}

/**
 * A process that starts when it is needed, and stops when it is idle or its
 * memory is wanted. A thread would not do: the allocator keeps what one frees.
 */
export class Child implements Holder {
  readonly isSlow: boolean;
  private readonly options: ChildOptions;
  private readonly stopWhenIdle: ReturnType<typeof debounce>;
  private running?: ChildProcess;
  private tasks = 0;
  private granted = 0;
  /** It outlasts the process, whose successor will need as much. */
  private reported = 0;

  constructor(options: ChildOptions) {
    this.options = options;
    this.isSlow = options.isSlow ?? false;
    this.stopWhenIdle = debounce(() => this.stop(), options.idleMs);
  }

  get isBusy(): boolean {
    return this.tasks > 0;
  }

  get megabytes(): number {
    const held = this.running?.connected ? this.reported : 0;
    return this.isBusy ? Math.max(held, this.granted) : held;
  }

  /** What it held after its last task. */
  get lastHeld(): number {
    return this.reported;
  }

  /** Runs a task, during which the process may come to hold so much memory. */
  async use<Result>(
    megabytes: number,
    task: (running: ChildProcess) => Promise<Result>,
    { isUrgent = false } = {},
  ): Promise<Result> {
    const { budget } = this.options;
    await new Promise<void>(resolve => {
      const begin = (): void => {
        this.stopWhenIdle.cancel();
        this.granted = megabytes;
        this.tasks++;
        resolve();
      };
      budget.claim({ holder: this, megabytes, isUrgent, begin });
    });
    try {
      return await task(this.running?.connected ? this.running : this.start());
    } finally {
      if (--this.tasks === 0) this.stopWhenIdle();
      budget.settle();
    }
  }

  stop(): void {
    this.stopWhenIdle.cancel();
    this.running?.kill('SIGKILL');
    this.running = undefined;
  }

  private start(): ChildProcess {
    const started = this.options.fork();
    // Unheard, an error between tasks would end the server.
    started.on('error', error => process.emitWarning(error));
    started.on('message', ({ megabytes }: Report) => {
      this.reported = megabytes;
    });
    return (this.running = started);
  }
}

/** The next thing that a child tells. It rejects if the child ends first. */
export function newsFrom<News>(running: ChildProcess): Promise<News> {
  return new Promise((resolve, reject) => {
    const died = (): void => reject(new Error('A child process died.'));
    running.on('disconnect', died).on('error', reject);
    running.once('message', ({ news }: Report) => {
      running.off('disconnect', died).off('error', reject);
      resolve(news as News);
    });
  });
}
