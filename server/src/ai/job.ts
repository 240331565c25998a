import type { FastifyReply } from 'fastify';

import type { ServerContext } from '../context';
import { DAY_SECONDS } from '../db/sql';
import { cancelled, HttpError } from '../http/errors';

import type { Job } from './provider';
import type { Allowances, ModelKind } from './settings';

const WHAT_IS_COUNTED = { text: 'AI answers', image: 'AI pictures' };

function usedUp(who: string, kind: ModelKind): HttpError {
  const message = `${who} used today’s ${WHAT_IS_COUNTED[kind]}. Try again tomorrow.`;
  return new HttpError(429, 'ai_allowance', message);
}

function whileWaiting({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const cancel = (): void => controller.abort(cancelled());
  if (raw.destroyed) cancel();
  raw.once('close', () => {
    if (!raw.writableEnded) cancel();
  });
  return controller.signal;
}

export function startJob(
  reply: FastifyReply,
  counter: ServerContext['allowances'],
  allowances: Allowances,
): Job {
  const { ownerId } = reply.request;
  return {
    ownerId,
    signal: whileWaiting(reply),

    async spend(kind) {
      const { owner, server } = allowances[kind];
      const ownersCount = `ai-${kind}:${ownerId}`;
      // The owner's comes first, so that refused calls cost the others nothing.
      if (!(await counter.take(ownersCount, owner, DAY_SECONDS))) {
        throw usedUp('You have', kind);
      }
      if (!(await counter.take(`ai-${kind}`, server, DAY_SECONDS))) {
        await counter.giveBack(ownersCount);
        throw usedUp('This server has', kind);
      }
    },
  };
}
