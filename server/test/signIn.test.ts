import { expect, onTestFinished, test } from 'vitest';

import { newId } from '@almirah/core/records';

import { request } from './support/client';
import { sharedServer } from './support/fixtures';
import { startTestServer } from './support/testServer';

const logs = [];
const logger = { stream: { write: line => logs.push(line) } };
const server = sharedServer({
  trustProxy: 'loopback',
  logger,
});

async function serverWith(options) {
  const { databaseUrl } = server;
  const other = await startTestServer({ databaseUrl, ...options });
  onTestFinished(() => other.close());
  return other;
}

function visitor(email = `${newId()}@example.com`, at = server, ip = '') {
  const post = (path, body) => request(at.url + path, 'POST', { body, ip });
  const code = () => at.mailbox.codeFor(email);
  const verify = (given = code()) =>
    post('/auth/verify', { email, code: given });
  const guess = () => verify(code() === '000000' ? '000001' : '000000');
  return {
    email,
    code,
    verify,
    guess,
    ask: () => post('/auth/code', { email }),
  };
}

const statuses = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, () => call())))
    .map(answer => answer.status)
    .sort();

test('a code works once, and an address ignores case and outer spaces', async () => {
  const first = await server.signIn('maya@example.com');
  const maya = visitor('  Maya@Example.COM ');
  await maya.ask();
  expect((await maya.guess()).body.error.code).toBe('wrong_code');

  const answers = await Promise.all([
    maya.verify(),
    maya.verify(),
    maya.verify(),
  ]);
  const accepted = answers.filter(answer => answer.status === 200);
  expect(accepted.map(answer => answer.body.user)).toEqual([first.user]);
});

