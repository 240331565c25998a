import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { startImaging } from '../../../imaging/test/startImaging';
import { complete } from '../../src/ai/model/completion';
import { editImage } from '../../src/ai/model/imageEdit';
import { plainPicture } from '../support/fixtures';

import {
  hangsUp,
  type Reply,
  says,
  stalls,
  startModelDouble,
  status,
} from './modelDouble';

const model = await startModelDouble();
beforeEach(model.reset);
afterAll(model.close);

const settings = {
  baseUrl: model.baseUrl,
  model: 'small',
  apiKey: 'secret-key',
  timeoutMs: 30_000,
  maxTokens: 4000,
};
const job = { signal: new AbortController().signal, spend: async () => {} };
const prompt = {
  name: 'colour',
  instructions: 'Name a colour.',
  data: {},
  answer: z.object({ colour: z.string() }),
};
const RED = { colour: 'red' };

const ask = (overrides = {}) =>
  complete({ ...settings, ...overrides }, prompt, job);

test('a request names the model, carries the key and asks not to be stored', async () => {
  model.reply(says(RED), says(RED));
  await ask();
  await ask({ apiKey: null });
  expect(model.requests[0]).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: 'Bearer secret-key' },
    body: { model: 'small', store: false, max_completion_tokens: 4000 },
  });
  expect(model.requests[1]?.headers).not.toHaveProperty('authorization');
});

test.each([
  ['plain JSON', '{"colour": "red"}'],
  ['a code fence', 'Here it is:\n```json\n{"colour": "red"}\n```'],
  ['a thinking block', '<think>{"colour": "blue"}?</think>\n{"colour":"red"}'],
  ['thinking with no opening tag', 'Hm, {blue}.</think>{"colour": "red"}'],
])('an answer is read from %s', async (_, content) => {
  model.reply(says(content));
  expect(await ask()).toEqual(RED);
});

test.each([
  ['an empty cut-off answer', says('', 'length'), 'cut off'],
  ['a whole but cut-off answer', says(RED, 'length'), 'cut off'],
  ['a refusal', says('', 'stop', { content: null, refusal: 'No' }), 'declined'],
  ['a content filter', says(RED, 'content_filter'), 'declined'],
  ['a tool call', says(RED, 'tool_calls'), 'could not be used'],
  ['prose', says('Red, I think.'), 'could not be used'],
  ['the wrong shape', says({ colour: 7 }), 'could not be used'],
  ['no choices', status(200, { choices: [] }), 'could not be used'],
  ['a web page', status(200, '<html>'), 'could not be used'],
  ['a plain-text 401', status(401, 'Unauthorized'), 'key'],
  ['an error string', status(404, { error: 'no such model' }), 'not accept'],
  ['an error object', status(400, { error: { code: 400 } }), 'not accept'],
  ['a redirect', status(307, '', { location: '/elsewhere' }), 'not accept'],
  ['a long Retry-After', status(429, '', { 'retry-after': '3600' }), 'busy'],
])('%s fails without a retry', async (_, reply, words) => {
  model.reply(reply);
  await expect(ask()).rejects.toMatchObject({
    status: 502,
    message: expect.stringContaining(words),
  });
  expect(model.requests).toHaveLength(1);
});

test.each([
  ['429', status(429, { error: { message: 'Slow down' } })],
  ['5xx', status(503, 'Loading the model')],
  ['a dropped connection', hangsUp],
])('%s is retried once, and only once', async (_, fault) => {
  model.reply(fault, says(RED), fault, fault);
  expect(await ask()).toEqual(RED);
  await expect(ask()).rejects.toMatchObject({ code: 'ai_failed' });
  expect(model.requests).toHaveLength(4);
});

test('the retry waits as long as Retry-After asks', async () => {
  model.reply(status(429, '', { 'retry-after': '1' }), says(RED));
  const start = performance.now();
  await ask();
  expect(performance.now() - start).toBeGreaterThan(990);
});

test('a stalled body times out, twice', async () => {
  model.reply(stalls, stalls);
  await expect(ask({ timeoutMs: 750 })).rejects.toMatchObject({
    status: 504,
    code: 'ai_timeout',
  });
  expect(model.requests).toHaveLength(2);
});

test('a cancelled call hangs up and is not retried', async () => {
  model.reply(stalls);
  const phone = new AbortController();
  const asking = complete(settings, prompt, { ...job, signal: phone.signal });
  await vi.waitUntil(() => model.requests[0], 30_000);
  phone.abort(new Error('Gone'));
  await expect(asking).rejects.toThrow('Gone');
  await model.requests[0]?.closed;
  expect(model.requests).toHaveLength(1);
});

test('a key that the model server repeats stays out of the log', async () => {
  model.reply(status(401, 'Bad key secret-key'));
  await expect(ask()).rejects.toMatchObject({ detail: '401 Bad key [key]' });
});

describe('an image edit', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const imaging = startImaging();
  afterAll(() => imaging.close());
  const edit = () =>
    editImage(
      settings,
      imaging,
      { prompt: 'Redraw it', jpeg, size: '1024x1024' },
      job,
    );
  const gives = (image: object) => status(200, { data: [image] });
  const sendsPicture: Reply = response => response.end(jpeg);

  test('is multipart, with no response_format', async () => {
    expect(await edit()).toMatchObject({ width: 64 });
    expect(Object.keys(model.requests[0]?.body)).toEqual([
      'model',
      'prompt',
      'size',
      'image[]',
    ]);
  });

  test('is not asked again after a timeout, which could be billed twice', async () => {
    model.reply(stalls);
    const request = { prompt: 'Redraw it', jpeg, size: '1024x1024' } as const;
    await expect(
      editImage({ ...settings, timeoutMs: 750 }, imaging, request, job),
    ).rejects.toMatchObject({ code: 'ai_timeout' });
    expect(model.requests).toHaveLength(1);
  });

  test('follows an address on the model’s own server', async () => {
    model.reply(gives({ url: `${model.baseUrl}/made/1.jpg` }), sendsPicture);
    expect(await edit()).toMatchObject({ width: 64 });
  });

  test('follows no address on another server', async () => {
    const other = await startModelDouble();
    other.reply(sendsPicture);
    model.reply(gives({ url: `${other.baseUrl}/made/1.jpg` }));
    await expect(edit()).rejects.toMatchObject({ code: 'ai_failed' });
    expect(other.requests).toEqual([]);
    await other.close();
  });

  test('fails when what comes back is no picture', async () => {
    model.reply(gives({ b64_json: btoa('<svg/>') }), gives({}));
    await expect(edit()).rejects.toMatchObject({ code: 'ai_failed' });
    await expect(edit()).rejects.toMatchObject({ code: 'ai_failed' });
  });
});
