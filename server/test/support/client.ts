import { type Day, localDay } from '@almirah/core/basics/dates';
import {
  applyPages,
  emptyReplica,
  newId,
  type Replica,
} from '@almirah/core/records';
import type {
  Change,
  Edit,
  EditResult,
  PullResponse,
  User,
} from '@almirah/core/schemas';

import type { Mailbox } from './mailbox';

interface Answer {
  status: number;
  /** Parsed when it is JSON, and otherwise a Buffer. */
  body: any;
  headers: Headers;
}

export async function request(
  url: string,
  method: string,
  { token, body, ip }: { token?: string; body?: unknown; ip?: string } = {},
): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(ip && { 'x-forwarded-for': ip }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const parses =
    bytes.length > 0 && headers.get('content-type')?.includes('json');
  return { status, headers, body: parses ? JSON.parse(String(bytes)) : bytes };
}

/** Throws on a refusal. */
export function bodyOf({ status, body }: Answer): any {
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

export function fileForm(
  content: Uint8Array | string,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(content)]), 'upload');
  return form;
}

/** An edit made now, unless `more` says otherwise. */
export function editOf(changes: Change[], more: Partial<Edit> = {}): Edit {
  const updatedAt = new Date().toISOString();
  return { id: newId(), updatedAt, today: localDay(), changes, ...more };
}

/** One signed-in session, over real HTTP. */
export class Client {
  readonly url: string;
  readonly token: string;
  readonly user: User;

  constructor(url: string, { token, user }: { token: string; user: User }) {
    this.url = url;
    this.token = token;
    this.user = user;
  }

  call = (method: string, path: string, body?: unknown): Promise<Answer> =>
    request(this.url + path, method, { token: this.token, body });

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  patch = (path: string, body: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  upload = (bytes: Uint8Array, key?: string) =>
    this.post(key ? `/media?key=${key}` : '/media', fileForm(bytes));

  /** Posts a record and gives its row. It throws when refused. */
  add = async (path: string, fields: unknown) =>
    bodyOf(await this.post(path, fields));

  /** The first page of a list route. */
  rows = async (path: string): Promise<any[]> =>
    bodyOf(await this.get(path)).data;

  push = async (
    edits: unknown[],
    sentAt = new Date().toISOString(),
  ): Promise<EditResult[]> =>
    bodyOf(await this.post('/sync', { sentAt, edits })).results;

  /** Sends the changes as one synced edit. It throws when refused. */
  send = async (changes: Change[], today: Day = localDay()): Promise<void> => {
    const [result] = await this.push([editOf(changes, { today })]);
    if (result?.status !== 'applied') {
      throw new Error(`The edit was refused: ${JSON.stringify(result?.error)}`);
    }
  };

  pages = async (since = ''): Promise<PullResponse[]> => {
    const page: PullResponse = bodyOf(await this.get(`/sync?since=${since}`));
    return page.more ? [page, ...(await this.pages(page.cursor))] : [page];
  };

  /** Everything, as a new phone would hold it. */
  pull = async (): Promise<Replica> =>
    applyPages(emptyReplica(this.user), await this.pages());
}

export async function signIn(
  url: string,
  mailbox: Pick<Mailbox, 'codeFor'>,
  email = `${newId()}@example.com`,
): Promise<Client> {
  bodyOf(await request(`${url}/auth/code`, 'POST', { body: { email } }));
  const body = { email, code: mailbox.codeFor(email) };
  const session = await request(`${url}/auth/verify`, 'POST', { body });
  return new Client(url, bodyOf(session));
}
