import { attemptAsync } from 'es-toolkit/util';

import { ImagingError } from '../error';
import { serveParent } from '../processes/serveParent';

import type * as decoder from './decoder';
import type * as painter from './painter';
import type * as reader from './reader';
import type * as recogniser from './recogniser';

export type Tasks = typeof decoder &
  typeof reader &
  typeof recogniser &
  typeof painter;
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

// Someone waits for a worker to start, so each loads as little as it can.
const ROLES = {
  decoder: () => import('./decoder'),
  reader: () => import('./reader'),
  recogniser: () => import('./recogniser'),
  painter: () => import('./painter'),
};
export type Role = keyof typeof ROLES;

const parent = serveParent();
const tasks = (await ROLES[process.argv[2] as Role]()) as Tasks;

process.on('message', async ({ name, input }: Request) => {
  const [error, result] = await attemptAsync<unknown, Error>(() =>
    tasks[name](input as never),
  );
  const refusal = error instanceof ImagingError ? error.code : undefined;
  parent.tell([error, result, refusal] satisfies Answer);
});
