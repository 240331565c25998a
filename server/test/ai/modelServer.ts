import sharp from 'sharp';
import { afterAll, beforeEach } from 'vitest';

import { create } from '@almirah/core/records';
import type { GarmentType } from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { startImaging } from '../../../imaging/test/startImaging';
import { createAiProvider, readAiSettings } from '../../src/ai';
import type { Client } from '../support/client';
import { startTestServer } from '../support/testServer';

import { startModelDouble } from './modelDouble';

/** For one test file: a server whose text and image models are the double. */
export async function serverWithModel(env: Record<string, string> = {}) {
  const model = await startModelDouble();
  const imaging = startImaging();
  const { allowances, ...models } = readAiSettings({
    AI_BASE_URL: model.baseUrl,
    AI_MODEL: 'words',
    AI_IMAGE_BASE_URL: model.baseUrl,
    AI_IMAGE_MODEL: 'pictures',
    ...env,
  });
  const provider = createAiProvider(imaging, models);
  const server = await startTestServer({
    ai: { provider, imaging, allowances },
  });
  beforeEach(model.reset);
  afterAll(async () => {
    await model.close();
    await Promise.all([server.close(), imaging.close()]);
  });
  return { server, model };
}

export async function uploadCutout(client: Client, type: GarmentType) {
  const drawing = sharp(Buffer.from(drawGarment({ type, colour: 'red' })));
  const { body } = await client.upload(
    await drawing.resize(240).png().toBuffer(),
  );
  return body.key as string;
}

/** Gives each garment's type by its id. */
export async function fillCloset(client: Client) {
  const types = ['shirt', 't-shirt', 'jeans', 'trousers', 'sneakers'] as const;
  const made = types.map(type =>
    create('items', { name: `Blue ${type}`, clothing: { type } }),
  );
  await client.send(made);
  return new Map(made.map(({ id }, at) => [id, types[at]]));
}

export async function pictureAt(client: Client, key: string) {
  return sharp((await client.get(`/media/${key}`)).body).metadata();
}
