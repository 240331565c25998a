import { noop } from 'es-toolkit/function';

/** Every message from a child says how much memory it holds by then. */
export interface Report {
  megabytes: number;
  news?: unknown;
}

/** The code of Node and its libraries, which is in memory once for all processes. */
const SHARED_MEGABYTES = 45;

/** For the program that a `Child` runs. */
export function serveParent(): { tell(news?: unknown): void } {
  // It ends with the server, which finishes its requests after such a signal.
  process.on('SIGINT', noop).on('SIGTERM', noop);
  process.on('disconnect', () => process.exit());
  return {
    tell(news) {
      const megabytes = process.memoryUsage.rss() / 2 ** 20 - SHARED_MEGABYTES;
      // It fails only if the server has gone, and then there is nobody to tell.
      process.send!({ megabytes, news } satisfies Report, noop);
    },
  };
}
