import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { create, newId } from '@almirah/core/records';

import { drawnPhoto } from '../../imaging/test/drawnPhoto';

import { editOf, fileForm, request, signIn } from './support/client';
import { createDatabase, query } from './support/database';
import { filesOf, plainPicture } from './support/fixtures';
import { startMailbox } from './support/mailbox';
import {
  buildProduction,
  builtCode,
  hostedPackages,
  runAccounts,
  startProduction,
} from './support/production';

let database, mailbox, settings, server;

beforeAll(async () => {
  [database, mailbox] = await Promise.all([
    createDatabase(),
    startMailbox(),
    buildProduction(),
  ]);
  settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'almirah-media-')),
    HOME: await mkdtemp(join(tmpdir(), 'almirah-home-')),
  };
  server = await startProduction(settings);
  settings.PORT = new URL(server.url).port;
});

afterAll(async () => {
  await server.stop();
  await Promise.all([database.drop(), mailbox.close()]);
  await rm(settings.MEDIA_DIR, { recursive: true });
  await rm(settings.HOME, { recursive: true });
});

const OTHERS = `from pg_stat_activity
  where datname = current_database() and application_name <> 'holder' and pid <> pg_backend_pid()`;

/** Starts a request, and resolves once it is stuck at a write to `table`. */
async function holdAt(table, start) {
  const holder = new pg.Client({
    connectionString: database.url,
    application_name: 'holder',
  });
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; lock table ${table} in share mode`);

  const outcome = start().catch(error => error);
  await expect
    .poll(
      () =>
        query(
          database.url,
          `select 1 ${OTHERS} and wait_event_type = 'Lock' and query like 'insert%'`,
        ),
      { timeout: 30_000 },
    )
    .toHaveLength(1);
  return { outcome, release: () => holder.query('rollback') };
}

const threeEdits = () =>
  ['Lamp', 'Rug', 'Vase'].map(name =>
    editOf([create('items', { name, estValueMinor: 5 })]),
  );

test('wrong settings stop it, and each is named', async () => {
  await expect(
    startProduction({ AUTH_SECRET: 'short', PORT: 'web' }),
  ).rejects.toThrow(/DATABASE_URL.*AUTH_SECRET.*SMTP_URL.*MEDIA_DIR.*PORT/s);
});

test('a hosted install can build and run it, and has nothing of the app', async () => {
  const installed = await hostedPackages();
  const used = (await builtCode()).matchAll(
    /(?:^import .*|^\} from |import\()"(@[\w-]+\/[\w-]+|[\w-]+)["/]/gm,
  );
  const needed = [...used]
    .map(([, name]) => name)
    .filter(name => !isBuiltin(name));
  expect(needed).toContain('fastify');
  expect(installed).toEqual(expect.arrayContaining(['esbuild', ...needed]));
  expect(installed.filter(name => /react|vite/.test(name))).toEqual([]);
});

test('the build holds nothing from dev/ or test/', async () => {
  const sources = (await builtCode()).match(/^\/\/ \S+\.ts$/gm);
  expect(sources).toContain('// src/main.ts');
  expect(
    sources.filter(
      path => !/^\/\/ (src|\.\.\/(core|imaging)\/src)\//.test(path),
    ),
  ).toEqual([]);
});

test('it runs its network, with the telemetry of ONNX Runtime off', async () => {
  const owner = await signIn(server.url, mailbox);
  const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'red' });
  const { key } = (await owner.upload(photo)).body;
  const { body } = await owner.post('/ai/identify', { key });
  expect(body.draft.clothing.type).toBe('t-shirt');
  // Telemetry keeps a device id and its queue in the home folder.
  const files = await readdir(settings.HOME, { recursive: true });
  expect(files.filter(file => file.includes('onnxruntime'))).toEqual([]);
});

test('the accounts command lists, unlocks and removes', async () => {
  const email = 'ada@example.com';
  const owner = await signIn(server.url, mailbox, email);
  await owner.add('/items', { name: 'Lamp' });
  await owner.upload(Buffer.from('%PDF-'.padEnd(1_200_000) + '%%EOF'));
  const accounts = (...words) => runAccounts(settings, ...words);
  expect(await accounts('list')).toContain(`\t1\t1.2\t${email}\n`);

  await query(
    database.url,
    `update allowances set used = 99 where name like 'failures:%'`,
  );
  await expect(signIn(server.url, mailbox, email)).rejects.toThrow('429');
  await accounts('unlock', 'Ada@Example.com');
  await signIn(server.url, mailbox, email);

  await expect(accounts('remove', email)).rejects.toThrow('Add --yes');
  await accounts('remove', email, '--yes');
  expect((await owner.get('/me')).body.error.code).toBe('account_deleted');
  expect(await filesOf(settings.MEDIA_DIR, owner.user.id)).toEqual([]);
});

/** The id of the server's child process that runs this file. */
const childRunning = file =>
  Number(execFileSync('pgrep', ['-P', server.pid, '-f', file]));

test('large work is done by another process, while everyone else is answered', async () => {
  const [owner, other] = [
    await signIn(server.url, mailbox),
    await signIn(server.url, mailbox),
  ];
  const { id: categoryId } = await owner.add('/categories', { name: 'Stock' });
  const fields = {
    name: 'Lamp',
    categoryId,
    purchasePriceMinor: 500,
    purchaseDate: '2020-01-01',
  };
  await owner.send(Array.from({ length: 2100 }, () => create('items', fields)));

  const side = childRunning('side.js');
  process.kill(side, 'SIGSTOP');
  const months = [1, 2, 3, 4].map(month =>
    editOf([{ op: 'recordMonth' }], { today: `2021-0${month}-01` }),
  );
  const large = [
    owner.delete(`/categories/${categoryId}`),
    owner.post('/sync', { sentAt: new Date(), edits: months }),
    owner.post('/imports/preview', fileForm('Name\nRug')),
    owner.get('/export'),
  ];
  const small = async () => (
    await other.add('/rooms', { name: 'Attic' }),
    owner.pull()
  );
  const first = await Promise.race([...large, small()]).finally(() =>
    process.kill(side, 'SIGCONT'),
  );
  expect(Object.keys(first.tables.items)).toHaveLength(2100);

  const answers = await Promise.all(large);
  expect(answers.map(({ status }) => status)).toEqual([204, 200, 200, 200]);
  expect(answers[3].headers.get('content-type')).toBe('application/zip');
  const [{ id }] = await owner.rows('/items');
  expect(await owner.rows(`/value-points?itemId=${id}`)).toHaveLength(4);

  // Node aborts when its heap is full.
  const room = create('rooms', { name: 'Loft' });
  const { outcome, release } = await holdAt('rooms', () =>
    owner.send([room, { op: 'recordMonth' }]),
  );
  process.kill(side, 'SIGABRT');
  const roomy = await vi.waitFor(() => childRunning('size=340'), 30_000);
  const stuck = `select 1 ${OTHERS} and wait_event_type = 'Lock'`;
  await expect
    .poll(() => query(database.url, stuck), { timeout: 30_000 })
    .toHaveLength(2);
  process.kill(roomy, 'SIGABRT');
  expect((await outcome).message).toMatch(/^422.*smaller parts/);
  await release();
  expect((await owner.get('/export')).status).toBe(200);
});

test('a body of any length, stated or not, gets the same answer', async () => {
  const owner = await signIn(server.url, mailbox);
  const { key } = (
    await owner.upload(await plainPicture().ensureAlpha(0.4).png().toBuffer())
  ).body;
  for (const [path, fields, spaces, status] of [
    ['/items', { name: 'Lamp' }, 0, 201],
    ['/items', { name: 'Lamp' }, 400_000, 201],
    ['/items', { name: 'Lamp' }, 5e6, 413],
    ['/ai/cutout', { key }, 400_000, 200],
  ]) {
    const text = new Blob([JSON.stringify(fields), ' '.repeat(spaces)]);
    for (const body of [text, text.stream()]) {
      const answer = await fetch(server.url + path, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${owner.token}`,
          'content-type': 'application/json',
        },
        body,
        duplex: 'half',
      });
      expect(answer.status).toBe(status);
    }
  }
  const { body } = await owner.post(
    '/imports/preview',
    fileForm('a'.repeat(2e7)),
  );
  expect(body.error.message).toContain('larger than 10 MB');
});

