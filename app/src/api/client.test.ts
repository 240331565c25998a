import axios from 'axios';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { createApi } from './client';

const SLOW = { textTimeoutMs: 120_000, imageTimeoutMs: 240_000 };

it.each([
  ['/ai/chat', {}, {}, 75],
  ['/ai/chat', {}, SLOW, 255],
  ['/ai/tryon', {}, SLOW, 75],
  ['/ai/tryon', { generate: true }, SLOW, 495],
])(
  'gives up on %s %j, with models of %j, after %i s',
  async (path, body, models, seconds) => {
    const { adapter } = axios.defaults;
    onTestFinished(() => void (axios.defaults.adapter = adapter));
    axios.defaults.adapter = async ({ timeout }) => ({
      status: 200,
      data: timeout,
    });
    const api = createApi({ serverUrl: 'https://almirah.example' });
    api.followTimeouts(models);
    expect(await api.post(path, body, z.number())).toBe(seconds * 1000);
  },
);

it.each([
  [5, 'offline'],
  [60, 'busy'],
])('takes a network error after %i s to mean %s', async (seconds, kind) => {
  const { adapter } = axios.defaults;
  vi.useFakeTimers();
  onTestFinished(() => {
    axios.defaults.adapter = adapter;
    vi.useRealTimers();
  });
  axios.defaults.adapter = async () => {
    vi.advanceTimersByTime(seconds * 1000);
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
  };
  const api = createApi({ serverUrl: 'https://almirah.example' });
  await expect(api.get('/me', z.unknown())).rejects.toMatchObject({ kind });
});
