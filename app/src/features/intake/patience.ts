import type { ApiError } from '../../api';

/** How long a photo rests between tries, unless the server names a time. */
const REST_MS = 3000;
const LONGEST_REST_MS = 30_000;

/** Whether the server is still fetching the model that recognises things. */
export function isModelPending({ code }: ApiError): boolean {
  return code === 'model_pending';
}

/** Whether the same call will succeed once the server is back or has time. */
export function isPassing(error: ApiError): boolean {
  const { kind, code, status } = error;
  if (code === 'ai_allowance') return false;
  if (kind !== 'failed') return kind !== 'refused';
  const isFromProxy = code === null && status !== null && status > 500;
  return code === 'busy' || isModelPending(error) || isFromProxy;
}

/** Resolves when a call that failed so is worth another try, or is called off. */
export function rest(
  { retryAfterMs }: ApiError,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const wake = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const wait = Math.min(retryAfterMs || REST_MS, LONGEST_REST_MS);
    const timer = setTimeout(wake, wait);
    signal.addEventListener('abort', wake);
  });
}
