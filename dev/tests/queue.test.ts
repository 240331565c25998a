import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { create, SYNC_VERSION, update } from '@almirah/core/records';

import { noContent } from '../../app/src/api';
import { partsOf, revise } from '../../app/src/features/sync/editParts';
import { sharedServer, uploadPhoto } from '../../server/test/support/fixtures';

import { startLink } from './support/link';
import { TestPhone } from './support/testPhone';

const server = sharedServer();
const namesOn = async owner =>
  (await owner.rows('/items')).map(({ name }) => name).sort();

describe('a rejected edit', () => {
  /** The first item names a photo of another owner, which the server refuses. */
  async function phoneWithRejection() {
    const owner = await server.signIn();
    const phone = await TestPhone.of(owner);
    const photoKeys = [await uploadPhoto(await server.signIn())];
    phone.goOffline();
    const coat = await phone.addItem('Coat', {
      photoKeys,
      story: 'From Lisbon',
    });
    await phone.account.save([update('items', coat, { brand: 'Norr' })]);
    await phone.addItem('Hat');
    await phone.sync();
    return { owner, phone, coat, rejected: phone.state.records.queue[0].edit };
  }

  it('keeps its reason and content, and holds back only what depends on it', async () => {
    const { owner, phone, coat } = await phoneWithRejection();
    await phone.launch();
    await phone.sync();

    expect(
      phone.state.records.queue.map(({ failure }) => failure?.message),
    ).toEqual(['That picture could not be found', undefined]);
    expect(phone.items[coat]).toMatchObject({
      story: 'From Lisbon',
      brand: 'Norr',
    });
    expect(await namesOn(owner)).toEqual(['Hat']);
  });

  it('goes through with its dependants after Fix', async () => {
    const { owner, phone, coat, rejected } = await phoneWithRejection();
    const parts = partsOf(rejected.changes, phone.account.records(), 'en-GB');
    const pathOf = label => parts.find(part => part.label === label).path;
    const fix = name =>
      phone.account.retryEdit(
        rejected.id,
        revise(rejected.changes, {
          leftOut: new Set([pathOf('Photo')]),
          texts: { [pathOf('Name')]: name },
        }),
      );

    await expect(fix(' ')).rejects.toThrow('Enter a name');
    await fix('Wool coat');
    await phone.sync();

    expect((await owner.get(`/items/${coat}`)).body).toMatchObject({
      name: 'Wool coat',
      story: 'From Lisbon',
      brand: 'Norr',
      photoKeys: [],
    });
    expect(phone.state.records.queue).toEqual([]);
  });

  it('does not, once fixed, undo the later edits that passed it', async () => {
    const owner = await server.signIn();
    const { id } = await owner.add('/items', { name: 'Coat' });
    const phone = await TestPhone.of(owner);
    const add = [await uploadPhoto(await server.signIn())];
    const earlier = update('items', id, { name: 'Earlier', brand: 'Norr' });
    await phone.account.save([{ ...earlier, photos: { add } }]);
    await phone.sync();

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
    onTestFinished(() => void vi.useRealTimers());
    await phone.account.save([update('items', id, { name: 'Later' })]);
    await phone.sync();
    await phone.account.retryEdit(phone.state.records.queue[0].edit.id, [
      earlier,
    ]);
    await phone.sync();
    expect(await owner.rows('/items')).toMatchObject([
      { name: 'Later', brand: 'Norr' },
    ]);
  });

  it('leaves the screen and the storage after Discard', async () => {
    const { phone, coat, rejected } = await phoneWithRejection();
    await phone.account.discardEdit(rejected.id);
    expect(phone.items[coat]).toBeUndefined();
    expect([...phone.device.values.values()].join()).not.toContain('Lisbon');
  });

  it('is singled out of a batch that a proxy finds too large, and can be retried', async () => {
    const owner = await server.signIn();
    const phone = await TestPhone.of(owner);
    phone.goOffline();
    await phone.addItem('Before');
    await phone.addItem('Saga', { story: 'long '.repeat(1900) });
    await phone.addItem('Later');
    phone.link.fault = (_call, body) =>
      body.length > 5000 && { status: 413, body: '<h1>Too large</h1>' };
    await phone.sync();

    const [{ edit, failure }] = phone.state.records.queue;
    expect(failure.message).toBe('This is too large for the server.');
    expect(await namesOn(owner)).toEqual(['Before', 'Later']);

    phone.link.fault = () => undefined;
    await phone.account.retryEdit(edit.id);
    await phone.sync();
    expect(await namesOn(owner)).toEqual(['Before', 'Later', 'Saga']);
  });
});

describe('an answer that says nothing about the edit', () => {
  const ours = message => JSON.stringify({ error: { code: 'any', message } });

  it.each([
    ['401', { status: 401, body: ours('Sign in again') }, /Sign in again/],
    ['408', { status: 408 }, /busy/],
    [
      '429',
      { status: 429, body: ours('Too many requests') },
      /Too many requests/,
    ],
    ['503', { status: 503, body: '<h1>Bad gateway</h1>' }, /had a problem/],
    [
      'a captive portal’s 200',
      { status: 200, body: '<html>Hotel Wi-Fi</html>' },
      /network/,
    ],
    [
      'a firewall’s 403',
      { status: 403, body: '<html>Blocked</html>' },
      /network/,
    ],
  ])(
    '%s shows its reason and keeps the edit queued',
    async (_name, answer, reason) => {
      const owner = await server.signIn();
      const phone = await TestPhone.of(owner);
      phone.link.fault = call => call === 'POST /sync' && answer;
      await phone.addItem('Lamp');
      await phone.sync();

      expect(phone.state.records.queue).toMatchObject([{ failure: null }]);
      expect(phone.state.status.recordsProblem.message).toMatch(reason);

      phone.link.fault = () => undefined;
      await phone.account.resume(owner.token);
      expect(await namesOn(owner)).toEqual(['Lamp']);
      expect(phone.state.status.recordsProblem).toBeNull();
    },
  );
});

