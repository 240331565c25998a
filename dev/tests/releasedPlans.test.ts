import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { mapValues } from 'es-toolkit/object';
import { expect, it, onTestFinished } from 'vitest';

import { upgradeReplica } from '@almirah/core/records';

import { createDatabase, query } from '../../server/test/support/database';
import { startTestServer } from '../../server/test/support/testServer';

import { RELEASES } from './support/release';

it('a plan that release 1.0.0 left behind its outfit catches up, on server and phone alike', async () => {
  const dump = await readFile(join(RELEASES, '1.0.0', 'database.sql.gz'));
  const database = await createDatabase();
  onTestFinished(database.drop);
  await query(database.url, String(gunzipSync(dump)));
  await query(
    database.url,
    `update outfits set item_ids = item_ids || gen_random_uuid(),
       updated_at = updated_at + interval '1 hour'`,
  );
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(server.close);
  const [{ email }] = await server.sql('select email from users');
  const migrated = await (await server.signIn(email)).pull();

  const { tables } = migrated;
  const [{ itemIds }] = Object.values(tables.outfits);
  expect(itemIds).toHaveLength(3);
  expect(Object.values(tables.calendarEntries)).toMatchObject([{ itemIds }]);

  const calendarEntries = mapValues(tables.calendarEntries, entry => ({
    ...entry,
    itemIds: itemIds.slice(0, 2),
  }));
  const cached = { ...migrated, tables: { ...tables, calendarEntries } };
  expect(upgradeReplica(cached, 1).tables.calendarEntries).toEqual(
    tables.calendarEntries,
  );
});
