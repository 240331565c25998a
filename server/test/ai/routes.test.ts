import { afterAll, expect, test } from 'vitest';

import { startImaging } from '../../../imaging/test/startImaging';
import { sharedServer, uploadPhoto } from '../support/fixtures';

import { createFakeProvider } from './fakeProvider';

const identify = { draft: { name: 'Kettle' }, source: 'stand-in' } as const;
const provider = createFakeProvider({
  identify,
  chat: new Error('A bug at /srv/secret'),
});
const imaging = startImaging();
const server = sharedServer({ ai: { provider, imaging } });
afterAll(() => imaging.close());

test('routes pass on any provider’s answer or failure, but not its bugs', async () => {
  const owner = await server.signIn();
  const key = await uploadPhoto(owner);
  expect((await owner.post('/ai/identify', { key })).body).toEqual(identify);
  expect((await owner.post('/ai/value', { name: 'Lamp' })).status).toBe(502);

  const crashed = await owner.post('/ai/chat', { question: 'Hello' });
  expect(crashed.status).toBe(500);
  expect(crashed.body.error.message).not.toContain('secret');
});

test('a picture key is all that identify and sticker need', async () => {
  const owner = await server.signIn();
  const key = await uploadPhoto(owner);
  const identified = await owner.post('/ai/identify', { key, barcode: null });
  expect(identified.body).toEqual(identify);
  const sticker = await owner.post('/ai/sticker', { key });
  expect(sticker.body.error.code).toBe('ai_failed');
});

test('a bad request never reaches the provider', async () => {
  const owner = await server.signIn();
  const requests = {
    identify: {},
    value: { name: 'Lamp', purchasePriceMinor: -1 },
    chat: { question: 'Why? '.repeat(300) },
    outfits: { today: '2027-02-30' },
    tryon: { pieces: [{ type: 'shirt' }] },
  };
  for (const [job, request] of Object.entries(requests)) {
    expect((await owner.post(`/ai/${job}`, request)).status, job).toBe(400);
  }
});
