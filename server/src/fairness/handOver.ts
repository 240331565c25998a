import { type IncomingMessage, request as ask } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { noop } from 'es-toolkit/function';
import { omit, pick } from 'es-toolkit/object';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Turns } from '@almirah/core/basics/turns';

import type { Api } from '../http/api';
import { cancelled } from '../http/errors';
import type { Limits } from '../limits';

import { LargeWork } from './largeWork';
import { holdTurn } from './requestTurns';
import type { SideServer } from './sideProcess';
import { spool, type Spooled } from './spool';

/** Sync corrects a phone's clock by it, so the wait for a turn must not count. */
const ARRIVED_AT = 'x-arrived-at';
/** The image workers are on this side. Only brush strokes make these long. */
const PICTURE_ROUTES = /^\/ai\/(identify|cutout|sticker|tryon)$/;

const spooled = new WeakMap<FastifyRequest, Spooled>();

function askAgain(
  port: number,
  request: FastifyRequest,
): Promise<IncomingMessage> {
  const { method, url: path, bodyText, arrivedAt } = request;
  const body = spooled.get(request);
  const headers = {
    ...pick(request.headers, ['authorization', 'content-type']),
    'content-length': body?.length ?? Buffer.byteLength(bodyText),
    [ARRIVED_AT]: arrivedAt,
  };
  return new Promise((resolve, reject) => {
    const content = body?.read();
    const asking = ask(
      { host: '127.0.0.1', port, method, path, headers },
      resolve,
    );
    asking.on('error', reject);
    if (content) pipeline(content, asking).catch(reject);
    else asking.end(bodyText);
  });
}

function mayBeLonger({ headers }: FastifyRequest, length: number): boolean {
  return (
    'transfer-encoding' in headers || Number(headers['content-length']) > length
  );
}

async function relay(
  answer: IncomingMessage,
  reply: FastifyReply,
  stalledMs: number,
): Promise<void> {
  const headers = omit(answer.headers, [
    'connection',
    'keep-alive',
    'transfer-encoding',
  ]);
  const { raw } = reply.hijack();
  raw.writeHead(answer.statusCode!, headers).setTimeout(stalledMs);
  // Both ends are cut, which tells the phone that what it has is not whole.
  await pipeline(answer, raw).catch(noop);
}

/** Has the side server answer each request to `api` that turns out to be large. */
export function handOverLargeWork(
  api: Api,
  side: SideServer,
  { atOnce: { characters }, stalledMs }: Limits,
): void {
  const longBodies = new Turns(1, 1);
  api.addHook('preParsing', async (request, reply, payload) => {
    const { url = '', schema } = request.routeOptions;
    if (schema?.consumes || !mayBeLonger(request, characters)) return payload;
    const body = await spool(reply);
    spooled.set(request, body);
    if (body.length > characters) {
      if (!PICTURE_ROUTES.test(url)) throw new LargeWork();
      await holdTurn(longBodies, request.ownerId, reply);
    }
    return body.read();
  });

  api.setErrorHandler(async (error, request, reply) => {
    if (!(error instanceof LargeWork)) throw error;
    await side.inTurn(request.ownerId, async port => {
      if (reply.raw.destroyed) throw cancelled();
      await relay(await askAgain(port, request), reply, stalledMs);
    });
  });
  api.addHook('onClose', async () => side.close());
}

/** For routes whose work cannot be told until it is under way. */
export function handOverAll(api: Api): void {
  api.addHook('preParsing', async (request, reply) => {
    if (mayBeLonger(request, 0)) spooled.set(request, await spool(reply));
    throw new LargeWork();
  });
}

export function acceptHandOvers(side: Api): void {
  side.addHook('onRequest', async request => {
    request.arrivedAt = Number(request.headers[ARRIVED_AT]);
  });
}
