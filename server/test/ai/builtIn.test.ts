import { beforeAll, expect, test } from 'vitest';

import { recordUse, remove } from '@almirah/core/records';

import { drawnPhoto } from '../../../imaging/test/drawnPhoto';
import { hasWeights } from '../../../imaging/test/realInputs';
import type { Client } from '../support/client';
import { sharedServer } from '../support/fixtures';

import { fillCloset, pictureAt, uploadCutout } from './modelServer';

const server = sharedServer();
const today = '2027-01-07';
let owner: Client;
let key: string;

beforeAll(async () => {
  owner = await server.signIn();
  key = await uploadCutout(owner, 't-shirt');
});

test('it says that it has no model, and declines what needs one', async () => {
  expect((await owner.get('/ai/capabilities')).body).toEqual({
    identifiesAnything: hasWeights,
    textModel: false,
    imageModel: false,
  });
  const pieces = [{ type: 'shirt' }, { type: 'jeans' }];
  const requests = {
    identify: { barcode: '036000291452' },
    outfits: { today, brief: 'A wedding' },
    tryon: { pieces, generate: true },
    sticker: { key, style: 'cartoon', generate: true },
  };
  for (const [job, request] of Object.entries(requests)) {
    expect(await owner.post(`/ai/${job}`, request)).toMatchObject({
      status: 422,
      body: { error: { code: 'ai_declined' } },
    });
  }
});

test('a photo of a garment is drafted into the clothing category', async () => {
  const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'red' });
  const { body } = await owner.post('/ai/identify', {
    key: (await owner.upload(photo)).body.key,
  });
  const category = await owner.get(`/categories/${body.draft.categoryId}`);
  expect(category.body.kind).toBe('clothing');
  expect(body.draft.clothing.colour).toBe('red');
  expect(body.choices.types).toContain('t-shirt');
  expect(body.choices.kinds[0]).toBe('t-shirt');
  expect((await owner.post('/items', body.draft)).body).toMatchObject({
    name: 'Red T-shirt',
    kindId: 't-shirt',
    clothing: { type: 't-shirt', season: 'all' },
  });
});

test('an estimate needs only a name, or a price for a thing of no known kind', async () => {
  const estimate = async (thing: object) =>
    (await owner.post('/ai/value', thing)).body;
  expect(await estimate({ name: 'Sofa' })).toMatchObject({
    replacement: { amountMinor: 110_000, lowMinor: 37_000, confidence: 'low' },
    source: 'built-in',
  });
  const two = { name: 'Zxq', kindId: 'sofa', tier: 'budget', quantity: 2 };
  expect((await estimate(two)).replacement.amountMinor).toBe(80_000);
  expect((await estimate({ name: 'Zxq' })).error).toMatchObject({
    code: 'price_needed',
    fields: { purchasePriceMinor: expect.any(String) },
  });
  const priced = await estimate({ name: 'Zxq', purchasePriceMinor: 9000 });
  expect(priced.replacement.amountMinor).toBe(9000);
});

test('chat answers from the caller’s records, counting the owner’s own days', async () => {
  const room = await owner.add('/rooms', { name: 'Shed' });
  const drill = await owner.add('/items', { name: 'Drill', roomId: room.id });
  // Late on the 8th in Honolulu is already the 9th nearly everywhere else.
  await owner.send([
    recordUse(drill.id, '2024-10-08', '2024-10-08T23:30:00-10:00'),
  ]);

  const question = 'Where is my drill?';
  expect((await owner.post('/ai/chat', { question })).body).toMatchObject({
    text: '“Drill” is in the Shed.',
    itemRefs: [drill.id],
    source: 'built-in',
  });
  await owner.patch(`/rooms/${room.id}`, { name: 'Barn' });
  expect((await owner.post('/ai/chat', { question })).body.text).toContain(
    'Barn',
  );
  const idle = await owner.post('/ai/chat', {
    question: 'Underused items',
    today: '2025-01-07',
  });
  expect(idle.body.itemNotes).toMatchObject([{ caption: 'Idle 91 days' }]);

  const stranger = await server.signIn();
  expect((await stranger.post('/ai/chat', { question })).body.itemRefs).toEqual(
    [],
  );
});

test('chat follows on from the history, and its looks are kept until a piece goes', async () => {
  const dresser = await server.signIn();
  await fillCloset(dresser);
  const { body } = await dresser.post('/ai/chat', {
    question: 'And for work?',
    history: [
      { role: 'user', text: 'What goes with my blue trousers?' },
      { role: 'ai', text: 'Try these.' },
    ],
  });
  expect(body.looks[0]).toMatchObject({ occasion: 'work' });

  const message = await dresser.add('/chat-messages', { ...body, role: 'ai' });
  expect(message.looks).toEqual(body.looks);
  const trousers = (await dresser.rows('/items')).find(
    ({ name }) => name === 'Blue trousers',
  );
  await dresser.send([remove('items', trousers.id)]);
  expect(await dresser.rows('/chat-messages')).toMatchObject([{ looks: [] }]);
});

test('outfits keep a chosen piece, which must be the caller’s', async () => {
  const [shirt] = (await fillCloset(owner)).keys();
  const request = { today, keep: [shirt], count: 2 };
  const look = { itemIds: expect.arrayContaining([shirt]) };
  expect((await owner.post('/ai/outfits', request)).body.outfits).toMatchObject(
    [look, look],
  );
  const stranger = await server.signIn();
  expect((await stranger.post('/ai/outfits', request)).status).toBe(404);
});

test('cut-outs, stickers and try-ons are saved for the caller alone', async () => {
  const stranger = await server.signIn();
  const jobs = [
    ['cutout', { key }, 'png'],
    ['sticker', { key, style: 'outline' }, 'png'],
    [
      'tryon',
      { pieces: [{ key, type: 't-shirt' }, { type: 'jeans' }] },
      'jpeg',
    ],
  ] as const;
  for (const [job, request, format] of jobs) {
    const { body } = await owner.post(`/ai/${job}`, request);
    expect(body).toHaveProperty('key');
    expect(await pictureAt(owner, body.key)).toMatchObject({ format });
    expect((await stranger.post(`/ai/${job}`, request)).status).toBe(404);
  }
});
