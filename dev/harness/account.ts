import { randomUUID } from 'node:crypto';

import type { Change, Day, Item } from '@almirah/core/schemas';

import { signIn } from '../../server/test/support/client';
import type { Stack } from '../server/stack';

/** An owner over the real API. Calls give the answer's body, and throw on a refusal. */
export interface Account {
  email: string;
  token: string;
  get<T = Item>(path: string): Promise<T>;
  post<T = Item>(path: string, body: object): Promise<T>;
  patch<T = Item>(path: string, body: object): Promise<T>;
  list<T = Item>(path: string): Promise<T[]>;
  apply(changes: Change[], today?: Day): Promise<unknown>;
  upload(bytes: Uint8Array): Promise<string>;
}

async function bodyOf<T>(
  answer: Promise<{ status: number; body: unknown }>,
): Promise<T> {
  const { status, body } = await answer;
  if (status >= 400)
    throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body as T;
}

export async function openAccount(
  { api, mailbox }: Stack,
  email = `owner-${randomUUID().slice(0, 8)}@example.com`,
): Promise<Account> {
  const client = await signIn(api.url, mailbox, email);

  async function list<T>(path: string, after?: string): Promise<T[]> {
    const { data, next } = await bodyOf<{ data: T[]; next: string | null }>(
      client.get(after ? `${path}?after=${after}` : path),
    );
    return next ? [...data, ...(await list<T>(path, next))] : data;
  }

  return {
    email,
    token: client.token,
    get: path => bodyOf(client.get(path)),
    post: (path, body) => bodyOf(client.post(path, body)),
    patch: (path, body) => bodyOf(client.patch(path, body)),
    list,
    apply: client.send,
    upload: async bytes =>
      (await bodyOf<{ key: string }>(client.upload(bytes))).key,
  };
}
