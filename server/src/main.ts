import { throttle } from 'es-toolkit/function';

import { createServer } from './createServer';
import { createSideProcess } from './fairness/sideProcess';
import { hostedOptions } from './hostedOptions';
import { explain } from './settings';

/** Time for requests under way to finish. Docker waits ten seconds. */
const SHUTDOWN_GRACE_MS = 8000;
/** Requests make this process grow, which leaves less for the others. */
const SHED_EVERY_MS = 100;

async function start(): Promise<void> {
  const { host, port, weights, budget, ...options } = hostedOptions();
  const side = createSideProcess(new URL('./side.js', import.meta.url), budget);
  const server = await createServer({ ...options, side });
  server.server.on(
    'request',
    throttle(() => budget.shed(), SHED_EVERY_MS),
  );

  async function stop(signal: string): Promise<void> {
    server.log.info({ signal }, 'Shutting down');
    weights.stop();
    const cutOff = (): void => server.server.closeAllConnections();
    setTimeout(cutOff, SHUTDOWN_GRACE_MS).unref();
    // A connection that was busy just now would be kept alive once it is done.
    setInterval(() => server.server.closeIdleConnections(), 100).unref();
    await server.close();
    await options.ai.imaging.close();
  }
  process.once('SIGTERM', stop).once('SIGINT', stop);
  void weights.fetch(server.log);
  await server.listen({ host, port });
}

start().catch(error => {
  console.error(`Almirah could not start. ${explain(error)}`);
  process.exit(1);
});
