import { attemptAsync } from 'es-toolkit/util';

import * as tasks from './worker';

export type Tasks = typeof tasks;
export type Answer = [error: unknown, result: unknown];

export interface Request {
  name: keyof Tasks;
  input: unknown;
}

process.on('message', async ({ name, input }: Request) => {
  const answer: Answer = await attemptAsync<unknown, unknown>(() =>
    tasks[name](input as never),
  );
  // It fails only if the server has gone, and then there is nobody to tell.
  process.send!(answer, () => {});
});

// It ends with the server, which finishes its requests after such a signal.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());
