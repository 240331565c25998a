import { attemptAsync } from 'es-toolkit/util';

import type * as decoder from './decoder';
import { ImagingError } from './error';
import type * as worker from './worker';

export type Tasks = typeof worker & typeof decoder;
/** An error loses its class on the way, so a refusal's code travels beside it. */
export type Answer = [
  error: Error | null,
  result: unknown,
  refusal?: ImagingError['code'],
];

export interface Request {
  name: keyof Tasks;
  input: unknown;
}

// It ends with the server, which finishes its requests after such a signal.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());

// An upload waits for its worker to start, so that one loads as little as it can.
const tasks = (await (process.argv.includes('decoder')
  ? import('./decoder')
  : import('./worker'))) as Tasks;

process.on('message', async ({ name, input }: Request) => {
  const [error, result] = await attemptAsync<unknown, Error>(() =>
    tasks[name](input as never),
  );
  const refusal = error instanceof ImagingError ? error.code : undefined;
  // It fails only if the server has gone, and then there is nobody to tell.
  process.send!([error, result, refusal] satisfies Answer, () => {});
});
