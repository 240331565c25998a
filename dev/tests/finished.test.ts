import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { localDay } from '@almirah/core/basics/dates';
import {
  addItems,
  changeLines,
  complete,
  contentsOf,
  listCsv,
  picturesPrinted,
  removeLines,
  reopen,
  reportHtml,
} from '@almirah/core/belongings/lists';
import {
  create,
  parseEdit,
  remove,
  update,
  upgradeReplica,
} from '@almirah/core/records';

import { editOf } from '../../server/src/records/directEdit';
import { createDatabase, query } from '../../server/test/support/database';
import { sharedServer, uploadPhoto } from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/testServer';

import { RELEASES } from './support/release';
import { TestPhone } from './support/testPhone';

const server = sharedServer();
afterEach(() => void vi.useRealTimers());

/** The account's only list. */
function listIn({ tables }) {
  const source = { ...tables, today: localDay(), marksOf: () => [] };
  return contentsOf(Object.values(tables.lists)[0], source);
}

function printed(contents) {
  const pictures = new Map(
    [...picturesPrinted(contents).keys()].map(key => [key, key]),
  );
  const options = { locale: 'en-US', owner: 'owner@example.com', pictures };
  return [listCsv(contents), reportHtml(contents, options)];
}

const completion = contents =>
  complete(contents, new Date().toISOString(), localDay()).changes;

/** A stored camera and a lamp on a list, held by two phones that are offline. */
async function listed(type) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date().setHours(12) });
  const owner = await server.signIn();
  const electronics = (await owner.rows('/categories')).find(
    ({ kind }) => kind === 'electronics',
  );
  const bought = { purchaseDate: '2020-01-01', purchasePriceMinor: 100_000 };
  const camera = await owner.add('/items', {
    ...bought,
    name: 'Camera',
    status: 'stored',
    categoryId: electronics.id,
    quantity: 2,
    photoKeys: [await uploadPhoto(owner)],
    papers: [{ key: await uploadPhoto(owner) }],
  });
  const lamp = await owner.add('/items', { ...bought, name: 'Lamp' });
  const headphones = await owner.add('/items', { name: 'Headphones' });
  const entries = [camera, lamp].map(({ id }) => ({
    itemId: id,
    boxLabel: 'Box 3',
  }));
  const list = await owner.add('/lists', { type, title: 'Spring', entries });
  const a = await TestPhone.of(await server.signIn(owner.user.email));
  const b = await TestPhone.of(owner);
  a.goOffline();
  b.goOffline();
  return { owner, a, b, camera, lamp, headphones, list };
}

/** A minute later, the phone saves the changes that it makes of its list. */
function later(phone, changesOf) {
  vi.setSystemTime(Date.now() + 60_000);
  return phone.account.save(changesOf(listIn(phone.account.records())));
}

describe.each(['A then B', 'B then A'])('phones that sync %s', order => {
  async function meet(a, b) {
    vi.setSystemTime(Date.now() + 60_000);
    for (const phone of order === 'A then B' ? [a, b, a] : [b, a, b])
      await phone.sync();
    expect([a.state.records.queue, b.state.records.queue]).toEqual([[], []]);
    expect(a.account.records()).toEqual(b.account.records());
    return listIn(a.account.records());
  }

  it('keep a finalised report as it was printed', async () => {
    const { owner, a, b, camera, lamp, list } = await listed('report');
    await later(b, () => [update('items', lamp.id, { purchasePriceMinor: 5 })]);
    await later(a, completion);
    const report = printed(listIn(a.account.records()));
    await later(
      b,
      ({ list, lines }) => removeLines(list, lines.slice(0, 1)).changes,
    );
    expect(printed(await meet(a, b))).toEqual(report);

    await later(b, () => [
      update('categories', camera.categoryId, { name: 'Gadgets' }),
      remove('items', camera.id),
    ]);
    expect(printed(await meet(a, b))).toEqual(report);
    const files = [camera.photoKeys[0], camera.papers[0].key];
    const statuses = () =>
      Promise.all(
        files.map(async key => (await owner.get(`/media/${key}`)).status),
      );
    expect(await statuses()).toEqual([200, 200]);
    await owner.delete(`/lists/${list.id}`);
    expect(await statuses()).toEqual([404, 404]);
  });

  it.each(['before', 'after'])(
    'do not donate what B added %s A completed the list',
    async when => {
      const { a, b, camera, lamp, headphones } = await listed('donation');
      const statuses = () =>
        [camera, lamp, headphones].map(({ id }) => a.items[id].status);
      if (when === 'after') await later(a, completion);
      await later(
        b,
        ({ list }) => addItems(list, [headphones.id], null).changes,
      );
      if (when === 'before') await later(a, completion);

      expect((await meet(a, b)).gone).toMatchObject([{ name: 'Headphones' }]);
      expect(statuses()).toEqual(['donated', 'donated', 'active']);

      await later(b, reopen);
      expect((await meet(a, b)).lines).toHaveLength(3);
      expect(statuses()).toEqual(['stored', 'active', 'active']);
    },
  );

  it('bring back in its box an entry that A removed and B ticked', async () => {
    const { a, b } = await listed('moving');
    await later(a, ({ list, lines: [camera, lamp] }) => [
      ...removeLines(list, [camera]).changes,
      ...changeLines(list, [lamp], { boxLabel: 'Box 4' }).changes,
    ]);
    await later(
      b,
      ({ list, lines }) => changeLines(list, lines, { packed: true }).changes,
    );
    expect((await meet(a, b)).lines).toMatchObject([
      { name: 'Camera', boxLabel: 'Box 3', packed: true },
      { name: 'Lamp', boxLabel: 'Box 4', packed: true },
    ]);
  });
});

