import { randomUUID } from 'node:crypto';

import type { Day } from '@almirah/core/basics/dates';
import type { Change, Item } from '@almirah/core/schemas';

import { bodyOf, signIn } from '../../server/test/support/client';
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

export async function openAccount(
  { api, mailbox }: Stack,
  email = `owner-${randomUUID().slice(0, 8)}@example.com`,
): Promise<Account> {
  const client = await signIn(api.url, mailbox, email);

  async function list<T>(path: string, after?: string): Promise<T[]> {
    const { data, next } = bodyOf(
      await client.get(after ? `${path}?after=${after}` : path),
    );
    return next ? [...data, ...(await list<T>(path, next))] : data;
  }

  return {
    email,
    token: client.token,
    get: path => client.get(path).then(bodyOf),
    post: (path, body) => client.post(path, body).then(bodyOf),
    patch: (path, body) => client.patch(path, body).then(bodyOf),
    list,
    apply: client.send,
    upload: async bytes => bodyOf(await client.upload(bytes)).key,
  };
}
