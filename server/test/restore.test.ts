import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { localDay } from '@almirah/core/basics/dates';
import {
  applyPages,
  create,
  emptyReplica,
  recoveryEdits,
} from '@almirah/core/records';

import { Client, editOf } from './support/client';
import { createDatabase } from './support/database';
import { furnish } from './support/fixtures';
import { startTestServer } from './support/testServer';

const lacksTools = Boolean(spawnSync('pg_dump', ['--version']).error);

/** Runs the commands under a heading of the hosting manual. */
async function followManual(heading, cwd, { databaseUrl, mediaDir }) {
  const manual = await readFile(
    new URL('../../docs/hosting.md', import.meta.url),
    'utf8',
  );
  const commands = /```sh\n(.*?)```/s.exec(
    manual.split(`## ${heading}\n`)[1],
  )[1];
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
  };
  await promisify(execFile)('sh', ['-ec', commands], { cwd, env });
}

async function pullAsPhone(client) {
  const pages = await client.pages();
  const { cursor, serverTime } = pages.at(-1);
  return {
    cursor,
    pulledAt: serverTime,
    replica: applyPages(emptyReplica(client.user), pages),
  };
}

const untimed = value =>
  JSON.parse(
    JSON.stringify(value, (key, inner) => (key === 'updatedAt' ? 0 : inner)),
  );

test.skipIf(lacksTools)(
  'after a restore, a phone that was ahead brings the server back, and one that was behind harms nothing',
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'almirah-backup-'));
    const database = await createDatabase();
    onTestFinished(() =>
      Promise.all([database.drop(), rm(folder, { recursive: true })]),
    );

    const lost = await startTestServer();
    const owner = await lost.signIn();
    const { rows, keys, hat } = await furnish(owner);
    const behind = await pullAsPhone(owner);
    // Made offline long ago, so it looks older than that phone's last pull.
    const late = create('items', { name: 'Late arrival' });
    await owner.push([
      editOf([late], { updatedAt: '2020-01-01T00:00:00.000Z' }),
    ]);
    await owner.patch(`/items/${hat.id}`, { brand: 'Lock' });
    await owner.delete(`/reminders/${rows.reminders.id}`);
    await followManual('Back up', folder, lost);

    const kettle = await owner.add('/items', {
      name: 'Kettle',
      estValueMinor: 900,
      warrantyEnd: '2999-01-01',
    });
    await owner.add('/usage-events', { itemId: kettle.id });
    await owner.patch(`/items/${rows.items.id}`, {
      name: 'Opera coat',
      currency: 'JPY',
    });
    await owner.delete(`/rooms/${rows.rooms.id}`);
    await owner.patch('/me', { idleDays: 30 });
    await owner.add('/lists', {
      type: 'donation',
      title: 'Shelter',
      entries: [{ itemId: hat.id }],
      completedAt: new Date().toISOString(),
    });
    const ahead = await pullAsPhone(owner);
    await lost.close();

    const place = {
      databaseUrl: database.url,
      mediaDir: join(folder, 'media'),
    };
    await followManual('Restore', folder, place);
    const restored = await startTestServer(place);
    onTestFinished(() => restored.close());
    const client = new Client(restored.url, owner);
    expect((await client.get(`/items/${kettle.id}`)).status).toBe(404);
    expect((await client.get(`/media/${keys.photo}`)).status).toBe(200);

    for (const { cursor, replica, pulledAt } of [behind, ahead]) {
      const pages = await client.pages(cursor);
      expect(pages[0].reset).toBe(true);
      const fresh = applyPages(emptyReplica(owner.user), pages);
      await client.push(
        recoveryEdits(replica, fresh, { pulledAt, today: localDay() }),
      );
    }
    expect(untimed(await client.pull())).toEqual(untimed(ahead.replica));
  },
);
