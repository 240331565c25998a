import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface ModelRequest {
  path: string;
  headers: IncomingHttpHeaders;
  /** A chat completion's JSON, or an image edit's form fields. */
  body: any;
  /** The JSON in a completion's user message. */
  data: any;
  /** Resolves when either side closes the exchange. */
  closed: Promise<unknown>;
}

export type Reply = (
  response: ServerResponse,
  request: ModelRequest,
) => unknown;

export function status(code: number, body: unknown, headers = {}): Reply {
  return response =>
    response
      .writeHead(code, { 'content-type': 'application/json', ...headers })
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** A completion whose content is this text, or this object as JSON. */
export function says(answer: unknown, finish = 'stop', message = {}): Reply {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return status(200, {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finish,
        message: { role: 'assistant', content, refusal: null, ...message },
      },
    ],
  });
}

export const stalls: Reply = response =>
  response.writeHead(200).write('{"choices": [');

export const hangsUp: Reply = response => response.destroy();

export const KETTLE = {
  name: 'Electric kettle',
  category: 'appliances',
  brand: null,
  model: null,
  clothing: null,
};

const figure = (amount: number, basis: string) => ({
  basis,
  amount,
  confidence: 'med',
});

const USUAL_ANSWERS: Record<string, unknown> = {
  identify: KETTLE,
  value: {
    value: figure(30, 'Usual for its age.'),
    resale: figure(18.5, 'What similar ones sell for.'),
    replacement: figure(55, 'The price of a new one.'),
  },
  chat: { answer: 'Start with these.', items: [1, 2], nextStep: 'sell' },
  outfits: { picks: [{ look: 1, reason: 'It suits the brief.' }] },
};

/** Answers each job plausibly, and an image edit with the picture it got. */
const asUsual: Reply = async (response, request) => {
  const { path, body } = request;
  if (path !== '/v1/images/edits') {
    const job = body.response_format.json_schema.name;
    return says(USUAL_ANSWERS[job])(response, request);
  }
  const picture = Buffer.from(await body['image[]'].arrayBuffer());
  const data = [{ b64_json: picture.toString('base64') }];
  return status(200, { created: 0, data })(response, request);
};

async function parseBody(bytes: Buffer, type = '') {
  if (bytes.length === 0) return null;
  const headers = { 'content-type': type };
  const body = new Response(new Uint8Array(bytes), { headers });
  if (!type.startsWith('multipart/')) return body.json();
  // React Native's FormData type, which dev/ also loads, hides the iterator.
  const form: unknown = await body.formData();
  return Object.fromEntries(form as Iterable<[string, unknown]>);
}

function dataIn(body: any) {
  const content = body?.messages?.at(-1).content;
  return content && JSON.parse(content.at(-1).text ?? content);
}

/** A server on loopback that speaks the OpenAI-compatible protocol. */
export async function startModelDouble() {
  const requests: ModelRequest[] = [];
  const script: Reply[] = [];
  const server = createServer(async (incoming, response) => {
    const { url: path = '', headers } = incoming;
    const closed = once(response, 'close');
    const body = await parseBody(
      await buffer(incoming),
      headers['content-type'],
    );
    const request = { path, headers, body, data: dataIn(body), closed };
    requests.push(request);
    (script.shift() ?? asUsual)(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** The next requests get these replies, in order. */
    reply: (...replies: Reply[]) => void script.push(...replies),
    reset() {
      requests.length = 0;
      script.length = 0;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
