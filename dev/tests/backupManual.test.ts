import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { Client } from '../../server/test/support/client';
import { createDatabase } from '../../server/test/support/database';
import { furnish, uploadPhoto } from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/testServer';

import { TestPhone } from './support/testPhone';

const lacksTools = Boolean(spawnSync('pg_dump', ['--version']).error);

/** Runs the commands under a heading of the hosting manual, one at a time. */
async function followManual(
  heading,
  cwd,
  { databaseUrl, mediaDir },
  between = [],
) {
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
  for (const command of commands.trim().split('\n')) {
    await promisify(execFile)('sh', ['-ec', command], { cwd, env });
    await between.shift()?.();
  }
}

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
    const [behind, ahead] = [
      await TestPhone.away(lost, owner),
      await TestPhone.away(lost, owner),
    ];
    await owner.patch(`/items/${hat.id}`, { brand: 'Lock' });
    await owner.delete(`/reminders/${rows.reminders.id}`);
    await followManual('Back up', folder, lost, [
      async () => {
        keys.late = await uploadPhoto(owner);
        await owner.add('/items', { name: 'Vase', photoKeys: [keys.late] });
      },
      () => owner.delete(`/stickers/${rows.stickers.id}`),
    ]);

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
    await ahead.visit();
    const latest = await owner.pull();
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
    for (const key of Object.values(keys))
      expect((await client.get(`/media/${key}`)).status).toBe(200);

    for (const phone of [behind, ahead, behind]) {
      phone.link.target = restored.url;
      await phone.visit();
    }
    expect(await client.pull()).toEqual(latest);
    expect(behind.account.records()).toEqual(latest);
  },
);
