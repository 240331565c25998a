import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';

import type { ServerOptions } from '../../src/createServer';

import type { Client } from './client';
import { startTestServer, type TestServer } from './testServer';

/** One server for the tests of a file. It is there once they begin. */
export function sharedServer(options?: Partial<ServerOptions>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}

export function plainPicture(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadPhoto(client: Client): Promise<string> {
  return (await client.upload(await plainPicture().jpeg().toBuffer())).body.key;
}

/** The picture files on disk whose path holds an owner's id or a key. */
export async function filesOf(mediaDir: string, id: string): Promise<string[]> {
  const paths = await readdir(mediaDir, { recursive: true });
  return paths.filter(
    path => path.includes(id) && path.split('/').length === 3,
  );
}

/** One record of every kind, each using all the references that it can. */
export async function furnish(client: Client) {
  const { add } = client;
  const keys = {
    photo: await uploadPhoto(client),
    receipt: await uploadPhoto(client),
    cutout: await uploadPhoto(client),
    tryOn: await uploadPhoto(client),
    sticker: await uploadPhoto(client),
  };
  const categories = await add('/categories', { name: 'Costumes' });
  const rooms = await add('/rooms', { name: 'Attic' });
  const items = await add('/items', {
    name: 'Velvet coat',
    categoryId: categories.id,
    roomId: rooms.id,
    photoKeys: [keys.photo],
    papers: [{ key: keys.receipt }],
    clothing: { type: 'coat', cutoutKey: keys.cutout },
  });
  const hat = await add('/items', { name: 'Hat', clothing: { type: 'hat' } });
  const itemId = items.id;
  const itemIds = [itemId, hat.id];
  const outfits = await add('/outfits', {
    name: 'Opera',
    itemIds,
    tryOnKey: keys.tryOn,
  });
  const rows = {
    categories,
    rooms,
    items,
    outfits,
    usageEvents: await add('/usage-events', { itemId }),
    valuePoints: await add('/value-points', { itemId, valueMinor: 500 }),
    maintenanceEntries: await add('/maintenance-entries', { itemId }),
    reminders: await add('/reminders', { itemId, dueDate: '2030-01-01' }),
    calendarEntries: await add('/calendar-entries', {
      date: '2030-01-01',
      itemIds,
      outfitId: outfits.id,
    }),
    dismissedLooks: await add('/dismissed-looks', { itemIds }),
    stickers: await add('/stickers', {
      itemId,
      style: 'cartoon',
      imageKey: keys.sticker,
    }),
    lists: await add('/lists', {
      type: 'moving',
      title: 'Move',
      entries: [{ itemId }],
    }),
    chatMessages: await add('/chat-messages', {
      role: 'ai',
      text: 'Keep it',
      itemRefs: [itemId],
    }),
  };
  return { keys, rows, hat };
}
