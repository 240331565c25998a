import { hash } from 'node:crypto';
import { once } from 'node:events';
import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  truncate,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { openWeights } from './weights';

const floats = (...values) => Buffer.from(Float32Array.from(values).buffer);
const TENSORS = floats(7, 9, ...[64, -32, 1], ...[8, 16, -128]);
const PUBLISHED = Buffer.concat([Buffer.from('header'), TENSORS]);
const STORED = Buffer.concat([
  floats(7, 9),
  floats(1, 2),
  Buffer.from([64, 4, -32, 8, 1, -64]),
]);

function sendRange(request, response) {
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206).end(PUBLISHED.subarray(first, last + 1));
}

async function publish(changes = {}) {
  const answer = vi.fn(sendRange);
  const publisher = createServer(answer).listen(0, '127.0.0.1');
  await once(publisher, 'listening');
  const folder = await mkdtemp(join(tmpdir(), 'almirah-models-'));
  onTestFinished(async () => {
    publisher.close().closeAllConnections();
    await rm(folder, { recursive: true });
  });
  const open = () =>
    openWeights(folder, {
      url: `http://127.0.0.1:${publisher.address().port}/model`,
      start: 'header'.length,
      tensors: [[2], [2, 3]],
      sha256: hash('sha256', TENSORS),
      file: 'small.weights',
      ...changes,
    });
  const log = { info: vi.fn(), error: vi.fn() };
  const file = join(folder, 'small.weights');
  return { weights: open(), open, answer, folder, file, log };
}

test('they are fetched once, and their matrices are kept in 8 bits', async () => {
  const { weights, open, answer, file, log } = await publish();
  const fetching = weights.fetch(log);
  expect(weights.state()).toEqual({ is: 'fetching', percent: 0 });
  await fetching;
  expect(weights.state()).toEqual({ is: 'ready' });
  expect(await readFile(file)).toEqual(STORED);

  await open().fetch(log);
  expect(answer).toHaveBeenCalledOnce();
});

test('two servers can fetch into one folder, over a connection that drops', async () => {
  const { weights, open, answer, folder, file, log } = await publish();
  answer.mockImplementationOnce(request => request.socket.destroy());
  await Promise.all([weights.fetch(log), open().fetch(log)]);
  expect(log.error).not.toHaveBeenCalled();
  expect(await readdir(folder)).toEqual(['small.weights']);
  expect(await readFile(file)).toEqual(STORED);
});

test('a wrong checksum keeps nothing, and the log says what to do', async () => {
  const { weights, folder, log } = await publish({ sha256: 'another' });
  await weights.fetch(log);
  expect(weights.state()).toEqual({ is: 'missing' });
  expect(await readdir(folder)).toEqual([]);
  expect(log.error.mock.lastCall[0]).toMatch(/checksum.*npm run models/);
});

test('stopped halfway, it leaves nothing and reports no fault', async () => {
  const { weights, answer, folder, log } = await publish();
  answer.mockImplementation(() => weights.stop());
  await weights.fetch(log);
  expect(await readdir(folder)).toEqual([]);
  expect(log.error).not.toHaveBeenCalled();
});

test('a copy that was cut short, and what a killed server left, are replaced', async () => {
  const { weights, folder, file, log } = await publish();
  await writeFile(file, STORED);
  expect(weights.state()).toEqual({ is: 'ready' });

  const left = join(folder, 'killed.weights.part');
  await writeFile(left, 'half');
  await Promise.all([utimes(left, 0, 0), truncate(file, 5)]);
  await weights.fetch(log);
  expect(await readdir(folder)).toEqual(['small.weights']);
  expect(await readFile(file)).toEqual(STORED);
});
