import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { addPaper, removePaper } from '@almirah/core/belongings/papers';
import { partWith } from '@almirah/core/belongings/status';
import { remove, update } from '@almirah/core/records';
import { MAX_PDF_BYTES } from '@almirah/core/schemas';

import {
  filesOf,
  plainPicture,
  sharedServer,
  uploadPhoto,
} from '../../server/test/support/fixtures';
import { PDF } from '../../server/test/support/pdf';

import { TestPhone } from './support/testPhone';

const server = sharedServer();

/** A sofa, known to a phone that is offline. */
async function sofa(fields = {}) {
  const owner = await server.signIn();
  const { id } = await owner.add('/items', { name: 'Sofa', ...fields });
  return { owner, id, phone: await TestPhone.away(server, owner) };
}

async function file(phone, id, bytes?, fileName?) {
  const key = await phone.takePhoto(bytes);
  await phone.account.save([
    addPaper(phone.items[id], key, bytes ? 'pdf' : 'photo', fileName),
  ]);
  return key;
}

it('papers that two phones file offline all arrive, and go with their item', async () => {
  const { owner, id, phone: a } = await sofa();
  const b = await TestPhone.away(server, owner);
  const key = await file(a, id, PDF, 'Order 17.PDF');
  await file(b, id);
  await file(b, id);
  await a.launch();
  for (const phone of [a, b]) await phone.visit();

  expect(b.items[id]).toMatchObject({
    photoKeys: [],
    papers: [
      { name: 'Order 17', type: 'pdf' },
      { name: 'Receipt', type: 'photo' },
      { name: 'Receipt 2', type: 'photo' },
    ],
  });
  await b.sync();
  expect(b.device.contents.get(await b.account.pictures.pathOf(key))).toEqual(
    PDF,
  );

  await b.account.save([remove('items', id)]);
  await b.sync();
  await expect.poll(() => filesOf(server.mediaDir, owner.user.id)).toEqual([]);
});

it('a PDF is served only to its owner, as a download, and never as a picture', async () => {
  const [owner, neighbour] = [await server.signIn(), await server.signIn()];
  const saved = Buffer.concat([Buffer.from('\uFEFF\r\n'), PDF]);
  const { key } = (await owner.upload(saved)).body;

  const { headers, body } = await owner.get(`/media/${key}`);
  expect(body).toEqual(saved);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="${key}.pdf"`,
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-store',
  });
  for (const answer of [
    await neighbour.get(`/media/${key}`),
    await owner.get(`/media/${key}?size=thumb`),
    await owner.post('/ai/cutout', { key }),
  ])
    expect(answer.status).toBe(404);
  expect((await owner.get('/sync/lacking')).body).toEqual({});
});

it('refuses a PDF that is too large, cut short or filed as a photo', async () => {
  const owner = await server.signIn();
  const refusal = async answer => (await answer).body.error.message;
  const large = Buffer.concat([PDF], MAX_PDF_BYTES + 1);
  expect(await refusal(owner.upload(large))).toMatch('larger than 10 MB');
  expect(await refusal(owner.upload(PDF.subarray(0, 20)))).toMatch('cut short');

  const { key } = (await owner.upload(PDF)).body;
  const photo = await uploadPhoto(owner);
  for (const fields of [
    { photoKeys: [key] },
    { papers: [{ key }] },
    { papers: [{ key: photo, type: 'pdf' }] },
  ])
    expect(
      await refusal(owner.post('/items', { name: 'Sofa', ...fields })),
    ).toMatch('PDF');
});

it('a paper that was removed can be brought back', async () => {
  const { owner, id, phone } = await sofa();
  const key = await file(phone, id, PDF, `${'a'.repeat(79)}😀.pdf`);
  const { changes, undo } = removePaper(
    phone.items[id],
    phone.items[id].papers[0],
  );
  for (const edit of [changes, undo]) {
    await phone.account.save(edit);
    await phone.visit();
  }
  expect(phone.items[id].papers).toEqual([
    { key, name: 'a'.repeat(79), type: 'pdf' },
  ]);
  expect((await owner.get(`/media/${key}`)).body).toEqual(PDF);
});

it('a refused file holds back what was split off its item, until it is discarded', async () => {
  const { owner, id, phone } = await sofa({ quantity: 2 });
  const key = await file(phone, id, Buffer.from('no PDF'), 'Invoice.pdf');
  const { changes } = partWith(phone.items[id], 1, { status: 'sold' });
  await phone.account.save(changes);
  await phone.account.save([
    update('items', changes[0].some.id, { soldPriceMinor: 5 }),
  ]);
  await phone.visit();
  expect(phone.state.photos).toEqual({ [key]: expect.any(String) });

  await phone.account.discardPhoto(key);
  await phone.visit();
  expect(phone.state.records.queue).toEqual([]);
  expect(await owner.rows('/items')).toMatchObject([
    { papers: [] },
    { papers: [] },
  ]);
});

it('a phone sends again a PDF that the server has lost', async () => {
  const { owner, id, phone } = await sofa();
  const key = await file(phone, id, PDF);
  await phone.visit();
  await rm(join(server.mediaDir, owner.user.id), { recursive: true });
  expect((await owner.get(`/media/${key}`)).status).toBe(404);

  await phone.visit();
  expect((await owner.get(`/media/${key}`)).body).toEqual(PDF);
  expect((await owner.get('/sync/lacking')).body).toEqual({});
});

it('a report gets a small copy of a photo once the server can make one', async () => {
  const { id, phone } = await sofa();
  const key = await phone.takePhoto(
    await plainPicture(1440, 1080).jpeg().toBuffer(),
  );
  await phone.account.save([update('items', id, { photoKeys: [key] })]);
  const closest = () => phone.account.pictures.closestPath(key, 'thumb');
  expect(await closest()).toContain('.full.');
  await phone.visit();
  await phone.sync();
  expect(await closest()).toContain('.thumb.');
});
