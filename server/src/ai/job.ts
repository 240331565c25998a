import type { FastifyReply } from 'fastify';

import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';

import type { Job } from './provider';
import type { Allowances } from './settings';

const DAY_SECONDS = 24 * 60 * 60;
const WHAT_IS_COUNTED = { text: 'AI answers', image: 'AI pictures' };

function whileWaiting({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  // 499 is nginx's status for this. It only ever reaches the log.
  const cancel = (): void =>
    controller.abort(new HttpError(499, 'cancelled', 'Nobody was waiting.'));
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
    signal: whileWaiting(reply),

    async spend(kind) {
      const { owner, server } = allowances[kind];
      // The owner's comes first, so that refused calls cost the others nothing.
      const counts = [
        { name: `ai-${kind}:${ownerId}`, limit: owner, who: 'You have' },
        { name: `ai-${kind}`, limit: server, who: 'This server has' },
      ];
      for (const { name, limit, who } of counts) {
        if (await counter.take(name, limit, DAY_SECONDS)) continue;
        const message = `${who} used today’s ${WHAT_IS_COUNTED[kind]}. Try again tomorrow.`;
        throw new HttpError(429, 'ai_allowance', message);
      }
    },
  };
}
