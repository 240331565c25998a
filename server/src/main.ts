import { z } from 'zod';

import { createImaging, openWeights } from '@almirah/imaging';

import { createAiProvider, readAiSettings } from './ai';
import { createServer } from './createServer';
import { readSettings } from './settings';

/** Time for requests under way to finish. Docker waits ten seconds. */
const SHUTDOWN_GRACE_MS = 8000;

async function start(): Promise<void> {
  const { host, port, modelsDir, ...settings } = readSettings(process.env);
  const { allowances, ...models } = readAiSettings(process.env);

  const workerFile = new URL('./worker.js', import.meta.url);
  const weights = openWeights(modelsDir);
  const imaging = createImaging({ workerFile, weights });
  const provider = createAiProvider(imaging, models);
  const server = await createServer({
    ...settings,
    ai: { provider, imaging, allowances },
  });

  async function stop(signal: string): Promise<void> {
    server.log.info({ signal }, 'Shutting down');
    weights.stop();
    const cutOff = (): void => server.server.closeAllConnections();
    setTimeout(cutOff, SHUTDOWN_GRACE_MS).unref();
    // A connection that was busy just now would be kept alive once it is done.
    setInterval(() => server.server.closeIdleConnections(), 100).unref();
    await server.close();
    await imaging.close();
  }
  process.once('SIGTERM', stop).once('SIGINT', stop);
  void weights.fetch(server.log);
  await server.listen({ host, port });
}

function explain(error: NodeJS.ErrnoException): string {
  return error instanceof z.ZodError
    ? `Some settings are wrong.\n${z.prettifyError(error)}`
    : error.message || String(error.code);
}

start().catch(error => {
  console.error(`Almirah could not start. ${explain(error)}`);
  process.exit(1);
});