test("one owner's flood of writes holds one connection, and all are answered", async () => {
  const [owner, other] = [
    await signIn(server.url, mailbox),
    await signIn(server.url, mailbox),
  ];
  const { outcome, release } = await holdAt('rooms', () =>
    Promise.all(
      Array.from({ length: 30 }, (_, n) =>
        owner.add('/rooms', { name: `Room ${n}` }),
      ),
    ),
  );
  expect((await other.post('/items', { name: 'Lamp' })).status).toBe(201);
  const waiting = `select 1 ${OTHERS} and wait_event_type = 'Lock'`;
  expect(await query(database.url, waiting)).toHaveLength(1);
  await release();
  expect(await outcome).toHaveLength(30);
});

test('killed during a sync, it keeps none of the batch and then takes it once', async () => {
  const owner = await signIn(server.url, mailbox);
  const edits = threeEdits();
  // The rows are written by the time that it reaches their receipts.
  const { outcome, release } = await holdAt('applied_edits', () =>
    owner.push(edits),
  );
  await server.stop();
  await release();
  expect(await outcome).toBeInstanceOf(Error);

  server = await startProduction(settings);
  expect(await owner.rows('/items')).toEqual([]);
  await owner.push(edits);
  await owner.push(edits);
  expect(await owner.rows('/items')).toHaveLength(3);
  expect(await owner.rows('/value-points')).toHaveLength(3);
});

