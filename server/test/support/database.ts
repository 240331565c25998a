import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const DATABASE_EXISTS = '42P04';

export async function query(
  url: string,
  text: string,
  values?: unknown[],
): Promise<any[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

function givenUrl(): string {
  const address = new URL(
    process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres',
  );
  // pg would fall back on USER, which may be unset.
  address.username ||= process.env.PGUSER ?? userInfo().username;
  return address.href;
}

/** The address of a database through which others can be made and dropped. */
async function findPostgres(): Promise<string> {
  const url = givenUrl();
  try {
    await query(url, 'select 1');
    return url;
  } catch (error) {
    const { code, message } = error as pg.DatabaseError;
    if (code === NO_SUCH_DATABASE) return withDatabase(url, 'postgres');
    throw new Error(
      `PostgreSQL did not answer at ${new URL(url).host} (${message || code}): start it, or set DATABASE_URL.`,
    );
  }
}

/** The address of the named database, which is made if it is missing. */
export async function ensureDatabase(name: string): Promise<string> {
  const postgres = await findPostgres();
  await query(postgres, `create database ${pg.escapeIdentifier(name)}`).catch(
    error => {
      if (error.code !== DATABASE_EXISTS) throw error;
    },
  );
  return withDatabase(postgres, name);
}

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createDatabase(): Promise<TestDatabase> {
  const name = `almirah_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      const postgres = await findPostgres();
      await query(postgres, `drop database if exists ${name} with (force)`);
    },
  };
}
