import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { noop } from 'es-toolkit/function';
import type { FastifyReply } from 'fastify';

import { cancelled, HttpError } from '../http/errors';

export interface Spooled {
  length: number;
  read(): Readable;
}

/**
 * Receives a request's body into a file that lasts until the answer. Neither a
 * long body nor a slow sender then takes memory, or anyone's turn.
 */
export async function spool({ request, raw }: FastifyReply): Promise<Spooled> {
  const { bodyLimit } = request.routeOptions;
  function check(length: number): void {
    if (!(length > bodyLimit)) return;
    const message = `This is larger than ${Math.floor(bodyLimit / 2 ** 20)} MB`;
    throw new HttpError(413, 'too_large', message);
  }
  check(Number(request.headers['content-length']));

  const path = join(tmpdir(), `almirah-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  const reading = new AbortController();
  function close(): void {
    reading.abort();
    file.close().catch(noop);
  }
  if (raw.destroyed) close();
  else raw.once('close', close);
  // With no name, it cannot outlast a crash.
  await rm(path);

  let length = 0;
  try {
    for await (const chunk of request.raw.iterator({
      destroyOnReturn: false,
    })) {
      check((length += chunk.length));
      await file.appendFile(chunk);
    }
  } catch (error) {
    request.raw.resume();
    throw raw.destroyed ? cancelled() : error;
  }
  const { signal } = reading;
  return {
    length,
    read: () =>
      file
        .createReadStream({ start: 0, autoClose: false, signal })
        .on('error', noop),
  };
}
