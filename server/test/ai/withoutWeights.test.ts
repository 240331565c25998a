import { expect, onTestFinished, test } from 'vitest';

import { drawnPhoto } from '../../../imaging/test/drawnPhoto';
import { startImaging } from '../../../imaging/test/startImaging';
import { createAiProvider } from '../../src/ai';
import { startTestServer } from '../support/testServer';

test('photos wait for the recogniser, and clothes are still named if it never comes', async () => {
  let state = { is: 'fetching', percent: 42 };
  const imaging = startImaging({ weights: { state: () => state } });
  const server = await startTestServer({
    ai: { provider: createAiProvider(imaging), imaging },
  });
  onTestFinished(() => Promise.all([server.close(), imaging.close()]));
  const owner = await server.signIn();
  const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'red' });
  const { key } = (await owner.upload(photo)).body;

  const { status, headers, body } = await owner.post('/ai/identify', { key });
  expect([status, headers.get('retry-after')]).toEqual([503, '5']);
  expect(body.error).toEqual({
    code: 'model_pending',
    message: expect.stringContaining('42%'),
  });
  expect((await owner.post('/ai/cutout', { key })).status).toBe(200);

  state = { is: 'missing' };
  const named = await owner.post('/ai/identify', { key });
  expect(named.body.draft.name).toBe('Red T-shirt');
  const capabilities = await owner.get('/ai/capabilities');
  expect(capabilities.body.identifiesAnything).toBe(false);
});
