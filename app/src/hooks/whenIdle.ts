/** React Native provides this, but its types leave it out. */
declare function requestIdleCallback(work: typeof takeSteps): unknown;

/** Of the 50 ms that a pause may be given, so that a frame is never long in coming. */
const LEFT_UNUSED_MS = 35;

const waiting: (() => unknown)[] = [];

function takeSteps(deadline: { timeRemaining(): number }): void {
  try {
    do waiting.shift()?.();
    while (waiting.length > 0 && deadline.timeRemaining() > LEFT_UNUSED_MS);
  } finally {
    if (waiting.length > 0) requestIdleCallback(takeSteps);
  }
}

/**
 * Takes short steps, after those given earlier, while the app has nothing else
 * to do. The result cancels the rest.
 */
export function whenIdle(steps: (() => unknown)[]): () => void {
  let wanted = true;
  if (waiting.length === 0) requestIdleCallback(takeSteps);
  waiting.push(...steps.map(step => () => wanted && step()));
  return () => void (wanted = false);
}
