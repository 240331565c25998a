/** React Native provides this, but its types leave it out. */
declare function requestIdleCallback(
  work: (deadline: { timeRemaining(): number }) => void,
): unknown;

/** Of the 50 ms that a pause may be given, so that a frame is never long in coming. */
const LEFT_UNUSED_MS = 35;

/** Takes short steps in order while nothing else is waiting, until the result is called. */
export function whenIdle(steps: (() => unknown)[]): () => void {
  let taken = 0;
  requestIdleCallback(function takeSome(deadline) {
    do steps[taken++]?.();
    while (taken < steps.length && deadline.timeRemaining() > LEFT_UNUSED_MS);
    if (taken < steps.length) requestIdleCallback(takeSome);
  });
  return () => void (taken = steps.length);
}
