import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import StreamZip from 'node-stream-zip';
import { expect, onTestFinished, test } from 'vitest';

import { create, DEFINITIONS } from '@almirah/core/records';
import { ENTITIES } from '@almirah/core/schemas';

import { fileForm } from './support/client';
import { furnish, sharedServer, uploadPhoto } from './support/fixtures';
import { PDF } from './support/pdf';

const server = sharedServer();

async function exportOf(owner, query = '') {
  const file = join(server.mediaDir, `${owner.user.id}.zip`);
  await writeFile(file, (await owner.get(`/export${query}`)).body);
  const zip = new StreamZip.async({ file });
  onTestFinished(() => zip.close());
  return name => zip.entryData(name);
}

test("the export holds all of one owner's records and pictures, and imports as no change", async () => {
  const [owner, neighbour] = [await server.signIn(), await server.signIn()];
  const [{ keys }] = await Promise.all([furnish(owner), furnish(neighbour)]);
  const { key: pdf } = (await owner.upload(PDF)).body;
  await owner.add('/items', {
    name: '=1+1',
    papers: [{ key: pdf, type: 'pdf' }],
  });
  const read = await exportOf(owner);

  for (const entity of ENTITIES) {
    const { route } = DEFINITIONS[entity];
    expect(JSON.parse(await read(`records${route}.json`))).toEqual(
      await owner.rows(route),
    );
  }
  for (const key of Object.values(keys)) {
    expect(await read(`pictures/${key}.jpeg`)).toEqual(
      (await owner.get(`/media/${key}`)).body,
    );
  }

  expect(await read(`pdfs/${pdf}.pdf`)).toEqual(PDF);

  await expect(read('MISSING.txt')).rejects.toThrow('not found');

  const sheet = await read('items.csv');
  expect(String(sheet)).toContain(`pdfs/${pdf}.pdf`);
  expect(String(sheet)).toContain(`"'=1+1"`);
  expect(String(sheet)).toMatch(
    new RegExp(`,5\\.00,1,[\\d-]+,pictures/${keys.photo}`),
  );
  const { body } = await owner.post('/imports/preview', fileForm(sheet));
  expect(body).toMatchObject({ items: [], problems: [], unchanged: 3 });
});

test('an export says what it lacks', async () => {
  const owner = await server.signIn();
  const { key } = (await owner.upload(PDF)).body;
  await owner.add('/items', { name: 'Drill', papers: [{ key, type: 'pdf' }] });
  for (const file of await readdir(server.mediaDir, { recursive: true })) {
    if (file.includes(key))
      await rm(join(server.mediaDir, file), { recursive: true, force: true });
  }

  const missing = String(
    await (
      await exportOf(owner, '?unsent=8+changes')
    )('MISSING.txt'),
  );
  expect(missing).toContain('8 changes had not been sent');
  expect(missing).toContain('of the item “Drill” is missing');
});

test('an export of more than a page is whole, and one that fails does not look whole', async () => {
  const owner = await server.signIn();
  await owner.send(
    Array.from({ length: 1000 }, (_, n) =>
      create('rooms', { name: `Room ${n}` }),
    ),
  );
  const read = await exportOf(owner);
  expect(JSON.parse(await read('records/rooms.json'))).toHaveLength(1007);

  await server.sql('alter table stickers rename to mislaid');
  onTestFinished(() => server.sql('alter table mislaid rename to stickers'));
  await expect(owner.get('/export')).rejects.toThrow('terminated');
});

test('a preview takes choices, saves nothing, and refuses what is no sheet', async () => {
  const owner = await server.signIn();
  const preview = (...form) =>
    owner.post('/imports/preview', fileForm(...form));
  const sheet = 'Name,Bought\nLamp,03/04/2025';

  const { body } = await preview(sheet, {
    choices: '{"dateOrder":"day-first"}',
  });
  expect(body.items).toMatchObject([
    { name: 'Lamp', purchaseDate: '2025-04-03' },
  ]);
  expect(await owner.rows('/items')).toEqual([]);

  for (const [form, status, cause] of [
    [[''], 400, 'empty'],
    [[PDF], 415, 'This is a PDF'],
    [['a\n'.repeat(5_300_000)], 413, '10 MB'],
    [[sheet, { choices: '{' }], 400, 'JSON'],
  ]) {
    const answer = await preview(...form);
    expect([answer.status, answer.body.error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
});

test('the longest rows come in short pages, by every route, and none is lost', async () => {
  const owner = await server.signIn();
  const note = '€'.repeat(4000);
  const texts = {
    story: '€'.repeat(10_000),
    resaleNote: note,
    insuranceNote: note,
  };
  const stroke = {
    brush: 'keep',
    radius: 0.1,
    points: Array(500).fill([1 / 3, 1 / 7]),
  };
  const photo = await uploadPhoto(owner);
  const edits = { strokes: Array(200).fill(stroke) };
  const items = [
    ...Array.from({ length: 90 }, () => ({ name: 'Diary', ...texts })),
    {
      name: 'Coat',
      photoKeys: [photo],
      touchUps: [{ photo, edits, useOriginal: false }],
    },
    ...Array.from({ length: 120 }, () => ({ name: 'Lamp' })),
  ].map(fields => create('items', fields));
  await owner.send(items);

  const listed = [];
  for (let after = ''; after !== undefined;) {
    const { data, next } = (await owner.get(`/items?limit=1000${after}`)).body;
    listed.push(data);
    after = next ? `&after=${next}` : undefined;
  }
  const pulled = (await owner.pages()).map(({ rows }) => rows.items ?? []);
  const idsOf = rows => rows.map(({ id }) => id).sort();
  for (const pages of [listed, pulled]) {
    expect(idsOf(pages.flat())).toEqual(idsOf(items));
    const long = pages.filter(
      rows => Buffer.byteLength(JSON.stringify(rows)) > 2e6,
    );
    expect(long.flat().map(({ name }) => name)).toEqual(['Coat']);
  }

  const read = await exportOf(owner);
  expect(String(await read('items.csv')).match(/Coat|Diary|Lamp/g)).toEqual(
    items.map(({ fields }) => fields.name).sort(),
  );
});