test('a code ends after ten minutes, or when another is sent', async () => {
  const { ask, code, verify } = visitor();
  await ask();
  const earlier = code();
  do await ask();
  while (code() === earlier);
  expect((await verify(earlier)).status).toBe(401);

  await server.sql(
    `update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );
  expect((await verify()).status).toBe(401);
});

test('a code has five tries, and a network ten failures a day', async () => {
  const { ask, guess, verify } = visitor();
  await ask();
  expect(await statuses(20, guess)).toEqual(Array(20).fill(401));
  expect((await verify()).status).toBe(401);

  // Only five of those twenty were counted, or this code would be locked out.
  await ask();
  await statuses(4, guess);
  expect((await verify()).status).toBe(200);

  await ask();
  await guess();
  await ask();
  const { status, body } = await verify();
  expect([status, body.error.message]).toEqual([
    429,
    'Too many wrong codes. Try again tomorrow.',
  ]);
});

test('a stranger can neither lock an owner out nor void their code', async () => {
  const at = await serverWith({
    trustProxy: 'loopback',
    limits: { codesPerAddressPerHour: 5 },
  });
  const owner = visitor(undefined, at, '192.0.2.1');
  await owner.ask();
  const code = owner.code();

  // One site's IPv6 addresses are one network.
  const stranger = n => visitor(owner.email, at, `2001:db8:1:${n}::1`);
  await statuses(6, stranger(0).guess);
  for (let n = 1; n <= 5; n++) {
    await stranger(n).ask();
    await statuses(6, stranger(n).guess);
  }
  expect((await stranger(6).ask()).status).toBe(429);
  expect((await stranger(6).verify()).status).toBe(429);

  expect((await owner.verify(code)).status).toBe(200);
  expect((await owner.ask()).status).toBe(204);
  const roaming = visitor(owner.email, at, '192.0.2.2');
  expect((await roaming.verify()).status).toBe(200);
  expect((await owner.verify()).status).toBe(401);
});

test('all networks together get under 100 guesses at an address in a day', async () => {
  const { email } = visitor();
  const answers = [];
  for (let n = 1; n <= 21; n++) {
    const { ask, guess } = visitor(email, server, `192.0.2.${n}`);
    await ask();
    answers.push(...(await statuses(5, guess)));
  }
  expect(answers).toEqual([...Array(99).fill(401), ...Array(6).fill(429)]);
});

test('by default only the first account can be made, even by two at once', async () => {
  const fresh = await startTestServer({ signUp: undefined });
  onTestFinished(() => fresh.close());
  const rivals = [visitor(undefined, fresh), visitor(undefined, fresh)];
  for (const { ask } of rivals) await ask();
  const answers = await Promise.all(rivals.map(({ verify }) => verify()));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);

  await visitor(undefined, fresh).ask();
  expect(fresh.mailbox.messages.at(-1).code).toBeNull();
  const [{ email }] = await fresh.sql('select email from users');
  expect((await fresh.signIn(email)).user.email).toBe(email);
});

test('sends are limited by address and by IP, across servers', async () => {
  await server.sql('delete from allowances');
  const limits = { codesPerAddressPerHour: 2, codesPerIpPerHour: 6 };
  const [one, two] = [
    await serverWith({ limits }),
    await serverWith({ limits }),
  ];
  const { email, ask } = visitor(undefined, one);

  expect(await statuses(3, ask)).toEqual([204, 204, 429]);
  expect((await visitor(email, two).ask()).status).toBe(429);
  expect(await statuses(3, () => visitor(undefined, two).ask())).toEqual([
    204, 204, 429,
  ]);
});

test('only invited addresses can sign up, and no answer tells who is who', async () => {
  const { user } = await server.signIn();
  const closed = await serverWith({
    signUp: ['ada@example.com', '@home.example'],
  });
  for (const email of [user.email, 'ada@example.com', 'kit@home.example']) {
    expect((await closed.signIn(email)).user.email).toBe(email);
  }

  const stranger = visitor('kit@nothome.example', closed);
  expect((await stranger.ask()).status).toBe(204);
  expect(closed.mailbox.messages.at(-1)).toMatchObject({
    code: null,
    text: expect.stringContaining('by invitation only'),
  });
  const elsewhere = visitor(stranger.email);
  await elsewhere.ask();
  expect((await stranger.verify(elsewhere.code())).status).toBe(401);
});

test.each([
  ['refuses', 10_000, 'RCPT TO: 550'],
  ['hangs', 300, 'ETIMEDOUT'],
])(
  'when SMTP %s the answer says so, the log names no one, and the earlier code works',
  async (fault, mailTimeoutMs, reason) => {
    const { email, ask, verify } = visitor();
    await ask();
    const failing = await serverWith({ logger, limits: { mailTimeoutMs } });
    failing.mailbox.fault = fault;
    const { status, body } = await visitor(email, failing).ask();

    expect([status, body.error.code]).toEqual([503, 'mail_failed']);
    expect(logs.join()).toContain(reason);
    expect(logs.join()).not.toContain(email);
    expect((await verify()).status).toBe(200);
  },
);

test('a session ends at sign-out or after 90 days unused, and use renews it', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email);
  const age = days =>
    server.sql(
      `update sessions set last_used_at = last_used_at - $1::interval`,
      [`${days} days`],
    );

  await phone.post('/auth/sign-out');
  expect((await phone.get('/me')).status).toBe(401);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    await age(days);
    expect((await tablet.get('/me')).status).toBe(status);
  }
});

test('neither the database nor the logs hold a code, a token or private text', async () => {
  const owner = await server.signIn();
  const { ask, code } = visitor();
  await ask();
  await server.sql(`alter table rooms add check (length(name) < 13)`);
  const failed = await owner.post('/rooms', { name: 'Secret passage' });

  expect(Buffer.from(owner.token, 'base64url')).toHaveLength(32);
  expect(failed.body.error.code).toBe('server_error');
  const stored = await server.sql(
    `select s::text from sessions s union all select c::text from sign_in_codes c`,
  );
  const logged = logs.map(line => ({ ...JSON.parse(line), pid: 0 }));
  const everything = JSON.stringify([stored, logged, failed.body]);
  expect(everything).toContain('violates check constraint');
  expect(everything).not.toMatch(new RegExp(`\\b${code()}\\b`));
  for (const secret of [owner.token, owner.user.email, 'Secret passage']) {
    expect(everything).not.toContain(secret);
  }
});

test("one owner's flood of requests does not slow another", async () => {
  const limited = await serverWith({ limits: { requestsPerMinute: 2 } });
  const [noisy, quiet] = [await limited.signIn(), await limited.signIn()];
  expect(await statuses(3, () => noisy.get('/me'))).toEqual([200, 200, 429]);
  expect((await noisy.get('/items')).body.error.code).toBe('too_many_requests');
  expect((await quiet.get('/me')).status).toBe(200);
});
