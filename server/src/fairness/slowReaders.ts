import { randomUUID } from 'node:crypto';
import {
  closeSync,
  createReadStream,
  openSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import type { Api } from '../http/api';
import type { Limits } from '../limits';

/** Reading from a file would hold about as much. */
const SHORT_ANSWER = 64_000;

/** It does not yield, or answers would pile up in memory while they are written. */
function throughFile(bytes: Buffer): Readable {
  const path = join(tmpdir(), `almirah-${randomUUID()}`);
  const fd = openSync(path, 'wx+', 0o600);
  try {
    rmSync(path);
    writeFileSync(fd, bytes);
    return createReadStream(path, { fd, start: 0 });
  } catch (error) {
    closeSync(fd);
    throw error;
  }
}

/**
 * Bounds the memory of answers that are on their way, however many phones are
 * slow to read: those past the bound wait in files. One that stalls is cut off.
 */
export function boundUnsentAnswers(
  api: Api,
  { unsentBytes, stalledMs }: Limits,
): void {
  let unsent = 0;

  api.addHook('onSend', async (_request, reply, payload) => {
    const { raw } = reply;
    raw.setTimeout(stalledMs);
    if (typeof payload !== 'string' || raw.destroyed) return payload;
    const bytes = Buffer.from(payload);
    const { length } = bytes;
    if (length <= SHORT_ANSWER) return bytes;

    if (unsent + length > unsentBytes) {
      const stream = throughFile(bytes);
      reply.header('content-length', length);
      return stream;
    }
    unsent += length;
    raw.once('close', () => (unsent -= length));
    return bytes;
  });
}
