import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import {
  DEFINITIONS,
  mediaKeysOfRow,
  SYNC_VERSION,
} from '@almirah/core/records';
import { ENTITIES, ROW_SCHEMAS } from '@almirah/core/schemas';

import { readSession } from '../../app/src/sync';
import { createDatabase, query } from '../../server/test/support/database';
import { startTestServer } from '../../server/test/support/testServer';

import { startLink } from './support/link';
import { PORT_MARK, RELEASES, type ReleaseState } from './support/release';
import { TestPhone } from './support/testPhone';

const PICTURES = { '1.0.0': 5, '1.1.0': 6 };

async function openRelease(version) {
  const read = name => readFile(join(RELEASES, version, name));
  const database = await createDatabase();
  onTestFinished(database.drop);
  await query(database.url, String(gunzipSync(await read('database.sql.gz'))));
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(server.close);

  const link = await startLink(server.url);
  const state: ReleaseState = JSON.parse(
    String(await read('state.json')).replaceAll(
      PORT_MARK,
      new URL(link.url).port,
    ),
  );
  for (const [path, content] of Object.entries(state.media)) {
    await mkdir(dirname(join(server.mediaDir, path)), { recursive: true });
    await writeFile(join(server.mediaDir, path), content, 'base64');
  }

  const { vault, storage, files } = state.phone;
  const phone = new TestPhone(
    await readSession({ read: async () => vault }),
    link,
  );
  for (const [key, text] of Object.entries(storage))
    phone.device.values.set(key, text);
  for (const [path, content] of Object.entries(files))
    phone.device.contents.set(path, Buffer.from(content, 'base64'));
  return { owner: await server.signIn(phone.owner.user.email), phone };
}

it.each(await readdir(RELEASES))(
  'opens the database, media and phone of release %s whole',
  async version => {
    const { owner, phone } = await openRelease(version);
    phone.goOffline();
    await phone.launch();
    expect(phone.state.records.queue.map(({ edit }) => edit.version)).toEqual([
      SYNC_VERSION,
      SYNC_VERSION,
    ]);
    expect((await owner.pages(phone.state.records.cache.cursor))[0].reset).toBe(
      false,
    );
    expect(
      Object.values(phone.items)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Hat', 'Unsent lamp', 'Velvet coat']);
    for (const [entity, rows] of Object.entries(
      phone.account.records().tables,
    )) {
      for (const row of Object.values(rows))
        expect(ROW_SCHEMAS[entity].parse(row)).toEqual(row);
    }

    await phone.account.resume(owner.token);
    await phone.sync();
    expect(phone.state.records.queue).toEqual([]);
    expect(phone.account.records()).toEqual(await owner.pull());
    expect(await owner.rows('/rooms')).toContainEqual(
      expect.objectContaining({ name: 'Unsent loft' }),
    );

    const pictures = [];
    for (const entity of ENTITIES) {
      const rows = await owner.rows(DEFINITIONS[entity].route);
      expect(rows, entity).not.toEqual([]);
      for (const row of rows)
        pictures.push(
          ...mediaKeysOfRow(entity, ROW_SCHEMAS[entity].parse(row)),
        );
    }
    const answers = await Promise.all(
      pictures.map(key => owner.get(`/media/${key}`)),
    );
    expect(answers.map(({ status }) => status)).toEqual(
      Array(PICTURES[version]).fill(200),
    );
  },
);

it('keeps the quantity, loan, trip and figure of release 1.1.0, on server and phone', async () => {
  const { owner, phone } = await openRelease('1.1.0');
  phone.goOffline();
  await phone.launch();
  for (const { user, tables } of [
    phone.account.records(),
    await owner.pull(),
  ]) {
    expect(user.figure).toMatchObject({ size: 'xl', hair: 'braids' });
    expect(
      Object.values(tables.items).find(it => it.name === 'Hat'),
    ).toMatchObject({
      kindId: 'beret',
      quantity: 3,
      place: 'Top shelf',
      lentTo: 'A neighbour',
    });
    expect(
      Object.values(tables.lists).find(it => it.type === 'trip'),
    ).toMatchObject({
      forecast: { weather: 'cold', rain: true },
      looks: [{ itemIds: [expect.any(String)] }],
    });
  }
});