const NOTE = { caption: 'Idle', amountMinor: 1249, amountLabel: null };

it('an answer’s amounts keep their currency when the item’s changes', async () => {
  const owner = await server.signIn();
  const { id: itemId } = await owner.add('/items', { name: 'Lamp' });
  const itemNotes = [{ ...NOTE, itemId }];
  await owner.send([
    create('chatMessages', {
      role: 'ai',
      text: 'Sell',
      itemRefs: [itemId],
      itemNotes,
    }),
    update('items', itemId, { currency: 'JPY' }),
  ]);
  expect(await owner.rows('/chat-messages')).toMatchObject([
    { itemNotes: [{ amountMinor: 1249, currency: 'USD' }] },
  ]);
});

it('a report and an answer from release 1.0.0 keep what they showed, on server and phone', async () => {
  const dump = await readFile(join(RELEASES, '1.0.0', 'database.sql.gz'));
  const { url, drop } = await createDatabase();
  onTestFinished(drop);
  await query(url, String(gunzipSync(dump)));
  const [coat] = await query(
    url,
    `select id, photo_keys from items where name = 'Velvet coat'`,
  );
  const frozen = {
    ...{
      brand: null,
      model: null,
      serial: null,
      room: null,
      condition: 'good',
    },
    ...{
      purchaseDate: '2016-06-01',
      purchasePriceMinor: 100_000,
      currency: 'USD',
    },
    ...{
      replacementCostMinor: null,
      valueMinor: 10_000,
      valueIsEstimate: false,
    },
  };
  const entries = [
    [coat.id, 'Coat', 'Clothing'],
    [crypto.randomUUID(), 'Stolen camera', 'Electronics'],
  ].map(([itemId, name, category]) => ({
    ...{ itemId, boxLabel: null, packed: false },
    frozen: { ...frozen, name, category },
  }));
  const itemNotes = [{ ...NOTE, itemId: coat.id }];
  await query(
    url,
    `update lists set type = 'report', completed_at = '2026-06-01T12:00Z',
       entries = '${JSON.stringify(entries)}';
     update chat_messages set item_notes = '${JSON.stringify(itemNotes)}'`,
  );
  const upgraded = await startTestServer({ databaseUrl: url });
  onTestFinished(upgraded.close);
  const [{ email }] = await upgraded.sql('select email from users');
  const pulled = await (await upgraded.signIn(email)).pull();

  const { list, lines } = listIn(pulled);
  expect(lines).toMatchObject([
    {
      replacementCostMinor: 121_900,
      replacementIsEstimate: true,
      photoKeys: coat.photo_keys,
    },
    { replacementCostMinor: 100_000, missing: ['photo', 'serial number'] },
  ]);
  const [message] = Object.values(pulled.tables.chatMessages);
  expect(message.itemNotes).toMatchObject([{ currency: 'USD' }]);

  const tables = {
    ...pulled.tables,
    lists: { [list.id]: { ...list, entries } },
    chatMessages: { [message.id]: { ...message, itemNotes } },
  };
  expect(upgradeReplica({ ...pulled, tables }, 1)).toEqual(pulled);

  const queued = editOf([update('lists', list.id, { entries })]);
  expect(parseEdit({ ...queued, recovered: true })).toMatchObject(queued);
});
