import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { DEFINITIONS } from '@almirah/core/records';
import { ENTITIES, ROW_SCHEMAS } from '@almirah/core/schemas';

import { createDatabase, query } from './support/database';
import { startTestServer } from './support/testServer';

test('the database of release 1.0 opens whole, and takes edits', async () => {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  const dump = new URL('./releases/1.0.sql', import.meta.url);
  await query(database.url, await readFile(dump, 'utf8'));

  // Days and times must not depend on the database's time zone.
  const address = new URL(database.url);
  address.searchParams.set('options', '-c timezone=Pacific/Honolulu');
  const server = await startTestServer({ databaseUrl: address.href });
  onTestFinished(() => server.close());
  const owner = await server.signIn('owner@example.com');

  for (const entity of ENTITIES) {
    const rows = await owner.rows(DEFINITIONS[entity].route);
    expect(ROW_SCHEMAS[entity].array().min(1).parse(rows)).toEqual(rows);
  }

  // The same day's use must still derive the id that it was stored under.
  const [{ id, itemId, day, at }] = await owner.rows('/usage-events');
  expect((await owner.pull()).history[itemId].usedAt).toEqual([Date.parse(at)]);
  expect((await owner.add('/usage-events', { itemId, day })).id).toBe(id);
  expect((await owner.pull()).tables.items[itemId]).toMatchObject({
    name: 'Velvet coat',
    purchaseDate: '2025-03-10',
    purchasePriceMinor: 18_000,
    useCount: 1,
  });
});
