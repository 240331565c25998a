import type { FastifyReply } from 'fastify';

import type { Api } from '../http/api';
import { cancelled } from '../http/errors';
import type { Limits } from '../limits';

import { spoolFile } from './spool';

/** Reading from a file would hold about as much. */
const SHORT_ANSWER = 64_000;

/**
 * Bounds the memory of answers that are on their way, however many phones are
 * slow to read: those past the bound wait in files. One that stalls is cut off.
 */
export function boundUnsentAnswers(
  api: Api,
  { unsentBytes, stalledMs }: Limits,
): void {
  let unsent = 0;

  async function hold(bytes: Buffer, reply: FastifyReply): Promise<unknown> {
    const { raw } = reply;
    const { length } = bytes;
    if (length <= SHORT_ANSWER || raw.destroyed) return bytes;
    if (unsent + length <= unsentBytes) {
      unsent += length;
      raw.once('close', () => (unsent -= length));
      return bytes;
    }
    try {
      const { append, read } = await spoolFile(raw);
      await append(bytes);
      reply.header('content-length', length);
      return read();
    } catch (error) {
      throw raw.destroyed ? cancelled() : error;
    }
  }

  api.addHook('onSend', async (_request, reply, payload) => {
    const answer =
      typeof payload === 'string'
        ? await hold(Buffer.from(payload), reply)
        : payload;
    reply.raw.setTimeout(stalledMs);
    return answer;
  });
}
