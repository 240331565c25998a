import { useCallback, useEffect, useRef, useState } from 'react';

import { type ApiError, asApiError } from '../api';

interface Outcome<T> {
  busy: boolean;
  error: ApiError | null;
  /** The last success. It stays while the next run is busy. */
  result: T | undefined;
}

interface Request<T, Args extends unknown[]> extends Outcome<T> {
  /** Never throws: undefined means that it failed or was cancelled. */
  run(...args: Args): Promise<T | undefined>;
  cancel(): void;
}

/** Server work that a screen waits for. A new run or leaving cancels the last. */
export function useRequest<T, Args extends unknown[]>(
  work: (signal: AbortSignal, ...args: Args) => Promise<T>,
  { onError }: { onError?(error: ApiError): void } = {},
): Request<T, Args> {
  const [outcome, setOutcome] = useState<Outcome<T>>({
    busy: false,
    error: null,
    result: undefined,
  });
  const running = useRef<AbortController | null>(null);
  const latest = useRef({ work, onError });
  useEffect(() => {
    latest.current = { work, onError };
  });
  useEffect(() => () => running.current?.abort(), []);

  const run = useCallback(async (...args: Args) => {
    running.current?.abort();
    const controller = (running.current = new AbortController());
    setOutcome(({ result }) => ({ busy: true, error: null, result }));
    try {
      const result = await latest.current.work(controller.signal, ...args);
      if (controller.signal.aborted) return undefined;
      setOutcome({ busy: false, error: null, result });
      return result;
    } catch (thrown) {
      if (controller.signal.aborted) return undefined;
      const error = asApiError(thrown);
      setOutcome(({ result }) => ({ busy: false, error, result }));
      latest.current.onError?.(error);
      return undefined;
    }
  }, []);

  const cancel = useCallback(() => {
    running.current?.abort();
    setOutcome(last => (last.busy ? { ...last, busy: false } : last));
  }, []);

  return { ...outcome, run, cancel };
}