it('replays a long queue in order, in batches', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.of(owner);
  phone.goOffline();
  const id = await phone.addItem('Name 0');
  for (let n = 1; n <= 600; n++)
    await phone.account.save([update('items', id, { name: `Name ${n}` })]);
  await phone.launch();
  await phone.sync();

  expect(await namesOn(owner)).toEqual(['Name 600']);
  expect(phone.link.calls.filter(call => call === 'POST /sync')).toHaveLength(
    2,
  );
});

it('gets 5,000 rows over a slow line that keeps dropping, and sends no batch that arrived again', async () => {
  const owner = await server.signIn();
  const phone = await TestPhone.away(server, owner);
  for (let n = 0; n < 5; n++) {
    const item = () =>
      create('items', { name: 'Book', story: 'word '.repeat(40) });
    await phone.account.save(Array.from({ length: 1000 }, item));
  }
  const inAMinute = (128_000 / 8) * 60;
  const arrived = [];
  phone.link.fault = (call, body) => {
    if (body.length > inAMinute || phone.link.calls.length % 12 === 0)
      return 'lose-request';
    arrived.push(call);
  };
  await phone.visit();

  expect(phone.state.records.queue).toEqual([]);
  expect(Object.keys(phone.items)).toHaveLength(5000);
  expect(arrived.filter(call => call === 'POST /sync')).toHaveLength(5);
});

describe('an app and a server that cannot work together', () => {
  const answerTo = async (owner, version) => {
    const { status, body } = await owner.get(`/sync?version=${version}`);
    return { status, body: JSON.stringify({ ...body, version: undefined }) };
  };

  it.each([
    ['an app that is too old', 0, /Update the app/],
    ['an app that is too new', SYNC_VERSION + 1, /Update the server/],
    ['a server that names no version', 1, /Update the server/],
  ])(
    '%s: say which to update, and keep the queue',
    async (_name, version, advice) => {
      const owner = await server.signIn();
      const phone = await TestPhone.away(server, owner);
      await phone.addItem('Lamp');
      const answer = await answerTo(owner, version);
      phone.link.fault = () => answer;
      await phone.sync();
      expect(phone.state.status.recordsProblem).toEqual({
        kind: 'outdated',
        message: expect.stringMatching(advice),
      });
      expect(phone.state.records.queue).toMatchObject([{ failure: null }]);

      phone.link.fault = () => undefined;
      await phone.sync();
      expect(await namesOn(owner)).toEqual(['Lamp']);
    },
  );
});

it('tells a deleted account from an ended session, and renews neither into a new account', async () => {
  const owner = await server.signIn();
  const { id: accountId, email } = owner.user;
  const [signedOut, other] = [
    await TestPhone.away(server, owner),
    await TestPhone.away(server, owner),
  ];
  await signedOut.account.api.post('/auth/sign-out', {}, noContent);
  await owner.delete('/me');
  for (const phone of [signedOut, other]) {
    await phone.sync();
    expect(phone.state.status).toMatchObject({
      sessionExpired: true,
      accountDeleted: phone === other,
    });
  }

  await owner.post('/auth/code', { email });
  const code = server.mailbox.codeFor(email);
  const { status, body } = await owner.post('/auth/verify', {
    email,
    code,
    accountId,
  });
  expect([status, body.error.code]).toEqual([404, 'no_account']);
  expect(
    await server.sql('select from users where email = $1', [email]),
  ).toEqual([]);
});

it('lets only the same account resume a queue', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const phone = await TestPhone.of(first);
  phone.goOffline();
  await phone.addItem('Private');

  for (const owner of [second, first]) {
    phone.owner = owner;
    await phone.launch();
    await phone.sync();
  }
  expect([await namesOn(first), await namesOn(second)]).toEqual([
    ['Private'],
    [],
  ]);
});

it('leaves nothing on the phone once the account is erased', async () => {
  const phone = await TestPhone.of(await server.signIn());
  await phone.addItem('Lamp', { photoKeys: [await phone.takePhoto()] });
  await phone.device.files.writeText(
    phone.account.filePath('list.csv'),
    'Lamp',
  );
  await phone.account.erase();
  await expect(phone.addItem('Too late')).rejects.toThrow();

  expect([
    ...phone.device.values.keys(),
    ...phone.device.contents.keys(),
  ]).toEqual([]);
});

it('watches its own server, and sends the token to no other', async () => {
  const phone = await TestPhone.of(await server.signIn());
  const other = await startLink(server.url);
  onTestFinished(other.close);

  await expect(
    phone.account.api.get(`${other.url}/me`, noContent),
  ).rejects.toMatchObject({ status: 404 });
  expect(other.calls).toEqual([]);
  expect(phone.device.watchedUrl).toBe(`${phone.link.url}/health?media=false`);
});
