import { useEffect, useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { type ApiError, asApiError } from '../api';

interface Request<T, Args extends unknown[]> {
  busy: boolean;
  error: ApiError | null;
  /** The last success. It stays while the next run is busy. */
  result: T | undefined;
  /** Never throws: undefined means that it failed or was cancelled. */
  run(...args: Args): Promise<T | undefined>;
  cancel(): void;
}

/** Server work that the owner starts. A new run or leaving cancels the last. */
export function useRequest<T, Args extends unknown[]>(
  work: (signal: AbortSignal, ...args: Args) => Promise<T>,
  { onError }: { onError?(error: ApiError): void } = {},
): Request<T, Args> {
  const [result, setResult] = useState<T>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const { mutateAsync, reset, isPending, error } = useMutation({
    mutationFn: (call: [AbortSignal, ...Args]) => work(...call),
  });

  return {
    busy: isPending,
    error: error && asApiError(error),
    result,
    async run(...args) {
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      const outcome = await mutateAsync([signal, ...args], {
        onSuccess: answer => setResult(answer),
        onError: thrown => onError?.(asApiError(thrown)),
      }).catch(() => undefined);
      return signal.aborted ? undefined : outcome;
    },
    cancel() {
      running.current?.abort();
      reset();
    },
  };
}
