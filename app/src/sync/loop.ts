import { type ApiError, asApiError } from '../api';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface Loop {
  /** Asks for a round. While backing off, the next retry serves as that. */
  wake(): void;
  /** Skips the wait. Resolves when a round begun after this call has ended. */
  runNow(): Promise<void>;
  stop(): Promise<void>;
}

interface LoopOptions {
  round(): Promise<void>;
  /** While false nothing runs; call `runNow` when it turns true. */
  canRun(): boolean;
  onOutcome(error: ApiError | null): void;
  /** How long after a good round the next one starts by itself, if at all. */
  repeatMs?: number;
}

/** Doubles with each failure, spread so that phones do not return together. */
function retryDelay(failures: number, error: ApiError): number {
  const step = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return Math.max(step * (1 - Math.random() / 4), error.retryAfterMs);
}

/** Runs one round at a time, and retries a failed one with backoff. */
export function createLoop(options: LoopOptions): Loop {
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let stopped = false;
  let failures = 0;

  async function runRounds(): Promise<number | undefined> {
    try {
      while (wanted && !stopped && options.canRun()) {
        wanted = false;
        await options.round();
        failures = 0;
        options.onOutcome(null);
      }
      return options.repeatMs;
    } catch (thrown) {
      const error = asApiError(thrown);
      if (!stopped) options.onOutcome(error);
      return retryDelay(failures++, error);
    }
  }

  function start(): Promise<void> {
    wanted = true;
    if (stopped || !options.canRun()) return Promise.resolve();
    clearTimeout(timer);
    running ??= runRounds().then(delay => {
      running = null;
      const missedWake = wanted && failures === 0;
      if (!stopped && (missedWake || delay !== undefined))
        timer = setTimeout(start, missedWake ? 0 : delay);
    });
    return running;
  }

  return {
    wake() {
      wanted = true;
      if (failures === 0) void start();
    },
    async runNow() {
      await running;
      await start();
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
