import { type IncomingMessage, request as ask } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { noop } from 'es-toolkit/function';
import { omit, pick } from 'es-toolkit/object';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from '../http/api';
import { acceptJson } from '../http/createApi';
import { cancelled } from '../http/errors';

import { type Bounds, LargeWork } from './largeWork';
import type { SideServer } from './sideProcess';

/** Sync corrects a phone's clock by it, so the wait for a turn must not count. */
const ARRIVED_AT = 'x-arrived-at';
/** A download that has stood still this long gives up its turn. */
const STALLED_MS = 60_000;
/** Their brush strokes can be long, and the image workers are on this side. */
const BRUSHED = ['/ai/cutout', '/ai/sticker'];

function askAgain(
  port: number,
  request: FastifyRequest,
): Promise<IncomingMessage> {
  const { method, url: path, raw, bodyText, arrivedAt } = request;
  const headers = {
    ...pick(request.headers, ['authorization', 'content-type']),
    ...(bodyText && { 'content-length': Buffer.byteLength(bodyText) }),
    [ARRIVED_AT]: arrivedAt,
  };
  return new Promise((resolve, reject) => {
    const asking = ask(
      { host: '127.0.0.1', port, method, path, headers },
      resolve,
    );
    asking.on('error', reject);
    if (raw.readableEnded) asking.end(bodyText);
    else raw.on('error', error => asking.destroy(error)).pipe(asking);
  });
}

async function relay(
  answer: IncomingMessage,
  reply: FastifyReply,
): Promise<void> {
  const headers = omit(answer.headers, [
    'connection',
    'keep-alive',
    'transfer-encoding',
  ]);
  const { raw } = reply.hijack();
  raw.writeHead(answer.statusCode!, headers).setTimeout(STALLED_MS);
  // Both ends are cut, which tells the phone that what it has is not whole.
  await pipeline(answer, raw).catch(noop);
}

/** Has the side server answer each request to `api` that turns out to be large. */
export function handOverLargeWork(
  api: Api,
  side: SideServer,
  { characters }: Bounds,
): void {
  acceptJson(api, ({ bodyText, routeOptions }) => {
    if (bodyText.length > characters && !BRUSHED.includes(routeOptions.url!))
      return new LargeWork();
  });

  api.setErrorHandler(async (error, request, reply) => {
    if (!(error instanceof LargeWork)) throw error;
    await side.inTurn(request.ownerId, async port => {
      if (reply.raw.destroyed) throw cancelled();
      await relay(await askAgain(port, request), reply);
    });
  });
  api.addHook('onClose', async () => side.close());
}

/** For routes whose work cannot be told until it is under way. */
export function handOverAll(api: Api): void {
  api.addHook('preParsing', () => Promise.reject(new LargeWork()));
}

export function acceptHandOvers(side: Api): void {
  side.addHook('onRequest', async request => {
    request.arrivedAt = Number(request.headers[ARRIVED_AT]);
  });
}
