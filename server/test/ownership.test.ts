import { expect, test } from 'vitest';

import { DEFINITIONS, newId } from '@almirah/core/records';
import { ENTITIES } from '@almirah/core/schemas';

import { editOf, fileForm, request } from './support/client';
import { furnish, plainPicture, sharedServer } from './support/fixtures';

const server = sharedServer();

const OPEN = ['GET /health', 'POST /auth/code', 'POST /auth/verify'];
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

async function documentedRoutes() {
  const { body } = await request(`${server.url}/openapi.json`, 'GET');
  return Object.entries(body.paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    )
    .filter(route => !OPEN.includes(route));
}

/** Requests, as `[route, path, body]`, that each name something of `theirs`. */
function trespasses(mine, theirs) {
  const itemId = theirs.rows.items.id;
  const key = theirs.keys.photo;
  const piece = (pieceKey, type) => ({ key: pieceKey, type });
  const post = (path, body) => [`POST ${path}`, path, body];
  const sync = change =>
    post('/sync', {
      sentAt: new Date().toISOString(),
      edits: [editOf([change])],
    });
  const editMine = (entity, more) =>
    sync({
      op: 'update',
      entity,
      id: mine.rows[entity].id,
      fields: {},
      ...more,
    });

  const ofRecords = ENTITIES.flatMap(entity => {
    const { route, references } = DEFINITIONS[entity];
    const { id } = theirs.rows[entity];
    const own = mine.rows[entity];
    return [
      [`GET ${route}/{id}`, `${route}/${id}`],
      [`PATCH ${route}/{id}`, `${route}/${id}`, {}],
      [`DELETE ${route}/{id}`, `${route}/${id}`],
      sync({ op: 'update', entity, id, fields: {} }),
      sync({ op: 'delete', entity, id, itemId }),
      ...references.flatMap(({ field }) => {
        const fields = { [field]: theirs.rows[entity][field] };
        return [
          post(route, { ...own, id: undefined, ...fields }),
          [`PATCH ${route}/{id}`, `${route}/${own.id}`, fields],
          editMine(entity, { fields }),
        ];
      }),
    ];
  });
  const moveTo = theirs.rows.categories.id;
  return [
    ...ofRecords,
    [
      'DELETE /categories/{id}',
      `/categories/${mine.rows.categories.id}?moveTo=${moveTo}`,
    ],
    editMine('items', { photos: { add: [key] } }),
    editMine('items', { papers: { put: [{ key }] } }),
    ['POST /items/{id}/split', `/items/${itemId}/split`, { quantity: 1 }],
    editMine('lists', { entries: { put: [{ itemId }] } }),
    post('/lists', {
      type: 'trip',
      title: 'Away',
      looks: [{ id: newId(), itemIds: [itemId] }],
    }),
    ['GET /media/{key}', `/media/${key}`],
    ['GET /media/{key}', `/media/${key}?size=thumb`],
    post('/ai/identify', { key }),
    post('/ai/cutout', { key }),
    post('/ai/sticker', { key, style: 'cartoon' }),
    post('/ai/tryon', { pieces: [piece(key, 'shirt'), piece(null, 'jeans')] }),
    post('/ai/outfits', { today: '2026-05-01', keep: [itemId] }),
    post('/ai/value', {
      name: 'Coat',
      purchasePriceMinor: 5,
      categoryId: moveTo,
    }),
  ];
}

/** Requests that succeed, and must show nothing of another owner's. */
function glances(theirs, [since, until]) {
  const itemId = theirs.rows.items.id;
  return [
    ...ENTITIES.map(entity => {
      const { route } = DEFINITIONS[entity];
      return [`GET ${route}`, `${route}?itemId=${itemId}`];
    }),
    ['GET /sync', '/sync'],
    ['GET /sync/journal', `/sync/journal?since=${since}&until=${until}`],
    ['GET /sync/lacking', '/sync/lacking'],
    ['GET /export', '/export'],
    ['GET /kinds', '/kinds'],
    ['POST /worth-buying', '/worth-buying', { name: 'Black hat' }],
    ['GET /ai/capabilities', '/ai/capabilities'],
    ['POST /ai/chat', '/ai/chat', { question: 'Where is my heirloom?' }],
    [
      'POST /imports/preview',
      '/imports/preview',
      fileForm(`Name,Almirah ID\nMine,${itemId}`),
    ],
    ['POST /imports/rows', '/imports/rows', fileForm('Name\nMine')],
    ['GET /me', '/me'],
    ['PATCH /me', '/me', { id: theirs.rows.items.ownerId, idleDays: 1 }],
  ];
}

test("every route treats another owner's ids and keys as missing", async () => {
  const [victim, caller] = [await server.signIn(), await server.signIn()];
  const [theirs, mine] = await Promise.all([furnish(victim), furnish(caller)]);
  const cursors = [(await victim.pages())[0].cursor];
  await victim.patch(`/items/${theirs.rows.items.id}`, {
    name: 'Heirloom of Ada',
  });
  cursors.push((await victim.pages())[0].cursor);
  const before = await victim.pull();
  const photo = await victim.get(`/media/${theirs.keys.photo}`);
  const nobodys = JSON.parse(
    JSON.stringify(theirs).replace(UUID, () => newId()),
  );

  const walked = new Set([
    'POST /media',
    'POST /trips',
    'POST /auth/sign-out',
    'DELETE /me',
  ]);
  async function send([route, path, body]) {
    walked.add(route);
    return caller.call(route.split(' ')[0], path, body);
  }
  const refusal = ({ status, body }) => [
    status,
    body.error ?? body.results[0].error,
  ];

  const missing = trespasses(mine, nobodys);
  for (const [index, trespass] of trespasses(mine, theirs).entries()) {
    const answer = refusal(await send(trespass));
    expect(answer[1]?.code, JSON.stringify(trespass)).toBe('not_found');
    expect(answer).toEqual(refusal(await send(missing[index])));
  }
  for (const glance of glances(theirs, cursors)) {
    const { status, body } = await send(glance);
    const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
    expect(status, glance[0]).toBe(200);
    for (const secret of ['of Ada', victim.user.id, theirs.keys.photo]) {
      expect(text).not.toContain(secret);
    }
  }

  // Choosing their id or key makes the caller's own record, and touches none.
  for (const entity of ['categories', 'rooms', 'items']) {
    const { id, ownerId } = theirs.rows[entity];
    const twin = { id, ownerId, name: 'Twin' };
    const { body } = await send([`POST /${entity}`, `/${entity}`, twin]);
    expect(body).toMatchObject({ id, ownerId: caller.user.id });
  }
  const red = await plainPicture(9, 9, 'red').png().toBuffer();
  expect((await caller.upload(red, theirs.keys.photo)).body.width).toBe(9);
  await (await server.signIn(caller.user.email)).post('/auth/sign-out');
  await caller.delete('/me');

  expect(await victim.pull()).toEqual(before);
  expect((await victim.get(`/media/${theirs.keys.photo}`)).body).toEqual(
    photo.body,
  );
  expect([...walked].sort()).toEqual((await documentedRoutes()).sort());
});

test('every route but the open ones needs a live token', async () => {
  for (const route of await documentedRoutes()) {
    const [method, path] = route.replace(/{\w+}/, newId()).split(' ');
    for (const token of [undefined, 'made-up']) {
      const { status } = await request(server.url + path, method, { token });
      expect(status, route).toBe(401);
    }
  }
});
