import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { create, update } from '@almirah/core/records';

import { openAccount } from '../../../app/src/sync';
import { version } from '../../../package.json';
import {
  filesOf,
  furnish,
  plainPicture,
} from '../../../server/test/support/fixtures';
import { startTestServer } from '../../../server/test/support/testServer';

import { MemoryDevice } from './memoryDevice';
import { PORT_MARK, RELEASES, type ReleaseState } from './release';

// Records a server with one record of every kind, and a phone with unsent work.

const server = await startTestServer();
const owner = await server.signIn('owner@example.com');
const { rows, hat } = await furnish(owner);
await owner.patch(`/items/${hat.id}`, {
  kindId: 'beret',
  quantity: 3,
  place: 'Top shelf',
  status: 'lent',
  lentTo: 'A neighbour',
});
await owner.add('/lists', {
  type: 'trip',
  title: 'Coast',
  date: '2030-01-01',
  forecast: { weather: 'cold', rain: true },
  looks: [{ id: crypto.randomUUID(), itemIds: [rows.items.id] }],
});
await owner.patch('/me', {
  figure: {
    build: 'feminine',
    size: 'xl',
    shape: 'pear',
    tone: 'bronze',
    hair: 'braids',
    hairColour: 'black',
    scarfColour: 'navy',
    beard: false,
  },
});

const device = new MemoryDevice();
const session = { serverUrl: server.url, token: owner.token, user: owner.user };
const account = await openAccount(device, session);
await account.syncNow();
device.setReachable(false);
device.contents.set('picked', await plainPicture().jpeg().toBuffer());
const photoKeys = [await account.pictures.keep('picked')];
device.contents.delete('picked');
await account.save([create('items', { name: 'Unsent lamp', photoKeys })]);
await account.save([update('rooms', rows.rooms.id, { name: 'Unsent loft' })]);
await account.close();

const state: ReleaseState = {
  media: {},
  phone: {
    vault: JSON.stringify({ ...session, token: 'ended' }),
    storage: Object.fromEntries(device.values),
    files: Object.fromEntries(
      [...device.contents].map(([path, bytes]) => [
        path,
        bytes.toString('base64'),
      ]),
    ),
  },
};
for (const path of await filesOf(server.mediaDir, owner.user.id))
  state.media[path] = await readFile(join(server.mediaDir, path), 'base64');

await server.sql('truncate sessions, sign_in_codes, allowances');
const dump = execFileSync(
  'pg_dump',
  ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl],
  { encoding: 'utf8' },
);
await server.close();

const folder = join(RELEASES, version);
const port = new RegExp(
  `(?<=127\\.0\\.0\\.1[:_])${new URL(server.url).port}`,
  'g',
);
// Comments, psql's own commands and session settings differ between versions.
const statements = dump.replace(/^(--|\\|SET ).*\n|^\n/gm, '');
await mkdir(folder, { recursive: true });
await writeFile(join(folder, 'database.sql.gz'), gzipSync(statements));
await writeFile(
  join(folder, 'state.json'),
  `${JSON.stringify(state, null, 2).replace(port, PORT_MARK)}\n`,
);
