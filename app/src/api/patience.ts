const SHORTEST_MS = 60_000;
/** As long as the server waits for a request to arrive. */
const LONGEST_MS = 300_000;

type Timed = <T>(
  route: string,
  call: (timeoutMs: number) => Promise<T>,
) => Promise<T>;

/**
 * Gives a call twice as long as the last to its route took, or was waited for.
 * So what a slow line cannot carry in a minute arrives on the next try.
 */
export function createPatience(): Timed {
  const lastTook = new Map<string, number>();
  return (route, call) => {
    const started = Date.now();
    const wanted = Math.max(2 * (lastTook.get(route) ?? 0), SHORTEST_MS);
    return call(Math.min(wanted, LONGEST_MS)).finally(() =>
      lastTook.set(route, Date.now() - started),
    );
  };
}
