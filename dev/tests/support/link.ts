import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Fault =
  | 'lose-request'
  | 'lose-answer'
  | 'repeat'
  /** Answers in the server's place. */
  | { status: number; body?: string; headers?: Record<string, string> };

/** The network between one phone and the server, which a test can spoil. */
export interface Link {
  url: string;
  target: string;
  /** Each call so far, such as `POST /sync`. */
  calls: string[];
  fault(
    call: string,
    body: Buffer,
  ): Fault | false | undefined | Promise<undefined>;
  close(): void;
}

export async function startLink(target: string): Promise<Link> {
  async function relay(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<unknown> {
    const { method, url = '' } = request;
    const call = `${method} ${url.split('?')[0]}`;
    const body = await buffer(request);
    link.calls.push(call);

    const fault = await link.fault(call, body);
    if (fault === 'lose-request') return response.destroy();
    if (typeof fault === 'object')
      return response.writeHead(fault.status, fault.headers).end(fault.body);

    const { authorization = '', 'content-type': type } = request.headers;
    const forward = (): Promise<Response> =>
      fetch(link.target + url, {
        method,
        headers: { authorization, ...(type && { 'content-type': type }) },
        body: body.length ? new Uint8Array(body) : undefined,
      });
    if (fault === 'repeat') await (await forward()).arrayBuffer();
    const answer = await forward();
    const bytes = Buffer.from(await answer.arrayBuffer());
    if (fault === 'lose-answer') return response.destroy();
    const headers = {
      'content-type': answer.headers.get('content-type') ?? '',
    };
    return response.writeHead(answer.status, headers).end(bytes);
  }

  const server = createServer((request, response) =>
    relay(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const link: Link = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    target,
    calls: [],
    fault: () => undefined,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return link;
}
