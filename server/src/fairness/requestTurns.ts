import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { noop } from 'es-toolkit/function';
import type { FastifyReply } from 'fastify';

import { Turns } from '@almirah/core/basics/turns';

import type { Api } from '../http/api';
import { cancelled, tooManyRequests } from '../http/errors';

const AT_ONCE = 4;
const MOST_WAITING = 2000;
const ABANDONED_MS = 30_000;

/** Hanging up does not stop the work, so it does not free the turn either. */
async function answered(response: ServerResponse): Promise<void> {
  await once(response, 'close').catch(noop);
  const end = performance.now() + ABANDONED_MS;
  while (!response.headersSent && performance.now() < end)
    await sleep(100, null, { ref: false });
}

/** Waits for a turn, which the request then holds until it is answered. */
export function holdTurn(
  turns: Turns,
  line: string,
  { raw }: FastifyReply,
): Promise<void> {
  return new Promise((proceed, refuse) => {
    void turns.take(line, async () => {
      if (raw.destroyed) return refuse(cancelled());
      proceed();
      await answered(raw);
    });
  });
}

/**
 * Lets in a few of an owner's requests at a time, and leaves the others' bodies
 * unread. Slow pictures and models have lines apart from records.
 */
export function takeTurns(api: Api): void {
  const turns = new Turns(AT_ONCE);

  api.addHook('preParsing', async (request, reply) => {
    const kind = /^\/(media|ai)\b/.exec(request.routeOptions.url ?? '')?.[1];
    const line = [request.ownerId, kind, request.method === 'GET'].join();
    if (turns.lengthOf(line) >= MOST_WAITING)
      throw tooManyRequests('Too many requests at once.');
    await holdTurn(turns, line, reply);
  });
}
