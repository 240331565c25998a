import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { DEFAULT_LIMITS } from '../limits';

import { boundUnsentAnswers } from './slowReaders';

/** More than the system's socket buffers take. */
const BYTES = 24e6;
const LONG = '€'.repeat(BYTES / 3);

async function serve(limits) {
  const api = Fastify({ forceCloseConnections: true });
  onTestFinished(() => api.close());
  boundUnsentAnswers(api, { ...DEFAULT_LIMITS, ...limits });
  let sent;
  api.addHook('onSend', async (_request, { raw }, payload) => {
    const from = Buffer.isBuffer(payload) ? 'memory' : 'file';
    sent = { from, payload, closed: once(raw, 'close') };
  });
  api.get('/', () => LONG);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return async function askWithoutReading() {
    const [answer] = await once(get(url), 'response');
    return { answer: answer.on('error', () => {}), ...sent };
  };
}

test('answers past the bound wait in files, arrive whole, and give the room back', async () => {
  const ask = await serve({ unsentBytes: BYTES });
  const [first, second] = [await ask(), await ask()];
  expect([first.from, second.from]).toEqual(['memory', 'file']);
  expect(second.answer.headers['content-length']).toBe(`${BYTES}`);
  expect((await text(second.answer)) === LONG).toBe(true);

  first.answer.destroy();
  await first.closed;
  expect((await ask()).from).toBe('memory');
});

test.each([
  ['memory', BYTES],
  ['file', 0],
])('a reader that stalls on %s is cut off', async (from, unsentBytes) => {
  const ask = await serve({ unsentBytes, stalledMs: 500 });
  const reader = await ask();
  expect(reader.from).toBe(from);
  await reader.closed;
  await expect(text(reader.answer)).rejects.toThrow('aborted');
});

test('a file is closed when its reader hangs up', async () => {
  const ask = await serve({ unsentBytes: 0 });
  const { answer, payload } = await ask();
  expect(payload.closed).toBe(false);
  answer.destroy();
  await expect.poll(() => payload.closed, { timeout: 5000 }).toBe(true);
});
