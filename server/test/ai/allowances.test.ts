import { expect, test } from 'vitest';

import type { Client } from '../support/client';

import { serverWithModel } from './modelServer';

const { server, model } = await serverWithModel({
  AI_DAILY_PER_OWNER: '2',
  AI_DAILY_TOTAL: '3',
});

async function estimate(client: Client, times: number): Promise<string[]> {
  const answers = await Promise.all(
    Array.from({ length: times }, () =>
      client.post('/ai/value', { name: 'Lamp' }),
    ),
  );
  return answers
    .map(({ body }) => body.source ?? body.error.message.split(' used')[0])
    .sort();
}

test('model calls stop at the owner’s and the server’s allowance, for a day', async () => {
  const [eager, other] = [await server.signIn(), await server.signIn()];
  expect(await estimate(eager, 4)).toEqual([
    'You have',
    'You have',
    'model',
    'model',
  ]);
  expect(await estimate(other, 2)).toEqual(['This server has', 'model']);
  expect(model.requests).toHaveLength(3);

  const builtIn = await eager.post('/ai/outfits', { today: '2027-01-07' });
  expect(builtIn.status).toBe(200);

  await server.sql(
    `update allowances set resets_at = resets_at - interval '1 day'`,
  );
  expect(await estimate(eager, 1)).toEqual(['model']);
});
