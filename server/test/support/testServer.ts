import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startImaging } from '../../../imaging/test/startImaging';
import { createAiProvider } from '../../src/ai';
import { createServer, type ServerOptions } from '../../src/createServer';
import type { Limits } from '../../src/limits';

import { type Client, signIn } from './client';
import { createDatabase, query } from './database';
import { type Mailbox, startMailbox } from './mailbox';

/** Tests sign in far more often, from one IP address, than people do. */
export const RELAXED_LIMITS: Partial<Limits> = {
  codesPerAddressPerHour: 100_000,
  codesPerIpPerHour: 100_000,
  signInsPerIpPerMinute: 100_000,
};

const TEST_SECRET = 'a secret for tests, and for nothing else';

export interface TestServer {
  url: string;
  mailbox: Mailbox;
  mediaDir: string;
  databaseUrl: string;
  signIn(email?: string): Promise<Client>;
  sql(text: string, values?: unknown[]): Promise<any[]>;
  close(): Promise<void>;
}

/** A listening server. It makes, and later removes, whatever is not given. */
export async function startTestServer(
  overrides: Partial<ServerOptions> = {},
): Promise<TestServer> {
  const database = overrides.databaseUrl
    ? { url: overrides.databaseUrl, drop: async () => {} }
    : await createDatabase();
  const mediaDir =
    overrides.mediaDir ?? (await mkdtemp(join(tmpdir(), 'almirah-media-')));
  const mailbox = await startMailbox();
  const imaging = startImaging();

  const server = await createServer({
    databaseUrl: database.url,
    authSecret: TEST_SECRET,
    smtpUrl: mailbox.url,
    mailFrom: 'Almirah <almirah@example.com>',
    mediaDir,
    signUp: ['*'],
    ai: { provider: createAiProvider(imaging), imaging },
    ...overrides,
    limits: { ...RELAXED_LIMITS, ...overrides.limits },
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    mailbox,
    mediaDir,
    databaseUrl: database.url,
    signIn: email => signIn(url, mailbox, email),
    sql: (text, values) => query(database.url, text, values),
    async close() {
      await server.close();
      await Promise.all([imaging.close(), mailbox.close(), database.drop()]);
      if (!overrides.mediaDir) await rm(mediaDir, { recursive: true });
    },
  };
}