test('killed during uploads, it serves no part of them and takes them again', async () => {
  const owner = await signIn(server.url, mailbox);
  const photo = await plainPicture().jpeg().toBuffer();
  const [halfSent, halfStored] = [newId(), newId()];

  httpRequest(`${server.url}/media?key=${halfSent}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  })
    .on('error', () => {})
    .write(
      '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nhalf',
    );
  const { release } = await holdAt('media', () =>
    owner.upload(photo, halfStored),
  );
  await server.stop();
  await release();

  server = await startProduction(settings);
  for (const key of [halfSent, halfStored]) {
    const item = { name: 'Lamp', photoKeys: [key] };
    expect((await owner.get(`/media/${key}`)).status).toBe(404);
    expect((await owner.post('/items', item)).status).toBe(404);
    await owner.upload(photo, key);
    expect((await owner.post('/items', item)).status).toBe(201);
    expect(await filesOf(settings.MEDIA_DIR, key)).toHaveLength(3);
  }
});

test('with its database connections cut, it says to try again and recovers', async () => {
  const owner = await signIn(server.url, mailbox);
  const edits = threeEdits();
  const { outcome, release } = await holdAt('applied_edits', () =>
    owner.push(edits),
  );
  await query(database.url, `select pg_terminate_backend(pid) ${OTHERS}`);
  expect((await outcome).message).toMatch(/^500.*Try again in a moment/);
  await release();

  const health = async () =>
    (await request(`${server.url}/health`, 'GET')).status;
  await expect.poll(health, { timeout: 30_000 }).toBe(200);
  await owner.push(edits);
  expect(await owner.rows('/items')).toHaveLength(3);
});

test('on SIGTERM it finishes the request under way and exits cleanly', async () => {
  const owner = await signIn(server.url, mailbox);
  const { outcome, release } = await holdAt('rooms', () =>
    owner.post('/rooms', { name: 'Attic' }),
  );
  const exit = server.stop('SIGTERM');
  const isUp = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isUp, { timeout: 30_000 }).toBe(false);
  await release();

  expect((await outcome).status).toBe(201);
  expect(await exit).toBe(0);
});
